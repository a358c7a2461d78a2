import { expect, test } from 'vitest';
import { openApiDocument } from '../../dev/openapi';

test('docs/openapi.json says what the contract does (`npm run openapi` remakes it)', async () => {
  await expect(await openApiDocument()).toMatchFileSnapshot('../../docs/openapi.json');
});

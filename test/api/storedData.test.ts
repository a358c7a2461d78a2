import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { expect, test } from 'vitest';
import { apiClient } from '../../dev/client';
import { createDatabase, dropDatabase } from '../../dev/database';
import { logins, testPassword } from '../../dev/logins';
import { startDevServer } from '../../dev/server/devServer';
import { runJobs } from '../../dev/server/runJobs';
import { SettableClock } from '../../dev/server/standIns';
import { findBreaches } from '../../server/src/invariants';
import { to } from '../../server/src/office/links';
import { scratchDatabase } from '../support/agency';
import { signedInTo } from '../support/office';

const fixtures = readdirSync('test/fixtures').filter((name) => name.startsWith('database-'));

test.for(fixtures)('%s opens whole', async (name, { onTestFinished }) => {
  const { now, users, sql } = JSON.parse(gunzipSync(readFileSync(`test/fixtures/${name}`)).toString());
  const databaseUrl = scratchDatabase();
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const loader = new pg.Pool({ connectionString: databaseUrl });
  await loader.query(sql).finally(() => loader.end());

  const clock = new SettableClock();
  clock.set(now);
  const server = await startDevServer({ databaseUrl }, clock);
  onTestFinished(server.stop);

  for (const { token, ownData } of users) {
    const { url } = await apiClient(server.url, token).linkOwnData();
    expect(await (await fetch(url)).json()).toMatchObject(ownData);
  }
  await apiClient(server.url).signIn({ email: logins.parent.email, password: testPassword });
  expect(await (await signedInTo(server)).read(to.transfers)).toContain('Sofia maths');

  await runJobs(server.services);
  expect(server.mailbox.received).toMatchObject([{ to: logins.parent.email }, { to: logins.parent.email }]);
  expect(await findBreaches(server.services.pool)).toEqual([]);
});

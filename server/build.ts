import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: Record<string, string> };

await build({
  entryPoints: ['src/main.ts', 'src/commands/*.ts'],
  outdir: 'dist',
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The contract is TypeScript, so it goes into the bundle. Libraries load from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@chalkhour/contract'),
});

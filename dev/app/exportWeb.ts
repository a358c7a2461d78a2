import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Exports the dev entry point into a new folder, for the API's own server to serve. Run from the project's root. */
export async function exportWeb() {
  const folder = await mkdtemp(join(tmpdir(), 'chalkhour-web-'));
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', join(folder, 'web')], {
    cwd: 'dev/app',
    // Metro caches in the temporary folder, and a shared cache would keep the API address of an earlier `npm run dev`.
    env: {
      ...process.env,
      TMPDIR: folder,
      NODE_ENV: 'production',
      API_URL: '',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  return { webRoot: join(folder, 'web'), remove: () => rm(folder, { recursive: true }) };
}

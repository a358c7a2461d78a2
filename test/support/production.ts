import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/database';
import { freeAddress } from '../../dev/freeAddress';
import { startMailbox } from '../../dev/server/mailbox';
import { scratchDatabase } from './agency';

type Settings = Record<string, string>;

/** Runs npm as an operator would, in a process group of its own. */
export function npm(args: string[], settings: Settings = {}, input = '') {
  const child = spawn('npm', ['--silent', ...args], {
    env: { ...process.env, NODE_ENV: 'production', ...settings },
    detached: true,
  });
  const run = { pid: child.pid!, output: '', exitCode: once(child, 'close').then(([code]) => code as number | null) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
  child.stdin.end(input);
  return run;
}

export async function buildProduction() {
  const build = npm(['run', 'build'], {
    API_URL: '',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  expect(await build.exitCode, build.output).toBe(0);
}

/** An empty database, a mail server and a secret, which last for one test. */
export async function freshInstallation(): Promise<Settings> {
  const [DATABASE_URL, mailbox] = [scratchDatabase(), await startMailbox()];
  await createDatabase(DATABASE_URL);
  onTestFinished(async () => void (await Promise.all([mailbox.stop(), dropDatabase(DATABASE_URL)])));
  return {
    DATABASE_URL,
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Oak Tutors <hello@example.com>',
  };
}

export async function startProduction(settings: Settings) {
  const address = await freeAddress();
  const server = npm(['start'], { ...address, ...settings });
  let running = true;
  void server.exitCode.then(() => (running = false));
  onTestFinished(async () => {
    if (running) process.kill(-server.pid, 'SIGKILL');
    await server.exitCode;
  });
  await expect.poll(() => server.output, { timeout: 60_000 }).toContain('"listening"');
  return Object.assign(server, { url: address.PUBLIC_URL });
}

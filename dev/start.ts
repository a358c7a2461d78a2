import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { stopOnSignal } from '../server/src/platform/lifecycle';
import { testCards } from './app/testCards';
import { logins, testPassword } from './logins';
import { startSeededServer } from './server/seededServer';

const appPort = Number(process.env.APP_PORT || 8081);
/** This computer's address on the local network, to open the app on a phone. */
const lanAddress = process.env.LAN_ADDRESS;

// Expo would quietly offer another port, and the addresses printed below would be wrong.
const probe = createServer().listen(appPort, lanAddress ?? '127.0.0.1');
await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${appPort} is taken. Stop what is using it, or set another APP_PORT.`
      : error.message,
  );
  process.exit(1);
});
probe.close();

const server = await startSeededServer(lanAddress ? { host: lanAddress } : {});

const expoCli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const expo = spawn(
  process.execPath,
  [expoCli, 'start', lanAddress ? '--lan' : '--localhost', '--port', String(appPort), '--clear'],
  {
    cwd: new URL('app', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      API_URL: server.url,
    },
  },
);
const expoExited = once(expo, 'exit');
void expoExited.then(() => process.emit('SIGTERM'));
stopOnSignal(async () => {
  expo.kill();
  await Promise.all([expoExited, server.stop()]);
});

const table = (rows: string[][]) => rows.map(([left = '', right]) => `  ${left.padEnd(22)}${right}`).join('\n');
console.log(`
Chalkhour is running. Ctrl-C stops it, and its data is kept.
${table([
  ['App', `http://${lanAddress ?? 'localhost'}:${appPort}`],
  ...(lanAddress ? [['App in Expo Go', `exp://${lanAddress}:${appPort}`]] : []),
  ['Back office', `${server.url}/office`],
  ['Mail', `${server.url}/dev/inbox`],
  ['API', server.url],
])}

Logins, all with the password ${testPassword}
${table(Object.values(logins).map(({ email, who }) => [email, who]))}

Cards, with any future expiry and any security code
${table(testCards.map(({ number, outcome }) => [number, outcome]))}
`);

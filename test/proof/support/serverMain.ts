import { DEV_SECRET } from '../../../dev/server/devServer';
import { SettableClock, TestCards } from '../../../dev/server/standIns';
import { sweeps } from '../../../server/src/jobs';
import { createLog } from '../../../server/src/platform/log';
import { startServer } from '../../../server/src/server';

// The entry point of a `ServerProcess`.

const { now, runsSweeps, ...options } = JSON.parse(process.argv[2]);
const clock = new SettableClock();
clock.set(now);

process.on('disconnect', () => process.exit());
process.on('message', (message) => {
  if (message.now) clock.set(message.now);
  process.send({ peakMegabytes: process.resourceUsage().maxRSS / 1024 });
});

const { url } = await startServer({
  host: '127.0.0.1',
  port: 0,
  publicUrl: 'https://lessons.example.com',
  jwtSecret: DEV_SECRET,
  mailFrom: 'Chalkhour <hello@example.com>',
  log: createLog('error', process.stderr),
  clock: clock.now,
  cards: new TestCards(),
  limitAddresses: false,
  sweeps: runsSweeps ? sweeps : [],
  ...options,
});
process.send(url);

import { sweeps } from '../../server/src/jobs';
import { createLog } from '../../server/src/platform/log';
import { startServer, type ServerOptions } from '../../server/src/server';
import { createDatabase } from '../database';
import { devControls } from './controls';
import { startMailbox } from './mailbox';
import { RecordedPush, SettableClock, TestCards } from './standIns';

export const DEV_SECRET = 'for-development-only-0123456789-abcdef';

/** The real server, handed the stand-ins and the controls. It creates its database if need be. */
export async function startDevServer(
  options: Partial<ServerOptions> & { databaseUrl: string },
  clock = new SettableClock(),
) {
  await createDatabase(options.databaseUrl);
  const [cards, push, mailbox] = [new TestCards(), new RecordedPush(), await startMailbox()];

  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    jwtSecret: DEV_SECRET,
    smtpUrl: mailbox.url,
    mailFrom: 'Chalkhour <hello@example.com>',
    log: createLog('error'),
    clock: clock.now,
    cards,
    push,
    limitAddresses: false,
    // While the clock is stopped, jobs run only when asked to.
    sweeps: sweeps.map((sweep) => ({ ...sweep, run: async (ctx) => (clock.stoppedAt ? undefined : sweep.run(ctx)) })),
    moreRoutes: (services) => devControls(services, clock, mailbox, push),
    ...options,
  });
  return { ...server, clock, cards, push, mailbox, stop: () => server.stop().then(mailbox.stop) };
}
export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

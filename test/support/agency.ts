import { randomBytes } from 'node:crypto';
import { test as plainTest } from 'vitest';
import { dropDatabase, siblingDatabase } from '../../dev/database';
import { seedAgency } from '../../dev/seed/agency';
import { startDevServer } from '../../dev/server/devServer';
import { SettableClock } from '../../dev/server/standIns';
import { storiesOn } from '../../dev/stories';
import type { ServerOptions } from '../../server/src/server';

export { hours, lessonRequest } from '../../dev/stories';

/** Where the clock stands unless a test moves it. London is on UTC until 28 March. */
export const MONDAY_MORNING = '2027-02-01T09:00:00.000Z';

export const scratchDatabase = () => siblingDatabase(`chalkhour_test_${randomBytes(6).toString('hex')}`);

/** The real server on a database of its own, with packages and no people. `now: null` runs on real time. */
export async function startAgency({
  now = MONDAY_MORNING,
  ...options
}: Partial<ServerOptions> & { now?: string | null } = {}) {
  const databaseUrl = scratchDatabase();
  const clock = new SettableClock();
  clock.set(now);
  const server = await startDevServer({ databaseUrl, databaseConnections: 6, ...options }, clock);
  await seedAgency(server.services);
  const stories = storiesOn(server);

  return {
    ...server,
    ...stories,
    databaseUrl,
    sql: async (text: string, ...values: unknown[]) => (await server.services.pool.query(text, values)).rows,
    mailTo: ({ email }: { email: string }) => server.mailbox.received.filter(({ to }) => to === email),
    /** Moves the clock and runs what has fallen due. */
    async advanceTo(instant: string | Date) {
      clock.set(instant);
      await stories.runJobs();
    },
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
export type Agency = Awaited<ReturnType<typeof startAgency>>;

/** A test that is handed an agency of its own. */
export const test = plainTest.extend<{ agency: Agency }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  async agency({}, run) {
    const agency = await startAgency();
    await run(agency);
    await agency.stop();
  },
});

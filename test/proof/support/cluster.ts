import { createSecretKey } from 'node:crypto';
import { afterAll, beforeAll, expect } from 'vitest';
import { apiClient } from '../../../dev/client';
import { createDatabase, dropDatabase } from '../../../dev/database';
import { seedAgency } from '../../../dev/seed/agency';
import { DEV_SECRET } from '../../../dev/server/devServer';
import { startMailbox } from '../../../dev/server/mailbox';
import { SettableClock } from '../../../dev/server/standIns';
import { storiesOn } from '../../../dev/stories';
import { findBreaches } from '../../../server/src/invariants';
import { openPool, wrap } from '../../../server/src/platform/database';
import { createLog } from '../../../server/src/platform/log';
import { MONDAY_MORNING, scratchDatabase } from '../../support/agency';
import { startProxy } from './proxy';
import { ServerProcess } from './serverProcess';
import { sized, times } from './size';

/**
 * Server processes on one database, which they reach through a proxy, for the tests of one file. The test's own
 * connections go direct, and it takes no jobs from the queue.
 */
export function clusterOf(count: number, options = {}) {
  const databaseUrl = scratchDatabase();
  const clock = new SettableClock();
  clock.set(MONDAY_MORNING);
  const log = createLog('error');
  const pool = openPool(databaseUrl, log, 4);
  const secret = createSecretKey(DEV_SECRET, 'utf8');
  const services = { pool, log, db: wrap(pool), clock: clock.now, secret, stopping: new AbortController().signal };

  const cluster = {
    services,
    servers: [],
    sql: async (text: string, ...values: unknown[]) => (await pool.query(text, values)).rows,
    /** The API of the server whose turn it is. */
    apiAt: (turn: number, user?: { token: string }) => apiClient(cluster.servers[turn % count].url, user?.token),

    async setClock(now: string) {
      clock.set(now);
      await Promise.all(cluster.servers.map((server) => server.setClock(now)));
    },

    async expectSound() {
      expect(cluster.servers.flatMap(({ crashes }) => crashes)).toEqual([]);
      expect(await findBreaches(pool)).toEqual([]);
      const deadlocks = 'select deadlocks::int from pg_stat_database where datname = current_database()';
      expect(await cluster.sql(deadlocks)).toEqual([{ deadlocks: 0 }]);
    },
  };

  beforeAll(async () => {
    await createDatabase(databaseUrl);
    const [database, mailbox] = await Promise.all([startProxy(databaseUrl, 5432), startMailbox()]);
    const settings = { databaseUrl: database.url, databaseConnections: sized(3, 8), smtpUrl: mailbox.url };
    const servers = times(count, () => new ServerProcess({ now: MONDAY_MORNING, ...settings, ...options }));
    Object.assign(cluster, { database, mailbox, servers });
    await Promise.all(servers.map((server) => server.start()));
    await seedAgency(services);
    Object.assign(cluster, storiesOn({ url: servers[0].url, services }));
  });

  afterAll(async () => {
    await Promise.all(cluster.servers.map((server) => server.kill()));
    await Promise.all([pool.end(), cluster.database?.stop(), cluster.mailbox?.stop()]);
    await dropDatabase(databaseUrl);
  });

  return cluster;
}

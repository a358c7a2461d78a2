import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Services } from './context';
import { wrap } from './database';
import { lockSpace } from './locks';
import { migrateQueue } from './worker';

/** Servers that start together take turns, since neither migrator may run twice at once. */
export async function migrateDatabase(services: Pick<Services, 'pool' | 'log'>, migrationsFolder: string) {
  const client = await services.pool.connect();
  try {
    await client.query('select pg_advisory_lock($1, 0)', [lockSpace.migration]);
    await migrateQueue(services);
    await migrate(wrap(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock whatever happened.
    client.release(true);
  }
}

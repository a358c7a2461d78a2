import { resolve } from 'node:path';
import { explainFailedStart } from '../../server/src/platform/lifecycle';
import type { ServerOptions } from '../../server/src/server';
import { packages } from '../../server/src/schema';
import { devDatabaseUrl } from '../database';
import { seedAgency } from '../seed/agency';
import { seedPeople } from '../seed/people';
import { startDevServer } from './devServer';

const apiPort = Number(process.env.PORT || 3000);

/** On a port of its own, so that nobody who is waiting for the API sees a half-seeded agency. */
async function seedIfEmpty() {
  const server = await startDevServer({ databaseUrl: devDatabaseUrl }).catch(explainFailedStart);
  let interrupted = false;
  const finishFirst = () => (interrupted = true);
  process.on('SIGINT', finishFirst);

  if ((await server.services.db.$count(packages)) === 0) {
    await seedAgency(server.services);
    if (process.env.SEED !== 'packages') {
      console.log('Seeding a sample agency…');
      await seedPeople(server);
    }
  }
  await server.stop();
  if (interrupted) process.exit(0);
  process.off('SIGINT', finishFirst);
}

export async function startSeededServer(options: Partial<ServerOptions> = {}) {
  await seedIfEmpty();
  const webRoot = process.env.WEB_ROOT && resolve(process.env.WEB_ROOT);
  return startDevServer({ databaseUrl: devDatabaseUrl, port: apiPort, webRoot, ...options }).catch(explainFailedStart);
}

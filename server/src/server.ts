import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { deliveries } from './jobs';
import { migrationsFolder } from './paths';
import type { Services } from './platform/context';
import { openPool, wrap } from './platform/database';
import { openSmtp } from './platform/mail';
import { migrateDatabase } from './platform/migrate';
import type { CardProcessor, Clock, PushSender } from './platform/ports';
import type { Sweep } from './platform/queue';
import { startWorker } from './platform/worker';
import { createSite, type SiteOptions } from './site';
import { keepDirectoryCurrent } from './slots/directory';

export interface ServerOptions extends SiteOptions {
  databaseUrl: string;
  databaseConnections?: number;
  jwtSecret: string;
  smtpUrl: string;
  mailFrom: string;
  port: number;
  host?: string;
  /** The address listened on, unless given. */
  publicUrl?: string;
  log: Logger;
  clock: Clock;
  push?: PushSender;
  cards?: CardProcessor;
  /** Whether rate limits also count by network address. They do unless this is false. */
  limitAddresses?: boolean;
  sweeps: Sweep[];
}

// A database that vanishes without closing its connections would otherwise be waited on for a quarter of an hour.
const QUERY_MS = 60_000;
// Longer than a proxy keeps an idle connection, so that it never reuses one as this end closes it.
const KEEP_ALIVE_MS = 76_000;
const DRAIN_MS = 10_000;

export async function startServer(options: ServerOptions) {
  const { log, clock, push, cards, limitAddresses = true } = options;
  const patient = openPool(options.databaseUrl, log, 2);
  await migrateDatabase({ pool: patient, log }, migrationsFolder).finally(() => patient.end());

  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  await once(http.listen(options.port, options.host), 'listening');
  const pool = openPool(options.databaseUrl, log, options.databaseConnections, QUERY_MS);
  const url = `http://${options.host ?? 'localhost'}:${(http.address() as AddressInfo).port}`;
  const stopping = new AbortController();
  const services: Services = {
    ...{ pool, log, clock, push, cards, limitAddresses },
    db: wrap(pool),
    smtp: openSmtp(options.smtpUrl, options.mailFrom),
    secret: createSecretKey(options.jwtSecret, 'utf8'),
    publicUrl: options.publicUrl ?? url,
    stopping: stopping.signal,
  };
  http.on('request', createSite(services, options));
  const worker = await startWorker(services, deliveries, options.sweeps);
  const directory = keepDirectoryCurrent(services);

  /** Finishes the requests and jobs in hand, and takes no more. */
  async function stop() {
    stopping.abort();
    const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
    const closeAll = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
    await Promise.all([once(http.close(), 'close'), worker.stop(), directory]);
    clearInterval(closeIdle);
    clearTimeout(closeAll);
    await pool.end();
  }
  return { url, services, stop };
}

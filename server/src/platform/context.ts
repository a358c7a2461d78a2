import type { KeyObject } from 'node:crypto';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Transporter } from 'nodemailer';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { CardProcessor, Clock, PushSender } from './ports';

export type Database = NodePgDatabase & { $client: Pool | PoolClient };

/** What lives as long as the server does. */
export interface Services {
  pool: Pool;
  db: Database;
  log: Logger;
  clock: Clock;
  smtp: Transporter;
  push?: PushSender;
  cards?: CardProcessor;
  secret: KeyObject;
  /** Without a trailing slash. */
  publicUrl: string;
  limitAddresses: boolean;
  /** Aborted once the server has been asked to stop, so that long work can end early. */
  stopping: AbortSignal;
}

/** One request or job, which reads the clock once. */
export interface Context extends Services {
  now: Date;
}

/** A context whose `db` is an open transaction. Whatever changes rules-bound data asks for one. */
export interface Transaction extends Context {
  inTransaction: true;
}

// On Node 20 a spread followed by a new key makes an object of a new shape each time, which slows all who read it.
export const contextOf = (services: Services): Context => Object.assign({}, services, { now: services.clock() });

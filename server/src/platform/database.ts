import { sql, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Context, Database, Services, Transaction } from './context';

export const wrap = (client: pg.Pool | pg.PoolClient): Database => drizzle({ client, casing: 'snake_case' });

export function openPool(url: string, log: Logger, max = 10, queryTimeoutMs?: number) {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    // Queries sent together on one connection share a round trip, and still run in the order sent. Send together
    // only writes that are one step each: a later step would outlive the rollback if another failed.
    pipeline: true,
    query_timeout: queryTimeoutMs,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // A server that vanishes mid-transaction must not keep its locks.
    idle_in_transaction_session_timeout: 60_000,
    // The default page cost is a spinning disk's, and has a list sorted whole where an index would give its first page.
    options: '-c jit=off -c random_page_cost=1.1 -c timezone=UTC',
  });
  // Unheard, a lost connection's error would end the process: the pool reports idle ones, a client in use its own.
  pool.on('error', (error) => log.warn({ error }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** Names a value in a prepared query. */
export const param = sql.placeholder;

/** The subquery hides the value from the planner, which would otherwise plan the query afresh for each one. */
export const instantParam = (name: string) => sql`(select ${param(name)}::timestamptz)`;

/** Nesting it also stops Drizzle from dropping its columns' table names in a one-table query. */
export const subquery = <Value>(select: SQL) => sql<Value>`(${select})`;

let statementCount = 0;
const statementName = () => `chalkhour_${statementCount++}`;

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Record<string, unknown>): Promise<Result> };
}

/** Builds and plans a query once for each connection instead of on every call. */
export function prepared<Result>(build: (db: Database) => Preparable<Result>) {
  const name = statementName();
  const built = new WeakMap<Database, ReturnType<Preparable<Result>['prepare']>>();
  return ({ db }: Pick<Services, 'db'>, values?: Record<string, unknown>) => {
    let query = built.get(db);
    if (!query) built.set(db, (query = build(db).prepare(name)));
    return query.execute(values);
  };
}

/** The same for SQL that the query builder would only obscure. */
export function statement<Row extends pg.QueryResultRow>(text: string) {
  const name = statementName();
  return async ({ db }: Pick<Services, 'db'>, ...values: unknown[]) =>
    (await db.$client.query<Row>({ name, text, values })).rows;
}

/** The row of a query that cannot come back empty. */
export function only<Row>([row]: Row[]) {
  if (row === undefined) throw new Error('Expected a row');
  return row;
}

/** Drizzle wraps the driver's error, and a raw statement does not. */
function databaseError(error: unknown) {
  const cause = error instanceof Error && error.cause ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** The name of the constraint that refused a write, if one did. */
export const violated = (error: unknown) => databaseError(error)?.constraint;

/** Thrown to have a transaction rolled back and run again. */
export class Restart extends Error {}

// The locks rule deadlock out for lessons and money, but two people can still swap addresses at the same instant.
const DEADLOCK = '40P01';

// A constraint named `…_drawn` guards a random code, which a second attempt draws afresh.
const deservesRestart = (error: unknown) =>
  error instanceof Restart || violated(error)?.endsWith('_drawn') || databaseError(error)?.code === DEADLOCK;
const MOST_ATTEMPTS = 20;

// Drizzle's own transactions make a new session each time, which would lose the prepared queries.
const sessions = new WeakMap<pg.PoolClient, Database>();

/** `finish` is one last statement, which shares the commit's round trip. If it fails, the commit rolls back. */
export async function transact<Result>(
  ctx: Context,
  work: (tx: Transaction) => Promise<Result>,
  finish?: (tx: Transaction, result: Result) => Promise<unknown> | undefined,
) {
  const client = await ctx.pool.connect();
  let db = sessions.get(client);
  if (!db) sessions.set(client, (db = wrap(client)));
  let broken = false;
  try {
    for (let attempt = 1; ; attempt++) {
      try {
        const tx: Transaction = { inTransaction: true, ...ctx, db };
        const [, result] = await Promise.all([client.query('begin'), work(tx)]);
        await Promise.all([finish?.(tx, result), client.query('commit')]);
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        if (broken || attempt === MOST_ATTEMPTS || !deservesRestart(error)) throw error;
      }
    }
  } finally {
    client.release(broken);
  }
}

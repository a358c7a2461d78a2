import { randomUUID } from 'node:crypto';
import type { Context } from './context';
import { statement } from './database';
import { NIL_ID } from './paging';

/** A message for one user, sent by a worker and retried until it goes. */
export interface Delivery<Payload = never> {
  name: `${'mail' | 'push'}_${string}`;
  send(ctx: Context, payload: Payload): Promise<void>;
}

/** Finds what has fallen due by the handed-in clock. It must be safe to run twice, at once or late. */
export interface Sweep {
  name: string;
  every: 'minute' | 'day';
  run(ctx: Context): Promise<void>;
}

// Two weeks of tries, a minute or two apart.
const MOST_ATTEMPTS = 10_000;

const addJob = statement(
  `select 1 from graphile_worker.add_job($1, $2::json, job_key := $3, max_attempts := ${MOST_ATTEMPTS})`,
);

/** In a transaction, the message exists only if that commits. The key names the user, as the queue's view has no payloads. */
export async function enqueue<Payload extends { userId: string }>(
  ctx: Context,
  delivery: Delivery<Payload>,
  payload: Payload,
) {
  await addJob(ctx, delivery.name, JSON.stringify(payload), `${payload.userId}:${randomUUID()}`);
}

export const SWEEP_BATCH = 500;

/** Walks rows in batches by id. One that fails is logged and left for the next sweep, and stops no other. */
export async function sweepRows<Row extends { id: string }>(
  ctx: Context,
  batchAfter: (id: string) => Promise<Row[]>,
  handle: (row: Row) => Promise<unknown>,
) {
  let after: string | undefined = NIL_ID;
  while (after) {
    const rows: Row[] = await batchAfter(after);
    for (const row of rows) {
      if (ctx.stopping.aborted) return;
      await handle(row).catch((error: unknown) => ctx.log.error({ error, id: row.id }, 'a sweep left a row'));
    }
    after = rows[SWEEP_BATCH - 1]?.id;
  }
}

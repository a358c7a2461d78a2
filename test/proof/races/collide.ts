import { codesOf } from '../support/outcome';
import { WRITTEN_TABLES } from '../support/snapshot';
import { until } from '../support/until';

const WAITING = `select from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and wait_event_type = 'Lock'`;

/**
 * Makes actions meet at the worst moment, whatever the machine's speed. Writes are held back until each action in turn
 * has read all that its locks let it, and are then let go together.
 */
export async function collide({ services: { pool } }, actions: (() => Promise<unknown>)[]) {
  const gate = await pool.connect();
  const running = [];
  let finished = 0;
  try {
    await gate.query(`begin; lock table ${WRITTEN_TABLES} in share mode`);
    for (const act of actions) {
      running.push(act());
      Promise.allSettled(running.slice(-1)).then(() => finished++);
      await until(async () => finished + (await pool.query(WAITING)).rowCount >= running.length, 3);
    }
  } finally {
    await gate.query('rollback');
    gate.release();
  }
  return codesOf(running);
}

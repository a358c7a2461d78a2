import { setTimeout as sleep } from 'node:timers/promises';
import { sweeps } from '../../server/src/jobs';
import { contextOf, type Services } from '../../server/src/platform/context';

async function queueDrained({ pool }: Services) {
  // A job locked for longer than a send can take has lost its worker, and is not worth waiting for.
  const due = `select from graphile_worker.jobs where task_identifier ~ '^(mail|push)_'
    and coalesce(locked_at > now() - interval '1 minute', run_at <= now() and attempts < max_attempts)`;
  while ((await pool.query(due)).rowCount) await sleep(15);
}

/** Runs every sweep once at the handed-in clock, and waits until no job that is due is left. */
export async function runJobs(services: Services) {
  // A send that is failing at this moment must finish first, or the sweeps would not find it to retry.
  await queueDrained(services);
  for (const sweep of sweeps) await sweep.run(contextOf(services));
  await queueDrained(services);
}

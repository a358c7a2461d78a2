import { statement } from '../../platform/database';
import { PAGE_PROBE } from '../../platform/paging';

const TRIES_BEFORE_SHOWN = 3;

/** For a FROM clause. A message that fails once or twice usually goes by itself. */
export const failingMail = `graphile_worker.jobs
  where task_identifier like 'mail\\_%' and last_error is not null and attempts >= ${TRIES_BEFORE_SHOWN}`;

export interface FailingMail {
  id: string;
  task: string;
  attempts: number;
  error: string;
  createdAt: Date;
  userId: string;
  name: string;
  email: string | null;
}

export const findFailingMail = statement<FailingMail>(`
  select job.id, task_identifier as task, attempts, last_error as error, job.created_at as "createdAt",
    users.id as "userId", name, email
  from (select * from ${failingMail} and id < $1 order by id desc limit ${PAGE_PROBE}) job
  join users on users.id = split_part(job.key, ':', 1)::uuid order by job.id desc`);

// Neither touches a message that is being sent at this moment, and then gives no row.
const chosen = `array(select id from ${failingMail} and id = $1)`;
const readerOf = (call: string) =>
  statement<{ userId: string }>(`select split_part(key, ':', 1) as "userId" from graphile_worker.${call}`);

export const retryMail = readerOf(`reschedule_jobs(${chosen}, run_at := now())`);
export const discardMail = readerOf(`complete_jobs(${chosen})`);

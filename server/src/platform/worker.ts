import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, runMigrations, type TaskList } from 'graphile-worker';
import { contextOf, type Context, type Services } from './context';
import { statement } from './database';
import type { Delivery, Sweep } from './queue';

// In UTC. The evening leaves a family most of the day that they were told to top up by.
const schedules = {
  minute: { match: '* * * * *', backfillPeriod: 0 },
  day: { match: '0 19 * * *', backfillPeriod: 86_400_000 },
};

/** What the queue keeps of an SMTP server's final "no" to an address. */
export const ADDRESS_REFUSED = 'The mail server refused the address';

const queueOptions = ({ pool, log }: Pick<Services, 'pool' | 'log'>) => ({
  pgPool: pool,
  noHandleSignals: true,
  logger: new Logger(() => (level, message) => {
    if (level === 'error') log.warn({ queue: message.split('\n')[0] }, 'the queue reported a failure');
  }),
});

export const migrateQueue = (services: Pick<Services, 'pool' | 'log'>) => runMigrations(queueOptions(services));

/** The queue stores and logs an error's message, so it gets one with nobody's details in it. */
function anonymous(error: unknown) {
  const { code, command, responseCode = 0 } = error as { code?: string; command?: string; responseCode?: number };
  return new Error(
    command === 'RCPT TO' && responseCode >= 500 ? ADDRESS_REFUSED : `Failed with ${code ?? 'an error'}`,
  );
}

export async function startWorker(services: Services, deliveries: Delivery[], sweeps: Sweep[]) {
  const taskList: TaskList = {};
  const add = (name: string, work: (ctx: Context, payload: never) => Promise<void>) => {
    taskList[name] = (payload) =>
      work(contextOf(services), payload as never).catch((error: unknown) => {
        services.log.warn({ error, job: name }, 'a job failed');
        throw anonymous(error);
      });
  };
  for (const delivery of deliveries) add(delivery.name, delivery.send);
  for (const sweep of sweeps) add(sweep.name, sweep.run);

  const parsedCronItems = parseCronItems(
    sweeps.map(({ name, every }) => {
      const { match, backfillPeriod } = schedules[every];
      // Ahead of messages, so that a backlog of mail delays no reminder and no series.
      return { task: name, match, options: { backfillPeriod, jobKey: name, maxAttempts: 5, priority: -1 } };
    }),
  );
  // The queue records a job's end without awaiting it. Losing the database just then must not end the process,
  // and its batching, which does catch that failure, stops the worker for good instead.
  const logUnheard = (error: unknown) => services.log.error({ error }, 'a failure went unhandled');
  process.on('unhandledRejection', logUnheard);
  const runner = await run({ ...queueOptions(services), taskList, parsedCronItems, concurrency: 4 });

  return {
    async stop() {
      await runner.stop();
      // A pool that is ending serves nobody who waits, and a message not recorded as sent would go twice.
      while (services.pool.waitingCount > 0) await sleep(10);
      process.off('unhandledRejection', logUnheard);
    },
  };
}

// The queue itself waits four hours for a killed worker, and up to six between tries. A send gives up within a
// minute, so a message locked for two has lost its worker.
const freeAbandoned = statement(`
  select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
  where task_identifier ~ '^(mail|push)_' and locked_at < now() - interval '2 minutes'`);

const retryNow = statement(`
  select 1 from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where run_at > now() and last_error <> $1), run_at := now())`);

export const retryWaitingMessages: Sweep = {
  name: 'retry_waiting_messages',
  every: 'minute',
  async run(ctx) {
    await freeAbandoned(ctx);
    await retryNow(ctx, ADDRESS_REFUSED);
  },
};

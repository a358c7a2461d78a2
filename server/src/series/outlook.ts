import { and, eq, sql } from 'drizzle-orm';
import { walletOf } from '../families/allowance';
import { describe } from '../lessons/announce';
import { notify } from '../notices/notify';
import { say, spellDate } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { param, prepared, statement, transact } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lockPeople } from '../platform/locks';
import { SWEEP_BATCH, sweepRows, type Sweep } from '../platform/queue';
import { dateOf, dayOf, daysAfter } from '../platform/time';
import { latestDateAnywhere, wallClock } from '../platform/zones';
import { series } from '../schema';
import { isSkipped } from '../slots/freeTime';
import { selectSeries, startOn, weeklyCost, type SeriesRecord } from './records';

const WEEKS_FORESEEN = 8;
const WARNING_DAYS = 7;

const findPaidBy = prepared((db) =>
  selectSeries(db)
    .where(and(eq(series.payerId, param('payerId')), sql`state = 'active'`))
    .orderBy(series.id),
);

/** Plays the daily job forward, in its order, to the first week that the credits would not cover. */
function firstShortWeek(running: SeriesRecord[], available: number) {
  const weeks = running.flatMap((weekly) => {
    const firstDue = dayOf(weekly.nextGenerateDate);
    return Array.from({ length: WEEKS_FORESEEN }, (_, index) => ({
      weekly,
      due: firstDue + 7 * index,
      day: dayOf(weekly.nextDate) + 7 * index,
    }));
  });
  let left = available;
  for (const { weekly, due, day } of weeks.sort((a, b) => a.due - b.due)) {
    if (weekly.blockedDates.includes(dateOf(day)) || isSkipped(weekly, day)) continue;
    left -= weeklyCost(weekly);
    if (left < 0) return { weekly, date: dateOf(due), start: startOn(weekly, dateOf(day)) };
  }
  return undefined;
}

async function foresee(ctx: Context, payerId: string) {
  const running = await findPaidBy(ctx, { payerId });
  const short = running.length > 0 ? firstShortWeek(running, (await walletOf(ctx, payerId)).available) : undefined;
  return { running, short };
}

export async function showOutlook(ctx: Context, payer: Viewer) {
  const { running, short } = await foresee(ctx, payer.id);
  return {
    weeklyCredits: running.reduce((sum, weekly) => sum + weeklyCost(weekly), 0),
    topUpBy: short ? { date: short.date, start: short.start, seriesId: short.weekly.id } : null,
  };
}

const recordWarning = statement(
  'update users set top_up_warned_for = $2 where id = $1 and top_up_warned_for is distinct from $2 returning id',
);

async function warnOnce(tx: Transaction, payerId: string) {
  await lockPeople(tx, [payerId]);
  const { running, short } = await foresee(tx, payerId);
  // A payer who has just missed a week has been told enough.
  if (!short || running.some(({ misses }) => misses > 0)) return;
  if (dayOf(short.date) - wallClock(short.weekly.timezone).dayAt(tx.now) > WARNING_DAYS) return;
  if ((await recordWarning(tx, payerId, short.date)).length === 0) return;
  await notify(tx, {
    kind: 'top_up',
    about: short.weekly.studentId,
    to: [payerId],
    title: say`Top up by ${spellDate(short.date)} to keep your weekly lesson`,
    body: say`That is when ${describe(short.weekly)} is due to be booked for ${short.start}, and your credits do not cover it.`,
    target: { kind: 'balance' },
  });
}

// Only a sieve: a series falls due at most twice in the days warned of, so anyone with more than that is safe.
const findRunningLow = statement<{ id: string }>(`
  select payer_id as id from series join tutors on user_id = tutor_id
  where state = 'active' and next_generate_date <= $2 and payer_id > $1
  group by payer_id
  having (select available from wallets where account_id = payer_id) < 2 * sum(rate_per_hour * duration_min / 60 + 1)
  order by payer_id limit ${SWEEP_BATCH}`);

export const warnToTopUp: Sweep = {
  name: 'warn_to_top_up',
  every: 'day',
  run: (ctx) =>
    sweepRows(
      ctx,
      (after) => findRunningLow(ctx, after, latestDateAnywhere(daysAfter(ctx.now, WARNING_DAYS))),
      ({ id }) => transact(ctx, (tx) => warnOnce(tx, id)),
    ),
};

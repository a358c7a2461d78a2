import { randomUUID } from 'node:crypto';
import { terms, type WeekOutcome } from '@chalkhour/contract';
import { savePlan, whoAndWhat } from '../lessons/book';
import { asOffered } from '../lessons/offered';
import { planLessons, readBothSides, requireShownCost, toQuote, type Plan, type Wish } from '../lessons/plan';
import type { LessonRecord } from '../lessons/records';
import { releaseAll } from '../lessons/settle';
import type { Context, Transaction } from '../platform/context';
import { statement } from '../platform/database';
import { raise, type Refusal } from '../platform/refusal';
import { dateOf, daysAfter, type Day } from '../platform/time';
import { wallClock } from '../platform/zones';
import { announceMisses, shortDatesOf } from './misses';
import { objectionToOverlap } from './overlap';
import type { SeriesRecord } from './records';

/** A series being started, resumed or changed. */
interface Opening {
  wish: Wish;
  start: Date;
  /** Which outcomes keep it from going ahead. */
  objectTo(plan: Plan, now: Date): Refusal | undefined;
  seriesId?: string;
  startMin?: number;
  weeks?: number;
  replacing?: LessonRecord[];
  decided?(day: Day, index: number): WeekOutcome | undefined;
}

export async function planWeeks(ctx: Context, opening: Opening) {
  const { start, seriesId, weeks = terms.seriesWeeksAhead, replacing = [] } = opening;
  const { calendar: tutor, means } = await readBothSides(ctx, opening.wish, start, daysAfter(start, 7 * weeks));
  const calendar = { ...tutor, reserved: tutor.reserved.filter(({ id }) => id !== seriesId) };
  const wish = asOffered(opening.wish, calendar);
  const clock = wallClock(calendar.timezone);
  const firstDay = clock.dayAt(start);
  const startMin = opening.startMin ?? clock.minuteOfDayAt(start);

  const wanted = Array.from({ length: weeks }, (_, index) => {
    const day = firstDay + 7 * index;
    return {
      start: index === 0 ? start : clock.instantAt(day, startMin),
      seriesDate: dateOf(day),
      outcome: opening.decided?.(day, index),
    };
  });
  const plan = await planLessons(ctx, wish, wanted, { calendar, replacing, means });
  const firstDate = dateOf(firstDay);
  const objected =
    opening.objectTo(plan, ctx.now) ??
    (await objectionToOverlap(
      ctx,
      wish,
      calendar,
      { nextDate: firstDate, startMin, durationMin: wish.durationMin },
      seriesId,
    ));

  const fifthDue = Math.max(clock.dayAt(ctx.now) + 7, firstDay - 7);
  const nextGenerateDate = dateOf(fifthDue + 7 * (weeks - terms.seriesWeeksAhead));
  return {
    plan,
    objected,
    seriesId,
    replacing,
    timing: { startMin, firstDate, nextDate: dateOf(firstDay + 7 * weeks), nextGenerateDate },
  };
}
type PlannedWeeks = Awaited<ReturnType<typeof planWeeks>>;

export const quoteWeeks = (ctx: Context, { plan, objected }: PlannedWeeks) => toQuote(plan, objected, ctx.now);

const setRunning = statement(`
  insert into series (id, student_id, tutor_id, payer_id, booked_by_id, subject, level, location, duration_min,
    start_min, first_date, next_date, next_generate_date, short_dates, created_at, state)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, 'active')
  on conflict (id) do update set payer_id = $4, booked_by_id = $5, subject = $6, level = $7, location = $8, start_min = $10,
    first_date = $11, next_date = $12, next_generate_date = $13, short_dates = $14, state = 'active', misses = 0`);

/** Sets the series running, and books its weeks in place of any lessons that they replace. */
export async function saveWeeks(
  tx: Transaction,
  { plan, objected, seriesId = randomUUID(), replacing, timing }: PlannedWeeks,
  expectedCost?: number,
) {
  requireShownCost(plan, expectedCost);
  raise(objected);
  const when = [timing.startMin, timing.firstDate, timing.nextDate, timing.nextGenerateDate];
  await Promise.all([
    releaseAll(tx, replacing),
    setRunning(tx, seriesId, ...whoAndWhat(plan.wish), ...when, JSON.stringify(shortDatesOf(plan)), tx.now),
    savePlan(tx, plan, seriesId),
  ]);
  await announceMisses(tx, plan);
}

/** A series as saving those weeks leaves it. */
export const asRunning = (weekly: SeriesRecord, { plan, timing }: PlannedWeeks): SeriesRecord => ({
  ...weekly,
  ...plan.wish,
  ...timing,
  state: 'active',
});

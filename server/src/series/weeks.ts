import { terms, type WeekOutcome } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { savePlan } from '../lessons/book';
import { asOffered } from '../lessons/offered';
import { planLessons, requireShownCost, toQuote, type Plan, type Wish } from '../lessons/plan';
import type { Context, Transaction } from '../platform/context';
import { only } from '../platform/database';
import { raise, type Refusal } from '../platform/refusal';
import { dateOf, daysAfter, type Day } from '../platform/time';
import { wallClock } from '../platform/zones';
import { series, type Lesson } from '../schema';
import { requireCalendar } from '../slots/calendar';
import { announceMisses, shortDatesOf } from './misses';
import { objectionToOverlap } from './overlap';

/** A series being started, resumed or changed. */
interface Opening {
  wish: Wish & { studentName: string };
  start: Date;
  /** Which outcomes keep it from going ahead. */
  objectTo(plan: Plan, now: Date): Refusal | undefined;
  seriesId?: string;
  startMin?: number;
  weeks?: number;
  replacing?: Lesson[];
  decided?(day: Day, index: number): WeekOutcome | undefined;
}

export async function planWeeks(ctx: Context, opening: Opening) {
  const { start, seriesId, weeks = terms.seriesWeeksAhead, replacing } = opening;
  const { reserved, ...tutor } = await requireCalendar(ctx, opening.wish.tutorId, start, daysAfter(start, 7 * weeks));
  const calendar = { ...tutor, reserved: reserved.filter(({ id }) => id !== seriesId) };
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
  const plan = await planLessons(ctx, wish, wanted, { calendar, replacing });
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
    names: { studentName: opening.wish.studentName, tutorName: calendar.name },
    timing: { startMin, firstDate, nextDate: dateOf(firstDay + 7 * weeks), nextGenerateDate },
  };
}
type PlannedWeeks = Awaited<ReturnType<typeof planWeeks>>;

export const quoteWeeks = (ctx: Context, { plan, objected }: PlannedWeeks) => toQuote(plan, objected, ctx.now);

/** Sets the series running, books its weeks and gives their ids. */
export async function saveWeeks(
  tx: Transaction,
  { plan, objected, seriesId, names, timing }: PlannedWeeks,
  expectedCost?: number,
) {
  requireShownCost(plan, expectedCost);
  raise(objected);
  const running = { ...plan.wish, ...timing, state: 'active' as const, misses: 0, shortDates: shortDatesOf(plan) };
  const saving = seriesId
    ? tx.db.update(series).set(running).where(eq(series.id, seriesId)).returning({ id: series.id })
    : tx.db
        .insert(series)
        .values({ ...running, createdAt: tx.now })
        .returning({ id: series.id });
  const lessonIds = await savePlan(tx, plan, only(await saving).id);
  await announceMisses(tx, plan, names);
  return lessonIds;
}

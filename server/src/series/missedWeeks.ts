import type { MissedWeek, Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { partyOf } from '../families/family';
import { announceBooked, savePlan } from '../lessons/book';
import { objections, planLessons, requireShownCost } from '../lessons/plan';
import { mustManage } from '../lessons/rules';
import type { Context, Transaction } from '../platform/context';
import { only } from '../platform/database';
import type { Unsent, Viewer } from '../platform/handlers';
import { whole } from '../platform/paging';
import { conflict, raise } from '../platform/refusal';
import { series } from '../schema';
import { requireCalendar } from '../slots/calendar';
import { familySeries, lockWithLessons, startOn, type SeriesRecord } from './records';

/** Plans weeks of a series that have no lesson, one at a time. They lie between the dates given. */
export async function weekPlanner(ctx: Context, wish: SeriesRecord, from: string, to = from) {
  const calendar = await requireCalendar(ctx, wish.tutorId, startOn(wish, from), startOn(wish, to));
  return (seriesDate: string) =>
    planLessons(ctx, wish, [{ start: startOn(wish, seriesDate), seriesDate }], { calendar });
}

export async function listMissedWeeks(ctx: Context, viewer: Viewer) {
  const weeks: Unsent<MissedWeek>[] = [];
  for (const weekly of await familySeries(ctx, viewer)) {
    const { id: seriesId, subject, studentName, tutorName, shortDates } = weekly;
    if (!shortDates[0] || mustManage(weekly, viewer)) continue;
    const planWeek = await weekPlanner(
      ctx,
      { ...weekly, ...partyOf(weekly, viewer) },
      shortDates[0],
      shortDates.at(-1),
    );
    for (const date of shortDates) {
      const { dates, costCredits } = await planWeek(date);
      const { start, outcome } = only(dates);
      if (outcome === 'booked') weeks.push({ seriesId, date, start, subject, studentName, tutorName, costCredits });
    }
  }
  return whole(weeks);
}

/** Books a week that the series has passed over. */
export async function bookWeek(tx: Transaction, viewer: Viewer, wish: SeriesRecord, date: string, shownCost?: number) {
  const plan = await (await weekPlanner(tx, wish, date))(date);
  requireShownCost(plan, shownCost);
  raise(objections[only(plan.dates).outcome]);
  return announceBooked(tx, viewer, only(await savePlan(tx, plan, wish.id)));
}

export async function bookMissedWeek(
  tx: Transaction,
  viewer: Viewer,
  { id, date, expectedCost }: Parsed<'bookMissedWeek'>,
) {
  const { weekly } = await lockWithLessons(tx, viewer, id);
  const wish = { ...weekly, ...partyOf(weekly, viewer) };
  if (weekly.state === 'ended' || !weekly.shortDates.includes(date))
    throw conflict('not_missed', 'That week is not waiting to be booked.');
  await tx.db
    .update(series)
    .set({ misses: 0, shortDates: weekly.shortDates.filter((other) => other !== date) })
    .where(eq(series.id, id));
  return bookWeek(tx, viewer, wish, date, expectedCost);
}

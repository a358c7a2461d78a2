import type { MissedWeek, Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { bookingParty } from '../families/family';
import { announceBooked, savePlan } from '../lessons/book';
import { objections, planLessons, requireShownCost } from '../lessons/plan';
import { mustManage } from '../lessons/rules';
import type { Context, Transaction } from '../platform/context';
import { only } from '../platform/database';
import type { Unsent, Viewer } from '../platform/handlers';
import { whole } from '../platform/paging';
import { conflict, raise } from '../platform/refusal';
import { dayOf } from '../platform/time';
import { wallClock } from '../platform/zones';
import { series } from '../schema';
import { requireCalendar } from '../slots/calendar';
import { familySeries, lockWithLessons, type SeriesRecord } from './records';

async function planWeek(ctx: Context, viewer: Viewer, weekly: SeriesRecord, seriesDate: string) {
  const wish = { ...weekly, ...(await bookingParty(ctx, viewer, weekly.studentId)) };
  const start = wallClock(weekly.timezone).instantAt(dayOf(seriesDate), weekly.startMin);
  return planLessons(ctx, wish, [{ start, seriesDate }], {
    calendar: await requireCalendar(ctx, weekly.tutorId, start),
  });
}

export async function listMissedWeeks(ctx: Context, viewer: Viewer) {
  const weeks: Unsent<MissedWeek>[] = [];
  for (const weekly of await familySeries(ctx, viewer)) {
    if (mustManage(weekly, viewer)) continue;
    const { id: seriesId, subject, studentName, tutorName } = weekly;
    for (const date of weekly.shortDates) {
      const { dates, costCredits } = await planWeek(ctx, viewer, weekly, date);
      const { start, outcome } = only(dates);
      if (outcome === 'booked') weeks.push({ seriesId, date, start, subject, studentName, tutorName, costCredits });
    }
  }
  return whole(weeks);
}

export async function bookMissedWeek(
  tx: Transaction,
  viewer: Viewer,
  { id, date, expectedCost }: Parsed<'bookMissedWeek'>,
) {
  const { weekly } = await lockWithLessons(tx, viewer, id);
  raise(mustManage(weekly, viewer));
  if (weekly.state === 'ended' || !weekly.shortDates.includes(date))
    throw conflict('not_missed', 'That week is not waiting to be booked.');
  const plan = await planWeek(tx, viewer, weekly, date);
  requireShownCost(plan, expectedCost);
  raise(objections[only(plan.dates).outcome]);
  await tx.db
    .update(series)
    .set({ misses: 0, shortDates: weekly.shortDates.filter((other) => other !== date) })
    .where(eq(series.id, id));
  return announceBooked(tx, viewer, only(await savePlan(tx, plan, id)));
}

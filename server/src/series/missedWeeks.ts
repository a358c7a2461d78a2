import type { MissedWeek, Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { partyOf } from '../families/family';
import { mustManage } from '../lessons/rules';
import type { Context, Transaction } from '../platform/context';
import { only } from '../platform/database';
import type { Unsent, Viewer } from '../platform/handlers';
import { whole } from '../platform/paging';
import { conflict } from '../platform/refusal';
import { series } from '../schema';
import { bookWeek, weekPlanner } from './oneWeek';
import { familySeries, lockWithLessons } from './records';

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

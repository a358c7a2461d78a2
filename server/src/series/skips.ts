import { isFreeToCancel } from '../lessons/rules';
import type { Transaction } from '../platform/context';
import { statement } from '../platform/database';
import { dateOf, dayOf, inWeekOf, mondayOf, weekdayOf } from '../platform/time';
import { wallClock } from '../platform/zones';
import { startOn, weeklyCost, type SeriesRecord } from './records';

/** Those that could be brought back. One that the daily job has passed would be booked at once, and so has a cost. */
export function skippedWeeksOf(weekly: SeriesRecord, now: Date) {
  const { state, skippedDates, blockedDates, firstDate, nextDate, timezone } = weekly;
  if (state !== 'active') return [];
  const aWeekAgo = dateOf(wallClock(timezone).dayAt(now) - 7);
  const recent = skippedDates.filter((date) => date > aWeekAgo && date >= firstDate);
  const onItsWeekday = (date: string) => dateOf(mondayOf(dayOf(date)) + weekdayOf(dayOf(firstDate)) - 1);
  return [...new Set(recent.map(onItsWeekday))]
    .filter((date) => !blockedDates.includes(date))
    .sort()
    .map((date) => ({ date, start: startOn(weekly, date), costCredits: date < nextDate ? weeklyCost(weekly) : 0 }))
    .filter((week) => isFreeToCancel(week, now));
}

const saveSkips = statement('update series set skipped_dates = $2 where id = $1');

export async function unskip(tx: Transaction, weekly: SeriesRecord, date: string): Promise<SeriesRecord> {
  const inThatWeek = inWeekOf(dayOf(date));
  const skippedDates = weekly.skippedDates.filter((skipped) => !inThatWeek(skipped));
  if (skippedDates.length < weekly.skippedDates.length) await saveSkips(tx, weekly.id, JSON.stringify(skippedDates));
  return { ...weekly, skippedDates };
}

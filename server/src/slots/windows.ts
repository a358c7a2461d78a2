import { limits, terms } from '@chalkhour/contract';
import { badField } from '../platform/refusal';
import { dayOf, daysAfter, minuteOf, MINUTES_PER_DAY, weekdayOf } from '../platform/time';
import { wallClock } from '../platform/zones';
import type { Days } from './freeTime';
import { merge, type Span, type Wanted } from './spans';

export const latestStart = (now: Date) => daysAfter(now, terms.bookAheadDays);

export function requireInOrder([first, last]: Days) {
  if (last < first) throw badField('to', 'The last date is before the first');
}

/** When a family would like a lesson, on their own clock. */
export interface Preference {
  timezone: string;
  durationMin: number;
  from?: string;
  to?: string;
  weekdays?: number[];
  startMin?: number;
  endMin?: number;
}

export function toWanted(preference: Preference, now: Date, daysUnlessGiven: number = limits.rangeDays): Wanted {
  const { timezone, durationMin, from, to, weekdays, startMin = 0, endMin = MINUTES_PER_DAY } = preference;
  const clock = wallClock(timezone);
  const today = clock.dayAt(now);
  const first = from ? dayOf(from) : today;
  const last = to ? dayOf(to) : first + daysUnlessGiven - 1;
  requireInOrder([first, last]);
  if (last - first >= limits.rangeDays) throw badField('to', `Ask for at most ${limits.rangeDays} days`);
  if (endMin <= startMin) throw badField('endMin', 'End after the start');

  // With no hours chosen, a lesson belongs to the date that it starts on, and may end on the next.
  const overhang = endMin - startMin === MINUTES_PER_DAY ? durationMin - 1 : 0;
  const latestEnd = Math.floor(minuteOf(latestStart(now))) + durationMin;
  const windows: Span[] = [];
  for (let day = Math.max(first, today); day <= Math.min(last, today + terms.bookAheadDays + 1); day++) {
    if (weekdays && !weekdays.includes(weekdayOf(day))) continue;
    windows.push([clock.minuteAt(day, startMin), Math.min(clock.minuteAt(day, endMin) + overhang, latestEnd)]);
  }
  return { windows: merge(windows), durationMin };
}

/** Days that take in these instants on any tutor's clock. */
export const daysCovering = (from: Date, until: Date): Days => [
  Math.floor(minuteOf(from) / MINUTES_PER_DAY) - 1,
  Math.floor(minuteOf(until) / MINUTES_PER_DAY) + 1,
];

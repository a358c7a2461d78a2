import { values } from '@chalkhour/contract';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Days are `YYYY-MM-DD` and months `YYYY-MM`. Where a function takes `iso`, an instant will do as well.

export interface DayRange {
  from: string;
  to: string;
}
export interface Hours {
  startMin: number;
  endMin: number;
}

export const afterSchool: Hours = { startMin: 16 * 60, endMin: 19 * 60 };

export const zoneName = (zone: string) => zone.replaceAll('_', ' ');
export const deviceZone = () => values.timezone.safeParse(new Intl.DateTimeFormat().resolvedOptions().timeZone).data;

// Read from a formatted time, which Hermes and browsers agree on more than on `resolvedOptions().hour12`.
const twelveHour = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' })
  .format(new Date(2000, 0, 1, 13))
  .includes(new Intl.NumberFormat().format(13));

export const written = (iso: string, pattern: string) => format(parseISO(iso), pattern);

/** Whole minutes since 1970. */
export const minuteOf = (date: Date) => Math.floor(date.getTime() / 60_000);
export const dayOf = (iso: string) => written(iso, 'yyyy-MM-dd');
export const daysAfter = (day: string, count: number) => format(addDays(parseISO(day), count), 'yyyy-MM-dd');
export const daysBetween = (from: string, to: string) => differenceInCalendarDays(parseISO(to), parseISO(from));
export const daysIn = ({ from, to }: DayRange) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => daysAfter(from, index));

/** Gathers days that follow one another. */
export function toRanges(days: string[]) {
  const ranges: DayRange[] = [];
  for (const day of [...days].sort()) {
    const last = ranges.at(-1);
    if (last && daysBetween(last.to, day) <= 1) last.to = day;
    else ranges.push({ from: day, to: day });
  }
  return ranges;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');
const halfOfDay = (hour: number) => (hour % 24 < 12 ? 'am' : 'pm');

export const hourName = (hour: number) => (twelveHour ? `${hour % 12 || 12}${halfOfDay(hour)}` : twoDigits(hour));

export function clockTime(minuteOfDay: number) {
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = twoDigits(minuteOfDay % 60);
  return twelveHour ? `${hour % 12 || 12}:${minutes}${halfOfDay(hour)}` : `${twoDigits(hour)}:${minutes}`;
}

const timeOf = (date: Date) => clockTime(date.getHours() * 60 + date.getMinutes());
export const time = (instant: string) => timeOf(parseISO(instant));
export const hoursSpan = ({ startMin, endMin }: Hours) => `${clockTime(startMin)}–${clockTime(endMin)}`;
export const timeSpan = (start: string, durationMin: number) =>
  `${time(start)}–${timeOf(addMinutes(parseISO(start), durationMin))}`;

export const weekdays = [1, 2, 3, 4, 5, 6, 7];
// 1 January 2024 was a Monday.
export const weekdayName = (weekday: number) => format(new Date(2024, 0, weekday), 'EEEE');
export const shortWeekday = (weekday: number) => weekdayName(weekday).slice(0, 3);
export const weekdayOf = (iso: string) => written(iso, 'EEEE');
export const monthName = (iso: string) => written(iso, 'MMMM yyyy');
export const dayAndMonth = (iso: string) => written(iso, 'd MMM');
export const shortDay = (iso: string) => written(iso, 'EEE d MMM');
export const longDay = (iso: string) => written(iso, 'EEEE d MMMM');
export const dayAndTime = (instant: string) => `${shortDay(instant)}, ${time(instant)}`;
export const weeklyTime = (instant: string) => `${weekdayOf(instant)}s at ${time(instant)}`;

export function rangeName({ from, to }: DayRange) {
  if (from === to) return shortDay(from);
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  return sameMonth ? `${written(from, 'd')}–${dayAndMonth(to)}` : `${dayAndMonth(from)} – ${dayAndMonth(to)}`;
}

/** "today", "tomorrow", "yesterday", or else the date, with its year once that is in doubt. */
export function relativeDay(iso: string, today: string, name = shortDay) {
  const away = daysBetween(today, iso);
  const near = ['yesterday', 'today', 'tomorrow'][away + 1];
  return near ?? (Math.abs(away) < 180 ? name(iso) : `${name(iso)} ${written(iso, 'yyyy')}`);
}

export const relativeTime = (instant: string, today: string) => `${relativeDay(instant, today)} ${time(instant)}`;

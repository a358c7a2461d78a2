import type { Block, ExtraHours } from '@chalkhour/contract';
import {
  dayOf,
  inWeekOf,
  minuteOf,
  minutesAfter,
  MINUTES_PER_DAY,
  weekdayOf,
  weeklyFrom,
  type Day,
} from '../platform/time';
import { wallClock } from '../platform/zones';
import { firstFit, merge, subtract, type Span } from './spans';

export interface WeeklyTime {
  nextDate: string;
  startMin: number;
  durationMin: number;
  skippedDates?: string[];
}

/** All that decides when a tutor is free. */
export interface Diary {
  timezone: string;
  blocks: Block[];
  blockedDates: string[];
  extraHours: ExtraHours[];
  minNoticeHours: number;
  gapMin: number;
  lessons: Span[];
  /** Active series, which reserve the weeks that they have not booked yet. */
  reserved: (WeeklyTime & { id: string })[];
}

/** Inclusive, on the tutor's clock. */
export type Days = [first: Day, last: Day];

function openHours({ timezone, blocks, blockedDates, extraHours }: Diary, [first, last]: Days) {
  const blocked = new Set(blockedDates.map(dayOf));
  const onTheWall: Span[] = [];
  const open = (day: Day, { startMin, endMin }: Block | ExtraHours) => {
    if (day < first || day > last || blocked.has(day)) return;
    onTheWall.push([day * MINUTES_PER_DAY + startMin, day * MINUTES_PER_DAY + endMin]);
  };
  for (const block of blocks) {
    for (let day = first - weekdayOf(first) + block.weekday; day <= last; day += 7) open(day, block);
  }
  for (const extra of extraHours) open(dayOf(extra.date), extra);

  const clock = wallClock(timezone);
  const real = (wall: number) => clock.minuteAt(Math.floor(wall / MINUTES_PER_DAY), wall % MINUTES_PER_DAY);
  // Blocks that touch are one block before a clock change moves their edges, and that may make others touch.
  return merge(merge(onTheWall).map(([start, end]) => [real(start), real(end)]));
}

/** A skipped week stays skipped, also when the series has since moved to another day of the week. */
export const isSkipped = ({ skippedDates = [] }: WeeklyTime, day: Day) =>
  skippedDates.length > 0 && skippedDates.some(inWeekOf(day));

/** The days that a series has yet to book. */
export function reservedDays(weekly: WeeklyTime, [first, last]: Days) {
  const days: Day[] = [];
  for (let day = weeklyFrom(dayOf(weekly.nextDate), first); day <= last; day += 7) {
    if (!isSkipped(weekly, day)) days.push(day);
  }
  return days;
}

export function weeklySpans(timezone: string, weekly: WeeklyTime, days: Days) {
  const clock = wallClock(timezone);
  return reservedDays(weekly, days).map((day): Span => {
    const start = clock.minuteAt(day, weekly.startMin);
    return [start, start + weekly.durationMin];
  });
}

export const withGap = ([start, end]: Span, gapMin: number): Span => [start - gapMin, end + gapMin];

function takenHours({ timezone, lessons, reserved, gapMin }: Diary, [first, last]: Days) {
  // A lesson on a neighbouring day can reach across midnight.
  const reservedWeeks = reserved.flatMap((weekly) => weeklySpans(timezone, weekly, [first - 1, last + 1]));
  return merge([...lessons, ...reservedWeeks].map((span) => withGap(span, gapMin)));
}

export const freeTime = (diary: Diary, days: Days) => subtract(openHours(diary, days), takenHours(diary, days));

/** A lesson starts after the present moment, and no sooner than the tutor's notice. */
export const earliestStart = ({ minNoticeHours }: Pick<Diary, 'minNoticeHours'>, now: Date) =>
  minNoticeHours > 0 ? minuteOf(now) + minNoticeHours * 60 : Math.floor(minuteOf(now)) + 1;

export const lessonSpan = (start: Date, durationMin: number): Span => [minuteOf(start), minuteOf(start) + durationMin];

/** Why the tutor cannot give a lesson at this time, if they cannot. */
export function whyNotFree(diary: Diary, start: Date, durationMin: number) {
  const clock = wallClock(diary.timezone);
  const days: Days = [clock.dayAt(start), clock.dayAt(minutesAfter(start, durationMin - 1))];
  const wanted = { windows: [lessonSpan(start, durationMin)], durationMin };
  // A clock change can push the edge of a block into the next day.
  const fitsIn = (hours: Diary) => firstFit(freeTime(hours, [days[0] - 1, days[1] + 1]), wanted, 0) !== undefined;

  if (fitsIn(diary)) return undefined;
  if (diary.blockedDates.some((date) => days.includes(dayOf(date)))) return 'blocked';
  return fitsIn({ ...diary, lessons: [], reserved: [] }) ? 'clash' : 'unavailable';
}

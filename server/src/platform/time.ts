// Slot arithmetic runs on whole numbers: a Minute counts from 1970 in UTC, and a Day counts dates from 1970-01-01.
export type Minute = number;
export type Day = number;

export const MINUTES_PER_DAY = 1440;
const MS_PER_MINUTE = 60_000;

export const minutesAfter = (instant: Date, minutes: number) => new Date(instant.getTime() + minutes * MS_PER_MINUTE);
export const hoursAfter = (instant: Date, hours: number) => minutesAfter(instant, hours * 60);
export const daysAfter = (instant: Date, days: number) => minutesAfter(instant, days * MINUTES_PER_DAY);

/** Fractional for an instant between two minutes. */
export const minuteOf = (instant: Date): Minute => instant.getTime() / MS_PER_MINUTE;
export const instantOf = (minute: Minute) => new Date(minute * MS_PER_MINUTE);

export const dayOf = (date: string): Day => Date.parse(date) / MS_PER_MINUTE / MINUTES_PER_DAY;
export const dateOf = (day: Day) =>
  instantOf(day * MINUTES_PER_DAY)
    .toISOString()
    .slice(0, 10);
export const monthOf = (day: Day) => dateOf(day).slice(0, 7);

/** 1 is Monday. */
export const weekdayOf = (day: Day) => ((day + 3) % 7) + 1;

/** The first day from `earliest` on that is `anchor` or whole weeks after it. */
export const weeklyFrom = (anchor: Day, earliest: Day): Day =>
  anchor + 7 * Math.max(0, Math.ceil((earliest - anchor) / 7));

export const mondayOf = (day: Day): Day => day - weekdayOf(day) + 1;

export function inWeekOf(day: Day) {
  const [monday, sunday] = [dateOf(mondayOf(day)), dateOf(mondayOf(day) + 6)];
  return (date: string) => monday <= date && date <= sunday;
}

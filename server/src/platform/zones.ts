import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import { dateOf, dayOf, instantOf, minuteOf, MINUTES_PER_DAY, monthOf, type Day, type Minute } from './time';

/** Converts between instants and one zone's wall clock, asking Temporal once for each day and not for each slot. */
class WallClock {
  private readonly known = new Map<number, Minute>();

  constructor(private readonly zone: string) {}

  private convert(wallMinute: number) {
    let minute = this.known.get(wallMinute);
    if (minute === undefined) {
      // Temporal's default moves a skipped time forward by the gap, and takes the first of a repeated one.
      const wall = Temporal.PlainDateTime.from(instantOf(wallMinute).toISOString().slice(0, 16));
      minute = Math.round(minuteOf(new Date(wall.toZonedDateTime(this.zone).epochMilliseconds)));
      this.known.set(wallMinute, minute);
    }
    return minute;
  }

  minuteAt(day: Day, minuteOfDay = 0): Minute {
    const wallMidnight = day * MINUTES_PER_DAY;
    const midnight = this.convert(wallMidnight);
    const clocksChange = this.convert(wallMidnight + MINUTES_PER_DAY) - midnight !== MINUTES_PER_DAY;
    return clocksChange ? this.convert(wallMidnight + minuteOfDay) : midnight + minuteOfDay;
  }

  instantAt(day: Day, minuteOfDay = 0) {
    return instantOf(this.minuteAt(day, minuteOfDay));
  }

  dayAt(instant: Date): Day {
    const minute = minuteOf(instant);
    const utcDay = Math.floor(minute / MINUTES_PER_DAY);
    if (minute < this.minuteAt(utcDay)) return utcDay - 1;
    return minute < this.minuteAt(utcDay + 1) ? utcDay : utcDay + 1;
  }

  dateAt(instant: Date) {
    return dateOf(this.dayAt(instant));
  }

  monthAt(instant: Date) {
    return monthOf(this.dayAt(instant));
  }

  minuteOfDayAt(instant: Date) {
    const day = this.dayAt(instant);
    const midnight = this.minuteAt(day);
    if (this.minuteAt(day + 1) - midnight === MINUTES_PER_DAY) return Math.floor(minuteOf(instant)) - midnight;
    const { hour, minute } = Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(this.zone);
    return hour * 60 + minute;
  }

  /** A month such as "2027-02", or one some months from it, as a half-open range of instants. */
  month(name: string, monthsOn = 0) {
    const firstDay = (shift: number) => {
      const first = new Date(`${name}-01`);
      first.setUTCMonth(first.getUTCMonth() + shift);
      return dayOf(first.toISOString());
    };
    const first = firstDay(monthsOn);
    return { month: monthOf(first), from: this.instantAt(first), until: this.instantAt(firstDay(monthsOn + 1)) };
  }

  /** Oldest first, ending with the month of `now`. */
  lastMonths(now: Date, count: number) {
    const present = this.monthAt(now);
    return Array.from({ length: count }, (_, index) => this.month(present, index + 1 - count));
  }
}

const clocks = new LRUCache<string, WallClock>({ max: 600, memoMethod: (zone) => new WallClock(zone) });

export const wallClock = (zone: string) => clocks.memo(zone);

/** For SQL's `width_bucket`, which then numbers consecutive months from 1. */
export const monthEdges = (months: { from: Date; until: Date }[]) =>
  [...months.map(({ from }) => from), ...months.slice(-1).map(({ until }) => until)].map((edge) => edge.toISOString());

export const latestDateAnywhere = (instant: Date) => wallClock('Pacific/Kiritimati').dateAt(instant);

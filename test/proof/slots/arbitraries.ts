import fc from 'fast-check';
import { dateOf, DAY, HOUR, minutesOf } from '../support/wallTime';

/** Zones with their clock changes of 2027: at midnight, into the next day, by half an hour, by two hours, or none. */
const clockChanges = {
  'Europe/London': ['03-28', '10-31'],
  'America/New_York': ['03-14', '11-07'],
  'America/St_Johns': ['03-14', '11-07'],
  'America/Havana': ['03-14', '11-07'],
  'America/Santiago': ['04-04', '09-05'],
  'America/Nuuk': ['03-28', '10-31'],
  'Australia/Lord_Howe': ['04-04', '10-03'],
  'Pacific/Chatham': ['04-04', '09-26'],
  'Antarctica/Troll': ['03-28', '10-31'],
  'Asia/Kathmandu': ['03-28'],
  'Pacific/Kiritimati': ['12-31'],
  'Pacific/Pago_Pago': ['02-28'],
};

const anyZone = fc.constantFrom(...Object.keys(clockChanges));

/** A day of note, and a zone that is mostly the one whose clocks change on it. */
export const occasions = fc.constantFrom(
  ...Object.entries(clockChanges).flatMap(([name, dates]) =>
    dates.map((date) => ({
      day: minutesOf(`2027-${date}`) / DAY,
      zone: fc.oneof({ weight: 2, arbitrary: fc.constant(name) }, anyZone),
    })),
  ),
);

const between = (min: number, max: number) => fc.integer({ min, max });
const quarters = (min: number, max: number) => between(min / 15, max / 15).map((count) => count * 15);
const dateNear = (day: number, before: number, after: number) => between(day - before, day + after).map(dateOf);
const upTo = (maxLength: number, item) => fc.array(item, { maxLength, size: 'max' });

const durationMin = quarters(30, 180);
const minuteOfDay = fc.oneof(quarters(0, DAY), quarters(0, 4 * HOUR), quarters(22 * HOUR, DAY), between(0, DAY));

const withHours = (fields) =>
  fc
    .tuple(fc.record(fields), fc.uniqueArray(minuteOfDay, { minLength: 2, maxLength: 2 }))
    .map(([rest, edges]) => ({ ...rest, startMin: Math.min(...edges), endMin: Math.max(...edges) }));

export const availabilityAround = ({ day }) => ({
  blocks: upTo(14, withHours({ weekday: fc.oneof(between(1, 7), between(6, 7)) })),
  blockedDates: upTo(2, dateNear(day, 4, 4)),
  extraHours: upTo(2, withHours({ date: dateNear(day, 2, 2) })),
  minNoticeHours: fc.constantFrom(0, 0, 0, 1, 24),
  gapMin: fc.constantFrom(0, 0, 10, 15, 120),
});

export const diariesAround = ({ day, zone }) =>
  fc.record({
    ...availabilityAround({ day }),
    timezone: zone,
    lessons: upTo(
      5,
      fc
        .tuple(quarters((day - 2) * DAY, (day + 2) * DAY), durationMin)
        .map(([start, length]) => [start, start + length]),
    ),
    reserved: upTo(
      3,
      fc.record({
        nextDate: dateNear(day, 15, 8),
        startMin: quarters(0, DAY - 15),
        durationMin,
        skippedDates: upTo(1, dateNear(day, 8, 8)),
      }),
    ),
  });

export function preferencesAround({ day, zone }) {
  const dates = { timezone: zone, from: dateNear(day, 2, 0), to: dateNear(day, 0, 2), durationMin };
  return fc.oneof(fc.record(dates), withHours(dates));
}

/** To the half minute: shortly before the day, or so that the 90-day horizon falls near it. */
export const momentsBefore = ({ day }) =>
  fc
    .tuple(fc.constantFrom(3, 3, 3, 91), between(0, 6 * DAY))
    .map(([daysBefore, halfMinutes]) => (day - daysBefore) * DAY + halfMinutes / 2);

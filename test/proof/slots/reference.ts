import { dateOf, DAY, dayAt, HOUR, instantAt, minutesOf, wallAt, weekdayOf } from '../support/wallTime';

// The rules for slots, worked out one minute at a time.

/** Wider than any clock change, so that cutting a block off out here moves nothing that is asked about. */
const MARGIN = 4 * HOUR;

function hoursOn({ blocks, extraHours, blockedDates }, day: number) {
  const date = dateOf(day);
  if (blockedDates.includes(date)) return [];
  return [
    ...blocks.filter(({ weekday }) => weekday === weekdayOf(day)),
    ...extraHours.filter((extra) => extra.date === date),
  ];
}

/** A mark for each minute from one instant until another. */
function timeline(from: number, until: number) {
  const marks = new Uint8Array(until - from);
  const indexOf = (instant: number) => Math.max(0, instant - from);
  return {
    mark: (start: number, end: number, value: 0 | 1) => marks.fill(value, indexOf(start), indexOf(end)),
    covers: (start: number, length: number) => !marks.subarray(indexOf(start), indexOf(start + length)).includes(0),
  };
}

/** Marks each unbroken run of wall minutes that lie in the hours of their day. */
function minutesWithin(zone: string, hoursOfDay, from: number, until: number) {
  const minutes = timeline(from, until);
  const last = wallAt(zone, until) + MARGIN;
  let hours, runBegan;
  for (let wall = wallAt(zone, from) - MARGIN; wall <= last; wall++) {
    const minute = wall % DAY;
    if (!hours || minute === 0) hours = hoursOfDay(Math.floor(wall / DAY));
    if (wall < last && hours.some(({ startMin, endMin }) => startMin <= minute && minute < endMin)) {
      runBegan ??= wall;
    } else if (runBegan) {
      minutes.mark(instantAt(zone, runBegan), instantAt(zone, wall), 1);
      runBegan = undefined;
    }
  }
  return minutes;
}

// 1970 began on a Thursday.
const weekAt = (wall: number) => Math.floor((wall / DAY + 3) / 7);

/** A tutor's hours, less lessons, the weeks that series reserve and the gap around both. */
export function freeMinutes(diary, from: number, until: number) {
  const { timezone, lessons, reserved, gapMin } = diary;
  const minutes = minutesWithin(timezone, (day) => hoursOn(diary, day), from, until);
  const take = (start: number, end: number) => minutes.mark(start - gapMin, end + gapMin, 0);

  for (const [start, end] of lessons) take(start, end);
  for (const { nextDate, startMin, durationMin, skippedDates = [] } of reserved) {
    for (let wall = minutesOf(nextDate) + startMin; wall < until + DAY; wall += 7 * DAY) {
      if (wall < from - DAY || skippedDates.some((date) => weekAt(minutesOf(date)) === weekAt(wall))) continue;
      const start = instantAt(timezone, wall);
      take(start, start + durationMin);
    }
  }
  return minutes;
}

/** Every start that a family should be offered, for dates and hours on their own clock. */
export function referenceSlots(diary, { timezone, from, to, durationMin, startMin = 0, endMin = DAY }, now: number) {
  const [firstDay, lastDay] = [from, to].map((date) => minutesOf(date) / DAY);
  const [earliest, latest] = [(firstDay - 1) * DAY, (lastDay + 2) * DAY];
  const isAskedFor = (day: number) => firstDay <= day && day <= lastDay;
  const free = freeMinutes(diary, earliest, latest);
  const chosen = minutesWithin(timezone, (day) => (isAskedFor(day) ? [{ startMin, endMin }] : []), earliest, latest);

  const slots: number[] = [];
  for (let start = earliest; start + durationMin <= latest; start++) {
    if (start <= now || start < now + diary.minNoticeHours * HOUR || start > now + 90 * DAY) continue;
    if (wallAt(diary.timezone, start) % 15 !== 0 || !free.covers(start, durationMin)) continue;
    const anyHour = endMin - startMin === DAY;
    if (anyHour ? isAskedFor(dayAt(timezone, start)) : chosen.covers(start, durationMin)) slots.push(start);
  }
  return slots;
}

import type { Suggestion } from '@chalkhour/contract';
import { sql } from 'drizzle-orm';
import { selfAndChildren, whyNotBook } from '../accounts/household';
import type { Context } from '../platform/context';
import { param } from '../platform/database';
import type { Unsent, Viewer } from '../platform/handlers';
import { whole } from '../platform/paging';
import { dateOf, daysAfter, instantOf, minuteOf, weekdayOf, type Day } from '../platform/time';
import { wallClock } from '../platform/zones';
import { bookings } from '../schema';
import { readCalendar, studentLessons } from '../slots/calendar';
import { startsFreeToBoth } from '../slots/freeSlots';
import { toWanted } from '../slots/windows';
import { isOffered } from './offered';
import { prepareLessons, type LessonRecord } from './records';

const DAYS_SEARCHED = 21;
// In minutes away from the usual time: the usual slot next week beats another day, which beats a long wait.
const COST_OF_ANOTHER_WEEKDAY = 90;
const COST_OF_A_DAYS_WAIT = 5;

const findLastLessons = prepareLessons(sql`${bookings.id} = any (array(
  select (select id from bookings where student_id = student and status <> 'cancelled' order by starts_at desc limit 1)
  from unnest(${selfAndChildren(param('userId'))}) student))`);

async function suggestAgain(ctx: Context, last: LessonRecord): Promise<Unsent<Suggestion>[]> {
  const { tutorId, tutorName, studentId, studentName, subject, level, location, durationMin } = last;
  // Beside a running series, what is wanted is an extra lesson soon, not one after its last booked week.
  const from = last.start > ctx.now && last.seriesState !== 'active' ? last.start : ctx.now;
  const [calendar, studentBusy] = await Promise.all([
    readCalendar(ctx, tutorId, from, daysAfter(from, DAYS_SEARCHED)),
    studentLessons(ctx, studentId),
  ]);
  if (!calendar || !isOffered(last, calendar)) return [];

  const clock = wallClock(calendar.timezone);
  const firstDay = clock.dayAt(from);
  const lastLessonDay = clock.dayAt(last.start);
  const usualMin = clock.minuteOfDayAt(last.start);
  const together = studentBusy.filter(([start]) => calendar.lessons.some(([other]) => other === start));
  const daysTogether: Day[] = [lastLessonDay, ...together.map(([start]) => clock.dayAt(instantOf(start)))];
  const wanted = toWanted({ timezone: calendar.timezone, durationMin, from: dateOf(firstDay) }, ctx.now, DAYS_SEARCHED);

  let best: { start: Date; cost: number } | undefined;
  for (const start of startsFreeToBoth(calendar, studentBusy, wanted, ctx.now)) {
    const day = clock.dayAt(start);
    if (daysTogether.includes(day)) continue;
    const cost =
      Math.abs(minuteOf(start) - clock.minuteAt(day, usualMin)) +
      (weekdayOf(day) === weekdayOf(lastLessonDay) ? 0 : COST_OF_ANOTHER_WEEKDAY) +
      (day - firstDay) * COST_OF_A_DAYS_WAIT;
    if (!best || cost < best.cost) best = { start, cost };
  }
  return best
    ? [{ tutorId, tutorName, studentId, studentName, subject, level, location, durationMin, start: best.start }]
    : [];
}

export async function listSuggestions(ctx: Context, viewer: Viewer) {
  const lastLessons = await findLastLessons(ctx, { userId: viewer.id });
  const bookable = lastLessons
    .filter((lesson) => !whyNotBook(lesson, viewer))
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
  return whole((await Promise.all(bookable.map((lesson) => suggestAgain(ctx, lesson)))).flat());
}

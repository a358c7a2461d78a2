import type { Parsed } from '@chalkhour/contract';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { seeingAs } from '../accounts/household';
import type { Context, Transaction } from '../platform/context';
import { only, param, prepared, statement } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lockPeople } from '../platform/locks';
import { daysAfter, minuteOf, mondayOf } from '../platform/time';
import { wallClock } from '../platform/zones';
import { bookings, tutors } from '../schema';
import { readCalendar } from '../slots/calendar';
import { freeTime, whyNotFree } from '../slots/freeTime';
import { readTutor } from '../tutors/profile';
import { findLessons } from './records';
import { showLesson } from './show';

const findUpcoming = prepared((db) =>
  db
    .select({ id: bookings.id, start: bookings.start, durationMin: bookings.durationMin })
    .from(bookings)
    .where(and(eq(bookings.tutorId, param('tutorId')), sql`status = 'booked'`, gt(bookings.start, param('now')))),
);

export async function showAvailability(ctx: Context, viewer: Viewer) {
  const tutor = await readTutor(ctx, viewer.id);
  const hoursAlone = { ...tutor, lessons: [], reserved: [] };
  const upcoming = await findUpcoming(ctx, { tutorId: seeingAs(viewer), now: ctx.now });
  const outsideIds = upcoming
    .filter(({ start, durationMin }) => whyNotFree(hoursAlone, start, durationMin))
    .map(({ id }) => id);
  const outside = outsideIds.length > 0 ? await findLessons(ctx, inArray(bookings.id, outsideIds)) : [];

  const { blocks, blockedDates, extraHours, minNoticeHours, gapMin, timezone } = tutor;
  const lessonsOutside = outside.map((lesson) => showLesson(ctx, viewer, lesson));
  return { blocks, blockedDates, extraHours, minNoticeHours, gapMin, timezone, lessonsOutside };
}

export async function saveAvailability(tx: Transaction, tutor: Viewer, changes: Parsed<'saveAvailability'>) {
  await lockPeople(tx, [tutor.id]);
  // Dates well past are dropped, so that the lists never fill up over the years.
  const keptFrom = wallClock('UTC').dateAt(daysAfter(tx.now, -7));
  await tx.db
    .update(tutors)
    .set({
      userId: tutor.id,
      ...changes,
      blockedDates:
        changes.blockedDates && [...new Set(changes.blockedDates)].filter((date) => date >= keptFrom).sort(),
      extraHours: changes.extraHours?.filter(({ date }) => date >= keptFrom),
    })
    .where(eq(tutors.userId, tutor.id));
  return showAvailability(tx, tutor);
}

const sumWeek = statement<{ lessons: number; credits: number }>(`
  select (count(*) filter (where status <> 'cancelled'))::int as lessons,
    coalesce(sum(cost_credits) filter (where payment in ('on_hold', 'charged')), 0)::int as credits
  from bookings where tutor_id = $1 and starts_at >= $2 and starts_at < $3`);

export async function showWeek(ctx: Context, { id }: Viewer) {
  const calendar = await readCalendar(ctx, id, ctx.now, daysAfter(ctx.now, 7));
  if (!calendar) return { lessons: 0, credits: 0, freeMin: 0 };
  const clock = wallClock(calendar.timezone);
  const today = clock.dayAt(ctx.now);
  const monday = mondayOf(today);
  const now = Math.ceil(minuteOf(ctx.now));
  // Ends count up and starts count down, and whatever lies before now cancels out.
  const freeMin = freeTime(calendar, [today, monday + 6]).reduce(
    (sum, edge, index) => sum + Math.max(edge, now) * (index % 2 ? 1 : -1),
    0,
  );
  return { ...only(await sumWeek(ctx, id, clock.instantAt(monday), clock.instantAt(monday + 7))), freeMin };
}

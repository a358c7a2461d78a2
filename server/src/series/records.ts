import { lessonCost } from '@chalkhour/contract';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { concerns, hasParent, nameOf, seeingAs, selfAndChildren } from '../accounts/household';
import { peopleIn, prepareLessons } from '../lessons/records';
import type { Context, Database, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { readLocked } from '../platform/locks';
import { found } from '../platform/refusal';
import { dateOf, dayOf, weeklyFrom, type Day } from '../platform/time';
import { wallClock } from '../platform/zones';
import { bookings, series, students, tutors } from '../schema';
import { isSkipped } from '../slots/freeTime';

export const selectSeries = (db: Database) =>
  db
    .select({
      ...getTableColumns(series),
      studentName: nameOf(series.studentId),
      tutorName: nameOf(series.tutorId),
      hasParent: hasParent(series.studentId),
      delegatedBy: students.delegatedBy,
      timezone: tutors.timezone,
      blockedDates: tutors.blockedDates,
      // A tutor who has been booked has a rate.
      ratePerHour: sql<number>`${tutors.ratePerHour}`,
    })
    .from(series)
    .innerJoin(students, eq(students.userId, series.studentId))
    .innerJoin(tutors, eq(tutors.userId, series.tutorId));

export type SeriesRecord = Awaited<ReturnType<typeof selectSeries>>[number];

export const weeklyCost = ({ ratePerHour, durationMin }: SeriesRecord) => lessonCost(ratePerHour, durationMin);

export const startOn = ({ timezone, startMin }: SeriesRecord, date: string) =>
  wallClock(timezone).instantAt(dayOf(date), startMin);

/** The series' first weekly start after an instant. */
export function nextStartAfter({ timezone, firstDate, startMin }: SeriesRecord, after: Date) {
  const clock = wallClock(timezone);
  const day = weeklyFrom(dayOf(firstDate), clock.dayAt(after));
  return clock.instantAt(clock.instantAt(day, startMin) > after ? day : day + 7, startMin);
}

const findSeries = prepared((db) =>
  selectSeries(db).where(and(eq(series.id, param('id')), concerns(series, param('userId')))),
);

const readSeries = async (ctx: Context, viewer: Viewer, id: string) =>
  found((await findSeries(ctx, { id, userId: seeingAs(viewer) }))[0], 'weekly series');

// By its week as well as its start, since a lesson may have been moved well ahead of its week.
const findStanding = prepareLessons(sql`${bookings.seriesId} = ${param('id')} and ${bookings.status} <> 'cancelled'
  and (${bookings.start} > ${param('now')} or ${bookings.seriesDate} >= ${param('now')}::timestamptz::date - 1)`);

/** The lessons of a series' present and coming weeks. */
export const standingLessons = (ctx: Context, id: string) => findStanding(ctx, { id, now: ctx.now });

export const readWithLessons = async (ctx: Context, viewer: Viewer, id: string) => {
  const [weekly, lessons] = await Promise.all([readSeries(ctx, viewer, id), standingLessons(ctx, id)]);
  return { weekly, lessons };
};
export type SeriesWithLessons = Awaited<ReturnType<typeof readWithLessons>>;

export function alreadyDecided({ weekly, lessons }: SeriesWithLessons, day: Day) {
  if (lessons.some(({ seriesDate }) => seriesDate === dateOf(day))) return 'already_booked';
  return isSkipped(weekly, day) ? 'skipped' : undefined;
}

/** Locks everyone who pays for any of it, or would if this user took it up. */
export const lockWithLessons = (tx: Transaction, viewer: Viewer, id: string) =>
  readLocked(
    tx,
    () => readWithLessons(tx, viewer, id),
    ({ weekly, lessons }) => [weekly.delegatedBy ?? viewer.id, ...[weekly, ...lessons].flatMap(peopleIn)],
  );

const findOfFamily = prepared((db) =>
  selectSeries(db)
    .where(and(sql`${series.studentId} = any ${selfAndChildren(param('userId'))}`, ne(series.state, 'ended')))
    .orderBy(series.createdAt, series.id),
);

export const familySeries = (ctx: Context, viewer: Viewer) => findOfFamily(ctx, { userId: viewer.id });

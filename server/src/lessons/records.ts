import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { concerns, hasParent, nameOf, seeingAs } from '../accounts/household';
import type { Context, Database, Transaction } from '../platform/context';
import { param, prepared, subquery } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lockThenRead } from '../platform/locks';
import { groupOfRows, lookedUp } from '../platform/packed';
import { found } from '../platform/refusal';
import { bookings, notes, reports, type Lesson, type SeriesRow } from '../schema';

const { studentId, tutorId, payerId, bookedById, threadId, seriesId, subject, level, location, ...own } =
  getTableColumns(bookings);
const arrangement = { studentId, tutorId, payerId, bookedById, threadId, seriesId, subject, level, location };

const onceSettled = (table: typeof notes | typeof reports) => (row: SQL) =>
  sql`case when ${own.status} <> 'booked' then (select ${row} from ${table} where booking_id = ${own.id}) end`;

const lessons = groupOfRows(
  {
    ...arrangement,
    studentName: nameOf(studentId),
    tutorName: nameOf(tutorId),
    hasParent: hasParent(studentId),
    delegatedBy: subquery<string | null>(sql`select delegated_by from students where user_id = ${studentId}`),
    seriesState: subquery<SeriesRow['state'] | null>(sql`select state from series where series.id = ${seriesId}`),
    meetingUrl: subquery<string | null>(sql`select meeting_url from tutors where user_id = ${tutorId}`),
  },
  {
    ...own,
    note: lookedUp(getTableColumns(notes), onceSettled(notes)),
    report: lookedUp({ status: reports.status, outcome: reports.outcome }, onceSettled(reports)),
  },
);

/** Most lessons are the same arrangement week after week, so what they share is looked up and sent once. */
const selectGrouped = (db: Database, which: SQL | undefined, among: SQL = sql`bookings`) =>
  db
    .select({ lessons })
    .from(sql`${among} as bookings`)
    .where(which)
    .groupBy(...Object.values(arrangement));

const soonestFirst = (groups: Awaited<ReturnType<typeof selectGrouped>>) =>
  groups
    .flatMap((group) => group.lessons)
    .sort((a, b) => a.start.getTime() - b.start.getTime() || (a.id < b.id ? -1 : 1));

/** A lesson with all that its rules and its notices need. */
export type LessonRecord = ReturnType<typeof soonestFirst>[number];

export const findLessons = async ({ db }: Context, which: SQL | undefined) =>
  soonestFirst(await selectGrouped(db, which));

/** `findLessons` as a prepared query. `among` is a subquery to take the place of the whole table. */
export function prepareLessons(which: SQL | undefined, among?: SQL) {
  const find = prepared((db) => selectGrouped(db, which, among));
  return async (...asked: Parameters<typeof find>) => soonestFirst(await find(...asked));
}

/** The agency itself, in the back office or a job, which sees every lesson. */
export const AGENCY = 'agency';
type Reader = Viewer | typeof AGENCY;

const isAskedFor = sql`${bookings.id} = ${param('id')} and (${param('userId')}::uuid is null or ${concerns(bookings, param('userId'))})`;
const asking = (reader: Reader, id: string) => ({ id, userId: reader === AGENCY ? null : seeingAs(reader) });

const findLesson = prepareLessons(isAskedFor);
const findPeople = prepared((db) =>
  db
    .select({ tutorId: bookings.tutorId, studentId: bookings.studentId, payerId: bookings.payerId })
    .from(bookings)
    .where(isAskedFor),
);

export const readLesson = async (ctx: Context, reader: Reader, id: string) =>
  found((await findLesson(ctx, asking(reader, id)))[0], 'lesson');

export const peopleIn = ({ tutorId, studentId, payerId }: Pick<Lesson, 'tutorId' | 'studentId' | 'payerId'>) => [
  tutorId,
  studentId,
  payerId,
];

/** A lesson's people never change, so they can be read before they are locked. */
export async function lockLesson(tx: Transaction, reader: Reader, id: string) {
  const people = found((await findPeople(tx, asking(reader, id)))[0], 'lesson');
  return lockThenRead(tx, peopleIn(people), () => readLesson(tx, reader, id));
}

const prepareUpdate = (columns: string[]) =>
  prepared((db) =>
    db
      .update(bookings)
      .set(Object.fromEntries(columns.map((column) => [column, sql`${param(column)}`])))
      .where(eq(bookings.id, param('id'))),
  );
const updates: Record<string, ReturnType<typeof prepareUpdate>> = {};

export async function changeLesson(
  tx: Transaction,
  lesson: LessonRecord,
  changes: Partial<Lesson>,
): Promise<LessonRecord> {
  const columns = Object.keys(changes);
  await (updates[columns.join()] ??= prepareUpdate(columns))(tx, { ...changes, id: lesson.id });
  return { ...lesson, ...changes };
}

/** What a move and a cancellation both change. */
export const revised = (lesson: Lesson, now: Date) => ({
  revision: lesson.revision + 1,
  revisedAt: now,
  proposedStart: null,
});

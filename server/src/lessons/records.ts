import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { concerns, hasParent, nameOf, seeingAs } from '../accounts/household';
import type { Context, Database, Transaction } from '../platform/context';
import { param, prepared, subquery } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lockThenRead } from '../platform/locks';
import { found } from '../platform/refusal';
import { bookings, notes, reports, type Lesson, type SeriesRow } from '../schema';

export const selectLessons = (db: Database) =>
  db
    .select({
      ...getTableColumns(bookings),
      studentName: nameOf(bookings.studentId),
      tutorName: nameOf(bookings.tutorId),
      hasParent: hasParent(bookings.studentId),
      delegatedBy: subquery<string | null>(
        sql`select delegated_by from students where user_id = ${bookings.studentId}`,
      ),
      seriesState: subquery<SeriesRow['state'] | null>(
        sql`select state from series where series.id = ${bookings.seriesId}`,
      ),
      meetingUrl: subquery<string | null>(sql`select meeting_url from tutors where user_id = ${bookings.tutorId}`),
      note: notes,
      report: { status: reports.status, outcome: reports.outcome },
    })
    .from(bookings)
    .leftJoin(notes, eq(notes.bookingId, bookings.id))
    .leftJoin(reports, eq(reports.bookingId, bookings.id));

/** A lesson with all that its rules and its notices need. */
export type LessonRecord = Awaited<ReturnType<typeof selectLessons>>[number];

export const findLessons = ({ db }: Context, which: SQL | undefined) =>
  selectLessons(db).where(which).orderBy(bookings.start, bookings.id);

/** The agency itself, in the back office or a job, which sees every lesson. */
export const AGENCY = 'agency';
type Reader = Viewer | typeof AGENCY;

const isAskedFor = sql`${bookings.id} = ${param('id')} and (${param('userId')}::uuid is null or ${concerns(bookings, param('userId'))})`;
const asking = (reader: Reader, id: string) => ({ id, userId: reader === AGENCY ? null : seeingAs(reader) });

const findLesson = prepared((db) => selectLessons(db).where(isAskedFor));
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

import { limits, values, type Parsed } from '@chalkhour/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { parentsOf, seeingAs } from '../accounts/household';
import type { Context, Database } from '../platform/context';
import { param, prepared, subquery } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { NIL_ID, PAGE_PROBE, pageOf, readCursor } from '../platform/paging';
import { found } from '../platform/refusal';
import { bookings, students, threads, users, type Lesson } from '../schema';

const countOf = (status: Lesson['status']) =>
  subquery<number>(sql`select count(*)::int from bookings where thread_id = ${threads.id} and status = ${status}`);

const selectPupils = (db: Database, which: SQL) =>
  db
    .select({
      id: users.id,
      name: users.name,
      level: students.level,
      threadId: threads.id,
      parents: parentsOf(users.id).mapWith((parents: { name: string }[]) => parents.map(({ name }) => name)),
      held: countOf('held'),
      noShows: countOf('no_show'),
      cancelled: countOf('cancelled'),
      nextLesson: subquery(
        sql`select min(starts_at) filter (where starts_at > ${param('now')}) from bookings where thread_id = ${threads.id} and status = 'booked'`,
      ).mapWith(bookings.start),
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.studentId))
    .innerJoin(students, eq(students.userId, threads.studentId))
    .where(and(eq(threads.tutorId, param('tutorId')), sql`${users.deletedAt} is null`, which));

const findPupils = prepared((db) =>
  selectPupils(db, sql`(${users.name}, ${users.id}) > (${param('afterName')}, ${param('afterId')})`)
    .orderBy(users.name, users.id)
    .limit(PAGE_PROBE),
);
const findPupil = prepared((db) => selectPupils(db, eq(users.id, param('id'))));

const position = z.tuple([values.text(limits.name), values.id]);

export async function listPupils(ctx: Context, tutor: Viewer, { cursor }: Parsed<'listPupils'>) {
  const [afterName, afterId] = readCursor(cursor, position) ?? ['', NIL_ID];
  const rows = await findPupils(ctx, { tutorId: seeingAs(tutor), now: ctx.now, afterName, afterId });
  return pageOf(rows, ({ name, id }) => [name, id]);
}

export const showPupil = async (ctx: Context, tutor: Viewer, { id }: Parsed<'getPupil'>) =>
  found((await findPupil(ctx, { tutorId: seeingAs(tutor), now: ctx.now, id }))[0], 'student');

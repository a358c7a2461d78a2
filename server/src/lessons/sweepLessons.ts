import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Context, Transaction } from '../platform/context';
import { transact } from '../platform/database';
import { lockPeople } from '../platform/locks';
import { SWEEP_BATCH, sweepRows } from '../platform/queue';
import { bookings } from '../schema';
import { findLessons, peopleIn, type LessonRecord } from './records';

/** Acts on each booked lesson that is due, and still is once it has been locked. */
export function sweepLessons(
  ctx: Context,
  due: SQL | undefined,
  act: (tx: Transaction, lesson: LessonRecord) => Promise<unknown>,
) {
  const { id, tutorId, studentId, payerId } = bookings;
  const isDue = and(sql`${bookings.status} = 'booked'`, due);
  return sweepRows(
    ctx,
    (after) =>
      ctx.db
        .select({ id, tutorId, studentId, payerId })
        .from(bookings)
        .where(and(isDue, gt(id, after)))
        .orderBy(id)
        .limit(SWEEP_BATCH),
    (row) =>
      transact(ctx, async (tx) => {
        await lockPeople(tx, peopleIn(row));
        const [lesson] = await findLessons(tx, and(eq(id, row.id), isDue));
        if (lesson) await act(tx, lesson);
      }),
  );
}

import type { Parsed } from '@chalkhour/contract';
import { and, desc, eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import { concerns, hasParent, nameOf, parentsOf, seeingAs } from '../accounts/household';
import type { Context, Transaction } from '../platform/context';
import { param, prepared, subquery } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { NIL_ID, PAGE_PROBE, readCursor, timeAndId, toPage } from '../platform/paging';
import { found } from '../platform/refusal';
import { notices, threads } from '../schema';

/** A thread's unread mark is its one unread notice, so the inbox and the thread never disagree. */
export const isUnreadNoticeOf = (threadId: SQLWrapper | string) =>
  sql`not notices.read and notices.kind = 'message' and notices.target ->> 'id' = ${threadId}::text`;

const threadColumns = {
  ...getTableColumns(threads),
  studentName: nameOf(threads.studentId),
  tutorName: nameOf(threads.tutorId),
  lastText: subquery<string | null>(
    sql`select left(text, 200) from messages where thread_id = ${threads.id} order by messages.id desc limit 1`,
  ),
  unread: subquery<boolean>(
    sql`select count(*) > 0 from notices where user_id = ${param('userId')} and ${isUnreadNoticeOf(threads.id)}`,
  ),
};

const findThreads = prepared((db) =>
  db
    .select(threadColumns)
    .from(threads)
    .where(
      and(
        concerns(threads, param('userId')),
        sql`(${threads.activeAt}, ${threads.id}) < (${param('before')}, ${param('beforeId')})`,
      ),
    )
    .orderBy(desc(threads.activeAt), desc(threads.id))
    .limit(PAGE_PROBE),
);

export async function listThreads(ctx: Context, viewer: Viewer, { cursor }: Parsed<'listThreads'>) {
  const [before, beforeId] = readCursor(cursor, timeAndId) ?? ['infinity', NIL_ID];
  return toPage(
    await findThreads(ctx, { userId: seeingAs(viewer), before, beforeId }),
    ({ activeAt, id }) => [activeAt, id],
    (thread) => thread,
  );
}

const findThread = prepared((db) =>
  db
    .select({
      thread: threadColumns,
      parents: parentsOf(threads.studentId),
      tutorTeaches: subquery<boolean>(sql`select status = 'approved' from tutors where user_id = ${threads.tutorId}`),
      // By the latest lesson, so that a child whose parent has left does not count on what they once paid for.
      paysOwnWay: subquery<boolean | null>(sql`
        select payer_id = bookings.student_id from bookings
        where thread_id = ${threads.id} and not ${hasParent(threads.studentId)}
        order by payment = 'released', starts_at desc limit 1`),
    })
    .from(threads)
    .where(and(eq(threads.id, param('id')), concerns(threads, param('userId')))),
);

export async function showThread(ctx: Context, viewer: Viewer, { id }: Parsed<'getThread'>) {
  const { thread, parents, tutorTeaches, paysOwnWay } = found(
    (await findThread(ctx, { id, userId: seeingAs(viewer) }))[0],
    'conversation',
  );
  let whyNot: string | null = null;
  if (parents.length === 0 && !paysOwnWay)
    whyNot = 'Messages are off until this student has a linked parent or pays for their own lessons with this tutor.';
  if (!tutorTeaches) whyNot = 'This tutor no longer teaches here.';
  return { ...thread, parents: parents.map(({ name }) => name), whyNot };
}

export async function readThread(tx: Transaction, viewer: Viewer, { id }: Parsed<'readThread'>) {
  const { unread } = await showThread(tx, viewer, { id });
  if (unread)
    await tx.db
      .update(notices)
      .set({ read: true })
      .where(and(eq(notices.userId, viewer.id), isUnreadNoticeOf(id)));
}

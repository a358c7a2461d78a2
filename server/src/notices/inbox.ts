import type { Parsed } from '@chalkhour/contract';
import { and, desc, eq, lt, lte, sql, type SQLWrapper } from 'drizzle-orm';
import { selfAndChildren } from '../accounts/household';
import type { Context, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { PAGE_PROBE, readNumberCursor, toPage } from '../platform/paging';
import { daysAfter } from '../platform/time';
import { notices } from '../schema';
import { spell } from './phrases';

const KEPT_DAYS = 365;
const MOST_COUNTED = 100;

/** An unlinked parent or a suspended tutor no longer sees what was said of a student. */
export const stillShownTo = (userId: SQLWrapper, teaches: SQLWrapper) =>
  sql`(notices.student_id is null or ${teaches} or notices.student_id = any ${selfAndChildren(userId)})`;

const inInbox = sql`notices.user_id = ${param('userId')} and ${stillShownTo(param('userId'), param('teaches'))}`;

const findNotices = prepared((db) =>
  db
    .select({
      notice: notices,
      unread: sql<number>`(select count(*)::int from (select from notices where ${inInbox} and not read limit ${sql.raw(`${MOST_COUNTED}`)}) unread)`,
    })
    .from(notices)
    .where(and(inInbox, lt(notices.id, param('before'))))
    .orderBy(desc(notices.id))
    .limit(PAGE_PROBE),
);

export const showNotice = (
  { id, userId, kind, title, body, target, read, createdAt }: typeof notices.$inferSelect,
  zone: string,
) => ({
  id: String(id),
  kind,
  title: spell(title, zone, userId),
  body: spell(body, zone, userId),
  target,
  read,
  createdAt,
});

export async function listNotices(ctx: Context, caller: Caller, { cursor }: Parsed<'listNotices'>) {
  const teaches = caller.role === 'tutor' && !caller.suspended;
  const rows = await findNotices(ctx, { userId: caller.id, teaches, before: readNumberCursor(cursor) });
  const page = toPage(
    rows,
    ({ notice }) => notice.id,
    ({ notice }) => showNotice(notice, caller.timezone),
  );
  return { ...page, unread: rows[0]?.unread ?? 0 };
}

export async function readNotices(
  { db }: Transaction,
  caller: Caller,
  { noticeId, andEarlier }: Parsed<'readNotices'>,
) {
  await db
    .update(notices)
    .set({ read: true })
    .where(and(eq(notices.userId, caller.id), sql`not read`, (andEarlier ? lte : eq)(notices.id, Number(noticeId))));
}

export async function forgetOldNotices({ db, now }: Context) {
  await db.delete(notices).where(lt(notices.createdAt, daysAfter(now, -KEPT_DAYS)));
}

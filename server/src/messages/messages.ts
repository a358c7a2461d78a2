import type { Parsed, Role } from '@chalkhour/contract';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/household';
import { readFamily } from '../families/family';
import { notify } from '../notices/notify';
import { say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { only, param, prepared, statement, subquery } from '../platform/database';
import type { Caller, Viewer } from '../platform/handlers';
import { readLocked } from '../platform/locks';
import { PAGE_PROBE, readNumberCursor, toPage } from '../platform/paging';
import { notAllowed } from '../platform/refusal';
import { messages, notices } from '../schema';
import { isUnreadNoticeOf, showThread } from './threads';

const PREVIEW_LENGTH = 140;

const findMessages = prepared((db) =>
  db
    .select({
      ...getTableColumns(messages),
      authorName: nameOf(messages.authorId),
      authorRole: subquery<Role>(sql`select role from users where users.id = ${messages.authorId}`),
    })
    .from(messages)
    .where(and(eq(messages.threadId, param('threadId')), lt(messages.id, param('before'))))
    .orderBy(desc(messages.id))
    .limit(PAGE_PROBE),
);

/** Checks nobody's access, which is for the caller to do. */
export async function messagesIn(ctx: Context, threadId: string, cursor?: string) {
  const rows = await findMessages(ctx, { threadId, before: readNumberCursor(cursor) });
  return toPage(
    rows,
    ({ id }) => id,
    (message) => ({ ...message, id: String(message.id) }),
  );
}

export async function listMessages(ctx: Context, viewer: Viewer, { id, cursor }: Parsed<'listMessages'>) {
  await showThread(ctx, viewer, { id });
  return messagesIn(ctx, id, cursor);
}

const insertMessage = statement<{ id: string }>(`
  with touched as (update threads set active_at = $4 where id = $1)
  insert into messages (thread_id, author_id, text, created_at) values ($1, $2, $3, $4) returning id`);

const dropUnreadNotices = prepared((db) =>
  db
    .delete(notices)
    .where(and(sql`${notices.userId} = any (${param('readers')})`, isUnreadNoticeOf(param('threadId')))),
);

export async function sendMessage(tx: Transaction, author: Caller, { id: threadId, text }: Parsed<'sendMessage'>) {
  const { studentId, tutorId, whyNot } = await readLocked(
    tx,
    () => showThread(tx, author, { id: threadId }),
    (thread) => [thread.studentId, thread.tutorId],
  );
  const family = await readFamily(tx, studentId);
  if (whyNot || !family) throw notAllowed(whyNot ?? 'This student has deleted their account.');
  const { id } = only(await insertMessage(tx, threadId, author.id, text, tx.now));

  const readers = [studentId, tutorId, ...family.parents.map((parent) => parent.id)];
  const characters = [...text];
  await dropUnreadNotices(tx, { readers, threadId });
  await notify(tx, {
    kind: 'message',
    about: studentId,
    to: readers,
    except: author.id,
    title: say`Message from ${author.name}`,
    body: say`${characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…` : text}`,
    target: { kind: 'thread', id: threadId },
  });
  return {
    id,
    threadId,
    authorId: author.id,
    authorName: author.name,
    authorRole: author.role,
    text,
    createdAt: tx.now,
  };
}

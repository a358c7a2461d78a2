import type { NoticeKind, NoticeTarget } from '@chalkhour/contract';
import type { Transaction } from '../platform/context';
import { statement } from '../platform/database';
import { enqueue } from '../platform/queue';
import type { Phrase } from '../schema';
import { mailNotice, pushNotice } from './deliveries';

export interface Announcement {
  kind: NoticeKind;
  title: Phrase;
  body: Phrase;
  target: NoticeTarget;
  /** The student it tells of, if any. */
  about?: string;
  to: string[];
  /** Also tell the parents of that student. */
  andParents?: boolean;
  /** Whoever caused it, and so knows. */
  except?: string;
}

const changesPlans: NoticeKind[] = ['cancelled', 'moved', 'proposal', 'missed', 'reminder', 'top_up'];

// Values wrapped in `select` are hidden from the planner, so that it keeps one plan.
const insertNotices = statement<{ noticeId: string; userId: string; wantsEmail: boolean; tokens: string[] }>(`
  with reader as (
    select id, email_notices from users
    where id = any ((select $1::uuid[]) || array(select parent_id from links where (select $2::boolean) and student_id = $4))
      and id is distinct from $3 and deleted_at is null),
  notice as (
    insert into notices (user_id, student_id, kind, title, body, target, created_at)
    select id, $4, $5, $6, $7, $8, $9 from reader
    returning id, user_id)
  select notice.id as "noticeId", reader.id as "userId", email_notices as "wantsEmail",
    array(select push_token from sessions where (select $10::boolean) and user_id = reader.id and push_token is not null) as tokens
  from notice join reader on reader.id = notice.user_id`);

/** Puts each notice in its readers' inboxes, and queues its push and email in the same transaction. */
export async function notify(tx: Transaction, ...announcements: Announcement[]) {
  const told = announcements.map(async ({ to, andParents = false, except, about, kind, title, body, target }) => {
    const words = [title, body, target].map((part) => JSON.stringify(part));
    const pushes = tx.push !== undefined;
    return { kind, readers: await insertNotices(tx, to, andParents, except, about, kind, ...words, tx.now, pushes) };
  });
  const queued: Promise<void>[] = [];
  for (const { kind, readers } of await Promise.all(told)) {
    for (const { wantsEmail, tokens, ...notice } of readers) {
      if (wantsEmail && changesPlans.includes(kind)) queued.push(enqueue(tx, mailNotice, notice));
      for (const token of tokens) queued.push(enqueue(tx, pushNotice, { ...notice, token }));
    }
  }
  await Promise.all(queued);
}

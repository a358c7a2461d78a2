import type { NoticeTarget } from '@chalkhour/contract';
import { and, eq, sql } from 'drizzle-orm';
import { viewerColumns } from '../accounts/sessions';
import type { Context } from '../platform/context';
import { withDeadline } from '../platform/ports';
import type { Delivery } from '../platform/queue';
import { notices, sessions, users } from '../schema';
import { showNotice, stillShownTo } from './inbox';
import { mailSubscriber } from './subscriptions';

const PUSH_MS = 30_000;

interface Waiting {
  userId: string;
  noticeId: string;
}

/** A message may have waited, so this asks afresh whether its reader may see it and whether it still holds. */
async function stillToSend({ db, now }: Context, { noticeId }: Waiting) {
  const teaches = sql`(users.role = 'tutor' and not (${viewerColumns.suspended}))`;
  const remindsOfNothingStale = sql`(notices.kind not in ('reminder', 'starting') or exists (
    select from bookings where id = (notices.target ->> 'id')::uuid and status = 'booked'
      and reminded <> 'none' and revised_at <= notices.created_at and starts_at > ${now}))`;
  // Mail that waited can go in any order, and "moved" must not follow "cancelled".
  const movesNothingCancelled = sql`(notices.kind not in ('moved', 'proposal') or not exists (
    select from bookings where id = (notices.target ->> 'id')::uuid and status = 'cancelled'))`;
  const [row] = await db
    .select({ notice: notices, reader: users })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .where(
      and(
        eq(notices.id, Number(noticeId)),
        stillShownTo(users.id, teaches),
        remindsOfNothingStale,
        movesNothingCancelled,
      ),
    );
  return row && { reader: row.reader, notice: showNotice(row.notice, row.reader.timezone) };
}

function buttonFor(target: NoticeTarget): [label: string, screen: string] {
  if (target.kind === 'lesson') return ['Open the lesson', `lesson/${target.id}`];
  return target.kind === 'balance' ? ['Open your balance', 'balance'] : ['Open your schedule', 'schedule'];
}

export const mailNotice: Delivery<Waiting> = {
  name: 'mail_notice',
  async send(ctx, waiting) {
    const due = await stillToSend(ctx, waiting);
    if (!due) return;
    const { id, title, body, target } = due.notice;
    const [label, screen] = buttonFor(target);
    await mailSubscriber(ctx, due.reader, 'emailNotices', `notice ${id}`, {
      heading: title,
      paragraphs: [body],
      button: { label, url: `${ctx.publicUrl}/app/${screen}` },
    });
  },
};

export const pushNotice: Delivery<Waiting & { token: string }> = {
  name: 'push_notice',
  async send(ctx, { token, ...waiting }) {
    const due = await stillToSend(ctx, waiting);
    const stillSignedIn = await ctx.db.$count(
      sessions,
      and(eq(sessions.userId, waiting.userId), eq(sessions.pushToken, token)),
    );
    if (!ctx.push || !due?.reader.pushOn || !stillSignedIn) return;
    const { id, title, body, target } = due.notice;
    await withDeadline(PUSH_MS, ctx.push.send(token, { id, title, body, target }));
  },
};

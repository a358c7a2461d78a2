import { z } from 'zod';
import { anyRole, listOf, noContent, paged, type Route } from './route';

/** What a notice opens. */
const noticeTarget = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['lesson', 'purchase', 'thread']), id: z.string() }),
  z.object({ kind: z.literal('slot'), id: z.string(), start: z.string(), durationMin: z.int() }),
  z.object({ kind: z.enum(['home', 'schedule', 'balance', 'family']) }),
]);
export type NoticeTarget = z.infer<typeof noticeTarget>;

export const noticeKinds = [
  'booked',
  'cancelled',
  'moved',
  'proposal',
  'missed',
  'reminder',
  'starting',
  'unmarked',
  'series',
  'note',
  'credits',
  'top_up',
  'family',
  'slot_open',
  'report',
  'message',
  'account',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

export const notice = z.object({
  id: z.string(),
  kind: z.enum(noticeKinds),
  title: z.string(),
  body: z.string(),
  target: noticeTarget,
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notice = z.infer<typeof notice>;

export type PushMessage = Pick<Notice, 'id' | 'title' | 'body' | 'target'>;

export const noticeRoutes = {
  listNotices: {
    summary: 'The inbox, latest first; `unread` stops counting at 100',
    method: 'GET',
    path: '/notices',
    access: anyRole,
    input: paged,
    output: listOf(notice).extend({ unread: z.int() }),
  },
  readNotices: {
    summary: 'Mark a notice read, with `andEarlier` all before it too',
    method: 'POST',
    path: '/notices/read',
    access: anyRole,
    input: z.object({
      noticeId: z.string().regex(/^\d{1,15}$/, 'This is not a notice'),
      andEarlier: z.boolean().default(false),
    }),
    ...noContent,
  },
} as const satisfies Record<string, Route>;

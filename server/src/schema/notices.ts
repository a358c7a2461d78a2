import type { NoticeKind, NoticeTarget } from '@chalkhour/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from './accounts';
import { instant, risingId } from './columns';

/** Words to be finished for whoever reads them: instants go in their zone, and a person may be "you". */
export type Phrase = (
  string | { at: string; as: 'day' | 'time' } | { userId: string; toThem: string; toOthers: string }
)[];

export const notices = pgTable(
  'notices',
  {
    id: risingId(),
    userId: userId().notNull(),
    /** The student it tells of. It is shown and sent only while its reader may see them. */
    studentId: uuid(),
    kind: text().$type<NoticeKind>().notNull(),
    title: jsonb().$type<Phrase>().notNull(),
    body: jsonb().$type<Phrase>().notNull(),
    target: jsonb().$type<NoticeTarget>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notices_inbox').on(table.userId, table.id),
    index('notices_unread')
      .on(table.userId, table.kind)
      .where(sql`not read`),
    index('notices_student').on(table.studentId),
  ],
);

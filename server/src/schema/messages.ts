import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userId } from './accounts';
import { instant, randomId, risingId } from './columns';

/** One for each student and tutor, made with their first lesson. */
export const threads = pgTable(
  'threads',
  { id: randomId(), studentId: userId().notNull(), tutorId: userId().notNull(), activeAt: instant().notNull() },
  (table) => [
    unique('threads_one_per_pair').on(table.studentId, table.tutorId),
    index('threads_tutor').on(table.tutorId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: risingId(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    authorId: userId().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('messages_thread').on(table.threadId, table.id), index('messages_author').on(table.authorId)],
);

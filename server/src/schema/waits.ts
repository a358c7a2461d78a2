import { date, index, pgTable, smallint, text, unique } from 'drizzle-orm/pg-core';
import { userId } from './accounts';
import { randomId } from './columns';

export const waits = pgTable(
  'waits',
  {
    id: randomId(),
    userId: userId().notNull(),
    tutorId: userId().notNull(),
    weekdays: smallint().array().notNull(),
    startMin: smallint().notNull(),
    endMin: smallint().notNull(),
    durationMin: smallint().notNull(),
    to: date('last_date').notNull(),
    timezone: text().notNull(),
  },
  (table) => [unique('waits_one_per_tutor').on(table.userId, table.tutorId), index('waits_tutor').on(table.tutorId)],
);

import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userId } from './accounts';
import { instant } from './columns';

export const students = pgTable('students', {
  userId: userId().primaryKey(),
  level: text(),
  linkCode: text().unique('students_link_code_drawn'),
  linkCodeExpiresAt: instant(),
  /** Set while the child manages their own lessons, to the parent who pays for them. */
  delegatedBy: uuid(),
  monthlyLimit: integer(),
});

export const links = pgTable(
  'links',
  {
    parentId: userId().notNull(),
    studentId: userId().notNull(),
    /** A child has two seats, so the database itself refuses a third parent. */
    seat: smallint().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.parentId] }),
    index('links_parent').on(table.parentId),
    unique('links_seat_taken_once').on(table.studentId, table.seat),
    check('links_two_seats', sql`seat in (1, 2)`),
  ],
);

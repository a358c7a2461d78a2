import { tutorStatuses, type Block, type ExtraHours } from '@chalkhour/contract';
import { sql } from 'drizzle-orm';
import { check, customType, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from './accounts';

export const tutorStatus = pgEnum('tutor_status', tutorStatuses);

export const tutors = pgTable(
  'tutors',
  {
    userId: userId().primaryKey(),
    status: tutorStatus().notNull().default('pending'),
    statusReason: text(),
    bio: text().notNull().default(''),
    subjects: text().array().notNull().default([]),
    levels: text().array().notNull().default([]),
    locations: text().array().notNull().default([]),
    ratePerHour: integer(),
    meetingUrl: text(),
    timezone: text().notNull(),
    blocks: jsonb().$type<Block[]>().notNull().default([]),
    blockedDates: jsonb().$type<string[]>().notNull().default([]),
    extraHours: jsonb().$type<ExtraHours[]>().notNull().default([]),
    minNoticeHours: integer().notNull().default(0),
    gapMin: integer().notNull().default(0),
  },
  (table) => [index('tutors_status').on(table.status), check('tutors_rate_positive', sql`rate_per_hour >= 1`)],
);

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

/** Triggers record here the last transaction that changed what a tutor offers, so that servers can cache the rest. */
export const calendarChanges = pgTable(
  'calendar_changes',
  { tutorId: uuid().primaryKey(), changedIn: transactionId().notNull() },
  (table) => [index('calendar_changes_order').on(table.changedIn)],
);

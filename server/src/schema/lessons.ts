import { reportStatuses, seriesStates } from '@chalkhour/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId } from './accounts';
import { instant, randomId } from './columns';
import { threads } from './messages';

const whoAndWhat = () => ({
  studentId: userId().notNull(),
  tutorId: userId().notNull(),
  payerId: userId().notNull(),
  bookedById: userId().notNull(),
  subject: text().notNull(),
  level: text().notNull(),
  location: text().notNull(),
  durationMin: smallint().notNull(),
});

export const seriesState = pgEnum('series_state', seriesStates);

export const series = pgTable(
  'series',
  {
    id: randomId(),
    ...whoAndWhat(),
    state: seriesState().notNull(),
    // The time and the dates are on the tutor's clock.
    startMin: smallint().notNull(),
    firstDate: date().notNull(),
    /** The first week not yet decided. An active series reserves this one and all after it. */
    nextDate: date().notNull(),
    /** When the daily job is to decide that week. */
    nextGenerateDate: date().notNull(),
    skippedDates: jsonb().$type<string[]>().notNull().default([]),
    /** Weeks missed for credits. */
    shortDates: jsonb().$type<string[]>().notNull().default([]),
    misses: smallint().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('series_tutor').on(table.tutorId, table.state),
    index('series_student').on(table.studentId),
    index('series_payer').on(table.payerId),
    index('series_due')
      .on(table.nextGenerateDate)
      .where(sql`state = 'active'`),
  ],
);

export const bookingStatus = pgEnum('booking_status', ['booked', 'held', 'cancelled', 'no_show']);
export const bookingPayment = pgEnum('booking_payment', ['on_hold', 'released', 'charged', 'refunded']);
export const reminderStage = pgEnum('reminder_stage', ['none', 'day_before', 'hour_before', 'unmarked']);

export const bookings = pgTable(
  'bookings',
  {
    id: randomId(),
    ...whoAndWhat(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    seriesId: uuid().references(() => series.id),
    /** The week of the series that this lesson is, wherever it has been moved to. */
    seriesDate: date(),
    start: instant('starts_at').notNull(),
    end: instant('ends_at').notNull(),
    costCredits: integer().notNull(),
    status: bookingStatus().notNull().default('booked'),
    payment: bookingPayment().notNull().default('on_hold'),
    proposedStart: instant(),
    reminded: reminderStage().notNull().default('none'),
    /** Rises with each move and cancellation, which is how calendars notice them. */
    revision: integer().notNull().default(0),
    createdAt: instant().notNull(),
    revisedAt: instant().notNull(),
  },
  (table) => [
    index('bookings_tutor').on(table.tutorId, table.start, table.id),
    index('bookings_student').on(table.studentId, table.start, table.id),
    index('bookings_thread').on(table.threadId, table.status),
    index('bookings_holding')
      .on(table.payerId, table.start, table.id)
      .where(sql`status = 'booked'`),
    index('bookings_to_remind')
      .on(table.reminded, table.start)
      .where(sql`status = 'booked'`),
    index('bookings_unmarked')
      .on(table.start)
      .where(sql`status = 'booked'`),
    uniqueIndex('bookings_one_per_series_week')
      .on(table.seriesId, table.seriesDate)
      .where(sql`status <> 'cancelled' and series_id is not null`),
    check('bookings_cost_positive', sql`cost_credits >= 1`),
    check('bookings_duration_agrees', sql`ends_at - starts_at = duration_min * interval '1 minute'`),
    check('bookings_held_while_booked', sql`(status = 'booked') = (payment = 'on_hold')`),
  ],
);

export const notes = pgTable('notes', {
  bookingId: uuid()
    .primaryKey()
    .references(() => bookings.id),
  text: text().notNull().default(''),
  homework: text().notNull().default(''),
  /** Kept apart so that editing a published note shows the family nothing half-written. */
  draft: jsonb().$type<{ text: string; homework: string }>(),
  homeworkDone: boolean().notNull().default(false),
  publishedAt: instant(),
  emailedAt: instant(),
});

export const reportStatus = pgEnum('report_status', reportStatuses);

export const reports = pgTable(
  'reports',
  {
    bookingId: uuid()
      .primaryKey()
      .references(() => bookings.id),
    reporterId: userId().notNull(),
    text: text().notNull(),
    status: reportStatus().notNull().default('open'),
    outcome: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('reports_open')
      .on(table.createdAt)
      .where(sql`status = 'open'`),
    index('reports_reporter').on(table.reporterId),
  ],
);

export type Lesson = typeof bookings.$inferSelect;
export type SeriesRow = typeof series.$inferSelect;

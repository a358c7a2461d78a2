import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from './accounts';
import { instant, randomId, risingId } from './columns';

/** Apart from `users`, so that nothing the API does can make one. */
export const administrators = pgTable('administrators', {
  id: randomId(),
  name: text().notNull(),
  email: text().notNull().unique('administrators_email_unique'),
  /** Null once removed. The row stays for the audit log. */
  passwordHash: text(),
});

const administratorId = () =>
  uuid()
    .notNull()
    .references(() => administrators.id);

export const officeSessions = pgTable('office_sessions', {
  /** A digest of the cookie. */
  id: text().primaryKey(),
  administratorId: administratorId(),
  lastUsedAt: instant().notNull(),
  /** What the next page confirms. */
  confirmation: text(),
  /** A form for the next page to show again, as a query string. */
  keptForm: text(),
});

export const auditLog = pgTable(
  'audit_log',
  {
    id: risingId(),
    administratorId: administratorId(),
    /** Names nobody, since these rows outlive a deleted account. */
    did: text().notNull(),
    personId: userId(),
    reason: text(),
    /** The page that shows what it was done to. */
    link: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('audit_log_person').on(table.personId, table.id)],
);

export interface MonthTotals {
  /** Minor units, by currency. */
  sales: Record<string, number>;
  lessons: number;
  /** Charges less refunds. */
  earned: number;
  /** By how much the credits that families own rose or fell. */
  change: number;
}

/** The ledger summed up to one of its lines. Deleting it loses nothing. */
export const ledgerTotals = pgTable(
  'ledger_totals',
  {
    onlyRow: boolean().primaryKey().default(true),
    throughId: bigint({ mode: 'number' }).notNull(),
    timezone: text().notNull(),
    months: jsonb().$type<Record<string, MonthTotals>>().notNull(),
  },
  () => [check('ledger_totals_has_one_row', sql`only_row`)],
);

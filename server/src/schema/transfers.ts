import { sql } from 'drizzle-orm';
import { check, customType, date, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from './columns';
import { purchases } from './money';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export interface UnreadRow {
  row: number;
  problem: string;
}

/** What an import did not keep as transfers. */
export interface LeftOut {
  seenBefore: number;
  moneyOut: number;
  unread: number;
  firstUnread: UnreadRow[];
}

export const bankStatements = pgTable(
  'bank_statements',
  {
    id: randomId(),
    number: integer().notNull().generatedAlwaysAsIdentity(),
    filename: text().notNull(),
    /** Kept only until it is imported, since it also lists what the agency spends. */
    file: bytes(),
    /** The headings that its lines' text came from. */
    layout: text(),
    leftOut: jsonb().$type<LeftOut>(),
    createdAt: instant().notNull(),
    importedAt: instant(),
  },
  (table) => [index('bank_statements_order').on(table.number)],
);

export const transferStatus = pgEnum('transfer_status', ['matching', 'waiting', 'credited', 'attached', 'set_aside']);

/** Why a transfer was left to a person. */
export const transferDoubt = pgEnum('transfer_doubt', [
  'no_reference',
  'several_references',
  'look_alike',
  'other_currency',
  'other_amount',
  'card_purchase',
  'late',
  'paid_again',
]);

/** A line of money in, from a bank statement. */
export const transfers = pgTable(
  'transfers',
  {
    id: randomId(),
    number: integer().notNull().generatedAlwaysAsIdentity(),
    statementId: uuid()
      .notNull()
      .references(() => bankStatements.id),
    date: date().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    text: text().notNull(),
    status: transferStatus().notNull(),
    doubt: transferDoubt(),
    /** The purchase whose reference it quotes. */
    quotedId: uuid().references(() => purchases.id),
    /** The purchase that it paid for. */
    purchaseId: uuid()
      .unique('transfers_one_per_purchase')
      .references(() => purchases.id),
  },
  (table) => [
    index('transfers_alike').on(table.date, table.amountMinor),
    index('transfers_status').on(table.status, table.number),
    index('transfers_statement').on(table.statementId, table.status),
    index('transfers_quoting').on(table.quotedId),
    check('transfers_money_in', sql`amount_minor > 0`),
    check('transfers_settled_by_a_purchase', sql`(status in ('credited', 'attached')) = (purchase_id is not null)`),
  ],
);

export type Transfer = typeof transfers.$inferSelect;

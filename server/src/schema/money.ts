import { paymentMethods, purchaseStatuses } from '@chalkhour/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userId } from './accounts';
import { instant, randomId, risingId } from './columns';
import { bookings } from './lessons';

export const wallets = pgTable(
  'wallets',
  { accountId: userId().primaryKey(), available: integer().notNull().default(0), held: integer().notNull().default(0) },
  () => [check('wallets_never_negative', sql`available >= 0 and held >= 0`)],
);

const offer = () => ({
  priceMinor: integer().notNull(),
  currency: text().notNull(),
  baseCredits: integer().notNull(),
  bonusCredits: integer().notNull(),
});
const offerIsSound = sql`price_minor > 0 and base_credits > 0 and bonus_credits >= 0`;

export const packages = pgTable(
  'packages',
  { id: randomId(), name: text().notNull(), ...offer(), activeFrom: instant().notNull(), activeTo: instant() },
  () => [check('packages_sound', offerIsSound)],
);

export const paymentMethod = pgEnum('payment_method', paymentMethods);
export const purchaseStatus = pgEnum('purchase_status', purchaseStatuses);

export const purchases = pgTable(
  'purchases',
  {
    id: randomId(),
    /** Orders purchases made at the same instant. */
    number: integer().notNull().generatedAlwaysAsIdentity(),
    payerId: userId().notNull(),
    packageId: uuid().references(() => packages.id),
    packageName: text().notNull(),
    ...offer(),
    method: paymentMethod().notNull(),
    paymentRef: text().notNull().unique('purchases_payment_ref_drawn'),
    status: purchaseStatus().notNull().default('pending'),
    message: text(),
    /** True until the card processor has given a final answer, even if the purchase is given up first. */
    awaitsProcessor: boolean().notNull().default(false),
    /** The processor took the money after the purchase had failed. A person credits it. */
    paidLate: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    settledAt: instant(),
  },
  (table) => [
    index('purchases_payer').on(table.payerId, table.number),
    index('purchases_pending')
      .on(table.createdAt)
      .where(sql`status = 'pending'`),
    index('purchases_awaiting_processor')
      .on(table.id)
      .where(sql`awaits_processor`),
    index('purchases_paid_late')
      .on(table.createdAt)
      .where(sql`paid_late`),
    index('purchases_sales')
      .on(table.settledAt)
      .where(sql`status = 'succeeded'`),
    check('purchases_sound', offerIsSound),
  ],
);

export const ledgerType = pgEnum('ledger_type', [
  'purchase',
  'bonus',
  'hold',
  'release',
  'charge',
  'refund',
  'adjustment',
]);

export const ledger = pgTable(
  'ledger',
  {
    id: risingId(),
    accountId: uuid()
      .notNull()
      .references(() => wallets.accountId),
    type: ledgerType().notNull(),
    amount: integer().notNull(),
    bookingId: uuid().references(() => bookings.id),
    /** Repeats the booking's, so that a tutor's earnings are one index away. */
    tutorId: uuid(),
    purchaseId: uuid().references(() => purchases.id),
    reason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('ledger_history')
      .on(table.accountId, table.createdAt, table.id)
      .where(sql`type not in ('hold', 'release')`),
    index('ledger_earnings')
      .on(table.tutorId, table.createdAt, table.amount)
      .where(sql`type in ('charge', 'refund')`),
    uniqueIndex('ledger_once_per_booking')
      .on(table.bookingId, table.type)
      .where(sql`booking_id is not null`),
    uniqueIndex('ledger_once_per_purchase')
      .on(table.purchaseId, table.type)
      .where(sql`purchase_id is not null`),
    check(
      'ledger_sign_suits_type',
      sql`case when type in ('hold', 'charge') then amount < 0 when type = 'adjustment' then amount <> 0 and reason is not null else amount > 0 end`,
    ),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;

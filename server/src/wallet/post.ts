import type { Transaction } from '../platform/context';
import { statement, violated } from '../platform/database';
import { conflict } from '../platform/refusal';
import type { ledger, Lesson, PurchaseRow } from '../schema';

// The only code that writes ledger lines and balances. Callers hold the lock of each account that they name.

type Line = Omit<typeof ledger.$inferInsert, 'createdAt'>;
type Priced = Pick<Lesson, 'id' | 'payerId' | 'tutorId' | 'costCredits'>;

const insertLine = statement(`
  with line as (
    insert into ledger (account_id, type, amount, booking_id, tutor_id, purchase_id, reason, created_at)
    values ($1, $2, $3, $4, $5, $6, $7, $8))
  update wallets set available = available + $3, held = held - case when $2 in ('hold', 'release') then $3 else 0 end
  where account_id = $1`);

async function post(tx: Transaction, { accountId, type, amount, bookingId, tutorId, purchaseId, reason }: Line) {
  try {
    await insertLine(tx, accountId, type, amount, bookingId, tutorId, purchaseId, reason, tx.now);
  } catch (error) {
    if (violated(error) !== 'wallets_never_negative') throw error;
    throw conflict('credits_short', 'There are not that many credits available.');
  }
}

const postFor = (tx: Transaction, lesson: Priced, type: Line['type'], sign: 1 | -1, reason?: string) =>
  post(tx, {
    accountId: lesson.payerId,
    type,
    amount: sign * lesson.costCredits,
    bookingId: lesson.id,
    tutorId: lesson.tutorId,
    reason,
  });

export const placeHold = (tx: Transaction, lesson: Priced) => postFor(tx, lesson, 'hold', -1);

export const settleHold = (tx: Transaction, lesson: Priced, outcome: 'released' | 'charged') =>
  Promise.all([postFor(tx, lesson, 'release', 1), outcome === 'charged' && postFor(tx, lesson, 'charge', -1)]);

export const refundCharge = (tx: Transaction, lesson: Priced, reason: string) =>
  postFor(tx, lesson, 'refund', 1, reason);

export async function creditPurchase(tx: Transaction, { id, payerId, baseCredits, bonusCredits }: PurchaseRow) {
  await post(tx, { accountId: payerId, type: 'purchase', amount: baseCredits, purchaseId: id });
  if (bonusCredits > 0) await post(tx, { accountId: payerId, type: 'bonus', amount: bonusCredits, purchaseId: id });
}

export const postAdjustment = (tx: Transaction, accountId: string, amount: number, reason: string) =>
  post(tx, { accountId, type: 'adjustment', amount, reason });

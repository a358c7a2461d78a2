import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Transaction } from '../platform/context';
import { conflict, raise } from '../platform/refusal';
import { lockPurchase } from '../purchases/records';
import { changePurchase, markPaid } from '../purchases/settle';
import { transfers, users, type PurchaseRow, type Transfer } from '../schema';

/** The caller holds the payer's lock. */
export async function requireOpenWallet({ db }: Transaction, payerId: string) {
  if (!(await db.$count(users, and(eq(users.id, payerId), ne(users.role, 'tutor'), isNull(users.deletedAt)))))
    throw conflict('no_wallet', 'This account has been deleted or has no wallet, so it cannot take credits.');
}

/** `quoting` are the statement lines that quote the purchase's reference. */
export function whyNotConfirm({ status, method, paidLate }: PurchaseRow, quoting: Transfer[]) {
  if (status === 'succeeded') return conflict('already_credited', 'This purchase has already been credited.');
  if (method === 'card' && !paidLate) return conflict('not_paid', 'The card processor has not taken this money.');
  // Left waiting, that line could be credited a second time.
  if (quoting.some((line) => line.status === 'waiting'))
    return conflict('transfer_waiting', 'A transfer with this reference is waiting. Credit it from its own page.');
  if (status === 'failed' && quoting.some((line) => line.status === 'credited'))
    return conflict('already_credited', 'The transfer with this reference has been credited as another purchase.');
  return undefined;
}

const MOST_QUOTING = 50;

export const transfersQuoting = ({ db }: Pick<Transaction, 'db'>, purchaseId: string) =>
  db
    .select()
    .from(transfers)
    .where(or(eq(transfers.quotedId, purchaseId), eq(transfers.purchaseId, purchaseId)))
    .orderBy(transfers.status, transfers.date)
    .limit(MOST_QUOTING);

/** The back office's word that a purchase's money is in, on time or late. */
export async function confirmPurchase(tx: Transaction, id: string) {
  const purchase = await lockPurchase(tx, id);
  raise(whyNotConfirm(purchase, await transfersQuoting(tx, id)));
  await requireOpenWallet(tx, purchase.payerId);
  return markPaid(tx, purchase);
}

/** The agency has paid a late card payment back, through its processor. */
export async function recordReturned(tx: Transaction, id: string) {
  const purchase = await lockPurchase(tx, id);
  if (!purchase.paidLate) throw conflict('not_waiting', 'This payment has already been dealt with.');
  return changePurchase(tx, purchase, { paidLate: false, message: 'The payment came late and has been returned.' });
}

import { counted, formatMoney } from '@chalkhour/contract';
import { notify } from '../notices/notify';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import { statement } from '../platform/database';
import { conflict } from '../platform/refusal';
import type { Phrase, PurchaseRow } from '../schema';
import { creditPurchase } from '../wallet/post';

// Callers hold the payer's lock. `watcherId` is a payer who is looking at the answer, and so needs no notice of it.

const saveOutcome = statement(
  'update purchases set status = $2, message = $3, settled_at = $4, awaits_processor = $5, paid_late = $6 where id = $1',
);

export async function changePurchase(tx: Transaction, purchase: PurchaseRow, changes: Partial<PurchaseRow>) {
  const changed = { ...purchase, ...changes };
  await saveOutcome(
    tx,
    changed.id,
    changed.status,
    changed.message,
    changed.settledAt,
    changed.awaitsProcessor,
    changed.paidLate,
  );
  return changed;
}

async function tellPayer(
  tx: Transaction,
  { id, payerId }: PurchaseRow,
  watcherId: string | undefined,
  title: Phrase,
  body: Phrase,
) {
  if (payerId !== watcherId)
    await notify(tx, { kind: 'credits', to: [payerId], title, body, target: { kind: 'purchase', id } });
}

/** The money is in. A failed purchase can be paid too, on the back office's word. */
export async function markPaid(tx: Transaction, purchase: PurchaseRow, watcherId?: string) {
  if (purchase.status === 'succeeded') throw conflict('already_credited', 'This purchase has already been credited.');
  await creditPurchase(tx, purchase);
  const { baseCredits, bonusCredits, priceMinor, currency, packageName } = purchase;
  const body = say`Your payment of ${formatMoney(priceMinor, currency, 'en-GB')} for ${packageName} has arrived.`;
  await tellPayer(tx, purchase, watcherId, say`${counted(baseCredits + bonusCredits, 'credit')} added`, body);
  return changePurchase(tx, purchase, { status: 'succeeded', message: null, settledAt: tx.now, paidLate: false });
}

export async function markFailed(tx: Transaction, purchase: PurchaseRow, message: string, watcherId?: string) {
  if (purchase.status !== 'pending') throw conflict('not_pending', `This purchase has already ${purchase.status}.`);
  await tellPayer(
    tx,
    purchase,
    watcherId,
    say`Your purchase of ${purchase.packageName} did not go through`,
    say`${message}`,
  );
  return changePurchase(tx, purchase, { status: 'failed', message, settledAt: tx.now });
}

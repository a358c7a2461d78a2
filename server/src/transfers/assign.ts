import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../platform/context';
import { only } from '../platform/database';
import { lockPeople } from '../platform/locks';
import { conflict } from '../platform/refusal';
import { newPaymentRef } from '../purchases/buy';
import { lockPurchase, readPurchase } from '../purchases/records';
import { markFailed, markPaid } from '../purchases/settle';
import { purchases, transfers, type PurchaseRow } from '../schema';
import { requireOpenWallet } from './confirm';
import { lockWaitingTransfer, saveTransfer } from './records';

// What a person can do with a transfer that waits.

/** It pays for a purchase of the same amount. If that was confirmed by hand, nothing more is credited. */
export async function assignToPurchase(tx: Transaction, id: string, purchaseId: string) {
  const purchase = await lockPurchase(tx, purchaseId);
  const transfer = await lockWaitingTransfer(tx, id);
  const { method, priceMinor, currency } = purchase;
  if (method !== 'transfer' || priceMinor !== transfer.amountMinor || currency !== transfer.currency)
    throw conflict('other_amount', 'That purchase is not a bank transfer of this amount.');
  if (await tx.db.$count(transfers, eq(transfers.purchaseId, purchaseId)))
    throw conflict('already_credited', 'Another transfer has already paid for that purchase.');

  const status = purchase.status === 'succeeded' ? 'attached' : 'credited';
  if (status === 'credited') {
    await requireOpenWallet(tx, purchase.payerId);
    await markPaid(tx, purchase);
  }
  await saveTransfer(tx, { ...transfer, status, purchaseId });
  return { purchase, status };
}

/** It is new money, and becomes a purchase of its own at the amount that came. */
export async function assignToFamily(
  tx: Transaction,
  id: string,
  terms: Pick<PurchaseRow, 'payerId' | 'baseCredits' | 'bonusCredits'>,
) {
  await lockPeople(tx, [terms.payerId]);
  const transfer = await lockWaitingTransfer(tx, id);
  await requireOpenWallet(tx, terms.payerId);

  const quoted = transfer.quotedId ? await readPurchase(tx, transfer.quotedId) : undefined;
  // Left pending, it would go on asking the family for money that they have sent.
  if (quoted?.status === 'pending' && quoted.method === 'transfer' && quoted.payerId === terms.payerId)
    await markFailed(tx, quoted, 'The agency credited your transfer as a purchase of its own.', terms.payerId);

  const purchase = only(
    await tx.db
      .insert(purchases)
      .values({
        ...terms,
        packageName: 'Top-up by bank transfer',
        priceMinor: transfer.amountMinor,
        currency: transfer.currency,
        method: 'transfer',
        paymentRef: newPaymentRef(),
        createdAt: tx.now,
      })
      .returning(),
  );
  await saveTransfer(tx, { ...transfer, status: 'credited', purchaseId: purchase.id });
  return markPaid(tx, purchase);
}

async function shift({ db }: Transaction, ids: string[], from: 'waiting' | 'set_aside', to: typeof from) {
  const still = db
    .select({ id: transfers.id })
    .from(transfers)
    .where(and(inArray(transfers.id, ids), eq(transfers.status, from)))
    .orderBy(transfers.id)
    .for('update');
  const { rowCount } = await db.update(transfers).set({ status: to }).where(inArray(transfers.id, still));
  if (!rowCount) throw conflict('not_waiting', 'That has already been dealt with.');
  return rowCount;
}

/** They buy no credits: interest, say, or money that has been sent back. */
export const setAside = (tx: Transaction, ids: string[]) => shift(tx, ids, 'waiting', 'set_aside');

export const takeBackUp = (tx: Transaction, id: string) => shift(tx, [id], 'set_aside', 'waiting');

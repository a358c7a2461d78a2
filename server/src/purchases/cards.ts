import { and, gt, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { transact } from '../platform/database';
import { lockPeople } from '../platform/locks';
import { withDeadline, type CardAnswer } from '../platform/ports';
import { SWEEP_BATCH, sweepRows, type Sweep } from '../platform/queue';
import { minutesAfter } from '../platform/time';
import { purchases, type PurchaseRow } from '../schema';
import { readPurchase } from './records';
import { changePurchase, markFailed, markPaid } from './settle';

// Short of the app's 15 seconds, so that the user is told "pending" and not left guessing.
const PROCESSOR_MS = 10_000;
const LOST_AFTER_MINUTES = 10;

/** The processor is asked outside any transaction. If it fails or stays silent, the purchase stays as it is. */
async function applyAnswer(ctx: Context, asked: PurchaseRow, asking: Promise<CardAnswer>, watcherId?: string) {
  const answer = await withDeadline(PROCESSOR_MS, asking).catch((error: unknown) => {
    ctx.log.warn({ error }, 'the card processor gave no answer');
  });
  if (!answer || answer.status === 'pending') return asked;

  return transact(ctx, async (tx) => {
    await lockPeople(tx, [asked.payerId]);
    const stored = await readPurchase(tx, asked.id);
    if (!stored.awaitsProcessor) return stored;
    const purchase = { ...stored, awaitsProcessor: false };
    if (purchase.status !== 'pending')
      return changePurchase(tx, purchase, { paidLate: purchase.status === 'failed' && answer.status === 'succeeded' });
    return answer.status === 'failed'
      ? markFailed(tx, purchase, answer.message, watcherId)
      : markPaid(tx, purchase, watcherId);
  });
}

export async function chargeCard(ctx: Context, purchase: PurchaseRow, token: string) {
  if (!ctx.cards || !purchase.awaitsProcessor || purchase.status !== 'pending') return purchase;
  const { paymentRef: reference, priceMinor: amountMinor, currency, payerId } = purchase;
  return applyAnswer(ctx, purchase, ctx.cards.charge({ reference, token, amountMinor, currency }), payerId);
}

/** Finds out what became of a card payment whose answer never arrived. */
export async function askProcessor(ctx: Context, purchase: PurchaseRow) {
  if (!ctx.cards || !purchase.awaitsProcessor) return purchase;
  const ifUnknown: CardAnswer =
    minutesAfter(purchase.createdAt, LOST_AFTER_MINUTES) <= ctx.now
      ? { status: 'failed', message: 'The payment did not reach the card processor. You have not been charged.' }
      : { status: 'pending' };
  return applyAnswer(
    ctx,
    purchase,
    ctx.cards.lookUp(purchase.paymentRef).then((answer) => answer ?? ifUnknown),
  );
}

export const followUpCards: Sweep = {
  name: 'follow_up_cards',
  every: 'minute',
  run: (ctx) =>
    sweepRows(
      ctx,
      (after) =>
        ctx.db
          .select()
          .from(purchases)
          .where(and(sql`awaits_processor`, gt(purchases.id, after)))
          .orderBy(purchases.id)
          .limit(SWEEP_BATCH),
      (purchase) => askProcessor(ctx, purchase),
    ),
};

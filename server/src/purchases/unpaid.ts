import { terms, type Parsed } from '@chalkhour/contract';
import { and, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { transact } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { writeOnce } from '../platform/idempotency';
import { whole } from '../platform/paging';
import { SWEEP_BATCH, sweepRows, type Sweep } from '../platform/queue';
import { daysAfter } from '../platform/time';
import { purchases } from '../schema';
import { askProcessor } from './cards';
import { lockPurchase, ownPurchase, pendingPurchases, showPurchase } from './records';
import { markFailed } from './settle';

export async function restorePurchases(ctx: Context, payer: Caller) {
  const pending = await pendingPurchases(ctx, payer.id);
  return whole((await Promise.all(pending.map((purchase) => askProcessor(ctx, purchase)))).map(showPurchase));
}

export async function abandonPurchase(ctx: Context, payer: Caller, { id }: Parsed<'abandonPurchase'>) {
  // A card that turns out to have been charged is credited, and the purchase is then past abandoning.
  await askProcessor(ctx, await ownPurchase(ctx, payer, id));
  return writeOnce(ctx, payer, async (tx) =>
    showPurchase(await markFailed(tx, await lockPurchase(tx, id), 'You cancelled this purchase.', payer.id)),
  );
}

export const expirePurchases: Sweep = {
  name: 'expire_purchases',
  every: 'minute',
  run(ctx) {
    const overdue = and(
      sql`status = 'pending'`,
      lte(purchases.createdAt, daysAfter(ctx.now, -terms.pendingPurchaseDays)),
    );
    return sweepRows(
      ctx,
      (after) =>
        ctx.db
          .select({ id: purchases.id })
          .from(purchases)
          .where(and(overdue, gt(purchases.id, after)))
          .orderBy(purchases.id)
          .limit(SWEEP_BATCH),
      ({ id }) =>
        transact(ctx, async (tx) => {
          const purchase = await lockPurchase(tx, id);
          if (purchase.status === 'pending')
            await markFailed(tx, purchase, `No payment arrived within ${terms.pendingPurchaseDays} days.`);
        }),
    );
  },
};

import type { Parsed, Purchase } from '@chalkhour/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Unsent, Viewer } from '../platform/handlers';
import { readLocked } from '../platform/locks';
import { PAGE_PROBE, readNumberCursor, toPage } from '../platform/paging';
import { found, notFound } from '../platform/refusal';
import { packages, purchases, type PurchaseRow } from '../schema';

const findActivePackages = prepared((db) =>
  db
    .select()
    .from(packages)
    .where(sql`active_from <= ${param('now')} and coalesce(${param('now')} < active_to, true)`)
    .orderBy(packages.priceMinor, packages.id),
);

export const activePackages = (ctx: Context) => findActivePackages(ctx, { now: ctx.now });

export function showPurchase({
  number: _number,
  awaitsProcessor: _awaits,
  paidLate: _late,
  ...purchase
}: PurchaseRow): Unsent<Purchase> {
  return { ...purchase, credits: purchase.baseCredits + purchase.bonusCredits };
}

const findPurchase = prepared((db) =>
  db
    .select()
    .from(purchases)
    .where(eq(purchases.id, param('id'))),
);

export const readPurchase = async (ctx: Context, id: string) => found((await findPurchase(ctx, { id }))[0], 'purchase');

export async function ownPurchase(ctx: Context, payer: Viewer, id: string) {
  const purchase = await readPurchase(ctx, id);
  if (purchase.payerId !== payer.id) throw notFound('purchase');
  return purchase;
}

export const lockPurchase = (tx: Transaction, id: string) =>
  readLocked(
    tx,
    () => readPurchase(tx, id),
    ({ payerId }) => [payerId],
  );

const findPurchases = prepared((db) =>
  db
    .select()
    .from(purchases)
    .where(
      and(
        eq(purchases.payerId, param('payerId')),
        sql`number < ${param('before')}::bigint and coalesce(status = ${param('status')}, true)`,
      ),
    )
    .orderBy(desc(purchases.number))
    .limit(PAGE_PROBE),
);

export async function listPurchases(
  ctx: Context,
  payer: Pick<Viewer, 'id'>,
  { cursor, status }: Parsed<'listPurchases'>,
) {
  const rows = await findPurchases(ctx, {
    payerId: payer.id,
    status: status ?? null,
    before: readNumberCursor(cursor),
  });
  return toPage(rows, ({ number }) => number, showPurchase);
}

/** The limit on pending purchases keeps them within one page. */
export const pendingPurchases = (ctx: Context, payerId: string) =>
  findPurchases(ctx, { payerId, status: 'pending', before: readNumberCursor(undefined) });

import { and, desc, eq, gt, lt, not, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { daysAfter } from '../platform/time';
import { purchases, type Transfer } from '../schema';
import { hasTransfer, selectPurchases, type PurchaseRecord } from './records';
import { possibleReferences } from './references';
import { essence } from './repeats';

const LOOK_BACK_DAYS = 45;
const MOST_WEIGHED = 100;
const MOST_OFFERED = 5;

/** The purchases that a transfer could pay for: by transfer, of its amount, and on no statement yet. */
const payableBy = ({ db }: Context, { amountMinor, currency }: Transfer, which: SQL | undefined) =>
  selectPurchases(db)
    .where(
      and(
        which,
        eq(purchases.method, 'transfer'),
        eq(purchases.priceMinor, amountMinor),
        eq(purchases.currency, currency),
        not(hasTransfer),
      ),
    )
    .orderBy(desc(purchases.createdAt))
    .limit(MOST_WEIGHED);

export const candidatesOf = (ctx: Context, transfer: Transfer, payerId: string) =>
  payableBy(ctx, transfer, eq(purchases.payerId, payerId));

/** Suggestions for a person, never matches: recent purchases whose reference or payer the text resembles come first. */
export async function likelyPurchases(ctx: Context, transfer: Transfer) {
  const day = new Date(transfer.date);
  const recent = and(
    gt(purchases.createdAt, daysAfter(day, -LOOK_BACK_DAYS)),
    lt(purchases.createdAt, daysAfter(day, 2)),
  );
  const [words, references] = [essence(transfer.text).split(' '), possibleReferences(transfer.text)];

  function resemblance({ paymentRef, payerName }: PurchaseRecord) {
    const mistyped = references.some(
      (typed) => [...paymentRef].filter((letter, at) => letter !== typed[at]).length <= 2,
    );
    const names = essence(payerName)
      .split(' ')
      .filter((name) => name.length > 1 && words.includes(name));
    return (mistyped ? 3 : 0) + names.length;
  }
  return (await payableBy(ctx, transfer, recent))
    .map((purchase) => ({ ...purchase, resemblance: resemblance(purchase) }))
    .sort((a, b) => b.resemblance - a.resemblance)
    .slice(0, MOST_OFFERED);
}

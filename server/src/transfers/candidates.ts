import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { daysAfter } from '../platform/time';
import { purchases, type Transfer } from '../schema';
import { hasTransfer, selectPurchases, type PurchaseRecord } from './records';
import { possibleReferences } from './references';
import { essence } from './repeats';

const LOOK_BACK_DAYS = 45;
const MOST_LOOKED_AT = 300;
const MOST_OFFERED = 5;

/** The purchases that a transfer could pay for: by transfer, of its amount, and on no statement yet. */
async function payableBy({ db }: Context, { amountMinor, currency }: Transfer, which: SQL) {
  const latest = db
    .select({ id: purchases.id })
    .from(purchases)
    .where(
      and(which, sql`method = 'transfer'`, eq(purchases.priceMinor, amountMinor), eq(purchases.currency, currency)),
    )
    .orderBy(desc(purchases.createdAt))
    .limit(MOST_LOOKED_AT);
  const payable = await selectPurchases(db).where(sql`${purchases.id} = any (array${latest}) and not ${hasTransfer}`);
  return payable.sort((a, b) => b.number - a.number);
}

export const candidatesOf = (ctx: Context, transfer: Transfer, payerId: string) =>
  payableBy(ctx, transfer, eq(purchases.payerId, payerId));

/** Suggestions for a person, never matches: recent purchases whose reference or payer the text resembles come first. */
export async function likelyPurchases(ctx: Context, transfer: Transfer) {
  const day = new Date(transfer.date);
  const recent = between(purchases.createdAt, daysAfter(day, -LOOK_BACK_DAYS), daysAfter(day, 2));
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

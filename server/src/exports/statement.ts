import { entryNames, formatMoney } from '@chalkhour/contract';
import { eq, sql } from 'drizzle-orm';
import { say, spell } from '../notices/phrases';
import type { Context } from '../platform/context';
import type { Cell } from '../platform/csv';
import { instantParam, only, param, prepared, subquery } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { wallClock } from '../platform/zones';
import { ledger, wallets } from '../schema';
import { inHistory, selectHistory } from '../wallet/history';

const sinceOpening = sql`${ledger.createdAt} >= ${instantParam('from')}`;

const findLines = prepared((db) =>
  selectHistory(db, sql`${sinceOpening} and ${ledger.createdAt} < ${instantParam('until')}`),
);

// Worked back from today's balance, so that the years before the month cost nothing.
const findOpening = prepared((db) => {
  const since = subquery(sql`select coalesce(sum(amount), 0) from ledger where ${inHistory} and ${sinceOpening}`);
  return db
    .select({ opening: sql<number>`(available + held - ${since})::int` })
    .from(wallets)
    .where(eq(wallets.accountId, param('accountId')));
});

/** A month of the user's own ledger. Its balances include credits on hold, which are not yet spent. */
export async function statementRows(
  ctx: Context,
  owner: Pick<Caller, 'id' | 'timezone'>,
  month: string,
): Promise<Cell[][]> {
  const clock = wallClock(owner.timezone);
  const period = { accountId: owner.id, ...clock.month(month) };
  const [rows, { opening }] = await Promise.all([findLines(ctx, period), findOpening(ctx, period).then(only)]);
  const lines = rows.map(({ line }) => line).reverse();

  let balance = opening;
  return [
    ['Date', 'Entry', 'Details', 'Student', 'Tutor', 'Paid', 'Credits', 'Balance'],
    [`${month}-01`, 'Opening balance', null, null, null, null, null, opening],
    ...lines.map(({ createdAt, type, amount, reason, lesson, purchase }) => [
      clock.dateAt(createdAt),
      entryNames[type],
      lesson ? spell(say`${lesson.subject}, ${lesson.start}`, owner.timezone) : (purchase?.packageName ?? reason),
      lesson?.studentName ?? null,
      lesson?.tutorName ?? null,
      purchase && type === 'purchase' ? formatMoney(purchase.priceMinor, purchase.currency, 'en-GB') : null,
      amount,
      (balance += amount),
    ]),
  ];
}

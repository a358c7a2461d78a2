import { formatMoney } from '@chalkhour/contract';
import { and, eq, lt, sql } from 'drizzle-orm';
import { say, spell } from '../notices/phrases';
import type { Context } from '../platform/context';
import type { Cell } from '../platform/csv';
import { only } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { allPages } from '../platform/paging';
import { wallClock } from '../platform/zones';
import { ledger } from '../schema';
import { entryNames, listLedger, shownInHistory } from '../wallet/history';

/** A month of the user's own ledger. Its balances include credits on hold, which are not yet spent. */
export async function statementRows(
  ctx: Context,
  owner: Pick<Caller, 'id' | 'timezone'>,
  month: string,
): Promise<Cell[][]> {
  const clock = wallClock(owner.timezone);
  const { from, until } = clock.month(month);
  const lines = [];
  for await (const line of allPages((cursor) => listLedger(ctx, owner, { cursor, until }))) {
    if (line.createdAt < from) break;
    lines.unshift(line);
  }
  const { opening } = only(
    await ctx.db
      .select({ opening: sql<number>`coalesce(sum(amount), 0)::int` })
      .from(ledger)
      .where(and(eq(ledger.accountId, owner.id), shownInHistory, lt(ledger.createdAt, from))),
  );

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

import { and, eq, sql } from 'drizzle-orm';
import { readAgency } from '../agency/agency';
import type { Context } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { whole } from '../platform/paging';
import { monthEdges, wallClock } from '../platform/zones';
import { ledger } from '../schema';

// A lesson counts in the month it was charged, and a refund in its own, so a month that has been paid never changes.
// The payroll export sums the same columns.
export const isEarning = sql`ledger.type in ('charge', 'refund')`;
export const earningColumns = {
  credits: sql<number>`-sum(ledger.amount)::int`,
  lessons: sql<number>`(count(*) filter (where ledger.amount < 0))::int`,
  refunds: sql<number>`(count(*) filter (where ledger.amount > 0))::int`,
};

const MONTHS_SHOWN = 12;

const findEarnings = prepared((db) =>
  db
    .select({
      monthNumber: sql<number>`width_bucket(ledger.created_at, ${param('edges')}::timestamptz[])`,
      totals: earningColumns,
    })
    .from(ledger)
    .where(and(eq(ledger.tutorId, param('tutorId')), isEarning, sql`ledger.created_at >= ${param('since')}`))
    .groupBy(sql`1`),
);

export async function listEarnings(ctx: Context, tutor: Pick<Viewer, 'id'>) {
  const months = wallClock((await readAgency(ctx)).timezone).lastMonths(ctx.now, MONTHS_SHOWN);
  const edges = monthEdges(months);
  const rows = await findEarnings(ctx, { tutorId: tutor.id, edges, since: edges[0] });
  return whole(
    months.map(({ month }, index) => ({
      month,
      credits: 0,
      lessons: 0,
      refunds: 0,
      ...rows.find(({ monthNumber }) => monthNumber === index + 1)?.totals,
    })),
  );
}

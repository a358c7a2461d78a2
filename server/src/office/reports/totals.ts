import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { only, prepared, statement } from '../../platform/database';
import { agency, ledgerTotals, type MonthTotals } from '../../schema';

// A sweep sums the ledger up to a line, and a page adds the few lines since. No booking waits on either.

type Totals = Omit<typeof ledgerTotals.$inferSelect, 'onlyRow'>;

const findTotals = prepared((db) =>
  db
    .select({ timezone: agency.timezone, saved: ledgerTotals })
    .from(agency)
    .leftJoin(ledgerTotals, eq(ledgerTotals.onlyRow, true)),
);

const findLastLine = statement<{ id: string }>('select coalesce(max(id), 0) as id from ledger');

const sumLines = statement<{ month: string; currency: string | null } & Record<keyof MonthTotals, string | null>>(`
  select to_char(created_at at time zone $1, 'YYYY-MM') as month,
    case when type = 'purchase' then (select currency from purchases where id = purchase_id) end as currency,
    sum((select price_minor from purchases where id = purchase_id)) filter (where type = 'purchase') as sales,
    count(*) filter (where type = 'charge') as lessons,
    -sum(amount) filter (where type in ('charge', 'refund')) as earned,
    sum(amount) as change
  from ledger where id > $2 and id <= $3 and type not in ('hold', 'release') group by 1, 2`);

async function extend(ctx: Context, { throughId, timezone, months }: Totals, lastId: number): Promise<Totals> {
  for (const { month, currency, ...sums } of await sumLines(ctx, timezone, throughId, lastId)) {
    const total = (months[month] ??= { sales: {}, lessons: 0, earned: 0, change: 0 });
    if (currency) total.sales[currency] = (total.sales[currency] ?? 0) + Number(sums.sales);
    for (const key of ['lessons', 'earned', 'change'] as const) total[key] += Number(sums[key]);
  }
  return { throughId: lastId, timezone, months };
}

const findWriters = statement<{ id: string }>(`
  select virtualtransaction as id from pg_locks
  where relation = 'ledger'::regclass and mode = 'RowExclusiveLock' and coalesce(virtualtransaction = any ($1), true)
    and database = (select oid from pg_database where datname = current_database())`);

const PATIENCE = { looks: 20, ms: 50 };

/** Lines commit out of turn. Once those who are writing now have finished, none can appear below the last one seen. */
async function presentWritersFinish(ctx: Context) {
  let writers = await findWriters(ctx, null);
  for (let look = 0; writers.length > 0 && look < PATIENCE.looks; look++) {
    await sleep(PATIENCE.ms);
    writers = await findWriters(
      ctx,
      writers.map(({ id }) => id),
    );
  }
  return writers.length === 0;
}

/** Sums the lines since the saved totals, and saves the result if there were more of them than `leftUnsaved`. */
async function catchUp(ctx: Context, leftUnsaved: number) {
  const { timezone, saved } = only(await findTotals(ctx));
  // Months begin at other instants in another zone.
  const from = saved?.timezone === timezone ? saved : { throughId: 0, timezone, months: {} };
  const lastId = Number(only(await findLastLine(ctx)).id);
  const worthSaving = lastId - from.throughId > leftUnsaved && (await presentWritersFinish(ctx));
  const totals = await extend(ctx, from, lastId);
  if (worthSaving)
    await ctx.db.insert(ledgerTotals).values(totals).onConflictDoUpdate({ target: ledgerTotals.onlyRow, set: totals });
  return totals.months;
}

const LONG_TAIL = 500;

/** The whole ledger up to this moment, by month. */
export const readTotals = (ctx: Context) => catchUp(ctx, LONG_TAIL);

export async function rollUpTotals(ctx: Context) {
  await catchUp(ctx, 0);
}

import type { MonthSpend, Parsed } from '@chalkhour/contract';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { whole } from '../platform/paging';
import { monthEdges, wallClock } from '../platform/zones';

const MONTHS_SHOWN = 6;

interface Spent {
  monthNumber: number;
  studentId: string;
  child: string;
  subject: string;
  credits: number;
}

const findSpending = statement<Spent>(`
  select width_bucket(ledger.created_at, $2::timestamptz[]) as "monthNumber", student_id as "studentId", subject,
    (select name from users where id = student_id) as child, -sum(amount)::int as credits
  from ledger join bookings on bookings.id = booking_id
  where account_id = $1 and type in ('charge', 'refund') and ledger.created_at >= ($2::timestamptz[])[1]
  group by 1, 2, 3`);

function shares(rows: Spent[], key: 'studentId' | 'subject', label: 'child' | 'subject') {
  const totals = new Map<string, { name: string; credits: number }>();
  for (const row of rows)
    totals.set(row[key], { name: row[label], credits: row.credits + (totals.get(row[key])?.credits ?? 0) });
  return [...totals.values()].filter(({ credits }) => credits !== 0).sort((a, b) => b.credits - a.credits);
}

export async function listSpending(
  ctx: Context,
  caller: Caller,
  { timezone = caller.timezone }: Parsed<'listSpending'>,
) {
  const months = wallClock(timezone).lastMonths(ctx.now, MONTHS_SHOWN);
  const spending = await findSpending(ctx, caller.id, monthEdges(months));
  return whole(
    months.map(({ month }, index): MonthSpend => {
      const rows = spending.filter(({ monthNumber }) => monthNumber === index + 1);
      const credits = rows.reduce((sum, row) => sum + row.credits, 0);
      return {
        month,
        credits,
        byChild: shares(rows, 'studentId', 'child'),
        bySubject: shares(rows, 'subject', 'subject'),
      };
    }),
  );
}

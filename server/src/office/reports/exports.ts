import { entryNames, methodNames, spellReference } from '@chalkhour/contract';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { spellTime } from '../../notices/phrases';
import type { Context } from '../../platform/context';
import type { Cell } from '../../platform/csv';
import { statement } from '../../platform/database';
import { wallClock } from '../../platform/zones';
import { ledger, users, type PurchaseRow } from '../../schema';
import { toDecimal } from '../../transfers/reading/amounts';
import { earningColumns, isEarning } from '../../tutors/earnings';
import { afterPerson, byName } from '../people/search';

export interface Period {
  name: string;
  timezone: string;
  from: Date;
  until: Date;
}

/** Rows, a batch at a time. */
export type Export = (ctx: Context, period: Period) => AsyncIterable<Cell[][]>;

const BATCH = 500;

/** One batch is in memory at a time, and a slow download holds no connection. */
async function* batches<Row>(after: (last?: Row) => Promise<Row[]>) {
  for (let rows = await after(); rows.length > 0; rows = rows.length < BATCH ? [] : await after(rows.at(-1)))
    yield rows;
}

function dateAndTime({ timezone }: Period, instant: Date) {
  const clock = wallClock(timezone);
  return [clock.dateAt(instant), spellTime(clock.minuteOfDayAt(instant))];
}

interface Dated {
  at: Date;
  number: number | string;
  accountId: string;
  name: string;
  email: string | null;
}

/** `select` takes the instant and the number to go on from, and the instant to stop at. */
function exportByDate<Row extends Dated>(
  select: string,
  headings: string[],
  cells: (row: Row, period: Period) => Cell[],
): Export {
  const find = statement<Row>(`${select} order by at, number limit ${BATCH}`);
  return async function* (ctx, period) {
    yield [['Date', 'Time', 'Name', 'Email', ...headings, 'Account ID']];
    for await (const rows of batches<Row>((last) =>
      find(ctx, last?.at ?? period.from, last?.number ?? 0, period.until),
    ))
      yield rows.map((row) => [
        ...dateAndTime(period, row.at),
        row.name,
        row.email,
        ...cells(row, period),
        row.accountId,
      ]);
  };
}

// `offset 0` keeps each look-up by key, where the planner might otherwise hash a whole table for each batch.
const withAccount = (id: string) =>
  `cross join lateral (select name, email from users where id = ${id} offset 0) account`;

const sales = exportByDate<Dated & PurchaseRow>(
  `select settled_at as at, number, payer_id as "accountId", name, email, payment_ref as "paymentRef", method, currency,
    package_name as "packageName", price_minor as "priceMinor", base_credits as "baseCredits",
    bonus_credits as "bonusCredits"
  from purchases ${withAccount('payer_id')}
  where status = 'succeeded' and (settled_at, number) > ($1, $2) and settled_at < $3`,
  ['Reference', 'Package', 'Method', 'Amount', 'Currency', 'Credits', 'Bonus credits'],
  ({ paymentRef, packageName, method, priceMinor, currency, baseCredits, bonusCredits }) => [
    spellReference(paymentRef),
    packageName,
    methodNames[method],
    toDecimal(priceMinor, currency),
    currency,
    baseCredits,
    bonusCredits,
  ],
);

type Entry = Dated & { type: keyof typeof entryNames; amount: number; start: Date | null } & Record<
    'reason' | 'paymentRef' | 'subject' | 'student' | 'tutor',
    string | null
  >;

const ledgerLines = exportByDate<Entry>(
  `select created_at as at, id as number, account_id as "accountId", name, email, type, amount, reason, lesson.*,
    (select payment_ref from purchases where id = purchase_id) as "paymentRef"
  from ledger ${withAccount('account_id')} left join lateral (
    select subject, starts_at as start, (select name from users where id = student_id) as student,
      (select name from users where id = bookings.tutor_id) as tutor
    from bookings where id = booking_id offset 0) lesson on true
  where type not in ('hold', 'release') and (created_at, id) > ($1, $2) and created_at < $3`,
  ['Entry', 'Credits', 'Reference', 'Lesson', 'Subject', 'Student', 'Tutor', 'Reason'],
  ({ type, amount, paymentRef, start, subject, student, tutor, reason }, period) => [
    entryNames[type],
    amount,
    paymentRef && spellReference(paymentRef),
    start && dateAndTime(period, start).join(' '),
    subject,
    student,
    tutor,
    reason,
  ],
);

const netMinutes = sql<number>`sum(-sign(ledger.amount)::int * (select duration_min from bookings where id = ledger.booking_id))::int`;

const payroll: Export = async function* ({ db }, { name: period, from, until }) {
  yield [['Month', 'Tutor', 'Email', 'Lessons charged', 'Lessons refunded', 'Minutes', 'Credits', 'Account ID']];
  const tutorsAfter = (last?: { id: string; name: string }) =>
    db
      .select({ id: users.id, name: users.name, email: users.email })
      .from(users)
      .where(and(eq(users.role, 'tutor'), afterPerson(last)))
      .orderBy(...byName)
      .limit(BATCH);

  for await (const tutors of batches(tutorsAfter)) {
    const ofThese = inArray(
      ledger.tutorId,
      tutors.map(({ id }) => id),
    );
    const earnings = await db
      .select({ tutorId: ledger.tutorId, ...earningColumns, minutes: netMinutes })
      .from(ledger)
      .where(and(ofThese, isEarning, gte(ledger.createdAt, from), lt(ledger.createdAt, until)))
      .groupBy(ledger.tutorId);
    const byTutor = new Map(earnings.map((earned) => [earned.tutorId, earned]));
    yield tutors.flatMap(({ id, name, email }) => {
      const earned = byTutor.get(id);
      return earned ? [[period, name, email, earned.lessons, earned.refunds, earned.minutes, earned.credits, id]] : [];
    });
  }
};

export const csvExports = { sales, ledger: ledgerLines, payroll };

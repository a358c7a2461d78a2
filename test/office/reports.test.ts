import { expect } from 'vitest';
import { to } from '../../server/src/office/links';
import { rollUpTotals } from '../../server/src/office/reports/totals';
import { contextOf } from '../../server/src/platform/context';
import { adjustWallets } from '../../server/src/wallet/adjust';
import { test, topUp } from '../support/office';

const sum = (rows, column) => rows.reduce((total, row) => total + Number(row[column]), 0);

test("at a month's end the exports, the totals, the wallets and the tutor's Earnings agree", async ({
  agency,
  admin,
}) => {
  agency.clock.set('2027-03-29T09:00Z');
  const [tutor, { parent, child }] = await Promise.all([
    agency.tutor({ name: 'Zoë, "Z" Müller' }),
    agency.family({ credits: 50 }),
  ]);
  await topUp(parent, 'tok_ok');
  await topUp(parent, 'tok_declined');
  const book = (start, durationMin = 60) => agency.book(parent, { tutor, student: child, start, durationMin });
  const [first, last] = [await book('2027-03-30T16:00:00Z'), await book('2027-03-31T16:00:00Z', 90)];
  await book('2027-04-20T16:00:00Z');
  await agency.advanceTo('2027-03-31T22:59Z');
  await tutor.api.markBooking({ id: first.id, status: 'held' });
  // April has begun in London, though not in UTC.
  await agency.advanceTo('2027-03-31T23:00Z');
  await tutor.api.markBooking({ id: last.id, status: 'no_show' });
  await topUp(parent, 'tok_ok');
  await admin.signIn();
  await admin.submit(`${to.lesson(first.id)}/refund`, { reason: 'Cut short' });

  const [march, april] = (await tutor.api.listEarnings()).items.slice(-2);
  expect([march.credits, april.credits]).toEqual([40, 20]);
  for (const [{ month, credits, lessons, refunds }, Minutes] of [
    [march, '60'],
    [april, '30'],
  ]) {
    expect(await admin.download('payroll', month)).toMatchObject([
      {
        Tutor: tutor.name,
        Credits: `${credits}`,
        'Lessons charged': `${lessons}`,
        'Lessons refunded': `${refunds}`,
        Minutes,
      },
    ]);
  }
  expect(await admin.download('sales', '2027-04')).toMatchObject([
    { Date: '2027-04-01', Time: '00:00', Amount: '100.00', Method: 'Card' },
  ]);

  const { available, held } = await parent.api.getWallet();
  expect([available + held, sum(await admin.download('ledger'), 'Credits')]).toEqual([230, 230]);
  expect(await admin.read(to.today)).toMatch(
    /Credits outstanding 230 .*Sales this month £100.00 Lessons this month 1 /,
  );
  expect(await admin.read(to.reports)).toMatch(/April 2027 So far £100.00 1 20 230 .*March 2027 £100.00 1 40 130 /);
});

test('an export longer than a batch has every row once', async ({ agency, admin }) => {
  const { id } = await agency.parent();
  await agency.sql(
    `with tutor as (
      insert into users (role, name, timezone, created_at)
      select 'tutor', 'Namesake ' || n % 7, 'UTC', now() from generate_series(1, 1200) n returning id)
    insert into ledger (account_id, tutor_id, type, amount, created_at) select $1, id, 'charge', -1, '2027-02-01' from tutor`,
    id,
  );
  const payroll = await admin.download('payroll', '2027-02');
  expect([payroll.length, new Set(payroll.map((row) => row['Account ID'])).size]).toEqual([1200, 1200]);
  expect(sum(await admin.download('ledger', '2027-02'), 'Credits')).toBe(-1200);
});

test('the totals miss no line that commits after a later one', async ({ agency, admin }) => {
  const [slow, quick] = [await agency.parent(), await agency.parent()];
  const rollUp = () => rollUpTotals(contextOf(agency.services));
  await agency.office(async (tx) => {
    await adjustWallets(tx, [{ accountId: slow.id, amount: 1 }], 'Slow to commit');
    await agency.grant(quick, 10);
    await rollUp();
  });
  await rollUp();
  await agency.grant(quick, 100);
  expect(await agency.sql('select through_id from ledger_totals')).toEqual([{ through_id: '2' }]);
  expect(await admin.read(to.today)).toContain('Credits outstanding 111 ');
});

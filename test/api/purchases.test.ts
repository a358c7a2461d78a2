import { expect } from 'vitest';
import { test } from '../support/agency';
import { inbox, ledgerOf, refused } from './helpers';

async function shopper(agency, payer?) {
  payer ??= await agency.parent();
  const starter = (await payer.api.listPackages()).items.find(({ bonusCredits }) => bonusCredits === 20);
  const buy = (order, key?) => payer.api.createPurchase({ packageId: starter.id, method: 'card', ...order }, key);
  return { ...payer, starter, buy, credits: async () => (await payer.api.getWallet()).available };
}

test('a purchase credits its base and its bonus as two lines, and has a receipt', async ({ agency }) => {
  const parent = await shopper(agency);
  const purchase = await parent.buy({ cardToken: 'tok_ok' });
  expect(purchase).toMatchObject({ status: 'succeeded', credits: 120, priceMinor: 10_000 });
  expect(await ledgerOf(parent)).toEqual(['bonus 20', 'purchase 100']);
  expect(await parent.api.getPurchase({ id: purchase.id })).toEqual(purchase);
});

test("a declined card leaves a failed purchase with the processor's message", async ({ agency }) => {
  const parent = await shopper(agency);
  expect(await parent.buy({ cardToken: 'tok_declined' })).toMatchObject({
    status: 'failed',
    message: expect.stringContaining('declined'),
  });
  expect(await ledgerOf(parent)).toEqual([]);
});

test('a double tap pays once', async ({ agency }) => {
  const parent = await shopper(agency);
  const [first, second] = await Promise.all([
    parent.buy({ cardToken: 'tok_ok' }, 'key'),
    parent.buy({ cardToken: 'tok_ok' }, 'key'),
  ]);
  expect(second).toEqual(first);
  expect(agency.cards.charges.size).toBe(1);
  expect(await parent.credits()).toBe(120);
});

test('a payment whose answer was lost is credited once, by restoring or by itself', async ({ agency }) => {
  const parent = await shopper(agency);
  expect((await parent.buy({ cardToken: 'tok_slow' })).status).toBe('pending');
  expect((await parent.api.restorePurchases()).items).toMatchObject([{ status: 'succeeded' }]);
  await parent.buy({ cardToken: 'tok_slow' });
  await Promise.all([agency.runJobs(), agency.runJobs(), parent.api.restorePurchases()]);
  expect(await parent.credits()).toBe(240);
  expect(await inbox(parent, 'credits')).toHaveLength(2);
});

test('a payment that never reached the processor fails after ten minutes', async ({ agency }) => {
  const parent = await shopper(agency);
  const { id } = await parent.buy({ cardToken: 'tok_slow' });
  agency.cards.charges.clear();
  await agency.advanceTo('2027-02-01T09:09:00Z');
  expect((await parent.api.getPurchase({ id })).status).toBe('pending');
  await agency.advanceTo('2027-02-01T09:10:00Z');
  expect((await parent.api.getPurchase({ id })).status).toBe('failed');
});

test('abandoning a card payment that went through credits it instead', async ({ agency }) => {
  const parent = await shopper(agency);
  await refused(parent.api.abandonPurchase(await parent.buy({ cardToken: 'tok_slow' })), 409, 'not_pending');
  expect(await parent.credits()).toBe(120);
});

test('card money that arrives after the purchase was abandoned waits for a person', async ({ agency }) => {
  const parent = await shopper(agency);
  const { id, paymentRef } = await parent.buy({ cardToken: 'tok_slow' });
  agency.cards.charges.set(paymentRef, { status: 'pending' });
  expect((await parent.api.abandonPurchase({ id })).status).toBe('failed');
  agency.cards.charges.set(paymentRef, { status: 'succeeded' });
  await agency.runJobs();
  expect(await parent.credits()).toBe(0);
  expect(await agency.sql('select id from purchases where paid_late')).toEqual([{ id }]);
});

test('a transfer waits, whatever token comes with it, and fails by itself after 14 days', async ({ agency }) => {
  const parent = await shopper(agency);
  const { id } = await parent.buy({ method: 'transfer', cardToken: 'tok_ok' });
  await agency.advanceTo('2027-02-15T08:59:00Z');
  expect((await parent.api.listPurchases({ status: 'pending' })).items).toMatchObject([{ id }]);
  await agency.advanceTo('2027-02-15T09:00:00Z');
  expect((await parent.api.getPurchase({ id })).status).toBe('failed');
  expect(await parent.credits()).toBe(0);
});

test('a purchase keeps the terms it was started at, and changed terms need confirming', async ({ agency }) => {
  const parent = await shopper(agency);
  await parent.buy({ cardToken: 'tok_slow' });
  await agency.sql('update packages set bonus_credits = 5');
  await refused(parent.buy({ cardToken: 'tok_ok', expectedCredits: 120 }), 409, 'price_changed');
  await agency.runJobs();
  expect(await parent.credits()).toBe(120);
});

test('a package is on sale only between its dates', async ({ agency }) => {
  const { api, buy, starter } = await shopper(agency);
  await agency.sql(
    `update packages set active_from = '2027-02-02', active_to = '2027-02-03' where id = $1`,
    starter.id,
  );
  for (const [day, count] of [
    ['2027-02-01', 2],
    ['2027-02-02', 3],
    ['2027-02-03', 2],
  ]) {
    agency.clock.set(day);
    expect((await api.listPackages()).items).toHaveLength(count);
  }
  await refused(buy({ cardToken: 'tok_ok' }), 404);
});

test('a student buys only while no parent is linked', async ({ agency }) => {
  const student = await shopper(agency, await agency.student());
  await student.buy({ cardToken: 'tok_ok' });
  await agency.link(await agency.parent(), student);
  await refused(student.buy({ cardToken: 'tok_ok' }), 403);
});

import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { buyStarterPack, loseNextAnswer, test } from '../support/test';

test('a transfer shows what to send, waits on Balance, and can be abandoned', async ({ agency, phoneOf }) => {
  const parent = await agency.parent();
  const phone = await phoneOf(parent);
  await phone.tap('Top up');
  await phone.pick(/Starter pack/);
  await phone.pick('Bank transfer');
  await phone.tap('Pay £100.00 by bank transfer');
  await phone.on('Bank Transfer');
  const [{ paymentRef }] = (await parent.api.listPurchases()).items;
  await phone.sees('£100.00', /Sort code 00-00-00/, `${paymentRef.slice(0, 4)}-${paymentRef.slice(-4)}`);

  await phone.tap('Done');
  await phone.sees('Waiting for your transfer of £100.00');
  await phone.hasCredits(0);
  await phone.tap('Details');
  await phone.tap('Abandon this purchase');
  await phone.tap('Abandon purchase');
  await phone.sees('Failed');
  expect((await parent.api.listPurchases()).items).toMatchObject([{ status: 'failed' }]);
});

test('a payment that the processor did not answer is restored, and has a receipt', async ({ agency, phoneOf }) => {
  const parent = await agency.parent();
  const phone = await phoneOf(parent);
  await phone.tap('Top up');
  await buyStarterPack(phone, 'tok_slow');
  await phone.on('Receipt');
  await phone.sees('Paid', 'Starter pack', '120');
  expect(await parent.api.getWallet()).toEqual({ available: 120, held: 0 });
});

test('a payment left pending by a closed app is credited when it opens again', async ({ agency, phoneOf }) => {
  const parent = await agency.parent();
  const { id } = (await parent.api.listPackages()).items.find(({ name }) => name === 'Starter pack');
  expect(await parent.api.createPurchase({ packageId: id, method: 'card', cardToken: 'tok_slow' })).toMatchObject({
    status: 'pending',
  });
  await (await phoneOf(parent)).hasCredits(120);
});

test('a payment whose answer was lost is made once by "Try again"', async ({ agency, phoneOf }) => {
  const phone = await phoneOf(await agency.parent());
  await phone.tap('Top up');
  await loseNextAnswer(phone, '/purchases');
  await buyStarterPack(phone);
  await phone.tap('Try again');
  await phone.on('Balance');
  await phone.hasCredits(120);
  expect(agency.cards.charges.size).toBe(1);
});

test('a charge shows by child and subject, is in the statement, and can be reported', async ({ agency, phoneOf }) => {
  const tutor = await agency.tutor();
  const { parent, child } = await agency.family();
  const { id } = await agency.book(parent, { tutor, student: child, start: '2027-02-01T11:00:00Z' });
  await agency.advanceTo('2027-02-01T13:00:00Z');
  await tutor.api.markBooking({ id, status: 'no_show' });
  const phone = await phoneOf(parent);
  await phone.tab('Balance');
  expect(await phone.find('group', 'By child').innerText()).toMatch(/Maya\s+40/);
  expect(await phone.find('group', 'By subject').innerText()).toMatch(/Maths\s+40/);

  expect(await download(phone, 'Download Feb statement')).toContain('Tom Okafor');

  await phone.tap(/No-show charge/);
  await phone.tap('Report a problem');
  await phone.fill({ 'What went wrong?': 'The tutor never came.' });
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap('Send report');
  await phone.sees('A problem was reported. The agency is looking into it.');
});

test('a user downloads all of their data', async ({ agency, phoneOf }) => {
  const parent = await agency.parent();
  const phone = await phoneOf(parent);
  await phone.tap('Settings');
  expect(await download(phone, 'Download my data')).toContain(parent.email);
});

async function download(phone, button) {
  const [file] = await Promise.all([phone.context.waitForEvent('download'), phone.tap(button)]);
  return readFile(await file.path(), 'utf8');
}

import { expect } from 'vitest';
import { to } from '../../server/src/office/links';
import { creditsOf, test, topUp } from '../support/office';

const promotion = {
  name: 'Easter offer',
  price: '1,019.99',
  baseCredits: 1000,
  bonusCredits: 150,
  firstDay: '2027-03-27',
  lastDay: '2027-03-29',
};
const details = {
  name: 'Oak Tutors',
  contact: '020 7946 0000',
  bankDetails: 'Oak Ltd\r\n00-00-00',
  currency: 'GBP',
  timezone: 'Asia/Tokyo',
};
const addPackage = `${to.package('new')}/save`;

test("a promotion is on sale from its first day to the end of its last, on the agency's clock", async ({
  agency,
  admin,
}) => {
  const parent = await agency.parent();
  expect(await admin.submit(addPackage, promotion)).toContain('27 Mar 2027 29 Mar 2027 Scheduled £1,019.99');
  async function onSaleAt(now) {
    agency.clock.set(now);
    return (await parent.api.listPackages()).items.some(
      ({ priceMinor, bonusCredits }) => priceMinor === 101_999 && bonusCredits === 150,
    );
  }
  expect([await onSaleAt('2027-03-26T23:59Z'), await onSaleAt('2027-03-27T00:00Z')]).toEqual([false, true]);
  expect([await onSaleAt('2027-03-29T22:59Z'), await onSaleAt('2027-03-29T23:00Z')]).toEqual([true, false]);
});

test('a package with a doubtful price, no credits or backward dates is refused', async ({ admin }) => {
  const prices = ['0', '-5', '10,50', '1.200', '9.999', 'free', '99999999999'].map((price) => ({ price }));
  for (const change of [...prices, { baseCredits: 0 }, { lastDay: '2027-03-26' }]) {
    const { status, html } = await admin.post(addPackage, { ...promotion, ...change });
    expect([change, status]).toEqual([change, 400]);
    expect(html).toMatch(new RegExp(`name="${Object.keys(change)[0]}"[^>]*aria-invalid`));
  }
});

test('changing or ending a package leaves a started purchase as it was', async ({ agency, admin }) => {
  const parent = await agency.parent();
  const { id, packageId } = await topUp(parent);
  await admin.submit(`${to.package(packageId)}/end`);
  await admin.submit(`${to.package(packageId)}/save`, { ...promotion, firstDay: '2027-01-01', lastDay: '2027-02-01' });
  expect((await parent.api.listPackages()).items.map(({ name }) => name)).toEqual(['Single lesson', 'Term pack']);
  await admin.submit(`${to.purchase(id)}/confirm`);
  expect(await creditsOf(parent)).toBe(120);
});

test('the details and the lists reach the app', async ({ agency, admin }) => {
  const { api } = await agency.parent();
  await admin.submit(`${to.agency}/save`, details);
  await admin.submit(`${to.lists}/save`, { subjects: ' Latin \r\n\r\nArt\r\nLatin', levels: 'Year 7' });
  expect(await api.getAgency()).toMatchObject({ name: 'Oak Tutors', bankDetails: 'Oak Ltd\n00-00-00' });
  expect(await api.getCatalog()).toEqual({ subjects: ['Latin', 'Art'], levels: ['Year 7'] });
  expect(await admin.read(to.audit)).toContain('with new bank details');
});

test('the currency changes only once no package is priced in the old one', async ({ agency, admin }) => {
  const { api } = await agency.parent();
  const inYen = { ...details, currency: 'JPY' };
  expect((await admin.post(`${to.agency}/save`, inYen)).text).toContain('End the packages');
  for (const { id } of (await api.listPackages()).items) await admin.submit(`${to.package(id)}/end`);
  await admin.submit(`${to.agency}/save`, inYen);
  expect(await admin.read(to.today)).toContain('Add a package');
  await admin.submit(addPackage, { ...promotion, price: '15000', firstDay: '2027-02-01' });
  expect((await api.listPackages()).items).toMatchObject([{ priceMinor: 15_000, currency: 'JPY' }]);
});

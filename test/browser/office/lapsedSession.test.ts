import { expect } from 'vitest';
import { logins, testPassword } from '../../../dev/logins';
import { seedAdministrator } from '../../../dev/seed/office';
import { to } from '../../../server/src/office/links';
import { creditsOf, OfficeClient } from '../../support/office';
import { axeViolations } from '../support/axe';
import { test } from '../support/test';
import { openOffice } from './officeBrowser';

const Reason = 'Goodwill & thanks\nfor waiting';
const signIn = { Email: logins.administrator.email, Password: testPassword };

async function halfWayThroughAnAdjustment(agency, browser) {
  await seedAdministrator(agency);
  const parent = await agency.parent();
  const office = await openOffice(browser, agency.url);
  await office.page.goto(to.person(parent.id));
  await office.page.getByText('Post an adjustment').click();
  await office.fill({ Credits: '25', Reason });

  async function expectKeptAndNotDone() {
    expect(await office.page.getByLabel('Reason').inputValue()).toBe(Reason);
    expect(await creditsOf(parent)).toBe(0);
    await office.press('Post adjustment');
    await office.sees('Added 25 credits');
    expect(await creditsOf(parent)).toBe(25);
  }
  return { ...office, parent, expectKeptAndNotDone };
}

test('a form sent after its session lapsed is waiting, as typed, after signing in', async ({ agency, browser }) => {
  const { page, press, fill, sees, expectKeptAndNotDone } = await halfWayThroughAnAdjustment(agency, browser);
  agency.clock.set('2027-02-02T09:00:00Z');
  await press('Post adjustment');
  await sees('what you typed will be waiting');
  expect(await axeViolations(page)).toEqual([]);
  await fill({ ...signIn, Password: 'a slip of the hand' });
  await press('Sign in');
  await fill(signIn);
  await press('Sign in');
  await sees('nothing was changed');
  await expectKeptAndNotDone();
});

test('a form from before signing in again is kept, but one from another site is not', async ({ agency, browser }) => {
  const { page, parent, press, sees, expectKeptAndNotDone } = await halfWayThroughAnAdjustment(agency, browser);
  const elsewhere = new OfficeClient(agency.url, { origin: 'https://elsewhere.example.com' });
  await elsewhere.signIn();
  const [cookie] = await page.context().cookies();
  await page.context().addCookies([{ ...cookie, value: elsewhere.cookie.split('=')[1] }]);
  await press('Post adjustment');
  await sees('That form was out of date');
  await expectKeptAndNotDone();

  const { status, html } = await elsewhere.post(`${to.person(parent.id)}/adjust`, { csrf: '', reason: 'Planted' });
  expect([status, html.includes('Planted')]).toEqual([403, false]);
});

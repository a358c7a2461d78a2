import { text } from 'node:stream/consumers';
import { limits } from '@chalkhour/contract';
import { expect } from 'vitest';
import { seedAdministrator } from '../../../dev/seed/office';
import { creditsOf, statementOf, topUp } from '../../support/office';
import { test } from '../support/test';
import { openOffice } from './officeBrowser';

test('the administrator closes February, in a browser that runs no script', async ({ agency, browser }) => {
  await seedAdministrator(agency);
  const [tutor, { parent, child }] = await Promise.all([agency.tutor(), agency.family()]);
  const elena = await agency.parent({ name: 'Elena Petrova' });
  const book = (day) => agency.book(parent, { tutor, student: child, start: `2027-02-${day}T16:00:00Z` });
  await book('09');
  const { id } = await book('16');
  agency.clock.set('2027-02-28T10:00Z');
  await tutor.api.markBooking({ id, status: 'held' });
  await parent.api.reportProblem({ id, text: 'Nobody came.' });
  const { paymentRef } = await topUp(parent);

  const { page, complaints, press, follow, fill, sees, upload } = await openOffice(browser, agency.url, {
    javaScriptEnabled: false,
  });

  await upload('a'.repeat(limits.uploadBytes * 2));
  await sees('A statement can be 10 MB at most');
  await upload(
    statementOf([`RAMAN ${paymentRef}`, '100.00', '11/02/2027'], ['E PETROVA LESSONS', '400.00', '12/02/2027']),
  );
  await page.getByLabel('11 February 2027').check();
  await press('Read it this way');
  await press('Import and credit 1 transfer');
  await follow('1 transfer to match');
  await follow(/^Match$/);
  await fill({ 'Name or email': 'petrova' });
  await press('Search');
  await follow('Choose');
  await fill({ Reason: 'Paid without a reference' });
  await press('Credit £400.00');
  await sees('Credited £400.00 as 490 credits');

  await follow('Today');
  await follow('1 lesson left unmarked');
  await follow('GCSE Maths');
  await page.getByLabel('It was held').check();
  await fill({ Reason: 'Tom confirmed by phone' });
  await press('Settle lesson');
  await follow('Problems');
  await follow(/^Answer$/);
  await sees('Nobody came.');
  await fill({ Reason: 'Tom was ill. We are sorry.' });
  await press('Refund 40 credits');
  await sees('Refunded 40 credits');

  await follow('Reports');
  const [download] = await Promise.all([page.waitForEvent('download'), follow('Payroll for February 2027')]);
  expect(download.suggestedFilename()).toBe('payroll-2027-02.csv');
  expect(await text(await download.createReadStream())).toContain(`"Tom Okafor","${tutor.email}",2,1,60,40,`);

  await follow('Today');
  await sees('Nothing is waiting');
  await press('Sign out');
  await sees('Back office');
  expect([await creditsOf(parent), await creditsOf(elena), complaints]).toEqual([
    200,
    490,
    [expect.stringContaining('413')],
  ]);
});

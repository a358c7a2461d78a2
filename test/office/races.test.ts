import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { testPassword } from '../../dev/logins';
import { createAdministrator } from '../../server/src/office/access/administrators';
import { to } from '../../server/src/office/links';
import { creditsOf, signedInTo, statementOf, test as officeTest, topUp, transfersOf } from '../support/office';

const ROUNDS = 12;

// One administrator's forms take turns, so a real race needs several.
const test = officeTest.extend({
  async colleagues({ agency }, run) {
    const hire = async (email) => {
      await createAdministrator(agency.services, email, 'A colleague', testPassword);
      return signedInTo(agency, email);
    };
    await run(await Promise.all(['second@example.com', 'third@example.com'].map(hire)));
  },
});

const statuses = async (...posts) => (await Promise.all(posts)).map(({ status }) => status);

test('a confirmation by hand and two imports credit a transfer once', async ({ agency, admin, colleagues }) => {
  const parent = await agency.parent();
  for (let round = 1; round <= ROUNDS; round++) {
    const purchase = await topUp(parent);
    const previews = await Promise.all(
      colleagues.map((colleague) => colleague.upload(statementOf(purchase.paymentRef))),
    );
    const [confirmed, ...imported] = await statuses(
      sleep(round * 3).then(() => admin.post(`${to.purchase(purchase.id)}/confirm`)),
      ...colleagues.map((colleague, index) => colleague.post(`${previews[index]}/import`)),
    );
    expect([303, 409]).toContain(confirmed);
    expect(imported).toEqual([303, 303]);
    expect(await creditsOf(parent)).toBe(120 * round);
  }
  expect(await transfersOf(agency)).toMatchObject(
    Array(ROUNDS).fill({ status: expect.stringMatching(/credited|attached/) }),
  );
});

test('a payer who gives up as the statement comes either has the credits or leaves the money waiting', async ({
  agency,
  admin,
}) => {
  for (let round = 0; round < ROUNDS; round++) {
    const parent = await agency.parent();
    const purchase = await topUp(parent);
    const preview = await admin.upload(statementOf(purchase.paymentRef));
    const [gaveUp] = await Promise.allSettled([
      sleep(round * 3).then(() => parent.api.abandonPurchase(purchase)),
      admin.post(`${preview}/import`),
    ]);
    const outcome = [(await transfersOf(agency))[round].status, await creditsOf(parent)];
    expect(outcome).toEqual(gaveUp.status === 'fulfilled' ? ['waiting', 0] : ['credited', 120]);
  }
});

test('one waiting transfer goes to one family', async ({ agency, admin, colleagues: [second, third] }) => {
  const [one, another] = [await agency.parent(), await agency.parent()];
  await admin.import(statementOf(...Array(ROUNDS).fill('No reference')));
  for (const { id } of await transfersOf(agency)) {
    const purchaseId = (await topUp(one)).id;
    const credit = (by, { id: payerId }) =>
      by.post(`${to.transfer(id)}/credit`, { payerId, baseCredits: 120, reason: 'Theirs' });
    const answers = await statuses(
      credit(admin, one),
      credit(second, another),
      third.post(`${to.transfer(id)}/pay`, { purchaseId }),
    );
    expect(answers.sort()).toEqual([303, 409, 409]);
  }
  expect((await creditsOf(one)) + (await creditsOf(another))).toBe(120 * ROUNDS);
});

test('a form sent many times posts once, and is refused if it has changed meanwhile', async ({ agency, admin }) => {
  const parent = await agency.parent();
  const form = { key: randomUUID(), direction: 'add', credits: 50, reason: 'Opening balance' };
  const send = (changes = {}) => admin.post(to.person(parent.id, 'adjust'), { ...form, ...changes });
  expect(await statuses(send(), send(), send(), send())).toEqual([303, 303, 303, 303]);
  expect(await send({ credits: 60 })).toMatchObject({
    status: 409,
    text: expect.stringContaining('“Added 50 credits”'),
  });
  expect(await creditsOf(parent)).toBe(50);
  expect(await agency.sql('select did from audit_log')).toEqual([{ did: 'Added 50 credits' }]);
});

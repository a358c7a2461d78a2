import { expect } from 'vitest';
import { buyStarterPack, chooseLesson, eventually, test } from '../support/test';

const lessonRows = (phone) => phone.page.getByRole('button', { name: /60 min/ });

test('1. Sign up', async ({ phoneOf }) => {
  const phone = await phoneOf();
  await phone.tap('Create account');
  await phone.pick(/^Parent/);
  await phone.fill({ Name: 'Priya Raman', Email: 'priya@example.com', Password: 'a long password' });
  await phone.tap('Create account');
  await phone.on('Hello, Priya');

  await phone.tab('Balance');
  await phone.hasCredits(0);
  await phone.sees('0 credits – Top up');
  expect(await phone.text(/^[+−]\d+$/).count()).toBe(0);
});

test('2. Bonus purchase', async ({ agency, phoneOf }) => {
  const phone = await phoneOf(await agency.parent());
  await phone.tab('Balance');
  await phone.tap('Top up');
  await phone.sees('+20 bonus');
  await buyStarterPack(phone);

  await phone.on('Balance');
  await phone.hasCredits(120);
  expect(await phone.find('button', /^Purchase Starter/).innerText()).toContain('+100');
  expect(await phone.find('button', /^Bonus credits/).innerText()).toContain('+20');
});

test('3. Declined card', async ({ agency, phoneOf }) => {
  const parent = await agency.parent();
  const phone = await phoneOf(parent);
  await phone.tap('Top up');
  await buyStarterPack(phone, 'tok_declined');
  await phone.sees('Your card was declined. You have not been charged.');

  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tab('Balance');
  await phone.hasCredits(0);
  await phone.tap('Purchases');
  await phone.sees('Failed');
  expect((await parent.api.listPurchases()).items).toMatchObject([{ status: 'failed' }]);
});

test('4. Linking', async ({ agency, phoneOf }) => {
  const childPhone = await phoneOf(await agency.student());
  await childPhone.tap('Settings');
  await childPhone.tap('Get a link code');
  const code = await childPhone.text(/^[A-Z0-9]{6}$/).innerText();

  async function enterCode(parent) {
    const phone = await phoneOf(parent);
    await phone.tab('Children');
    await phone.sees('Link your first child');
    await phone.tap('Link child');
    await phone.fill({ 'Link code': code.toLowerCase() });
    await phone.tap('Link child');
    return phone;
  }

  await (await enterCode(await agency.parent())).sees('Maya', 'Only you book and cancel for Maya.');
  const other = await agency.parent({ name: 'Sam Reed' });
  expect(await (await enterCode(other)).page.getByRole('alert').innerText()).toMatch(/code/);
  expect((await other.api.listChildren()).items).toEqual([]);
});

test('5. Filtering', async ({ agency, phoneOf }) => {
  await agency.tutor();
  await agency.tutor({ name: 'Hana Lind', subjects: ['English'] });
  const phone = await phoneOf(await agency.parent());
  await phone.tab('Find Tutor');
  await phone.sees('2 tutors match', 'Hana Lind');

  await phone.pick('Maths');
  await phone.pick('GCSE');
  await phone.sees('1 tutor matches', 'Tom Okafor');
  expect(await phone.text('Hana Lind').count()).toBe(0);

  await phone.pick('KS2');
  await phone.sees('No tutors match; widen filters');
});

test('6. Parent booking with delegation off', async ({ agency, phoneOf }) => {
  const tutor = await agency.tutor();
  const { parent, child } = await agency.family();
  const phone = await phoneOf(parent);
  await chooseLesson(phone, 'Wednesday 3 February', '17:00');
  await phone.sees('−40', '80 credits');
  await phone.tap('Confirm booking');

  await phone.on('Schedule');
  await phone.sees('Wednesday 3 February', 'Maths · Maya');
  await phone.tab('Balance');
  await phone.hasCredits(80);
  await phone.sees(/^40 held/);

  for (const other of [child, tutor]) {
    const theirs = await phoneOf(other);
    await theirs.tab('Schedule');
    await theirs.sees('Wednesday 3 February');
    expect(await lessonRows(theirs).innerText()).toContain('17:00');
  }
});

test('7. Delegation', async ({ agency, phoneOf }) => {
  await agency.tutor();
  const { parent, child } = await agency.family();
  const phone = await phoneOf(child);
  await phone.tab('Find Tutor');
  await phone.tap(/Tom Okafor/);
  await phone.pick('17:00');
  await phone.sees((await child.api.getMe()).whyNotBook);
  expect(await phone.find('button', /^Book /).isDisabled()).toBe(true);

  const parentPhone = await phoneOf(parent);
  await parentPhone.tab('Children');
  await parentPhone.pick('Child manages');
  await parentPhone.sees('Maya books and cancels with your credits.');

  await phone.tap('Back');
  await chooseLesson(phone, 'Wednesday 3 February', '17:00');
  await phone.tap('Confirm booking');
  await phone.on('Schedule');
  expect(await parent.api.getWallet()).toEqual({ available: 80, held: 40 });
});

test('8. Late cancel', async ({ agency, phoneOf }) => {
  const { parent, child } = await agency.family();
  await agency.book(parent, { tutor: await agency.tutor(), student: child, start: '2027-02-01T11:00:00Z' });
  const phone = await phoneOf(parent);
  await phone.tap(/Maths · Maya/);
  await phone.tap('Cancel lesson Costs 40 credits');
  await phone.tap('Cancel and pay 40 credits');
  await phone.sees('Cancelled', 'Charged');

  await phone.tap('Back');
  await phone.tab('Balance');
  await phone.sees(/^Late cancellation charge/, '−40', /^0 held/);
  expect(await parent.api.getWallet()).toEqual({ available: 80, held: 0 });
});

test('9. Series', async ({ agency, phoneOf }) => {
  await agency.tutor();
  const { parent } = await agency.family({ credits: 400 });
  const phone = await phoneOf(parent);
  await chooseLesson(phone, 'Tuesday 9 February', '17:00', { weekly: true });
  await phone.tap('Confirm 4 lessons');
  await phone.sees('Tuesday 9 February', 'Tuesday 16 February', 'Tuesday 23 February', 'Tuesday 2 March');
  expect(await lessonRows(phone).count()).toBe(4);

  await agency.advanceTo('2027-02-08T09:00:00Z');
  await phone.tab('Home');
  await phone.tab('Schedule');
  await phone.sees('Tuesday 9 March');
  expect(await lessonRows(phone).count()).toBe(5);
});

test('10. Double booking', async ({ agency, phoneOf }) => {
  await agency.tutor();
  const students = [await agency.student({ credits: 120 }), await agency.student({ name: 'Jonah', credits: 120 })];
  const phones = await Promise.all(students.map((student) => phoneOf(student)));
  await Promise.all(phones.map((phone) => chooseLesson(phone, 'Wednesday 3 February', '17:00')));
  await Promise.all(phones.map((phone) => phone.tap('Confirm booking')));
  await Promise.all(phones.map((phone) => phone.on(/^(Schedule|Tutor)$/)));

  const wallets = await Promise.all(students.map(({ api }) => api.getWallet()));
  expect(wallets).toEqual(
    expect.arrayContaining([
      { available: 80, held: 40 },
      { available: 120, held: 0 },
    ]),
  );
  const loser = phones[wallets.findIndex(({ held }) => held === 0)];
  await loser.sees(/^Slot no longer available/, '18:00');
  await loser.seesNo('17:00');
});

test('11. Follow-up note', async ({ agency, phoneOf }) => {
  const tutor = await agency.tutor();
  const { parent, child } = await agency.family();
  await agency.book(parent, { tutor, student: child, start: '2027-02-01T11:00:00Z' });
  await agency.advanceTo('2027-02-01T12:30:00Z');
  const phone = await phoneOf(parent);
  await phone.tap('Settings');
  await phone.tap(/^Email notes/, 'switch');
  await eventually(async () => (await parent.api.getMe()).emailNotes).toBe(true);

  const tutorPhone = await phoneOf(tutor);
  await tutorPhone.tap('Mark as held');
  await tutorPhone.tap('Write note');
  await tutorPhone.fill({ 'How the lesson went': 'Factorising is solid now.', Homework: 'Exercise 4B' });
  await tutorPhone.tap('Publish note');
  await tutorPhone.on('Hello, Tom');

  await phone.tap('Back');
  await phone.tap(/Factorising/);
  await phone.on('Follow-up note');
  await phone.sees('Factorising is solid now.', 'Exercise 4B');
  await agency.runJobs();
  expect(agency.mailbox.received).toMatchObject([
    { to: parent.email, text: expect.stringContaining('Factorising is solid now.') },
  ]);
});

test('12. Offline', async ({ agency, phoneOf }) => {
  const { parent, child } = await agency.family();
  await agency.book(parent, { tutor: await agency.tutor(), student: child, start: '2027-02-03T17:00:00Z' });
  const phone = await phoneOf(parent);
  await phone.tab('Find Tutor');
  await phone.tap(/Next free/);
  await phone.on('Tutor');
  await phone.tap('Back');

  await phone.context.setOffline(true);
  await phone.tab('Schedule');
  await phone.sees(/^Offline · last updated today 09:0\d$/, 'Wednesday 3 February', 'Maths · Maya');

  await phone.tab('Find Tutor');
  await phone.tap(/Next free/);
  await phone.pick('18:00');
  await phone.sees('You’re offline. This needs a connection.');
  expect(await phone.find('button', /^Book /).isDisabled()).toBe(true);
});

import { expect } from 'vitest';
import { deviceHolds } from '../support/deviceStorage';
import { chooseLesson, eventually, test } from '../support/test';

test('a young child is added, shared with the other parent, and later given a login', async ({ agency, phoneOf }) => {
  const phone = await phoneOf(await agency.parent());
  await phone.tap('Link or add a child');
  await phone.tap('Add a child who has no email');
  await phone.fill({ 'Child’s name': 'Leo' });
  await phone.tap('Add child');
  await phone.sees('Choose a level');
  await phone.pick('KS2');
  await phone.tap('Add child');
  await phone.tap('More about Leo');
  await phone.sees('Delete child’s account');
  expect(await phone.text('Unlink').count()).toBe(0);

  await phone.tap('Invite the other parent');
  await phone.tap('Get a link code');
  const other = await agency.parent({ name: 'Sam Reed' });
  await other.api.linkChild({ linkCode: await phone.text(/^[A-Z0-9]{6}$/).innerText() });
  await phone.tap('Done');

  await phone.tap('Give a login');
  await phone.fill({ 'Child’s email': 'leo@example.com', 'Child’s password': 'a long password' });
  await phone.tap('Create login');
  await phone.sees('Unlink', 'Monthly limit');
  await (await phoneOf({ email: 'leo@example.com', password: 'a long password' })).on('Hello, Leo');
});

test('a delegated child sees their monthly limit and is held to it', async ({ agency, phoneOf }) => {
  await agency.tutor();
  const { parent, child } = await agency.family({ delegated: true });
  const phone = await phoneOf(parent);
  await phone.tab('Children');
  await phone.tap('More about Maya');
  await phone.tap(/^Monthly limit/);
  await phone.fill({ 'Credits a month': '30' });
  await phone.tap('Save');
  await phone.sees('30 credits a month');

  const childPhone = await phoneOf(child);
  await childPhone.tab('Balance');
  await childPhone.sees('0 used this month, 30 left');
  await chooseLesson(childPhone, 'Wednesday 3 February', '17:00');
  await childPhone.sees(/limit/);
  expect(await childPhone.find('button', 'Confirm booking').isDisabled()).toBe(true);
});

test('unlinking says what it undoes, and leaves nothing of the child on the device', async ({ agency, phoneOf }) => {
  const { parent, child } = await agency.family();
  await agency.book(parent, { tutor: await agency.tutor(), student: child, start: '2027-02-03T17:00:00Z' });
  const phone = await phoneOf(parent);
  await eventually(() => deviceHolds(phone.page, child.id)).toBe(true);
  await phone.tab('Children');
  await phone.tap('More about Maya');
  await phone.tap('Unlink');
  await phone.sees(/^This cancels 1 lesson and releases 40 credits/);
  await phone.tap('Unlink');
  await phone.sees('Link your first child');
  await phone.tab('Schedule');
  await phone.sees('No lessons yet – Find a tutor');
  await eventually(() => deviceHolds(phone.page, child.id)).toBe(false);
});

test('a student opens a note’s link and ticks off homework, which parent and tutor see', async ({
  agency,
  phoneOf,
}) => {
  const tutor = await agency.tutor();
  const { parent, child } = await agency.family();
  const { id } = await agency.book(parent, { tutor, student: child, start: '2027-02-01T11:00:00Z' });
  await agency.advanceTo('2027-02-01T13:00:00Z');
  await tutor.api.markBooking({ id, status: 'held' });
  const link = `${agency.url}/health`;
  await tutor.api.saveNote({ id, text: `Read ${link}, and ring tel:123 if <b>stuck</b>.`, homework: 'Exercise 4B' });

  const phone = await phoneOf(child);
  await phone.tap('Notes');
  await phone.tap(/Homework: Exercise 4B/);
  await phone.sees(/if <b>stuck<\/b>\.$/);
  await phone.tap('Homework done', 'checkbox');
  await phone.sees('Done');
  expect(await phone.page.getByRole('link').allInnerTexts()).toEqual([link]);
  const [opened] = await Promise.all([phone.context.waitForEvent('page'), phone.tap(link, 'link')]);
  await opened.waitForURL(link);

  await (await phoneOf(parent)).sees('Homework done');
  const tutorPhone = await phoneOf(tutor);
  await tutorPhone.tab('Students');
  await tutorPhone.tap(/^Maya/);
  await tutorPhone.sees('Attended', 'Homework done');
});

test('a child’s messages with a tutor are open to the parent, and the screen says so', async ({ agency, phoneOf }) => {
  const tutor = await agency.tutor();
  const { parent, child } = await agency.family();
  const { threadId } = await agency.book(parent, { tutor, student: child, start: '2027-02-03T17:00:00Z' });
  const childPhone = await phoneOf(child);
  await childPhone.tap(/Confirmed/);
  await childPhone.tap('Message Tom');
  await childPhone.sees('Priya and the agency can read this conversation.');
  await childPhone.fill({ Message: 'Can we do surds?' });
  await childPhone.tap('Send');
  await childPhone.sees(/^You · today/);

  const phone = await phoneOf(parent);
  await phone.tap(/^Inbox/);
  await phone.pick('Messages (1)');
  await phone.tap(/Can we do surds/);
  await phone.fill({ Message: 'And the mock paper, please.' });
  await phone.tap('Send');
  await childPhone.sees('And the mock paper, please.');
  await eventually(() => phone.find('textbox', 'Message').inputValue()).toBe('');
  await eventually(() => parent.api.getThread({ id: threadId })).toMatchObject({ unread: false });
});

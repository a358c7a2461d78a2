import { expect } from 'vitest';
import { apiClient } from '../../../dev/client';
import { cutApi, eventually, loseNextAnswer, test } from '../support/test';

test('a new tutor is led through a profile and hours to waiting for approval', async ({ agency, phoneOf }) => {
  const login = { email: 'nadia@example.com', password: 'a long password' };
  const phone = await phoneOf();
  await phone.tap('Create account');
  await phone.pick(/^Tutor/);
  await phone.fill({ Name: 'Nadia Karim', Email: login.email, Password: login.password });
  await phone.tap('Create account');

  await phone.tap(/^Fill in your profile/);
  await phone.fill({ 'Credits per hour': '42.5' });
  await phone.tap('Save profile');
  await phone.sees('Choose at least one subject', /^Enter a whole number/, 'Teach online or add a venue');
  for (const chip of ['Maths', 'GCSE', 'Online']) await phone.tap(chip, 'checkbox');
  await phone.fill({
    'About you': 'Patient.',
    'Credits per hour': '42',
    'Add a venue': 'Elm Hall',
    'Meeting link': 'meet.example.com/nadia',
  });
  await phone.tap(/^Time zone/);
  await phone.fill({ 'Nearest big city': 'new y' });
  await phone.tap('America/New York');
  await phone.tap('Save profile');

  await phone.tap(/^Set your hours/);
  await phone.tap(/^Monday/);
  await phone.pick(/^Until/);
  await phone.pick('24');
  await phone.tap('Add more hours');
  await phone.tap('Thu', 'checkbox');
  await phone.tap('Save hours');
  await phone.find('button', 'Thursday 09:00–11:00, 16:00–24:00').waitFor();
  await phone.tab('Home');
  await eventually(() => phone.text('Done').count()).toBe(2);

  const api = apiClient(agency.url, (await agency.visitor.signIn(login)).token);
  expect(await api.getTutorProfile()).toMatchObject({
    ratePerHour: 42,
    meetingUrl: 'https://meet.example.com/nadia',
    locations: ['online', 'Elm Hall'],
    timezone: 'America/New_York',
    missing: ['approval'],
  });
});

test('blocking dates keeps their lesson and shows it, and the tutor cancels it at no cost', async ({
  agency,
  phoneOf,
}) => {
  const tutor = await agency.tutor();
  const student = await agency.student({ credits: 40 });
  await agency.book(student, { tutor, start: '2027-02-01T17:00:00Z' });
  const phone = await phoneOf(tutor);
  await phone.tab('Availability');
  await phone.tap('Block dates');
  await phone.tap('Monday 1 February', 'checkbox');
  await phone.tap('Friday 5 February', 'checkbox');
  await phone.tap('Block 1–5 Feb');
  await phone.sees(/^1 booked lesson is outside your hours/);
  expect(await student.api.getWallet()).toEqual({ available: 0, held: 40 });

  await phone.tap(/Maths · Maya/);
  await phone.tap('Cancel lesson Costs the family nothing');
  await phone.tap('Cancel lesson');
  await phone.sees('Released, not charged');
  await phone.tap('Back');
  await phone.tap('Remove 1–5 Feb');
  await eventually(() => tutor.api.getAvailability()).toMatchObject({ blockedDates: [] });
});

test('a holiday’s lessons are cancelled together, and no others, even when an answer is lost', async ({
  agency,
  phoneOf,
}) => {
  const tutor = await agency.tutor();
  const student = await agency.student({ name: 'Sam Khan', credits: 200 });
  for (const day of [1, 2, 3, 4, 8]) await agency.book(student, { tutor, start: `2027-02-0${day}T17:00:00Z` });
  await tutor.api.saveAvailability({ blockedDates: [1, 2, 3, 4].map((day) => `2027-02-0${day}`) });
  const phone = await phoneOf(tutor);
  await phone.tab('Availability');
  await phone.tap('Show all 4');
  await eventually(() => phone.text('Maths · Sam K.').count()).toBe(4);

  await loseNextAnswer(phone, '/bookings/*/cancel');
  await phone.tap('Cancel all 4');
  await phone.sees(/^They are on 1–4 Feb/);
  await phone.tap('Cancel 4 lessons');
  await phone.tap('Try again');
  await phone.seesNo(/outside your hours/);
  expect(await student.api.getWallet()).toEqual({ available: 160, held: 40 });
});

test('extra hours, a minimum notice and a gap are set', async ({ agency, phoneOf }) => {
  const tutor = await agency.tutor({ blocks: [] });
  const phone = await phoneOf(tutor);
  await phone.tab('Availability');
  await phone.tap('Add hours');
  await phone.tap('Saturday 6 February', 'checkbox');
  await phone.pick('10');
  await phone.pick(':30');
  await phone.tap('Add these hours');
  await phone.sees('Sat 6 Feb, 10:30–19:00');
  await phone.pick('12 hours');
  await phone.pick('15 min');
  await eventually(() => tutor.api.getAvailability()).toMatchObject({
    extraHours: [{ date: '2027-02-06', startMin: 630, endMin: 1140 }],
    minNoticeHours: 12,
    gapMin: 15,
  });
});

test('Join opens the tutor’s meeting link', async ({ agency, phoneOf }) => {
  const meetingUrl = `${agency.url}/health`;
  const student = await agency.student({ credits: 40 });
  await agency.book(student, { tutor: await agency.tutor({ meetingUrl }), start: '2027-02-01T10:00:00Z' });
  const phone = await phoneOf(student);
  await phone.tap(/Confirmed/);
  const [opened] = await Promise.all([phone.context.waitForEvent('page'), phone.tap('Join')]);
  await eventually(() => opened.url()).toBe(meetingUrl);
});

test('Home, left open, offers Join from 15 minutes before a lesson until its end', async ({ agency, phoneOf }) => {
  const tutor = await agency.tutor({ meetingUrl: `${agency.url}/health` });
  await agency.book(await agency.student({ credits: 40 }), { tutor, start: '2027-02-01T10:00:00Z' });
  const phone = await phoneOf(tutor);
  expect(await phone.text('Join').count()).toBe(0);
  await phone.context.clock.setSystemTime('2027-02-01T09:45:00Z');
  await phone.sees('Maths · Maya starts at 10:00', 'Join');
  await phone.context.clock.setSystemTime('2027-02-01T10:30:00Z');
  await phone.sees('Maths · Maya started at 10:00');
  await phone.context.clock.setSystemTime('2027-02-01T11:00:00Z');
  await phone.seesNo('Join');
});

async function twoHeldLessons(agency) {
  const tutor = await agency.tutor();
  const student = await agency.student({ credits: 80 });
  const first = await agency.book(student, { tutor, start: '2027-02-01T10:00:00Z' });
  const second = await agency.book(student, { tutor, start: '2027-02-02T10:00:00Z' });
  await agency.advanceTo('2027-02-02T12:00:00Z');
  for (const { id } of [first, second]) await tutor.api.markBooking({ id, status: 'held' });
  await tutor.api.saveNote({ id: first.id, text: 'We began on surds.' });
  return { tutor, id: second.id };
}

test('a draft outlives a lost connection and a closed app, beside the last note', async ({ agency, phoneOf }) => {
  const { tutor, id } = await twoHeldLessons(agency);
  const phone = await phoneOf(tutor);
  await phone.tap('Write note');
  await phone.sees('We began on surds.');

  const reconnect = await cutApi(phone);
  await phone.fill({ 'How the lesson went': 'Surds are done.' });
  await phone.sees('15 of 4,000 characters', 'Draft kept on this device');
  await phone.page.reload();
  await reconnect();
  await phone.sees('Draft saved');
  expect(await phone.find('textbox', 'How the lesson went').inputValue()).toBe('Surds are done.');
  expect((await tutor.api.getBooking({ id })).note).toMatchObject({ status: 'draft', text: 'Surds are done.' });
});

test('an untouched editor takes up a newer draft from another device, and typing is never overwritten', async ({
  agency,
  phoneOf,
}) => {
  const { tutor, id } = await twoHeldLessons(agency);
  const phone = await phoneOf(tutor);
  await tutor.api.saveNote({ id, text: 'Begun on the laptop.', status: 'draft' });
  await phone.tap(/^(Write note|Finish draft)$/);
  const field = phone.find('textbox', 'How the lesson went');
  await eventually(() => field.inputValue()).toBe('Begun on the laptop.');

  await field.fill('Finished on the phone.');
  await tutor.api.saveNote({ id, text: 'The laptop again.', status: 'draft' });
  await eventually(async () => (await tutor.api.getBooking({ id })).note.text).toBe('Finished on the phone.');
});

test('a no-show is confirmed first, and counts in Earnings', async ({ agency, phoneOf }) => {
  const tutor = await agency.tutor();
  await agency.book(await agency.student({ credits: 40 }), { tutor, start: '2027-02-01T10:00:00Z' });
  await agency.advanceTo('2027-02-01T12:00:00Z');
  const phone = await phoneOf(tutor);
  await phone.tap('No-show');
  await phone.tap('Mark as no-show');
  await phone.sees('Write note');
  await phone.tab('Earnings');
  expect(await phone.find('radio', 'February 2027: 40 credits').isChecked()).toBe(true);
});

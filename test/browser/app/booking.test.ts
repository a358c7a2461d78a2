import { expect } from 'vitest';
import { hours } from '../../support/agency';
import { buyStarterPack, chooseLesson, eventually, loseNextAnswer, test } from '../support/test';

const WEDNESDAY = '2027-02-03T17:00:00.000Z';
const liveStarts = async ({ api }) =>
  (await api.listBookings()).items
    .filter(({ status }) => status !== 'cancelled')
    .map(({ start }) => start.slice(5, 16));

async function booked(agency, { credits = 400, ...lesson } = {}) {
  const tutor = await agency.tutor();
  const { parent, child } = await agency.family({ credits });
  return {
    tutor,
    parent,
    child,
    lesson: await agency.book(parent, { tutor, student: child, start: WEDNESDAY, ...lesson }),
  };
}

const openNextLesson = (phone) =>
  phone.page
    .getByRole('button', { name: /Maths · Maya/ })
    .first()
    .click();

test('dates and a time of day narrow the search, and the tutor opens on them', async ({ agency, phoneOf }) => {
  await agency.tutor();
  await agency.tutor({ name: 'Hana Lind', blocks: hours(9, 12) });
  const phone = await phoneOf(await agency.student());
  await phone.tab('Find Tutor');
  await phone.tap(/^Dates/);
  await phone.tap('Monday 22 February', 'checkbox');
  await phone.tap('Friday 26 February', 'checkbox');
  await phone.tap('Show tutors');
  await phone.tap(/^Time of day/);
  await phone.pick('17');
  await phone.tap('Show tutors');

  await phone.sees('22–26 Feb', '17:00–19:00', '1 tutor matches');
  await phone.tap(/Next free: Mon 22 Feb 17:00/);
  expect(await phone.find('radio', 'Monday 22 February').isChecked()).toBe(true);
});

test('a new parent adds a child and tops up without leaving the booking', async ({ agency, phoneOf }) => {
  await agency.tutor({ locations: ['online', 'Elm Hall'] });
  const parent = await agency.parent();
  const phone = await phoneOf(parent);
  await phone.tab('Find Tutor');
  await phone.tap(/Next free/);
  await phone.tap('Add a child who has no email');
  await phone.fill({ 'Child’s name': 'Leo' });
  await phone.pick('GCSE');
  await phone.tap('Add child');
  await phone.tap(/^Lesson:/);
  await phone.pick('Elm Hall');
  await phone.pick('45 min');
  await phone.tap('Done');
  await phone.pick('17:00');
  await phone.tap(/^Book /);

  await phone.sees('This lesson needs 30 credits more.');
  await phone.tap('Top up');
  await buyStarterPack(phone);
  await phone.sees('GCSE Maths for Leo', '90 credits');
  await phone.tap('Confirm booking');
  await phone.on('Schedule');
  expect((await parent.api.listBookings()).items).toMatchObject([
    { studentName: 'Leo', location: 'Elm Hall', durationMin: 45 },
  ]);
});

test('someone in another zone books in their own time and habit', async ({ agency, phoneOf }) => {
  await agency.tutor();
  const student = await agency.student({ credits: 40 });
  const phone = await phoneOf(student, { timezoneId: 'America/New_York', locale: 'en-US' });
  await chooseLesson(phone, 'Wednesday 3 February', '12:00pm');
  await phone.tap('Confirm booking');
  await phone.on('Schedule');
  expect(await liveStarts(student)).toEqual(['02-03T17:00']);
  expect((await student.api.getMe()).timezone).toBe('America/New_York');
});

test('a booking whose answer was lost is made once by "Try again"', async ({ agency, phoneOf }) => {
  await agency.tutor();
  const student = await agency.student({ credits: 40 });
  const phone = await phoneOf(student);
  await chooseLesson(phone, 'Wednesday 3 February', '17:00');
  await loseNextAnswer(phone, '/bookings');
  const requoted = phone.page.waitForResponse('/bookings/quote');
  await phone.tap('Confirm booking');
  await requoted;
  await phone.tap('Try again');
  await phone.on('Schedule');
  expect(await student.api.getWallet()).toEqual({ available: 0, held: 40 });
});

test('a lesson can be booked by keyboard alone', async ({ agency, phoneOf }) => {
  await agency.tutor({ blocks: hours(16, 19) });
  const { parent } = await agency.family({ credits: 400 });
  const phone = await phoneOf(parent);

  async function press(role, name, key = 'Enter') {
    const control = phone.find(role, name);
    for (let tabs = 0; !(await control.evaluate((element) => element === document.activeElement)); tabs++) {
      expect(tabs).toBeLessThan(60);
      await phone.page.keyboard.press('Tab');
    }
    await phone.page.keyboard.press(key);
  }

  await press('tab', 'Find Tutor');
  await press('radio', 'Maths', 'Space');
  await press('button', /Next free/);
  await press('button', /^Lesson:/);
  await press('radio', '45 min');
  await phone.page.keyboard.press('Escape');
  await press('radio', 'Wednesday 3 February', 'Space');
  await press('radio', '17:00', 'Space');
  await press('switch', /^Repeat weekly/, 'Space');
  await press('button', /^Book /);
  await press('button', 'Confirm 4 lessons');
  await phone.on('Schedule');
  expect(await parent.api.getWallet()).toEqual({ available: 280, held: 120 });
});

test('Book again takes two taps', async ({ agency, phoneOf }) => {
  const { parent } = await booked(agency);
  await agency.advanceTo('2027-02-04T09:00:00Z');
  const phone = await phoneOf(parent);
  await phone.tap('Book again');
  await phone.tap('Confirm booking');
  await phone.on('Schedule');
  expect(await liveStarts(parent)).toEqual(['02-10T17:00']);
});

test('a lesson moves onto part of its own time, keeping one hold', async ({ agency, phoneOf }) => {
  const { parent } = await booked(agency);
  const phone = await phoneOf(parent);
  await openNextLesson(phone);
  await phone.tap('Move lesson');
  await phone.pick('17:30');
  await phone.tap('Move to Wed 3 Feb, 17:30');
  await phone.sees('17:30–18:30 · 60 min');
  expect(await parent.api.getWallet()).toEqual({ available: 360, held: 40 });
});

test('a tutor proposes a time and the parent accepts it', async ({ agency, phoneOf }) => {
  const { tutor, parent } = await booked(agency);
  const tutorPhone = await phoneOf(tutor);
  await openNextLesson(tutorPhone);
  await tutorPhone.tap('Propose a new time');
  await tutorPhone.pick('Thursday 4 February');
  await tutorPhone.pick('16:00');
  await tutorPhone.tap('Propose Thu 4 Feb, 16:00');
  await tutorPhone.sees('You proposed a new time');

  const phone = await phoneOf(parent);
  await phone.tap('Review');
  await phone.tap('Accept');
  await phone.sees('Thursday 4 February');
  expect(await liveStarts(parent)).toEqual(['02-04T16:00']);
});

test('a week is skipped, the weekly time changed, and the series ended', async ({ agency, phoneOf }) => {
  const { parent } = await booked(agency, { repeatWeekly: true });
  const phone = await phoneOf(parent);
  await openNextLesson(phone);
  await phone.tap('Skip this week Free');
  await phone.tap('Skip this week');
  await phone.sees('Released, not charged');
  expect(await liveStarts(parent)).toEqual(['02-10T17:00', '02-17T17:00', '02-24T17:00']);

  await phone.tap('Back');
  await phone.tap(/17 Feb/);
  await phone.tap(/^Change weekly time/);
  await phone.pick('Thursday 18 February');
  await phone.pick('16:00');
  await phone.tap('Review Thursdays at 16:00');
  await phone.tap(/^Change and book/);
  await phone.on('Schedule');
  expect((await liveStarts(parent)).slice(0, 3)).toEqual(['02-10T17:00', '02-18T16:00', '02-25T16:00']);

  await phone.tap('Weekly slots');
  await phone.sees('Thursdays at 16:00');
  await phone.tap('End series');
  await phone.on('End this weekly series?');
  await phone.tap('End series');
  await phone.sees('No weekly slots');
  expect(await liveStarts(parent)).not.toContain('02-18T16:00');
});

test('a holiday is called off in one go, and one of its weeks brought back', async ({ agency, phoneOf }) => {
  const { parent } = await booked(agency, { repeatWeekly: true });
  const phone = await phoneOf(parent);
  await phone.tab('Schedule');
  await phone.tap('Take a break');
  await phone.tap('Monday 15 February', 'checkbox');
  await phone.tap('Review Mon 15 Feb');
  await phone.sees('There is nothing to call off on these days.');
  await phone.tap('Change the dates');
  await phone.tap('Later month');
  await phone.tap('Sunday 7 March', 'checkbox');
  await phone.tap('Review 15 Feb – 7 Mar');
  await phone.sees('Wed 3 Mar, 17:00', 'This costs nothing, and releases 80 credits.');
  await phone.tap('Call off 3 lessons');
  await phone.sees('Break planned');
  expect(await liveStarts(parent)).toEqual(['02-03T17:00', '02-10T17:00']);

  await phone.tap('Weekly slots');
  await phone.tap('Book for 40 credits: Wed 17 Feb');
  await phone.seesNo('Wed 17 Feb');
  await agency.advanceTo('2027-02-15T20:00:00Z');
  expect(await liveStarts(parent)).toEqual(['02-17T17:00', '03-10T17:00']);
});

test('when credits run out, Home warns, a push says so, and a top-up offers the missed week', async ({
  agency,
  phoneOf,
}) => {
  const { parent } = await booked(agency, { repeatWeekly: true, credits: 160 });
  const phone = await phoneOf();
  const registered = phone.page.waitForResponse('/me/push-token');
  await phone.signIn(parent);
  await registered;
  await phone.sees('Top up by 8 Feb to keep Wednesdays');

  await Promise.all([phone.find('button', 'Open notice').waitFor(), agency.advanceTo('2027-02-08T09:00:00Z')]);
  await phone.tap(/^Inbox/);
  await phone.sees(/^Weekly lesson on .*3 Mar.* could not be booked$/);
  await phone.tap('Mark all read');
  await phone.tap('Back');
  await phone.find('button', 'Inbox').waitFor();
  await phone.tap('Top up');
  await buyStarterPack(phone);
  await phone.tap('Book for 40 credits');
  await phone.hasCredits(80);
  expect(await liveStarts(parent)).toContain('03-03T17:00');
});

test('a series that stopped after two misses is resumed from Home', async ({ agency, phoneOf }) => {
  const { parent } = await booked(agency, { repeatWeekly: true, credits: 160 });
  await agency.advanceTo('2027-02-08T09:00:00Z');
  await agency.advanceTo('2027-02-15T09:00:00Z');
  await agency.grant(parent, 400);
  const phone = await phoneOf(parent);
  await phone.sees('Weekly Maths on Wednesdays is paused');
  await phone.tap('Resume');
  await phone.tap(/^Resume and book/);
  await phone.on('Schedule');
  expect((await parent.api.listSeries()).items).toMatchObject([{ active: true }]);
});

test('a family waits for a full tutor, and the notice opens the booking', async ({ agency, phoneOf }) => {
  const tutor = await agency.tutor({ blocks: hours(17, 18, [3]) });
  const rival = await agency.student({ name: 'Jonah', credits: 160 });
  const lesson = await agency.book(rival, { tutor, start: WEDNESDAY, repeatWeekly: true });
  const { parent } = await agency.family();
  const phone = await phoneOf(parent);
  await phone.tab('Find Tutor');
  await phone.tap('Show 1 fully booked tutor to wait for');
  await phone.tap(/Fully booked/);
  await phone.tap(/^Tell me when this tutor is free/);
  await phone.tap('Wed', 'checkbox');
  await phone.tap('Tell me');
  await phone.sees('Waiting for Tom Okafor');
  await phone.tap('Back');

  await rival.api.skipBooking({ id: lesson.id });
  await agency.runJobs();
  const notice = (await parent.api.listNotices()).items.find(({ kind }) => kind === 'slot_open');
  await phone.tab('Home');
  await phone.tap(/^Inbox, \d unread/);
  await phone.tap(new RegExp(`^${notice.title}`));
  await phone.tap('Book Wed 3 Feb, 17:00');
  await phone.tap('Confirm booking');
  await eventually(() => liveStarts(parent)).toEqual(['02-03T17:00']);
});

test('the browser’s back and forward buttons follow the screens, and a reload stays put', async ({
  agency,
  phoneOf,
}) => {
  const { parent } = await booked(agency);
  const phone = await phoneOf(parent);
  await chooseLesson(phone, 'Thursday 4 February', '17:00');
  for (const title of ['Tutor', 'Find Tutor', 'Hello, Priya']) {
    await phone.page.goBack();
    await phone.on(title);
  }
  for (const title of ['Find Tutor', 'Tutor', 'Confirm Booking']) {
    await phone.page.goForward();
    await phone.on(title);
  }
  await phone.page.reload();
  await phone.sees('Thu 4 Feb, 17:00–18:00');
  expect(new URL(phone.page.url()).pathname).toBe('/app/confirm');
});

test('a lesson is made weekly on Confirm Booking, without going back', async ({ agency, phoneOf }) => {
  await agency.tutor();
  const student = await agency.student({ credits: 160 });
  const phone = await phoneOf(student);
  await chooseLesson(phone, 'Wednesday 3 February', '17:00');
  await phone.tap('Make it weekly');
  await phone.tap('Confirm 4 lessons');
  await phone.on('Schedule');
  expect((await student.api.listSeries()).items).toMatchObject([{ weekday: 3, startMin: 17 * 60, active: true }]);
});

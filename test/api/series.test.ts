import { expect } from 'vitest';
import { hours, lessonRequest, test } from '../support/agency';
import { comingLessons, comingStarts, inbox, monday, race, refused, scene, slotsOn, tuesday } from './helpers';

const repeatWeekly = true;
const weeks = (...numbers) => numbers.map((week) => tuesday(week));
const seriesOf = async ({ api }) => (await api.listSeries()).items[0];

async function weekly(agency, credits = 1000, start = tuesday()) {
  const people = await scene(agency, { credits });
  const first = await people.book(start, { repeatWeekly });
  return { ...people, first, id: first.seriesId };
}

const strangerBooks = async (agency, tutor, start, more = {}) =>
  agency.book(await agency.student({ credits: 400 }), { tutor, start, ...more });

test('a series books four weeks, and the job adds the fifth a week later, however often it runs', async ({
  agency,
}) => {
  const { parent, first } = await weekly(agency);
  expect(first.status).toBe('reserved');
  expect(await comingStarts(parent)).toEqual(weeks(0, 1, 2, 3));
  agency.clock.set('2027-02-01T17:00:00Z');
  expect((await parent.api.getBooking(first)).status).toBe('confirmed');

  await agency.advanceTo('2027-02-07T23:00:00Z');
  expect(await comingStarts(parent)).toEqual(weeks(1, 2, 3));
  await Promise.all([agency.advanceTo(monday(1)), agency.runJobs(), agency.runJobs()]);
  expect(await comingStarts(parent)).toEqual(weeks(1, 2, 3, 4));
});

test('the fifth week of a series that starts later is due a week before its first lesson', async ({ agency }) => {
  const { parent } = await weekly(agency, 1000, tuesday(3));
  await agency.advanceTo(monday(2));
  expect(await comingStarts(parent)).toHaveLength(4);
  await agency.advanceTo(tuesday(2));
  expect(await comingStarts(parent)).toHaveLength(5);
});

test("a series keeps the tutor's wall-clock time across a clock change", async ({ agency }) => {
  const { parent } = await weekly(agency, 1000, '2027-03-16T17:00:00Z');
  await agency.advanceTo('2027-03-09T19:00:00Z');
  const expected = ['03-16T17', '03-23T17', '03-30T16', '04-06T16', '04-13T16'];
  expect(await comingStarts(parent)).toEqual(expected.map((time) => `2027-${time}:00:00.000Z`));
});

test('a job that is weeks late catches up, and books nothing in the past', async ({ agency }) => {
  const { parent } = await weekly(agency);
  await agency.advanceTo('2027-03-03T09:00:00Z');
  expect(await comingStarts(parent)).toEqual(weeks(5, 6, 7));
  expect((await parent.api.listBookings({ when: 'past' })).items).toHaveLength(4);
  expect(await inbox(parent, 'missed')).toEqual([]);
});

test('a later week that is taken is shown first, then left out with one notice each', async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency, { credits: 200 });
  await strangerBooks(agency, tutor, tuesday(2));
  const quote = await parent.api.quoteBooking(
    lessonRequest(parent, { tutor, student: child, start: tuesday(), repeatWeekly }),
  );
  expect(quote.dates.map(({ outcome }) => outcome)).toEqual(['booked', 'booked', 'clash', 'booked']);
  expect(quote).toMatchObject({ total: 120, balanceAfter: 80, refusal: null });

  await book(tuesday(), { repeatWeekly });
  expect(await comingStarts(parent)).toEqual(weeks(0, 1, 3));
  for (const person of [parent, child])
    expect(await inbox(person, 'missed')).toMatchObject([{ title: 'Weekly lesson on Tue 16 Feb could not be booked' }]);
  expect((await seriesOf(parent)).active).toBe(true);
});

test('the first lesson must be bookable', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  await strangerBooks(agency, tutor, tuesday());
  await refused(book(tuesday(), { repeatWeekly }), 409, 'slot_taken');
  expect(await seriesOf(parent)).toBeUndefined();
});

test('weeks not booked yet are offered to nobody, and a skipped week is', async ({ agency }) => {
  const { parent, tutor, first } = await weekly(agency);
  expect(await slotsOn(parent, tutor, '2027-03-16')).not.toContain(tuesday(6));
  await refused(strangerBooks(agency, tutor, tuesday(6, '17:30')), 409, 'slot_taken');
  await parent.api.skipBooking(first);
  expect((await seriesOf(parent)).skippedDates).toEqual(['2027-02-02']);
  await strangerBooks(agency, tutor, tuesday());
});

test("a series that would run into the tutor's or the student's other series is not made", async ({ agency }) => {
  const { tutor, book } = await weekly(agency, 1000, tuesday(6));
  await refused(strangerBooks(agency, tutor, tuesday(0, '17:30'), { repeatWeekly }), 409, 'series_overlap');
  // New York's clocks go forward two weeks before London's, which brings 13:00 there onto 17:00 here.
  const american = await agency.tutor({ timezone: 'America/New_York' });
  await refused(book(tuesday(0, '18:00'), { repeatWeekly, tutor: american }), 409, 'series_overlap');
});

test('two misses running stop a series; a top-up offers the weeks again, and one tap resumes it', async ({
  agency,
}) => {
  const { parent, id } = await weekly(agency, 120);
  await agency.advanceTo(monday(1));
  expect((await seriesOf(parent)).active).toBe(true);
  await agency.advanceTo(monday(2));
  expect(await seriesOf(parent)).toMatchObject({ active: false, state: 'missed', actions: ['end', 'resume'] });
  expect((await parent.api.listMissedWeeks()).items).toEqual([]);

  await agency.grant(parent, 400);
  const { items } = await parent.api.listMissedWeeks();
  expect(items.map(({ start }) => start)).toEqual(weeks(3, 4, 5));
  const bookFirst = () => parent.api.bookMissedWeek({ id, date: items[0].date, expectedCost: 40 });
  expect(await race(bookFirst(), bookFirst())).toEqual(['not_missed', 'ok']);

  expect((await parent.api.quoteResume({ id })).total).toBe(80);
  await parent.api.resumeSeries({ id });
  await agency.advanceTo(monday(3));
  expect(await comingStarts(parent)).toEqual(weeks(3, 4, 5, 6));
});

test('a blocked date is no miss and does not reset the count', async ({ agency }) => {
  const { parent, tutor } = await weekly(agency, 160);
  await tutor.api.saveAvailability({ blockedDates: ['2027-03-09'] });
  await agency.advanceTo(monday(2));
  expect(await inbox(parent, 'missed')).toHaveLength(1);
  expect(await inbox(parent, 'cancelled')).toMatchObject([{ title: 'No lesson on Tue 9 Mar: the tutor is away' }]);
  expect((await seriesOf(parent)).active).toBe(true);
  await agency.advanceTo(monday(3));
  expect((await seriesOf(parent)).active).toBe(false);
});

test("a time outside the tutor's hours is a miss, and a booked week resets the count", async ({ agency }) => {
  const { parent, tutor } = await weekly(agency);
  for (const [index, until] of [12, 21, 12].entries()) {
    await tutor.api.saveAvailability({ blocks: hours(9, until) });
    await agency.advanceTo(monday(index + 1));
  }
  expect(await inbox(parent, 'missed')).toHaveLength(2);
  expect((await seriesOf(parent)).active).toBe(true);
});

test('a new week takes the new rate, of which the payer is told', async ({ agency }) => {
  const { parent, tutor } = await weekly(agency);
  await tutor.api.saveTutorProfile({ ...(await tutor.api.getTutorProfile()), ratePerHour: 50 });
  expect((await inbox(parent, 'series'))[0].body).toContain('50 credits');
  await agency.advanceTo(monday(1));
  expect((await comingLessons(parent)).map(({ costCredits }) => costCredits)).toEqual([40, 40, 40, 50]);
});

test('ending a series releases all but a lesson inside 24 hours, and skipping that one is charged', async ({
  agency,
}) => {
  const { parent, first, id } = await weekly(agency, 200);
  agency.clock.set(tuesday(0, '09:00'));
  expect((await parent.api.endSeries({ id })).active).toBe(false);
  expect(await parent.api.getWallet()).toEqual({ available: 160, held: 40 });
  expect((await parent.api.skipBooking({ id: first.id, expectedCharge: 40 })).payment).toBe('charged');
  await agency.advanceTo(monday(2));
  expect(await comingStarts(parent)).toEqual([]);
});

test('resuming keeps a skipped week skipped, and yields to a series that has taken the slot', async ({ agency }) => {
  const { parent, tutor, id } = await weekly(agency);
  await parent.api.skipBooking((await comingLessons(parent))[2]);
  await parent.api.endSeries({ id });
  await parent.api.resumeSeries({ id });
  expect(await comingStarts(parent)).toEqual(weeks(0, 1, 3));
  await refused(parent.api.resumeSeries({ id }), 409, 'series_active');

  await parent.api.endSeries({ id });
  await strangerBooks(agency, tutor, tuesday(5), { repeatWeekly });
  await refused(parent.api.resumeSeries({ id }), 409, 'series_overlap');
});

test('a weekly time changes from a lesson on, on the same credits', async ({ agency }) => {
  const { parent, id } = await weekly(agency, 160);
  const change = { id, from: tuesday(2), start: tuesday(2, '17:30') };
  expect(await parent.api.quoteChange(change)).toMatchObject({ total: 80, shortfall: 80, refusal: null });
  await agency.grant(parent, 80);
  await parent.api.changeSeries(change);
  expect(await comingStarts(parent)).toEqual([...weeks(0, 1), ...[2, 3, 4, 5].map((week) => tuesday(week, '17:30'))]);
  expect(await parent.api.getWallet()).toEqual({ available: 0, held: 240 });
});

test('a change that fails leaves the series as it was', async ({ agency }) => {
  const { parent, tutor, id } = await weekly(agency);
  await strangerBooks(agency, tutor, tuesday(1, '19:00'));
  await refused(parent.api.changeSeries({ id, from: tuesday(1), start: tuesday(1, '19:00') }), 409, 'slot_taken');
  await refused(parent.api.changeSeries({ id, from: tuesday(2), start: tuesday(1, '10:00') }), 409, 'already_booked');
  await refused(parent.api.changeSeries({ id, from: tuesday(6), start: tuesday(6, '10:00') }), 409, 'too_far');
  expect(await comingStarts(parent)).toEqual(weeks(0, 1, 2, 3));
});

test('"top up by" is the day of the first miss, with one notice a week before', async ({ agency }) => {
  const { parent, id } = await weekly(agency, 240);
  expect(await parent.api.getOutlook()).toEqual({
    weeklyCredits: 40,
    topUpBy: { date: '2027-02-22', start: tuesday(6), seriesId: id },
  });
  for (let day = 2; day <= 22; day++) await agency.advanceTo(new Date(Date.UTC(2027, 1, day, 19)));
  expect(await inbox(parent, 'top_up')).toMatchObject([{ createdAt: '2027-02-15T19:00:00.000Z' }]);
  expect(await inbox(parent, 'missed')).toMatchObject([{ createdAt: '2027-02-22T19:00:00.000Z' }]);
});

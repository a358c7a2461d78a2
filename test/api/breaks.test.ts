import { expect } from 'vitest';
import { test } from '../support/agency';
import { comingStarts, inbox, monday, race, refused, scene, secondParent, slotsOn, tuesday } from './helpers';

const dateOf = (week) => tuesday(week).slice(0, 10);
const weeks = (...numbers) => numbers.map((week) => tuesday(week));
const away = (first, last = first) => ({ from: dateOf(first), to: dateOf(last) });
const outcomes = ({ lessons }) => lessons.map(({ start, outcome }) => [start, outcome]);
const skippedWeeks = async ({ api }) => (await api.listSeries()).items[0].skippedWeeks;

async function weekly(agency, credits = 1000) {
  const people = await scene(agency, { credits });
  return { ...people, id: (await people.book(tuesday(), { repeatWeekly: true })).seriesId };
}

test('a break cancels booked lessons, skips later weeks and keeps the weekly slot', async ({ agency }) => {
  const { parent, tutor, book } = await weekly(agency);
  await book(tuesday(3, '10:00'));
  const preview = await parent.api.previewBreak(away(3, 5));
  expect(outcomes(preview)).toEqual([
    [tuesday(3, '10:00'), 'cancelled'],
    [tuesday(3), 'cancelled'],
    [tuesday(4), 'skipped'],
    [tuesday(5), 'skipped'],
  ]);
  expect(await parent.api.getWallet()).toEqual({ available: 800, held: 200 });

  expect(await parent.api.takeBreak(away(3, 5))).toEqual({ ...preview, credits: 80 });
  expect(await parent.api.getWallet()).toEqual({ available: 880, held: 120 });
  expect((await inbox(tutor, 'cancelled')).map(({ title }) => title)).toEqual([
    'No lessons from Tue 2 Mar to Tue 9 Mar',
    'Lesson on Tue 23 Feb at 17:00 cancelled',
    'Lesson on Tue 23 Feb at 10:00 cancelled',
  ]);
  expect(await parent.api.takeBreak(away(3, 5))).toEqual({ lessons: [], credits: 0 });

  await agency.advanceTo(monday(3));
  expect(await comingStarts(parent)).toEqual(weeks(6));
  expect(await inbox(parent, 'missed')).toEqual([]);
});

test('a break never charges: a lesson inside 24 hours goes ahead', async ({ agency }) => {
  const { parent } = await weekly(agency);
  agency.clock.set(tuesday(0, '09:00'));
  expect(outcomes(await parent.api.takeBreak(away(0, 1)))).toEqual([
    [tuesday(0), 'too_near'],
    [tuesday(1), 'cancelled'],
  ]);
  expect(await comingStarts(parent)).toEqual(weeks(0, 2, 3));
});

test('a break covers the children that the user manages, or the one named', async ({ agency }) => {
  const { parent, child, tutor } = await weekly(agency);
  const sibling = await parent.api.addChild({ name: 'Leo', level: 'GCSE' });
  await agency.book(parent, { tutor, student: sibling, start: tuesday(0, '15:00'), repeatWeekly: true });
  const other = await secondParent(agency, child);

  expect(outcomes(await other.api.takeBreak(away(1)))).toEqual([[tuesday(1), 'cancelled']]);
  expect((await inbox(parent, 'cancelled'))[0].body).toContain('Dev Raman has planned a break.');
  await parent.api.takeBreak({ ...away(2), studentId: sibling.id });
  await refused(child.api.takeBreak({ ...away(2), studentId: child.id }), 403);
  await parent.api.updateChild({ id: child.id, delegated: true });
  expect(outcomes(await parent.api.takeBreak(away(3)))).toEqual([
    [tuesday(3, '15:00'), 'cancelled'],
    [tuesday(3), 'not_managed'],
  ]);
  expect(await comingStarts(child)).toEqual(weeks(0, 2, 3));
});

test('a series is skippable by whoever manages it', async ({ agency }) => {
  const { parent, child } = await weekly(agency);
  const skippable = () =>
    Promise.all([parent, child].map(async ({ api }) => (await api.listSeries()).items[0].skippable));
  expect(await skippable()).toEqual([true, false]);
  await parent.api.updateChild({ id: child.id, delegated: true });
  expect(await skippable()).toEqual([false, true]);
});

test("a break's dates are on the family's clock, and at most a year ahead", async ({ agency }) => {
  const { parent } = await weekly(agency);
  const wednesday = { from: '2027-03-03', to: '2027-03-03' };
  expect(outcomes(await parent.api.previewBreak(wednesday))).toEqual([]);
  expect(outcomes(await parent.api.previewBreak({ ...wednesday, timezone: 'Asia/Tokyo' }))).toEqual([
    [tuesday(4), 'skipped'],
  ]);
  await refused(parent.api.takeBreak(away(2, 1)), 400);
  await refused(parent.api.takeBreak(away(1, 53)), 400);
});

test('a skipped week is offered to others, but not as a weekly slot, and costs nothing', async ({ agency }) => {
  const { parent, tutor } = await weekly(agency, 160);
  const stranger = await agency.student({ credits: 400 });
  const thatHour = { ...away(4), startMin: 1020, endMin: 1080 };
  expect((await stranger.api.searchTutors(thatHour)).items).toEqual([]);
  expect((await parent.api.getOutlook()).topUpBy.start).toBe(tuesday(4));

  await parent.api.takeBreak(away(4));
  expect((await parent.api.getOutlook()).topUpBy.start).toBe(tuesday(5));
  expect((await stranger.api.searchTutors(thatHour)).items).toMatchObject([{ nextFreeSlot: tuesday(4) }]);
  expect(await slotsOn(stranger, tutor, dateOf(5))).not.toContain(tuesday(5));
  await refused(agency.book(stranger, { tutor, start: tuesday(4), repeatWeekly: true }), 409, 'series_overlap');
});

test('a week brought back is booked at once if its turn has passed, and otherwise in its turn', async ({ agency }) => {
  const { parent, id } = await weekly(agency);
  await parent.api.takeBreak(away(3, 4));
  expect(await skippedWeeks(parent)).toEqual([
    { date: dateOf(3), start: tuesday(3), costCredits: 40 },
    { date: dateOf(4), start: tuesday(4), costCredits: 0 },
  ]);

  await refused(parent.api.restoreWeek({ id, date: dateOf(3), expectedCost: 0 }), 409, 'price_changed');
  await parent.api.restoreWeek({ id, date: dateOf(3), expectedCost: 40 });
  expect((await parent.api.restoreWeek({ id, date: dateOf(4), expectedCost: 0 })).skippedWeeks).toEqual([]);
  await refused(parent.api.restoreWeek({ id, date: dateOf(3) }), 409, 'not_skipped');
  expect(await comingStarts(parent)).toEqual(weeks(0, 1, 2, 3));
  await agency.advanceTo(monday(1));
  expect(await comingStarts(parent)).toEqual(weeks(1, 2, 3, 4));
});

test('a skipped week goes to whoever asks for it first', async ({ agency }) => {
  const { parent, tutor, id } = await weekly(agency);
  const stranger = await agency.student({ credits: 400 });
  await parent.api.takeBreak(away(4));
  expect(
    await race(agency.book(stranger, { tutor, start: tuesday(4) }), parent.api.restoreWeek({ id, date: dateOf(4) })),
  ).toEqual(['ok', 'slot_taken']);
});

test('a break outlasts a change of weekday, but for the week that the change picks', async ({ agency }) => {
  const { parent, id } = await weekly(agency);
  await parent.api.takeBreak(away(2, 3));
  await parent.api.changeSeries({ id, from: tuesday(1), start: '2027-02-18T16:00:00Z' });
  expect(await skippedWeeks(parent)).toMatchObject([{ start: '2027-02-25T16:00:00.000Z' }]);
});

test('a skipped week stays free to others, and can come back, when the series moves later in the week', async ({
  agency,
}) => {
  const { parent, tutor, id } = await weekly(agency);
  const saturday = '2027-03-06T10:00:00.000Z';
  await parent.api.takeBreak(away(4));
  await parent.api.changeSeries({ id, from: tuesday(0), start: '2027-02-06T10:00:00Z' });
  expect(await slotsOn(await agency.student(), tutor, '2027-03-06')).toContain(saturday);

  await agency.advanceTo('2027-03-04T09:00:00Z');
  expect(await skippedWeeks(parent)).toMatchObject([{ start: saturday }]);
  agency.clock.set(monday(5));
  expect(await skippedWeeks(parent)).toEqual([]);
});

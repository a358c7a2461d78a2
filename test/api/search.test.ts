import { expect } from 'vitest';
import { hours, test } from '../support/agency';
import { inbox, refused, scene, slotsOn, tuesday } from './helpers';

const found = async ({ api }, filters = {}) =>
  (await api.searchTutors(filters)).items.map(({ name, nextFreeSlot }) => [name, nextFreeSlot]);

test('search filters by subject, level, dates and hours, soonest first', async ({ agency }) => {
  const parent = await agency.parent();
  await agency.tutor({ name: 'Evenings', blocks: hours(17, 19, [2]) });
  await agency.tutor({ name: 'Mornings', levels: ['GCSE', 'KS3'], blocks: hours(9, 11, [2]) });
  await agency.tutor({ name: 'English', subjects: ['English'] });
  const maths = { subject: 'Maths', level: 'GCSE' };

  expect(await found(parent, maths)).toEqual([
    ['Mornings', tuesday(0, '09:00')],
    ['Evenings', tuesday()],
  ]);
  expect(await found(parent, { level: 'KS3' })).toEqual([['Mornings', tuesday(0, '09:00')]]);
  expect(await found(parent, { ...maths, startMin: 1050, endMin: 1200, from: '2027-02-03' })).toEqual([
    ['Evenings', tuesday(1, '17:30')],
  ]);
  expect(await found(parent, { ...maths, from: '2027-02-03', to: '2027-02-08' })).toEqual([]);
  expect(await found(parent, { ...maths, startMin: 720, endMin: 780, timezone: 'America/New_York' })).toEqual([
    ['Evenings', tuesday()],
  ]);
});

test('search follows every booking, cancellation and change of name at once', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency, {}, { blocks: hours(17, 18, [2]) });
  expect(await found(parent)).toEqual([[tutor.name, tuesday()]]);
  const { id } = await book();
  expect(await found(parent)).toEqual([[tutor.name, tuesday(1)]]);
  expect(await parent.api.searchTutors({ to: '2027-02-07' })).toMatchObject({ total: 0, full: 1 });
  expect(await found(parent, { to: '2027-02-07', include: 'full' })).toEqual([[tutor.name, null]]);
  await parent.api.cancelBooking({ id });
  await tutor.api.updateMe({ name: 'Thomas' });
  expect(await found(parent)).toEqual([['Thomas', tuesday()]]);
});

test('search pages through tutors who share a slot without losing or repeating one', async ({ agency }) => {
  const { api } = await agency.parent();
  const tutors = await Promise.all(Array.from({ length: 23 }, () => agency.tutor()));
  const first = await api.searchTutors();
  const second = await api.searchTutors({ cursor: first.next });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(tutors.map(({ id }) => id).sort());
  expect(second).toMatchObject({ next: null, total: 23 });
});

test('an unapproved tutor is neither listed nor bookable, and is told what is missing', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency, {}, { approved: false, blocks: [] });
  expect((await tutor.api.getTutorProfile()).missing).toEqual(['availability', 'approval']);
  await tutor.api.saveAvailability({ blocks: hours(9, 21) });
  expect(await found(parent, { include: 'full' })).toEqual([]);
  await refused(parent.api.getTutor({ id: tutor.id }), 404);
  await refused(book(), 404);
});

test('a zone off the hour keeps its own grid', async ({ agency }) => {
  agency.clock.set('2027-01-30');
  const { parent, tutor } = await scene(agency, {}, { timezone: 'Asia/Kolkata', blocks: hours(9, 12, [1]) });
  expect((await slotsOn(parent, tutor, '2027-02-01'))[0]).toBe('2027-02-01T03:30:00.000Z');
});

test('the last hour of the day is offered', async ({ agency }) => {
  const { parent, tutor } = await scene(agency, {}, { blocks: hours(22, 24, [2]) });
  expect((await slotsOn(parent, tutor, '2027-02-02')).at(-1)).toBe(tuesday(0, '23:00'));
});

test('blocks that touch across midnight are one block', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency, {}, { blocks: [...hours(23.5, 24, [2]), ...hours(0, 0.5, [3])] });
  expect(await slotsOn(parent, tutor, '2027-02-02')).toEqual([tuesday(0, '23:30')]);
  await book(tuesday(0, '23:30'));
  expect(await slotsOn(parent, tutor, '2027-02-03', { durationMin: 30 })).toEqual([]);
});

test('blocking a date keeps its lesson and shows it to the tutor', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  const [{ id }] = [await book(), await book(tuesday(1))];
  const { lessonsOutside, blocks } = await tutor.api.saveAvailability({ blockedDates: ['2027-02-02'] });
  expect(lessonsOutside).toMatchObject([{ id, status: 'confirmed', actions: expect.arrayContaining(['cancel']) }]);
  expect(blocks).toHaveLength(7);
  expect(await slotsOn(parent, tutor, '2027-02-02')).toEqual([]);
});

test('notice, a gap and extra hours shape both slots and booking', async ({ agency }) => {
  const extraHours = [{ date: '2027-02-04', startMin: 600, endMin: 660 }];
  const { parent, tutor, book } = await scene(
    agency,
    {},
    { blocks: hours(16, 19.25, [2]), minNoticeHours: 32, gapMin: 15, extraHours },
  );
  await refused(book(tuesday(0, '16:45')), 409, 'too_soon');
  await book();
  expect(await slotsOn(parent, tutor, '2027-02-02')).toEqual([tuesday(0, '18:15')]);
  await refused(book(tuesday(0, '18:00')), 409, 'slot_taken');
  expect(await slotsOn(parent, tutor, '2027-02-04')).toEqual(['2027-02-04T10:00:00.000Z']);
  await book('2027-02-04T10:00:00Z');
});

test("a student's slots leave out their lessons with other tutors", async ({ agency }) => {
  const { parent, child, book } = await scene(agency);
  const other = await agency.tutor({ blocks: hours(17, 19, [2]) });
  await book();
  expect(await slotsOn(parent, other, '2027-02-02', { studentId: child.id })).toEqual([tuesday(0, '18:00')]);
});

const tuesdayEvening = (tutor) => ({
  tutorId: tutor.id,
  weekdays: [2],
  startMin: 1020,
  endMin: 1080,
  durationMin: 60,
  to: '2027-02-07',
  timezone: 'Europe/London',
});

test('those waiting get one notice when a slot that they asked for opens', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  const waiting = await agency.parent();
  await refused(waiting.api.createWait(tuesdayEvening(tutor)), 409, 'already_free');
  const [wanted, unwanted] = [await book(), await book(tuesday(0, '19:00'))];
  expect(await waiting.api.createWait(tuesdayEvening(tutor))).toMatchObject({ tutorName: tutor.name });

  await parent.api.cancelBooking({ id: unwanted.id });
  await agency.runJobs();
  expect(await inbox(waiting)).toEqual([]);

  await parent.api.cancelBooking({ id: wanted.id });
  await Promise.all([agency.runJobs(), agency.runJobs()]);
  expect(await inbox(waiting)).toMatchObject([{ target: { kind: 'slot', id: tutor.id, start: tuesday() } }]);
  expect((await waiting.api.listWaits()).items).toEqual([]);
});

test('a wait can be dropped, and lapses after its last date', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  await book();
  const { id } = await parent.api.createWait(tuesdayEvening(tutor));
  await parent.api.deleteWait({ id });
  await refused(parent.api.deleteWait({ id }), 404);
  await parent.api.createWait(tuesdayEvening(tutor));
  await agency.advanceTo('2027-02-08');
  expect((await parent.api.listWaits()).items).toEqual([]);
  expect(await inbox(parent, 'slot_open')).toEqual([]);
});

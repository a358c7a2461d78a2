import { expect } from 'vitest';
import { declineReport, refundLesson } from '../../server/src/lessons/problems';
import { test } from '../support/agency';
import { afterLesson, inbox, ledgerOf, race, refused, scene, slotsOn, tuesday } from './helpers';

test('exactly 24 hours before is still free', async ({ agency }) => {
  const { parent, book } = await scene(agency);
  const { id } = await book();
  agency.clock.set('2027-02-01T17:00:00.000Z');
  expect(await parent.api.cancelBooking({ id })).toMatchObject({ status: 'cancelled', payment: 'released' });
  expect(await parent.api.getWallet()).toEqual({ available: 120, held: 0 });
  await refused(parent.api.cancelBooking({ id }), 409, 'settled');
});

test('a late cancellation is charged in full once confirmed, and frees the slot', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  const { id } = await book();
  agency.clock.set('2027-02-01T17:00:00.001Z');
  expect((await parent.api.getBooking({ id })).cancelCharge).toBe(40);
  await refused(parent.api.cancelBooking({ id }), 409, 'price_changed');
  await parent.api.cancelBooking({ id, expectedCharge: 40 });
  expect(await parent.api.getWallet()).toEqual({ available: 80, held: 0 });
  expect(await ledgerOf(parent)).toEqual(['charge -40', 'adjustment 120']);
  expect(await slotsOn(parent, tutor, '2027-02-02')).toContain(tuesday());
});

test("a tutor's cancellation never costs the family, even after the start", async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency);
  const { id } = await book();
  agency.clock.set(tuesday(0, '17:10'));
  await refused(parent.api.cancelBooking({ id, expectedCharge: 40 }), 409, 'started');
  await tutor.api.cancelBooking({ id });
  expect(await parent.api.getWallet()).toEqual({ available: 120, held: 0 });
  for (const person of [parent, child])
    expect(await inbox(person, 'cancelled')).toMatchObject([{ target: { kind: 'lesson', id } }]);
});

test.for(['held', 'no_show'])(
  'marking a lesson %s charges it once, and only after it starts',
  async (status, { agency }) => {
    const { parent, child, tutor, book } = await scene(agency);
    const { id } = await book();
    const mark = () => tutor.api.markBooking({ id, status });
    await refused(mark(), 409, 'not_started');
    agency.clock.set(tuesday());
    expect(await race(mark(), mark())).toEqual(['ok', 'settled']);
    expect(await parent.api.getWallet()).toEqual({ available: 80, held: 0 });
    expect((await parent.api.listLedger()).items[0].lesson).toEqual({
      status,
      subject: 'Maths',
      studentName: child.name,
      tutorName: tutor.name,
      start: tuesday(),
    });
  },
);

test('an unmarked lesson is chased after a day and released after 30', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  const { id } = await book();
  await agency.advanceTo('2027-02-03T17:00:00Z');
  await agency.advanceTo('2027-03-04T16:59:00Z');
  expect(await inbox(tutor, 'unmarked')).toHaveLength(1);
  expect((await tutor.api.listBookings({ when: 'unfinished' })).items).toMatchObject([{ id }]);
  expect((await parent.api.listBookings({ when: 'holding' })).items).toMatchObject([{ id }]);
  await agency.advanceTo('2027-03-04T17:00:00Z');
  expect(await parent.api.getBooking({ id })).toMatchObject({ status: 'cancelled', payment: 'released' });
});

test('a move does not clash with itself, and keeps the id and the hold', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency, { credits: 40 });
  const { id } = await book();
  expect(await slotsOn(parent, tutor, '2027-02-02', { moving: id })).toContain(tuesday(0, '17:30'));
  expect(await parent.api.moveBooking({ id, start: tuesday(0, '17:30') })).toMatchObject({
    id,
    start: tuesday(0, '17:30'),
  });
  expect(await agency.sql(`select amount from ledger where booking_id = $1`, id)).toEqual([{ amount: -40 }]);
  expect(await inbox(tutor, 'moved')).toHaveLength(1);
});

test('a move that fails or comes too late leaves the lesson as it was', async ({ agency }) => {
  const { parent, book } = await scene(agency);
  const [{ id }] = [await book(), await book(tuesday(1))];
  await refused(parent.api.moveBooking({ id, start: tuesday(1, '17:30') }), 409, 'slot_taken');
  agency.clock.set('2027-02-01T17:01:00Z');
  await refused(parent.api.moveBooking({ id, start: tuesday(2) }), 409, 'too_late');
  expect((await parent.api.getBooking({ id })).start).toBe(tuesday());
});

test('a tutor proposes a time at any notice, and whoever books answers', async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency);
  const { id } = await book();
  agency.clock.set(tuesday(0, '16:00'));
  await tutor.api.proposeTime({ id, start: tuesday(1) });
  expect(await parent.api.dropProposal({ id })).toMatchObject({ start: tuesday(), proposedStart: null });
  await refused(parent.api.acceptProposal({ id, start: tuesday(1) }), 409, 'no_proposal');

  const afterHours = tuesday(0, '21:00');
  await tutor.api.proposeTime({ id, start: afterHours });
  expect((await parent.api.listBookings({ when: 'proposed' })).items).toMatchObject([{ id }]);
  await refused(child.api.acceptProposal({ id, start: afterHours }), 403);
  await refused(parent.api.acceptProposal({ id, start: tuesday(1) }), 409, 'proposal_changed');
  expect(await parent.api.acceptProposal({ id, start: afterHours })).toMatchObject({
    start: afterHours,
    proposedStart: null,
  });
});

test('a proposed time that has since been taken cannot be accepted', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  const { id } = await book();
  await tutor.api.proposeTime({ id, start: tuesday(1) });
  await agency.book(await agency.student({ credits: 40 }), { tutor, start: tuesday(1) });
  await refused(parent.api.acceptProposal({ id, start: tuesday(1) }), 409, 'slot_taken');
});

test('a meeting link shows only in an online lesson that is still to be had', async ({ agency }) => {
  const meetingUrl = 'https://meet.example.com/tom';
  const { parent, child, tutor, book } = await scene(agency, {}, { meetingUrl, locations: ['online', 'Elm Hall'] });
  const { id } = await book();
  for (const { api } of [parent, child, tutor]) expect((await api.getBooking({ id })).meetingUrl).toBe(meetingUrl);
  expect((await book(tuesday(1), { location: 'Elm Hall' })).meetingUrl).toBeNull();
  expect((await parent.api.cancelBooking({ id })).meetingUrl).toBeNull();
  await refused(
    tutor.api.saveTutorProfile({ ...(await tutor.api.getTutorProfile()), meetingUrl: 'javascript:alert(1)' }),
    400,
  );
});

test('a reported lesson is refunded once, and spend and earnings follow', async ({ agency }) => {
  const {
    parent,
    child,
    tutor,
    lesson: { id },
  } = await afterLesson(agency);
  expect((await parent.api.listSpending()).items.at(-1)).toEqual({
    month: '2027-02',
    credits: 40,
    byChild: [{ name: child.name, credits: 40 }],
    bySubject: [{ name: 'Maths', credits: 40 }],
  });
  const report = ({ api }) => api.reportProblem({ id, text: 'The tutor never came.' });
  expect(await race(report(parent), report(child))).toEqual(['already_reported', 'ok']);
  expect((await tutor.api.getBooking({ id })).report).toBeNull();

  agency.clock.set('2027-03-01T10:00:00Z');
  const refund = () => agency.office((tx) => refundLesson(tx, id, 'We are sorry.'));
  expect(await race(refund(), refund())).toEqual(['not_charged', 'ok']);
  expect((await parent.api.getBooking({ id })).report).toEqual({ status: 'refunded', outcome: 'We are sorry.' });
  expect((await parent.api.getWallet()).available).toBe(120);
  expect((await tutor.api.listEarnings()).items.slice(-2)).toEqual([
    { month: '2027-02', credits: 40, lessons: 1, refunds: 0 },
    { month: '2027-03', credits: -40, lessons: 0, refunds: 1 },
  ]);
});

test('the family hears when a report is declined, and an uncharged lesson cannot be reported', async ({ agency }) => {
  const {
    parent,
    book,
    lesson: { id },
  } = await afterLesson(agency);
  await refused(parent.api.reportProblem({ id: (await book(tuesday(1))).id, text: 'Too early' }), 409, 'not_charged');
  await parent.api.reportProblem({ id, text: 'It felt short.' });
  await agency.office((tx) => declineReport(tx, id, 'The call lasted the full hour.'));
  expect((await inbox(parent, 'report'))[0].body).toContain('The call lasted the full hour.');
});

test("a tutor sees each student's attendance, and the week", async ({ agency }) => {
  const { parent, child, tutor, book } = await afterLesson(agency);
  await parent.api.cancelBooking(await book(tuesday(2)));
  await book(tuesday(1));
  const pupil = { id: child.id, parents: [parent.name], held: 1, noShows: 0, cancelled: 1, nextLesson: tuesday(1) };
  expect((await tutor.api.listPupils()).items).toMatchObject([pupil]);
  expect(await tutor.api.getPupil({ id: child.id })).toMatchObject(pupil);
  expect(await tutor.api.getWeek()).toEqual({ lessons: 1, credits: 40, freeMin: (2 + 5 * 12) * 60 });
});

import { expect } from 'vitest';
import { lessonRequest, test } from '../support/agency';
import { comingStarts, race, refused, scene, tuesday } from './helpers';

test('a booking holds its cost and shows in all three schedules', async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency);
  expect(await book()).toMatchObject({ status: 'confirmed', costCredits: 40, payerId: parent.id });
  expect(await parent.api.getWallet()).toEqual({ available: 80, held: 40 });
  for (const person of [parent, child, tutor]) expect(await comingStarts(person)).toEqual([tuesday()]);
});

test('a quote rounds the cost up, says what is short and changes nothing', async ({ agency }) => {
  const [student, tutor] = await Promise.all([agency.student({ credits: 30 }), agency.tutor({ ratePerHour: 35 })]);
  const quote = (durationMin) =>
    student.api.quoteBooking(lessonRequest(student, { tutor, start: tuesday(), durationMin }));
  expect(await quote(45)).toMatchObject({
    costCredits: 27,
    balanceAfter: 3,
    freeUntil: '2027-02-01T17:00:00.000Z',
    refusal: null,
  });
  expect(await quote(60)).toMatchObject({ shortfall: 5, refusal: { code: 'credits_short' } });
  await refused(agency.book(student, { tutor, start: tuesday() }), 409, 'credits_short');
  expect(await student.api.getWallet()).toEqual({ available: 30, held: 0 });
});

test('of two overlapping requests at the same moment, one is booked and one hold placed', async ({ agency }) => {
  const [one, two, tutor] = await Promise.all([
    agency.student({ credits: 40 }),
    agency.student({ credits: 40 }),
    agency.tutor(),
  ]);
  const requests = [
    agency.book(one, { tutor, start: tuesday(0, '16:00') }),
    agency.book(two, { tutor, start: tuesday(0, '16:30') }),
  ];
  expect(await race(...requests)).toEqual(['ok', 'slot_taken']);
  await expect(Promise.all(requests)).rejects.toThrow('Slot no longer available');
  expect((await one.api.getWallet()).held + (await two.api.getWallet()).held).toBe(40);
});

test('lessons may touch, but a student is never in two at once', async ({ agency }) => {
  const { book } = await scene(agency);
  const other = await agency.tutor();
  await book(tuesday(0, '16:00'));
  await book(tuesday(0, '17:00'));
  await refused(book(tuesday(0, '17:45'), { tutor: other }), 409, 'student_busy');
});

test('only what the tutor offers can be booked', async ({ agency }) => {
  const { parent, book } = await scene(agency);
  await refused(book('2027-01-31T17:00:00Z'), 409, 'too_soon');
  await refused(book('2027-05-02T09:15:00Z'), 409, 'too_far');
  for (const start of [tuesday(0, '17:05'), tuesday(0, '20:15'), '2027-02-02T17:00:30Z'])
    await refused(book(start), 409, 'slot_taken');
  for (const change of [
    { subject: 'English' },
    { level: 'KS2' },
    { location: 'My house' },
    { durationMin: 50 },
    { durationMin: 195 },
  ]) {
    await refused(book(tuesday(), change), 400);
  }
  expect(await parent.api.getWallet()).toEqual({ available: 120, held: 0 });
  await book('2027-05-02T09:00:00Z');
});

test('a changed rate needs confirming again, and leaves booked lessons their cost', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  const { id } = await book();
  await tutor.api.saveTutorProfile({ ...(await tutor.api.getTutorProfile()), ratePerHour: 50 });
  await refused(book(tuesday(1), { expectedCost: 40 }), 409, 'price_changed');
  await book(tuesday(1), { expectedCost: 50 });
  expect((await parent.api.getBooking({ id })).costCredits).toBe(40);
});

test('a key books once, remembers only a success, and fits one request', async ({ agency }) => {
  const [student, tutor] = await Promise.all([agency.student(), agency.tutor()]);
  const book = (start) => student.api.createBooking(lessonRequest(student, { tutor, start }), 'key');
  await refused(book(tuesday()), 409, 'credits_short');
  await agency.grant(student, 120);
  const [first, second] = await Promise.all([book(tuesday()), book(tuesday())]);
  expect(second).toEqual(first);
  await refused(book(tuesday(1)), 409, 'key_reused');
  expect(await student.api.getWallet()).toEqual({ available: 80, held: 40 });
});

test('when the connection dies between booking and hold, neither exists', async ({ agency }) => {
  const { parent, book } = await scene(agency);
  agency.services.log.level = 'silent';
  await agency.sql(`
    create function die() returns trigger language plpgsql as $$ begin perform pg_terminate_backend(pg_backend_pid()); return null; end $$;
    create trigger die before insert on ledger execute function die()`);
  await refused(book(), 500);
  expect(await comingStarts(parent)).toEqual([]);
  expect(await parent.api.getWallet()).toEqual({ available: 120, held: 0 });
});

test('the database itself refuses overlap, an overdraft and a rewritten ledger', async ({ agency }) => {
  const { book } = await scene(agency);
  const [, { id }] = [await book(), await book(tuesday(0, '18:00'))];
  const earlier = `update bookings set starts_at = starts_at - interval '15 min', ends_at = ends_at - interval '15 min' where id = $1`;
  await expect(agency.sql(earlier, id)).rejects.toThrow('overlap');
  await expect(agency.sql('update wallets set available = -1')).rejects.toThrow('wallets_never_negative');
  await expect(agency.sql('delete from ledger')).rejects.toThrow('never changed or deleted');
});

test("a parent's schedule pages through all their children's lessons in order, or one child's", async ({ agency }) => {
  const { parent, child, book } = await scene(agency, { credits: 1000 });
  const anya = await parent.api.addChild({ name: 'Anya', level: 'KS2' });
  const starts = Array.from({ length: 25 }, (_, day) => new Date(Date.UTC(2027, 1, 2 + day, 17)).toISOString());
  for (const [index, start] of starts.entries()) await book(start, { student: index % 5 ? child : anya });

  for (const [when, expected] of [
    ['upcoming', starts],
    ['past', starts.toReversed()],
  ]) {
    const first = await parent.api.listBookings({ when });
    const second = await parent.api.listBookings({ when, cursor: first.next });
    expect([...first.items, ...second.items].map(({ start }) => start)).toEqual(expected);
    expect((await parent.api.listBookings({ when, studentId: anya.id })).items).toHaveLength(5);
    agency.clock.set('2027-02-28');
  }
  await refused(parent.api.listBookings({ cursor: 'nonsense' }), 400);
});

test('"book again" offers the same time next week, or the nearest to it', async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency);
  expect((await parent.api.listSuggestions()).items).toEqual([]);
  await book();
  agency.clock.set(tuesday(0, '19:00'));
  expect((await parent.api.listSuggestions()).items).toMatchObject([
    { tutorId: tutor.id, studentId: child.id, start: tuesday(1) },
  ]);
  expect((await child.api.listSuggestions()).items).toEqual([]);

  await agency.book(await agency.student({ credits: 40 }), { tutor, start: tuesday(1, '16:15') });
  const [suggestion] = (await parent.api.listSuggestions()).items;
  expect((await parent.api.createBooking(suggestion)).start).toBe(tuesday(1, '17:15'));
});

test('Book again still offers a tutor who has only recased a venue', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency, {}, { locations: ['central library'] });
  await book(tuesday(), { location: 'central library' });
  await tutor.api.saveTutorProfile({ ...(await tutor.api.getTutorProfile()), locations: ['Central Library'] });
  const [suggestion] = (await parent.api.listSuggestions()).items;
  expect((await parent.api.createBooking(suggestion)).location).toBe('Central Library');
});

import { expect } from 'vitest';
import { suspendTutor } from '../../server/src/membership/suspend';
import { test } from '../support/agency';
import { afterLesson, comingStarts, inbox, monday, refused, scene, secondParent, tuesday } from './helpers';

const leave = ({ api, password }) => api.deleteAccount({ password });

test('unlinking undoes what that parent pays for, except inside 24 hours, and closes their view of the child', async ({
  agency,
}) => {
  const { parent, child, tutor, book } = await scene(agency, { credits: 200 });
  const first = await book(tuesday(), { repeatWeekly: true });
  const other = await secondParent(agency, child, 40);
  await agency.book(other, { tutor, student: child, start: tuesday(1, '10:00') });
  const kept = await parent.api.inviteParent({ id: child.id });
  agency.clock.set(tuesday(0, '08:00'));
  expect(await parent.api.previewUnlink({ id: child.id })).toEqual({
    lessons: 3,
    credits: 120,
    series: 1,
    goingAhead: 1,
  });

  await parent.api.unlinkChild({ id: child.id });
  expect(await parent.api.getWallet()).toEqual({ available: 160, held: 40 });
  expect(await comingStarts(child)).toEqual([tuesday(), tuesday(1, '10:00')]);
  expect(await comingStarts(parent)).toEqual([]);
  expect(JSON.stringify(await inbox(parent))).not.toContain(child.name);
  await refused(parent.api.getBooking({ id: first.id }), 404);
  await refused(parent.api.linkChild(kept), 404);
  await agency.advanceTo(monday(1));
  expect(await comingStarts(child)).toEqual([tuesday(1, '10:00')]);
});

test('suspending a tutor releases their lessons, ends their series and closes their access', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency, { credits: 200 });
  const { id } = await book(tuesday(), { repeatWeekly: true });
  agency.clock.set(tuesday(0, '16:00'));
  await agency.office((tx) => suspendTutor(tx, tutor.id, 'A check has lapsed.'));
  expect(await parent.api.getWallet()).toEqual({ available: 200, held: 0 });
  expect((await parent.api.listSeries()).items).toEqual([]);
  expect(await inbox(parent, 'cancelled')).toHaveLength(4);
  await refused(tutor.api.getBooking({ id }), 404);
  expect((await tutor.api.listPupils()).items).toEqual([]);
  expect(JSON.stringify(await inbox(tutor))).not.toContain('Maya');
});

test('deleting needs the password, and waits for a pending purchase', async ({ agency }) => {
  const parent = await agency.parent({ credits: 25 });
  await refused(parent.api.deleteAccount({ password: 'wrong' }), 403);
  const [{ id: packageId }] = (await parent.api.listPackages()).items;
  const purchase = await parent.api.createPurchase({ packageId, method: 'transfer' });
  expect(await parent.api.previewDeletion()).toMatchObject({
    creditsLeft: 25,
    whyNot: expect.stringContaining('pending'),
  });
  await refused(leave(parent), 409, 'purchase_pending');
  await parent.api.abandonPurchase(purchase);
  await leave(parent);
  await refused(parent.api.getMe(), 401);
  expect((await (await agency.parent({ email: parent.email })).api.getWallet()).available).toBe(0);
});

test("a deleted student's lessons are released, even the nearest, and nothing stored keeps their note or address", async ({
  agency,
}) => {
  const { parent, child, tutor, book, lesson } = await afterLesson(agency);
  await tutor.api.saveNote({ id: lesson.id, text: 'Private words' }, 'key');
  await tutor.api.sendMessage({ id: lesson.threadId, text: 'Private words' }, 'another key');
  await book(tuesday(0, '20:00'));
  await leave(child);

  expect(await parent.api.getWallet()).toEqual({ available: 80, held: 0 });
  expect((await parent.api.listLedger()).items[0].lesson.studentName).toBe('Former student');
  expect((await inbox(parent, 'family'))[0].title).toContain('deleted their account');
  expect(await inbox(tutor, 'cancelled')).toHaveLength(1);
  await refused(tutor.api.saveNote({ id: lesson.id, text: 'More words' }), 409);
  const [{ everything }] = await agency.sql(`select schema_to_xml('public', false, false, '')::text as everything`);
  expect(everything).not.toMatch(new RegExp(`Private words|${child.email}`));
});

test("a deleted tutor's notes stay with the family", async ({ agency }) => {
  const {
    parent,
    tutor,
    lesson: { id },
  } = await afterLesson(agency);
  await tutor.api.saveNote({ id, text: 'Well done.' });
  await leave(tutor);
  expect(await parent.api.getBooking({ id })).toMatchObject({
    tutorName: 'Former tutor',
    note: { text: 'Well done.' },
  });
  expect((await parent.api.searchTutors({ include: 'full' })).items).toEqual([]);
});

test('a parent who leaves frees a child with a login and takes along one without', async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency, { delegated: true });
  const anya = await parent.api.addChild({ name: 'Anya', level: 'KS2' });
  await book();
  await agency.book(parent, { tutor, student: anya, start: tuesday(1) });
  expect(await parent.api.previewDeletion()).toMatchObject({ lessons: 2, credits: 80, children: ['Anya'] });
  await leave(parent);
  expect((await child.api.getMe()).schedulingMode).toBe('self');
  expect(await comingStarts(tutor)).toEqual([]);
  expect((await tutor.api.listPupils()).items).toMatchObject([{ id: child.id }]);
});

test('the last parent deletes a child who has no login', async ({ agency }) => {
  const { parent, child, book } = await scene(agency);
  const { password } = parent;
  const anya = await parent.api.addChild({ name: 'Anya', level: 'KS2' });
  await book(tuesday(), { student: anya });
  await refused(parent.api.deleteChild({ id: child.id, password }), 403);
  await parent.api.deleteChild({ id: anya.id, password });
  expect((await parent.api.listChildren()).items).toMatchObject([{ id: child.id }]);
  expect(await parent.api.getWallet()).toEqual({ available: 120, held: 0 });
});

test("a deleted student's notes and messages go from the replies kept for repeats, and no others", async ({
  agency,
}) => {
  const { child, tutor, lesson } = await afterLesson(agency);
  await tutor.api.saveNote({ id: lesson.id, text: 'Struggles with fractions' }, 'note');
  await tutor.api.sendMessage({ id: lesson.threadId, text: 'Bring a ruler' }, 'message');
  await tutor.api.readThread({ id: lesson.threadId }, 'no reply');
  await tutor.api.updateMe({ pushOn: false }, 'own');
  await child.api.deleteAccount({ password: child.password });
  const keys = ['note', 'message', 'no reply', 'own'];
  expect(await agency.sql('select key from remembered_answers where key = any ($1) order by key', keys)).toEqual([
    { key: 'no reply' },
    { key: 'own' },
  ]);
});

import { expect } from 'vitest';
import { test } from '../support/agency';
import { inbox, scene, tuesday } from './helpers';

const DAY_BEFORE = '2027-02-01T17:00:00Z';

test('reminders come the day before and an hour before, once each, and only the first is emailed', async ({
  agency,
}) => {
  const { parent, child, tutor, book } = await scene(agency);
  await parent.api.updateMe({ emailNotices: true });
  await book();
  for (const now of ['2027-02-01T16:59:00Z', DAY_BEFORE, tuesday(0, '15:59'), tuesday(0, '16:00'), tuesday(0, '16:30')])
    await agency.advanceTo(now);
  expect((await inbox(tutor)).map(({ kind }) => kind)).toEqual(['starting', 'booked', 'account']);
  for (const person of [parent, child]) {
    expect(await inbox(person, 'reminder')).toMatchObject([{ createdAt: '2027-02-01T17:00:00.000Z' }]);
    expect(await inbox(person, 'starting')).toMatchObject([{ createdAt: tuesday(0, '16:00') }]);
  }
  expect(agency.mailbox.received).toMatchObject([
    { to: parent.email, subject: 'Reminder: Maths on Tue 2 Feb at 17:00' },
  ]);
});

test('a cancelled lesson gets no reminder, even one already waiting to be emailed', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  await parent.api.updateMe({ emailNotices: true });
  const { id } = await book();
  agency.mailbox.mood = 'refusing';
  await agency.advanceTo(DAY_BEFORE);
  await tutor.api.cancelBooking({ id });
  agency.mailbox.mood = 'accepting';
  await agency.advanceTo(tuesday(0, '16:30'));
  expect(agency.mailTo(parent)).toMatchObject([{ subject: 'Lesson on Tue 2 Feb at 17:00 cancelled' }]);
  expect(await inbox(parent, 'starting')).toEqual([]);
});

test('mail that waited does not tell of a new time for a lesson since cancelled', async ({ agency }) => {
  const { parent, tutor, book } = await scene(agency);
  await tutor.api.updateMe({ emailNotices: true });
  const { id } = await book();
  agency.mailbox.mood = 'refusing';
  await parent.api.moveBooking({ id, start: tuesday(1) });
  await parent.api.cancelBooking({ id });
  await agency.runJobs();
  agency.mailbox.mood = 'accepting';
  await agency.runJobs();
  expect(agency.mailTo(tutor)).toMatchObject([{ subject: 'Lesson on Tue 9 Feb at 17:00 cancelled' }]);
});

test('a moved lesson is reminded of at its new time', async ({ agency }) => {
  const { parent, book } = await scene(agency);
  const { id } = await book();
  await agency.advanceTo(DAY_BEFORE);
  await parent.api.moveBooking({ id, start: tuesday(1) });
  await agency.advanceTo(tuesday(1, '09:00'));
  expect((await inbox(parent, 'reminder'))[0].title).toContain('Tue 9 Feb');
});

test('a push follows the switch and the session, and the inbox has the notice either way', async ({ agency }) => {
  const { tutor, book } = await scene(agency, { credits: 200 });
  const pushesAfterBooking = async (week) => {
    await book(tuesday(week));
    await agency.runJobs();
    return agency.push.sentTo('phone').length;
  };
  await tutor.api.setPushToken({ token: 'phone' });
  expect(await pushesAfterBooking(0)).toBe(1);
  await tutor.api.updateMe({ pushOn: false });
  expect(await pushesAfterBooking(1)).toBe(1);
  expect(await inbox(tutor, 'booked')).toHaveLength(2);
  await tutor.api.updateMe({ pushOn: true });
  await tutor.api.signOut();
  expect(await pushesAfterBooking(2)).toBe(1);
});

test('a phone that changes hands stops hearing about its last user', async ({ agency }) => {
  const { tutor, book } = await scene(agency);
  await tutor.api.setPushToken({ token: 'phone' });
  await (await agency.student()).api.setPushToken({ token: 'phone' });
  await book();
  await agency.runJobs();
  expect(agency.push.sentTo('phone')).toEqual([]);
});

test('notices are marked read one at a time or all together, by their reader alone', async ({ agency }) => {
  const { parent, child, book } = await scene(agency);
  for (const week of [0, 1]) await book(tuesday(week));
  const [{ id: noticeId }] = await inbox(child);
  const unread = async () => (await child.api.listNotices()).unread;
  await parent.api.readNotices({ noticeId, andEarlier: true });
  expect(await unread()).toBe(3);
  await child.api.readNotices({ noticeId });
  expect(await unread()).toBe(2);
  await child.api.readNotices({ noticeId, andEarlier: true });
  expect(await unread()).toBe(0);
});

test('a notice leaves out the name of its own reader', async ({ agency }) => {
  const { child, tutor, book } = await scene(agency);
  await book();
  expect(await inbox(tutor, 'booked')).toMatchObject([{ body: 'Maths for Maya.' }]);
  expect(await inbox(child)).toMatchObject([
    { body: 'Maths with Tom Okafor.' },
    { title: 'Priya Raman is now linked to you as a parent' },
  ]);
});

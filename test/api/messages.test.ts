import { expect } from 'vitest';
import { test } from '../support/agency';
import { inbox, refused, scene, secondParent, tuesday } from './helpers';

test('a student and a tutor have one thread, which every linked parent reads and writes', async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency, { delegated: true });
  expect((await tutor.api.listThreads()).items).toEqual([]);
  const [{ threadId: id }] = await Promise.all([book(), book(tuesday(1))]);
  await tutor.api.sendMessage({ id, text: 'Bring a calculator.' });
  await child.api.sendMessage({ id, text: 'Will do' });
  const other = await secondParent(agency, child);
  await other.api.sendMessage({ id, text: 'I will check.' });

  expect((await other.api.listMessages({ id })).items.map(({ authorRole }) => authorRole)).toEqual([
    'parent',
    'student',
    'tutor',
  ]);
  expect(await tutor.api.getThread({ id })).toMatchObject({ parents: [parent.name, other.name], whyNot: null });
  expect((await parent.api.listThreads()).items).toMatchObject([{ id, unread: true, lastText: 'I will check.' }]);
  expect(await inbox(parent, 'message')).toHaveLength(1);
  await parent.api.readThread({ id });
  expect((await parent.api.getThread({ id })).unread).toBe(false);
});

test('no tutor has a private channel to a child', async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency);
  const { threadId: id } = await book();
  agency.clock.set(tuesday(0, '10:00'));
  await parent.api.unlinkChild({ id: child.id });
  for (const { api } of [tutor, child]) await refused(api.sendMessage({ id, text: 'Hello' }), 403);
  await refused(parent.api.listMessages({ id }), 404);
});

test('a student who pays for their own lessons can write to their tutor', async ({ agency }) => {
  const [adult, tutor] = await Promise.all([agency.student({ credits: 40 }), agency.tutor()]);
  const lesson = await agency.book(adult, { tutor, start: tuesday() });
  await tutor.api.cancelBooking(lesson);
  const send = () => adult.api.sendMessage({ id: lesson.threadId, text: 'When else suits?' }, 'key');
  expect(await send()).toEqual(await send());
  expect((await tutor.api.listMessages({ id: lesson.threadId })).items).toHaveLength(1);
});

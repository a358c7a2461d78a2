import { expect } from 'vitest';
import { test } from '../support/agency';
import { afterLesson, refused, scene, secondParent } from './helpers';

const words = { text: 'Factorising is solid now.', homework: 'Exercise 4B' };
const noteSeenBy = async ({ api }, { id }) => (await api.getBooking({ id })).note;

async function subscribed(agency) {
  const people = await afterLesson(agency);
  await people.parent.api.updateMe({ emailNotes: true });
  return { ...people, save: (more = {}) => people.tutor.api.saveNote({ id: people.lesson.id, ...words, ...more }) };
}

test('a note belongs to a marked lesson', async ({ agency }) => {
  const { tutor, book } = await scene(agency);
  await refused(tutor.api.saveNote({ id: (await book()).id, ...words }), 409, 'not_marked');
});

test('a draft is seen only by its tutor, before publishing and after', async ({ agency }) => {
  const { parent, tutor, lesson, save } = await subscribed(agency);
  await save({ status: 'draft' });
  expect(await noteSeenBy(parent, lesson)).toBeNull();
  expect(await noteSeenBy(tutor, lesson)).toMatchObject({ ...words, status: 'draft' });
  expect((await tutor.api.listBookings({ when: 'unfinished' })).items).toHaveLength(1);
  await refused(save({ text: ' ' }), 400);

  await save();
  await save({ text: 'Half a thou', status: 'draft' });
  expect((await parent.api.listBookings({ when: 'noted' })).items).toMatchObject([
    { note: { ...words, status: 'published', draft: null } },
  ]);
  expect((await noteSeenBy(tutor, lesson)).draft.text).toBe('Half a thou');
  expect((await tutor.api.listBookings({ when: 'unfinished' })).items).toEqual([]);
});

test("the first publish emails each opted-in address once, in its reader's zone", async ({ agency }) => {
  const { parent, child, save } = await subscribed(agency);
  await secondParent(agency, child);
  await child.api.updateMe({ emailNotes: true, timezone: 'America/New_York' });
  await Promise.all([save(), save()]);
  await agency.runJobs();
  await save({ text: 'A later edit.' });
  await agency.runJobs();

  expect(agency.mailbox.received).toHaveLength(2);
  expect(agency.mailTo(parent)).toMatchObject([
    {
      subject: 'Maths note for Maya',
      text: expect.stringContaining(words.homework),
      html: expect.stringContaining(words.text),
    },
  ]);
  expect(agency.mailTo(child)[0].text).toMatch(/Tue 2 Feb at 12:00[^]*America\/New_York/);
});

test('with SMTP down a note is published at once, and emailed once when it is back', async ({ agency }) => {
  const { parent, lesson, save } = await subscribed(agency);
  agency.mailbox.mood = 'refusing';
  await save();
  await agency.runJobs();
  expect(await noteSeenBy(parent, lesson)).toMatchObject({ status: 'published', emailedAt: null });
  agency.mailbox.mood = 'accepting';
  await agency.runJobs();
  await agency.runJobs();
  expect(agency.mailTo(parent)).toHaveLength(1);
});

test('mail that waited does not reach a parent who has been unlinked since', async ({ agency }) => {
  const { parent, child, save } = await subscribed(agency);
  agency.mailbox.mood = 'refusing';
  await save();
  await parent.api.unlinkChild({ id: child.id });
  await agency.runJobs();
  agency.mailbox.mood = 'accepting';
  await agency.runJobs();
  expect(agency.mailbox.received).toEqual([]);
});

test('one click unsubscribes, and merely opening the link does not', async ({ agency }) => {
  const { parent, save } = await subscribed(agency);
  await save();
  await agency.runJobs();
  const { headers } = agency.mailTo(parent)[0];
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const [, url] = headers.find((header) => header.startsWith('List-Unsubscribe:')).match(/<(.+)>/);

  await fetch(url);
  expect((await parent.api.getMe()).emailNotes).toBe(true);
  expect((await fetch(`${url}x`, { method: 'POST' })).status).toBe(404);
  await fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
  expect((await parent.api.getMe()).emailNotes).toBe(false);
});

test('homework that the student ticks off is seen by all, until it changes', async ({ agency }) => {
  const { parent, child, tutor, lesson, save } = await subscribed(agency);
  await save({ status: 'draft' });
  await refused(child.api.tickHomework({ id: lesson.id, done: true }), 409, 'no_homework');
  await save();
  await child.api.tickHomework({ id: lesson.id, done: true });
  await save({ text: 'A typo mended.' });
  for (const person of [parent, tutor]) expect((await noteSeenBy(person, lesson)).homeworkDone).toBe(true);
  expect((await save({ homework: 'Exercise 5A' })).homeworkDone).toBe(false);
});

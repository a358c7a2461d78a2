import { parse } from 'csv-parse/sync';
import ical from 'node-ical';
import { expect } from 'vitest';
import { test } from '../support/agency';
import { afterLesson, scene, secondParent, tuesday } from './helpers';

async function eventsAt(url) {
  const events = Object.values(ical.sync.parseICS(await (await fetch(url)).text()));
  return events
    .filter(({ type }) => type === 'VEVENT')
    .map((event) => ({ ...event, start: event.start.toISOString() }));
}

test('a subscribed lesson keeps its UID while its SEQUENCE rises, and then shows as cancelled', async ({ agency }) => {
  const { parent, book } = await scene(agency);
  const { id } = await book();
  const { url } = await parent.api.createCalendarFeed();
  expect(await eventsAt(url)).toMatchObject([{ uid: id, sequence: 0, start: tuesday(), status: 'CONFIRMED' }]);
  await parent.api.moveBooking({ id, start: tuesday(1) });
  expect(await eventsAt(url)).toMatchObject([{ uid: id, sequence: 1, start: tuesday(1) }]);
  await parent.api.cancelBooking({ id });
  expect(await eventsAt(url)).toMatchObject([{ uid: id, sequence: 2, status: 'CANCELLED' }]);
});

test('a long venue with commas, a line break and accents reads back unchanged', async ({ agency }) => {
  const location =
    'Bibliothèque Sainte-Geneviève, salle d’étude; 2ème étage\nAccès côté cour, près de l’école \\ Åsa’s café 🎹, Панчево';
  const { tutor, book } = await scene(agency, {}, { locations: [location] });
  await book(tuesday(), { location });
  const { url } = await tutor.api.createCalendarFeed();
  expect(await eventsAt(url)).toMatchObject([{ location }]);
  for (const line of (await (await fetch(url)).text()).split('\r\n'))
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
});

test('a feed stops at its old address when it is renewed or revoked', async ({ agency }) => {
  const { api } = await agency.parent();
  const [first, second] = [await api.createCalendarFeed(), await api.createCalendarFeed()];
  expect(await api.getCalendarFeed()).toEqual(second);
  expect((await fetch(first.url)).status).toBe(404);
  await api.revokeCalendarFeed();
  expect((await fetch(second.url)).status).toBe(404);
});

test('a monthly statement runs from its opening balance', async ({ agency }) => {
  agency.clock.set('2027-01-31T12:00:00Z');
  const { parent } = await afterLesson(agency);
  agency.clock.set('2027-03-01T00:00:00Z');
  await agency.grant(parent, 5);
  const { url } = await parent.api.linkStatement({ month: '2027-02' });
  expect(parse(await (await fetch(url)).text(), { columns: true })).toMatchObject([
    { Entry: 'Opening balance', Balance: '120' },
    { Date: '2027-02-02', Entry: 'Lesson charge', Student: 'Maya', Tutor: 'Tom Okafor', Credits: '-40', Balance: '80' },
  ]);
});

test("one's own data downloads whole, without a co-parent's address, by a link that expires", async ({ agency }) => {
  const { parent, child, tutor, lesson } = await afterLesson(agency);
  const other = await secondParent(agency, child);
  await tutor.api.saveNote({ id: lesson.id, text: 'Well done.' });
  await tutor.api.sendMessage({ id: lesson.threadId, text: 'Thank you.' });
  const { url } = await parent.api.linkOwnData();
  const data = await (await fetch(url)).text();
  expect(JSON.parse(data)).toMatchObject({
    account: { email: parent.email },
    wallet: { available: 80 },
    children: [{ id: child.id }],
    pastLessons: [{ note: { text: 'Well done.' } }],
    ledger: [{ amount: -40 }, { amount: 120 }],
    messages: [{ text: 'Thank you.' }],
  });
  expect(data).not.toContain(other.email);
  expect(await (await fetch((await tutor.api.linkOwnData()).url)).json()).toMatchObject({
    tutorProfile: { ratePerHour: 40 },
  });
  agency.clock.set(tuesday(0, '19:05'));
  expect((await fetch(url)).status).toBe(404);
});

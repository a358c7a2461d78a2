import { expect } from 'vitest';

/** Tuesdays at 17:00, from the day after the tests' Monday morning. */
export const tuesday = (week = 0, time = '17:00') =>
  new Date(Date.parse(`2027-02-02T${time}:00Z`) + week * 7 * 86_400_000).toISOString();

/** The tests' Monday morning, some weeks on. */
export const monday = (week) => new Date(Date.parse('2027-02-01T09:00:00Z') + week * 7 * 86_400_000).toISOString();

export const refused = (request, status, code?) =>
  expect(request).rejects.toMatchObject({ status, ...(code && { code }) });

/** Each request's refusal code, or "ok", sorted. */
export async function race(...requests) {
  const results = await Promise.allSettled(requests);
  return results.map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code)).sort();
}

export const inbox = async ({ api }, kind?) =>
  (await api.listNotices()).items.filter((notice) => !kind || notice.kind === kind);

export const comingLessons = async ({ api }) =>
  (await api.listBookings()).items.filter(({ status }) => status !== 'cancelled');
export const comingStarts = async (actor) => (await comingLessons(actor)).map(({ start }) => start);

export const ledgerOf = async ({ api }) =>
  (await api.listLedger()).items.map(({ type, amount }) => `${type} ${amount}`);

export const slotsOn = async ({ api }, tutor, date, more = {}) =>
  (await api.listSlots({ id: tutor.id, from: date, to: date, ...more })).items;

/** A family with 120 credits, a tutor, and a way for whoever manages the child to book with them. */
export async function scene(agency, familyDetails = {}, tutorDetails = {}) {
  const [{ parent, child }, tutor] = await Promise.all([agency.family(familyDetails), agency.tutor(tutorDetails)]);
  const booker = familyDetails.delegated ? child : parent;
  const book = (start = tuesday(), more = {}) => agency.book(booker, { tutor, student: child, start, ...more });
  return { parent, child, tutor, book };
}

/** The same, an hour after a lesson that has been marked as held. */
export async function afterLesson(agency) {
  const people = await scene(agency);
  const { id } = await people.book();
  agency.clock.set(tuesday(0, '19:00'));
  return { ...people, lesson: await people.tutor.api.markBooking({ id, status: 'held' }) };
}

export async function secondParent(agency, child, credits = 0) {
  const other = await agency.parent({ name: 'Dev Raman', credits });
  await agency.link(other, child);
  return other;
}

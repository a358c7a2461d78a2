import fc from 'fast-check';
import { expect } from 'vitest';
import { apiClient } from '../../../dev/client';
import { startDevServer } from '../../../dev/server/devServer';
import { suspendTutor } from '../../../server/src/membership/suspend';
import { allPages, PAGE_SIZE } from '../../../server/src/platform/paging';
import { approveTutor } from '../../../server/src/tutors/approval';
import { test as agencyTest } from '../../support/agency';
import { outcomeOf } from '../support/outcome';
import { report, seed, sized, times } from '../support/size';
import { dateOf, DAY, dayAt, iso, minutesOf, wallAt } from '../support/wallTime';
import { availabilityAround, momentsBefore, occasions, preferencesAround } from './arbitraries';
import { referenceSlots } from './reference';

const TUTORS = PAGE_SIZE + 4;

const test = agencyTest.extend({
  async second({ agency: { databaseUrl, clock } }, run) {
    const server = await startDevServer({ databaseUrl, databaseConnections: 4 }, clock);
    await run(server);
    await server.stop();
  },
});

const exactly = (length: number, item) => fc.array(item, { minLength: length, maxLength: length });

const scenes = occasions.chain((occasion) =>
  fc.record({
    now: momentsBefore(occasion),
    setups: exactly(
      TUTORS,
      fc.record({
        ...availabilityAround(occasion),
        timezone: occasion.zone,
        subjects: fc.constantFrom(['Maths'], ['Maths', 'English']),
      }),
    ),
    searches: exactly(
      3,
      fc.record({
        preference: preferencesAround(occasion),
        subject: fc.constantFrom(undefined, 'Maths', 'English'),
        include: fc.constantFrom(undefined, 'full'),
        repeatWeekly: fc.boolean(),
      }),
    ),
  }),
);

async function expectSearchToAgree(api, diaries, { preference, subject, include }, now: number) {
  const expected = diaries
    .filter(({ subjects }) => !subject || subjects.includes(subject))
    .map((diary) => ({ diary, id: diary.id, slots: referenceSlots(diary, preference, now).map(iso) }))
    .filter(({ slots }) => include || slots.length > 0)
    .sort((a, b) => (`${a.slots[0] ?? 'never'} ${a.id}` < `${b.slots[0] ?? 'never'} ${b.id}` ? -1 : 1));

  const cards = [];
  for await (const page of allPages((cursor) => api.searchTutors({ ...preference, subject, include, cursor })))
    cards.push(...page.map((card) => [card.id, card.nextFreeSlot]));
  expect(cards).toEqual(expected.map(({ id, slots }) => [id, slots[0] ?? null]));

  const allDay = { ...preference, startMin: undefined, endMin: undefined };
  for (const { id, diary } of expected.slice(0, 6))
    expect((await api.listSlots({ id, ...allDay })).items).toEqual(referenceSlots(diary, allDay, now).map(iso));
  return expected.filter(({ slots }) => slots.length > 0);
}

/** Books a tutor's next slot, and writes what that took into their diary. */
async function takeSlot(agency, student, { diary, slots: [start] }, { preference: { durationMin }, repeatWeekly }) {
  const { code } = await outcomeOf(agency.book(student, { tutor: diary, start, durationMin, repeatWeekly }));
  expect(['ok', 'student_busy', 'series_overlap']).toContain(code);

  const lessons = await agency.sql(`select * from bookings where tutor_id = $1 and status = 'booked'`, diary.id);
  diary.lessons = lessons.map((lesson) => [lesson.starts_at, lesson.ends_at].map(minutesOf));
  if (code !== 'ok' || !repeatWeekly) return;
  const [day, wall] = [dayAt, wallAt].map((read) => read(diary.timezone, minutesOf(start)));
  diary.reserved.push({ nextDate: dateOf(day + 28), startMin: wall % DAY, durationMin });
}

test('search and slots agree with the reference, straight after another server’s writes', async ({
  agency,
  second,
}) => {
  const tutors = await Promise.all(times(TUTORS, () => agency.tutor()));
  const student = await agency.student({ credits: 100_000 });
  // The scenes are months apart, and no session may lapse between them.
  await agency.sql(`update sessions set last_used_at = '2099-01-01'`);
  const searching = apiClient(second.url, student.token);
  const profile = await tutors[0].api.getTutorProfile();

  const agree = fc.asyncProperty(scenes, async ({ now, setups, searches }) => {
    agency.clock.set(iso(now));
    const diaries = setups.map((setup, index) => ({ ...setup, id: tutors[index].id, lessons: [], reserved: [] }));
    await Promise.all(
      tutors.flatMap(({ api }, index) => [
        api.saveTutorProfile({ ...profile, ...setups[index] }),
        api.saveAvailability(setups[index]),
      ]),
    );

    for (const search of searches) {
      const found = await expectSearchToAgree(searching, diaries, search, now);
      for (const match of found.slice(0, 3)) await takeSlot(agency, student, match, search);
      await expectSearchToAgree(searching, diaries, search, now);
    }

    // Suspending a tutor takes them out of search, and clears their diary for the next scene.
    const booked = diaries.filter(({ lessons }) => lessons.length > 0);
    for (const { id } of booked) await agency.office((tx) => suspendTutor(tx, id, 'Checks have lapsed'));
    const others = diaries.filter((diary) => !booked.includes(diary));
    await expectSearchToAgree(searching, others, searches[0], now);
    for (const { id } of booked) await agency.office((tx) => approveTutor(tx, id));
  });

  // A failed scene leaves its lessons behind, so it cannot be shrunk.
  const numRuns = sized(4, 100);
  await fc.assert(agree, { seed, numRuns, endOnFailure: true, unbiased: true });

  const [{ lessons }] = await agency.sql('select count(*)::int as lessons from bookings');
  expect(lessons).toBeGreaterThan(0);
  report('Search over HTTP', { scenes: numRuns, tutors: TUTORS, lessons });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { earliestStart, freeTime, whyNotFree } from '../../../server/src/slots/freeTime';
import { allFits } from '../../../server/src/slots/spans';
import { daysCovering, toWanted } from '../../../server/src/slots/windows';
import { report, seed, sized, times } from '../support/size';
import { DAY, instantAt, iso, minutesOf } from '../support/wallTime';
import { diariesAround, momentsBefore, occasions, preferencesAround } from './arbitraries';
import { freeMinutes, referenceSlots } from './reference';

const runs = { seed, numRuns: sized(500, 10_000) };
const at = (minute: number) => new Date(iso(minute));

const cases = occasions.chain((occasion) =>
  fc.record({ diary: diariesAround(occasion), preference: preferencesAround(occasion), now: momentsBefore(occasion) }),
);

test.for([
  ['Europe/London', '2027-03-28T01:30', '2027-03-28T01:30'],
  ['Europe/London', '2027-03-28T02:00', '2027-03-28T01:00'],
  ['Europe/London', '2027-10-31T01:50', '2027-10-31T00:50'],
  ['Europe/London', '2027-10-31T02:00', '2027-10-31T02:00'],
  ['Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-02T15:45'],
  ['Asia/Kolkata', '2027-02-01T09:00', '2027-02-01T03:30'],
])('the reference reads the clock in %s at %s as %sZ', ([zone, wall, instant]) => {
  expect(iso(instantAt(zone, minutesOf(`${wall}Z`)))).toBe(`${instant}:00.000Z`);
});

test('the slots offered are those of the reference', () => {
  let slots = 0;
  const agree = fc.property(cases, ({ diary, preference, now }) => {
    const free = freeTime(
      diary,
      daysCovering(at(minutesOf(preference.from) - DAY), at(minutesOf(preference.to) + DAY)),
    );
    const offered = allFits(free, toWanted(preference, at(now)), earliestStart(diary, at(now)));

    expect(offered.map(iso)).toEqual(referenceSlots(diary, preference, now).map(iso));
    slots += offered.length;
  });

  fc.assert(agree, runs);
  expect(slots).toBeGreaterThan(runs.numRuns);
  report('Slots offered', { cases: runs.numRuns, slots });
});

test('the starts that can be booked are those that the reference finds free', () => {
  const agree = fc.property(cases, ({ diary, preference: { from, durationMin } }) => {
    const first = minutesOf(from);
    const starts = times((3 * DAY) / 15, (index) => first + 15 * index);
    const free = freeMinutes(diary, first, first + 4 * DAY);

    expect(starts.filter((start) => !whyNotFree(diary, at(start), durationMin)).map(iso)).toEqual(
      starts.filter((start) => free.covers(start, durationMin)).map(iso),
    );
  });

  fc.assert(agree, runs);
});

import { expect } from 'vitest';
import { apiClient } from '../../dev/client';
import { logins, testPassword } from '../../dev/logins';
import { seedPeople } from '../../dev/seed/people';
import { findBreaches } from '../../server/src/invariants';
import { test } from '../support/agency';

// The first minutes of a week, and the last of one in which the clocks change.
test.for(['2027-02-01T00:05:00Z', '2027-10-31T23:55:00Z'])(
  'seeded on %s, the sample agency has something to show',
  async (today, { agency }) => {
    await seedPeople(agency, new Date(today));
    const signIn = async ({ email }) =>
      apiClient(agency.url, (await agency.visitor.signIn({ email, password: testPassword })).token);
    const [parent, tutor] = [await signIn(logins.parent), await signIn(logins.tutor)];

    expect((await parent.searchTutors()).total).toBe(12);
    expect((await parent.listBookings({ when: 'noted' })).items).toHaveLength(20);
    expect((await parent.listSeries()).items.map(({ active }) => active)).toEqual([true, true, true]);
    expect((await tutor.listBookings({ when: 'unfinished' })).items).not.toEqual([]);
    expect(await findBreaches(agency.services.pool)).toEqual([]);
  },
);

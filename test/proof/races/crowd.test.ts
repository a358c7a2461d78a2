import { expect, test } from 'vitest';
import { hours, lessonRequest } from '../../support/agency';
import { clusterOf } from '../support/cluster';
import { codesOf } from '../support/outcome';
import { report, sized, tally, times } from '../support/size';
import { HOUR, iso, minutesOf } from '../support/wallTime';

const cluster = clusterOf(3);
const { clients, rounds } = sized({ clients: 20, rounds: 10 }, { clients: 100, rounds: 1000 });

test(`of ${clients} clients who want one slot, one gets it and the others lose nothing`, async () => {
  const tutor = await cluster.tutor({ blocks: hours(0, 24) });
  const students = await Promise.all(times(clients, () => cluster.student({ credits: 40 * rounds })));

  for (let round = 0; round < rounds; round++) {
    const requests = times(clients, (place) => {
      const student = students[(round + place) % clients];
      // In odd rounds the starts differ, and still overlap.
      const start = minutesOf('2027-02-02') + round * 2 * HOUR + (round % 2) * (place % 4) * 15;
      return cluster.apiAt(place, student).createBooking(lessonRequest(student, { tutor, start: iso(start) }));
    });
    expect(tally(await codesOf(requests)), `round ${round}`).toEqual({ ok: 1, slot_taken: clients - 1 });
  }

  const [stored] = await cluster.sql(
    'select count(*)::int as lessons, (select sum(held)::int from wallets) as held from bookings',
  );
  expect(stored).toEqual({ lessons: rounds, held: 40 * rounds });
  await cluster.expectSound();
  report('One slot', { clients, rounds, ...stored });
});

test('one request sent to every server at once is paid for once, and answered alike', async () => {
  const parent = await cluster.parent();
  const [offer] = (await parent.api.listPackages()).items;
  const order = { packageId: offer.id, method: 'card', cardToken: 'tok_ok' };

  for (let round = 0; round < rounds; round++) {
    const replies = await Promise.all(
      times(6, (turn) => cluster.apiAt(turn, parent).createPurchase(order, `${round}`)),
    );
    expect(replies).toEqual(times(6, () => ({ ...replies[0], status: 'succeeded' })));
  }

  expect(await parent.api.getWallet()).toEqual({ available: rounds * offer.baseCredits, held: 0 });
  await cluster.expectSound();
});

import { expect } from 'vitest';
import { test } from '../../support/agency';
import { report, sized, tally } from '../support/size';
import { fullYear, quickYear, simulate } from './simulate';

const year = sized(quickYear, fullYear);
const agencies = sized([''], ['north', 'south', 'east', 'west']);

test.concurrent.for(agencies)('a year of random steps goes as the model predicts %s', async (name, { agency }) => {
  const answers = tally(await simulate(agency, year, name));

  // A run in which nothing was ever allowed, or nothing refused, would agree with the model and show little.
  const allowed = ['book', 'buy', 'cancel', 'mark', 'move', 'link', 'unlink', 'endSeries', 'takeBreak', 'dailyJob'];
  const refused = ['book slot_taken', 'book credits_short', 'book not_allowed'];
  expect(Object.keys(answers)).toEqual(expect.arrayContaining([...allowed.map((step) => `${step} ok`), ...refused]));

  const counts = ['users', 'bookings', 'series', 'purchases', 'ledger'].map(
    (table) => `(select count(*) from ${table}) as ${table}`,
  );
  const [rows] = await agency.sql(`select ${counts}`);
  report(`Simulation, ${name}`, { steps: year.steps, until: agency.clock.now(), rows, answers });
});

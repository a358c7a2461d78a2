import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { findBreaches, promises } from '../../server/src/invariants';
import { test } from '../support/agency';

const verify = (DATABASE_URL: string) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/commands/verify.ts'], {
    env: { DATABASE_URL },
  }).then(
    (output) => ({ ...output, code: 0 }),
    (failure) => failure,
  );

/** Two children of one parent, each with a weekly lesson from the same tutor, and one purchase. */
async function smallAgency(agency) {
  const [tutor, { parent, child }] = await Promise.all([agency.tutor(), agency.family({ credits: 400 })]);
  const sibling = await parent.api.addChild({ name: 'Kit', level: 'KS2' });
  await agency.book(parent, { tutor, student: child, start: '2027-02-03T16:00:00Z', repeatWeekly: true });
  await agency.book(parent, { tutor, student: sibling, start: '2027-02-03T17:00:00Z', repeatWeekly: true });
  const [offer] = (await parent.api.listPackages()).items;
  await parent.api.createPurchase({ packageId: offer.id, method: 'card', cardToken: 'tok_ok' });
  return parent;
}

test('the command passes a sound database, and names the wallet that is one credit out', async ({ agency }) => {
  const parent = await smallAgency(agency);
  expect(await verify(agency.databaseUrl)).toMatchObject({ code: 0, stdout: expect.not.stringContaining('BROKEN') });

  await agency.sql('update wallets set available = available + 1 where account_id = $1', parent.id);

  expect(await verify(agency.databaseUrl)).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(`BROKEN  Each wallet equals its ledger: 1 at fault, such as ${parent.id}`),
  });
});

const DROP_GUARDS = `
  alter table bookings drop constraint bookings_tutor_overlap, drop constraint bookings_student_overlap;
  alter table wallets drop constraint wallets_never_negative;
  alter table students drop constraint students_delegated_by_a_parent;
  drop index bookings_one_per_series_week`;

// In the order of the promises. Each adds to the damage done before it.
const damage = [
  'update wallets set available = available + 1',
  'update wallets set held = held + 1',
  'update wallets set available = -1',
  'update bookings set cost_credits = cost_credits - 1',
  `update purchases set status = 'failed'`,
  `update bookings set duration_min = 75, ends_at = starts_at + interval '75 minutes'`,
  `update bookings set student_id = (select id from users where name = 'Kit')`,
  `update bookings set series_date = '2027-02-03'`,
  'update series set duration_min = 75',
  'update series set payer_id = student_id',
  'update students set delegated_by = user_id',
  `update users set deleted_at = created_at where name = 'Kit'`,
];

test('each invariant notices the damage that it is there for', async ({ agency }) => {
  await smallAgency(agency);
  await agency.sql(DROP_GUARDS);
  expect(damage).toHaveLength(promises.length);

  for (const [index, harm] of damage.entries()) {
    await agency.sql(harm);
    const broken = (await findBreaches(agency.services.pool)).map(({ promise }) => promise);
    expect(broken, harm).toEqual(promises.slice(0, index + 1));
  }
});

import { expect } from 'vitest';
import { test } from '../../support/agency';
import { quickYear, simulate } from './simulate';

const trigger = (when: string, condition: string, body: string) => `
  create function planted() returns trigger language plpgsql as $$ begin ${body}; return new; end $$;
  create trigger planted ${when} for each row when (${condition}) execute function planted()`;

// Each makes the test's own database behave as a mistake in the server would. Without one, the same year passes.
const faults = {
  'a release that does not reach the wallet': trigger(
    'after insert on ledger',
    `new.type = 'release'`,
    'update wallets set held = held + 1 where account_id = new.account_id',
  ),
  'a bonus granted twice': `drop index ledger_once_per_purchase; ${trigger(
    'after insert on ledger',
    `new.type = 'bonus' and pg_trigger_depth() = 0`,
    `insert into ledger (account_id, type, amount, purchase_id, created_at)
       values (new.account_id, new.type, new.amount, new.purchase_id, new.created_at);
     update wallets set available = available + new.amount where account_id = new.account_id`,
  )}`,
  'a move that is answered and not saved': trigger(
    'before update on bookings',
    'new.starts_at <> old.starts_at',
    'new.starts_at := old.starts_at; new.ends_at := old.ends_at',
  ),
  'a daily job that jumps a week': trigger(
    'before update on series',
    'new.next_date = old.next_date + 7',
    'new.next_date := new.next_date + 7',
  ),
  'a series that runs on after it is ended': trigger(
    'before update on series',
    `new.state = 'ended'`,
    'new.state := old.state',
  ),
  'a delegation that is not recorded': trigger('before update on students', 'true', 'new.delegated_by := null'),
};

test.for(Object.keys(faults))('the simulation catches %s', async (fault, { agency }) => {
  await agency.sql(faults[fault]);

  const running = simulate(agency, quickYear);

  await expect(running).rejects.toMatchObject({ name: 'AssertionError', message: expect.stringMatching(/^Step \d+/) });
});

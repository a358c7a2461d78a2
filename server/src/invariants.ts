import type { Pool } from 'pg';

const overlapsOf = (person: 'tutor_id' | 'student_id') => `
  select id from (
    select id, starts_at, max(ends_at) over (
      partition by ${person} order by starts_at, id rows between unbounded preceding and 1 preceding) as busy_until
    from bookings where status <> 'cancelled') lesson
  where starts_at < busy_until`;

/** Compares each row's ledger lines with the `(type, amount, due)` that it should have, both ways. */
const wrongLinesOf = (table: string, reference: string, types: string, expected: string) => `
  with due as (
    select id, payer_id, line.type, line.amount from ${table}, lateral (values ${expected}) line (type, amount, due)
    where due),
  posted as (select ${reference} as id, account_id, type::text, amount from ledger where type in (${types}))
  select distinct id from ((table due except all table posted) union all (table posted except all table due)) wrong`;

/** Each query gives the ids that break its promise. None leans on a constraint, which may be the thing that is missing. */
const invariants = {
  'Each wallet equals its ledger': `
    select account_id as id from wallets full join (
      select account_id, sum(amount) as available, -sum(amount) filter (where type in ('hold', 'release')) as held
      from ledger group by account_id) summed using (account_id)
    where (wallets.available, wallets.held) is distinct from (coalesce(summed.available, 0), coalesce(summed.held, 0))`,

  'Each wallet holds the cost of its live lessons': `
    select account_id as id from wallets full join (
      select payer_id as account_id, sum(cost_credits) as cost from bookings where status = 'booked' group by payer_id
    ) live using (account_id)
    where held is distinct from coalesce(cost, 0)`,

  'No wallet is, or ever was, below zero': `
    select account_id as id from wallets where available < 0 or held < 0
    union
    select account_id from (
      select account_id, sum(amount) over (partition by account_id order by id) as balance from ledger) running
    where balance < 0`,

  'Each lesson is held, released, charged and refunded at most once, as its state says': wrongLinesOf(
    'bookings',
    'booking_id',
    `'hold', 'release', 'charge', 'refund'`,
    `('hold', -cost_credits, true),
     ('release', cost_credits, status <> 'booked'),
     ('charge', -cost_credits, status in ('held', 'no_show') or payment in ('charged', 'refunded')),
     ('refund', cost_credits, payment = 'refunded')`,
  ),

  'Each payment is credited once, and nothing else is': wrongLinesOf(
    'purchases',
    'purchase_id',
    `'purchase', 'bonus'`,
    `('purchase', base_credits, status = 'succeeded'),
     ('bonus', bonus_credits, status = 'succeeded' and bonus_credits > 0)`,
  ),

  'No tutor has two lessons at once': overlapsOf('tutor_id'),

  'No student has two lessons at once': overlapsOf('student_id'),

  'No week of a series is booked twice': `
    select distinct series_id as id from bookings where series_id is not null and status <> 'cancelled'
    group by series_id, series_date having count(*) > 1`,

  'No two running series share a tutor’s time': `
    with running as (
      select id, tutor_id, duration_min, extract(dow from next_date)::int * 1440 + start_min as minute_of_week
      from series where state = 'active')
    select distinct later.id from running earlier join running later using (tutor_id)
    where later.id <> earlier.id
      and (later.minute_of_week - earlier.minute_of_week + 10080) % 10080 < earlier.duration_min`,

  'Each running series has an approved tutor and a payer who may pay': `
    select series.id from series join tutors on user_id = tutor_id join users payer on payer.id = payer_id
    where state = 'active' and (status <> 'approved' or payer.deleted_at is not null or payer_id <> all (coalesce(
      (select array_agg(parent_id) from links where links.student_id = series.student_id), array[student_id])))`,

  'No student has more than two parents, or is delegated by someone else': `
    select user_id as id from students left join links on student_id = user_id
    group by user_id having count(parent_id) > 2 or delegated_by <> all (array_remove(array_agg(parent_id), null))
      and delegated_by is not null`,

  'A deleted account keeps no address, session, link or coming lesson': `
    select id from users where deleted_at is not null and (email is not null
      or exists (select from sessions where user_id = users.id)
      or exists (select from links where users.id in (parent_id, student_id))
      or exists (select from bookings where users.id in (tutor_id, student_id) and status = 'booked' and starts_at > deleted_at))`,
};

export const promises = Object.keys(invariants);

export interface Breach {
  promise: string;
  count: number;
  /** The ids of the first few rows at fault. */
  examples: string[];
}

/** Reads one snapshot and changes nothing, so it can run beside live servers. */
export async function findBreaches(pool: Pool) {
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    const breaches: Breach[] = [];
    for (const [promise, culprits] of Object.entries(invariants)) {
      const { rows } = await client.query<{ id: string; count: number }>(
        `select id, (count(*) over ())::int as count from (${culprits}) culprit order by id limit 5`,
      );
      if (rows[0]) breaches.push({ promise, count: rows[0].count, examples: rows.map(({ id }) => id) });
    }
    return breaches;
  } finally {
    // Closing the connection ends the snapshot whatever happened.
    client.release(true);
  }
}

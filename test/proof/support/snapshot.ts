export const WRITTEN_TABLES = [
  ...['users', 'students', 'tutors', 'links', 'wallets', 'ledger', 'purchases', 'notices'],
  ...['bookings', 'series', 'notes', 'reports', 'threads', 'messages', 'waits'],
];

/** Copies the data, and gives a function that puts it back. */
export async function takeSnapshot({ sql }) {
  const tables = [...WRITTEN_TABLES, 'sessions', 'rate_limits'];
  // In one statement, so that foreign keys are checked only at its end.
  const forAll = (change) => `with ${tables.map((table) => `each_${table} as (${change(table)})`)} select`;

  await sql('create schema saved; alter table ledger disable trigger ledger_is_final');
  for (const table of tables) await sql(`create table saved.${table} as table ${table}`);
  return () =>
    sql(`${forAll((table) => `delete from ${table}`)};
      ${forAll((table) => `insert into ${table} overriding system value table saved.${table}`)}`);
}

/** Changes whenever any of the data does. */
export async function fingerprint({ sql }) {
  const digests = WRITTEN_TABLES.map(
    (table) => `md5(array(select each::text from ${table} each order by 1)::text) as ${table}`,
  );
  return (await sql(`select ${digests}`))[0];
}

import pg from 'pg';

const LOCAL_DATABASE = 'postgres://postgres:postgres@127.0.0.1:5432/chalkhour_dev';

export const devDatabaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE;

/** Another database on the same PostgreSQL server. */
export function siblingDatabase(name: string, url = devDatabaseUrl) {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

async function administer<Result>(url: string, work: (client: pg.Client, name: string) => Promise<Result>) {
  const client = new pg.Client({ connectionString: siblingDatabase('postgres', url), connectionTimeoutMillis: 10_000 });
  await client.connect();
  return work(client, decodeURIComponent(new URL(url).pathname.slice(1))).finally(() => client.end());
}

export const createDatabase = (url: string) =>
  administer(url, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount) await client.query(`create database ${client.escapeIdentifier(name)}`);
  });

export const dropDatabase = (url: string) =>
  administer(url, (client, name) =>
    client.query(`drop database if exists ${client.escapeIdentifier(name)} with (force)`),
  );

import { values, type Role } from '@chalkhour/contract';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context, Database } from '../../platform/context';
import { subquery } from '../../platform/database';
import { PAGE_PROBE, PAGE_SIZE, pageOf, readCursor } from '../../platform/paging';
import { users } from '../../schema';

// Each of these is the expression of an index on `users`.
const wholeName = sql`search_form(users.name) collate "C"`;
const laterNames = sql`substring(search_form(users.name) from ' (.*)') collate "C"`;
const lastName = sql`split_part(search_form(users.name), ' ', -1) collate "C"`;
const address = sql`users.email collate "C"`;

const position = z.object({ name: values.personName, id: values.id });
type Position = z.infer<typeof position>;

export const byName = [wholeName, users.id];

export const afterPerson = (last?: Position) =>
  last && sql`(${wholeName}, users.id) > (search_form(${last.name}), ${last.id})`;

/** The condition for a page of those who have a role, in order of name. */
export const listedFrom = (role: Role, cursor: string | undefined) =>
  and(eq(users.role, role), isNull(users.deletedAt), afterPerson(readCursor(cursor, position)));

export const pageOfPeople = <Row extends Position>(rows: Row[]) => pageOf(rows, ({ name, id }) => ({ name, id }));

const selectPeople = (db: Database) =>
  db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      role: users.role,
      available: subquery<number | null>(sql`select available from wallets where account_id = users.id`),
      relatives: subquery<string[]>(sql`select array(select name from users relative where id = any (array(
        select student_id from links where parent_id = users.id
        union all select parent_id from links where student_id = users.id)) order by name)`),
    })
    .from(users);

export type ListedPerson = Awaited<ReturnType<typeof selectPeople>>[number];

export const listPeople = async ({ db }: Context, role: Role, cursor: string | undefined) =>
  pageOfPeople(
    await selectPeople(db)
      .where(listedFrom(role, cursor))
      .orderBy(...byName)
      .limit(PAGE_PROBE),
  );

/**
 * Finds people by how a name or an email address begins, or by a payment's reference. It takes a page from each index,
 * so a common name costs no more than a rare one.
 */
export async function searchPeople({ db }: Context, text: string, among: readonly Role[]) {
  const name = sql`search_form(${text})`;
  const beginning = (key: SQL, start: SQL | string, roles = among) => sql`(
    select id from users where ${inArray(users.role, [...roles])} and deleted_at is null
      and ${key} >= ${start} and ${key} < ${start} || chr(1114111) order by ${key} limit ${PAGE_PROBE})`;
  const matches = [
    ...among.map((role) => beginning(wholeName, name, [role])),
    beginning(laterNames, name),
    beginning(lastName, name),
    beginning(address, text.toLowerCase()),
    sql`select payer_id from purchases where payment_ref = ${text.toUpperCase().replace(/[\s-]/g, '')}`,
  ];
  const rows = await selectPeople(db)
    .where(sql`users.id = any (array(${sql.join(matches, sql` union all `)}))`)
    .orderBy(...byName)
    .limit(PAGE_PROBE);
  return { items: rows.slice(0, PAGE_SIZE), more: rows.length > PAGE_SIZE };
}

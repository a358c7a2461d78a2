import { and, eq, isNull, lt } from 'drizzle-orm';
import type { Context, Transaction } from '../platform/context';
import { only, statement } from '../platform/database';
import { conflict, found } from '../platform/refusal';
import { daysAfter } from '../platform/time';
import { agency, bankStatements } from '../schema';
import { planImport } from './plan';
import { readStatement, type Choices } from './reading/statement';
import { readTable } from './reading/table';

const DRAFT_DAYS = 7;

export const findStatement = async ({ db }: Context, id: string) =>
  found((await db.select().from(bankStatements).where(eq(bankStatements.id, id)))[0], 'statement');

/** Keeps a file for its preview, unless it holds no table at all. Nothing is credited. */
export async function uploadStatement({ db, now }: Transaction, filename: string, file: Buffer) {
  await readTable(file);
  const draft = { filename, file, createdAt: now };
  return only(await db.insert(bankStatements).values(draft).returning({ id: bankStatements.id }));
}

const insertTransfers = statement(`
  insert into transfers (statement_id, date, amount_minor, currency, text, quoted_id, doubt, status)
  select $1, *, (case when doubt is null then 'matching' else 'waiting' end)::transfer_status
  from json_to_recordset($2)
    as line (date date, "amountMinor" int, currency text, text text, "quotedId" uuid, doubt transfer_doubt)`);

const alreadyImported = () => conflict('already_imported', 'This statement has already been imported.');

/** Records a statement's new lines, all or none. `matchTransfers` then credits those that match. */
export async function importStatement(tx: Transaction, id: string, choices: Choices) {
  // Imports take turns on the agency's row, so that each sees the lines of the one before.
  const { currency } = only(await tx.db.select().from(agency).for('update'));
  const { file } = await findStatement(tx, id);
  if (!file) throw alreadyImported();
  const plan = await planImport(tx, await readStatement(file, choices, currency, tx.now));
  if (!plan) throw conflict('ambiguous', 'Say how to read this statement before you import it.');

  const { layout, leftOut, planned } = plan;
  await insertTransfers(tx, id, JSON.stringify(planned));
  await tx.db
    .update(bankStatements)
    .set({ file: null, layout, leftOut, importedAt: tx.now })
    .where(eq(bankStatements.id, id));
  return planned.length;
}

const isDraft = isNull(bankStatements.importedAt);

export async function discardStatement(tx: Transaction, id: string) {
  await findStatement(tx, id);
  const { rowCount } = await tx.db.delete(bankStatements).where(and(eq(bankStatements.id, id), isDraft));
  if (!rowCount) throw alreadyImported();
}

export async function forgetDraftStatements({ db, now }: Context) {
  await db.delete(bankStatements).where(and(isDraft, lt(bankStatements.createdAt, daysAfter(now, -DRAFT_DAYS))));
}

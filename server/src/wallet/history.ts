import type { LedgerLine, Parsed } from '@chalkhour/contract';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { nameOf } from '../accounts/household';
import type { Context, Database } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lookedUp, oneRow } from '../platform/packed';
import { cursorTime, PAGE_PROBE, readCursor, toPage } from '../platform/paging';
import { bookings, ledger, purchases } from '../schema';

const position = z.tuple([cursorTime, z.int()]);

const { id, amount, createdAt, bookingId, purchaseId, reason } = ledger;

const line = oneRow({
  id: sql<string>`${id}::text`,
  type: sql<LedgerLine['type']>`${ledger.type}`,
  ...{ amount, createdAt, bookingId, purchaseId, reason },
  lesson: lookedUp(
    {
      subject: bookings.subject,
      start: bookings.start,
      status: sql<NonNullable<LedgerLine['lesson']>['status']>`${bookings.status}`,
      studentName: nameOf(bookings.studentId),
      tutorName: nameOf(bookings.tutorId),
    },
    (row) => sql`(select ${row} from bookings where bookings.id = ${bookingId})`,
  ),
  purchase: lookedUp(
    { packageName: purchases.packageName, priceMinor: purchases.priceMinor, currency: purchases.currency },
    (row) => sql`(select ${row} from purchases where purchases.id = ${purchaseId})`,
  ),
});

export const inHistory = sql`${ledger.accountId} = ${param('accountId')} and ledger.type not in ('hold', 'release')`;

/** Latest first. */
export const selectHistory = (db: Database, which: SQL) =>
  db.select({ line }).from(ledger).where(and(inHistory, which)).orderBy(desc(createdAt), desc(id));

const findPage = prepared((db) =>
  selectHistory(db, sql`(${createdAt}, ${id}) < (${param('before')}, ${param('beforeId')})`).limit(PAGE_PROBE),
);

export async function listLedger(ctx: Context, viewer: Pick<Viewer, 'id'>, { cursor }: Parsed<'listLedger'>) {
  const [before, beforeId] = readCursor(cursor, position) ?? ['infinity', 0];
  return toPage(
    await findPage(ctx, { accountId: viewer.id, before, beforeId }),
    (row) => [row.line.createdAt, Number(row.line.id)],
    (row) => row.line,
  );
}

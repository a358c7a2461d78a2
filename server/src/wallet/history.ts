import type { LedgerLine, Parsed } from '@chalkhour/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { nameOf } from '../accounts/household';
import type { Context } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { cursorTime, PAGE_PROBE, readCursor, toPage } from '../platform/paging';
import { bookings, ledger, purchases } from '../schema';

export const shownInHistory = sql`ledger.type not in ('hold', 'release')`;

export const entryNames = {
  purchase: 'Purchase',
  bonus: 'Bonus credits',
  charge: 'Lesson charge',
  refund: 'Refund',
  adjustment: 'Adjustment',
};

const position = z.tuple([cursorTime, z.int()]);

const findLines = prepared((db) => {
  const { id, amount, createdAt, bookingId, purchaseId, reason } = ledger;
  return db
    .select({
      line: { id, type: sql<LedgerLine['type']>`${ledger.type}`, amount, createdAt, bookingId, purchaseId, reason },
      lesson: {
        subject: bookings.subject,
        start: bookings.start,
        status: sql<NonNullable<LedgerLine['lesson']>['status']>`${bookings.status}`,
        studentName: nameOf(bookings.studentId),
        tutorName: nameOf(bookings.tutorId),
      },
      purchase: { packageName: purchases.packageName, priceMinor: purchases.priceMinor, currency: purchases.currency },
    })
    .from(ledger)
    .leftJoin(bookings, eq(bookings.id, ledger.bookingId))
    .leftJoin(purchases, eq(purchases.id, ledger.purchaseId))
    .where(
      and(
        eq(ledger.accountId, param('accountId')),
        shownInHistory,
        sql`(${createdAt}, ${id}) < (${param('before')}, ${param('beforeId')})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_PROBE);
});

export async function listLedger(
  ctx: Context,
  viewer: Pick<Viewer, 'id'>,
  { cursor, until }: Parsed<'listLedger'> & { until?: Date },
) {
  const [before, beforeId] = readCursor(cursor, position) ?? [until ?? 'infinity', 0];
  return toPage(
    await findLines(ctx, { accountId: viewer.id, before, beforeId }),
    ({ line }) => [line.createdAt, line.id],
    ({ line, lesson, purchase }) => ({ ...line, id: String(line.id), lesson, purchase }),
  );
}

import { eq, getTableColumns, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/household';
import type { Context, Database, Transaction } from '../platform/context';
import { statement, subquery } from '../platform/database';
import { conflict, found } from '../platform/refusal';
import { purchases, transfers, type Transfer } from '../schema';

export const hasTransfer = subquery<boolean>(
  sql`select count(*) > 0 from transfers paid where paid.purchase_id = ${purchases.id}`,
);

export const selectPurchases = (db: Database) =>
  db.select({ ...getTableColumns(purchases), payerName: nameOf(purchases.payerId), hasTransfer }).from(purchases);

/** A purchase with its payer's name, and whether a statement has shown its money. */
export type PurchaseRecord = Awaited<ReturnType<typeof selectPurchases>>[number];

const selectTransfer = ({ db }: Context, id: string) => db.select().from(transfers).where(eq(transfers.id, id));

export const readTransfer = async (ctx: Context, id: string) => found((await selectTransfer(ctx, id))[0], 'transfer');

/** Take it after the payer's lock. It keeps two people from giving one transfer to two families. */
export async function lockWaitingTransfer(tx: Transaction, id: string) {
  const transfer = found((await selectTransfer(tx, id).for('update'))[0], 'transfer');
  if (transfer.status !== 'waiting') throw conflict('not_waiting', 'This transfer has already been dealt with.');
  return transfer;
}

const saveStatus = statement('update transfers set status = $2, doubt = $3, purchase_id = $4 where id = $1');

export const saveTransfer = (tx: Transaction, { id, status, doubt, purchaseId }: Transfer) =>
  saveStatus(tx, id, status, doubt, purchaseId);

import { inArray } from 'drizzle-orm';
import type { Context, Transaction } from '../platform/context';
import { statement, transact } from '../platform/database';
import { lockPeople } from '../platform/locks';
import { markPaid } from '../purchases/settle';
import { purchases, transfers } from '../schema';
import { saveTransfer, selectPurchases } from './records';
import { verdictOn } from './verdict';

// Few enough that no family waits long for its lock.
const BATCH = 25;

interface Unmatched {
  id: string;
  quotedId: string;
  payerId: string;
}

const findUnmatched = statement<Unmatched>(`
  select id, quoted_id as "quotedId", (select payer_id from purchases where id = quoted_id) as "payerId"
  from transfers where status = 'matching' order by number`);

/** Judges each line again under its payer's lock, since its purchase may have changed since the import. */
async function matchBatch(tx: Transaction, batch: Unmatched[]) {
  const all = (key: keyof Unmatched) => batch.map((line) => line[key]);
  await lockPeople(tx, all('payerId'));
  const quoted = await selectPurchases(tx.db).where(inArray(purchases.id, all('quotedId')));
  const lines = await tx.db
    .select()
    .from(transfers)
    .where(inArray(transfers.id, all('id')))
    .orderBy(transfers.number);

  for (const line of lines) {
    const purchase = quoted.find(({ id }) => id === line.quotedId);
    if (!purchase || line.status !== 'matching') continue;
    const verdict = verdictOn(line, purchase);
    if (verdict.status === 'credited') await markPaid(tx, purchase);
    if (!verdict.doubt) purchase.hasTransfer = true;
    await saveTransfer(tx, { ...line, ...verdict, purchaseId: verdict.doubt ? null : purchase.id });
  }
}

/** Follows each import. It is also a sweep, which finishes for a server that stopped halfway. */
export async function matchTransfers(ctx: Context) {
  const unmatched = await findUnmatched(ctx);
  for (let done = 0; done < unmatched.length && !ctx.stopping.aborted; done += BATCH)
    await transact(ctx, (tx) => matchBatch(tx, unmatched.slice(done, done + BATCH)));
}

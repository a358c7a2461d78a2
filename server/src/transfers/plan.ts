import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { mapInTurns } from '../platform/turns';
import { purchases } from '../schema';
import type { Line } from './reading/lines';
import type { Reading } from './reading/statement';
import { selectPurchases } from './records';
import { possibleReferences } from './references';
import { essence, findNewLines } from './repeats';
import { verdictOn, waits } from './verdict';

const LOOKUP_BATCH = 500;
const UNREAD_LISTED = 50;

async function withQuotedPurchases({ db }: Context, lines: Line[]) {
  const quoting = [];
  for (let done = 0; done < lines.length; done += LOOKUP_BATCH) {
    const batch = await mapInTurns(lines.slice(done, done + LOOKUP_BATCH), (line) => ({
      line,
      refs: possibleReferences(line.text),
    }));
    const known = await selectPurchases(db).where(
      sql`${purchases.paymentRef} = any (${sql.param([...new Set(batch.flatMap(({ refs }) => refs))])})`,
    );
    const byReference = new Map(known.map((purchase) => [purchase.paymentRef, purchase]));
    for (const { line, refs } of batch) {
      const [first, second] = refs.flatMap((ref) => byReference.get(ref) ?? []);
      const quoted = second ? undefined : first;
      quoting.push({ ...line, quoted, quotedId: quoted?.id ?? null, quotesSeveral: second !== undefined });
    }
  }
  return quoting;
}

/** What importing a statement would do. The preview is a plan left unsaved. */
export async function planImport(ctx: Context, { table, columns, contents }: Reading) {
  if (!contents) return undefined;
  const { lines, moneyOut, unread } = contents;
  const layout = essence(columns.text.map((column) => table.headings[column] || column).join(' '));
  const fresh = await findNewLines(ctx, await withQuotedPurchases(ctx, lines), layout);

  const planned = fresh.map(({ quoted, quotesSeveral, hasLookAlike, ...line }) => {
    const unmatched = waits(quotesSeveral ? 'several_references' : 'no_reference');
    const verdict = hasLookAlike ? waits('look_alike') : quoted ? verdictOn(line, quoted) : unmatched;
    if (quoted && !verdict.doubt) quoted.hasTransfer = true;
    return { ...line, payerName: quoted?.payerName, ...verdict };
  });
  const seenBefore = lines.length - fresh.length;
  const leftOut = { seenBefore, moneyOut, unread: unread.length, firstUnread: unread.slice(0, UNREAD_LISTED) };
  return { layout, planned, leftOut };
}
export type ImportPlan = NonNullable<Awaited<ReturnType<typeof planImport>>>;

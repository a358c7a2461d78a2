import { eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { mapInTurns } from '../platform/turns';
import { bankStatements, transfers } from '../schema';
import { withoutAccents } from './reading/headings';
import type { Line } from './reading/lines';

type Quoting = Line & { quotedId: string | null; layout?: string | null };

/** What is left of a text however a spreadsheet has saved it. */
export const essence = (text: string) =>
  (
    withoutAccents(text)
      .toUpperCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  )
    .sort()
    .join(' ');

const dayAndSum = ({ date, amountMinor, currency }: Line) => `${date} ${amountMinor} ${currency}`;
const withReference = (line: Quoting) => `${dayAndSum(line)} ${line.quotedId}`;

/** Pairs lines with earlier ones that have the same key, one for one, and takes both out of their sets. */
async function pairOff(lines: Set<Quoting>, earlier: Set<Quoting>, keyOf: (line: Quoting) => string | null) {
  const byKey = new Map<string | null, Quoting[]>();
  await mapInTurns(earlier, (line) => {
    const key = keyOf(line);
    if (key !== null && !byKey.get(key)?.push(line)) byKey.set(key, [line]);
  });
  if (byKey.size === 0) return;
  await mapInTurns(lines, (line) => {
    const twin = byKey.get(keyOf(line))?.pop();
    if (!twin) return;
    earlier.delete(twin);
    lines.delete(line);
  });
}

/**
 * Finds the lines that no statement has shown before. Banks give lines no id, so they are counted: two equal lines
 * in one file are two payments, and are the same two when another file shows them.
 */
export async function findNewLines<Item extends Quoting>({ db }: Context, lines: Item[], layout: string) {
  const { date, amountMinor, currency, text, quotedId } = transfers;
  const onTheseDays = await db
    .select({ date, amountMinor, currency, text, quotedId, layout: bankStatements.layout })
    .from(transfers)
    .innerJoin(bankStatements, eq(bankStatements.id, transfers.statementId))
    .where(sql`${date} = any (${sql.param([...new Set(lines.map((line) => line.date))])})`);

  const fresh = new Set(lines);
  const earlier = new Set(onTheseDays);
  await pairOff(fresh, earlier, (line) => `${dayAndSum(line)} ${essence(line.text)}`);
  // Another layout words the same payment differently, so there its reference identifies it.
  await pairOff(fresh, earlier, (line) => (line.quotedId && line.layout !== layout ? withReference(line) : null));

  // An earlier line that is left over could still be one of these, unless their references tell them apart.
  const unpaired = new Set([...earlier].flatMap((line) => [dayAndSum(line), withReference(line)]));
  const rewordedBare = new Set([...earlier].filter((line) => !line.quotedId && line.layout !== layout).map(dayAndSum));
  return [...fresh].map((line) => ({
    ...line,
    hasLookAlike:
      unpaired.has(line.quotedId ? withReference(line) : dayAndSum(line)) || rewordedBare.has(dayAndSum(line)),
  }));
}

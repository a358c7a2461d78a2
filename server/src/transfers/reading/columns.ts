import { looksLikeAmount, splitAmount } from './amounts';
import { currencyCodes } from './currencies';
import { looksLikeDate } from './dates';
import { kindOfHeading, type HeadingKind } from './headings';
import { SAMPLE_ROWS, type Table } from './table';

/** Which column holds what, counted from 0. */
export interface Columns {
  date?: number;
  /** Money in, or amounts of either sign. */
  amount?: number;
  moneyOut?: number;
  /** Says "debit" or "credit", where amounts have no sign. */
  direction?: number;
  currency?: number;
  text: number[];
}

export const meansMoneyOut = (cell: string) => /^(d|dr|db|dbit|d[eé]bit|out|af|s|soll)\.?$/i.test(cell);
export const meansMoneyIn = (cell: string) => /^(c|cr|crdt|cr[eé]dit|in|bij|h|haben)\.?$/i.test(cell);

/** Goes by the headings, and by what the cells hold where those say nothing. */
export function guessColumns({ headings, rows }: Table): Columns {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const columns = headings.map((heading, index) => {
    const filled = sample.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    const mostly = (test: (cell: string) => boolean) => filled.filter(test).length > filled.length / 2;
    const named = kindOfHeading(heading);
    // "Received from" and "Credit reference" only sound like money.
    const kind = named?.startsWith('money') && mostly((cell) => /\p{L}{4}/u.test(cell)) ? undefined : named;
    return { index, kind, filled, mostly };
  });
  const headed = (kind?: HeadingKind) => columns.filter((column) => column.kind === kind);

  const date = [...headed('date'), ...headed()].find(({ mostly }) => mostly(looksLikeDate)) ?? headed('date')[0];
  const figures = [...headed('direction'), ...headed()].filter(
    (column) => column !== date && column.mostly(looksLikeAmount),
  );
  // Of several unnamed columns of figures, any could be money out or the balance, so a person chooses.
  const amount = headed('moneyIn')[0] ?? headed('amount')[0] ?? (figures.length === 1 ? figures[0] : undefined);
  const [moneyOut] = headed('moneyOut');
  const showsDirection = moneyOut ?? amount?.filled.some((cell) => splitAmount(cell)?.negative);
  const marker = columns.find(({ mostly }) => mostly((cell) => meansMoneyIn(cell) || meansMoneyOut(cell)));
  const currency = headed('currency')[0] ?? headed().find(({ mostly }) => mostly((cell) => currencyCodes.has(cell)));
  const taken = [date, marker, currency, ...figures];
  const text = columns.filter(
    (column) => column.kind === 'text' || (!column.kind && !taken.includes(column) && !column.mostly(looksLikeDate)),
  );

  return {
    date: date?.index,
    amount: amount?.index,
    moneyOut: moneyOut?.index,
    direction: showsDirection ? undefined : marker?.index,
    currency: currency?.index,
    text: (text.length > 0 ? text : headed('label')).map(({ index }) => index),
  };
}

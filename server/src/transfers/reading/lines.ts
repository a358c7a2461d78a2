import { mapInTurns } from '../../platform/turns';
import type { Transfer, UnreadRow } from '../../schema';
import { readDecimal, splitAmount, toMinorUnits, type DecimalMark } from './amounts';
import { meansMoneyIn, meansMoneyOut, type Columns } from './columns';
import { cellOf } from './conventions';
import { currencyReader, unitsInHeading, unitsInTitle } from './currencies';
import { readDate, readDayCount, type DateOrder } from './dates';
import type { Row, Table } from './table';

export type Line = Pick<Transfer, 'date' | 'amountMinor' | 'currency' | 'text'>;

export interface Format extends Columns {
  amount: number;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
}

const LONGEST_TEXT = 1000;
const summary = /^((grand |sub)?totals?|summe?|(opening|closing) balance|balance (brought|carried) forward):?$/i;
const unsettled = /^(pending|declined|failed|rever[st]ed|cancell?ed|(umsatz )?vorgemerkt)$/i;
const quoted = (cell: string) => `“${[...cell].slice(0, 40).join('')}”`;

/** For a row whose amount is above zero. */
function whyNotMoneyIn(row: Row, { moneyOut, direction }: Columns) {
  const [out, marker] = [cellOf(row, moneyOut), cellOf(row, direction)];
  if (/[1-9]/.test(out) || (/\p{L}/u.test(out) && !splitAmount(out)))
    return `It has money in, and also ${quoted(out)} as money out.`;
  if (direction !== undefined && !meansMoneyIn(marker)) return `${quoted(marker)} says neither debit nor credit.`;
  const state = row.cells.find((cell) => unsettled.test(cell));
  return state && `The bank marks it ${quoted(state)}.`;
}

/** Sorts a table's rows into money in, money out and those that cannot be read. */
export async function readLines({ titles, headings, rows }: Table, format: Format, agencyCurrency: string) {
  const currencyOf = currencyReader(agencyCurrency);
  const namedAbove = [...unitsInHeading(headings[format.amount] ?? ''), ...titles.flatMap(unitsInTitle)];
  const usualCurrency = namedAbove.map(currencyOf).find(Boolean) ?? agencyCurrency;
  const endsInText = format.text.includes(headings.length - 1);

  function readRow(row: Row): Line | { problem: string } | 'money out' | 'no transaction' {
    const [dateCell, amountCell] = [cellOf(row, format.date), cellOf(row, format.amount)];
    const date = readDate(dateCell, format.dateOrder) ?? readDayCount(dateCell);
    if (!/\d/.test(dateCell + amountCell)) return 'no transaction';
    if (!(date && amountCell) && row.cells.some((cell) => summary.test(cell))) return 'no transaction';

    // Some banks leave a separator unquoted. That is harmless in text at the end of a row, and shifts any other cell.
    const spilled = row.cells.slice(headings.length);
    if (spilled.length > 0 && (!endsInText || /^[\d.]+$/.test(cellOf(row, format.amount + 1))))
      return { problem: 'It has more cells than the statement has columns.' };

    const isNil = !/[1-9]/.test(amountCell);
    const amount = splitAmount(amountCell);
    const decimal = amount && readDecimal(amount.figure, format.decimalMark);
    if (meansMoneyOut(cellOf(row, format.direction)) || (isNil && /[1-9]/.test(cellOf(row, format.moneyOut))))
      return 'money out';
    if (!decimal) return { problem: amountCell ? `${quoted(amountCell)} is not an amount.` : 'It has no amount.' };
    if (isNil) return 'no transaction';
    if (amount.negative) return 'money out';
    const doubt = whyNotMoneyIn(row, format);
    if (doubt) return { problem: doubt };
    if (!date) return { problem: dateCell ? `${quoted(dateCell)} is not a date.` : 'It has no date.' };

    const units = [cellOf(row, format.currency), amount.unit].filter(Boolean);
    const unknown = units.find((unit) => !currencyOf(unit));
    if (unknown)
      return {
        problem: `${quoted(unknown)} is not a currency. If it looks garbled, choose another character set under Columns.`,
      };
    const currency = units.map(currencyOf)[0] ?? usualCurrency;
    const amountMinor = toMinorUnits(decimal, currency);
    if (!amountMinor)
      return { problem: `${quoted(amountCell)} is too large, or has too many decimals for ${currency}.` };

    const words = [...format.text.map((column) => cellOf(row, column)), ...spilled].filter(Boolean).join(' ');
    return { date, amountMinor, currency, text: [...words].slice(0, LONGEST_TEXT).join('') };
  }

  const sorted = { lines: [] as Line[], unread: [] as UnreadRow[], moneyOut: 0 };
  await mapInTurns(rows, (row) => {
    const read = readRow(row);
    if (read === 'no transaction') return;
    if (read === 'money out') sorted.moneyOut++;
    else if ('problem' in read) sorted.unread.push({ row: row.number, ...read });
    else sorted.lines.push(read);
  });
  // Oldest first, so that of two payments under one reference it is the later that waits.
  sorted.lines.sort((a, b) => a.date.localeCompare(b.date));
  return sorted;
}

import type { DecimalMark } from './amounts';
import { guessColumns, type Columns } from './columns';
import { dateOrderOf, decimalMarkOf } from './conventions';
import type { DateOrder } from './dates';
import { readLines } from './lines';
import { readTable } from './table';

/** What a person has said about a file. The rest is worked out from it. */
export interface Choices {
  encoding?: string;
  columns?: Columns;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

/** Reads a bank's CSV file. It has no `contents` until every column is known and nothing can be read two ways. */
export async function readStatement(file: Buffer, choices: Choices, agencyCurrency: string, now: Date) {
  const table = await readTable(file, choices.encoding);
  const columns = choices.columns ?? guessColumns(table);
  const { date, amount } = columns;
  if (date === undefined || amount === undefined || columns.text.length === 0) return { table, columns };

  const [dates, amounts] = [await dateOrderOf(table.rows, date, now), await decimalMarkOf(table.rows, columns)];
  const [dateOrder, decimalMark] = [dates.way ?? choices.dateOrder, amounts.way ?? choices.decimalMark];
  return {
    table,
    columns,
    ambiguousDate: dates.ambiguity,
    ambiguousAmount: amounts.ambiguity,
    contents:
      dateOrder &&
      decimalMark &&
      (await readLines(table, { ...columns, amount, dateOrder, decimalMark }, agencyCurrency)),
  };
}
export type Reading = Awaited<ReturnType<typeof readStatement>>;

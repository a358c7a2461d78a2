import chardet from 'chardet';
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

export interface StatementFile {
  file: Buffer;
  encoding: string;
}

const SAMPLE_BYTES = 5000;

/** The part around the first byte beyond ASCII. Weighing megabytes would stall the server for seconds. */
function sampleOf(file: Buffer) {
  const telling = file.findIndex((byte) => byte > 127);
  const part = file.subarray(Math.max(0, telling - SAMPLE_BYTES), telling + 2 * SAMPLE_BYTES);
  const wholeLines = part.subarray(0, part.indexOf('\n', SAMPLE_BYTES) + 1 || undefined);
  // chardet is sure of UTF-8 only once it has seen four such characters, and a statement may have a single £.
  return Buffer.alloc(4 * wholeLines.length, wholeLines);
}

export const withEncoding = (file: Buffer): StatementFile => ({
  file,
  encoding: String(chardet.detect(sampleOf(file))),
});

/** Reads a bank's CSV file. It has no `contents` until every column is known and nothing can be read two ways. */
export function readStatement({ file, encoding }: StatementFile, choices: Choices, agencyCurrency: string, now: Date) {
  const table = readTable(file, choices.encoding ?? encoding);
  const columns = choices.columns ?? guessColumns(table);
  const { date, amount } = columns;
  if (date === undefined || amount === undefined || columns.text.length === 0) return { table, columns };

  const [dates, amounts] = [dateOrderOf(table.rows, date, now), decimalMarkOf(table.rows, columns)];
  const [dateOrder, decimalMark] = [dates.way ?? choices.dateOrder, amounts.way ?? choices.decimalMark];
  return {
    table,
    columns,
    ambiguousDate: dates.ambiguity,
    ambiguousAmount: amounts.ambiguity,
    contents:
      dateOrder && decimalMark && readLines(table, { ...columns, amount, dateOrder, decimalMark }, agencyCurrency),
  };
}
export type Reading = ReturnType<typeof readStatement>;

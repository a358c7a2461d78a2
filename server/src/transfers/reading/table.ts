import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { legacyHookDecode as decode } from '@exodus/bytes/encoding.js';
import { CsvError, parse } from 'csv-parse';
import { badField } from '../../platform/refusal';
import { piecesInTurns } from '../../platform/turns';
import { looksLikeAmount } from './amounts';
import { looksLikeDate } from './dates';
import { kindOfHeading } from './headings';

export const MOST_ROWS = 20_000;
export const MOST_COLUMNS = 100;
const LONGEST_ROW = 20_000;
/** How many rows a guess about the layout looks at. */
export const SAMPLE_ROWS = 60;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  /** What stands above the headings. */
  titles: string[];
  /** One for each column, blank if the file has none. */
  headings: string[];
  rows: Row[];
}

const notAStatement = () =>
  badField('file', 'This file has no rows with a date and an amount. Download the statement from your bank as CSV.');

/** One line of plain text, without the odd spaces and control characters that exports leave. */
export const tidy = (cell: string) =>
  cell
    .normalize('NFKC')
    .replace(/[\u200B\u200E\u200F\u00AD\uFEFF]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();

async function parseRows(text: string, delimiter: string, most: number) {
  const records: AsyncIterable<string[]> = Readable.from(piecesInTurns(Buffer.from(text))).pipe(
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      ignore_last_delimiters: MOST_COLUMNS,
      max_record_size: LONGEST_ROW,
    }),
  );
  const rows: Row[] = [];
  for await (const record of records) {
    // The last column takes the rest of the row, which from a spreadsheet can be hundreds of empty cells.
    const cells = record.map((cell, index) => tidy(index + 1 < MOST_COLUMNS ? cell : cell.replaceAll(delimiter, ' ')));
    rows.push({ number: rows.length + 1, cells: cells.slice(0, cells.findLastIndex(Boolean) + 1) });
    if (rows.length === most) break;
  }
  return rows;
}

const isTransaction = ({ cells }: Row) =>
  cells.some(looksLikeDate) && cells.some((cell) => looksLikeAmount(cell) && !looksLikeDate(cell));

const hasFigures = ({ cells }: Row) => cells.some((cell) => /^\P{L}*\d/u.test(cell) || looksLikeDate(cell));

function isHeadingRow(row: Row) {
  const kinds = row.cells.map(kindOfHeading);
  return kinds.includes('date') && (kinds.includes('amount') || kinds.includes('moneyIn')) && !hasFigures(row);
}

/** The right separator is the one under which the file looks most like a statement. */
async function likeliestDelimiter(text: string) {
  const opening = text.slice(0, LONGEST_ROW / 4).replaceAll('"', '');
  const tries = [',', ';', '\t', '|'].map(async (mark) => {
    const rows = await parseRows(opening, mark, SAMPLE_ROWS);
    return { mark, fit: rows.filter((row) => isTransaction(row) || isHeadingRow(row)).length };
  });
  const [best] = (await Promise.all(tries)).sort((a, b) => b.fit - a.fit);
  if (!best?.fit) throw notAStatement();
  return best.mark;
}

async function readRows(text: string) {
  try {
    const rows = await parseRows(text, await likeliestDelimiter(text), MOST_ROWS + 1);
    if (rows.length <= MOST_ROWS) return rows.filter(({ cells }) => cells.length > 0);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const fault = error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'has' : 'is too long, or has';
    throw badField(
      'file',
      `Row ${Number(error.records) + 1} ${fault} a quotation mark that is never closed. Download the statement again.`,
    );
  }
  throw badField('file', `A statement can have ${MOST_ROWS.toLocaleString('en')} rows. Download a shorter period.`);
}

/** Finds the table in a bank's file. It decodes as a browser would, which Node 20's own decoder does not for €. */
export async function readTable(file: Buffer, encoding = isUtf8(file) ? 'UTF-8' : 'Windows-1252'): Promise<Table> {
  const all = await readRows(decode(file, encoding));
  const opening = all.slice(0, SAMPLE_ROWS);

  const known = opening.findIndex(isHeadingRow);
  const first = opening.findIndex(known < 0 ? isTransaction : (row, index) => index > known && hasFigures(row));
  if (first < 0) throw notAStatement();
  const rows = all.slice(first);
  const width = Math.max(...opening.slice(first).map(({ cells }) => cells.length));

  // Headings in an unknown language are the row above the first transaction, if it is as wide.
  const top = known >= 0 ? known : first - Number((all[first - 1]?.cells.length ?? 0) >= width);
  const headingRows = all.slice(top, first).map(({ cells }) => cells);
  const length = headingRows.length > 0 ? Math.max(...headingRows.map((cells) => cells.length)) : width;
  return {
    titles: all.slice(0, top).map(({ cells }) => cells.join(' ')),
    headings: Array.from({ length }, (_, column) => tidy(headingRows.map((cells) => cells[column]).join(' '))),
    rows,
  };
}

import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Response } from 'express';

export type Cell = string | number | null;

/**
 * Streams rows as a file that spreadsheets open rightly: marked as UTF-8, and with text that looks like a formula
 * defused. Pass amounts as numbers, so that a minus sign stays one.
 */
export function sendCsv(response: Response, filename: string, rows: AsyncIterable<Cell[]> | Iterable<Cell[]>) {
  response.attachment(filename).set('Cache-Control', 'no-store');
  const csv = stringify({
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
  return pipeline(Readable.from(rows), csv, response);
}

import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';

export type Cell = string | number | null;

/**
 * Rows as spreadsheets open them rightly: marked as UTF-8, and with text that looks like a formula defused. Pass
 * amounts as numbers, so that a minus sign stays one.
 */
export const asCsv = (rows: Cell[][], opensFile = true) =>
  stringify(rows, {
    bom: opensFile,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });

export const asDownload = (response: Response, filename: string) =>
  response.attachment(filename).set('Cache-Control', 'no-store');

export function streamCsv(response: Response, filename: string, batches: AsyncIterable<Cell[][]>) {
  async function* text() {
    let count = 0;
    for await (const rows of batches) yield asCsv(rows, count++ === 0);
  }
  return pipeline(text, asDownload(response, filename));
}

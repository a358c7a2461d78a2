import { daysAfter } from '../../platform/time';
import { mapInTurns } from '../../platform/turns';
import { decimalMarks, readFigure } from './amounts';
import type { Columns } from './columns';
import { dateOrders, readDate } from './dates';
import type { Row } from './table';

export const cellOf = ({ cells }: Row, column: number | undefined) => cells[column ?? -1] ?? '';

/** A cell that can be read in more than one way, and what each would make of it. */
export interface Ambiguity<Way> {
  row: number;
  cell: string;
  readings: { way: Way; value: string | undefined }[];
}

/** The one way to read whole columns or, where their cells do not settle that, a cell to ask about. */
async function wayToRead<Way>(
  rows: Row[],
  columns: (number | undefined)[],
  ways: readonly Way[],
  read: (cell: string, way: Way) => string | undefined,
): Promise<{ way?: Way; ambiguity?: Ambiguity<Way> }> {
  const firstRows = new Map<string, number>();
  for (const row of rows) {
    for (const cell of columns.map((column) => cellOf(row, column)))
      if (!firstRows.has(cell)) firstRows.set(cell, row.number);
  }
  const tried = await mapInTurns(firstRows, ([cell, row]) => ({
    row,
    cell,
    readings: ways.map((way) => ({ way, value: read(cell, way) })),
  }));
  const cells = tried.filter(({ readings }) => readings.some(({ value }) => value));

  const fitting = ways.filter((_, index) => cells.every(({ readings }) => readings[index]?.value));
  const open = fitting.length > 0 ? fitting : ways;
  for (const cell of cells) {
    const readings = cell.readings.filter(({ way }) => open.includes(way));
    if (new Set(readings.map(({ value }) => value)).size > 1) return { ambiguity: { ...cell, readings } };
  }
  return { way: open[0] };
}

export function dateOrderOf(rows: Row[], column: number, now: Date) {
  // 15.02.27 could begin with its year, but no statement that is being matched today is from 2015.
  const yearMayLead = rows.every((row) => {
    const year = /^(\d\d)\D+\d\d?\D+\d\d(?!\d)/.exec(cellOf(row, column))?.[1];
    return !year || [daysAfter(now, -366), now].some((day) => day.getUTCFullYear() === 2000 + Number(year));
  });
  const orders = dateOrders.filter((order) => order !== 'ymd' || yearMayLead);
  return wayToRead(rows, [column], orders, readDate);
}

export const decimalMarkOf = (rows: Row[], { amount, moneyOut }: Columns) =>
  wayToRead(rows, [amount, moneyOut], decimalMarks, readFigure);

import { values } from '@chalkhour/contract';
import { z } from 'zod';
import { badField } from './refusal';

export const PAGE_SIZE = 20;
/** One row more than a page shows whether another follows. */
export const PAGE_PROBE = PAGE_SIZE + 1;

export const NIL_ID = '00000000-0000-0000-0000-000000000000';

export const whole = <Item>(items: Item[]) => ({ items, next: null });

export function pageOf<Row>(rows: Row[], position: (row: Row) => unknown) {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    next: last === undefined ? null : Buffer.from(JSON.stringify(position(last))).toString('base64url'),
  };
}

export function toPage<Row, Item>(rows: Row[], position: (row: Row) => unknown, show: (row: Row) => Item) {
  const { items, next } = pageOf(rows, position);
  return { items: items.map(show), next };
}

export function readCursor<Position>(cursor: string | undefined, position: z.ZodType<Position>) {
  if (!cursor) return undefined;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badField('cursor', 'This is not a cursor of this list');
  }
}

export const cursorTime = values.instant.transform((text) => new Date(text).toISOString());
export const timeAndId = z.tuple([cursorTime, values.id]);
const rowNumber = z.int().nonnegative();

/** For lists that run down a rising number. */
export const readNumberCursor = (cursor: string | undefined) =>
  readCursor(cursor, rowNumber) ?? Number.MAX_SAFE_INTEGER;

/** A paged list, a page in memory at a time. */
export async function* allPages<Item>(load: (cursor?: string) => Promise<{ items: Item[]; next: string | null }>) {
  let cursor: string | undefined;
  do {
    const page = await load(cursor);
    yield page.items;
    cursor = page.next ?? undefined;
  } while (cursor);
}

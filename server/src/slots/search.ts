import { values, type Parsed } from '@chalkhour/contract';
import { z } from 'zod';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/handlers';
import { PAGE_PROBE, readCursor, toPage } from '../platform/paging';
import { instantOf, type Minute } from '../platform/time';
import { nextFreeSlot, readDirectory, type Listing } from './directory';
import { toWanted } from './windows';

/** Ranks a tutor with no free slot after all the others. */
const NEVER: Minute = 1e9;

interface Match {
  slot: Minute;
  listing: Listing;
}

const position = z.tuple([z.int(), values.id]);

const comesBefore = (slot: Minute, id: string, otherSlot: Minute, otherId: string) =>
  slot < otherSlot || (slot === otherSlot && id < otherId);

/** Keeps one page in order, which is far cheaper than sorting every match. */
function keepIfAmongFirst(page: Match[], slot: Minute, listing: Listing) {
  let place = page.length;
  while (place > 0 && comesBefore(slot, listing.id, page[place - 1]!.slot, page[place - 1]!.listing.id)) place--;
  if (place === PAGE_PROBE) return;
  page.splice(place, 0, { slot, listing });
  if (page.length > PAGE_PROBE) page.pop();
}

const toCard = ({ slot, listing: { id, name, subjects, levels, ratePerHour } }: Match) => ({
  id,
  name,
  subjects,
  levels,
  ratePerHour,
  nextFreeSlot: slot === NEVER ? null : instantOf(slot),
});

export async function searchTutors(
  ctx: Context,
  caller: Caller,
  { subject, level, include, cursor, ...when }: Parsed<'searchTutors'>,
) {
  const wanted = toWanted({ ...when, timezone: when.timezone ?? caller.timezone }, ctx.now);
  const [afterSlot, afterId] = readCursor(cursor, position) ?? [0, ''];
  const page: Match[] = [];
  let total = 0;
  let full = 0;

  for (const listing of (await readDirectory(ctx)).teaching(subject)) {
    if (level && !listing.levels.includes(level)) continue;
    const slot = nextFreeSlot(listing, wanted, ctx.now) ?? NEVER;
    if (slot === NEVER) full++;
    if (slot === NEVER && include !== 'full') continue;
    total++;
    if (comesBefore(afterSlot, afterId, slot, listing.id)) keepIfAmongFirst(page, slot, listing);
  }
  return { ...toPage(page, ({ slot, listing }) => [slot, listing.id], toCard), total, full };
}

import type { Parsed } from '@chalkhour/contract';
import { partyOf } from '../families/family';
import { describe } from '../lessons/announce';
import { objectionToFirst } from '../lessons/plan';
import { isFreeToCancel } from '../lessons/rules';
import { dayOnly, say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import type { Caller, Viewer } from '../platform/handlers';
import { conflict } from '../platform/refusal';
import { announceSeries } from './announce';
import { alreadyDecided, lockWithLessons, readWithLessons, startOn, type SeriesWithLessons } from './records';
import { showSeries } from './show';
import { unskip } from './skips';
import { asRunning, planWeeks, quoteWeeks, saveWeeks } from './weeks';

async function planChange(
  ctx: Context,
  viewer: Viewer,
  { weekly, lessons }: SeriesWithLessons,
  change: Parsed<'quoteChange'>,
) {
  const party = partyOf(weekly, viewer);
  const from = new Date(change.from);
  if (weekly.state !== 'active') throw conflict('series_inactive', 'Resume this weekly series before changing it.');
  // Any later, and the weeks in between would be neither booked nor reserved.
  if (from > startOn(weekly, weekly.nextDate)) {
    throw conflict('too_far', 'A weekly time can be changed from any week that is already booked, or the next.');
  }
  const replacing = lessons.filter((lesson) => lesson.start >= from && isFreeToCancel(lesson, ctx.now));
  const staying = { weekly, lessons: lessons.filter((lesson) => !replacing.includes(lesson)) };
  return planWeeks(ctx, {
    wish: { ...weekly, ...party },
    seriesId: weekly.id,
    start: new Date(change.start),
    replacing,
    decided(day, index) {
      const outcome = alreadyDecided(staying, day);
      // Picking a day in a skipped week is asking for a lesson that week after all.
      return index === 0 && outcome === 'skipped' ? undefined : outcome;
    },
    objectTo: objectionToFirst,
  });
}

export const quoteChange = async (ctx: Context, viewer: Viewer, change: Parsed<'quoteChange'>) =>
  quoteWeeks(ctx, await planChange(ctx, viewer, await readWithLessons(ctx, viewer, change.id), change));

export async function changeSeries(tx: Transaction, caller: Caller, change: Parsed<'changeSeries'>) {
  const standing = await lockWithLessons(tx, caller, change.id);
  const planned = await planChange(tx, caller, standing, change);
  await saveWeeks(tx, planned, change.expectedCost);

  const weekly = await unskip(tx, asRunning(standing.weekly, planned), planned.timing.firstDate);
  const body = say`${describe(weekly)}. ${caller.name} changed its time for the lessons from ${dayOnly(new Date(change.from))} on.`;
  await announceSeries(tx, weekly, 'moved', say`Weekly lesson moves to ${new Date(change.start)}`, body, caller.id);
  return showSeries(tx, caller, weekly);
}

import type { Parsed } from '@chalkhour/contract';
import { partyOf } from '../families/family';
import { describe } from '../lessons/announce';
import { objections } from '../lessons/plan';
import { dayOnly, say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import { only } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { conflict, raise } from '../platform/refusal';
import { announceSeries } from './announce';
import { bookWeek, weekPlanner } from './oneWeek';
import { lockWithLessons, type SeriesRecord } from './records';
import { showSeries } from './show';
import { skippedWeeksOf, unskip } from './skips';

/** The daily job will book it in its turn, so the credits need not be there yet. */
async function reserveAgain(tx: Transaction, caller: Caller, weekly: SeriesRecord, date: string) {
  const planWeek = await weekPlanner(tx, weekly, date);
  const { start, outcome } = only((await planWeek(date)).dates);
  if (outcome !== 'credits_short' && outcome !== 'over_limit') raise(objections[outcome]);
  const body = say`${describe(weekly)}. ${caller.name} is no longer skipping that week.`;
  await announceSeries(tx, weekly, 'series', say`Lesson on ${dayOnly(start)} is back on`, body, caller.id);
}

export async function restoreWeek(tx: Transaction, caller: Caller, { id, date, expectedCost }: Parsed<'restoreWeek'>) {
  const { weekly, lessons } = await lockWithLessons(tx, caller, id);
  const wish = { ...weekly, ...partyOf(weekly, caller) };
  const week = skippedWeeksOf(weekly, tx.now).find((skipped) => skipped.date === date);
  if (!week) throw conflict('not_skipped', 'That week is not skipped, or is too near to bring back.');
  if (lessons.some(({ seriesDate }) => seriesDate === date)) raise(objections.already_booked);

  if (week.costCredits > 0) await bookWeek(tx, caller, wish, date, expectedCost);
  else await reserveAgain(tx, caller, wish, date);
  return showSeries(tx, caller, await unskip(tx, weekly, date));
}

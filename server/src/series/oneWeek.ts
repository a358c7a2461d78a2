import { saveAndAnnounce } from '../lessons/book';
import { objections, planLessons, readBothSides, requireShownCost } from '../lessons/plan';
import type { Context, Transaction } from '../platform/context';
import { only } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { raise } from '../platform/refusal';
import { startOn, type SeriesRecord } from './records';

/** Plans weeks of a series that have no lesson, one at a time. They lie between the dates given. */
export async function weekPlanner(ctx: Context, wish: SeriesRecord, from: string, to = from) {
  const sides = await readBothSides(ctx, wish, startOn(wish, from), startOn(wish, to));
  return (seriesDate: string) => planLessons(ctx, wish, [{ start: startOn(wish, seriesDate), seriesDate }], sides);
}

/** Books a week that the series has passed over. */
export async function bookWeek(tx: Transaction, viewer: Viewer, wish: SeriesRecord, date: string, shownCost?: number) {
  const planWeek = await weekPlanner(tx, wish, date);
  const plan = await planWeek(date);
  requireShownCost(plan, shownCost);
  raise(objections[only(plan.dates).outcome]);
  return saveAndAnnounce(tx, viewer, plan, wish.id);
}

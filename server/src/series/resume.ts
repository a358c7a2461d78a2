import { terms, type Parsed } from '@chalkhour/contract';
import { partyOf } from '../families/family';
import { describe } from '../lessons/announce';
import { objections, type Plan } from '../lessons/plan';
import { say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import type { Caller, Viewer } from '../platform/handlers';
import { raise } from '../platform/refusal';
import { dayOf, hoursAfter } from '../platform/time';
import { wallClock } from '../platform/zones';
import { announceSeries } from './announce';
import { isMiss } from './misses';
import { alreadyDecided, lockWithLessons, nextStartAfter, readWithLessons, type SeriesWithLessons } from './records';
import { seriesRules, showSeries } from './show';
import { asRunning, planWeeks, quoteWeeks, saveWeeks } from './weeks';

/** A series that misses every week would only keep its slot from others. */
function objectionToAllMissed({ dates }: Plan) {
  if (dates.some(({ outcome }) => outcome === 'booked' || outcome === 'already_booked')) return undefined;
  const missed =
    dates.find(({ outcome }) => outcome === 'credits_short') ?? dates.find(({ outcome }) => isMiss(outcome));
  return missed && objections[missed.outcome];
}

async function planResume(ctx: Context, viewer: Viewer, standing: SeriesWithLessons) {
  const { weekly } = standing;
  raise(seriesRules.resume({ weekly, viewer }));
  // One tap must not book a lesson that is already too near to cancel for free.
  const start = nextStartAfter(weekly, hoursAfter(ctx.now, terms.freeCancelHours));
  const weeksOnceDecided = (dayOf(weekly.nextDate) - wallClock(weekly.timezone).dayAt(start)) / 7;
  return planWeeks(ctx, {
    wish: { ...weekly, ...partyOf(weekly, viewer) },
    seriesId: weekly.id,
    start,
    startMin: weekly.startMin,
    weeks: Math.max(terms.seriesWeeksAhead, Math.round(weeksOnceDecided)),
    decided: (day) => alreadyDecided(standing, day),
    objectTo: objectionToAllMissed,
  });
}

export const quoteResume = async (ctx: Context, viewer: Viewer, { id }: Parsed<'quoteResume'>) =>
  quoteWeeks(ctx, await planResume(ctx, viewer, await readWithLessons(ctx, viewer, id)));

export async function resumeSeries(tx: Transaction, caller: Caller, { id, expectedCost }: Parsed<'resumeSeries'>) {
  const standing = await lockWithLessons(tx, caller, id);
  const planned = await planResume(tx, caller, standing);
  await saveWeeks(tx, planned, expectedCost);
  const weekly = asRunning(standing.weekly, planned);
  await announceSeries(
    tx,
    weekly,
    'series',
    say`Weekly lesson resumed`,
    say`${caller.name} resumed ${describe(weekly)}.`,
    caller.id,
  );
  return showSeries(tx, caller, weekly);
}

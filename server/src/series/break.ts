import { limits, type BreakOutcome, type Parsed } from '@chalkhour/contract';
import { sql } from 'drizzle-orm';
import { selfAndChildren } from '../accounts/household';
import { bookingParty } from '../families/family';
import { describe } from '../lessons/announce';
import { peopleIn, prepareLessons } from '../lessons/records';
import { isFreeToCancel, mustManage } from '../lessons/rules';
import { cancellationNews, recordSkip, releaseAll } from '../lessons/settle';
import { notify } from '../notices/notify';
import { dayOnly, say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { instantParam, param } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { readLocked } from '../platform/locks';
import { badField } from '../platform/refusal';
import { dateOf, dayOf } from '../platform/time';
import { wallClock } from '../platform/zones';
import { bookings } from '../schema';
import { reservedDays } from '../slots/freeTime';
import { daysCovering, requireInOrder } from '../slots/windows';
import { seriesNews } from './announce';
import { familySeries, startOn, type SeriesRecord } from './records';

type Request = Parsed<'takeBreak'>;
type Period = Record<'from' | 'until', Date>;

function periodOf({ now }: Context, caller: Caller, { from, to, timezone = caller.timezone }: Request): Period {
  const clock = wallClock(timezone);
  const [first, last] = [dayOf(from), dayOf(to)];
  requireInOrder([first, last]);
  if (last - clock.dayAt(now) > limits.rangeDays) throw badField('to', 'Plan a break up to a year ahead');
  const firstMoment = clock.instantAt(first);
  return { from: firstMoment > now ? firstMoment : now, until: clock.instantAt(last + 1) };
}

const findBooked = prepareLessons(sql`${bookings.studentId} = any ${selfAndChildren(param('userId'))}
  and ${bookings.status} = 'booked'
  and ${bookings.start} >= ${instantParam('from')} and ${bookings.start} < ${instantParam('until')}`);

const unbookedWeeks = (weekly: SeriesRecord, { from, until }: Period) =>
  reservedDays(weekly, daysCovering(from, until))
    .map(dateOf)
    .map((seriesDate) => ({ ...weekly, seriesId: weekly.id, seriesDate, start: startOn(weekly, seriesDate) }))
    .filter(({ start }) => from <= start && start < until);

/** What falls within the dates, booked or only reserved, and what becomes of each. A break never costs anything. */
async function planBreak(ctx: Context, caller: Caller, request: Request) {
  const period = periodOf(ctx, caller, request);
  const [booked, series] = await Promise.all([
    findBooked(ctx, { userId: caller.id, ...period }),
    familySeries(ctx, caller),
    request.studentId && bookingParty(ctx, caller, request.studentId),
  ]);
  const reserved = series.flatMap((weekly) => (weekly.state === 'active' ? unbookedWeeks(weekly, period) : []));

  function weigh<Item extends (typeof booked | typeof reserved)[number]>(items: Item[], ifAllowed: BreakOutcome) {
    const obstacleTo = (item: Item) =>
      mustManage(item, caller) ? 'not_managed' : isFreeToCancel(item, ctx.now) ? undefined : 'too_near';
    const concerned = items.filter(({ studentId }) => studentId === (request.studentId ?? studentId));
    return {
      going: concerned.filter((item) => !obstacleTo(item)),
      shown: concerned.map((item) => {
        const { start, subject, studentName } = item;
        return { start, subject, studentName, outcome: obstacleTo(item) ?? ifAllowed };
      }),
    };
  }
  const [lessons, weeks] = [weigh(booked, 'cancelled'), weigh(reserved, 'skipped')];
  const summary = {
    lessons: [...lessons.shown, ...weeks.shown].sort((a, b) => a.start.getTime() - b.start.getTime()),
    credits: lessons.going.reduce((sum, { costCredits }) => sum + costCredits, 0),
  };
  return { lessons: lessons.going, weeks: weeks.going, series, summary };
}

export const previewBreak = async (ctx: Context, caller: Caller, request: Request) =>
  (await planBreak(ctx, caller, request)).summary;

export async function takeBreak(tx: Transaction, caller: Caller, request: Request) {
  const { lessons, weeks, series, summary } = await readLocked(
    tx,
    () => planBreak(tx, caller, request),
    (plan) => [...plan.lessons, ...plan.weeks].flatMap(peopleIn),
  );
  const [cancelled] = await Promise.all([
    releaseAll(tx, lessons),
    ...[...lessons, ...weeks].map((week) => recordSkip(tx, week)),
  ]);

  const why = `${caller.name} has planned a break.`;
  const skipped = series.flatMap((weekly) => {
    const [first, ...later] = weeks.filter(({ id }) => id === weekly.id).map(({ start }) => dayOnly(start));
    const last = later.at(-1);
    if (!first) return [];
    const title = last ? say`No lessons from ${first} to ${last}` : say`No lesson on ${first}`;
    return seriesNews(weekly, 'cancelled', title, say`${describe(weekly)} keeps its weekly slot. ${why}`, caller.id);
  });
  await notify(tx, ...cancelled.map((lesson) => cancellationNews(lesson, why, caller.id)), ...skipped);
  return summary;
}

import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { describe } from '../lessons/announce';
import { savePlan } from '../lessons/book';
import { planLessons } from '../lessons/plan';
import { peopleIn } from '../lessons/records';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import { only, param, prepared, statement, transact } from '../platform/database';
import { readLocked } from '../platform/locks';
import { SWEEP_BATCH, sweepRows, type Sweep } from '../platform/queue';
import { dateOf, dayOf } from '../platform/time';
import { latestDateAnywhere, wallClock } from '../platform/zones';
import { series, tutors } from '../schema';
import { noNoticeOrGap, requireCalendar } from '../slots/calendar';
import { announceSeries } from './announce';
import { announceMisses, announceTutorAway, isMiss, shortDatesOf } from './misses';
import { alreadyDecided, selectSeries, standingLessons, startOn, type SeriesRecord } from './records';

const MISSES_THAT_STOP = 2;

const isDue = ({ nextGenerateDate, timezone }: Pick<SeriesRecord, 'nextGenerateDate' | 'timezone'>, now: Date) =>
  nextGenerateDate <= wallClock(timezone).dateAt(now);

async function decideNextWeek(tx: Transaction, weekly: SeriesRecord): Promise<SeriesRecord> {
  const day = dayOf(weekly.nextDate);
  const start = startOn(weekly, weekly.nextDate);
  // Active series never overlap, so the only reservation on this time is the series' own.
  const calendar = { ...(await requireCalendar(tx, weekly.tutorId, start)), ...noNoticeOrGap, reserved: [] };
  const decided = alreadyDecided({ weekly, lessons: await standingLessons(tx, weekly.id) }, day);
  const plan = await planLessons(tx, weekly, [{ start, seriesDate: weekly.nextDate, outcome: decided }], { calendar });
  await savePlan(tx, plan, weekly.id);
  await announceMisses(tx, plan);

  const { outcome } = only(plan.dates);
  if (outcome === 'blocked') await announceTutorAway(tx, weekly, start);
  const misses = outcome === 'booked' ? 0 : weekly.misses + Number(isMiss(outcome));
  const today = wallClock(weekly.timezone).dateAt(tx.now);
  return {
    ...weekly,
    misses,
    state: misses < MISSES_THAT_STOP ? 'active' : 'missed',
    nextDate: dateOf(day + 7),
    nextGenerateDate: dateOf(dayOf(weekly.nextGenerateDate) + 7),
    shortDates: [...weekly.shortDates.filter((date) => date >= today), ...shortDatesOf(plan)],
  };
}

const findSeries = prepared((db) => selectSeries(db).where(eq(series.id, param('id'))));
const saveProgress = statement(
  'update series set state = $2, misses = $3, next_date = $4, next_generate_date = $5, short_dates = $6 where id = $1',
);

/** The week and the note that it is decided commit together under the lock, so no run decides it twice. */
async function catchUp(tx: Transaction, id: string) {
  let weekly = await readLocked(tx, async () => only(await findSeries(tx, { id })), peopleIn);
  while (weekly.state === 'active' && isDue(weekly, tx.now)) {
    weekly = await decideNextWeek(tx, weekly);
    await saveProgress(
      tx,
      id,
      weekly.state,
      weekly.misses,
      weekly.nextDate,
      weekly.nextGenerateDate,
      JSON.stringify(weekly.shortDates),
    );
    if (weekly.state === 'missed') {
      const body = say`${describe(weekly)} missed two weeks running, so its slot is no longer kept. Booked lessons go ahead, and it can be resumed.`;
      await announceSeries(tx, weekly, 'missed', say`Weekly lesson paused`, body);
    }
  }
}

export const extendSeries: Sweep = {
  name: 'extend_series',
  every: 'day',
  run: (ctx) =>
    sweepRows(
      ctx,
      (after) =>
        ctx.db
          .select({ id: series.id, nextGenerateDate: series.nextGenerateDate, timezone: tutors.timezone })
          .from(series)
          .innerJoin(tutors, eq(tutors.userId, series.tutorId))
          .where(
            and(sql`state = 'active'`, lte(series.nextGenerateDate, latestDateAnywhere(ctx.now)), gt(series.id, after)),
          )
          .orderBy(series.id)
          .limit(SWEEP_BATCH),
      async (weekly) => isDue(weekly, ctx.now) && transact(ctx, (tx) => catchUp(tx, weekly.id)),
    ),
};

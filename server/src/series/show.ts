import type { Series } from '@chalkhour/contract';
import { mustManage, mustTeachOrManage } from '../lessons/rules';
import type { Context } from '../platform/context';
import type { Unsent, Viewer } from '../platform/handlers';
import { whole } from '../platform/paging';
import { conflict, openActions, type Rules } from '../platform/refusal';
import { dayOf, weekdayOf } from '../platform/time';
import { familySeries, nextStartAfter, weeklyCost, type SeriesRecord } from './records';
import { skippedWeeksOf } from './skips';

export const seriesRules: Rules<Series['actions'][number], { weekly: SeriesRecord; viewer: Viewer }> = {
  end: ({ weekly, viewer }) =>
    mustTeachOrManage(weekly, viewer) ??
    (weekly.state === 'ended' ? conflict('series_inactive', 'This weekly series has already ended.') : undefined),
  resume: ({ weekly, viewer }) =>
    mustManage(weekly, viewer) ??
    (weekly.state === 'active' ? conflict('series_active', 'This weekly series is already running.') : undefined),
};

export function showSeries({ now }: Context, viewer: Viewer, weekly: SeriesRecord): Unsent<Series> {
  const { id, studentId, studentName, tutorId, tutorName, payerId } = weekly;
  const { subject, level, startMin, durationMin, location, state, skippedDates, nextGenerateDate } = weekly;
  return {
    ...{ id, studentId, studentName, tutorId, tutorName, payerId },
    ...{ subject, level, startMin, durationMin, location, state, skippedDates, nextGenerateDate },
    weekday: weekdayOf(dayOf(weekly.firstDate)),
    nextStart: nextStartAfter(weekly, now),
    costCredits: weeklyCost(weekly),
    active: state === 'active',
    skippedWeeks: skippedWeeksOf(weekly, now),
    skippable: state === 'active' && !mustManage(weekly, viewer),
    actions: openActions(seriesRules, { weekly, viewer }),
  };
}

export const listSeries = async (ctx: Context, viewer: Viewer) =>
  whole((await familySeries(ctx, viewer)).map((weekly) => showSeries(ctx, viewer, weekly)));

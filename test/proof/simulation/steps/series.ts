import { expect } from 'vitest';
import { dateOf, DAY, iso } from '../../support/wallTime';
import { expectLesson, expectSeries } from '../compare';
import * as model from '../model/series';

const isActive = ({ state }) => state === 'active';

const expectLessonOrSeries = (lesson, reply, series, world) =>
  lesson ? expectLesson(lesson, reply, world) : expectSeries(series, reply);

/** `details` gives what the rule takes beside the series, and what the route does. */
const onSeries = (suits, rule, route: string, details = () => [[], {}], compare = expectLessonOrSeries) =>
  async function (simulation) {
    const { world, choose, check } = simulation;
    const series = choose.mostly(world.series, (each) => suits(each) && !each.student.deleted && each.tutor.approved);
    if (!series) return;
    const user = choose.actorFor(series);
    const [forRule, forRoute] = details(simulation, series);
    await check(
      () => rule(world, user, series, ...forRule),
      (key) => user.api[route]({ id: series.id, ...forRoute }, key),
      (predicted, reply) => compare(predicted, reply, series, world),
    );
  };

function newTime({ random, choose }, series) {
  const from = model.startOn(series, series.nextDay - 7 * random.between(-1, 5));
  const start = choose.startWith(series.tutor);
  return [[from, start], { from: iso(from), start: iso(start) }];
}

function missedDay({ random }, series) {
  const day = random.pick(series.shortDays) ?? series.firstDay;
  return [[day], { date: dateOf(day) }];
}

function holiday({ random, world }, { student }) {
  const first = Math.floor(world.now / DAY) + random.between(-1, 50);
  const last = first + random.between(0, 15);
  const wholeFamily = random.chance(0.5);
  const dates = { from: dateOf(first), to: dateOf(last), timezone: 'UTC' };
  return [[first * DAY, (last + 1) * DAY, wholeFamily], { ...dates, studentId: wholeFamily ? undefined : student.id }];
}

function skippedDay({ random }, series) {
  const day = random.pick(series.skippedDays.slice(-3)) ?? series.firstDay;
  return [[day], { date: dateOf(day) }];
}

const hasSkippedWeeks = ({ state, skippedDays }) => state === 'active' && skippedDays.length > 0;
const expectSummary = (predicted, reply) => expect(reply).toMatchObject(predicted);
const hasMissedWeeks = ({ state, shortDays }) => state === 'active' && shortDays.length > 0;

export const seriesSteps = {
  endSeries: [20, onSeries(isActive, model.end, 'endSeries')],
  resumeSeries: [20, onSeries((series) => !isActive(series), model.resume, 'resumeSeries')],
  changeSeries: [25, onSeries(isActive, model.change, 'changeSeries', newTime)],
  bookMissedWeek: [20, onSeries(hasMissedWeeks, model.bookMissedWeek, 'bookMissedWeek', missedDay)],
  takeBreak: [20, onSeries(isActive, model.takeBreak, 'takeBreak', holiday, expectSummary)],
  restoreWeek: [20, onSeries(hasSkippedWeeks, model.restoreWeek, 'restoreWeek', skippedDay)],
};

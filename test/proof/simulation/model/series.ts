import { times } from '../../support/size';
import { dateOf, DAY, dayAt, instantAt, wallAt, weekdayOf } from '../../support/wallTime';
import { hold, releaseAll } from './lessons';
import { beyondHorizon, isOnBlockedDate, obstaclesTo, priceOf, termsFor } from './obstacles';
import {
  costOf,
  isFreeToCancel,
  isLive,
  managersOf,
  reasonsIn,
  refuseIf,
  requireManager,
  requireManagerOrTutor,
} from './world';

const zoneOf = ({ tutor }) => tutor.diary.timezone;
export const startOn = (series, day: number) => instantAt(zoneOf(series), day * DAY + series.startMin);

const mondayOf = (day: number) => day - weekdayOf(day);
const isSkipped = (series, day: number) => series.skippedDays.some((skipped) => mondayOf(skipped) === mondayOf(day));
const unskip = (series, day: number) =>
  void (series.skippedDays = series.skippedDays.filter((skipped) => mondayOf(skipped) !== mondayOf(day)));

const isClear = ({ obstacles }) => reasonsIn(obstacles).length === 0;
const lacksOnlyCredits = ({ obstacles }) => reasonsIn(obstacles).join() === 'credits_short';

function isMiss({ wanted, obstacles }) {
  const excused = obstacles.already_booked || obstacles.skipped || obstacles.too_soon || isOnBlockedDate(wanted);
  return !excused && !isClear({ obstacles });
}

function weigh(world, wanted, circumstances) {
  const { series, day } = wanted;
  const stands = (lesson) => lesson.status !== 'cancelled' && !circumstances.replacing?.includes(lesson);
  const decided = {
    already_booked: world.lessons.some((lesson) => lesson.series === series && lesson.day === day && stands(lesson)),
    skipped: isSkipped(series, day),
  };
  return { wanted, obstacles: { ...obstaclesTo(world, wanted, circumstances), ...decided } };
}

function overlapsAnother(world, series, time, firstDay: number) {
  return world.series.some((other) => {
    const sameTutor = other.tutor === series.tutor;
    if (other === series || other.state !== 'active' || !(sameTutor || other.student === series.student)) return false;
    const gap = sameTutor ? series.tutor.diary.gapMin : 0;
    const theirs = times(70, (week) => startOn(other, other.nextDay + 7 * week));
    return times(70, (week) => startOn(time, firstDay + 7 * week)).some((own) =>
      theirs.some((start) => start < own + series.durationMin + gap && own < start + other.durationMin + gap),
    );
  });
}

/** Weighs the first weeks of a series that is being started, resumed or changed. `begin` then sets it running. */
function open(world, series, terms, start: number, { startMin, count = 4, replacing = [], picked = true }) {
  const zone = zoneOf(series);
  const firstDay = dayAt(zone, start);
  const time = { tutor: series.tutor, startMin: startMin ?? wallAt(zone, start) % DAY };
  const weeks = [];
  for (const day of times(count, (week) => firstDay + 7 * week)) {
    const alongside = weeks.filter((week) => isClear(week) || lacksOnlyCredits(week)).map(({ wanted }) => wanted);
    const wanted = { ...terms, series, day, start: day === firstDay ? start : startOn(time, day) };
    const week = weigh(world, wanted, { replacing, alongside });
    // Picking a day in a skipped week is asking for that week after all.
    if (picked && day === firstDay) week.obstacles.skipped = false;
    weeks.push(week);
  }

  function begin(objections) {
    refuseIf({ ...objections, series_overlap: overlapsAnother(world, series, time, firstDay) });
    releaseAll(world, (lesson) => replacing.includes(lesson));
    Object.assign(series, terms, time, {
      state: 'active',
      misses: 0,
      firstDay,
      nextDay: firstDay + 7 * count,
      dueDay: Math.max(dayAt(zone, world.now) + 7, firstDay - 7) + 7 * (count - 4),
      shortDays: weeks.filter(lacksOnlyCredits).map(({ wanted }) => wanted.day),
    });
    return weeks.filter(isClear).map(({ wanted }) => hold(world, wanted));
  }
  return { weeks, begin };
}

export function startSeries(world, user, { start, expectedCost, ...choice }) {
  const terms = termsFor(user, choice);
  const series = { ...terms, skippedDays: [] };
  const { weeks, begin } = open(world, series, terms, start, {});
  const [first] = begin({
    ...weeks[0].obstacles,
    ...beyondHorizon(world, start),
    price_changed: expectedCost !== terms.cost,
  });
  world.series.push(series);
  return first;
}

export function change(world, user, series, from: number, start: number) {
  requireManager(user, series);
  refuseIf({ series_inactive: series.state !== 'active', too_far: from > startOn(series, series.nextDay) });
  const replacing = world.lessons.filter(
    (lesson) => lesson.series === series && isLive(lesson) && lesson.start >= from && isFreeToCancel(world, lesson),
  );
  const { weeks, begin } = open(world, series, termsFor(user, series), start, { replacing });
  begin({ ...weeks[0].obstacles, ...beyondHorizon(world, start) });
  unskip(series, series.firstDay);
}

export function resume(world, user, series) {
  const terms = termsFor(user, series);
  refuseIf({ series_active: series.state === 'active' });
  let day = series.firstDay;
  while (startOn(series, day) <= world.now + DAY) day += 7;

  const { weeks, begin } = open(world, series, terms, startOn(series, day), {
    startMin: series.startMin,
    count: Math.max(4, (series.nextDay - day) / 7),
    picked: false,
  });
  const hasAWeek = weeks.some((week) => isClear(week) || week.obstacles.already_booked);
  const missedFor = hasAWeek ? [] : weeks.filter(isMiss).flatMap(({ obstacles }) => reasonsIn(obstacles));
  begin(Object.fromEntries(missedFor.map((reason) => [reason, true])));
}

export function end(world, user, series) {
  requireManagerOrTutor(user, series);
  refuseIf({ series_inactive: series.state === 'ended' });
  series.state = 'ended';
  releaseAll(world, (lesson) => lesson.series === series && isFreeToCancel(world, lesson));
}

export function bookMissedWeek(world, user, series, day: number) {
  requireManager(user, series);
  refuseIf({ not_missed: series.state === 'ended' || !series.shortDays.includes(day) });
  const wanted = { ...termsFor(user, series), day, start: startOn(series, day) };
  // Once its date is past, a missed week may have been forgotten.
  refuseIf({ ...obstaclesTo(world, wanted), not_missed: wanted.start <= world.now });
  Object.assign(series, { misses: 0, shortDays: series.shortDays.filter((short) => short !== day) });
  return hold(world, { ...wanted, series });
}

/** For the student of a series, from one instant until another. */
export function takeBreak(world, user, { student, tutor }, from: number, until: number, wholeFamily: boolean) {
  if (!wholeFamily || user === tutor) requireManager(user, { student, tutor });
  const theirs = (each) => (wholeFamily || each.student === student) && managersOf(each.student).includes(user);
  const falls = (start: number) => from <= start && start < until && isFreeToCancel(world, { start });

  const lessons = world.lessons.filter((lesson) => isLive(lesson) && theirs(lesson) && falls(lesson.start));
  for (const lesson of lessons) lesson.series?.skippedDays.push(lesson.day);
  releaseAll(world, (lesson) => lessons.includes(lesson));
  for (const series of world.series.filter((each) => each.state === 'active' && theirs(each))) {
    const days = times(60, (week) => series.nextDay + 7 * week);
    series.skippedDays.push(...days.filter((day) => falls(startOn(series, day))));
  }
  return { credits: costOf(lessons) };
}

export function restoreWeek(world, user, series, day: number) {
  requireManager(user, series);
  const start = startOn(series, day);
  const onOffer =
    series.state === 'active' &&
    isSkipped({ skippedDays: series.skippedDays.filter((skipped) => skipped >= series.firstDay) }, day) &&
    weekdayOf(day) === weekdayOf(series.firstDay) &&
    !series.tutor.diary.blockedDates.includes(dateOf(day)) &&
    isFreeToCancel(world, { start });
  refuseIf({ not_skipped: !onOffer });

  const { wanted, obstacles } = weigh(world, { ...termsFor(user, series), series, day, start });
  const passedOver = day < series.nextDay;
  refuseIf({ ...obstacles, skipped: false, ...(!passedOver && { credits_short: false, over_limit: false }) });
  unskip(series, day);
  if (passedOver) hold(world, wanted);
}

function decideNextWeek(world, series) {
  const { student, tutor, payer, bookedBy, durationMin, nextDay: day } = series;
  const terms = { student, tutor, payer, bookedBy, durationMin, cost: priceOf(series) };
  const wanted = { ...terms, series, day, start: startOn(series, day) };
  const week = weigh(world, wanted, { waived: { minNoticeHours: 0, gapMin: 0 } });
  if (isClear(week)) {
    hold(world, wanted);
    series.misses = 0;
  }
  if (lacksOnlyCredits(week)) series.shortDays.push(day);
  if (isMiss(week) && ++series.misses === 2) series.state = 'missed';
  series.nextDay += 7;
  series.dueDay += 7;
}

export function extendAll(world) {
  for (const series of world.series) {
    while (series.state === 'active' && series.dueDay <= dayAt(zoneOf(series), world.now))
      decideNextWeek(world, series);
  }
}

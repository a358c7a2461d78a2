import { times } from '../../support/size';
import { DAY } from '../../support/wallTime';
import { beyondHorizon, obstaclesTo, termsFor } from './obstacles';
import { isFreeToCancel, isLive, post, refuseIf, requireAmong, requireManager, requireManagerOrTutor } from './world';

export function hold(world, wanted) {
  const lesson = { ...wanted, status: 'booked', payment: 'on_hold', proposed: null };
  world.lessons.push(lesson);
  post(world, lesson.payer, 'hold', -lesson.cost, lesson);
  return lesson;
}

function settle(world, lesson, status: string, charged: boolean) {
  post(world, lesson.payer, 'release', lesson.cost, lesson);
  if (charged) post(world, lesson.payer, 'charge', -lesson.cost, lesson);
  return Object.assign(lesson, { status, payment: charged ? 'charged' : 'released', proposed: null });
}

export function releaseAll(world, which) {
  for (const lesson of world.lessons.filter(isLive).filter(which)) settle(world, lesson, 'cancelled', false);
}

export function book(world, user, { start, expectedCost, ...choice }) {
  const wanted = { ...termsFor(user, choice), start };
  refuseIf({
    ...obstaclesTo(world, wanted),
    ...beyondHorizon(world, start),
    price_changed: expectedCost !== wanted.cost,
  });
  return hold(world, wanted);
}

export const lateFee = (world, user, lesson) =>
  user === lesson.tutor || isFreeToCancel(world, lesson) ? 0 : lesson.cost;

export function cancel(world, user, lesson, { expectedCharge, skipping }) {
  requireManagerOrTutor(user, lesson);
  const fee = lateFee(world, user, lesson);
  refuseIf({
    settled: !isLive(lesson),
    started: user !== lesson.tutor && lesson.start <= world.now,
    not_weekly: skipping && !lesson.series,
    price_changed: fee !== expectedCharge,
  });
  lesson.series?.skippedDays.push(lesson.day);
  return settle(world, lesson, 'cancelled', fee > 0);
}

export function mark(world, user, lesson, status: string) {
  requireAmong([lesson.tutor], user, lesson);
  refuseIf({ settled: !isLive(lesson), not_started: world.now < lesson.start });
  return settle(world, lesson, status, true);
}

export function refund(world, lesson) {
  refuseIf({ not_charged: lesson.payment !== 'charged' });
  lesson.payment = 'refunded';
  post(world, lesson.payer, 'refund', lesson.cost, lesson);
}

function requireRoom(world, lesson, start: number, waived?: object) {
  refuseIf({
    ...obstaclesTo(world, { ...lesson, start, series: undefined }, { replacing: [lesson], waived }),
    ...beyondHorizon(world, start),
    same_time: start === lesson.start,
    not_found: !lesson.tutor.approved,
  });
}

export function move(world, user, lesson, start: number) {
  requireManager(user, lesson);
  refuseIf({ settled: !isLive(lesson), started: lesson.start <= world.now, too_late: !isFreeToCancel(world, lesson) });
  requireRoom(world, lesson, start);
  return Object.assign(lesson, { start, proposed: null });
}

const atAnyHour = {
  minNoticeHours: 0,
  gapMin: 0,
  blocks: times(7, (index) => ({ weekday: index + 1, startMin: 0, endMin: DAY })),
};

export function propose(world, user, lesson, start: number) {
  requireAmong([lesson.tutor], user, lesson);
  refuseIf({ settled: !isLive(lesson) });
  requireRoom(world, lesson, start, atAnyHour);
  return Object.assign(lesson, { proposed: start });
}

export function accept(world, user, lesson, start: number) {
  requireManager(user, lesson);
  refuseIf({ no_proposal: !(lesson.proposed > world.now), proposal_changed: start !== lesson.proposed });
  requireRoom(world, lesson, start, atAnyHour);
  return Object.assign(lesson, { start, proposed: null });
}

export const releaseUnmarked = (world) => releaseAll(world, ({ start }) => world.now - start >= 30 * DAY);

import { freeMinutes } from '../../slots/reference';
import { dateOf, DAY, dayAt, HOUR } from '../../support/wallTime';
import { costOf, refuseIf, requireManager } from './world';

const AGENCY_ZONE = 'Europe/London';
const monthOf = (instant: number) => dateOf(dayAt(AGENCY_ZONE, instant)).slice(0, 7);

export const priceOf = ({ tutor, durationMin }) => Math.ceil((tutor.rate * durationMin) / 60);

/** Who would book and pay, and how much, if this user asked for these lessons now. */
export function termsFor(user, { student, tutor, durationMin }) {
  requireManager(user, { student, tutor });
  refuseIf({ not_found: !tutor.approved });
  const cost = priceOf({ tutor, durationMin });
  return { student, tutor, durationMin, cost, bookedBy: user, payer: student.delegatedBy ?? user };
}

function breaksLimit({ student, bookedBy, payer, start, cost }, before, after) {
  if (student.monthlyLimit === null || !student.delegatedBy || bookedBy !== student || payer === student) return false;
  const counts = (lesson) =>
    lesson.bookedBy === student &&
    lesson.payer !== student &&
    !['released', 'refunded'].includes(lesson.payment) &&
    monthOf(lesson.start) === monthOf(start);
  return costOf(after.filter(counts)) + cost > Math.max(student.monthlyLimit, costOf(before.filter(counts)));
}

export const isOnBlockedDate = ({ tutor: { diary }, start, durationMin }) =>
  [start, start + durationMin - 1].some((edge) => diary.blockedDates.includes(dateOf(dayAt(diary.timezone, edge))));

/**
 * What stands in the way of one lesson. `replacing` give way to it, `alongside` are wanted with it, and `waived` is
 * what the tutor has set aside of their usual diary.
 */
export function obstaclesTo(world, wanted, { replacing = [], alongside = [], waived = {} } = {}) {
  const { student, tutor, payer, series, start, durationMin, cost } = wanted;
  const end = start + durationMin;
  const theirs = world.lessons.filter((lesson) => lesson.tutor === tutor || lesson.student === student);
  const staying = theirs.filter((lesson) => !replacing.includes(lesson));
  const spansOf = (whose) =>
    staying
      .filter((lesson) => lesson.status !== 'cancelled' && whose(lesson))
      .map((lesson) => [lesson.start, lesson.start + lesson.durationMin]);
  const diary = {
    ...tutor.diary,
    ...waived,
    lessons: spansOf((lesson) => lesson.tutor === tutor),
    reserved: world.series
      .filter((other) => other.tutor === tutor && other.state === 'active' && other !== series)
      .map((other) => ({ ...other, nextDate: dateOf(other.nextDay), skippedDates: other.skippedDays.map(dateOf) })),
  };
  const freed = costOf(replacing.filter((lesson) => lesson.payer === payer));

  return {
    too_soon: start <= world.now || start < world.now + diary.minNoticeHours * HOUR,
    slot_taken: !freeMinutes(diary, start, end).covers(start, durationMin),
    student_busy: spansOf((lesson) => lesson.student === student).some(([from, until]) => from < end && start < until),
    over_limit: breaksLimit(wanted, theirs, [...staying, ...alongside]),
    credits_short: costOf(alongside) + cost > payer.credits + freed,
  };
}

/** For a time that a person has picked, not the daily job. */
export const beyondHorizon = (world, start: number) => ({ too_far: start > world.now + 90 * DAY });

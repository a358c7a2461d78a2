import type { WeekOutcome } from '@chalkhour/contract';
import { announce, describe } from '../lessons/announce';
import type { Plan } from '../lessons/plan';
import { notify } from '../notices/notify';
import { dayOnly, say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import type { SeriesRecord } from './records';

const reasons: Partial<Record<WeekOutcome, string>> = {
  clash: 'The tutor has another lesson then.',
  unavailable: 'The tutor no longer offers that time.',
  student_busy: 'The student has another lesson then.',
  over_limit: 'It would go over the monthly limit.',
  credits_short: 'There were not enough credits. Top up, and Balance will offer the week again if it is still free.',
};

export const isMiss = (outcome: WeekOutcome) => outcome in reasons;

export const shortDatesOf = ({ dates }: Plan) =>
  dates.flatMap(({ outcome, seriesDate }) => (outcome === 'credits_short' && seriesDate ? [seriesDate] : []));

export async function announceMisses(tx: Transaction, { wish, tutorName, dates }: Plan) {
  for (const { start, outcome } of dates) {
    const reason = reasons[outcome];
    if (!reason) continue;
    await notify(tx, {
      kind: 'missed',
      about: wish.studentId,
      to: [wish.payerId, wish.studentId],
      title: say`Weekly lesson on ${dayOnly(start)} could not be booked`,
      body: say`${describe({ ...wish, tutorName })}. ${reason}`,
      target: { kind: outcome === 'credits_short' ? 'balance' : 'schedule' },
    });
  }
}

/** A blocked date is no miss, but a family that is not told would turn up. */
export const announceTutorAway = (tx: Transaction, weekly: SeriesRecord, start: Date) =>
  announce(tx, weekly, {
    kind: 'cancelled',
    to: [weekly.studentId],
    title: say`No lesson on ${dayOnly(start)}: the tutor is away`,
    body: say`${describe(weekly)} keeps its weekly slot.`,
    target: { kind: 'schedule' },
  });

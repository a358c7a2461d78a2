import { terms, type LessonAction } from '@chalkhour/contract';
import { whyNotBook, type Custody } from '../accounts/household';
import type { Transaction } from '../platform/context';
import type { Viewer } from '../platform/handlers';
import { conflict, notAllowed, raise, type Refusal, type Rules } from '../platform/refusal';
import { hoursAfter } from '../platform/time';
import { lockLesson, type LessonRecord } from './records';

export const freeUntil = (start: Date) => hoursAfter(start, -terms.freeCancelHours);
export const isFreeToCancel = ({ start }: { start: Date }, now: Date) => now.getTime() <= freeUntil(start).getTime();

export interface Situation {
  lesson: LessonRecord;
  viewer: Viewer;
  now: Date;
}

export const cancelCharge = ({ lesson, viewer, now }: Situation) =>
  viewer.role === 'tutor' || lesson.status !== 'booked' || isFreeToCancel(lesson, now) ? 0 : lesson.costCredits;

export function mustManage(custody: Custody, viewer: Viewer) {
  const reason = viewer.role === 'tutor' ? 'Only the family can do this.' : whyNotBook(custody, viewer);
  return reason ? notAllowed(reason) : undefined;
}

export const mustTeachOrManage = (custody: Custody, viewer: Viewer) =>
  viewer.role === 'tutor' ? undefined : mustManage(custody, viewer);

type Rule = (situation: Situation) => Refusal | undefined;

const need =
  (holds: (situation: Situation) => unknown, otherwise: Refusal): Rule =>
  (situation) =>
    holds(situation) ? undefined : otherwise;

const all =
  (...rules: Rule[]): Rule =>
  (situation) =>
    rules.reduce<Refusal | undefined>((first, rule) => first ?? rule(situation), undefined);

const manages: Rule = ({ lesson, viewer }) => mustManage(lesson, viewer);
const teachesOrManages: Rule = ({ lesson, viewer }) => mustTeachOrManage(lesson, viewer);
const teaches = need(({ viewer }) => viewer.role === 'tutor', notAllowed('Only the tutor can do this.'));
const inFamily = need(({ viewer }) => viewer.role !== 'tutor', notAllowed('Only the family can do this.'));

const stillOn = need(
  ({ lesson }) => lesson.status === 'booked',
  conflict('settled', 'This lesson has already been marked or cancelled.'),
);
const started = need(
  ({ lesson, now }) => lesson.start <= now,
  conflict('not_started', 'A lesson can be marked once it has started.'),
);
const notStarted = need(
  ({ lesson, now }) => now < lesson.start,
  conflict('started', 'This lesson has started, so it can no longer be cancelled.'),
);
const inGoodTime = need(
  ({ lesson, now }) => isFreeToCancel(lesson, now),
  conflict(
    'too_late',
    `A lesson can be moved until ${terms.freeCancelHours} hours before it starts. After that, ask the tutor to propose a new time.`,
  ),
);
const weekly = need(
  ({ lesson }) => lesson.seriesId,
  conflict('not_weekly', 'This lesson is not part of a weekly series.'),
);
const seriesActive = need(
  ({ lesson }) => lesson.seriesState === 'active',
  conflict('series_inactive', 'This weekly series has stopped.'),
);
const seriesInactive = need(
  ({ lesson }) => lesson.seriesState !== 'active',
  conflict('series_active', 'This weekly series is running.'),
);
const proposed = need(
  ({ lesson, now }) => lesson.proposedStart && lesson.proposedStart > now,
  conflict('no_proposal', 'No new time is waiting for an answer.'),
);
const marked = need(
  ({ lesson }) => lesson.status === 'held' || lesson.status === 'no_show',
  conflict('not_marked', 'Mark the lesson as held or a no-show before writing its note.'),
);
const hasHomework = need(
  ({ lesson }) => lesson.note?.homework,
  conflict('no_homework', 'This lesson has no homework.'),
);
const charged = need(
  ({ lesson }) => lesson.payment === 'charged',
  conflict('not_charged', 'Only a lesson that has been charged can be reported.'),
);
const unreported = need(
  ({ lesson }) => !lesson.report,
  conflict('already_reported', 'This lesson has already been reported.'),
);

export const lessonRules: Rules<LessonAction, Situation> = {
  cancel: all(teachesOrManages, stillOn, (situation) => teaches(situation) && notStarted(situation)),
  skip: all((situation) => lessonRules.cancel(situation), weekly),
  move: all(manages, stillOn, notStarted, inGoodTime),
  endSeries: all(seriesActive, teachesOrManages),
  changeSeries: all(seriesActive, manages, stillOn, inGoodTime),
  resumeSeries: all(weekly, seriesInactive, manages),
  propose: all(teaches, stillOn),
  withdrawProposal: all(teaches, proposed),
  answerProposal: all(manages, proposed),
  mark: all(teaches, stillOn, started),
  writeNote: all(teaches, marked),
  tickHomework: all(inFamily, hasHomework),
  report: all(inFamily, charged, unreported),
};

/** Locks a lesson, and refuses unless the action is open to this user. */
export async function lockLessonFor(tx: Transaction, viewer: Viewer, id: string, action: LessonAction) {
  const lesson = await lockLesson(tx, viewer, id);
  raise(lessonRules[action]({ lesson, viewer, now: tx.now }));
  return lesson;
}

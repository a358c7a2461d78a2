import { counted } from '@chalkhour/contract';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import { statement } from '../platform/database';
import { settleHold } from '../wallet/post';
import { describe, newsOf } from './announce';
import { changeLesson, revised, type LessonRecord } from './records';

// The two ways that a hold ends. Callers hold the locks of the lesson's people.

type Ending = Partial<LessonRecord> & { payment: 'released' | 'charged' };

const endHold = async (tx: Transaction, lesson: LessonRecord, ending: Ending) =>
  (await Promise.all([settleHold(tx, lesson, ending.payment), changeLesson(tx, lesson, ending)]))[1];

export const markAndCharge = (tx: Transaction, lesson: LessonRecord, status: 'held' | 'no_show') =>
  endHold(tx, lesson, { status, payment: 'charged', proposedStart: null });

export const callOff = (tx: Transaction, lesson: LessonRecord, payment: Ending['payment'] = 'released') =>
  endHold(tx, lesson, { status: 'cancelled', payment, ...revised(lesson, tx.now) });

export const releaseAll = (tx: Transaction, lessons: LessonRecord[]) =>
  Promise.all(lessons.map((lesson) => callOff(tx, lesson)));

const addSkippedDate = statement('update series set skipped_dates = skipped_dates || to_jsonb($2::text) where id = $1');

/** Keeps a series from booking this week, also once it is resumed or changed. */
export async function recordSkip(
  tx: Transaction,
  { seriesId, seriesDate }: Pick<LessonRecord, 'seriesId' | 'seriesDate'>,
) {
  if (seriesId) await addSkippedDate(tx, seriesId, seriesDate);
}

export function cancellationNews(lesson: LessonRecord, why: string, except?: string) {
  const credits = counted(lesson.costCredits, 'credit');
  const money =
    lesson.payment === 'charged'
      ? `As a late cancellation it costs ${credits}.`
      : `The hold of ${credits} is released.`;
  return newsOf(lesson, {
    kind: 'cancelled',
    except,
    title: say`Lesson on ${lesson.start} cancelled`,
    body: say`${describe(lesson)}. ${why} ${money}`,
  });
}

import { counted, type Parsed } from '@chalkhour/contract';
import { notify } from '../notices/notify';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import type { Viewer } from '../platform/handlers';
import { conflict } from '../platform/refusal';
import { announce, describe } from './announce';
import { AGENCY, lockLesson, type LessonRecord } from './records';
import { lockLessonFor } from './rules';
import { callOff, cancellationNews, markAndCharge } from './settle';
import { showLesson } from './show';

const announceMarked = (tx: Transaction, lesson: LessonRecord, except?: string) =>
  announce(tx, lesson, {
    kind: 'credits',
    except,
    title: say`Lesson on ${lesson.start} marked ${lesson.status === 'held' ? 'as held' : 'as a no-show'}`,
    body: say`${describe(lesson)}. It is charged in full: ${counted(lesson.costCredits, 'credit')}.`,
  });

export async function markLesson(tx: Transaction, tutor: Viewer, { id, status }: Parsed<'markBooking'>) {
  const lesson = await markAndCharge(tx, await lockLessonFor(tx, tutor, id, 'mark'), status);
  if (status === 'no_show') await announceMarked(tx, lesson, tutor.id);
  return showLesson(tx, tutor, lesson);
}

/** The back office decides a lesson that its tutor has left unmarked. */
export async function settleUnmarked(tx: Transaction, id: string, status: 'held' | 'no_show' | 'cancelled') {
  const lesson = await lockLesson(tx, AGENCY, id);
  if (lesson.status !== 'booked' || lesson.start > tx.now)
    throw conflict('settled', 'This lesson is not waiting to be marked.');
  if (status === 'cancelled') await notify(tx, cancellationNews(await callOff(tx, lesson), 'The agency cancelled it.'));
  else await announceMarked(tx, await markAndCharge(tx, lesson, status));
  return lesson;
}

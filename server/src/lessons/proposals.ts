import type { Parsed } from '@chalkhour/contract';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import type { Caller } from '../platform/handlers';
import { conflict } from '../platform/refusal';
import { MINUTES_PER_DAY } from '../platform/time';
import { noNoticeOrGap } from '../slots/calendar';
import { announce, describe } from './announce';
import { moveTo, requireMovable } from './move';
import { changeLesson } from './records';
import { lockLessonFor } from './rules';
import { showLesson } from './show';

/** A tutor who names a time is not held to their usual hours. */
const atTutorsWish = {
  ...noNoticeOrGap,
  blocks: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startMin: 0, endMin: MINUTES_PER_DAY })),
};

export async function proposeTime(tx: Transaction, tutor: Caller, { id, start }: Parsed<'proposeTime'>) {
  const lesson = await lockLessonFor(tx, tutor, id, 'propose');
  const proposedStart = new Date(start);
  await requireMovable(tx, lesson, proposedStart, atTutorsWish);
  await announce(tx, lesson, {
    kind: 'proposal',
    except: tutor.id,
    title: say`${tutor.name} proposes ${proposedStart}`,
    body: say`${describe(lesson)} stays on ${lesson.start} unless the new time is accepted.`,
  });
  return showLesson(tx, tutor, await changeLesson(tx, lesson, { proposedStart }));
}

export async function acceptProposal(tx: Transaction, caller: Caller, { id, start }: Parsed<'acceptProposal'>) {
  const lesson = await lockLessonFor(tx, caller, id, 'answerProposal');
  if (lesson.proposedStart?.getTime() !== Date.parse(start))
    throw conflict('proposal_changed', 'The tutor has since proposed another time.');
  return moveTo(tx, caller, lesson, new Date(start), atTutorsWish);
}

export async function dropProposal(tx: Transaction, caller: Caller, { id }: Parsed<'dropProposal'>) {
  const byTutor = caller.role === 'tutor';
  const lesson = await lockLessonFor(tx, caller, id, byTutor ? 'withdrawProposal' : 'answerProposal');
  await announce(tx, lesson, {
    kind: 'proposal',
    except: caller.id,
    title: say`${caller.name} ${byTutor ? 'withdrew' : 'declined'} the new time`,
    body: say`${describe(lesson)} stays on ${lesson.start}.`,
  });
  return showLesson(tx, caller, await changeLesson(tx, lesson, { proposedStart: null }));
}

import type { Parsed } from '@chalkhour/contract';
import { say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import type { Caller } from '../platform/handlers';
import { conflict, raise } from '../platform/refusal';
import { minutesAfter } from '../platform/time';
import { requireCalendar, type Calendar } from '../slots/calendar';
import { announce, describe } from './announce';
import { objectionToFirst, planLessons } from './plan';
import { changeLesson, revised, type LessonRecord } from './records';
import { lockLessonFor } from './rules';
import { showLesson } from './show';

export async function requireMovable(ctx: Context, lesson: LessonRecord, start: Date, overrides?: Partial<Calendar>) {
  if (start.getTime() === lesson.start.getTime()) throw conflict('same_time', 'The lesson is already at that time.');
  const calendar = { ...(await requireCalendar(ctx, lesson.tutorId, start)), ...overrides };
  const plan = await planLessons(ctx, lesson, [{ start }], {
    calendar,
    replacing: [lesson],
    costCredits: lesson.costCredits,
  });
  raise(objectionToFirst(plan, ctx.now));
}

export async function moveTo(
  tx: Transaction,
  caller: Caller,
  lesson: LessonRecord,
  start: Date,
  overrides?: Partial<Calendar>,
) {
  await requireMovable(tx, lesson, start, overrides);
  const moved = await changeLesson(tx, lesson, {
    start,
    end: minutesAfter(start, lesson.durationMin),
    reminded: 'none',
    ...revised(lesson, tx.now),
  });
  await announce(tx, moved, {
    kind: 'moved',
    except: caller.id,
    title: say`Lesson moved to ${start}`,
    body: say`${describe(lesson)}. ${caller.name} moved it from ${lesson.start}.`,
  });
  return showLesson(tx, caller, moved);
}

export const moveLesson = async (tx: Transaction, caller: Caller, { id, start }: Parsed<'moveBooking'>) =>
  moveTo(tx, caller, await lockLessonFor(tx, caller, id, 'move'), new Date(start));

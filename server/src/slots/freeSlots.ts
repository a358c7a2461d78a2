import type { Context } from '../platform/context';
import { instantOf } from '../platform/time';
import type { Lesson } from '../schema';
import { requireCalendar, studentLessons, without, type Calendar } from './calendar';
import { earliestStart, freeTime } from './freeTime';
import { allFits, meets, type Wanted } from './spans';
import { daysCovering } from './windows';

interface Allowances {
  /** Leaves out this student's other lessons. */
  studentId?: string;
  /** Lessons whose times count as free. */
  replacing?: Lesson[];
  overrides?: Partial<Calendar>;
}

/** Every start that one tutor could be booked for. */
export async function freeSlots(
  ctx: Context,
  tutorId: string,
  wanted: Wanted,
  { studentId, replacing = [], overrides }: Allowances = {},
) {
  const from = instantOf(wanted.windows[0]?.[0] ?? 0);
  const until = instantOf(wanted.windows.at(-1)?.[1] ?? 0);
  const [calendar, studentsOwn] = await Promise.all([
    requireCalendar(ctx, tutorId, from, until),
    studentId ? studentLessons(ctx, studentId) : [],
  ]);

  const diary = { ...calendar, ...overrides, lessons: without(calendar.lessons, replacing) };
  const studentBusy = without(studentsOwn, replacing);
  return allFits(freeTime(diary, daysCovering(from, until)), wanted, earliestStart(diary, ctx.now))
    .filter((start) => !meets(studentBusy, [start, start + wanted.durationMin]))
    .map(instantOf);
}

import type { Context } from '../platform/context';
import { instantOf } from '../platform/time';
import type { Lesson } from '../schema';
import { requireCalendar, studentLessons, without, type Calendar } from './calendar';
import { earliestStart, freeTime, type Diary } from './freeTime';
import { allFits, meets, type Span, type Wanted } from './spans';
import { daysCovering } from './windows';

const reachOf = ({ windows }: Wanted) =>
  [instantOf(windows[0]?.[0] ?? 0), instantOf(windows.at(-1)?.[1] ?? 0)] as const;

/** Every start at which both the tutor and the student are free. */
export const startsFreeToBoth = (diary: Diary, studentBusy: Span[], wanted: Wanted, now: Date) =>
  allFits(freeTime(diary, daysCovering(...reachOf(wanted))), wanted, earliestStart(diary, now))
    .filter((start) => !meets(studentBusy, [start, start + wanted.durationMin]))
    .map(instantOf);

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
  const [calendar, studentsOwn] = await Promise.all([
    requireCalendar(ctx, tutorId, ...reachOf(wanted)),
    studentId ? studentLessons(ctx, studentId) : [],
  ]);
  const diary = { ...calendar, ...overrides, lessons: without(calendar.lessons, replacing) };
  return startsFreeToBoth(diary, without(studentsOwn, replacing), wanted, ctx.now);
}

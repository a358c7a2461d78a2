import type { Wish } from '../lessons/plan';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { conflict } from '../platform/refusal';
import { dayOf } from '../platform/time';
import type { Calendar } from '../slots/calendar';
import { weeklySpans, withGap, type Days, type WeeklyTime } from '../slots/freeTime';
import { meets } from '../slots/spans';

const findRunning = statement<WeeklyTime & { id: string; tutorId: string; timezone: string }>(`
  select id, tutor_id as "tutorId", next_date::text as "nextDate", start_min as "startMin", duration_min as "durationMin",
    (select timezone from tutors where user_id = tutor_id)
  from series where state = 'active' and (tutor_id = $1 or student_id = $2)`);

// A whole year, because two tutors' clocks may change on different dates.
const DAYS_COMPARED = 371;

/** Objects if a weekly time would ever meet another active series of the tutor or the student. */
export async function objectionToOverlap(
  ctx: Context,
  wish: Wish,
  calendar: Calendar,
  time: WeeklyTime,
  ownId?: string,
) {
  for (const other of await findRunning(ctx, wish.tutorId, wish.studentId)) {
    if (other.id === ownId) continue;
    const sameTutor = other.tutorId === wish.tutorId;
    const first = Math.max(dayOf(time.nextDate), dayOf(other.nextDate));
    const days: Days = [first, first + (other.timezone === calendar.timezone ? 21 : DAYS_COMPARED)];
    const taken = weeklySpans(other.timezone, other, days);
    if (
      weeklySpans(calendar.timezone, time, days).some((span) =>
        meets(taken, withGap(span, sameTutor ? calendar.gapMin : 0)),
      )
    ) {
      return conflict(
        'series_overlap',
        `The ${sameTutor ? 'tutor' : 'student'} has another weekly lesson at that time. Book it once, or pick another time.`,
      );
    }
  }
  return undefined;
}

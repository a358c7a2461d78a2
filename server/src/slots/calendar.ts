import { terms, type Tutor } from '@chalkhour/contract';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { found } from '../platform/refusal';
import { daysAfter, minuteOf, minutesAfter } from '../platform/time';
import type { Lesson } from '../schema';
import type { Diary } from './freeTime';
import type { Span } from './spans';

/** A bookable tutor: what they offer, and when. */
export type Calendar = Diary & Omit<Tutor, 'bio'>;

/** The lessons that a condition picks and that are not cancelled, as spans. */
export const spansWhere = (condition: string) => `(
  select coalesce(json_agg(array[date_part('epoch', starts_at) / 60, date_part('epoch', ends_at) / 60]::int[]), '[]')
  from bookings where status <> 'cancelled' and ${condition})`;

// Only the weeks that a series has yet to book are reserved, so earlier skips can stay in the database.
const skipsAhead = `jsonb_path_query_array(skipped_dates, '$[*] ? (@ > $since)', jsonb_build_object('since', next_date - 7))`;

const selectCalendars = (which: string) =>
  statement<Calendar>(`
    select user_id as id, (select name from users where id = user_id), subjects, levels, locations, timezone, blocks,
      rate_per_hour as "ratePerHour", blocked_dates as "blockedDates", extra_hours as "extraHours",
      min_notice_hours as "minNoticeHours", gap_min as "gapMin",
      ${spansWhere('tutor_id = user_id and starts_at between $2 and $3')} as lessons,
      (select coalesce(json_agg(json_build_object(
         'id', id, 'nextDate', next_date, 'startMin', start_min, 'durationMin', duration_min, 'skippedDates', ${skipsAhead})), '[]')
       from series where tutor_id = user_id and state = 'active') as reserved
    from tutors where ${which} and status = 'approved' and rate_per_hour is not null`);

const findCalendar = selectCalendars('user_id = $1');
const findCalendars = selectCalendars('user_id = any ($1)');

// A day either side takes in every lesson that could reach, with its gap, into the time asked about.
const around = (from: Date, until: Date) => [daysAfter(from, -1), daysAfter(until, 1)];

export const readCalendars = (ctx: Context, ids: string[], from: Date, until: Date) =>
  findCalendars(ctx, ids, ...around(from, until));

export const readCalendar = async (ctx: Context, id: string, from: Date, until = from) =>
  (await findCalendar(ctx, id, ...around(from, until)))[0];

export const requireCalendar = async (ctx: Context, id: string, from: Date, until = from) =>
  found(await readCalendar(ctx, id, from, until), 'tutor');

/** No two lessons of one person share a start, so the start tells which to leave out. */
export const without = (spans: Span[], lessons: Pick<Lesson, 'start'>[]) =>
  spans.filter(([start]) => !lessons.some((lesson) => minuteOf(lesson.start) === start));

const findStudentLessons = statement<{ lessons: Span[] }>(
  `select ${spansWhere('student_id = $1 and starts_at > $2')} as lessons`,
);

export async function studentLessons(ctx: Context, studentId: string) {
  const [row] = await findStudentLessons(ctx, studentId, minutesAfter(ctx.now, -terms.longestLessonMin));
  return row?.lessons ?? [];
}

/** Notice and gaps shield a tutor from new requests. They do not apply to a time that the tutor has already agreed to. */
export const noNoticeOrGap = { minNoticeHours: 0, gapMin: 0 };

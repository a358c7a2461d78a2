import { terms, type BookingList, type Parsed } from '@chalkhour/contract';
import { sql, type SQL } from 'drizzle-orm';
import { seeingAs, selfAndChildren } from '../accounts/household';
import { ownFamily } from '../families/family';
import type { Context } from '../platform/context';
import { instantParam, param } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { NIL_ID, PAGE_PROBE, readCursor, timeAndId, toPage } from '../platform/paging';
import { daysAfter, minutesAfter } from '../platform/time';
import { prepareLessons } from './records';
import { showLesson } from './show';
import { UNMARKED_DAYS } from './unmarked';

const now = instantParam('now');
const userId = sql`${param('userId')}::uuid`;
const studentId = sql`${param('studentId')}::uuid`;

const isUpcoming = sql`ends_at > ${now} and status in ('booked', 'cancelled')`;
const hasNote = (which: SQL) => sql`(select count(*) > 0 from notes where booking_id = listed.id and ${which})`;
const isPublished = hasNote(sql`published_at is not null`);

const RECENT_DAYS = UNMARKED_DAYS.released + 1;
const upToNow = (present: Date) => new Date(present.getTime() + 1);

interface List {
  which: SQL;
  /** Where the list begins. As a condition beside the cursor's, it would have the index read from the first lesson ever. */
  opensAt?(now: Date): Date;
  latestFirst?: true;
}

const lists: Record<BookingList, List> = {
  upcoming: { which: isUpcoming, opensAt: (present) => minutesAfter(present, -terms.longestLessonMin) },
  holding: { which: sql`status = 'booked' and payer_id = ${userId}` },
  proposed: { which: sql`proposed_start > ${now}`, opensAt: (present) => daysAfter(present, -RECENT_DAYS) },
  past: { which: sql`not (${isUpcoming})`, opensAt: upToNow, latestFirst: true },
  noted: { which: sql`status in ('held', 'no_show') and ${isPublished}`, opensAt: upToNow, latestFirst: true },
  unfinished: {
    which: sql`starts_at > ${now} - interval '${sql.raw(`${RECENT_DAYS} days`)}' and (status = 'booked' or (
      not ${isPublished} and (status = 'held' or ${hasNote(sql`draft is not null`)})
      and (select deleted_at is null from users where users.id = student_id)))`,
    opensAt: upToNow,
    latestFirst: true,
  },
};

type Scope = 'tutor' | 'pupil' | 'family';

function prepareList({ which, latestFirst }: List, scope: Scope) {
  const [direction, beyond] = latestFirst ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  // A limit that the planner cannot see makes it follow the index, rather than fetch every match and sort.
  const firstPage = sql`order by starts_at ${direction}, listed.id ${direction} limit (select ${sql.raw(`${PAGE_PROBE}`)})`;
  const selectPage = (whose: SQL) => sql`(
    select * from bookings listed
    where ${whose} and ${which} and (starts_at, id) ${beyond} (${instantParam('start')}, ${param('id')}) ${firstPage})`;

  const pages: Record<Scope, SQL> = {
    tutor: selectPage(sql`tutor_id = ${userId}`),
    // `coalesce` keeps the tutor's much longer index out of it.
    pupil: selectPage(sql`student_id = ${studentId} and coalesce(tutor_id = ${userId}, false)`),
    // A page from each child's index, merged.
    family: sql`(select listed.* from unnest(${selfAndChildren(userId)}) child,
      lateral ${selectPage(sql`student_id = child and coalesce(child = ${studentId}, true)`)} listed ${firstPage})`,
  };
  return prepareLessons(undefined, pages[scope]);
}

const preparedLists: Record<string, ReturnType<typeof prepareList>> = {};

function positionIn({ opensAt, latestFirst }: List, present: Date, cursor?: string) {
  const opening = opensAt?.(present).toISOString();
  const reached = readCursor(cursor, timeAndId);
  if (reached && (!opening || (latestFirst ? reached[0] < opening : reached[0] >= opening))) return reached;
  return [opening ?? '-infinity', NIL_ID];
}

export async function listLessons(ctx: Context, viewer: Viewer, { when, studentId, cursor }: Parsed<'listBookings'>) {
  const list = lists[when];
  const scope = viewer.role !== 'tutor' ? 'family' : studentId ? 'pupil' : 'tutor';
  const find = (preparedLists[`${when} ${scope}`] ??= prepareList(list, scope));
  const [start, id] = positionIn(list, ctx.now, cursor);

  const lessons = await find(ctx, { userId: seeingAs(viewer), studentId: studentId ?? null, now: ctx.now, start, id });
  if (scope === 'family' && studentId && lessons.length === 0) await ownFamily(ctx, viewer, studentId);
  return toPage(
    list.latestFirst ? lessons.reverse() : lessons,
    (lesson) => [lesson.start, lesson.id],
    (lesson) => showLesson(ctx, viewer, lesson),
  );
}

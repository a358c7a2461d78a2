import { terms, type BookingList, type Parsed } from '@chalkhour/contract';
import { sql, type SQL } from 'drizzle-orm';
import { seeingAs, selfAndChildren } from '../accounts/household';
import { ownFamily } from '../families/family';
import type { Context } from '../platform/context';
import { instantParam, param, prepared } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { NIL_ID, PAGE_PROBE, readCursor, timeAndId, toPage } from '../platform/paging';
import { bookings } from '../schema';
import { selectLessons } from './records';
import { showLesson } from './show';
import { UNMARKED_DAYS } from './unmarked';

const now = instantParam('now');
const userId = sql`${param('userId')}::uuid`;
const studentId = sql`${param('studentId')}::uuid`;

const ago = (amount: number, unit: 'minutes' | 'days') => sql`${now} - interval '${sql.raw(`${amount} ${unit}`)}'`;
const isUpcoming = sql`ends_at > ${now} and status in ('booked', 'cancelled')`;
const hasNote = (which: SQL) => sql`(select count(*) > 0 from notes where booking_id = listed.id and ${which})`;
const isPublished = hasNote(sql`published_at is not null`);
const isRecent = sql`starts_at > ${ago(UNMARKED_DAYS.released + 1, 'days')}`;

// Each bounds `starts_at` where it can, so that the index is entered at the right place.
const lists: Record<BookingList, { which: SQL; latestFirst?: true }> = {
  upcoming: { which: sql`starts_at > ${ago(terms.longestLessonMin, 'minutes')} and ${isUpcoming}` },
  holding: { which: sql`status = 'booked' and payer_id = ${userId}` },
  proposed: { which: sql`${isRecent} and proposed_start > ${now}` },
  past: { which: sql`starts_at <= ${now} and not (${isUpcoming})`, latestFirst: true },
  noted: { which: sql`status in ('held', 'no_show') and ${isPublished}`, latestFirst: true },
  unfinished: {
    which: sql`${isRecent} and starts_at <= ${now} and (status = 'booked' or (
      not ${isPublished} and (status = 'held' or ${hasNote(sql`draft is not null`)})
      and (select deleted_at is null from users where users.id = student_id)))`,
    latestFirst: true,
  },
};

const scopes = {
  tutor: { owners: sql`array[${userId}]`, owned: sql`tutor_id = owner.id` },
  pupil: { owners: sql`array[${studentId}]`, owned: sql`student_id = owner.id and tutor_id = ${userId}` },
  family: {
    owners: selfAndChildren(userId),
    owned: sql`student_id = owner.id and coalesce(owner.id = ${studentId}, true)`,
  },
};

/** Takes a page from each child's index and merges those, so that years of history cost nothing. */
function prepareList(list: BookingList, scope: keyof typeof scopes) {
  const { which, latestFirst } = lists[list];
  const { owners, owned } = scopes[scope];
  const [direction, beyond] = latestFirst ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const firstPage = sql`order by listed.starts_at ${direction}, listed.id ${direction} limit ${sql.raw(`${PAGE_PROBE}`)}`;
  return prepared((db) =>
    selectLessons(db)
      .where(
        sql`${bookings.id} = any (array(
          select listed.id from unnest(${owners}) owner (id), lateral (
            select id, starts_at from bookings listed
            where ${owned} and ${which} and (starts_at, id) ${beyond} (${instantParam('start')}, ${param('id')}) ${firstPage}
          ) listed ${firstPage}))`,
      )
      .orderBy(sql`${bookings.start} ${direction}, ${bookings.id} ${direction}`),
  );
}

const preparedLists: Record<string, ReturnType<typeof prepareList>> = {};

export async function listLessons(ctx: Context, viewer: Viewer, { when, studentId, cursor }: Parsed<'listBookings'>) {
  const scope = viewer.role !== 'tutor' ? 'family' : studentId ? 'pupil' : 'tutor';
  const find = (preparedLists[`${when} ${scope}`] ??= prepareList(when, scope));
  const [start, id] = readCursor(cursor, timeAndId) ?? [lists[when].latestFirst ? 'infinity' : '-infinity', NIL_ID];

  const lessons = await find(ctx, { userId: seeingAs(viewer), studentId: studentId ?? null, now: ctx.now, start, id });
  if (scope === 'family' && studentId && lessons.length === 0) await ownFamily(ctx, viewer, studentId);
  return toPage(
    lessons,
    (lesson) => [lesson.start, lesson.id],
    (lesson) => showLesson(ctx, viewer, lesson),
  );
}

import { sql } from 'drizzle-orm';
import { findLessons } from '../../lessons/records';
import { UNMARKED_DAYS, unmarkedFor } from '../../lessons/unmarked';
import { NIL_ID, PAGE_PROBE, readCursor, timeAndId, toPage } from '../../platform/paging';
import { bookings } from '../../schema';
import { paged } from '../inputs';
import { to } from '../links';
import { page } from '../routes';
import { LessonTable, listed } from './LessonTable';

export const unmarkedPage = page(to.unmarked, paged, async (ctx, _desk, { cursor }) => {
  const { shownToOffice, released } = UNMARKED_DAYS;
  const [after, afterId] = readCursor(cursor, timeAndId) ?? ['-infinity', NIL_ID];
  const lessons = await findLessons(
    ctx,
    sql`${bookings.id} = any (array(
      select id from bookings where status = 'booked' and ${unmarkedFor(shownToOffice, ctx.now)}
        and (starts_at, id) > (${after}, ${afterId}) order by starts_at, id limit ${PAGE_PROBE}))`,
  );
  return {
    title: 'Unmarked lessons',
    about: `Their tutors have not marked them in ${shownToOffice} days. After ${released} days they are cancelled at no charge.`,
    body: (
      <LessonTable
        {...toPage(lessons, ({ start, id }) => [start, id], listed(ctx))}
        empty="No lesson is left unmarked. To see any other lesson, find its student or tutor under People."
      />
    ),
  };
});

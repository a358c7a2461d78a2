import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { nameOf } from '../../accounts/household';
import { findLessons } from '../../lessons/records';
import { UNMARKED_DAYS, unmarkedFor } from '../../lessons/unmarked';
import { NIL_ID, PAGE_PROBE, readCursor, timeAndId, toPage } from '../../platform/paging';
import { bookings, reports } from '../../schema';
import { paged } from '../inputs';
import { to } from '../links';
import { pageOf } from '../paging';
import { page } from '../routes';
import { Badge, Tabs, When } from '../ui/parts';
import { Table } from '../ui/Table';
import { lessonName, excerpt } from '../ui/wording';
import { reportBadges } from './lesson';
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

const filters = paged.extend({ show: z.enum(['open', 'answered']).default('open') });

export const problemsPage = page(to.problems, filters, async ({ db }, _desk, { show, cursor }) => {
  const [before, beforeId] = readCursor(cursor, timeAndId) ?? ['infinity', NIL_ID];
  const rows = await db
    .select({
      ...getTableColumns(reports),
      reporterName: nameOf(reports.reporterId),
      subject: bookings.subject,
      start: bookings.start,
      studentName: nameOf(bookings.studentId),
      tutorName: nameOf(bookings.tutorId),
    })
    .from(reports)
    .innerJoin(bookings, eq(bookings.id, reports.bookingId))
    .where(
      sql`${reports.status} ${show === 'open' ? sql`=` : sql`<>`} 'open'
        and (${reports.createdAt}, ${reports.bookingId}) < (${before}, ${beforeId})`,
    )
    .orderBy(desc(reports.createdAt), desc(reports.bookingId))
    .limit(PAGE_PROBE);
  return {
    title: 'Problems',
    about: 'What families have reported about lessons that they were charged for.',
    body: (
      <>
        <Tabs
          label="Which problems"
          tabs={{ open: 'To answer', answered: 'Answered' }}
          current={show}
          href={(key) => `?show=${key}`}
        />
        <Table
          {...pageOf(rows, ({ createdAt, bookingId }) => [createdAt, bookingId])}
          empty={show === 'open' ? 'No family is waiting for an answer.' : 'No problem has been answered yet.'}
          columns={{
            Lesson: (report) => (
              <>
                <a href={to.lesson(report.bookingId)}>{lessonName(report)}</a>
                <small>
                  <When at={report.start} />
                </small>
              </>
            ),
            Report: ({ text, reporterName, createdAt }) => (
              <>
                {excerpt(text, 160)}
                <small>
                  {reporterName} · <When at={createdAt} dateOnly />
                </small>
              </>
            ),
            [show === 'open' ? 'Actions' : 'Outcome']: ({ status, bookingId }) =>
              status === 'open' ? (
                <a className="button quiet" href={to.lesson(bookingId)}>
                  Answer
                </a>
              ) : (
                <Badge {...reportBadges[status]} />
              ),
          }}
        />
      </>
    ),
  };
});

import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { nameOf } from '../../accounts/household';
import { NIL_ID, PAGE_PROBE, pageOf, readCursor, timeAndId } from '../../platform/paging';
import { bookings, reports } from '../../schema';
import { paged } from '../inputs';
import { to } from '../links';
import { page } from '../routes';
import { Badge, Tabs, When } from '../ui/parts';
import { Table } from '../ui/Table';
import { excerpt, lessonName } from '../ui/wording';
import { reportBadges } from './lesson';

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

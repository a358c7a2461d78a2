import { placeName } from '@chalkhour/contract';
import { eq, getTableColumns } from 'drizzle-orm';
import { nameOf } from '../../accounts/household';
import { AGENCY, readLesson, type LessonRecord } from '../../lessons/records';
import { reports } from '../../schema';
import { byId } from '../inputs';
import { to } from '../links';
import { readAccount } from '../people/person';
import { page } from '../routes';
import { Choices, Reason } from '../ui/fields';
import { FoldedForm, Form, Submit } from '../ui/Form';
import { Badge, Facts, Panel, PersonLink, Section, When, type Status } from '../ui/parts';
import { credits } from '../ui/wording';
import { LessonBadge, listed, paymentNames } from './LessonTable';

export const reportBadges: Record<(typeof reports.$inferSelect)['status'], Status> = {
  open: { label: 'To answer', tone: 'amber' },
  refunded: { label: 'Refunded', tone: 'green' },
  declined: { label: 'Charge stands', tone: 'plain' },
};

function Decisions({ lesson, now }: { lesson: LessonRecord; now: Date }) {
  const cost = credits(lesson.costCredits);
  const outcomes = [
    { value: 'held', label: 'It was held', about: `Charges ${cost}` },
    { value: 'no_show', label: 'The student did not come', about: `Charges ${cost}` },
    { value: 'cancelled', label: 'It did not take place', about: `Releases ${cost}` },
  ];
  return (
    <div className="stack">
      {lesson.status === 'booked' && lesson.start <= now && (
        <Panel title="Settle this lesson" about="Its tutor has not marked it.">
          <Form name="settle">
            <Choices name="status" label="What happened" options={outcomes} />
            <Reason />
            <Submit>Settle lesson</Submit>
          </Form>
        </Panel>
      )}
      {lesson.payment === 'charged' && (
        <Panel
          title="Refund the charge"
          about="The credits go back to the payer, and come off the tutor’s earnings this month."
        >
          <Form name="refund">
            <Reason readers="the family and the tutor" />
            <Submit>Refund {cost}</Submit>
          </Form>
        </Panel>
      )}
      {lesson.report?.status === 'open' && (
        <FoldedForm name="uphold" title="Answer without a refund">
          <Reason readers="the family" />
          <Submit>Keep the charge</Submit>
        </FoldedForm>
      )}
    </div>
  );
}

export const lessonPage = page(to.lesson(':id'), byId, async (ctx, _desk, { id }) => {
  const lesson = await readLesson(ctx, AGENCY, id);
  const { studentId, studentName, note } = lesson;
  const [payer, [report]] = await Promise.all([
    readAccount(ctx, lesson.payerId),
    ctx.db
      .select({ ...getTableColumns(reports), by: nameOf(reports.reporterId) })
      .from(reports)
      .where(eq(reports.bookingId, id)),
  ]);
  return {
    title: `${lesson.level} ${lesson.subject} for ${studentName}`,
    about: (
      <>
        <When at={lesson.start} /> · {lesson.durationMin} min{lesson.seriesId && ' · Weekly'}
      </>
    ),
    back: report
      ? { label: 'Problems', href: to.problems }
      : { label: `${studentName}’s lessons`, href: to.person(studentId, 'lessons') },
    actions: (
      <a className="button quiet" href={to.thread(lesson.threadId)}>
        Their messages
      </a>
    ),
    body: (
      <div className="split">
        <div className="stack loose">
          <Facts
            of={{
              Status: <LessonBadge {...listed(ctx)(lesson)} />,
              Cancelled: lesson.status === 'cancelled' && <When at={lesson.revisedAt} />,
              Student: <PersonLink id={studentId} name={studentName} />,
              Tutor: <PersonLink id={lesson.tutorId} name={lesson.tutorName} />,
              Payer: <PersonLink {...payer} />,
              Place: placeName(lesson.location),
              Cost: `${credits(lesson.costCredits)}, ${paymentNames[lesson.payment]}`,
            }}
          />
          {report && (
            <Section title="Reported problem">
              <Facts
                of={{
                  Status: <Badge {...reportBadges[report.status]} />,
                  From: <PersonLink id={report.reporterId} name={report.by} />,
                  Sent: <When at={report.createdAt} />,
                  Report: report.text,
                  Answer: report.outcome,
                }}
              />
            </Section>
          )}
          {note?.publishedAt && note.text && (
            <Section title="Tutor’s note">
              <Facts of={{ Note: note.text, Homework: note.homework }} />
            </Section>
          )}
        </div>
        <Decisions lesson={lesson} now={ctx.now} />
      </div>
    ),
  };
});

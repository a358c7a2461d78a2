import type { Booking } from '@chalkhour/contract';
import type { LessonRecord } from '../../lessons/records';
import { shownStatus } from '../../lessons/show';
import type { Context } from '../../platform/context';
import { useView } from '../desk';
import { to } from '../links';
import { Badge, PersonLink, When, type Status } from '../ui/parts';
import { Table } from '../ui/Table';
import { figure } from '../ui/wording';

type People = `${'student' | 'tutor'}${'Id' | 'Name'}`;
export type Listed = Pick<
  Booking,
  'id' | People | 'subject' | 'level' | 'durationMin' | 'status' | 'payment' | 'costCredits'
> & { start: Date };

export const listed =
  ({ now }: Context) =>
  (lesson: LessonRecord): Listed => ({ ...lesson, status: shownStatus(lesson, now) });

const badges: Record<Booking['status'], Status> = {
  reserved: { label: 'Reserved', tone: 'blue' },
  confirmed: { label: 'Confirmed', tone: 'green' },
  held: { label: 'Held', tone: 'green' },
  no_show: { label: 'No-show', tone: 'amber' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

export const paymentNames = { on_hold: 'on hold', released: 'released', charged: 'charged', refunded: 'refunded' };

export function LessonBadge({ status, payment, start }: Listed) {
  const { now } = useView();
  const unmarked = payment === 'on_hold' && new Date(start) <= now;
  return unmarked ? <Badge tone="amber" label="Not marked" /> : <Badge {...badges[status]} />;
}

export const LessonTable = (list: { items: Listed[]; next?: string | null; empty: string }) => (
  <Table
    {...list}
    figures={['Credits']}
    columns={{
      Lesson: ({ id, level, subject }) => (
        <a href={to.lesson(id)}>
          {level} {subject}
        </a>
      ),
      When: ({ start, durationMin }) => (
        <>
          <When at={start} />
          <small>{durationMin} min</small>
        </>
      ),
      Student: ({ studentId, studentName }) => <PersonLink id={studentId} name={studentName} />,
      Tutor: ({ tutorId, tutorName }) => <PersonLink id={tutorId} name={tutorName} />,
      Status: (lesson) => <LessonBadge {...lesson} />,
      Credits: ({ costCredits, payment }) => (
        <>
          <b>{figure(costCredits)}</b>
          <small>{paymentNames[payment]}</small>
        </>
      ),
    }}
  />
);

import { tutorStatuses } from '@chalkhour/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { PAGE_PROBE } from '../../platform/paging';
import { tutors, users } from '../../schema';
import { paged } from '../inputs';
import { to } from '../links';
import { byName, listedFrom, pageOfPeople } from '../people/search';
import { page } from '../routes';
import { Badge, Person, Tabs, When } from '../ui/parts';
import { Table } from '../ui/Table';
import { tutorBadges } from './statuses';

const tabs = Object.fromEntries(Object.entries(tutorBadges).map(([status, { label }]) => [status, label]));
const filters = paged.extend({ show: z.enum(tutorStatuses).default('pending') });

export const tutorsPage = page(to.tutors, filters, async ({ db, publicUrl }, _desk, { show, cursor }) => {
  const { subjects, levels, ratePerHour } = tutors;
  const rows = await db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      createdAt: users.createdAt,
      subjects,
      levels,
      ratePerHour,
    })
    .from(users)
    .innerJoin(tutors, eq(tutors.userId, users.id))
    .where(and(listedFrom('tutor', cursor), eq(tutors.status, show)))
    .orderBy(...byName)
    .limit(PAGE_PROBE);
  return {
    title: 'Tutors',
    about: 'Families can find and book only the tutors that you have approved.',
    body: (
      <>
        <Tabs label="Which tutors" tabs={tabs} current={show} href={(key) => `${to.tutors}?show=${key}`} />
        <Table
          {...pageOfPeople(rows)}
          empty={
            show === 'pending'
              ? `Nobody is waiting. Tutors apply by signing up in the app, at ${publicUrl}.`
              : `No ${show} tutors.`
          }
          figures={['Credits an hour']}
          columns={{
            Tutor: (tutor) => <Person {...tutor} about={tutor.email} />,
            Teaches: (tutor) =>
              tutor.ratePerHour === null ? (
                <Badge tone="plain" label="No profile yet" />
              ) : (
                <>
                  {tutor.subjects.join(', ')}
                  <small>{tutor.levels.join(', ')}</small>
                </>
              ),
            Joined: ({ createdAt }) => <When at={createdAt} dateOnly />,
            'Credits an hour': (tutor) => tutor.ratePerHour,
            Actions:
              show === 'pending' &&
              (({ id }) => (
                <a className="button quiet" href={to.person(id)}>
                  Review
                </a>
              )),
          }}
        />
      </>
    ),
  };
});

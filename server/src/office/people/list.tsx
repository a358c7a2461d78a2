import { roles } from '@chalkhour/contract';
import { z } from 'zod';
import { paged, searchText } from '../inputs';
import { to } from '../links';
import { page } from '../routes';
import { Search } from '../ui/Form';
import { Person, Tabs } from '../ui/parts';
import { Table } from '../ui/Table';
import { figure, roleNames } from '../ui/wording';
import { listPeople, searchPeople, type ListedPerson } from './search';

export const describePerson = ({ role, relatives }: ListedPerson) =>
  relatives.length > 0 ? `${role === 'parent' ? 'Parent' : 'Child'} of ${relatives.join(', ')}` : roleNames[role];

export const nobodyMatches = (text: string) =>
  `Nobody matches “${text}”. Try the start of a first name, a last name or an email address.`;

export const MoreMatch = () => <p className="muted">More people match. Type more of the name, or an email address.</p>;

const filters = paged.extend({ q: searchText, role: z.enum(roles).default('parent') });
const tabs = { parent: 'Parents', student: 'Students', tutor: 'Tutors' };

export const peoplePage = page(to.people, filters, async (ctx, _desk, { q, role, cursor }) => {
  const people = await (q ? searchPeople(ctx, q, roles) : listPeople(ctx, role, cursor));
  return {
    title: 'People',
    about: 'Find anyone, and see their family, lessons and ledger.',
    body: (
      <>
        <Search label="Name, email or payment reference" value={q} />
        {!q && <Tabs label="Roles" tabs={tabs} current={role} href={(key) => `${to.people}?role=${key}`} />}
        <Table
          {...people}
          empty={q ? nobodyMatches(q) : `No ${role}s yet. They sign up in the app, at ${ctx.publicUrl}.`}
          figures={['Credits available']}
          columns={{
            Name: (person) => <Person {...person} about={person.email ?? 'No login'} />,
            Role: describePerson,
            'Credits available': (person) => person.role !== 'tutor' && figure(person.available ?? 0),
          }}
        />
        {'more' in people && people.more && <MoreMatch />}
      </>
    ),
  };
});

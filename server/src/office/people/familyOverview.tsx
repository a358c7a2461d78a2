import { eq, sql } from 'drizzle-orm';
import { schedulingMode, selfAndChildren } from '../../accounts/household';
import { familyColumns, type Family } from '../../families/family';
import type { Context } from '../../platform/context';
import { students, users } from '../../schema';
import { to } from '../links';
import { Choices, Field, Reason } from '../ui/fields';
import { Hero } from '../ui/figures';
import { FoldedForm, Submit } from '../ui/Form';
import { Empty, Facts, Person, Section } from '../ui/parts';
import { credits, figure } from '../ui/wording';
import type { Account } from './person';

const modes = { self: 'Books and pays for themselves', parent: 'Parent manages', delegated: 'Child manages' };

const RemoveLink = ({ studentId, parentId }: Record<'studentId' | 'parentId', string>) => (
  <a className="button quiet" href={to.person(studentId, `parents/${parentId}`)}>
    Remove link…
  </a>
);

const Children = ({ parentId, families }: { parentId: string; families: Family[] }) => (
  <Section title="Children">
    {families.length === 0 && <Empty>No child is linked. Parents link children in the app.</Empty>}
    {families.map((child) => {
      const others = child.parents.filter(({ id }) => id !== parentId).map(({ name }) => `Also linked to ${name}`);
      const about = [child.level, modes[schedulingMode(child)], ...others].filter(Boolean).join(' · ');
      return (
        <Person key={child.studentId} id={child.studentId} name={child.studentName} about={about}>
          <RemoveLink studentId={child.studentId} parentId={parentId} />
        </Person>
      );
    })}
  </Section>
);

const Parents = ({ family }: { family: Family }) => (
  <>
    <Facts
      of={{
        Level: family.level ?? 'Not given',
        Lessons: modes[schedulingMode(family)],
        'Monthly limit': family.monthlyLimit !== null && credits(family.monthlyLimit),
      }}
    />
    <Section title="Parents">
      {!family.hasParent && <Empty>No parent is linked.</Empty>}
      {family.parents.map((parent) => (
        <Person key={parent.id} {...parent} about={parent.id === family.delegatedBy && 'Pays for what the child books'}>
          <RemoveLink studentId={family.studentId} parentId={parent.id} />
        </Person>
      ))}
    </Section>
  </>
);

const directions = [
  { value: 'add', label: 'Add credits', about: 'An opening balance, or goodwill' },
  { value: 'remove', label: 'Remove credits', about: 'A correction, or money that you have paid back' },
];

function AdjustForm({ deletedAt }: Account) {
  const options = deletedAt ? directions.slice(1) : directions;
  return (
    <FoldedForm name="adjust" title="Post an adjustment">
      <Choices name="direction" label="Change" options={options} chosen={[options[0]?.value]} />
      <Field name="credits" label="Credits" inputMode="numeric" />
      <Reason readers="this person" />
      <Submit>Post adjustment</Submit>
    </FoldedForm>
  );
}

const MoveForm = ({ parents, available }: Pick<Family, 'parents'> & Pick<Account, 'available'>) => (
  <FoldedForm name="move" title="Move credits to a parent">
    <Choices
      name="parentId"
      label="To"
      options={parents.map(({ id, name }) => ({ value: id, label: name }))}
      chosen={[parents[0]?.id]}
    />
    <Field name="credits" label="Credits to move" inputMode="numeric" value={available} />
    <Reason readers="both of them" />
    <Submit>Move credits</Submit>
  </FoldedForm>
);

export async function familyOverview({ db }: Context, person: Account) {
  const { id, role, available, held } = person;
  const families = await db
    .select(familyColumns)
    .from(students)
    .innerJoin(users, eq(users.id, students.userId))
    .where(sql`${students.userId} = any ${selfAndChildren(id)}`)
    .orderBy(users.name);
  const own = role === 'student' ? families[0] : undefined;
  return (
    <div className="pair">
      <div className="stack">
        <Hero
          label={own?.hasParent ? 'Own credits, apart from a parent’s' : 'Available credits'}
          value={figure(available)}
          bar={{ part: available, whole: available + held }}
          foot={`${figure(held)} held for lessons`}
        />
        <AdjustForm {...person} />
        {own?.hasParent && available > 0 && <MoveForm parents={own.parents} available={available} />}
      </div>
      <div className="stack loose">
        {own ? <Parents family={own} /> : <Children parentId={id} families={families} />}
      </div>
    </div>
  );
}

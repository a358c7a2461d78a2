import type { Desk } from '../desk';
import { to } from '../links';
import { Icon } from '../ui/Icon';
import { Badge, Section } from '../ui/parts';

export const setupSteps = (
  { contact, bankDetails, subjects, levels }: Desk['agency'],
  has: Record<'packages' | 'cards', boolean>,
) => [
  {
    title: 'Agency and bank details',
    about: 'Who families contact, and where they send their money.',
    button: 'Enter details',
    href: to.agency,
    done: contact !== '' && (bankDetails !== '' || has.cards),
  },
  {
    title: 'Subjects and levels',
    about: 'What tutors can offer, and families can search for.',
    button: 'Write the lists',
    href: to.lists,
    done: subjects.length > 0 && levels.length > 0,
  },
  {
    title: 'A package on sale',
    about: 'The credits that families buy to book lessons.',
    button: 'Add a package',
    href: to.package('new'),
    done: has.packages,
  },
];

export const Setup = ({ steps }: { steps: ReturnType<typeof setupSteps> }) => (
  <Section
    title="Set up your agency"
    about="Families can pay and book once these are done and you have approved a tutor."
  >
    <ol className="stack">
      {steps.map(({ title, about, button, href, done }, index) => (
        <li key={href} className="card person">
          <span className={done ? 'avatar teal' : 'avatar'} aria-hidden="true">
            {done ? <Icon name="tick" /> : index + 1}
          </span>
          <div>
            <b>{title}</b>
            <small>{about}</small>
          </div>
          {done ? (
            <Badge tone="green" label="Done" />
          ) : (
            <a className="button" href={href}>
              {button}
            </a>
          )}
        </li>
      ))}
    </ol>
  </Section>
);

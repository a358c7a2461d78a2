import { Fragment, type ComponentChildren } from 'preact';
import { spellTime } from '../../notices/phrases';
import { wallClock } from '../../platform/zones';
import { useView } from '../desk';
import { to } from '../links';
import { Icon } from './Icon';
import { shortDate } from './wording';

export type Tone = 'plain' | 'teal' | 'green' | 'blue' | 'amber' | 'red';

export interface Status {
  label: string;
  tone: Tone;
}

export interface Parent {
  children: ComponentChildren;
}

export const Badge = ({ label, tone }: Status) => <span className={`badge ${tone}`}>{label}</span>;

const alertIcons = { green: 'done', blue: 'info', amber: 'warning', red: 'warning' } as const;

export const Alert = ({
  tone,
  role,
  children,
}: Parent & { tone: keyof typeof alertIcons; role?: 'alert' | 'status' }) => (
  <p className={`alert ${tone}`} role={role}>
    <Icon name={alertIcons[tone]} />
    <span>{children}</span>
  </p>
);

/** Something that needs a person, and the way to it. */
export const Task = ({ href, verb, children }: Parent & { href: string; verb: string }) => (
  <a className="alert amber" href={href}>
    <Icon name="warning" />
    <span>{children}</span>
    <b>{verb}</b>
  </a>
);

export const Empty = ({ children }: Parent) => <p className="empty">{children}</p>;

interface Titled extends Parent {
  title: string;
  about?: ComponentChildren;
}

export const Section = ({ title, about, children, className }: Titled & { className?: string }) => (
  <section className={className}>
    <div>
      <h2>{title}</h2>
      {about && <p className="muted">{about}</p>}
    </div>
    {children}
  </section>
);

/** A section with a border, for a form. */
export const Panel = (props: Titled) => <Section {...props} className="panel" />;

/** Labels and their values. Those with no value are left out. */
export const Facts = ({ of }: { of: Record<string, ComponentChildren> }) => (
  <dl className="card facts">
    {Object.entries(of)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <Fragment key={label}>
          <dt className="muted">{label}</dt>
          <dd className="written">{value}</dd>
        </Fragment>
      ))}
  </dl>
);

/** An instant on the agency's clock. */
export function When({ at, dateOnly }: { at: Date | string; dateOnly?: boolean }) {
  const [clock, instant] = [wallClock(useView().timezone), new Date(at)];
  return (
    <time className="whole" dateTime={instant.toISOString()}>
      {shortDate(clock.dateAt(instant))}
      {!dateOnly && `, ${spellTime(clock.minuteOfDayAt(instant))}`}
    </time>
  );
}

interface Named {
  id: string;
  name: string;
}

export const PersonLink = ({ id, name }: Named) => (
  <a href={to.person(id)} dir="auto">
    {name}
  </a>
);

function initialsOf(name: string) {
  const [first, ...others] = name.match(/(?<!\S)[\p{L}\p{N}]/gu) ?? [];
  return `${first ?? ''}${others.at(-1) ?? ''}`.toUpperCase();
}

/** With children, which are what can be done about the person, it is a card. */
export const Person = ({ id, name, about, children }: Named & Partial<Parent> & { about?: ComponentChildren }) => (
  <div className={children ? 'card person' : 'person'}>
    <span className="avatar" aria-hidden="true">
      {initialsOf(name)}
    </span>
    <div>
      <PersonLink id={id} name={name} />
      <small>{about}</small>
    </div>
    {children}
  </div>
);

interface TabsProps<Key extends string> {
  label: string;
  tabs: Partial<Record<Key, string>>;
  current: Key;
  href: (key: Key) => string;
  /** For a choice under other tabs. */
  chips?: boolean;
}

export const Tabs = <Key extends string>({ label, tabs, current, href, chips }: TabsProps<Key>) => (
  <nav className={chips ? 'tabs chips' : 'tabs'} aria-label={label}>
    {(Object.keys(tabs) as Key[]).map((key) => (
      <a key={key} href={href(key)} aria-current={key === current ? 'page' : undefined}>
        {tabs[key]}
      </a>
    ))}
  </nav>
);

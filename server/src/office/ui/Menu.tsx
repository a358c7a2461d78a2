import { useView, type Desk } from '../desk';
import { to } from '../links';
import { spellCount, type Waiting } from '../today/waiting';
import { Form } from './Form';
import { Icon, type IconName } from './Icon';
import { Badge } from './parts';

interface ItemProps {
  href: string;
  icon: IconName;
  label: string;
  count?: number;
  /** Other pages that count as this item's. */
  also?: string;
}

function Item({ href, icon, label, count, also = href }: ItemProps) {
  const { path } = useView();
  const current = href === to.today ? path === href : path.startsWith(href) || path.startsWith(also);
  return (
    <li>
      <a href={href} aria-current={current ? 'true' : undefined}>
        <Icon name={icon} />
        <span>{label}</span>
        {count ? <Badge tone="teal" label={spellCount(count)} /> : null}
      </a>
    </li>
  );
}

export const Menu = ({ admin, waiting }: Pick<Desk, 'admin'> & { waiting: Waiting }) => (
  <nav aria-label="Back office">
    <ul>
      <Item href={to.today} icon="home" label="Today" />
      <Item href={to.people} icon="people" label="People" also={to.thread('')} />
      <Item href={to.tutors} icon="school" label="Tutors" count={waiting.tutors} />
      <Item href={to.unmarked} icon="calendar" label="Lessons" count={waiting.unmarked} />
      <Item href={to.problems} icon="flag" label="Problems" count={waiting.problems} />
    </ul>
    <ul>
      <Item href={to.transfers} icon="swap" label="Transfers" count={waiting.transfers} also={to.statements} />
      <Item href={to.purchases} icon="card" label="Purchases" count={waiting.paidLate} />
      <Item href={to.packages} icon="tag" label="Packages" />
      <Item href={to.reports} icon="chart" label="Reports" />
    </ul>
    <ul>
      <Item href={to.mail} icon="mail" label="Mail" count={waiting.mail} />
      <Item href={to.audit} icon="list" label="Audit log" />
      <Item href={to.agency} icon="options" label="Agency" />
    </ul>
    <ul>
      <Item href={to.account} icon="person" label={admin.name} />
      <li>
        <Form page={to.account} name="sign-out">
          <button>
            <Icon name="exit" />
            <span>Sign out</span>
          </button>
        </Form>
      </li>
    </ul>
  </nav>
);

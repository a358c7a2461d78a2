import { desc, sql } from 'drizzle-orm';
import { packages } from '../../schema';
import { nothing } from '../inputs';
import { to } from '../links';
import { page } from '../routes';
import { Badge, When, type Status } from '../ui/parts';
import { Table } from '../ui/Table';
import { figure, money } from '../ui/wording';

export type Package = typeof packages.$inferSelect;

/** Those that ended longest ago drop off the end. */
const MOST_SHOWN = 200;

export const hasEnded = ({ activeTo }: Pick<Package, 'activeTo'>, now: Date) => activeTo !== null && activeTo <= now;

/** `activeTo` is the first instant off sale, so this falls on the last day on sale. */
export const lastMoment = (activeTo: Date) => new Date(activeTo.getTime() - 1);

function badgeOf(offer: Package, now: Date): Status {
  if (hasEnded(offer, now)) return { label: 'Ended', tone: 'plain' };
  return offer.activeFrom > now ? { label: 'Scheduled', tone: 'blue' } : { label: 'On sale', tone: 'green' };
}

export const packagesPage = page(to.packages, nothing, async ({ db, now }) => ({
  title: 'Packages',
  about: 'What families buy under Top Up. A promotion is a package with bonus credits and a last day.',
  actions: (
    <a className="button" href={to.package('new')}>
      Add a package
    </a>
  ),
  body: (
    <Table
      items={await db
        .select()
        .from(packages)
        .orderBy(desc(sql`case when active_to <= ${now} then active_to end`), packages.priceMinor)
        .limit(MOST_SHOWN)}
      empty="No packages yet. Add one, so that families can buy credits."
      figures={['Price']}
      columns={{
        Package: ({ id, name }) => <a href={to.package(id)}>{name}</a>,
        Credits: ({ baseCredits, bonusCredits }) => (
          <span className="whole">
            {figure(baseCredits)} {bonusCredits > 0 && <Badge tone="teal" label={`+${figure(bonusCredits)} bonus`} />}
          </span>
        ),
        'First day': ({ activeFrom }) => <When at={activeFrom} dateOnly />,
        'Last day': ({ activeTo }) => (activeTo ? <When at={lastMoment(activeTo)} dateOnly /> : 'None'),
        Status: (offer) => <Badge {...badgeOf(offer, now)} />,
        Price: ({ priceMinor, currency }) => <b>{money(priceMinor, currency)}</b>,
      }}
    />
  ),
}));

import { wallClock } from '../../platform/zones';
import { activePackages } from '../../purchases/records';
import { nothing } from '../inputs';
import { to } from '../links';
import { readTotals } from '../reports/totals';
import { page } from '../routes';
import { CHART_MONTHS, Hero, MonthChart, Tiles } from '../ui/figures';
import { Empty, Section, Task } from '../ui/parts';
import { briefMoney, figure, money, weekdayAndDate } from '../ui/wording';
import { Setup, setupSteps } from './Setup';
import { countWaiting, spellCount, type Waiting } from './waiting';

const tasks: { kind: keyof Waiting; one: string; many: string; verb: string; href: string }[] = [
  { kind: 'tutors', one: 'tutor to approve', many: 'tutors to approve', verb: 'Review', href: to.tutors },
  { kind: 'transfers', one: 'transfer to match', many: 'transfers to match', verb: 'Match', href: to.transfers },
  {
    kind: 'paidLate',
    one: 'card payment came late',
    many: 'card payments came late',
    verb: 'Credit',
    href: `${to.purchases}?show=late`,
  },
  { kind: 'problems', one: 'problem reported', many: 'problems reported', verb: 'Answer', href: to.problems },
  { kind: 'unmarked', one: 'lesson left unmarked', many: 'lessons left unmarked', verb: 'Settle', href: to.unmarked },
  { kind: 'mail', one: 'email keeps failing', many: 'emails keep failing', verb: 'Look', href: to.mail },
];

function Tasks({ waiting }: { waiting: Waiting }) {
  const open = tasks.filter(({ kind }) => waiting[kind] > 0);
  if (open.length === 0)
    return (
      <Empty>
        Nothing is waiting. New tutors, transfers to match, unmarked lessons, problems and failing mail show here.
      </Empty>
    );
  return (
    <>
      {open.map(({ kind, one, many, verb, href }) => (
        <Task key={kind} href={href} verb={verb}>
          {spellCount(waiting[kind])} {waiting[kind] === 1 ? one : many}
        </Task>
      ))}
    </>
  );
}

export const todayPage = page(to.today, nothing, async (ctx, { agency }) => {
  const { currency, timezone } = agency;
  const clock = wallClock(timezone);
  const [waiting, totals, onSale] = await Promise.all([countWaiting(ctx), readTotals(ctx), activePackages(ctx)]);
  const steps = setupSteps(agency, { packages: onSale.length > 0, cards: ctx.cards !== undefined });
  const months = clock.lastMonths(ctx.now, CHART_MONTHS).map(({ month }) => month);
  const sales = months.map((month) => ({ month, value: totals[month]?.sales[currency] ?? 0 }));
  const lessons = months.map((month) => ({ month, value: totals[month]?.lessons ?? 0 }));
  const outstanding = Object.values(totals).reduce((sum, { change }) => sum + change, 0);

  return {
    title: 'Today',
    about: `${weekdayAndDate(clock.dateAt(ctx.now))} · ${agency.name}`,
    actions: (
      <>
        <a className="button quiet" href={to.people}>
          Find a person
        </a>
        {agency.bankDetails && (
          <a className="button" href={to.statements}>
            Upload a statement
          </a>
        )}
      </>
    ),
    body: (
      <>
        {steps.some(({ done }) => !done) && <Setup steps={steps} />}
        <div className="pair">
          <Section title="Needs you">
            <Tasks waiting={waiting} />
          </Section>
          <Section title="At a glance">
            <Hero
              label="Credits outstanding"
              value={figure(outstanding)}
              foot="Owned by families and not yet spent, holds included"
            />
            <Tiles
              of={{
                'Sales this month': money(sales.at(-1)?.value ?? 0, currency),
                'Lessons this month': figure(lessons.at(-1)?.value ?? 0),
              }}
            />
          </Section>
          <Section title="Sales by month">
            <MonthChart bars={sales} spell={briefMoney(currency)} />
          </Section>
          <Section title="Lessons charged by month">
            <MonthChart bars={lessons} />
          </Section>
        </div>
      </>
    ),
  };
});

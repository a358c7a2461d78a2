import { values } from '@chalkhour/contract';
import { z } from 'zod';
import { wallClock } from '../../platform/zones';
import { recordDeed } from '../audit/record';
import { nothing } from '../inputs';
import { to } from '../links';
import { page } from '../routes';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/parts';
import { Table } from '../ui/Table';
import { figure, longMonth, money } from '../ui/wording';
import { csvExports } from './exports';
import { readTotals } from './totals';

const labels: Record<keyof typeof csvExports, string> = { sales: 'Sales', ledger: 'Ledger', payroll: 'Payroll' };
const spellPeriod = (month?: string) => (month ? longMonth(month) : 'all time');

const Downloads = ({ month }: { month?: string }) => (
  <div className="row">
    {Object.entries(labels).map(([name, label]) => (
      <a
        key={name}
        className="button quiet"
        href={to.report(name, month)}
        aria-label={`${label} for ${spellPeriod(month)}, as CSV`}
      >
        <Icon name="download" />
        {label}
      </a>
    ))}
  </div>
);

const reportsPage = page(to.reports, nothing, async (ctx, { agency }) => {
  const present = wallClock(agency.timezone).monthAt(ctx.now);
  let outstanding = 0;
  const months = Object.entries(await readTotals(ctx))
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([month, totals]) => ({ month, ...totals, outstanding: (outstanding += totals.change) }));

  return {
    title: 'Reports',
    about:
      'A lesson counts in the month it was charged and a refund in its own, so a month that has ended never changes.',
    body: (
      <>
        <Table
          items={months.reverse()}
          empty="Each month’s sales, ledger and payroll will be here once a family has credits."
          figures={['Sales', 'Lessons', 'Credits earned', 'Credits outstanding']}
          columns={{
            Month: ({ month }) => (
              <>
                <b className="whole">{longMonth(month)}</b>
                {month === present && <small>So far</small>}
              </>
            ),
            Sales: ({ sales }) =>
              Object.entries(Object.keys(sales).length > 0 ? sales : { [agency.currency]: 0 }).map(
                ([currency, minor]) => <div key={currency}>{money(minor, currency)}</div>,
              ),
            Lessons: ({ lessons }) => figure(lessons),
            'Credits earned': ({ earned }) => figure(earned),
            'Credits outstanding': (month) => figure(month.outstanding),
            Actions: ({ month }) => <Downloads month={month} />,
          }}
        />
        {months.length > 0 && (
          <Section title="All time" about="The same CSV files, from the first day until now.">
            <Downloads />
          </Section>
        )}
      </>
    ),
  };
});

const allTime = { from: new Date(0), until: new Date('2100-01-01') };

const downloads = Object.entries(csvExports).map(([name, rowsOf]) =>
  page(to.report(name), z.object({ month: values.month.optional() }), async (ctx, desk, { month }) => {
    const { timezone } = desk.agency;
    const period = { name: month ?? 'all-time', timezone, ...(month ? wallClock(timezone).month(month) : allTime) };
    await recordDeed(ctx, desk, { did: `Downloaded the ${name} for ${spellPeriod(month)}`, link: to.reports });
    return { filename: `${name}-${period.name}.csv`, batches: rowsOf(ctx, period) };
  }),
);

export const reportPages = [reportsPage, ...downloads];

import { methodNames, spellReference } from '@chalkhour/contract';
import { and, desc, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { cursorTime, PAGE_PROBE, pageOf, readCursor } from '../../platform/paging';
import { purchases } from '../../schema';
import { selectPurchases } from '../../transfers/records';
import { possibleReferences } from '../../transfers/references';
import { paged, searchText } from '../inputs';
import { to } from '../links';
import { page } from '../routes';
import { Search } from '../ui/Form';
import { Badge, PersonLink, Tabs, When } from '../ui/parts';
import { Table } from '../ui/Table';
import { money } from '../ui/wording';
import { purchaseBadge } from './wording';

const position = z.tuple([cursorTime, z.int32()]);

export async function purchaseTable(
  { db }: Context,
  which: SQL | undefined,
  cursor: string | undefined,
  empty: string,
) {
  const [before, beforeNumber] = readCursor(cursor, position) ?? ['infinity', 0];
  const rows = await selectPurchases(db)
    .where(and(which, sql`(created_at, number) < (${before}, ${beforeNumber})`))
    .orderBy(desc(purchases.createdAt), desc(purchases.number))
    .limit(PAGE_PROBE);
  return (
    <Table
      {...pageOf(rows, ({ createdAt, number }) => [createdAt, number])}
      empty={empty}
      figures={['Price']}
      columns={{
        Reference: ({ id, paymentRef }) => (
          <a className="whole" href={to.purchase(id)}>
            {spellReference(paymentRef)}
          </a>
        ),
        Payer: ({ payerId, payerName }) => <PersonLink id={payerId} name={payerName} />,
        Package: ({ packageName, method }) => (
          <>
            {packageName}
            <small>{methodNames[method]}</small>
          </>
        ),
        Started: ({ createdAt }) => <When at={createdAt} dateOnly />,
        Status: (purchase) => <Badge {...purchaseBadge(purchase)} />,
        Price: ({ priceMinor, currency }) => <b>{money(priceMinor, currency)}</b>,
      }}
    />
  );
}

const tabs = { pending: 'Awaiting payment', late: 'Paid late', all: 'All' };
const lists = {
  pending: { which: sql`status = 'pending'`, empty: 'No purchase is waiting for its money.' },
  late: { which: sql`paid_late`, empty: 'No card payment has come after its purchase was closed.' },
  all: { which: undefined, empty: 'No purchases yet. Families start one in the app, under Top Up.' },
};
const filters = paged.extend({ q: searchText, show: z.enum(['pending', 'late', 'all']).optional() });

const withReference = (text: string) => ({
  which: inArray(purchases.paymentRef, possibleReferences(text)),
  empty: `No purchase has the reference “${text}”. Look for its payer under People.`,
});

export const purchasesPage = page(to.purchases, filters, async (ctx, _desk, { q, cursor, ...asked }) => {
  const show = asked.show ?? ((await ctx.db.$count(purchases, lists.late.which)) ? 'late' : 'pending');
  const { which, empty } = q ? withReference(q) : lists[show];
  return {
    title: 'Purchases',
    about: 'Top-ups that families have started. Open one to confirm its money by hand.',
    actions: (
      <a className="button quiet" href={to.statements}>
        Upload a statement
      </a>
    ),
    body: (
      <>
        <Search label="Payment reference" value={q} />
        {!q && <Tabs label="Which purchases" tabs={tabs} current={show} href={(key) => `?show=${key}`} />}
        {await purchaseTable(ctx, which, cursor, empty)}
      </>
    ),
  };
});

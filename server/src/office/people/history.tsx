import { entryNames } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { listLessons } from '../../lessons/lists';
import { purchases } from '../../schema';
import { listLedger } from '../../wallet/history';
import { auditTable } from '../audit/log';
import { pagedById } from '../inputs';
import { LessonTable, type Listed } from '../lessons/LessonTable';
import { to } from '../links';
import { purchaseTable } from '../payments/purchaseList';
import { Tabs, When } from '../ui/parts';
import { Table } from '../ui/Table';
import { lessonName, figure, money } from '../ui/wording';
import { personTab } from './person';

const lessonsPage = personTab(
  'lessons',
  pagedById.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') }),
  // A reply's type allows a Date in any text field, though only `start` is one.
  async (ctx, { id, role }, { when, cursor }) => (
    <>
      <Tabs
        label="Which lessons"
        chips
        tabs={{ upcoming: 'Upcoming', past: 'Past' }}
        current={when}
        href={(key) => `?when=${key}`}
      />
      <LessonTable
        {...((await listLessons(ctx, { id, role, suspended: false }, { when, cursor })) as { items: Listed[] })}
        empty={`No ${when} lessons.`}
      />
    </>
  ),
);

const ledgerPage = personTab('ledger', pagedById, async (ctx, person, { cursor }) => (
  <Table
    {...await listLedger(ctx, person, { cursor })}
    empty="No credits have come or gone. An opening balance can be posted under Overview."
    figures={['Credits']}
    columns={{
      Entry: ({ type, bookingId, purchaseId }) => {
        const href = bookingId ? to.lesson(bookingId) : purchaseId && to.purchase(purchaseId);
        return href ? <a href={href}>{entryNames[type]}</a> : <b>{entryNames[type]}</b>;
      },
      Details: ({ lesson, purchase, reason }) => (
        <>
          {lesson && <div>{lessonName(lesson)}</div>}
          {purchase && `${purchase.packageName} · ${money(purchase.priceMinor, purchase.currency)}`}
          {reason}
        </>
      ),
      When: ({ createdAt }) => <When at={createdAt} />,
      Credits: ({ amount }) => (amount > 0 ? <b className="gain">+{figure(amount)}</b> : <b>−{figure(-amount)}</b>),
    }}
  />
));

const purchasesPage = personTab('purchases', pagedById, (ctx, { id }, { cursor }) =>
  purchaseTable(ctx, eq(purchases.payerId, id), cursor, 'No purchases yet.'),
);

const auditPage = personTab('audit', pagedById, (ctx, { id }, { cursor }) => auditTable(ctx, cursor, id));

export const historyPages = [lessonsPage, ledgerPage, purchasesPage, auditPage];

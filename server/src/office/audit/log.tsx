import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { nameOf } from '../../accounts/household';
import type { Context } from '../../platform/context';
import { PAGE_PROBE, pageOf, readNumberCursor } from '../../platform/paging';
import { administrators, auditLog } from '../../schema';
import { paged } from '../inputs';
import { to } from '../links';
import { page } from '../routes';
import { PersonLink, When } from '../ui/parts';
import { Table } from '../ui/Table';

export async function auditTable({ db }: Context, cursor: string | undefined, personId?: string) {
  const rows = await db
    .select({ ...getTableColumns(auditLog), by: administrators.name, personName: nameOf(auditLog.personId) })
    .from(auditLog)
    .innerJoin(administrators, eq(administrators.id, auditLog.administratorId))
    .where(and(lt(auditLog.id, readNumberCursor(cursor)), personId ? eq(auditLog.personId, personId) : undefined))
    .orderBy(desc(auditLog.id))
    .limit(PAGE_PROBE);
  return (
    <Table
      {...pageOf(rows, ({ id }) => id)}
      empty="Nothing yet. Each change made in the back office is listed here."
      columns={{
        What: ({ did, link }) => <a href={link}>{did}</a>,
        Person: !personId && ((row) => row.personId && <PersonLink id={row.personId} name={row.personName} />),
        Reason: ({ reason }) => reason,
        By: ({ by }) => by,
        When: ({ createdAt }) => <When at={createdAt} />,
      }}
    />
  );
}

export const auditPage = page(to.audit, paged, async (ctx, _desk, { cursor }) => ({
  title: 'Audit log',
  about: 'Who did what in the back office, and why. Nobody can change or delete a line.',
  body: await auditTable(ctx, cursor),
}));

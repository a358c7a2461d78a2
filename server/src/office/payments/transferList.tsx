import { counted, values } from '@chalkhour/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { PAGE_PROBE, PAGE_SIZE, pageOf, readNumberCursor } from '../../platform/paging';
import { transfers, type Transfer } from '../../schema';
import { setAside } from '../../transfers/assign';
import { useView } from '../desk';
import { paged, ticked, withReason } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { Reason } from '../ui/fields';
import { Form, Submit } from '../ui/Form';
import { Badge, Panel, Tabs } from '../ui/parts';
import { Table } from '../ui/Table';
import { doubts } from './wording';
import { lineColumns, TransferTable, wordsOf } from './TransferTable';

export async function listTransfers({ db }: Context, which: SQL, cursor: string | undefined) {
  const rows = await db
    .select()
    .from(transfers)
    .where(and(which, sql`number < ${readNumberCursor(cursor)}::bigint`))
    .orderBy(desc(transfers.number))
    .limit(PAGE_PROBE);
  return pageOf(rows, ({ number }) => number);
}

function ToMatch(list: { items: Transfer[]; next: string | null }) {
  const chosen = [useView().refused?.typed.ids].flat();
  return (
    <Form name="set-aside">
      <Table
        {...list}
        figures={['Amount']}
        columns={{
          'On the statement': (line) => (
            <label className="choice">
              <input type="checkbox" name="ids" value={line.id} checked={chosen.includes(line.id)} />
              {wordsOf(line)}
            </label>
          ),
          'Why it waits': ({ doubt }) => doubt && <Badge tone="amber" label={doubts[doubt].brief} />,
          ...lineColumns,
          Actions: ({ id }) => (
            <a className="button quiet" href={to.transfer(id)}>
              Match
            </a>
          ),
        }}
      />
      <div className="narrow">
        <Panel
          title="Not for credits?"
          about="Tick interest, grants and the like to take them off this list. You can bring them back."
        >
          <Reason />
          <div>
            <Submit look="quiet">Set ticked transfers aside</Submit>
          </div>
        </Panel>
      </div>
    </Form>
  );
}

const tabs = { waiting: 'To match', credited: 'Credited', attached: 'Confirmed by hand', set_aside: 'Set aside' };
const whenEmpty = {
  waiting: 'No transfer is waiting. Upload a statement to bring in new ones.',
  credited: 'No transfer has been credited from a statement yet.',
  attached: 'No statement has shown a payment that you had confirmed by hand.',
  set_aside: 'Nothing has been set aside.',
};
const filters = paged.extend({ show: z.enum(['waiting', 'credited', 'attached', 'set_aside']).default('waiting') });

const transfersPage = page(to.transfers, filters, async (ctx, _desk, { show, cursor }) => {
  const list = await listTransfers(ctx, eq(transfers.status, show), cursor);
  return {
    title: 'Transfers',
    about: 'Money in, from your bank statements. What does not match a purchase exactly waits here for you.',
    actions: (
      <a className="button" href={to.statements}>
        Upload a statement
      </a>
    ),
    body: (
      <>
        <Tabs label="Which transfers" tabs={tabs} current={show} href={(key) => `${to.transfers}?show=${key}`} />
        {show === 'waiting' && list.items.length > 0 ? (
          <ToMatch {...list} />
        ) : (
          <TransferTable {...list} empty={whenEmpty[show]} />
        )}
      </>
    ),
  };
});

const setTickedAside = action(
  transfersPage,
  'set-aside',
  withReason.extend({ ids: ticked(z.array(values.id).min(1, 'Tick the transfers to set aside').max(PAGE_SIZE)) }),
  async (tx, _desk, { ids, reason }) => ({
    did: `Set ${counted(await setAside(tx, ids), 'transfer')} aside`,
    reason,
    link: `${to.transfers}?show=set_aside`,
    next: to.transfers,
  }),
);

export const transferListRoutes = [transfersPage, setTickedAside];

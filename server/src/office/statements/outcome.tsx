import { counted } from '@chalkhour/contract';
import { count, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { transfers, type LeftOut, type Transfer } from '../../schema';
import type { ImportPlan } from '../../transfers/plan';
import { to } from '../links';
import { doubts, transferBadges } from '../payments/wording';
import { listTransfers } from '../payments/transferList';
import { lineColumns, TransferTable, wordsOf } from '../payments/TransferTable';
import { Tiles } from '../ui/figures';
import { Alert, Badge, Section, Task } from '../ui/parts';
import { Table } from '../ui/Table';
import { figure } from '../ui/wording';

const LINES_PREVIEWED = 200;

interface SummaryProps {
  creditedLabel: string;
  countOf: (status: Transfer['status']) => number;
  leftOut: LeftOut;
}

const Summary = ({ creditedLabel, countOf, leftOut: { seenBefore, moneyOut, unread, firstUnread } }: SummaryProps) => (
  <>
    <Tiles
      of={{
        [creditedLabel]: figure(countOf('credited')),
        'For you to match': figure(countOf('waiting')),
        'Confirmed by hand': figure(countOf('attached')),
        'Seen before': figure(seenBefore),
        'Money out, ignored': figure(moneyOut),
      }}
    />
    {unread > 0 && (
      <div className="stack">
        <Alert tone="amber">
          {counted(unread, 'row')} could not be read
          {unread > firstUnread.length && `, of which these are the first ${firstUnread.length}`}. Check the columns, or
          mend the file and upload it again.
        </Alert>
        <Table
          items={firstUnread}
          columns={{ Where: ({ row }) => <b>Row {row}</b>, Problem: ({ problem }) => problem }}
        />
      </div>
    )}
  </>
);

export const countPlanned = ({ planned }: ImportPlan, status: Transfer['status']) =>
  planned.filter((line) => line.status === status).length;

export const Preview = ({ plan }: { plan: ImportPlan }) => (
  <>
    <Summary creditedLabel="To be credited" countOf={(status) => countPlanned(plan, status)} leftOut={plan.leftOut} />
    <Section
      title="New money in"
      about={
        plan.planned.length > LINES_PREVIEWED && `The first ${LINES_PREVIEWED} of ${figure(plan.planned.length)} lines.`
      }
    >
      <Table
        items={plan.planned.slice(0, LINES_PREVIEWED)}
        empty="This statement has no money in that is new."
        figures={['Amount']}
        columns={{
          'On the statement': wordsOf,
          Payer: ({ payerName }) => payerName,
          Outcome: ({ status, doubt }) => {
            if (doubt) return <Badge tone="amber" label={doubts[doubt].brief} />;
            return status === 'credited' ? (
              <Badge tone="green" label="Exact match" />
            ) : (
              <Badge {...transferBadges.attached} />
            );
          },
          ...lineColumns,
        }}
      />
    </Section>
  </>
);

/** How an imported statement's lines stand now. */
export async function importedOutcome(ctx: Context, id: string, leftOut: LeftOut, cursor: string | undefined) {
  const itsOwn = eq(transfers.statementId, id);
  const [counts, lines] = await Promise.all([
    ctx.db.select({ status: transfers.status, lines: count() }).from(transfers).where(itsOwn).groupBy(transfers.status),
    listTransfers(ctx, itsOwn, cursor),
  ]);
  const countOf = (wanted: Transfer['status']) => counts.find(({ status }) => status === wanted)?.lines ?? 0;
  return (
    <>
      <Summary creditedLabel="Credited" countOf={countOf} leftOut={leftOut} />
      {countOf('waiting') > 0 && (
        <Task href={to.transfers} verb="Match">
          {counted(countOf('waiting'), 'transfer')} to match
        </Task>
      )}
      <Section title="New money in">
        <TransferTable {...lines} empty="This statement had no money in that was new." />
      </Section>
    </>
  );
}

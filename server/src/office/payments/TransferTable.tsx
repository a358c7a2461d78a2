import type { Transfer } from '../../schema';
import type { Line } from '../../transfers/reading/lines';
import { to } from '../links';
import { Badge } from '../ui/parts';
import { Table } from '../ui/Table';
import { excerpt, money, shortDate } from '../ui/wording';
import { transferBadges } from './wording';

export const wordsOf = ({ text }: Line) => excerpt(text, 120) || 'No description';

export const lineColumns = {
  Date: ({ date }: Line) => <span className="whole">{shortDate(date)}</span>,
  Amount: ({ amountMinor, currency }: Line) => <b>{money(amountMinor, currency)}</b>,
};

export const TransferTable = (list: { items: Transfer[]; next?: string | null; empty?: string }) => (
  <Table
    {...list}
    figures={['Amount']}
    columns={{
      'On the statement': (line) => <a href={to.transfer(line.id)}>{wordsOf(line)}</a>,
      Status: ({ status }) => <Badge {...transferBadges[status]} />,
      ...lineColumns,
    }}
  />
);

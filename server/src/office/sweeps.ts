import type { Sweep } from '../platform/queue';
import { matchTransfers } from '../transfers/match';
import { forgetDraftStatements } from '../transfers/statements';
import { rollUpTotals } from './reports/totals';

export const officeSweeps: Sweep[] = [
  { name: 'match_transfers', every: 'minute', run: matchTransfers },
  { name: 'roll_up_totals', every: 'minute', run: rollUpTotals },
  { name: 'forget_draft_statements', every: 'day', run: forgetDraftStatements },
];

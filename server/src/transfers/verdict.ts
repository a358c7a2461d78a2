import { daysAfter } from '../platform/time';
import type { PurchaseRow, Transfer } from '../schema';
import type { Line } from './reading/lines';

/** A bank can show money at once and date it on the next working day, which Easter puts this far off. */
const POSTING_DAYS = 5;

export type Verdict = { status: 'credited' | 'attached'; doubt: null } | { status: 'waiting'; doubt: Doubt };
export type Doubt = NonNullable<Transfer['doubt']>;

export const waits = (doubt: Doubt): Verdict => ({ status: 'waiting', doubt });

/** What becomes of a new line that quotes a purchase's reference. */
export function verdictOn(line: Line, purchase: PurchaseRow & { hasTransfer: boolean }): Verdict {
  if (purchase.method !== 'transfer') return waits('card_purchase');
  if (purchase.hasTransfer) return waits('paid_again');
  if (line.currency !== purchase.currency) return waits('other_currency');
  if (line.amountMinor !== purchase.priceMinor) return waits('other_amount');
  if (purchase.status === 'pending') return { status: 'credited', doubt: null };
  if (purchase.status === 'failed') return waits('late');
  // It was confirmed by hand, and nobody can have seen money that came well after that.
  const cameLater = !purchase.settledAt || new Date(line.date) > daysAfter(purchase.settledAt, POSTING_DAYS);
  return cameLater ? waits('paid_again') : { status: 'attached', doubt: null };
}

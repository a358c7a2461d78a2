import type { PurchaseRow, Transfer } from '../../schema';
import type { Doubt } from '../../transfers/verdict';
import type { Status } from '../ui/parts';
import { credits, money } from '../ui/wording';

const purchaseBadges: Record<PurchaseRow['status'], Status> = {
  pending: { label: 'Awaiting payment', tone: 'blue' },
  succeeded: { label: 'Paid', tone: 'green' },
  failed: { label: 'Not paid', tone: 'plain' },
};

export const purchaseBadge = ({ status, paidLate }: PurchaseRow): Status =>
  paidLate ? { label: 'Paid late', tone: 'amber' } : purchaseBadges[status];

export const transferBadges: Record<Transfer['status'], Status> = {
  matching: { label: 'Being credited', tone: 'blue' },
  waiting: { label: 'To match', tone: 'amber' },
  credited: { label: 'Credited', tone: 'green' },
  attached: { label: 'Confirmed by hand', tone: 'blue' },
  set_aside: { label: 'Set aside', tone: 'plain' },
};

export const doubts: Record<Doubt, { brief: string; advice: string }> = {
  no_reference: {
    brief: 'No known reference',
    advice: 'It quotes no reference that the app has given out. Choose its purchase, or find its family.',
  },
  several_references: {
    brief: 'Several references',
    advice: 'It quotes more than one reference. Choose the purchase that it pays for, or credit it to the family.',
  },
  look_alike: {
    brief: 'May be a repeat',
    advice:
      'An earlier statement had the same amount on the same day, in other words. If this is that payment, set it aside.',
  },
  other_currency: { brief: 'Different currency', advice: 'Its currency is not that of the purchase that it quotes.' },
  other_amount: {
    brief: 'Different amount',
    advice:
      'Its amount is not the price of the purchase that it quotes. Crediting it to that family closes the purchase, if it is still open.',
  },
  card_purchase: { brief: 'Quotes a card purchase', advice: 'It quotes the reference of a purchase by card.' },
  late: { brief: 'Came late', advice: 'Its purchase had been cancelled, or had lapsed, before this money was seen.' },
  paid_again: {
    brief: 'Reference used before',
    advice: 'The purchase that it quotes has been paid already, so this looks like new money under an old reference.',
  },
};

export const priceOf = ({ priceMinor, currency }: PurchaseRow) => money(priceMinor, currency);
export const creditsOf = ({ baseCredits, bonusCredits }: PurchaseRow) => credits(baseCredits + bonusCredits);

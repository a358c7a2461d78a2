import type { CreditPackage, Purchase } from '@chalkhour/contract';
import type { BadgeProps } from '@/components';
import { credits } from '@/lib/words';

export const purchaseBadges: Record<Purchase['status'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'blue' },
  succeeded: { label: 'Paid', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
};

export const whatItBuys = ({ baseCredits, bonusCredits }: CreditPackage | Purchase) =>
  credits(baseCredits) + (bonusCredits ? ` and ${bonusCredits} bonus` : '');

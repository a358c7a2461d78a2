import { formatMoney, methodNames } from '@chalkhour/contract';
import { Badge, EmptyState, FeedRow, ListScreen } from '@/components';
import { dayAndMonth, relativeDay } from '@/lib/time';
import { dotted } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';
import { purchaseBadges } from './balance/purchaseWords';

export function Purchases() {
  const stack = useStack();
  const today = useToday();
  const purchases = useRead('listPurchases', {});
  return (
    <ListScreen
      title="Purchases"
      list={purchases}
      gap={0}
      row={({ id, method, packageName, priceMinor, currency, status, createdAt }) => (
        <FeedRow
          icon={method === 'card' ? 'card-outline' : 'business-outline'}
          title={dotted(packageName, formatMoney(priceMinor, currency))}
          detail={dotted(methodNames[method], relativeDay(createdAt, today, dayAndMonth))}
          end={<Badge {...purchaseBadges[status]} />}
          onPress={() => stack.navigate('Purchase', { id })}
        />
      )}
      empty={
        <EmptyState
          icon="receipt-outline"
          title="No purchases yet"
          detail="Each top-up is listed here, with its receipt."
        />
      }
    />
  );
}

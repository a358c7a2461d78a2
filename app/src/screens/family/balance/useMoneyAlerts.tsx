import { formatMoney } from '@chalkhour/contract';
import { Banner } from '@/components';
import { dayAndMonth, weekdayOf } from '@/lib/time';
import { useStack } from '@/navigation/routes';
import { hasOwnWallet, useMe } from '@/store/session';
import { useRead } from '@/store/useRead';

/** The day to top up by and the payments still on their way, for Home and Balance. */
export function useMoneyAlerts() {
  const stack = useStack();
  const pays = hasOwnWallet(useMe());
  const outlook = useRead('getOutlook', pays ? {} : null);
  const pending = useRead('listPurchases', pays ? { status: 'pending' } : null);
  const topUpBy = outlook.data?.topUpBy;
  const alerts = (
    <>
      {topUpBy && (
        <Banner
          text={`Top up by ${dayAndMonth(topUpBy.date)} to keep ${weekdayOf(topUpBy.start)}s`}
          action={{ label: 'Top up', onPress: () => stack.navigate('TopUp') }}
        />
      )}
      {pending.data?.items.map(({ id, method, priceMinor, currency }) => (
        <Banner
          key={id}
          tone="blue"
          icon="hourglass-outline"
          text={`Waiting for your ${method === 'card' ? 'card payment' : 'transfer'} of ${formatMoney(priceMinor, currency)}`}
          action={{ label: 'Details', onPress: () => stack.navigate('Purchase', { id }) }}
        />
      ))}
    </>
  );
  return { reads: [outlook, pending], alerts };
}

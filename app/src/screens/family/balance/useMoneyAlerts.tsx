import { formatMoney } from '@chalkhour/contract';
import { Banner } from '@/components';
import { dayAndMonth, daysBetween, weekdayOf } from '@/lib/time';
import { useStack } from '@/navigation/routes';
import { hasOwnWallet, useMe } from '@/store/session';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';

/** Longer than a bank transfer takes. A warning that showed all term would not be seen when it mattered. */
const warnDays = 14;

/** Paused weekly lessons, the day to top up by and the payments still on their way, for Home and Balance. */
export function useMoneyAlerts() {
  const stack = useStack();
  const today = useToday();
  const pays = hasOwnWallet(useMe());
  const series = useRead('listSeries', {});
  const outlook = useRead('getOutlook', pays ? {} : null);
  const pending = useRead('listPurchases', pays ? { status: 'pending' } : null);
  const topUpBy = outlook.data?.topUpBy;
  const alerts = (
    <>
      {series.data?.items
        .filter(({ actions }) => actions.includes('resume'))
        .map(({ id, subject, nextStart }) => (
          <Banner
            key={id}
            text={`Weekly ${subject} on ${weekdayOf(nextStart)}s is paused`}
            action={{ label: 'Resume', onPress: () => stack.navigate('ConfirmSeries', { id }) }}
          />
        ))}
      {topUpBy && (
        <Banner
          tone={daysBetween(today, topUpBy.date) > warnDays ? 'plain' : 'amber'}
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
  return { reads: [series, outlook, pending], alerts };
}

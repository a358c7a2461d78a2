import type { Output } from '@chalkhour/contract';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  EmptyState,
  HeroFigure,
  Hint,
  isReady,
  Line,
  ListScreen,
  Meter,
  Section,
  Spread,
  Tap,
  Text,
} from '@/components';
import { deviceZone } from '@/lib/time';
import { credits, firstName, listed } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { offline } from '@/store/connection';
import { useStore } from '@/store/createStore';
import { hasOwnWallet, useMe } from '@/store/session';
import { useChildren } from '@/store/useChildren';
import { useRead } from '@/store/useRead';
import { target } from '@/theme';
import { LedgerRow } from './balance/LedgerRow';
import { MissedWeeks } from './balance/MissedWeeks';
import { Spending } from './balance/Spending';
import { useMoneyAlerts } from './balance/useMoneyAlerts';

export function Balance() {
  const stack = useStack();
  const me = useMe();
  const pays = hasOwnWallet(me);
  const wallet = useRead('getWallet', {});
  const ledger = useRead('listLedger', {});
  const spending = useRead('listSpending', pays ? { timezone: deviceZone() } : null);
  const allowance = useRead('getAllowance', pays ? null : {});
  const missed = useRead('listMissedWeeks', {});
  const money = useMoneyAlerts();
  const children = useChildren();
  const names = (people: { name: string }[]) => listed(people.map(({ name }) => firstName(name)));
  const reads = [wallet, ledger, spending, allowance, missed, ...money.reads];
  const hasHistory = !!ledger.data?.items.length;

  return (
    <ListScreen
      title="Balance"
      subtitle={
        children.length > 1 ? `Shared by ${names(children)}` : pays ? undefined : `Topped up by ${names(me.parents)}`
      }
      reads={reads}
      list={ledger}
      gap={0}
      row={(line) => <LedgerRow line={line} />}
      empty={
        pays && (
          <EmptyState
            icon="wallet-outline"
            title="0 credits – Top up"
            detail="Purchases, bonuses and lesson charges will be listed here."
          />
        )
      }
    >
      {isReady(reads) && wallet.data && (
        <>
          <Wallet {...wallet.data} pays={pays} />
          {money.alerts}
          {allowance.data && <Allowance {...allowance.data} />}
          {!!missed.data?.items.length && <MissedWeeks weeks={missed.data.items} />}
          {spending.data && hasHistory && <Spending months={spending.data.items} />}
          {(pays || hasHistory) && (
            <Section title="History" action={{ label: 'Purchases', onPress: () => stack.navigate('Purchases') }} />
          )}
        </>
      )}
    </ListScreen>
  );
}

function Wallet({ available, held, pays }: Output<'getWallet'> & { pays: boolean }) {
  const stack = useStack();
  const unreachable = useStore(offline);
  return (
    <>
      <Card look="hero" style={styles.hero}>
        <Spread>
          <HeroFigure label="Available credits" figure={available} />
          {pays && (
            <Button look="accent" label="Top up" disabled={unreachable} onPress={() => stack.navigate('TopUp')} />
          )}
        </Spread>
        <Column gap={0}>
          <Meter onHero part={available} whole={available + held} />
          <Tap onPress={() => stack.navigate('HeldLessons')} style={styles.held}>
            <Text kind="detail" colour="heroMuted">
              {held} held for upcoming lessons ›
            </Text>
          </Tap>
        </Column>
      </Card>
      {pays && unreachable && <Hint>Topping up needs a connection.</Hint>}
    </>
  );
}

function Allowance({ monthlyLimit, usedThisMonth, ownCredits }: Output<'getAllowance'>) {
  return (
    <>
      {monthlyLimit !== null && (
        <Card>
          <Line label="Monthly limit">{credits(monthlyLimit)}</Line>
          <Meter part={usedThisMonth} whole={monthlyLimit} />
          <Text kind="detail">
            {usedThisMonth} used this month, {Math.max(0, monthlyLimit - usedThisMonth)} left
          </Text>
        </Card>
      )}
      <Hint>Your lessons are paid from your parent’s credits. Ask them if you need more.</Hint>
      {ownCredits > 0 && (
        <Hint icon="wallet-outline">{`You also have ${credits(ownCredits)} of your own from before. The agency can move them to a parent.`}</Hint>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 2 },
  held: { minHeight: target, paddingVertical: 8, justifyContent: 'center' },
});

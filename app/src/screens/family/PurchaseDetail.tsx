import { formatMoney, methodNames, spellReference, terms, type Agency, type Purchase } from '@chalkhour/contract';
import {
  Badge,
  Banner,
  Button,
  Card,
  CodeCard,
  ConfirmSheet,
  HeroFigure,
  Hint,
  Line,
  Screen,
  Spread,
  Text,
  TextButton,
  useSheet,
} from '@/components';
import { time, written } from '@/lib/time';
import { dotted } from '@/lib/words';
import { openTab, type ScreenProps } from '@/navigation/routes';
import { refreshAll } from '@/store/connection';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';
import { purchaseBadges, whatItBuys } from './balance/purchaseWords';

export function PurchaseDetail({ route }: ScreenProps<'Purchase'>) {
  const read = useRead('getPurchase', { id: route.params.id });
  const agency = useRead('getAgency', {});
  const purchase = read.data;
  const pending = purchase?.status === 'pending';
  const toTransfer = pending && purchase.method === 'transfer';
  return (
    <Screen
      title={toTransfer ? 'Bank Transfer' : purchase?.status === 'succeeded' ? 'Receipt' : 'Purchase'}
      reads={[read, agency]}
      footer={toTransfer && <Button look="main" label="Done" onPress={() => openTab('Balance')} />}
    >
      {purchase && (
        <>
          <Card look="hero">
            <Spread>
              <HeroFigure
                label={toTransfer ? 'Amount to send' : 'Amount'}
                figure={formatMoney(purchase.priceMinor, purchase.currency)}
              />
              <Badge {...purchaseBadges[purchase.status]} />
            </Spread>
            <Text kind="detail" colour="heroMuted">
              For {whatItBuys(purchase)}
            </Text>
          </Card>
          {toTransfer ? (
            <Instructions purchase={purchase} agency={agency.data} />
          ) : (
            <Receipt purchase={purchase} agency={agency.data} />
          )}
          {pending && <Abandon id={purchase.id} />}
        </>
      )}
    </Screen>
  );
}

interface Props {
  purchase: Purchase;
  agency: Agency | undefined;
}

function Instructions({ purchase, agency }: Props) {
  return (
    <>
      <CodeCard
        label="Payment reference"
        code={spellReference(purchase.paymentRef)}
        detail="Quote it exactly, for this payment only."
      />
      {agency && <CodeCard long label="Bank details" code={agency.bankDetails} />}
      <Hint>{`We’ll tell you when the money has arrived and the credits are yours. If nothing arrives in ${terms.pendingPurchaseDays} days, this purchase lapses.`}</Hint>
    </>
  );
}

function Receipt({ purchase, agency }: Props) {
  const at = purchase.settledAt ?? purchase.createdAt;
  return (
    <>
      {purchase.status === 'failed' && <Banner tone="red" text={purchase.message ?? 'No credits were added.'} />}
      {purchase.status === 'pending' && (
        <Banner
          tone="blue"
          text="Your card’s bank has not answered yet. There is no need to pay again."
          action={{ label: 'Check', onPress: refreshAll }}
        />
      )}
      <Card look="outline">
        <Line label="Package">{purchase.packageName}</Line>
        <Line label="Date">{`${written(at, 'd MMM yyyy')}, ${time(at)}`}</Line>
        <Line label="Method">{methodNames[purchase.method]}</Line>
        <Line label="Reference">{spellReference(purchase.paymentRef)}</Line>
        {purchase.status === 'succeeded' && (
          <Line total label="Credits added">
            {purchase.credits}
          </Line>
        )}
      </Card>
      {agency && (
        <Text kind="detail" centred selectable>
          {dotted(agency.name, agency.contact)}
        </Text>
      )}
    </>
  );
}

function Abandon({ id }: { id: string }) {
  const sheet = useSheet();
  const write = useWrite('abandonPurchase', { onDone: sheet.close });
  return (
    <>
      <TextButton colour="red" label="Abandon this purchase" onPress={() => sheet.open(true)} />
      {sheet.shown && (
        <ConfirmSheet
          title="Abandon this purchase?"
          consequence="Do this only if you have not paid. Money that still arrives waits for the agency to credit it by hand."
          confirm="Abandon purchase"
          keep="Keep waiting"
          write={write}
          onConfirm={() => write.send({ id })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

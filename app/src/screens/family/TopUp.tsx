import { formatMoney, methodNames, type CreditPackage, type Purchase } from '@chalkhour/contract';
import { useState } from 'react';
import {
  Badge,
  Column,
  EmptyState,
  Hint,
  OptionCard,
  optionsOf,
  Row,
  Screen,
  Segmented,
  Spread,
  Text,
  useSheet,
  WriteButton,
} from '@/components';
import type { Card } from '@/lib/card';
import { dayAndMonth } from '@/lib/time';
import { credits, dotted } from '@/lib/words';
import { openTab, useStack, type ScreenProps } from '@/navigation/routes';
import { Failure } from '@/services/api';
import type { CreditBilling, Payment } from '@/services/billing';
import { usePorts } from '@/services/ports';
import { applyWrite } from '@/store/replies';
import { showToast } from '@/store/toast';
import { useRead } from '@/store/useRead';
import { useAction } from '@/store/useWrite';
import { CardSheet } from './balance/CardSheet';
import { whatItBuys } from './balance/purchaseWords';

type Order = Payment & { packageId: string };

const creditsIn = (offer: CreditPackage) => offer.baseCredits + offer.bonusCredits;

/** To the server a declined card is a purchase made and failed. To the user it is a refusal. */
async function buy(billing: CreditBilling, { packageId, ...payment }: Order, key: string) {
  const purchase = await billing.purchase(packageId, payment, key);
  if (purchase.status !== 'failed') return purchase;
  throw new Failure(purchase.message ?? 'The payment did not go through.', { status: 402, code: 'declined' });
}

export function TopUp({ route }: ScreenProps<'TopUp'>) {
  const stack = useStack();
  const { billing } = usePorts();
  const short = route.params?.short;
  const packages = useRead('listPackages', {}, async () => ({ items: await billing.listPackages(), next: null }));
  const wallet = useRead('getWallet', {});
  const outlook = useRead('getOutlook', {});
  const [pickedId, pick] = useState<string>();
  const [method = 'transfer', setMethod] = useState(billing.methods[0]);
  const cardSheet = useSheet();
  const paying = useAction((order: Order, key) => buy(billing, order, key), { onDone: (purchase) => finish(purchase) });

  const offers = packages.data?.items ?? [];
  const offer =
    offers.find(({ id }) => id === pickedId) ?? offers.find((each) => creditsIn(each) >= (short ?? 0)) ?? offers.at(-1);
  const price = offer ? formatMoney(offer.priceMinor, offer.currency) : '';
  const weekly = outlook.data?.weeklyCredits;

  function pay(card?: Card) {
    if (offer)
      paying.send({
        packageId: offer.id,
        method,
        card,
        expectedPriceMinor: offer.priceMinor,
        expectedCredits: creditsIn(offer),
      });
  }

  function finish(purchase: Purchase) {
    applyWrite('createPurchase', purchase);
    cardSheet.close();
    if (purchase.status === 'pending') return stack.replace('Purchase', { id: purchase.id });
    showToast(`${credits(purchase.credits)} added`);
    if (short) stack.goBack();
    else openTab('Balance');
  }

  const footer =
    method === 'card' ? (
      <WriteButton label={`Pay ${price} by card`} onPress={() => cardSheet.open(true)} />
    ) : (
      <WriteButton label={`Pay ${price} by bank transfer`} write={paying} onPress={() => pay()} />
    );

  return (
    <Screen title="Top Up" reads={[packages, wallet, outlook]} footer={offer && footer}>
      {wallet.data && (
        <Text kind="lead">
          {credits(wallet.data.available)} available.
          {short ? ` Your booking needs ${short} more.` : !!weekly && ` Your weekly lessons use ${weekly} a week.`}
        </Text>
      )}
      {!offer && (
        <EmptyState
          icon="pricetags-outline"
          title="No packages on sale"
          detail="Ask the agency, or look again later."
        />
      )}
      {offer && (
        <>
          <Column gap={10} role="radiogroup" aria-label="Package">
            {offers.map((each) => (
              <Package key={each.id} offer={each} picked={each === offer} onPress={() => pick(each.id)} />
            ))}
          </Column>
          {billing.methods.length > 1 && (
            <Segmented
              label="Pay by"
              options={optionsOf(billing.methods, (each) => methodNames[each])}
              value={method}
              onChange={setMethod}
            />
          )}
          {method === 'transfer' && (
            <Hint>
              You’ll get the bank details and a reference next. The credits arrive once the agency has your money.
            </Hint>
          )}
          {cardSheet.shown && (
            <CardSheet price={price} detail={whatItBuys(offer)} write={paying} onPay={pay} onClose={cardSheet.close} />
          )}
        </>
      )}
    </Screen>
  );
}

function Package({ offer, ...option }: { offer: CreditPackage; picked: boolean; onPress(): void }) {
  return (
    <OptionCard {...option}>
      <Spread>
        <Text kind="name">{credits(offer.baseCredits)}</Text>
        <Text kind="name">{formatMoney(offer.priceMinor, offer.currency)}</Text>
      </Spread>
      <Row wrap gap={6}>
        {offer.bonusCredits > 0 && <Badge tone="accent" label={`+${offer.bonusCredits} bonus`} />}
        <Text kind="detail">
          {dotted(offer.name, offer.activeTo && `until ${dayAndMonth(lastMoment(offer.activeTo))}`)}
        </Text>
      </Row>
    </OptionCard>
  );
}

// An offer that ends at midnight is good until the day before.
const lastMoment = (end: string) => new Date(Date.parse(end) - 1).toISOString();

import { limits, methodNames, spellReference, values } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { found } from '../../platform/refusal';
import { purchases } from '../../schema';
import { confirmPurchase, recordReturned, transfersQuoting, whyNotConfirm } from '../../transfers/confirm';
import { selectPurchases, type PurchaseRecord } from '../../transfers/records';
import { byId, explained, unlessBlank } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { Reason, TextArea } from '../ui/fields';
import { Hero } from '../ui/figures';
import { FoldedForm, Form, Submit } from '../ui/Form';
import { Alert, Badge, Facts, Panel, PersonLink, Section, When } from '../ui/parts';
import { credits, figure } from '../ui/wording';
import { creditsOf, priceOf, purchaseBadge } from './wording';
import { TransferTable } from './TransferTable';

const Confirmation = (purchase: PurchaseRecord) => (
  <div className="stack">
    <Panel
      title={purchase.paidLate ? 'Credit the late payment' : 'Confirm the money by hand'}
      about={
        purchase.paidLate
          ? 'The card processor took this money after the purchase had been closed.'
          : 'Do this once you have seen it in the bank. Its line on a statement will then credit nothing more.'
      }
    >
      <Form name="confirm">
        <TextArea
          name="reason"
          label="Note (optional)"
          rows={2}
          maxLength={limits.reason}
          hint="Kept in the audit log."
          optional
        />
        <Submit>
          Confirm {priceOf(purchase)} and add {creditsOf(purchase)}
        </Submit>
      </Form>
    </Panel>
    {purchase.paidLate && (
      <FoldedForm name="returned" title="I have paid it back instead">
        <Reason />
        <Submit>Record as paid back</Submit>
      </FoldedForm>
    )}
  </div>
);

const purchasePage = page(to.purchase(':id'), byId, async (ctx, _desk, { id }) => {
  const purchase = found((await selectPurchases(ctx.db).where(eq(purchases.id, id)))[0], 'purchase');
  const { status, baseCredits, bonusCredits, settledAt } = purchase;
  const quoting = await transfersQuoting(ctx, id);
  const objected = whyNotConfirm(purchase, quoting);
  return {
    title: `Purchase ${spellReference(purchase.paymentRef)}`,
    back: { label: 'Purchases', href: to.purchases },
    body: (
      <>
        <div className="pair">
          <div className="stack">
            <Hero
              label={purchase.packageName}
              value={priceOf(purchase)}
              foot={credits(baseCredits) + (bonusCredits ? ` and ${figure(bonusCredits)} bonus` : '')}
            />
            <Facts
              of={{
                Status: <Badge {...purchaseBadge(purchase)} />,
                Payer: <PersonLink id={purchase.payerId} name={purchase.payerName} />,
                Method: methodNames[purchase.method],
                Started: <When at={purchase.createdAt} />,
                [status === 'succeeded' ? 'Credited' : 'Closed']: settledAt && <When at={settledAt} />,
                'Payer was told': purchase.message,
              }}
            />
          </div>
          {objected ? (
            status !== 'succeeded' && <Alert tone="blue">{objected.message}</Alert>
          ) : (
            <Confirmation {...purchase} />
          )}
        </div>
        {quoting.length > 0 && (
          <Section title="Transfers">
            <TransferTable items={quoting} />
          </Section>
        )}
      </>
    ),
  };
});

const noted = byId.extend({ reason: unlessBlank(values.text(limits.reason)) });

const confirm = action(purchasePage, 'confirm', noted, async (tx, _desk, { id, reason }) => {
  const purchase = await confirmPurchase(tx, id);
  return {
    did: `Confirmed ${priceOf(purchase)} and added ${creditsOf(purchase)}`,
    personId: purchase.payerId,
    reason,
    link: to.purchase(id),
  };
});

const returned = action(purchasePage, 'returned', explained, async (tx, _desk, { id, reason }) => {
  const purchase = await recordReturned(tx, id);
  return {
    did: `Recorded ${priceOf(purchase)} as paid back`,
    personId: purchase.payerId,
    reason,
    link: to.purchase(id),
  };
});

export const purchaseRoutes = [purchasePage, confirm, returned];

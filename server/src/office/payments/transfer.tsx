import { spellReference, values } from '@chalkhour/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { PAGE_SIZE } from '../../platform/paging';
import { purchases, transfers, type Transfer } from '../../schema';
import { readTransfer, selectPurchases, type PurchaseRecord } from '../../transfers/records';
import { findStatement } from '../../transfers/statements';
import { byId, searchText } from '../inputs';
import { to } from '../links';
import { page } from '../routes';
import { Reason } from '../ui/fields';
import { Hero } from '../ui/figures';
import { FoldedForm, Form, Submit } from '../ui/Form';
import { Alert, Badge, Facts, Panel, PersonLink, Section } from '../ui/parts';
import { longDate, money } from '../ui/wording';
import { matchingForms } from './matchingForms';
import { creditsOf, doubts, priceOf, purchaseBadge, transferBadges } from './wording';
import { TransferTable } from './TransferTable';

const lookAlikes = ({ db }: Context, { date, amountMinor, statementId, quotedId }: Transfer) =>
  db
    .select()
    .from(transfers)
    .where(
      and(eq(transfers.date, date), eq(transfers.amountMinor, amountMinor), ne(transfers.statementId, statementId)),
    )
    .orderBy(sql`quoted_id is distinct from ${quotedId}`)
    .limit(PAGE_SIZE);

const purchaseFacts = (label: string, purchase: PurchaseRecord) => ({
  [label]: (
    <>
      <a href={to.purchase(purchase.id)}>{spellReference(purchase.paymentRef)}</a>{' '}
      <Badge {...purchaseBadge(purchase)} />
      <small>
        {purchase.packageName} · {priceOf(purchase)} for {creditsOf(purchase)}
      </small>
    </>
  ),
  Payer: <PersonLink id={purchase.payerId} name={purchase.payerName} />,
});

const filters = byId.extend({ q: searchText, family: values.id.optional() });

export const transferPage = page(to.transfer(':id'), filters, async (ctx, _desk, { id, q, family }) => {
  const transfer = await readTransfer(ctx, id);
  const { status, doubt, purchaseId, quotedId } = transfer;
  const knownId = purchaseId ?? quotedId;
  const [purchase] = knownId ? await selectPurchases(ctx.db).where(eq(purchases.id, knownId)) : [];
  const statement = await findStatement(ctx, transfer.statementId);
  const waiting = status === 'waiting';
  return {
    title: waiting ? 'Match a transfer' : 'Transfer',
    back: { label: 'Transfers', href: to.transfers },
    body: (
      <>
        {waiting && doubt && <Alert tone="amber">{doubts[doubt].advice}</Alert>}
        <div className="pair">
          <div className="stack">
            <Hero
              label={`Received on ${longDate(transfer.date)}`}
              value={money(transfer.amountMinor, transfer.currency)}
              foot={transfer.text}
            />
            <Facts
              of={{
                Status: <Badge {...transferBadges[status]} />,
                Statement: <a href={to.statement(statement.id)}>{statement.filename}</a>,
                ...(purchase && purchaseFacts(purchaseId ? 'Paid for' : 'Quotes', purchase)),
              }}
            />
          </div>
          {waiting && (
            <div className="stack">
              {await matchingForms(ctx, transfer, { quoted: purchase, search: q, familyId: family })}
              <FoldedForm name="set-aside" title="It is not for credits">
                <Reason />
                <Submit>Set aside</Submit>
              </FoldedForm>
            </div>
          )}
          {status === 'set_aside' && (
            <Panel title="Is it for credits after all?">
              <Form name="bring-back">
                <Submit>Bring it back to match</Submit>
              </Form>
            </Panel>
          )}
        </div>
        {waiting && doubt === 'look_alike' && (
          <Section title="The same amount and day on other statements">
            <TransferTable items={await lookAlikes(ctx, transfer)} />
          </Section>
        )}
      </>
    ),
  };
});

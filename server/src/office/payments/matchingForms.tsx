import { spellReference } from '@chalkhour/contract';
import type { Context } from '../../platform/context';
import { activePackages } from '../../purchases/records';
import type { Transfer } from '../../schema';
import { candidatesOf, likelyPurchases } from '../../transfers/candidates';
import type { PurchaseRecord } from '../../transfers/records';
import { to } from '../links';
import { describePerson, MoreMatch, nobodyMatches } from '../people/list';
import { readAccount } from '../people/person';
import { searchPeople } from '../people/search';
import { Choices, CreditFields, Reason } from '../ui/fields';
import { FoldedForm, Form, Search, Submit } from '../ui/Form';
import { Alert, Empty, Panel, Person, When } from '../ui/parts';
import { money } from '../ui/wording';
import { creditsOf } from './wording';

const asOption = (purchase: PurchaseRecord) => ({
  value: purchase.id,
  label: `${purchase.payerName} · ${spellReference(purchase.paymentRef)}`,
  about:
    purchase.status === 'succeeded' ? (
      <>
        Confirmed by hand on <When at={purchase.settledAt ?? purchase.createdAt} dateOnly />. Adds nothing more.
      </>
    ) : (
      <>
        {purchase.packageName}, started <When at={purchase.createdAt} dateOnly />. Adds {creditsOf(purchase)}.
      </>
    ),
});

const PurchaseForm = ({ candidates, chosen }: { candidates: PurchaseRecord[]; chosen?: string }) => (
  <Panel title="Does it pay for a purchase?">
    <Form name="pay">
      <Choices
        name="purchaseId"
        label="Purchases of this amount that no statement has shown"
        options={candidates.map(asOption)}
        chosen={[chosen]}
      />
      <Submit>Match to purchase</Submit>
    </Form>
  </Panel>
);

async function termsFor(ctx: Context, { amountMinor, currency }: Transfer, payerId: string, quoted?: PurchaseRecord) {
  const [payer, onSale] = await Promise.all([readAccount(ctx, payerId), activePackages(ctx)]);
  const offers = [
    ...onSale.sort((a, b) => b.bonusCredits - a.bonusCredits),
    quoted && { ...quoted, name: quoted.packageName },
  ];
  const offer = offers.find((terms) => terms?.priceMinor === amountMinor && terms.currency === currency);
  return { payer, offer, amount: money(amountMinor, currency) };
}

const CreditForm = ({ payer, offer, amount, open }: Awaited<ReturnType<typeof termsFor>> & { open: boolean }) => (
  <FoldedForm
    name="credit"
    title={`Credit it to ${payer.name} as new money`}
    hidden={{ payerId: payer.id }}
    open={open}
  >
    <p className="muted">
      {offer
        ? `These are the credits of ${offer.name}, which has this price.`
        : 'No package has this price, so say what it buys.'}
    </p>
    <CreditFields baseCredits={offer?.baseCredits} bonusCredits={offer?.bonusCredits} />
    <Reason />
    <Submit>Credit {amount}</Submit>
  </FoldedForm>
);

async function familiesFound(ctx: Context, { id }: Transfer, search: string) {
  const { items, more } = await searchPeople(ctx, search, ['parent', 'student']);
  const here = (query: Record<string, string>) => `${to.transfer(id)}?${new URLSearchParams(query)}`;
  return (
    <>
      {items.length === 0 && <Empty>{nobodyMatches(search)}</Empty>}
      {items.map((person) => {
        // A linked child's lessons are paid from a parent's wallet.
        const parent = person.role === 'student' ? person.relatives[0] : undefined;
        return (
          <Person
            key={person.id}
            {...person}
            about={[describePerson(person), person.email].filter(Boolean).join(' · ')}
          >
            <a className="button quiet" href={here(parent ? { q: parent } : { family: person.id })}>
              {parent ? 'Find parent' : 'Choose'}
            </a>
          </Person>
        );
      })}
      {more && <MoreMatch />}
    </>
  );
}

interface Leads {
  quoted?: PurchaseRecord;
  search: string;
  familyId?: string;
}

/** The ways to credit a waiting transfer, for the family that has been chosen or whose reference it quotes. */
export async function matchingForms(ctx: Context, transfer: Transfer, { quoted, search, familyId }: Leads) {
  const payerId = search ? undefined : (familyId ?? quoted?.payerId);
  const candidates = search
    ? []
    : await (payerId ? candidatesOf(ctx, transfer, payerId) : likelyPurchases(ctx, transfer));
  const confirmedAtOtherAmount =
    quoted?.status === 'succeeded' &&
    !quoted.hasTransfer &&
    (transfer.doubt === 'other_amount' || transfer.doubt === 'other_currency');
  const likelyNew = candidates.length === 0 && transfer.doubt !== 'look_alike' && !confirmedAtOtherAmount;
  return (
    <>
      {confirmedAtOtherAmount && (
        <Alert tone="blue">That purchase was confirmed by hand. If this is the same payment, set it aside.</Alert>
      )}
      {candidates.length > 0 && (
        <PurchaseForm candidates={candidates} chosen={transfer.doubt === 'late' ? quoted?.id : undefined} />
      )}
      {payerId && <CreditForm {...await termsFor(ctx, transfer, payerId, quoted)} open={likelyNew} />}
      <Panel title={payerId ? 'Find another family' : 'Find its family'}>
        <Search label="Name or email" value={search} />
        {search && (await familiesFound(ctx, transfer, search))}
      </Panel>
    </>
  );
}

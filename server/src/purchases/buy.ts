import { limits, type Parsed } from '@chalkhour/contract';
import { readAgency } from '../agency/agency';
import { readFamily } from '../families/family';
import type { Context, Transaction } from '../platform/context';
import { only, statement } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { writeOnce } from '../platform/idempotency';
import { lockPeople } from '../platform/locks';
import { badField, conflict, notAllowed, Refusal } from '../platform/refusal';
import { randomCode } from '../platform/secrets';
import { chargeCard } from './cards';
import { activePackages, pendingPurchases, readPurchase, showPurchase } from './records';

export const REFERENCE_LENGTH = 8;

/** So sparse that a mistyped reference is nobody else's. */
export const newPaymentRef = () => randomCode(REFERENCE_LENGTH);

type Order = Parsed<'createPurchase'>;

async function requireMethod(ctx: Context, { method, cardToken }: Order) {
  const offered = method === 'card' ? ctx.cards : (await readAgency(ctx)).bankDetails;
  if (!offered)
    throw badField('method', `This agency does not take ${method === 'card' ? 'cards' : 'bank transfers yet'}`);
  if (method === 'card' && !cardToken) throw badField('cardToken', 'Enter your card details');
}

const insertPurchase = statement<{ id: string }>(`
  insert into purchases (payer_id, package_id, package_name, price_minor, currency, base_credits, bonus_credits,
    method, payment_ref, awaits_processor, created_at)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) returning id`);

async function openPurchase(tx: Transaction, payer: Caller, order: Order) {
  await lockPeople(tx, [payer.id]);
  if (payer.role === 'student' && (await readFamily(tx, payer.id))?.hasParent)
    throw notAllowed('Your parent buys the credits for your lessons.');
  await requireMethod(tx, order);

  const offer = (await activePackages(tx)).find(({ id }) => id === order.packageId);
  if (!offer) throw new Refusal(404, 'not_found', 'That package is no longer on sale.');
  const { name, priceMinor, currency, baseCredits, bonusCredits } = offer;
  const credits = baseCredits + bonusCredits;
  if ((order.expectedPriceMinor ?? priceMinor) !== priceMinor || (order.expectedCredits ?? credits) !== credits) {
    throw conflict('price_changed', 'This package has changed. Check it and confirm again.');
  }
  if ((await pendingPurchases(tx, payer.id)).length >= limits.pendingPurchases) {
    throw conflict('too_many_pending', 'Pay or cancel one of your pending purchases first.');
  }
  const terms = [offer.id, name, priceMinor, currency, baseCredits, bonusCredits];
  return only(
    await insertPurchase(tx, payer.id, ...terms, order.method, newPaymentRef(), order.method === 'card', tx.now),
  );
}

/** The purchase is committed before the card is charged, so no payment can exist without one. */
export async function buy(ctx: Context, payer: Caller, order: Order) {
  const { id } = await writeOnce(ctx, payer, (tx) => openPurchase(tx, payer, order));
  const purchase = await readPurchase(ctx, id);
  return showPurchase(order.cardToken ? await chargeCard(ctx, purchase, order.cardToken) : purchase);
}

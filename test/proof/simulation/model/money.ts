import { DAY } from '../../support/wallTime';
import { post, refuseIf } from './world';

export const pendingOf = (world, payer) =>
  world.purchases.filter((purchase) => purchase.payer === payer && purchase.status === 'pending');

/** The processor or the back office says that the money is in. */
export function receive(world, purchase) {
  refuseIf({ already_credited: purchase.status === 'succeeded' });
  purchase.status = 'succeeded';
  post(world, purchase.payer, 'purchase', purchase.offer.baseCredits);
  if (purchase.offer.bonusCredits > 0) post(world, purchase.payer, 'bonus', purchase.offer.bonusCredits);
}

/** With no card token it is a bank transfer. */
export function buy(world, payer, offer, cardToken?: string) {
  refuseIf({ not_allowed: payer.parents.length > 0, too_many_pending: pendingOf(world, payer).length >= 20 });
  const purchase = { payer, offer, cardToken, madeAt: world.now, status: 'pending' };
  world.purchases.push(purchase);
  if (cardToken === 'tok_ok') receive(world, purchase);
  if (cardToken === 'tok_declined') purchase.status = 'failed';
  return purchase;
}

function askProcessor(world, purchase) {
  if (purchase.status === 'pending' && purchase.cardToken === 'tok_slow') receive(world, purchase);
}

export const restore = (world, payer) => pendingOf(world, payer).forEach((purchase) => askProcessor(world, purchase));

export function abandon(world, purchase) {
  askProcessor(world, purchase);
  refuseIf({ not_pending: purchase.status !== 'pending' });
  purchase.status = 'failed';
}

export function followUpPurchases(world) {
  for (const purchase of world.purchases) {
    askProcessor(world, purchase);
    if (purchase.status === 'pending' && world.now - purchase.madeAt >= 14 * DAY) purchase.status = 'failed';
  }
}

export function adjust(world, account, amount: number) {
  refuseIf({ credits_short: account.credits + amount < 0 });
  post(world, account, 'adjustment', amount);
}

import { values } from '@chalkhour/contract';
import { z } from 'zod';
import { assignToFamily, assignToPurchase, setAside, takeBackUp } from '../../transfers/assign';
import { byId, creditsOnOffer, explained } from '../inputs';
import { to } from '../links';
import { action } from '../routes';
import { creditsOf, priceOf } from './wording';
import { transferPage } from './transfer';

const thenTheRest = (id: string) => ({ link: to.transfer(id), next: to.transfers });

const pay = action(
  transferPage,
  'pay',
  byId.extend({ purchaseId: z.uuid('Choose a purchase') }),
  async (tx, _desk, { id, purchaseId }) => {
    const { purchase, status } = await assignToPurchase(tx, id, purchaseId);
    const outcome = status === 'credited' ? `and added ${creditsOf(purchase)}` : 'that was already credited';
    return {
      did: `Matched ${priceOf(purchase)} to a purchase ${outcome}`,
      personId: purchase.payerId,
      ...thenTheRest(id),
    };
  },
);

const credit = action(
  transferPage,
  'credit',
  creditsOnOffer.extend({ payerId: values.id, ...explained.shape }),
  async (tx, _desk, { id, reason, ...terms }) => {
    const purchase = await assignToFamily(tx, id, terms);
    return {
      did: `Credited ${priceOf(purchase)} as ${creditsOf(purchase)}`,
      personId: purchase.payerId,
      reason,
      ...thenTheRest(id),
    };
  },
);

const putAside = action(transferPage, 'set-aside', explained, async (tx, _desk, { id, reason }) => {
  await setAside(tx, [id]);
  return { did: 'Set a transfer aside', reason, ...thenTheRest(id) };
});

const bringBack = action(transferPage, 'bring-back', byId, async (tx, _desk, { id }) => {
  await takeBackUp(tx, id);
  return { did: 'Brought a transfer back to match', link: to.transfer(id) };
});

export const transferRoutes = [transferPage, pay, credit, putAside, bringBack];

import { expect } from 'vitest';
import { lockPurchase } from '../../../../server/src/purchases/records';
import { markPaid } from '../../../../server/src/purchases/settle';
import * as model from '../model/money';
import { costOf, isLive } from '../model/world';

const somePayer = ({ choose }) =>
  choose.mostly(
    choose.everyone('parent', 'student').filter(({ hasLogin }) => hasLogin),
    ({ credits, parents }) => credits < 200 && parents.length === 0,
  );

async function buy(simulation) {
  const { world, random, check, packages } = simulation;
  const payer = somePayer(simulation);
  const offer = random.pick(packages);
  const cardToken = random.pick(['tok_ok', 'tok_ok', 'tok_ok', 'tok_declined', 'tok_slow', undefined]);
  const order = { packageId: offer.id, method: cardToken ? 'card' : 'transfer', cardToken };
  await check(
    () => model.buy(world, payer, offer, cardToken),
    (key) => payer.api.createPurchase(order, key),
    (purchase, { id, status }) => {
      expect(status).toBe(purchase.status);
      purchase.id = id;
    },
  );
}

const onPurchase = (rule, perform) =>
  async function ({ world, choose, check, agency }) {
    const purchase = choose.mostly(world.purchases, ({ status }) => status === 'pending');
    if (!purchase || purchase.payer.deleted) return;
    await check(
      () => rule(world, purchase),
      () => perform(purchase, agency),
    );
  };

async function restore(simulation) {
  const payer = somePayer(simulation);
  await simulation.check(
    () => model.restore(simulation.world, payer),
    () => payer.api.restorePurchases(),
  );
}

async function adjust({ world, random, choose, check, agency }) {
  const account = choose.user('parent', 'student');
  const amount = random.pick([-1, 1]) * random.between(1, 200);
  await check(
    () => model.adjust(world, account, amount),
    () => agency.grant(account, amount),
  );
}

async function readWallet({ world, choose, check }) {
  const parent = choose.user('parent');
  const held = costOf(world.lessons.filter((lesson) => lesson.payer === parent && isLive(lesson)));
  await check(
    () => ({ available: parent.credits, held }),
    () => parent.api.getWallet(),
    (wallet, reply) => expect(reply).toEqual(wallet),
  );
}

export const moneySteps = {
  buy: [90, buy],
  abandon: [8, onPurchase(model.abandon, ({ id, payer }) => payer.api.abandonPurchase({ id }))],
  confirmPayment: [
    15,
    onPurchase(model.receive, ({ id }, agency) =>
      agency.office(async (tx) => markPaid(tx, await lockPurchase(tx, id))),
    ),
  ],
  restore: [8, restore],
  adjust: [10, adjust],
  readWallet: [10, readWallet],
};

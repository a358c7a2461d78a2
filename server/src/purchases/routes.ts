import type { Handlers } from '../platform/handlers';
import { whole } from '../platform/paging';
import { buy } from './buy';
import { activePackages, listPurchases, ownPurchase, showPurchase } from './records';
import { abandonPurchase, restorePurchases } from './unpaid';

export const purchaseHandlers = {
  listPackages: async (ctx) => whole(await activePackages(ctx)),
  listPurchases,
  getPurchase: async (ctx, payer, { id }) => showPurchase(await ownPurchase(ctx, payer, id)),
  createPurchase: buy,
  restorePurchases,
  abandonPurchase,
} satisfies Partial<Handlers>;

import { z } from 'zod';
import { anyRole, byId, family, listOf, nothing, paged, type Route } from './route';
import { filledText, id, timezone, wholeNumber } from './values';

const ledgerLine = z.object({
  id: z.string(),
  type: z.enum(['purchase', 'bonus', 'charge', 'refund', 'adjustment']),
  amount: z.int(),
  createdAt: z.string(),
  bookingId: z.string().nullable(),
  purchaseId: z.string().nullable(),
  reason: z.string().nullable(),
  lesson: z
    .object({
      subject: z.string(),
      studentName: z.string(),
      tutorName: z.string(),
      start: z.string(),
      status: z.enum(['held', 'cancelled', 'no_show']),
    })
    .nullable(),
  purchase: z.object({ packageName: z.string(), priceMinor: z.int(), currency: z.string() }).nullable(),
});
export type LedgerLine = z.infer<typeof ledgerLine>;

const shares = z.array(z.object({ name: z.string(), credits: z.int() }));
const monthSpend = z.object({ month: z.string(), credits: z.int(), byChild: shares, bySubject: shares });
export type MonthSpend = z.infer<typeof monthSpend>;

const offer = z.object({
  id: z.string(),
  priceMinor: z.int(),
  currency: z.string(),
  baseCredits: z.int(),
  bonusCredits: z.int(),
});

const creditPackage = offer.extend({
  name: z.string(),
  activeFrom: z.string(),
  activeTo: z.string().nullable(),
});
export type CreditPackage = z.infer<typeof creditPackage>;

export const paymentMethods = ['card', 'transfer'] as const;
export const purchaseStatuses = ['pending', 'succeeded', 'failed'] as const;

export const purchase = offer.extend({
  payerId: z.string(),
  /** Null for money that the agency credited outside any package. */
  packageId: z.string().nullable(),
  packageName: z.string(),
  method: z.enum(paymentMethods),
  paymentRef: z.string(),
  status: z.enum(purchaseStatuses),
  /** Base and bonus together. */
  credits: z.int(),
  /** Why it failed. */
  message: z.string().nullable(),
  createdAt: z.string(),
  settledAt: z.string().nullable(),
});
export type Purchase = z.infer<typeof purchase>;

export const agency = z.object({
  name: z.string(),
  contact: z.string(),
  currency: z.string(),
  bankDetails: z.string(),
});
export type Agency = z.infer<typeof agency>;

export const moneyRoutes = {
  getWallet: {
    summary: 'Credits available and held; for a linked student, those available to them and held for their lessons',
    method: 'GET',
    path: '/wallet',
    access: family,
    input: nothing,
    output: z.object({ available: z.int(), held: z.int() }),
  },
  getAllowance: {
    summary: "A student's monthly limit, and the credits in their own wallet",
    method: 'GET',
    path: '/wallet/allowance',
    access: ['student'],
    input: nothing,
    output: z.object({ monthlyLimit: z.int().nullable(), usedThisMonth: z.int(), ownCredits: z.int() }),
  },
  listLedger: {
    summary: 'Own ledger, latest first, without holds and releases',
    method: 'GET',
    path: '/wallet/ledger',
    access: family,
    input: paged,
    output: listOf(ledgerLine),
  },
  listSpending: {
    summary: 'Charges less refunds for the last 6 months, oldest first',
    method: 'GET',
    path: '/wallet/spending',
    access: family,
    input: z.object({ timezone: timezone.optional() }),
    output: listOf(monthSpend),
  },
  getAgency: {
    summary: "The agency's contact and bank details",
    method: 'GET',
    path: '/agency',
    access: anyRole,
    input: nothing,
    output: agency,
  },
  listPackages: {
    summary: 'The active packages',
    method: 'GET',
    path: '/packages',
    access: anyRole,
    input: nothing,
    output: listOf(creditPackage),
  },
  listPurchases: {
    summary: 'Own purchases, latest first',
    method: 'GET',
    path: '/purchases',
    access: family,
    input: paged.extend({ status: z.enum(purchaseStatuses).optional() }),
    output: listOf(purchase),
  },
  createPurchase: {
    summary:
      'Buy a package. A declined card gives a `failed` purchase; a transfer or a silent processor a `pending` one',
    method: 'POST',
    path: '/purchases',
    access: family,
    input: z.object({
      packageId: id,
      method: z.enum(paymentMethods),
      cardToken: filledText(500, 'Give a card token').optional(),
      expectedPriceMinor: wholeNumber(0, 2_000_000_000).optional(),
      expectedCredits: wholeNumber(0, 2_000_000_000).optional(),
    }),
    output: purchase,
    status: 201,
  },
  restorePurchases: {
    summary: 'Ask the processor about each pending purchase, and give them all as they now stand',
    method: 'POST',
    path: '/purchases/restore',
    access: family,
    input: nothing,
    output: listOf(purchase),
  },
  getPurchase: {
    summary: 'One purchase, for its receipt',
    method: 'GET',
    path: '/purchases/:id',
    access: family,
    input: byId,
    output: purchase,
  },
  abandonPurchase: {
    summary: 'Give up a pending purchase',
    method: 'POST',
    path: '/purchases/:id/abandon',
    access: family,
    input: byId,
    output: purchase,
  },
} as const satisfies Record<string, Route>;

import type { CreditPackage, Purchase } from '@chalkhour/contract';
import type { Card } from '@/lib/card';
import { call } from './api';

export type PaymentMethod = Purchase['method'];

export interface Payment {
  method: PaymentMethod;
  card?: Card;
  expectedPriceMinor: number;
  expectedCredits: number;
}

export interface CreditBilling {
  /** The first is offered first. */
  methods: PaymentMethod[];
  listPackages(): Promise<CreditPackage[]>;
  /** Repeated with the same key, it gives the same purchase and pays nothing more. */
  purchase(packageId: string, payment: Payment, key: string): Promise<Purchase>;
  /** Finds out what became of each pending purchase. */
  restore(): Promise<Purchase[]>;
}

/** Hands a card to its processor and gets a token back, so that the number never reaches the API. */
export type CardTokenizer = (card: Card) => Promise<string>;

interface WayToPay {
  method: PaymentMethod;
  tokenize?: CardTokenizer;
}

export const bankTransfer: WayToPay = { method: 'transfer' };
export const cardPayment = (tokenize: CardTokenizer): WayToPay => ({ method: 'card', tokenize });

export function createBilling(ways: WayToPay[]): CreditBilling {
  // A repeat must send the very same request, and a processor gives a new token each time.
  let last: { key: string; cardToken?: string } | undefined;
  return {
    methods: ways.map(({ method }) => method),
    listPackages: async () => (await call('listPackages', {})).items,
    async purchase(packageId, { card, ...payment }, key) {
      const way = ways.find(({ method }) => method === payment.method);
      if (last?.key !== key) last = { key, cardToken: card && (await way?.tokenize?.(card)) };
      return call('createPurchase', { packageId, ...payment, cardToken: last.cardToken }, key);
    },
    restore: async () => (await call('restorePurchases', {})).items,
  };
}

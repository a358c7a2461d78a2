import type { CardTokenizer } from '@/services/billing';
import { testCards } from './testCards';

export const tokenizeTestCard: CardTokenizer = async (card) =>
  testCards.find(({ number }) => number.replaceAll(' ', '') === card.number)?.token ?? 'tok_declined';

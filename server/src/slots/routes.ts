import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { searchTutors } from './search';
import { createWait, deleteWait, listWaits } from './waitingList';

export const slotHandlers = {
  searchTutors,
  listWaits,
  createWait: atomic(createWait),
  deleteWait: atomic(deleteWait),
} satisfies Partial<Handlers>;

import type { Handlers } from '../platform/handlers';
import { listLedger } from './history';
import { listSpending } from './spending';

export const walletHandlers = { listLedger, listSpending } satisfies Partial<Handlers>;

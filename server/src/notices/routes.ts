import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { listNotices, readNotices } from './inbox';

export const noticeHandlers = { listNotices, readNotices: atomic(readNotices) } satisfies Partial<Handlers>;

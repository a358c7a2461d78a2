import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { spend } from '../platform/rateLimits';
import { listMessages, sendMessage } from './messages';
import { listThreads, readThread, showThread } from './threads';

export const messageHandlers = {
  listThreads,
  getThread: showThread,
  readThread: atomic(readThread),
  listMessages,
  async sendMessage(ctx, author, input) {
    await spend(ctx, 'message', author.id);
    return atomic(sendMessage)(ctx, author, input);
  },
} satisfies Partial<Handlers>;

import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { createFeed, revokeFeed, showFeed } from './calendarFeed';
import { linkDownload } from './downloads';

export const exportHandlers = {
  getCalendarFeed: showFeed,
  createCalendarFeed: atomic(createFeed),
  revokeCalendarFeed: atomic(revokeFeed),
  linkStatement: linkDownload,
  linkOwnData: linkDownload,
} satisfies Partial<Handlers>;

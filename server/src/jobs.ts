import { mailResetCode } from './accounts/reset';
import { forgetLapsedSessions } from './accounts/sessions';
import { remindOfLessons } from './lessons/reminders';
import { chaseUnmarkedLessons } from './lessons/unmarked';
import { mailNote } from './notes/mail';
import { mailNotice, pushNotice } from './notices/deliveries';
import { forgetOldNotices } from './notices/inbox';
import { officeSweeps } from './office/sweeps';
import { forgetOldAnswers } from './platform/idempotency';
import type { Delivery, Sweep } from './platform/queue';
import { forgetOldCounts } from './platform/rateLimits';
import { retryWaitingMessages } from './platform/worker';
import { followUpCards } from './purchases/cards';
import { expirePurchases } from './purchases/unpaid';
import { extendSeries } from './series/extend';
import { warnToTopUp } from './series/outlook';
import { tellThoseWaiting } from './slots/waitingList';

const tidyUp: Sweep = {
  name: 'tidy_up',
  every: 'day',
  async run(ctx) {
    for (const forget of [forgetLapsedSessions, forgetOldAnswers, forgetOldNotices, forgetOldCounts]) await forget(ctx);
  },
};

export const deliveries: Delivery[] = [mailResetCode, mailNotice, mailNote, pushNotice];

export const sweeps: Sweep[] = [
  followUpCards,
  expirePurchases,
  extendSeries,
  warnToTopUp,
  remindOfLessons,
  chaseUnmarkedLessons,
  tellThoseWaiting,
  ...officeSweeps,
  tidyUp,
  retryWaitingMessages,
];

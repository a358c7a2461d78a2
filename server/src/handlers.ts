import { accountHandlers } from './accounts/routes';
import { agencyHandlers } from './agency/routes';
import { exportHandlers } from './exports/routes';
import { familyHandlers } from './families/routes';
import { lessonHandlers } from './lessons/routes';
import { membershipHandlers } from './membership/routes';
import { messageHandlers } from './messages/routes';
import { noteHandlers } from './notes/routes';
import { noticeHandlers } from './notices/routes';
import type { Handlers } from './platform/handlers';
import { purchaseHandlers } from './purchases/routes';
import { seriesHandlers } from './series/routes';
import { slotHandlers } from './slots/routes';
import { tutorHandlers } from './tutors/routes';
import { walletHandlers } from './wallet/routes';

/** The type holds this to the contract: a route without a handler does not compile. */
export const handlers: Handlers = {
  ...agencyHandlers,
  ...accountHandlers,
  ...noticeHandlers,
  ...walletHandlers,
  ...familyHandlers,
  ...tutorHandlers,
  ...slotHandlers,
  ...lessonHandlers,
  ...seriesHandlers,
  ...noteHandlers,
  ...messageHandlers,
  ...purchaseHandlers,
  ...exportHandlers,
  ...membershipHandlers,
};

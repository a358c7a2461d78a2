import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { exportRoutes } from './exports';
import { familyRoutes } from './families';
import { lessonRoutes } from './lessons';
import { messageRoutes } from './messages';
import { moneyRoutes } from './money';
import { noticeRoutes } from './notices';
import { seriesRoutes } from './series';
import { slotRoutes } from './slots';
import { tutorRoutes } from './tutors';

export type { SchedulingMode, User } from './accounts';
export type { Child } from './families';
export { reportStatuses, weekOutcomes } from './lessons';
export type { Booking, BookingList, LessonAction, Note, Quote, Suggestion, WeekOutcome } from './lessons';
export { limits, terms } from './limits';
export type { Message, Thread } from './messages';
export { paymentMethods, purchaseStatuses } from './money';
export type { Agency, CreditPackage, LedgerLine, MonthSpend, Purchase } from './money';
export { noticeKinds } from './notices';
export type { Notice, NoticeKind, NoticeTarget, PushMessage } from './notices';
export { refusal, roles } from './route';
export type { RefusalBody, Role, Route } from './route';
export { seriesStates } from './series';
export type { BreakOutcome, MissedWeek, Series } from './series';
export type { TutorCard, Wait } from './slots';
export { tutorStatuses } from './tutors';
export type { Availability, Block, ExtraHours, Pupil, Tutor, TutorProfile } from './tutors';
export * as values from './values';
export { isOnline, lessonCost } from './values';
export * from './wording';

export const routes = {
  ...accountRoutes,
  ...noticeRoutes,
  ...moneyRoutes,
  ...familyRoutes,
  ...tutorRoutes,
  ...slotRoutes,
  ...lessonRoutes,
  ...seriesRoutes,
  ...messageRoutes,
  ...exportRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export const routeNames = Object.keys(routes) as RouteName[];

/** What a caller sends. */
export type Input<Name extends RouteName> = z.input<Routes[Name]['input']>;
/** What the server acts on, once that has been checked and given its defaults. */
export type Parsed<Name extends RouteName> = z.output<Routes[Name]['input']>;
export type Output<Name extends RouteName> = z.output<Routes[Name]['output']>;

/** Spreads a route's input over the path, the query and the body. */
export function toRequest<Name extends RouteName>(name: Name, input: Input<Name>) {
  const { method, path } = routes[name];
  const { id, ...fields }: Record<string, unknown> = input;
  const url = path.replace(':id', encodeURIComponent(String(id)));
  if (method !== 'GET' && method !== 'DELETE') return { method, url, body: fields };
  const query = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .sort()
    .join('&');
  return { method, url: query ? `${url}?${query}` : url, body: undefined };
}

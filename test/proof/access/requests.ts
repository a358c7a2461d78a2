import { routes } from '@chalkhour/contract';
import { testPassword as password } from '../../../dev/logins';
import { hours, lessonRequest } from '../../support/agency';
import { earlyWait } from '../races/scene';
import { callers } from './callers';
import { FREE_SLOT as start } from './household';

const everyone = Object.keys(callers);
export const payer = ['parent', 'unlinked parent'];
const parents = ['parent', 'co-parent'];
const family = [...parents, 'managed child'];
export const circle = [...family, 'tutor'];
const deciders = [...parents, 'tutor'];
const tutors = ['tutor', 'stranger tutor', 'suspended tutor'];

/** Those who `may` get through. The rest of those who `see` the thing get a 403, and for all others it is not there. */
const by = (may: string[], input, see = circle) => [{ may, see, input }];

/** A request about the caller's own things. */
const own = (input = {}) => by(everyone, typeof input === 'function' ? input : () => input);

const on =
  (thing: string, fields = {}, id = 'id') =>
  (home) => ({ id: home[thing][id], ...fields });
const onSeries = (lesson: string, fields?) => on(lesson, fields, 'seriesId');
const onThread = (fields?) => on('noted', fields, 'threadId');

const booking = ({ child, tutor }) => lessonRequest(child, { tutor, start });
const onceAndWeekly = [...by(parents, booking), ...by(parents, (home) => ({ ...booking(home), repeatWeekly: true }))];
const seriesChange = by(parents, onSeries('coming', { from: '2027-02-10T17:00:00Z', start }));
const away = { from: '2027-02-09', to: '2027-03-14' };
const halfTerm = [...by(parents, ({ child }) => ({ ...away, studentId: child.id })), ...own(away)];
const newLogin = { email: 'new@example.com', password };

/** For every route, valid requests about the household, and who may make them. */
export const requests = {
  signUp: own({ ...newLogin, name: 'Newcomer', role: 'tutor' }),
  signIn: own(({ strangerParent: { email } }) => ({ email, password })),
  signOut: own(),
  requestResetCode: own({ email: 'new@example.com' }),
  resetPassword: own({ ...newLogin, code: '000000' }),
  getMe: own(),
  updateMe: own({ pushOn: false }),
  changePassword: own({ password, newPassword: 'another password' }),
  changeEmail: own(newLogin),
  setPushToken: own({ token: 'push-token-of-a-phone' }),
  previewDeletion: own(),
  deleteAccount: own({ password }),

  listNotices: own(),
  readNotices: own(({ notice }) => ({ noticeId: notice.id })),

  getWallet: own(),
  getAllowance: own(),
  listLedger: own(),
  listSpending: own(),
  getOutlook: own(),
  getAgency: own(),
  listPackages: own(),
  listPurchases: own(),
  createPurchase: by([...payer, 'co-parent', 'stranger parent', 'stranger student'], ({ order }) => order, everyone),
  restorePurchases: own(),
  getPurchase: by(payer, on('purchase'), []),
  abandonPurchase: by(payer, on('purchase'), []),

  createLinkCode: own(),
  listChildren: own(),
  linkChild: own(({ strangersCode: { linkCode } }) => ({ linkCode })),
  addChild: own({ name: 'Newcomer', level: 'KS2' }),
  updateChild: by(parents, on('child', { delegated: true })),
  inviteParent: by(parents, on('child')),
  giveChildLogin: by(payer, on('youngChild', newLogin), []),
  previewUnlink: by(parents, on('child')),
  unlinkChild: by(parents, on('child')),
  deleteChild: [...by(payer, on('youngChild', { password }), []), ...by([], on('child', { password }))],

  getCatalog: own(),
  listTimezones: own(),
  getTutor: [
    ...own(on('strangerTutor')),
    ...by(
      everyone.filter((name) => name !== 'suspended tutor'),
      on('tutor'),
    ),
  ],
  getTutorProfile: own(),
  saveTutorProfile: own(({ profile }) => profile),
  getAvailability: own(),
  saveAvailability: own({
    blocks: hours(9, 21, [1]),
    blockedDates: ['2027-02-10'],
    extraHours: [{ date: '2027-02-12', startMin: 0, endMin: 60 }],
  }),
  getWeek: own(),
  listPupils: own(),
  getPupil: by(['tutor'], on('child')),
  listEarnings: own(),

  searchTutors: own(),
  listSlots: [
    ...by(family, ({ strangerTutor, child }) => ({ id: strangerTutor.id, studentId: child.id }), []),
    ...by(circle, ({ tutor, coming }) => ({ id: tutor.id, moving: coming.id })),
  ],
  listWaits: own(),
  createWait: own(({ tutor }) => earlyWait(tutor, 6)),
  deleteWait: by(payer, on('wait'), []),

  quoteBooking: onceAndWeekly,
  createBooking: onceAndWeekly,
  listBookings: [
    ...by([...family, ...tutors], ({ child }) => ({ when: 'past', studentId: child.id })),
    ...routes.listBookings.input.shape.when.unwrap().options.flatMap((when) => own({ when })),
  ],
  getBooking: [...by(circle, on('coming')), ...by(circle, on('noted'))],
  cancelBooking: by(deciders, on('coming')),
  skipBooking: by(deciders, on('coming')),
  markBooking: by(['tutor'], on('started', { status: 'no_show' })),
  moveBooking: by(parents, on('coming', { start })),
  proposeTime: by(['tutor'], on('started', { start })),
  acceptProposal: by(parents, on('coming', { start })),
  dropProposal: by(deciders, on('coming')),
  reportProblem: by(family, on('noted', { text: 'Nobody came' })),
  saveNote: by(['tutor'], on('noted', { text: 'Much better' })),
  tickHomework: by(family, on('noted', { done: true })),
  listSuggestions: own(),

  listSeries: own(),
  endSeries: by(deciders, onSeries('coming')),
  quoteResume: by(parents, onSeries('ended')),
  resumeSeries: by(parents, onSeries('ended')),
  quoteChange: seriesChange,
  changeSeries: seriesChange,
  listMissedWeeks: own(),
  bookMissedWeek: by(parents, onSeries('coming', { date: '2027-03-03' })),
  previewBreak: halfTerm,
  takeBreak: halfTerm,
  restoreWeek: by(parents, onSeries('coming', { date: '2027-03-24' })),

  listThreads: own(),
  getThread: by(circle, onThread()),
  listMessages: by(circle, onThread()),
  sendMessage: by(circle, onThread({ text: 'See you on Wednesday' })),
  readThread: by(circle, onThread()),

  getCalendarFeed: own(),
  createCalendarFeed: own(),
  revokeCalendarFeed: own(),
  linkStatement: own({ month: '2027-02' }),
  linkOwnData: own(),
};

/** The status that must turn a caller away from a request, or undefined if none may. */
export function refusalDue(route: string, { may, see }, caller: string) {
  const { access } = routes[route];
  const { role } = callers[caller];
  if (access === 'public') return undefined;
  if (!role) return 401;
  if (!access.includes(role)) return 403;
  if (may.includes(caller)) return undefined;
  return see.includes(caller) ? 403 : 404;
}

/** A route's first request, and the token of someone who may make it. */
export async function rightfulRequest(home, route: string) {
  const [request] = requests[route];
  const { token } = await callers[everyone.find((caller) => !refusalDue(route, request, caller))].become(home);
  return { input: request.input(home), token };
}

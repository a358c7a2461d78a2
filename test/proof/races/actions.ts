import { settleUnmarked } from '../../../server/src/lessons/mark';
import { refundLesson } from '../../../server/src/lessons/problems';
import { suspendTutor } from '../../../server/src/membership/suspend';
import { removeLink } from '../../../server/src/membership/unlink';
import { lockPurchase } from '../../../server/src/purchases/records';
import { markPaid } from '../../../server/src/purchases/settle';
import { extendSeries } from '../../../server/src/series/extend';
import { tellThoseWaiting } from '../../../server/src/slots/waitingList';
import { lessonRequest } from '../../support/agency';
import { earlyWait, WANTED } from './scene';

// Each takes the scene, with `as` for a user's API on one of the servers, and `office` and `sweep` for the agency.

const books =
  (booker: string, student: string, { tutor = 'tutor', ...more } = {}) =>
  (s) =>
    s.as(s[booker]).createBooking(lessonRequest(s[student], { tutor: s[tutor], start: WANTED, ...more }));

const leaves = (user: string) => (s) => s.as(s[user]).deleteAccount({ password: s[user].password });

export const actions = {
  book: books('parent', 'child', { expectedCost: 40 }),
  'book weekly': books('coParent', 'child', { repeatWeekly: true }),
  'book the child elsewhere': books('coParent', 'child', { tutor: 'otherTutor' }),
  'book on the same wallet': books('sibling', 'sibling', { tutor: 'otherTutor' }),
  'a stranger books weekly': books('adult', 'adult', { repeatWeekly: true }),
  cancel: (s) => s.as(s.coParent).cancelBooking({ id: s.coming.id }),
  move: (s) => s.as(s.parent).moveBooking({ id: s.coming.id, start: WANTED }),
  'move another': (s) => s.as(s.sibling).moveBooking({ id: s.siblings.id, start: WANTED }),
  propose: (s) => s.as(s.tutor).proposeTime({ id: s.coming.id, start: '2027-02-13T10:00:00Z' }),
  accept: (s) => s.as(s.coParent).acceptProposal({ id: s.coming.id, start: WANTED }),
  mark: (s) => s.as(s.tutor).markBooking({ id: s.started.id, status: 'held' }),
  'cancel once started': (s) => s.as(s.tutor).cancelBooking({ id: s.started.id }),
  'settle unmarked': (s) => s.office((tx) => settleUnmarked(tx, s.started.id, 'cancelled')),
  report: (s) => s.as(s.child).reportProblem({ id: s.charged.id, text: 'Nobody came' }),
  refund: (s) => s.office((tx) => refundLesson(tx, s.charged.id, 'Goodwill')),
  'publish a note': (s) => s.as(s.tutor).saveNote({ id: s.charged.id, text: 'Fractions' }),
  message: (s) => s.as(s.tutor).sendMessage({ id: s.siblings.threadId, text: 'Bring a ruler' }),

  skip: (s) => s.as(s.tutor).skipBooking({ id: s.weekly.id }),
  'end series': (s) => s.as(s.parent).endSeries({ id: s.weekly.seriesId }),
  'change series': (s) => s.as(s.coParent).changeSeries({ id: s.weekly.seriesId, from: s.weekly.start, start: WANTED }),
  'resume series': (s) => s.as(s.sibling).resumeSeries({ id: s.ended.seriesId }),
  'book a missed week': (s) => s.as(s.parent).bookMissedWeek({ id: s.weekly.seriesId, date: '2027-03-03' }),
  'take a break': (s) => s.as(s.coParent).takeBreak({ from: '2027-02-11', to: '2027-03-14' }),
  'bring a week back': (s) => s.as(s.parent).restoreWeek({ id: s.weekly.seriesId, date: '2027-03-24' }),
  'a stranger books that week': books('adult', 'adult', { start: '2027-03-24T17:00:00Z' }),
  'daily job': (s) => s.sweep(extendSeries),
  wait: (s) => s.as(s.parent).createWait(earlyWait(s.tutor, 6)),
  'tell those waiting': (s) => s.sweep(tellThoseWaiting),

  buy: (s) => s.as(s.parent).createPurchase(s.order),
  'a stranger buys': (s) => s.as(s.adult).createPurchase(s.order),
  abandon: (s) => s.as(s.adult).abandonPurchase({ id: s.transfer.id }),
  'confirm payment': (s) => s.office(async (tx) => markPaid(tx, await lockPurchase(tx, s.transfer.id))),
  'take credits': (s) => s.grant(s.parent, -40),

  link: (s) => s.as(s.coParent).linkChild(s.siblingsCode),
  'link by the same code': (s) => s.as(s.otherParent).linkChild(s.siblingsCode),
  'link the stranger': (s) => s.as(s.otherParent).linkChild(s.adultsCode),
  delegate: (s) => s.as(s.coParent).updateChild({ id: s.child.id, delegated: true }),
  'take back delegation': (s) => s.as(s.parent).updateChild({ id: s.sibling.id, delegated: false }),
  unlink: (s) => s.as(s.parent).unlinkChild({ id: s.sibling.id }),
  'remove a link': (s) => s.office((tx) => removeLink(tx, s.parent.id, s.child.id, 'office')),
  'delete parent': leaves('parent'),
  'delete child': leaves('child'),
  'delete tutor': leaves('tutor'),

  suspend: (s) => s.office((tx) => suspendTutor(tx, s.tutor.id, 'Checks have lapsed')),
  'change rate': (s) => s.as(s.tutor).saveTutorProfile({ ...s.profile, ratePerHour: 30 }),
  'block the date': (s) => s.as(s.tutor).saveAvailability({ blockedDates: [WANTED.slice(0, 10)] }),
};

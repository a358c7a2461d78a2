import { DAY } from '../../support/wallTime';

// The model keeps the agency in plain objects and imports nothing of the server.

export const newWorld = (now: number) => ({
  now,
  people: [],
  lessons: [],
  series: [],
  purchases: [],
  /** The ledger lines that the present step should have written. */
  lines: [],
});

/** Holds every reason that applies. The rules do not say which is given first, so the server may give any. */
export class Refused {
  constructor(readonly codes: string[]) {}
}

export const reasonsIn = (conditions: object) => Object.keys(conditions).filter((code) => conditions[code]);

export function refuseIf(conditions: object) {
  const codes = reasonsIn(conditions);
  if (codes.length > 0) throw new Refused(codes);
}

export function post(world, account, type: string, amount: number, lesson?: object) {
  account.credits += amount;
  world.lines.push({ account, type, amount, lesson });
}

export const costOf = (lessons) => lessons.reduce((sum, { cost }) => sum + cost, 0);

export const isLive = ({ status }) => status === 'booked';
export const isFreeToCancel = (world, { start }) => start - world.now >= DAY;

const sees = (user, { student, tutor }) =>
  user === student || student.parents.includes(user) || (user === tutor && tutor.approved);

/** Whoever books, moves and cancels for a student. */
export const managersOf = (student) =>
  student.delegatedBy || student.parents.length === 0 ? [student] : student.parents;

/** For a lesson or a series: refuses those who cannot see it, and then those who are not among the allowed. */
export function requireAmong(allowed, user, arrangement) {
  const hasTheRole = allowed.some(({ role }) => (role === 'tutor') === (user.role === 'tutor'));
  refuseIf({ not_allowed: !hasTheRole });
  refuseIf({ not_found: !sees(user, arrangement) });
  refuseIf({ not_allowed: !allowed.includes(user) });
}

export const requireManager = (user, arrangement) => requireAmong(managersOf(arrangement.student), user, arrangement);

export const requireManagerOrTutor = (user, arrangement) =>
  requireAmong([...managersOf(arrangement.student), arrangement.tutor], user, arrangement);

import { DAY } from '../../support/wallTime';
import { releaseAll } from './lessons';
import { pendingOf } from './money';
import { isFreeToCancel, refuseIf } from './world';

export function join(world, details) {
  const person = { credits: 0, parents: [], delegatedBy: null, monthlyLimit: null, hasLogin: true, ...details };
  world.people.push(person);
  return person;
}

export const issueCode = (world, student) => (student.code = { student, issuedAt: world.now });

export function link(world, parent, code) {
  const { student, issuedAt } = code;
  refuseIf({ bad_link_code: student.code !== code || world.now - issuedAt >= DAY });
  refuseIf({ already_linked: student.parents.includes(parent), two_parents: student.parents.length === 2 });
  for (const series of world.series) {
    if (series.payer === student && series.state === 'active') series.state = 'linked';
  }
  student.parents.push(parent);
  student.code = null;
}

export function setTerms(parent, student, { delegated, monthlyLimit }) {
  refuseIf({ not_found: !student.parents.includes(parent) });
  refuseIf({ no_login: delegated && !student.hasLogin });
  Object.assign(student, { delegatedBy: delegated ? (student.delegatedBy ?? parent) : null, monthlyLimit });
}

const dependsOn = (parent, student) => !student.hasLogin && student.parents.every((other) => other === parent);

function dropLink(parent, student) {
  student.parents = student.parents.filter((other) => other !== parent);
  student.code = null;
  if (student.delegatedBy === parent) student.delegatedBy = null;
  if (student.parents.length === 0) student.monthlyLimit = null;
}

function unwind(world, isTheirs, isUndone = ({ start }) => start > world.now) {
  for (const series of world.series.filter(isTheirs)) series.state = 'ended';
  releaseAll(world, (lesson) => isTheirs(lesson) && isUndone(lesson));
}

export function unlink(world, parent, student) {
  refuseIf({ not_found: !student.parents.includes(parent) });
  refuseIf({ last_parent: dependsOn(parent, student) });
  dropLink(parent, student);
  unwind(
    world,
    (arranged) => arranged.student === student && arranged.payer === parent,
    (lesson) => isFreeToCancel(world, lesson),
  );
}

export function deleteAccount(world, user) {
  refuseIf({ purchase_pending: pendingOf(world, user).length > 0 });
  for (const child of world.people.filter(({ parents }) => parents.includes(user))) {
    if (dependsOn(user, child)) deleteAccount(world, child);
    else dropLink(user, child);
  }
  for (const parent of user.parents) dropLink(parent, user);
  Object.assign(user, { deleted: true, approved: false, code: null });
  unwind(world, ({ student, tutor, payer }) => [student, tutor, payer].includes(user));
}

export function suspend(world, tutor) {
  refuseIf({ not_approved: !tutor.approved });
  tutor.approved = false;
  unwind(world, (arranged) => arranged.tutor === tutor);
}

import * as model from '../model/people';
import { addTutor, zones } from './tutors';

export async function signUp(simulation, role: string) {
  const { world, random, agency } = simulation;
  if (role === 'tutor') return addTutor(simulation);
  model.join(world, { ...(await agency[role]({ timezone: random.pick(zones) })), role });
}

async function addYoungChild({ world, choose, check }) {
  const parent = choose.user('parent');
  await check(
    () => model.join(world, { role: 'student', hasLogin: false, parents: [parent] }),
    (key) => parent.api.addChild({ name: 'Kit', level: 'KS2' }, key),
    (child, { id }) => (child.id = id),
  );
}

/** Mostly with a fresh code, and otherwise with the last one, which may be used, revoked or expired. */
async function link({ world, random, choose, check, agency }) {
  const student = choose.mostly(choose.everyone('student'), ({ parents }) => parents.length < 2);
  if (!student.lastCode || random.chance(0.8)) {
    const asking = student.api?.createLinkCode() ?? student.parents[0].api.inviteParent({ id: student.id });
    student.lastCode = Object.assign(model.issueCode(world, student), await asking);
    if (random.chance(0.1)) return;
  }
  const parent = choose.user('parent');
  // Wrong guesses are counted in real time, where this year lasts minutes.
  await agency.sql('delete from rate_limits');
  await check(
    () => model.link(world, parent, student.lastCode),
    (key) => parent.api.linkChild({ linkCode: student.lastCode.linkCode }, key),
  );
}

function someChild({ random, choose }) {
  const student = choose.mostly(choose.everyone('student'), ({ parents }) => parents.length > 0);
  return { student, parent: random.pick(student.parents) ?? choose.user('parent') };
}

async function delegate(simulation) {
  const { random, check } = simulation;
  const { student, parent } = someChild(simulation);
  const terms = { delegated: random.chance(0.6), monthlyLimit: random.pick([null, null, 60, 200]) };
  await check(
    () => model.setTerms(parent, student, terms),
    (key) => parent.api.updateChild({ id: student.id, ...terms }, key),
  );
}

async function unlink(simulation) {
  const { student, parent } = someChild(simulation);
  await simulation.check(
    () => model.unlink(simulation.world, parent, student),
    (key) => parent.api.unlinkChild({ id: student.id }, key),
  );
}

/** Someone new takes the place of whoever leaves. */
async function deleteAccount(simulation) {
  const user = simulation.choose.user('parent', 'student', 'tutor');
  await simulation.check(
    () => model.deleteAccount(simulation.world, user),
    () => user.api.deleteAccount({ password: user.password }),
  );
  if (user.deleted) await signUp(simulation, user.role);
}

export const familySteps = {
  addYoungChild: [1, addYoungChild],
  link: [25, link],
  delegate: [25, delegate],
  unlink: [18, unlink],
  deleteAccount: [5, deleteAccount],
};

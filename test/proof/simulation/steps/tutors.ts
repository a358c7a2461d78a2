import { suspendTutor } from '../../../../server/src/membership/suspend';
import { approveTutor } from '../../../../server/src/tutors/approval';
import { hours } from '../../../support/agency';
import { times } from '../../support/size';
import { dateOf, DAY, HOUR } from '../../support/wallTime';
import * as model from '../model/people';

export const zones = ['Europe/London', 'America/New_York', 'Asia/Kolkata', 'Australia/Lord_Howe', 'America/Santiago'];

const workingWeeks = [
  hours(9, 21),
  hours(15, 20, [1, 2, 3, 4, 5]),
  [...hours(8, 12), ...hours(12, 17, [2, 4, 6])],
  // Through the night, which is when clocks change.
  [...hours(20, 24), ...hours(0, 5)],
];

function someAvailability({ world, random }) {
  const someDate = () => dateOf(Math.floor(world.now / DAY) + random.between(0, 40));
  return {
    blocks: random.pick(workingWeeks),
    blockedDates: times(random.between(0, 4), someDate),
    extraHours: times(random.between(0, 2), () => ({ date: someDate(), startMin: 5 * HOUR, endMin: 15 * HOUR })),
    minNoticeHours: random.pick([0, 0, 0, 12, 48]),
    gapMin: random.pick([0, 0, 0, 10, 30]),
  };
}

export async function addTutor(simulation) {
  const { world, random, agency } = simulation;
  const diary = { timezone: random.pick(zones), ...someAvailability(simulation) };
  const rate = random.between(1, 60);
  const actor = await agency.tutor({ ...diary, ratePerHour: rate });
  model.join(world, { ...actor, role: 'tutor', approved: true, rate, diary });
}

async function changeHours(simulation) {
  const tutor = simulation.choose.user('tutor');
  const availability = someAvailability(simulation);
  if (simulation.random.chance(0.7)) availability.blocks = tutor.diary.blocks;
  await simulation.check(
    () => Object.assign(tutor.diary, availability),
    (key) => tutor.api.saveAvailability(availability, key),
  );
}

async function changeProfile({ random, choose, check }) {
  const tutor = choose.user('tutor');
  const ratePerHour = random.between(1, 60);
  const timezone = random.chance(0.15) ? random.pick(zones) : tutor.diary.timezone;
  const profile = { ...(await tutor.api.getTutorProfile()), ratePerHour, timezone };
  await check(
    () => Object.assign(tutor, { rate: ratePerHour, diary: { ...tutor.diary, timezone } }),
    (key) => tutor.api.saveTutorProfile(profile, key),
  );
}

async function suspend({ world, choose, check, agency }) {
  const tutor = choose.user('tutor');
  await check(
    () => model.suspend(world, tutor),
    () => agency.office((tx) => suspendTutor(tx, tutor.id, 'Checks have lapsed')),
  );
}

async function approve({ choose, check, agency }) {
  const tutor = choose.mostly(choose.everyone('tutor'), ({ approved }) => !approved);
  await check(
    () => (tutor.approved = true),
    () => agency.office((tx) => approveTutor(tx, tutor.id)),
  );
}

export const tutorSteps = {
  changeHours: [15, changeHours],
  changeProfile: [10, changeProfile],
  suspend: [2, suspend],
  approve: [12, approve],
};

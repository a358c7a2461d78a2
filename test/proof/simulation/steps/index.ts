import { times } from '../../support/size';
import { DAY } from '../../support/wallTime';
import { releaseUnmarked } from '../model/lessons';
import { followUpPurchases } from '../model/money';
import { extendAll } from '../model/series';
import { familySteps } from './families';
import { lessonSteps } from './lessons';
import { moneySteps } from './money';
import { seriesSteps } from './series';
import { tutorSteps } from './tutors';

const weighted = { ...lessonSteps, ...seriesSteps, ...moneySteps, ...tutorSteps, ...familySteps };

/** Each step, as many times over as its weight. */
const lottery = Object.entries(weighted).flatMap(([name, [weight, take]]) => times(weight, () => ({ name, take })));

/** Sometimes on two servers at once, and sometimes followed by an outage of days or weeks. */
async function dailyJob(simulation) {
  const { world, random, check, agency } = simulation;
  const runs = random.pick([1, 1, 2]);
  await check(
    () => [followUpPurchases, extendAll, releaseUnmarked].forEach((sweep) => sweep(world)),
    () => Promise.all(times(runs, agency.runJobs)),
  );
  simulation.jobDueAt = world.now + DAY * (random.chance(0.04) ? random.pick([3, 3, 9, 9, 30]) : 1);
}

export const nextStep = ({ world, random, jobDueAt }) =>
  world.now >= jobDueAt ? { name: 'dailyJob', take: dailyJob } : random.pick(lottery);

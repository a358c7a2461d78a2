import { expect } from 'vitest';
import { outcomeOf } from '../support/outcome';
import { seededRandom } from '../support/random';
import { sized } from '../support/size';
import { DAY, iso, minutesOf } from '../support/wallTime';
import { choicesIn } from './choices';
import { expectNewLines, expectSameWorld } from './compare';
import { isLive, newWorld, Refused } from './model/world';
import { nextStep } from './steps';
import { signUp } from './steps/families';

export const quickYear = { steps: 1200, cast: { tutor: 3, parent: 3, student: 5 } };
export const fullYear = { steps: 25_000, cast: { tutor: 12, parent: 16, student: 30 } };

const STEPS_BETWEEN_AUDITS = sized(100, 500);

// The daily job takes series in the order of their ids, which decides who misses when credits are short.
// Counted ids make that the same on every run.
const COUNT_SERIES_IDS = `
  create sequence series_made;
  alter table series alter id set default ('00000000-0000-4000-8000-' || to_char(nextval('series_made'), 'FM000000000000'))::uuid`;

function prediction(rule) {
  try {
    return { codes: ['ok'], result: rule() };
  } catch (refusal) {
    if (refusal instanceof Refused) return refusal;
    throw refusal;
  }
}

class Simulation {
  /** For each step, its name and the server's answer. */
  answers: string[] = [];
  stepName = '';
  lastLineId = 0;
  jobDueAt = 0;

  constructor(
    readonly agency,
    readonly random,
  ) {
    this.world = newWorld(minutesOf(agency.clock.now()));
    this.choose = choicesIn(this.world, this.random);
  }

  waitUntil(instant: number) {
    this.world.now = Math.max(this.world.now, instant);
    this.agency.clock.set(iso(this.world.now));
  }

  /** Takes one step in the model and on the server. A request that takes a key is sometimes sent twice. */
  check = async (rule, request, compareReply?) => {
    const key = `step-${this.answers.length}`;
    const { codes, result } = prediction(rule);
    const { code, reply } = await outcomeOf(request(key));
    expect(codes, 'the answers that the rules allow').toContain(code);
    if (code === 'ok') {
      compareReply?.(result, reply, this.world);
      if (request.length > 0 && this.random.chance(0.1)) expect(await request(key), 'the repeat').toEqual(reply);
    }
    await expectNewLines(this);
    this.answers.push(`${this.stepName} ${code}`);
    if (this.answers.length % STEPS_BETWEEN_AUDITS === 0) await this.audit();
  };

  /** Afterwards the model forgets what can no longer matter. */
  async audit() {
    const { world } = this;
    await expectSameWorld(this);
    const longAgo = world.now - 35 * DAY;
    world.lessons = world.lessons.filter(
      (lesson) => isLive(lesson) || lesson.start > longAgo || lesson.day * DAY > longAgo,
    );
    world.purchases = world.purchases.filter(({ status, madeAt }) => status === 'pending' || madeAt > longAgo);
  }
}

/** Has a cast of people take random steps over a year, and throws at the first that the model did not predict. */
export async function simulate(agency, { steps, cast }, stream = '') {
  await agency.sql(COUNT_SERIES_IDS);
  const simulation = new Simulation(agency, seededRandom(stream));
  const { world, answers } = simulation;
  const began = world.now;
  for (const [role, count] of Object.entries(cast)) {
    for (let joined = 0; joined < count; joined++) await signUp(simulation, role);
  }
  simulation.packages = (await world.people[0].api.listPackages()).items;

  try {
    while (answers.length < steps) {
      simulation.waitUntil(began + Math.floor((answers.length * 365 * DAY) / steps));
      const { name, take } = nextStep(simulation);
      simulation.stepName = name;
      await take(simulation);
    }
    await simulation.audit();
  } catch (error) {
    error.message = `Step ${answers.length}, ${simulation.stepName}, at ${iso(world.now)}: ${error.message}`;
    throw error;
  }
  return answers;
}

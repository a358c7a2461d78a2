import { refundLesson } from '../../../../server/src/lessons/problems';
import { lessonRequest } from '../../../support/agency';
import { DAY, iso } from '../../support/wallTime';
import { expectLesson } from '../compare';
import * as model from '../model/lessons';
import { priceOf } from '../model/obstacles';
import { startSeries } from '../model/series';
import { isLive, managersOf } from '../model/world';

const ONE_SECOND = 1 / 60;

const comingIn = (world) => (lesson) => isLive(lesson) && lesson.start > world.now;
const proposedIn = (world) => (lesson) => lesson.proposed > world.now;

async function book({ world, random, choose, check }) {
  const [student, tutor] = ['student', 'tutor'].map((role) => random.pick(choose.everyone(role)));
  const user = choose.actorFor({ student, tutor });
  const durationMin = random.pick([30, 45, 60, 60, 90, 180]);
  const expectedCost = choose.shown(priceOf({ tutor, durationMin }));
  const choice = { student, tutor, durationMin, expectedCost, start: choose.startWith(tutor) };
  const repeatWeekly = random.chance(0.15);
  await check(
    () => (repeatWeekly ? startSeries : model.book)(world, user, choice),
    (key) => user.api.createBooking(lessonRequest(user, { ...choice, start: iso(choice.start), repeatWeekly }), key),
    (lesson, reply) => {
      expectLesson(lesson, reply, world);
      if (repeatWeekly) lesson.series.id = reply.seriesId;
    },
  );
}

async function cancel({ world, random, choose, check }, lesson = choose.mostly(world.lessons, comingIn(world))) {
  if (!lesson) return;
  const user = choose.actorFor(lesson, random.chance(0.2) ? [lesson.tutor] : managersOf(lesson.student));
  const expectedCharge = choose.shown(model.lateFee(world, user, lesson));
  const skipping = random.chance(lesson.series ? 0.7 : 0.05);
  await check(
    () => model.cancel(world, user, lesson, { expectedCharge, skipping }),
    (key) => user.api[skipping ? 'skipBooking' : 'cancelBooking']({ id: lesson.id, expectedCharge }, key),
    expectLesson,
  );
}

/** Waits until a lesson is exactly 24 hours away, or one second less. */
async function cancelOnTheStroke(simulation) {
  const { world, random } = simulation;
  const [next] = world.lessons
    .filter((lesson) => isLive(lesson) && lesson.start > world.now + DAY && lesson.start < world.now + 3 * DAY)
    .sort((a, b) => a.start - b.start);
  if (!next) return;
  simulation.waitUntil(next.start - DAY + random.pick([0, ONE_SECOND]));
  await cancel(simulation, next);
}

async function mark({ world, random, choose, check }) {
  const lesson = choose.mostly(world.lessons, (each) => isLive(each) && each.start <= world.now);
  if (!lesson) return;
  const user = choose.actorFor(lesson, [lesson.tutor]);
  const status = random.pick(['held', 'held', 'no_show']);
  await check(
    () => model.mark(world, user, lesson, status),
    (key) => user.api.markBooking({ id: lesson.id, status }, key),
    expectLesson,
  );
}

const retime = (rule, route: string, { suits = comingIn, byTutor = false } = {}) =>
  async function ({ world, random, choose, check }) {
    const lesson = choose.mostly(world.lessons, suits(world));
    if (!lesson) return;
    const user = choose.actorFor(lesson, byTutor ? [lesson.tutor] : undefined);
    const fresh = random.chance(0.25) ? lesson.start + random.pick([-30, 0, 15, 30]) : choose.startWith(lesson.tutor);
    const start = lesson.proposed && random.chance(0.9) ? lesson.proposed : fresh;
    await check(
      () => rule(world, user, lesson, start),
      (key) => user.api[route]({ id: lesson.id, start: iso(start) }, key),
      expectLesson,
    );
  };

async function refund({ world, choose, check, agency }) {
  const lesson = choose.mostly(world.lessons, ({ payment }) => payment === 'charged');
  if (!lesson) return;
  await check(
    () => model.refund(world, lesson),
    () => agency.office((tx) => refundLesson(tx, lesson.id, 'Goodwill')),
  );
}

export const lessonSteps = {
  book: [240, book],
  cancel: [60, cancel],
  cancelOnTheStroke: [10, cancelOnTheStroke],
  mark: [110, mark],
  move: [50, retime(model.move, 'moveBooking')],
  propose: [30, retime(model.propose, 'proposeTime', { byTutor: true })],
  accept: [25, retime(model.accept, 'acceptProposal', { suits: proposedIn })],
  refund: [15, refund],
};

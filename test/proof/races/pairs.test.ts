import { beforeAll, expect, test } from 'vitest';
import { contextOf } from '../../../server/src/platform/context';
import { clusterOf } from '../support/cluster';
import { outcomeOf } from '../support/outcome';
import { seededRandom } from '../support/random';
import { report, sized, times } from '../support/size';
import { takeSnapshot } from '../support/snapshot';
import { actions } from './actions';
import { collide } from './collide';
import { readScene, setScene } from './scene';

const names = Object.keys(actions);
const everyPair = names.flatMap((first, index) => names.slice(index).map((second) => [first, second]));

const random = seededRandom();
const likeliestPairs = [
  ['cancel once started', 'mark'],
  ['settle unmarked', 'mark'],
  ['book on the same wallet', 'unlink'],
  ['book', 'delete child'],
  ['book', 'suspend'],
  ['book', 'book on the same wallet'],
  ['book', 'book the child elsewhere'],
  ['move', 'move another'],
  ['daily job', 'daily job'],
  ['daily job', 'end series'],
  ['accept', 'propose'],
  ['link', 'link by the same code'],
  ['abandon', 'confirm payment'],
  ['message', 'unlink'],
  ['wait', 'delete tutor'],
  ['tell those waiting', 'delete parent'],
];
const pairs = sized([...likeliestPairs, ...times(10, () => random.pick(everyPair))], everyPair);

const cluster = clusterOf(3);
let scene, restoreScene;
let turn = 0;

beforeAll(async () => {
  scene = { ...cluster, ...(await setScene(cluster)), sweep: ({ run }) => run(contextOf(cluster.services)) };
  restoreScene = await takeSnapshot(cluster);
  report('Pairs', { actions: names.length, pairs: pairs.length });
});

async function inTurn(_cluster, acts) {
  const codes = [];
  for (const act of acts) codes.push((await outcomeOf(act())).code);
  return codes;
}

/** Plays actions on a fresh copy of the scene, each on the next server. */
async function play(order: string[], manner) {
  await restoreScene();
  const as = (user) => cluster.apiAt(turn++, user);
  const acts = order.map((name) => () => actions[name]({ ...scene, as }));
  const codes = await manner(cluster, acts);
  return { done: order.filter((_, index) => codes[index] === 'ok').sort(), ...(await readScene(cluster)) };
}

test('each action, left alone, goes through and changes something', async () => {
  const untouched = await play([], inTurn);
  for (const name of names) {
    const played = await play([name], inTurn);
    expect(played.done).toEqual([name]);
    expect({ ...played, done: [] }, name).not.toEqual(untouched);
  }
});

test.for(pairs)('"%s" meeting "%s" ends as if one had come first', async (pair) => {
  const orders = [pair, pair.toReversed()];
  const allowed = [await play(orders[0], inTurn), await play(orders[1], inTurn)];

  for (const order of orders) {
    expect(await play(order, collide)).toBeOneOf(allowed);
    await cluster.expectSound();
  }
});

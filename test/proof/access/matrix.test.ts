import { routeNames, routes } from '@chalkhour/contract';
import { expect, test } from 'vitest';
import { open, send } from '../support/send';
import { report } from '../support/size';
import { fingerprint } from '../support/snapshot';
import { callers } from './callers';
import { household } from './household';
import { refusalDue, requests } from './requests';
import { givesAway, secretsOf } from './secrets';

const home = household();
const cells = routeNames.flatMap((route) => (requests[route] ?? []).map((request) => ({ route, ...request })));

test('the matrix has a request for every route', () => {
  expect(Object.keys(requests).sort()).toEqual(routeNames.toSorted());
  report('Access', { routes: routeNames.length, requests: cells.length, callers: Object.keys(callers).length });
});

/** An unlinked parent keeps their own ledger lines, and those name the child. */
function besideTheLedger(route: string, text: string) {
  if (route === 'linkOwnData') return JSON.stringify({ ...JSON.parse(text), ledger: [] });
  return ['listLedger', 'listSpending', 'linkStatement'].includes(route) ? text.replaceAll(home.child.name, '') : text;
}

/** Checks a reply's fields against the contract, and gives its text or that of the feed or download it links to. */
async function readReply(route: string, text: string) {
  const reply = text ? JSON.parse(text) : undefined;
  expect(reply, route).toStrictEqual(routes[route].output.parse(reply));
  if (!reply?.url) return besideTheLedger(route, text);
  const linked = await open(reply.url);
  expect(linked.status, route).toBe(200);
  return besideTheLedger(route, linked.text);
}

test.for(Object.keys(callers))('%s does and learns all that they should, and no more', async (caller) => {
  const afresh = () => home.restore().then(() => callers[caller].become(home));
  const { token } = await afresh();
  const ask = ({ route, input }) => send(home.agency, route, input(home), { token });
  const dueTo = (cell) => refusalDue(cell.route, cell, caller);
  const heard = [];

  const before = await fingerprint(home.agency);
  for (const cell of cells.filter(dueTo)) {
    const { status, text } = await ask(cell);
    expect.soft(status, cell.route).toBe(dueTo(cell));
    heard.push({ ...cell, text });
  }
  expect(await fingerprint(home.agency), 'the data after the refusals').toEqual(before);

  for (const cell of cells.filter((each) => !dueTo(each))) {
    const { ok, text } = await ask(cell);
    // These two refusals come from the state of the account, once access has been granted.
    if (!ok) expect.soft(text, cell.route).toMatch(/purchase_pending|That code is wrong or has expired/);
    heard.push({ ...cell, text: ok ? await readReply(cell.route, text) : text });
    if (routes[cell.route].method !== 'GET') await afresh();
  }

  for (const [secret, readers] of secretsOf(home)) {
    const telling = heard.filter(({ text }) => givesAway(text, secret)).map(({ route }) => route);
    if (readers.includes(caller)) expect.soft(telling, `routes that show ${secret}`).not.toEqual([]);
    else expect.soft(telling, `routes that leak ${secret}`).toEqual([]);
  }
});

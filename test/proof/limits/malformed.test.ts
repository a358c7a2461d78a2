import { routeNames, routes, toRequest } from '@chalkhour/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { household } from '../access/household';
import { rightfulRequest } from '../access/requests';
import { open, send } from '../support/send';
import { report, seed, sized, tally } from '../support/size';
import { aimedAt, nastyValues } from './nastyValues';

const home = household();
const statuses: string[] = [];
afterAll(() => report('Malformed input', { requests: statuses.length, statuses: tally(statuses) }));

/** What was let in must not break what reads it. Between them, these two read nearly everything. */
async function expectStillReadable(token: string) {
  const [link, search] = await Promise.all(
    ['linkOwnData', 'searchTutors'].map((route) => send(home.agency, route, {}, { token })),
  );
  expect(search.status).toBeOneOf([200, 401]);
  if (link.ok) expect(JSON.parse((await open(JSON.parse(link.text).url)).text)).toHaveProperty('account');
}

async function expectHandled(route: string, input: object, options) {
  const { ok, status, text } = await send(home.agency, route, input, options);
  statuses.push(String(status));
  expect(status, JSON.stringify([input, options]).slice(0, 1000)).toBeLessThan(500);
  if (!ok) expect(JSON.parse(text)).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  if (!ok || routes[route].method === 'GET') return;
  await expectStillReadable(route === 'signUp' ? JSON.parse(text).token : options.token);
  await home.restore();
}

/** The way to each value inside another. */
const pathsIn = (value) =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

const replacing = (whole, [key, ...rest], value) =>
  key === undefined ? value : Object.assign(structuredClone(whole), { [key]: replacing(whole[key], rest, value) });

const asUrlText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

test.for(routeNames)('%s gives no 5xx, whatever a field holds', async (route) => {
  const { method, input: schema } = routes[route];
  const { input, token } = await rightfulRequest(home, route);
  const paths = pathsIn(Object.fromEntries(Object.keys(schema.shape).map((field) => [field, input[field]])));

  const listed = paths.flatMap((path) => sized(path.flatMap(aimedAt), nastyValues).map((value) => [path, value]));
  const anyValue = fc.oneof(fc.constantFrom(...nastyValues), fc.jsonValue(), fc.string({ unit: 'binary' }));
  const generated = fc.sample(fc.tuple(fc.constantFrom(['unknown'], ...paths), anyValue), {
    seed: seed + routeNames.indexOf(route),
    numRuns: 1 + paths.length * sized(1, 40),
  });

  for (const [path, value] of [...listed, ...generated]) {
    const sent = method === 'GET' || path[0] === 'id' ? asUrlText(value) : value;
    await expectHandled(route, replacing(input, path, sent), { token });
  }
});

const brokenEnvelopes = (url: string) => [
  ...['{', 'null', '"text"', '\0', '['.repeat(40_000), '{"id":1e999,"a":', Buffer.from([0xff, 0xfe])].map((body) => ({
    body,
  })),
  { headers: { 'Content-Type': 'application/json; charset=utf-99' } },
  { headers: { 'Content-Type': ';;' } },
  { headers: { 'Content-Encoding': 'gzip' } },
  { headers: { 'Content-Encoding': 'rot13' } },
  { headers: { Authorization: 'Bearer e30.bnVsbA.\xff' } },
  { headers: { 'Idempotency-Key': '\xff'.repeat(201) } },
  { path: url.replace(/[0-9a-f-]{36}|$/, '%E0%A4%A') },
  { path: `${url.split('?')[0]}?cursor=a&cursor=b&from[]=1&timezone=%00&__proto__=%` },
];

test('no route gives a 5xx for a broken body, header or address', async () => {
  for (const [index, route] of routeNames.entries()) {
    const { input, token } = await rightfulRequest(home, route);
    const envelopes = brokenEnvelopes(toRequest(route, input).url);
    for (const envelope of envelopes.filter((_, place) => (index + place) % sized(4, 1) === 0))
      await expectHandled(route, input, { token, ...envelope });
  }
});

test.for(['calendar', 'download', 'unsubscribe'])('a broken %s link is refused', async (kind) => {
  for (const token of ['%00', '%E0%A4%A', 'a.b.c', `${'0'.repeat(5000)}.ics`, '%00.ics'])
    expect((await open(`${home.agency.url}/${kind}/${token}`)).status).toBeOneOf([400, 404]);
});

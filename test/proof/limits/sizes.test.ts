import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { limits } from '@chalkhour/contract';
import { beforeAll, expect, test } from 'vitest';
import { clusterOf } from '../support/cluster';
import { codesOf } from '../support/outcome';
import { send } from '../support/send';
import { report, sized, tally, times } from '../support/size';
import { until } from '../support/until';

const MEGABYTE = Buffer.alloc(2 ** 20, ' ');

const cluster = clusterOf(1);
const users = {};
beforeAll(async () => {
  [users.parent, users.tutor] = await Promise.all([cluster.parent(), cluster.tutor()]);
});

const signInWith = (options) => send(cluster.servers[0], 'signIn', {}, options);

/** Sends the start of a body and never its end, so that any answer is one that did not wait for the rest. */
async function answerToUnfinished(megabytes: number, headers = {}) {
  const options = { method: 'POST', agent: false, headers: { 'Content-Type': 'application/json', ...headers } };
  let answer;
  const sending = request(`${cluster.servers[0].url}/auth/login`, options)
    .on('response', ({ statusCode }) => (answer = statusCode))
    .on('error', () => (answer ??= 'hung up'));
  sending.flushHeaders();
  Readable.from(times(megabytes, () => MEGABYTE)).pipe(sending, { end: false });
  return until(() => answer).finally(() => sending.destroy());
}

test('a body is read up to its limit, and refused one byte past it', async () => {
  expect(await signInWith({ body: '{}'.padEnd(limits.bodyBytes) })).toMatchObject({ status: 400 });
  expect(await signInWith({ body: '{}'.padEnd(limits.bodyBytes + 1) })).toMatchObject({ status: 413 });
});

test('a body that says it is too large is refused before it is sent', async () => {
  expect(await answerToUnfinished(0, { 'Content-Length': 1e10 })).toBe(413);
});

test('endless and compressed bodies are refused without being kept in memory', async () => {
  const [server] = cluster.servers;
  const senders = sized(10, 100);
  const bomb = Buffer.concat(times(80, () => gzipSync(MEGABYTE)));
  const before = await server.peakMegabytes();

  const [endless, compressed] = await Promise.all([
    Promise.all(times(senders, () => answerToUnfinished(80))),
    Promise.all(times(senders, () => signInWith({ body: bomb, headers: { 'Content-Encoding': 'gzip' } }))),
  ]);

  for (const answer of endless) expect(answer).toBeOneOf([413, 'hung up']);
  for (const { status } of compressed) expect(status).toBe(413);
  const after = await server.peakMegabytes();
  expect(after - before).toBeLessThan(200);
  await cluster.expectSound();
  report('Large bodies', { megabytesOffered: 2 * senders * 80, peakMegabytes: { before, after } });
});

const text = (length: number) => 'x'.repeat(length);
const listOf = (item: unknown) => (length: number) => times(length, () => item);
const daysFromNewYear = (days: number) => new Date(Date.UTC(2028, 0, days)).toISOString().slice(0, 10);

test.for([
  ['name', limits.name, text, 'parent', 'updateMe'],
  ['newPassword', limits.passwordBytes, text, 'parent', 'changePassword'],
  ['email', limits.email, (length) => '@example.com'.padStart(length, 'x'), 'parent', 'changeEmail'],
  ['bio', limits.bio, text, 'tutor', 'saveTutorProfile'],
  ['meetingUrl', limits.url, (length) => 'https://example.com/'.padEnd(length, 'x'), 'tutor', 'saveTutorProfile'],
  ['subject', limits.label, text, 'parent', 'createBooking'],
  ['location', limits.location, text, 'parent', 'createBooking'],
  ['text', limits.note, text, 'tutor', 'saveNote'],
  ['homework', limits.homework, text, 'tutor', 'saveNote'],
  ['text', limits.message, text, 'parent', 'sendMessage'],
  ['text', limits.reason, text, 'parent', 'reportProblem'],
  ['subjects', limits.choices, listOf('Maths'), 'tutor', 'saveTutorProfile'],
  ['blocks', limits.blocks, listOf({ weekday: 1, startMin: 0, endMin: 60 }), 'tutor', 'saveAvailability'],
  ['blockedDates', limits.dates, listOf('2027-03-01'), 'tutor', 'saveAvailability'],
  ['to', limits.rangeDays, daysFromNewYear, 'parent', 'searchTutors'],
])('%s takes a size of %i, and is named in the refusal of one more', async ([field, limit, ofSize, role, route]) => {
  async function complaint(size: number) {
    const input = { id: randomUUID(), from: '2028-01-01', [field]: ofSize(size) };
    return JSON.parse((await send(cluster.servers[0], route, input, users[role])).text).fields?.[field];
  }

  expect(await complaint(limit)).toBeUndefined();
  expect(await complaint(limit + 1)).toMatch(new RegExp(`at most ${limit}|too long`));
});

test('children and pending purchases stop at their limits, even when all are asked for at once', async () => {
  const { api } = users.parent;
  const order = { packageId: (await api.listPackages()).items[0].id, method: 'transfer' };

  const children = await codesOf(times(limits.children + 1, () => api.addChild({ name: 'Kit', level: 'KS2' })));
  const purchases = await codesOf(times(limits.pendingPurchases + 1, () => api.createPurchase(order)));

  expect(tally(children)).toEqual({ ok: limits.children, too_many_children: 1 });
  expect(tally(purchases)).toEqual({ ok: limits.pendingPurchases, too_many_pending: 1 });
});

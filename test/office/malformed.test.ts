import { limits } from '@chalkhour/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { to } from '../../server/src/office/links';
import { startAgency } from '../support/agency';
import { OfficeClient } from '../support/office';
import { busyOffice, formRoutes, pageRoutes } from './busyOffice';

let agency, admin, pages, forms;

beforeAll(async () => {
  agency = await startAgency();
  ({ admin, pages, forms } = await busyOffice(agency, 'Alex Morgan'));
});
afterAll(() => agency.stop());

const cursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');
const someId = '7b1f0c52-3c1e-4c55-9d0a-0c8a3e6f1b11';
const nonsense = [
  ...[
    '',
    '\0',
    '%_\\',
    "'",
    '-1',
    '1e999',
    '99',
    '99999999999999999999',
    '2027-02-30',
    '0000-01',
    'Mars/Olympus',
    '__proto__',
    '\u0301',
  ],
  ...['é'.repeat(1200), someId, ['a', 'b']],
];
const cursors = [
  2 ** 53 - 1,
  ['2027-02-01T10:00:00+23:59', someId],
  ['2027-02-01T10:00:00Z', 2 ** 40],
  { name: '\0', id: someId },
].map(cursor);
const asked = [
  'cursor',
  'q',
  'show',
  'role',
  'when',
  'month',
  'family',
  'date',
  'amount',
  'text',
  'dateOrder',
  'encoding',
];
const expectAnswered = ({ status }, what) => expect(status, JSON.stringify(what)).toBeLessThan(500);

/** The address with each of its ids unknown or unreadable. */
const withWrongIds = (path) =>
  (path.match(/[\da-f-]{36}/g) ?? []).flatMap((id) =>
    [someId, 'x', '%00', '%E0%A4%A'].map((wrong) => path.replace(id, wrong)),
  );

test.each(pageRoutes)('GET %s answers malformed input without failing', async (route) => {
  const [path] = pages[route];
  const read = [];
  for (const name of asked) if ((await admin.send(`${path}?${name}=a&${name}=b`)).status !== 200) read.push(name);
  const queries = [
    ...cursors.map((value) => [['cursor', value]]),
    ...read.flatMap((name) => nonsense.map((value) => [value].flat().map((each) => [name, each]))),
  ];
  const addresses = [...withWrongIds(path), ...queries.map((query) => `${path}?${new URLSearchParams(query)}`)];
  for (const address of addresses) expectAnswered(await admin.send(address), address);
});

test("a person's pages and forms answer for someone of any role", async () => {
  for (const person of pages[to.person(':id')]) {
    const theirs = (route) => route.replace(to.person(':id'), person).replace(':parentId', person.split('/').at(-1));
    const isPersonal = (route) => route.startsWith(to.person(':id'));
    for (const route of pageRoutes.filter(isPersonal)) expectAnswered(await admin.send(theirs(route)), route);
    for (const route of formRoutes.filter(isPersonal))
      expectAnswered(await admin.post(theirs(route), forms[route].fields), route);
  }
});

const unreadableBodies = [
  ['application/json', '{'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
  ],
  ['application/x-www-form-urlencoded; charset=klingon', 'a=1'],
  ['application/x-www-form-urlencoded', 'csrf=%E0%A4%A&csrf[a]=1'],
  ['application/x-www-form-urlencoded', 'a'.repeat(limits.bodyBytes + 1)],
];

async function expectFormAnswers(client, { path, fields }) {
  for (const [type, body] of unreadableBodies)
    expectAnswered(await client.send(path, { method: 'POST', headers: { 'content-type': type }, body }), type);
  for (const address of withWrongIds(path)) expectAnswered(await client.post(address, fields), address);
  for (const name of [...Object.keys(fields), 'key']) {
    for (const value of [...nonsense, undefined])
      expectAnswered(await client.post(path, { ...fields, [name]: value }), [name, value]);
  }
}

test.each(formRoutes)('POST %s answers malformed input without failing', (route) =>
  expectFormAnswers(admin, forms[route]),
);

test('signing in answers malformed input and cookies without failing', async () => {
  const visitor = new OfficeClient(agency.url);
  for (const cookie of ['j:{"a":1}', '%E0%A4%A', '%00']) {
    visitor.cookie = `chalkhour_office=${cookie}`;
    for (const path of [to.today, to.signIn]) expectAnswered(await visitor.send(path), cookie);
  }
  await expectFormAnswers(visitor, { path: to.signIn, fields: { email: 'someone@example.com', password: 'a guess' } });
});

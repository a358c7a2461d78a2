import { execFile } from 'node:child_process';
import { expect } from 'vitest';
import { logins, testPassword } from '../../dev/logins';
import { to } from '../../server/src/office/links';
import { rates } from '../../server/src/platform/rateLimits';
import { OfficeClient, signedInTo, test } from '../support/office';

const { email } = logins.administrator;
const isSignedIn = async (client) => (await client.send(to.today)).status === 200;

const command = ({ databaseUrl }, args: string[], input = '') =>
  new Promise((resolve) => {
    const env = { ...process.env, DATABASE_URL: databaseUrl };
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/commands/admin.ts', ...args],
      { env },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, said: stdout + stderr }),
    ).stdin.end(input);
  });

test('signing in takes a new cookie, and goes on to the page asked for if it is of the office', async ({
  agency,
  admin: _admin,
}) => {
  const client = new OfficeClient(agency.url);
  const { location } = await client.send(`${to.people}?q=Priya`);
  await client.send(location);
  const anonymous = client.cookie;
  expect((await client.post(location, { email, password: testPassword, csrf: 'wrong' })).status).toBe(403);

  const answer = await client.post(location, { email: ` ${email.toUpperCase()}`, password: testPassword });
  expect(answer.location).toBe(`${to.people}?q=Priya`);
  expect(answer.headers.get('set-cookie')).toMatch(/; Path=\/office; HttpOnly; SameSite=Lax$/);
  expect(client.cookie).not.toBe(anonymous);

  await client.send(to.signIn);
  expect(
    (await client.post(`${to.signIn}?next=//example.com/office/`, { email, password: testPassword })).location,
  ).toBe(to.today);
});

test('a session ends after twelve hours without use', async ({ agency, admin }) => {
  for (const [now, expected] of [
    ['2027-02-01T20:00Z', true],
    ['2027-02-02T07:00Z', true],
    ['2027-02-02T19:00Z', false],
  ] as const) {
    agency.clock.set(now);
    expect(await isSignedIn(admin)).toBe(expected);
  }
});

test('a wrong password keeps the address, tells nothing, and is limited until a reset', async ({ agency, admin }) => {
  const guesser = new OfficeClient(agency.url);
  const [unknown, wrong] = [await guesser.signIn('nobody@example.com'), await guesser.signIn(email, 'a wild guess')];
  expect([wrong.status, wrong.text]).toEqual([401, unknown.text]);
  expect(wrong.html).toContain(`value="${email}"`);
  expect(wrong.html).not.toContain('a wild guess');

  for (let guess = 1; guess < rates.wrongPassword.points; guess++) await guesser.signIn(email, 'another guess');
  const limited = await guesser.signIn();
  expect([limited.status, Number(limited.headers.get('retry-after')) > 0]).toEqual([429, true]);

  expect(await command(agency, ['reset', email], 'a fresh password\n')).toMatchObject({ code: 0 });
  expect(await isSignedIn(admin)).toBe(false);
  expect((await admin.signIn(email, 'a fresh password')).status).toBe(303);
});

test("changing one's password needs the present one, and ends the other sessions", async ({ agency, admin }) => {
  const elsewhere = await signedInTo(agency);
  const change = (password) => admin.post(`${to.account}/password`, { password, newPassword: 'a better password' });
  expect([(await change('not this')).status, (await change(testPassword)).status]).toEqual([400, 303]);
  expect([await isSignedIn(admin), await isSignedIn(elsewhere)]).toEqual([true, false]);
  expect((await elsewhere.signIn()).status).toBe(401);
});

test('the command makes and removes administrators, and takes a password only on its input', async ({ agency }) => {
  const refused = (cause) => ({ code: 1, said: expect.stringContaining(cause) });
  const create = ['create', 'Sam@example.com', '--name', 'Sam Reid'];
  expect(await command(agency, [...create, 'in the arguments'])).toEqual(refused('never takes one as an argument'));
  expect(await command(agency, create, 'short')).toEqual(refused('at least 8 characters'));
  expect(await command(agency, create, 'typed on Windows\r\n')).toMatchObject({ code: 0 });
  expect(await command(agency, create, 'something else')).toEqual(refused('already an administrator'));
  expect(await command(agency, ['list'])).toEqual({ code: 0, said: 'sam@example.com\tSam Reid\n' });

  const sam = new OfficeClient(agency.url);
  expect((await sam.signIn('sam@example.com', 'typed on Windows')).status).toBe(303);
  await expect(agency.visitor.signIn({ email: 'sam@example.com', password: 'typed on Windows' })).rejects.toMatchObject(
    { status: 401 },
  );
  await command(agency, ['remove', 'sam@example.com']);
  expect(await isSignedIn(sam)).toBe(false);
  expect((await sam.signIn('sam@example.com', 'typed on Windows')).status).toBe(401);
});

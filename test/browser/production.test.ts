import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { beforeAll, expect, inject } from 'vitest';
import { testCards } from '../../dev/app/testCards';
import { apiClient } from '../../dev/client';
import { dropDatabase } from '../../dev/database';
import { logins, testPassword } from '../../dev/logins';
import { DEV_SECRET } from '../../dev/server/devServer';
import { hours } from '../support/agency';
import { freeAddress } from '../../dev/freeAddress';
import { buildProduction, freshInstallation, npm, startProduction } from '../support/production';
import { openOffice } from './office/officeBrowser';
import { openPhone } from './support/phone';
import { chooseLesson, eventually, test } from './support/test';

beforeAll(buildProduction, 10 * 60_000);

async function setUpAgency({ follow, fill, press, sees }) {
  await follow('Enter details');
  await fill({
    'Agency name': 'Oak Tutors',
    Contact: '020 7946 0000',
    'Bank details': 'Oak Tutors Ltd\nSort code 11-22-33',
  });
  await press('Save details');
  await follow('Write the lists');
  await fill({ Subjects: 'Maths\nLatin', Levels: 'GCSE' });
  await press('Save lists');
  await follow('Add a package');
  await fill({ 'Package name': 'Welcome pack', 'Price in GBP': '95.50', Credits: '100', 'Bonus credits': '20' });
  await press('Save package');
  await sees('On sale');
}

async function applyAsTutor(url: string) {
  const { token } = await apiClient(url).signUp({
    role: 'tutor',
    name: 'Tom Okafor',
    email: 'tom@example.com',
    password: testPassword,
    timezone: 'Europe/London',
  });
  const api = apiClient(url, token);
  await api.saveTutorProfile({
    bio: 'Calm.',
    subjects: ['Maths'],
    levels: ['GCSE'],
    ratePerHour: 40,
    locations: ['online'],
  });
  await api.saveAvailability({ blocks: hours(9, 21) });
  return { api, token };
}

test('an agency goes from an empty database to a lesson paid for by bank transfer', async ({ browser }) => {
  const settings = await freshInstallation();
  expect(await npm(['run', 'admin', '--', 'create', logins.administrator.email], settings, testPassword).exitCode).toBe(
    0,
  );
  const server = await startProduction(settings);
  const office = await openOffice(browser, server.url);
  await setUpAgency(office);

  const tutor = await applyAsTutor(server.url);
  await office.follow('Today');
  await office.follow('1 tutor to approve');
  await office.follow('Tom Okafor');
  await office.press('Approve tutor');
  await office.sees('Approved a tutor');

  const phone = await openPhone(browser, server.url, { now: new Date() });
  await phone.page.goto('/');
  await phone.tap('Create account');
  await phone.pick(/^Parent/);
  await phone.fill({ Name: 'Priya Raman', Email: 'priya@example.com', Password: testPassword });
  await phone.tap('Create account');
  await phone.tap('Link or add a child');
  await phone.tap('Add a child who has no email');
  await phone.fill({ 'Child’s name': 'Maya' });
  await phone.pick('GCSE');
  await phone.tap('Add child');
  await phone.find('button', 'More about Maya').waitFor();
  await phone.tab('Balance');
  await phone.tap('Top up');
  await phone.pick(/Welcome pack/);
  expect(await phone.text(/card/i).count()).toBe(0);
  await phone.tap('Pay £95.50 by bank transfer');
  await phone.sees(/Sort code 11-22-33/);
  const reference = await phone
    .text(/^\w{4}-\w{4}$/)
    .first()
    .innerText();
  await phone.tap('Done');
  await phone.sees('Waiting for your transfer of £95.50');

  const retyped = reference.toLowerCase().replace('-', ' ');
  await office.upload(`Date,Name,Reference,Paid in\n${new Date().toISOString().slice(0, 10)},P RAMAN,${retyped},95.50`);
  await office.sees('Exact match');
  await office.press('Import and credit 1 transfer');
  await office.sees('Imported a statement with 1 new transfer');

  await phone.page.goto('/');
  await phone.hasCredits(120);
  const dayFormat = new Intl.DateTimeFormat('en-GB', { weekday: 'long', day: 'numeric', month: 'long' });
  await chooseLesson(phone, dayFormat.format(Date.now() + 3 * 86_400_000).replace(',', ''), '17:00');
  await phone.tap('Confirm booking');
  await phone.on('Schedule');
  await phone.sees('Maths · Maya');
  await phone.tab('Balance');
  await phone.hasCredits(80);
  expect((await tutor.api.listBookings({ when: 'upcoming' })).items).toMatchObject([{ studentName: 'Maya' }]);
  expect([...office.complaints, ...phone.complaints]).toEqual([]);

  const logged = server.output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(logged).toContainEqual(expect.objectContaining({ route: '/office/statements/:id/import', status: 303 }));
  for (const secret of [
    settings.JWT_SECRET,
    settings.DATABASE_URL,
    testPassword,
    tutor.token,
    '@example.com',
    'Priya',
    'RAMAN',
    reference.replace('-', ''),
  ])
    expect(server.output).not.toContain(secret);
});

async function textUnder(folder: string) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|html|json|map)$/.test(name));
  return (await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')))).join('\n');
}

test('nothing of dev/ is in the bundles', async () => {
  const [server, app, devApp] = await Promise.all(['server/dist', 'app/dist', inject('webRoot')].map(textUnder));

  // esbuild heads each module with its path.
  const sources = server.match(/(?<=^\/\/ )\S+\.[cm]?[jt]sx?$/gm);
  expect(sources).toContain('src/main.ts');
  expect(sources.filter((path) => !/^(\.\.\/contract\/)?src\//.test(path))).toEqual([]);

  const ofDevApp = [...testCards.flatMap(({ number, token }) => [number, token]), '/dev/push'];
  const ofDev = [
    ...ofDevApp,
    '/dev/clock',
    DEV_SECRET,
    testPassword,
    ...Object.values(logins).map(({ email }) => email),
  ];
  expect(ofDevApp.filter((mark) => !devApp.includes(mark))).toEqual([]);
  expect(ofDev.filter((mark) => server.includes(mark) || app.includes(mark))).toEqual([]);
});

test('a missing or weak setting stops the server, and is named without its value', async () => {
  const sound = { ...(await freshInstallation()), ...(await freeAddress()) };
  const weak = {
    DATABASE_URL: ['a-file.db'],
    JWT_SECRET: ['changeme', 'ab'.repeat(32)],
    SMTP_URL: ['no-scheme'],
    MAIL_FROM: ['Oak Tutors'],
    PUBLIC_URL: ['no-scheme', `${sound.PUBLIC_URL}/lessons`],
    PORT: ['eighty'],
  };
  for (const [name, values] of Object.entries(weak)) {
    for (const value of ['', ...values]) {
      const server = npm(['start'], { ...sound, [name]: value });
      expect(await server.exitCode).toBe(1);
      expect(server.output).toMatch(new RegExp(`^${name} ${value ? '(must|is weak).*' : 'is missing'}\n$`));
      if (value) expect(server.output).not.toContain(value);
    }
  }
});

test('servers start together on an empty database, and are healthy while it is there', async () => {
  const settings = await freshInstallation();
  const servers = await Promise.all([1, 2, 3].map(() => startProduction({ ...settings, DATABASE_CONNECTIONS: '4' })));
  const health = () => Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/health`)).status));
  expect(await health()).toEqual([200, 200, 200]);
  await dropDatabase(settings.DATABASE_URL);
  expect(await health()).toEqual([503, 503, 503]);
});

test('the app, the office and the API carry security headers', async () => {
  const { url } = await startProduction({ ...(await freshInstallation()), PUBLIC_URL: 'https://lessons.example.com' });
  for (const path of ['/', '/office/sign-in', '/me']) {
    const headers = Object.fromEntries((await fetch(url + path)).headers);
    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining(`script-src 'self' 'wasm-unsafe-eval';`),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  }
  expect((await fetch(`${url}/office/sign-in`)).headers.get('set-cookie')).toContain('; HttpOnly; Secure');
});

test('on SIGTERM it takes no more requests, finishes the one in hand and exits cleanly', async () => {
  const { url, pid, exitCode } = await startProduction(await freshInstallation());
  const inHand = request(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(inHand, 'continue');

  process.kill(pid, 'SIGTERM');
  await eventually(() => fetch(`${url}/health`).catch(() => 'refused')).toBe('refused');
  inHand.end(JSON.stringify({ role: 'parent', name: 'Priya', email: 'priya@example.com', password: testPassword }));
  const [response] = await once(inHand, 'response');
  expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);
});

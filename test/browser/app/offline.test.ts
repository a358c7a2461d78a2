import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, inject } from 'vitest';
import { apiClient } from '../../../dev/client';
import { deviceHolds, writeDevice } from '../support/deviceStorage';
import { openOnFakeApi } from '../support/fakeServer';
import { cutApi, eventually, test } from '../support/test';

test('what was refreshed is there after an offline restart, with its true age, and the app recovers', async ({
  agency,
  phoneOf,
}) => {
  const tutor = await agency.tutor();
  const student = await agency.student({ credits: 120 });
  const phone = await phoneOf(student);
  const lesson = await agency.book(student, { tutor, start: '2027-02-03T17:00:00Z' });
  await phone.tab('Schedule');
  await eventually(() => deviceHolds(phone.page, lesson.id)).toBe(true);
  // Saves keep their order, so the lesson's is complete once a later one shows.
  await phone.tab('Find Tutor');
  await eventually(() => deviceHolds(phone.page, 'nextFreeSlot')).toBe(true);

  const reconnect = await cutApi(phone);
  await phone.context.clock.setSystemTime('2027-02-01T15:00:00Z');
  await phone.page.goto('/app/schedule');
  await phone.sees('Wednesday 3 February');
  await phone.tap('Retry');
  await phone.sees(/^Offline · last updated today 09:0\d$/);

  await agency.book(student, { tutor, start: '2027-02-04T17:00:00Z' });
  await reconnect();
  await phone.sees('Thursday 4 February');
  await phone.seesNo(/last updated/);
});

test('nothing of the last user is kept or shown, not for one frame', async ({ agency, phoneOf }) => {
  const { parent, child } = await agency.family({ childName: 'Zephyrine' });
  await agency.book(parent, { tutor: await agency.tutor(), student: child, start: '2027-02-03T17:00:00Z' });
  const phone = await phoneOf(parent);
  await eventually(() => deviceHolds(phone.page, 'Zephyrine')).toBe(true);
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.on('Chalkhour');
  await eventually(() => deviceHolds(phone.page, 'Zephyrine')).toBe(false);

  const watch = `new MutationObserver(() => /Zephyrine|Priya/.test(document.body?.textContent) && console.error('The last user shows'))
    .observe(document, { subtree: true, childList: true, characterData: true })`;
  await phone.page.evaluate(watch);
  await phone.page.addInitScript(watch);
  await phone.signIn(await agency.parent({ name: 'Sam Reed' }));
  await cutApi(phone);
  await phone.page.reload();
  await phone.on('Hello, Sam');
  for (const tab of ['Schedule', 'Balance', 'Children']) {
    await phone.tab(tab);
    await phone.sees(/offline/i);
  }
  expect(phone.complaints).toEqual([]);
});

test('signing out offline ends the session on the server later, even after a restart', async ({ agency, phoneOf }) => {
  const phone = await phoneOf(await agency.parent());
  const kept = () => phone.page.evaluate(() => ({ ...localStorage }));
  const { token } = JSON.parse((await kept()).session);
  const api = apiClient(agency.url, token);

  const reconnect = await cutApi(phone);
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.on('Chalkhour');
  expect(await kept()).toEqual({ 'left open': JSON.stringify([token]) });
  await expect(api.getMe()).resolves.toMatchObject({ role: 'parent' });

  await reconnect();
  await phone.page.reload();
  await eventually(kept).toEqual({});
  await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
});

test('a second tab, which cannot open the cache, is signed in and works', async ({ agency, phoneOf }) => {
  const phone = await phoneOf(await agency.parent({ credits: 70 }));
  const second = await phone.context.newPage();
  await second.goto('/app/balance');
  expect(await second.getByRole('group', { name: /^Available credits/ }).innerText()).toContain('70');
});

const fixtures = readdirSync('test/fixtures').filter((name) => /^app-cache-\d+\.json\.gz$/.test(name));

test.for(fixtures)('%s, saved by an earlier app, opens whole with no connection', async (name, { browser }) => {
  const phone = await openOnFakeApi(browser, inject('webRoot'), {});
  phone.api.offline = true;
  await phone.page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await phone.page.goto('/blank');
  await writeDevice(phone.page, JSON.parse(gunzipSync(readFileSync(`test/fixtures/${name}`)).toString()));

  await phone.page.goto('/');
  await phone.sees('Hello, Priya', 'Top up by 22 Feb to keep Tuesdays', 'Book again', /^Offline · last updated/);
  await phone.tab('Balance');
  await phone.hasCredits(120);
  await phone.sees('Monthly spend', '−40', '+20', '+100');
  await phone.tab('Children');
  await phone.sees('Maya Nair', 'Leo Nair');
  await phone.tab('Schedule');
  await phone.sees('Tomorrow', 'Tuesday 9 February');
  // This lesson was only ever listed, never opened.
  await phone.pick('Past');
  await phone.tap(/Held/);
  await phone.sees(/^Factorising is solid now/, 'Exercise 4B');
  expect(phone.complaints).toEqual([]);
  await phone.context.close();
});

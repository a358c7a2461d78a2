import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, inject } from 'vitest';
import { lesson, page, parent } from '../../app/support/canned';
import { openOnFakeApi } from '../support/fakeServer';
import { eventually, test } from '../support/test';

/** Holds back every answer from now on. Gives a function that lets through only those asked for until then. */
async function holdAnswers(phone) {
  const held = [];
  await phone.page.route('**', (route, request) =>
    request.resourceType() === 'xhr' ? held.push(route) : route.fallback(),
  );
  return async () => {
    // A round trip of the page's own, so that whatever it asked for before has been seen.
    await phone.page.evaluate('new Promise(requestIdleCallback).then(() => fetch("/dev/push")).then(() => {})');
    await Promise.all(held.splice(0).map((route) => route.fallback()));
  };
}

test('all the web JavaScript is within 600 KB gzipped', () => {
  const root = inject('webRoot');
  const scripts = readdirSync(root, { recursive: true }).filter((path) => path.endsWith('.js'));
  const sizes = scripts.map((path) => gzipSync(readFileSync(join(root, path))).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(600_000);
});

test('a new screen needs one round of requests, and one seen before needs none', async ({ browser }) => {
  const phone = await openOnFakeApi(browser, inject('webRoot'), { user: parent });
  const answerOneRound = await holdAnswers(phone);
  const steps = [
    ['Hello, Priya', () => phone.tab('Home')],
    ['Balance', () => phone.tab('Balance')],
    ['Top Up', () => phone.tap('Top up')],
    ['Balance', () => phone.tap('Back')],
    ['Schedule', () => phone.tab('Schedule')],
    ['Find Tutor', () => phone.tab('Find Tutor')],
    ['Tutor', () => phone.tap(/Next free/)],
    ['Find Tutor', () => phone.tap('Back')],
  ];
  await phone.page.goto('/');
  for (const [title, go] of steps) {
    await go();
    await phone.find('heading', title).waitFor();
    await answerOneRound();
    await phone.on(title);
  }

  for (const [title, go] of steps) {
    await go();
    await phone.on(title);
    expect(await phone.text(/offline/i).count()).toBe(0);
  }
  await phone.context.close();
});

test('a schedule of 2,000 lessons is read a page at a time, and draws only the rows near the view', async ({
  browser,
}) => {
  const lessons = Array.from({ length: 2000 }, (_, index) => ({
    ...lesson,
    id: String(index),
    subject: `Lesson ${index}`,
    start: new Date(Date.parse(lesson.start) + index * 8 * 3_600_000).toISOString(),
  }));
  const phone = await openOnFakeApi(browser, inject('webRoot'), { user: parent });
  let furthest = 0;
  phone.api.replies.listBookings = ({ when, cursor = '0' }) => {
    if (when !== 'upcoming') return page();
    furthest = Number(cursor) + 50;
    return {
      items: lessons.slice(Number(cursor), furthest),
      next: furthest < lessons.length ? String(furthest) : null,
    };
  };
  await phone.page.goto('/app/schedule');
  await phone.sees('Lesson 0 · Maya');
  expect(furthest).toBeLessThanOrEqual(100);

  await phone.page.mouse.move(200, 500);
  await eventually(() => phone.page.mouse.wheel(0, 2000).then(() => furthest)).toBeGreaterThan(300);
  const laidOut = await phone.page
    .getByText(/^Lesson \d+ · Maya$/)
    .evaluateAll((rows) => rows.filter((row) => row.checkVisibility({ contentVisibilityAuto: true })).length);
  expect(laidOut).toBeGreaterThan(0);
  expect(laidOut).toBeLessThan(100);
  expect(phone.complaints).toEqual([]);
  await phone.context.close();
});

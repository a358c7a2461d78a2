import type { Browser } from 'playwright-core';
import { expect, inject, test as plainTest } from 'vitest';
import { testCards } from '../../../dev/app/testCards';
import type { Actor } from '../../../dev/stories';
import { startAgency, type Agency } from '../../support/agency';
import { launchChromium } from './chromium';
import { openPhone, type Phone, type PhoneOptions } from './phone';

interface Fixtures {
  browser: Browser;
  agency: Agency;
  /** Opens the app on a new phone at the agency's time, and signs the actor in if one is given. */
  phoneOf(actor?: Pick<Actor, 'email' | 'password'>, options?: Partial<PhoneOptions>): Promise<Phone>;
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's needs from its pattern */
export const test = plainTest.extend<Fixtures>({
  browser: [
    async ({}, run) => {
      const browser = await launchChromium();
      await run(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],

  async agency({}, run) {
    const agency = await startAgency({ webRoot: inject('webRoot') });
    await run(agency);
    await agency.stop();
  },

  async phoneOf({ browser, agency, onTestFinished }, run) {
    const phones: Phone[] = [];
    onTestFinished(() => expect(phones.flatMap(({ complaints }) => complaints)).toEqual([]));
    await run(async (actor, options) => {
      const phone = await openPhone(browser, agency.url, { now: agency.clock.now(), ...options });
      phones.push(phone);
      await phone.page.goto('/');
      if (actor) await phone.signIn(actor).then(() => phone.on(/^Hello/));
      return phone;
    });
    await Promise.all(phones.map(({ context }) => context.close()));
  },
});

/** For what the server or the device does a moment after the screen has moved on. */
export const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 45_000 });

/** From Find Tutor to Confirm Booking, with the first tutor listed. */
export async function chooseLesson(phone: Phone, day: string, time: string, { weekly = false } = {}) {
  await phone.tab('Find Tutor');
  await phone.tap(/Next free/);
  await phone.pick(day);
  await phone.pick(time);
  if (weekly) await phone.tap(/^Repeat weekly/, 'switch');
  await phone.tap(/^Book /);
  await phone.on('Confirm Booking');
}

/** On Top Up, buys 100 credits and 20 bonus with the test card that gives this token. */
export async function buyStarterPack(phone: Phone, token = 'tok_ok') {
  await phone.pick(/Starter pack/);
  await phone.tap('Pay £100.00 by card');
  const { number } = testCards.find((card) => card.token === token);
  await phone.fill({ 'Card number': number, Expiry: '0899', 'Security code': '123' });
  await phone.tap('Pay £100.00');
}

/** Lets the next such write reach the server, and loses its answer. */
export async function loseNextAnswer(phone: Phone, path: string) {
  let lost = false;
  await phone.page.route(path, async (route, request) => {
    if (lost || request.method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

/** Cuts the API off but leaves the app's files, which a phone has installed. Gives a function that reconnects. */
export async function cutApi(phone: Phone) {
  const isApi = ({ pathname }: URL) => !/^\/(app|_expo|assets|favicon|$)/.test(pathname);
  await phone.context.route(isApi, (route) => route.abort());
  return () => phone.context.unroute(isApi);
}

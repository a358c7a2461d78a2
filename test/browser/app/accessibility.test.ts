import { expect, inject } from 'vitest';
import { canned, page, parent } from '../../app/support/canned';
import { axeViolations } from '../support/axe';
import { openOnFakeApi } from '../support/fakeServer';
import { test } from '../support/test';
import { tours, visit, withLongNames } from '../support/tour';

const settings = {
  'light, with 200% text': { textScale: 2 },
  'dark, 320 px wide, with 60-character names': {
    colorScheme: 'dark',
    locale: 'en-US',
    viewport: { width: 320, height: 640 },
    rewrite: withLongNames,
  },
};

/** Controls too small for a thumb, and anything that sticks out sideways other than in a strip that scrolls. */
const layoutFaults = ({ page }) =>
  page.evaluate(() => {
    const inStrip = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
    return [...document.querySelectorAll('main *, nav *, [role=dialog] *')].flatMap((element) => {
      if (!element.checkVisibility({ visibilityProperty: true })) return [];
      const { width, height, left, right } = element.getBoundingClientRect();
      const control = element.matches('button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]');
      if (control && Math.min(width, height) < 43.5) return [`Too small: ${element.ariaLabel ?? element.textContent}`];
      return (left < -1 || right > innerWidth + 1) && !inStrip(element) ? [`Sticks out: ${element.textContent}`] : [];
    });
  });

const faultsOf = async (phone) => [
  ...(await axeViolations(phone.page)),
  ...(await layoutFaults(phone)),
  ...phone.complaints.splice(0),
];

const stopsPerTest = 12;
const legs = Object.entries(tours).flatMap(([who, { user, stops }]) =>
  stops.flatMap(({ name }, index) =>
    index % stopsPerTest ? [] : [{ who, user, name, stops: stops.slice(index, index + stopsPerTest) }],
  ),
);

for (const [setting, options] of Object.entries(settings)) {
  test.for(legs)(`${setting}: the $who screens from $name on`, async ({ user, stops }, { browser }) => {
    const phone = await openOnFakeApi(browser, inject('webRoot'), { user, ...options });
    for (const stop of stops) {
      await visit(phone, stop);
      expect.soft(await faultsOf(phone), stop.name).toEqual([]);
    }
    await phone.context.close();
  });
}

const desktop = { width: 1280, height: 800 };
const lists = ['listBookings', 'listLedger', 'listChildren', 'searchTutors'];
const states = {
  loading: { shows: '[role=progressbar]', switches: { delayMs: 600_000 } },
  offline: { shows: 'text=You’re offline', switches: { offline: true } },
  failed: {
    shows: 'text=Something went wrong on our side.',
    switches: { refusals: Object.fromEntries(Object.keys(canned).map((name) => [name, { status: 500 }])) },
  },
  empty: {
    shows:
      'text=/Link your first child|No tutors match; widen filters|No lessons yet – Find a tutor|0 credits – Top up/',
    switches: {
      replies: {
        getWallet: { available: 0, held: 0 },
        ...Object.fromEntries(lists.map((name) => [name, { ...page(), total: 0, full: 0 }])),
      },
    },
  },
};

// The screens share the code for these states, so each is tried in just one, by turns. Settings needs no answer.
test.for(['parent', 'tutor'])(
  'on a desktop, every %s screen says that it is loading, offline or failed',
  async (who, { browser }) => {
    const { user, stops } = tours[who];
    const phone = await openOnFakeApi(browser, inject('webRoot'), { user, viewport: desktop });
    for (const [index, { path }] of stops.filter(({ act, path }) => !act && path !== 'settings').entries()) {
      const { shows, switches } = [states.loading, states.offline, states.failed][index % 3];
      phone.api.reset();
      Object.assign(phone.api, switches);
      await phone.page.goto(`/app/${path}`);
      await phone.page.locator(shows).filter({ visible: true }).waitFor();
      expect.soft(await faultsOf(phone), path).toEqual([]);
    }
    await phone.context.close();
  },
);

test.for(Object.keys(states))('on a desktop, each tab has an accessible %s state', async (state, { browser }) => {
  const phone = await openOnFakeApi(browser, inject('webRoot'), { user: parent, viewport: desktop });
  Object.assign(phone.api, states[state].switches);
  for (const path of ['home', 'find', 'schedule', 'balance', 'children']) {
    await phone.page.goto(`/app/${path}`);
    await phone.page.locator(states[state].shows).waitFor();
    expect.soft(await faultsOf(phone), path).toEqual([]);
  }
  await phone.context.close();
});

import { expect } from 'vitest';
import { seedAdministrator } from '../../../dev/seed/office';
import { to } from '../../../server/src/office/links';
import { busyOffice, pageRoutes } from '../../office/busyOffice';
import { axeViolations } from '../support/axe';
import { test } from '../support/test';
import { openOffice } from './officeBrowser';

const SIXTY_CHARACTERS = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstone';

const looks = {
  'on a desktop': { colorScheme: 'light' },
  'in the dark at 320 px': { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
} as const;

const overflowing = () =>
  [...document.querySelectorAll('html, main, table, td, .card, .panel, .hero, .button:not(.unseen)')]
    .filter((box) => box.scrollWidth > box.clientWidth + 1)
    .map((box) => box.outerHTML.slice(0, 60));

async function expectSound(page, name: string) {
  expect.soft(await axeViolations(page), name).toEqual([]);
  // 640 px is also a desktop at 200% text, since every size is in rem.
  const { width: usual, height } = page.viewportSize();
  for (const width of [640, 768, 1024, usual]) {
    await page.setViewportSize({ width, height });
    expect.soft(await page.evaluate(overflowing), `${name} at ${width} px`).toEqual([]);
  }
}

async function expectAllSound({ page, complaints }, paths: string[]) {
  for (const path of paths.filter((each) => !each.includes('.csv'))) {
    await page.goto(path);
    await page.evaluate(() => document.querySelectorAll('details').forEach((fold) => (fold.open = true)));
    await expectSound(page, path);
  }
  expect(complaints).toEqual([]);
}

test.for(Object.entries(looks))(
  'every page of a busy office is accessible and fits %s',
  async ([, look], { agency, browser }) => {
    const { admin, pages, forms } = await busyOffice(agency, SIXTY_CHARACTERS);
    const office = await openOffice(browser, agency.url, look);
    await expectAllSound(office, [to.signIn, ...Object.values(pages).flat()]);

    const { path, fields } = forms[`${to.thread(':id')}/open`];
    await admin.submit(path, fields);
    await expectAllSound(office, [...pages[to.thread(':id')], to.audit]);

    await office.page.goto(to.package('new'));
    await office.fill({ 'Package name': SIXTY_CHARACTERS, 'Price in GBP': 'ten', Credits: '10' });
    await office.press('Save package');
    await office.sees('Enter a price like');
    await expectSound(office.page, 'a refused form');
    await office.fill({ 'Price in GBP': '10' });
    await office.press('Save package');
    await office.sees('10 credits for £10.00');
    await expectSound(office.page, 'a confirmation');
    await office.page.goto(`${to.today}/nowhere`);
    await expectSound(office.page, 'a missing page');
  },
);

test('every page of a new agency is accessible', async ({ agency, browser }) => {
  await agency.sql('delete from packages; delete from agency; insert into agency default values');
  await seedAdministrator(agency);
  const office = await openOffice(browser, agency.url);
  await office.sees('Set up your agency');
  await expectAllSound(
    office,
    pageRoutes.filter((route) => !route.includes(':')),
  );
});

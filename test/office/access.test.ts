import { afterAll, beforeAll, expect, test } from 'vitest';
import { to } from '../../server/src/office/links';
import { startAgency } from '../support/agency';
import { OfficeClient, signedInTo } from '../support/office';
import { busyOffice, formRoutes, pageRoutes } from './busyOffice';

const MARKUP = '=1+1"></textarea><em id=x>&';

let agency, admin, pages, forms, outsiders, otherSession;

beforeAll(async () => {
  agency = await startAgency();
  let parent;
  ({ admin, parent, pages, forms } = await busyOffice(agency, MARKUP));
  otherSession = await signedInTo(agency);

  const visitor = new OfficeClient(agency.url);
  await visitor.send(to.signIn);
  const appUser = new OfficeClient(agency.url, { authorization: `Bearer ${parent.token}` });
  appUser.cookie = `chalkhour_office=${parent.token}`;
  await appUser.signIn(parent.email, parent.password);
  const signedOut = await signedInTo(agency);
  await signedOut.post(`${to.account}/sign-out`);
  outsiders = { nobody: new OfficeClient(agency.url), visitor, appUser, signedOut };
});
afterAll(() => agency.stop());

const deeds = async () => (await agency.sql('select from audit_log')).length;

async function expectShutOut(ask) {
  for (const [who, client] of Object.entries(outsiders)) {
    const { status, location, html } = await ask(client);
    expect([who, status, location.split('?')[0]]).toEqual([who, 303, to.signIn]);
    expect(html).not.toContain('<main');
  }
}

test('every page and form of the office is tried here', () => {
  expect(Object.keys(pages).sort()).toEqual(pageRoutes.toSorted());
  expect(Object.keys(forms).sort()).toEqual(formRoutes.toSorted());
});

test.each(pageRoutes)('GET %s opens only to an administrator', async (route) => {
  for (const path of pages[route]) {
    await expectShutOut((client) => client.send(path));
    const { status, headers, html } = await admin.send(path);
    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    expect(html).not.toContain(route.endsWith('.csv') ? '"=1+1' : '<em');
  }
});

test.each(formRoutes)('POST %s needs an administrator and their CSRF token, and is audited', async (route) => {
  const { path, fields } = forms[route];
  const before = await deeds();
  await expectShutOut((client) => client.post(path, fields));
  for (const csrf of [undefined, '', 'wrong', otherSession.csrf])
    expect((await admin.post(path, { ...fields, csrf })).status).toBe(403);
  if (fields.reason && !route.endsWith('confirm'))
    expect((await admin.post(path, { ...fields, reason: ' ' })).status).toBe(400);
  expect(await deeds()).toBe(before);

  const { status, location, text } = await admin.post(path, fields);
  expect(status, text).toBe(303);
  expect(await deeds()).toBe(route.endsWith('sign-out') ? before : before + 1);
  expect((await admin.send(location)).html).not.toContain('<em');
});

test("users' text is still text on every page once those forms have been sent", async () => {
  await otherSession.signIn();
  for (const path of Object.values<string[]>(pages).flat()) {
    const { status, html } = await otherSession.send(path);
    expect([200, 404]).toContain(status);
    expect(html).not.toContain(path.includes('.csv') ? '"=1+1' : '<em');
  }
  expect(await otherSession.read(to.audit)).toContain(MARKUP);
  expect((await otherSession.download('ledger')).at(-1).Name).toBe(`'${MARKUP}`);
});

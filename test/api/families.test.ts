import { expect } from 'vitest';
import { apiClient } from '../../dev/client';
import { test } from '../support/agency';
import { comingStarts, inbox, ledgerOf, monday, race, refused, scene, secondParent, tuesday } from './helpers';

test('a link code works once, in any case and with spaces, and the child is told', async ({ agency }) => {
  const [parent, other, child] = await Promise.all([agency.parent(), agency.parent(), agency.student()]);
  const { linkCode } = await child.api.createLinkCode();
  expect(linkCode).toMatch(/^[^01OIL]{6}$/);
  const typed = ` ${linkCode.slice(0, 3)} ${linkCode.slice(3)} `.toLowerCase();
  expect(await parent.api.linkChild({ linkCode: typed })).toMatchObject({ id: child.id, delegated: false });
  await refused(other.api.linkChild({ linkCode }), 404, 'bad_link_code');
  expect(await child.api.getMe()).toMatchObject({ schedulingMode: 'parent', linkCode: null });
  expect(await inbox(child, 'family')).toHaveLength(1);
});

test('a link code expires after 24 hours', async ({ agency }) => {
  const [parent, child] = await Promise.all([agency.parent(), agency.student()]);
  const code = await child.api.createLinkCode();
  agency.clock.set('2027-02-02T09:00:00Z');
  await refused(parent.api.linkChild(code), 404);
});

test('of two parents entering one code at once, one wins', async ({ agency }) => {
  const [one, two, child] = await Promise.all([agency.parent(), agency.parent(), agency.student()]);
  const code = await child.api.createLinkCode();
  expect(await race(one.api.linkChild(code), two.api.linkChild(code))).toEqual(['bad_link_code', 'ok']);
});

test('a second parent is announced to the first, and a third is refused', async ({ agency }) => {
  const { parent, child } = await agency.family();
  const other = await secondParent(agency, child);
  expect((await inbox(parent, 'family'))[0].title).toContain(other.name);
  expect(JSON.stringify(await parent.api.listChildren())).not.toContain(other.email);
  await refused(secondParent(agency, child), 409, 'two_parents');
});

test('only the one who manages a child books and cancels for them', async ({ agency }) => {
  const { parent, child, tutor, book } = await scene(agency);
  const { id } = await book();
  await refused(agency.book(child, { tutor, start: tuesday(1) }), 403);
  await refused(child.api.cancelBooking({ id }), 403);

  await parent.api.updateChild({ id: child.id, delegated: true });
  await refused(book(tuesday(1)), 403);
  await refused(parent.api.cancelBooking({ id }), 403);
  expect(await parent.api.getBooking({ id })).toMatchObject({
    actions: [],
    whyNot: expect.stringContaining('manages their own'),
  });
  expect(await agency.book(child, { tutor, start: tuesday(1) })).toMatchObject({
    bookedById: child.id,
    payerId: parent.id,
  });
});

test('the parent who books pays, and the one who delegates pays for what the child books', async ({ agency }) => {
  const { parent, child, tutor } = await scene(agency);
  const other = await secondParent(agency, child, 100);
  const { id } = await agency.book(other, { tutor, student: child, start: tuesday() });
  await parent.api.cancelBooking({ id });
  expect(await inbox(other, 'cancelled')).toHaveLength(1);

  await other.api.updateChild({ id: child.id, delegated: true });
  await parent.api.updateChild({ id: child.id, delegated: true });
  await agency.book(child, { tutor, start: tuesday() });
  expect(await other.api.getWallet()).toEqual({ available: 60, held: 40 });
  expect(await parent.api.getWallet()).toEqual({ available: 120, held: 0 });

  await other.api.unlinkChild({ id: child.id });
  expect((await child.api.getMe()).schedulingMode).toBe('parent');
});

test('a linked student sees the credits available to them and nothing of a sibling', async ({ agency }) => {
  const { parent, book } = await scene(agency);
  const sibling = await agency.student({ name: 'Leo', credits: 15 });
  await agency.link(parent, sibling);
  const { id } = await book();
  expect(await sibling.api.getWallet()).toEqual({ available: 80, held: 0 });
  expect((await sibling.api.getAllowance()).ownCredits).toBe(15);
  expect(await ledgerOf(sibling)).toEqual(['adjustment 15']);
  expect(await comingStarts(sibling)).toEqual([]);
  await refused(sibling.api.getBooking({ id }), 404);
});

test("on linking, a student's lessons keep their payer and their series waits for the parent", async ({ agency }) => {
  const [parent, student, tutor] = await Promise.all([
    agency.parent({ credits: 200 }),
    agency.student({ credits: 400 }),
    agency.tutor(),
  ]);
  const { seriesId: id } = await agency.book(student, { tutor, start: tuesday(), repeatWeekly: true });
  await agency.link(parent, student);
  await agency.advanceTo(monday(1));
  expect(await comingStarts(parent)).toEqual([tuesday(1), tuesday(2), tuesday(3)]);

  expect(await parent.api.resumeSeries({ id })).toMatchObject({ active: true, payerId: parent.id });
  expect(await parent.api.getWallet()).toEqual({ available: 160, held: 40 });
  expect((await student.api.getAllowance()).ownCredits).toBe(240);
});

test('a monthly limit bounds what a delegated child books or moves into a month', async ({ agency }) => {
  const { parent, child, book } = await scene(agency, { credits: 400, delegated: true });
  await parent.api.updateChild({ id: child.id, monthlyLimit: 100 });
  const first = await book();
  expect(await race(book(tuesday(1)), book(tuesday(2)))).toEqual(['ok', 'over_limit']);
  expect(await child.api.getAllowance()).toMatchObject({ monthlyLimit: 100, usedThisMonth: 80 });
  expect((await child.api.getWallet()).available).toBe(20);
  expect(await child.api.quoteBooking({ ...first, start: tuesday(3), durationMin: 30 })).toMatchObject({
    available: 20,
    balanceAfter: 0,
    refusal: null,
  });

  const inMarch = await book(tuesday(4));
  await refused(child.api.moveBooking({ id: inMarch.id, start: tuesday(3) }), 409, 'over_limit');
  await child.api.moveBooking({ id: first.id, start: tuesday(0, '18:00') });
  await child.api.cancelBooking({ id: first.id });
  await child.api.moveBooking({ id: inMarch.id, start: tuesday(3) });
});

test('a child with no email is added, shared with the other parent and later given a login, history kept', async ({
  agency,
}) => {
  const [parent, other, tutor] = await Promise.all([agency.parent({ credits: 40 }), agency.parent(), agency.tutor()]);
  const anya = await parent.api.addChild({ name: 'Anya', level: 'KS2' });
  const { id } = anya;
  await agency.book(parent, { tutor, student: anya, start: tuesday() });
  await refused(parent.api.updateChild({ id, delegated: true }), 409, 'no_login');
  await refused(parent.api.unlinkChild({ id }), 409, 'last_parent');
  expect((await parent.api.updateChild({ id, level: 'KS3' })).level).toBe('KS3');

  await other.api.linkChild(await parent.api.inviteParent({ id }));
  await refused(parent.api.deleteChild({ id, password: parent.password }), 403);
  const login = { email: 'anya@example.com', password: 'her own password' };
  await refused(other.api.giveChildLogin({ id, ...login, email: parent.email }), 409, 'account_exists');
  expect(await race(other.api.giveChildLogin({ id, ...login }), parent.api.giveChildLogin({ id, ...login }))).toEqual([
    'has_login',
    'ok',
  ]);
  await refused(parent.api.updateChild({ id, name: 'Annie' }), 403);

  const { token } = await agency.visitor.signIn(login);
  expect(await comingStarts({ api: apiClient(agency.url, token) })).toEqual([tuesday()]);
});

test('two parents cannot both leave a child who has no login', async ({ agency }) => {
  const [parent, other] = await Promise.all([agency.parent(), agency.parent()]);
  const { id } = await parent.api.addChild({ name: 'Anya', level: 'KS2' });
  await other.api.linkChild(await parent.api.inviteParent({ id }));
  expect(await race(parent.api.unlinkChild({ id }), other.api.unlinkChild({ id }))).toEqual(['last_parent', 'ok']);
});

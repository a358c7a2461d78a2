import { expect } from 'vitest';
import { apiClient } from '../../dev/client';
import { test } from '../support/agency';
import { refused } from './helpers';

const priya = { email: 'priya@example.com', password: 'a long password', name: 'Priya', role: 'parent' } as const;
const signInAgain = async (agency, { email, password }) =>
  apiClient(agency.url, (await agency.visitor.signIn({ email, password })).token);

async function emailedCode(agency, user) {
  await agency.visitor.requestResetCode({ email: user.email });
  await agency.runJobs();
  return agency
    .mailTo(user)
    .at(-1)
    .text.match(/\b\d{6}\b/)[0];
}

test('a new parent has no credits, no ledger lines and email turned off', async ({ agency }) => {
  const { api } = await agency.parent();
  expect(await api.getMe()).toMatchObject({
    role: 'parent',
    emailNotes: false,
    emailNotices: false,
    emailAsked: false,
  });
  expect(await api.getWallet()).toEqual({ available: 0, held: 0 });
  expect(await api.listLedger()).toEqual({ items: [], next: null });
});

test('an address matches whatever its case and outer spaces, and a name may be one character of any script', async ({
  agency,
}) => {
  await agency.visitor.signUp({ ...priya, name: '李' });
  await refused(agency.visitor.signUp({ ...priya, email: ' PRIYA@Example.com ' }), 409, 'account_exists');
  const { user } = await agency.visitor.signIn({ email: 'Priya@EXAMPLE.com ', password: priya.password });
  expect(user.name).toBe('李');
});

test('a wrong password and an unknown address get the same answer', async ({ agency }) => {
  await agency.visitor.signUp(priya);
  await refused(agency.visitor.signIn({ ...priya, password: 'not the password' }), 401, 'wrong_sign_in');
  await refused(agency.visitor.signIn({ ...priya, email: 'nobody@example.com' }), 401, 'wrong_sign_in');
});

test('bad input is refused field by field, and nobody signs up as an administrator', async ({ agency }) => {
  const refusal = await agency.visitor
    .signUp({ email: 'priya', password: 'short', name: ' ', role: 'administrator' })
    .catch((error) => error);
  expect(refusal.status).toBe(400);
  expect(Object.keys(refusal.fields)).toEqual(['email', 'password', 'name', 'role']);
});

test('no part of a password is ignored', async ({ agency }) => {
  await refused(agency.visitor.signUp({ ...priya, password: 'é'.repeat(37) }), 400);
  await agency.visitor.signUp({ ...priya, password: 'x'.repeat(72) });
  await refused(agency.visitor.signIn({ ...priya, password: 'x'.repeat(73) }), 401);
});

test('a sign-up repeated under its key signs in to the account that it made', async ({ agency }) => {
  const first = await agency.visitor.signUp(priya, 'key');
  expect((await agency.visitor.signUp(priya, 'key')).user.id).toBe(first.user.id);
  await refused(agency.visitor.signUp({ ...priya, password: 'someone guessing' }, 'key'), 401);
});

test('a session lasts until 90 days after its last use', async ({ agency }) => {
  const { api } = await agency.parent();
  for (const day of ['2027-05-01', '2027-07-29']) {
    agency.clock.set(day);
    await api.getMe();
  }
  agency.clock.set('2027-10-28');
  await refused(api.getMe(), 401);
});

test('signing out ends that session alone', async ({ agency }) => {
  const parent = await agency.parent();
  const tablet = await signInAgain(agency, parent);
  await parent.api.signOut();
  await refused(parent.api.getMe(), 401);
  expect((await tablet.getMe()).id).toBe(parent.id);
});

test('a new password ends the other sessions, and its lost reply can be asked for again', async ({ agency }) => {
  const parent = await agency.parent();
  const tablet = await signInAgain(agency, parent);
  const change = { password: parent.password, newPassword: 'something better' };
  await refused(parent.api.changePassword({ ...change, password: 'wrong' }), 403, 'wrong_password');
  await parent.api.changePassword(change, 'key');
  await parent.api.changePassword(change, 'key');

  await refused(tablet.getMe(), 401);
  await refused(signInAgain(agency, parent), 401);
  await signInAgain(agency, { ...parent, password: change.newPassword });
});

test('a new address gets no email until it has been agreed to', async ({ agency }) => {
  const [{ api, password }, other] = await Promise.all([agency.parent(), agency.parent()]);
  expect(await api.updateMe({ emailNotes: true, emailNotices: true })).toMatchObject({ emailAsked: true });
  await refused(api.changeEmail({ email: other.email, password }), 409, 'account_exists');
  expect(await api.changeEmail({ email: 'New@example.com', password })).toMatchObject({
    email: 'new@example.com',
    emailNotes: false,
    emailNotices: false,
    emailAsked: false,
  });
});

test('an emailed code resets the password once and ends every session', async ({ agency }) => {
  const parent = await agency.parent();
  const reset = { email: parent.email, code: await emailedCode(agency, parent), password: 'remembered now' };
  expect((await agency.visitor.resetPassword(reset)).user.id).toBe(parent.id);
  await refused(parent.api.getMe(), 401);
  await refused(agency.visitor.resetPassword(reset), 400);
  await signInAgain(agency, reset);
});

test('a reset code expires after 30 minutes, and an unknown address is sent nothing', async ({ agency }) => {
  const parent = await agency.parent();
  await agency.visitor.requestResetCode({ email: 'nobody@example.com' });
  const code = await emailedCode(agency, parent);
  expect(agency.mailbox.received).toHaveLength(1);
  agency.clock.set('2027-02-01T09:30:00Z');
  await refused(agency.visitor.resetPassword({ email: parent.email, code, password: 'remembered now' }), 400);
});

test("a student's level comes from the agency's list", async ({ agency }) => {
  const { api } = await agency.student();
  expect(await api.updateMe({ level: 'GCSE', name: 'Maya R' })).toMatchObject({
    level: 'GCSE',
    name: 'Maya R',
    schedulingMode: 'self',
  });
  await refused(api.updateMe({ level: 'Wizard', name: 'Lost' }), 400);
  expect((await api.updateMe({})).name).toBe('Maya R');
});

import { expect } from 'vitest';
import { test } from '../../support/agency';
import { codesOf, outcomeOf } from '../support/outcome';
import { tally, times } from '../support/size';
import { collide } from './collide';

test('a session that a password reset ends cannot set a password after it', async ({ agency }) => {
  const { api, email, password } = await agency.parent();
  await agency.visitor.requestResetCode({ email });
  await agency.runJobs();
  const [code] = agency.mailTo({ email })[0].text.match(/\d{6}/);

  const [reset] = await collide(agency, [
    () => agency.visitor.resetPassword({ email, code, password: 'the owner’s own' }),
    () => api.changePassword({ password, newPassword: 'a borrowed phone' }),
  ]);

  // Changing the password spends the code, so the reset fails if it came second.
  const holding = reset === 'ok' ? 'the owner’s own' : 'a borrowed phone';
  expect(await outcomeOf(agency.visitor.signIn({ email, password: holding }))).toMatchObject({ code: 'ok' });
});

test('of two sign-ups with one address, one gets the account', async ({ agency }) => {
  const signUps = ['Ana@example.com', 'ana@example.com '].map((email) => () => agency.parent({ email }));

  expect(tally(await collide(agency, signUps))).toEqual({ ok: 1, account_exists: 1 });
});

test('two users who ask for each other’s address are both refused', async ({ agency }) => {
  const users = await Promise.all(times(2, () => agency.parent()));
  const swaps = users.map((user, index) => () => user.api.changeEmail({ ...user, email: users[1 - index].email }));

  expect(await collide(agency, swaps)).toEqual(['account_exists', 'account_exists']);
});

test('more passwords to hash and check than there are connections all get their turn', async ({ agency }) => {
  const parent = await agency.parent();
  const children = await Promise.all(times(10, () => parent.api.addChild({ name: 'Kit', level: 'KS2' })));
  const { email, password } = parent;

  const requests = [
    ...times(6, () => agency.visitor.signIn({ email, password })),
    ...children.map(({ id }) => parent.api.giveChildLogin({ id, email: `${id}@example.com`, password })),
  ];

  expect(tally(await codesOf(requests))).toEqual({ ok: 16 });
});

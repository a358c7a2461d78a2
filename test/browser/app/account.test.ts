import { expect } from 'vitest';
import { eventually, test } from '../support/test';

test('a failed sign-in and a taken address say so, and keep what was typed', async ({ agency, phoneOf }) => {
  const { email } = await agency.parent();
  const phone = await phoneOf();
  await phone.tap('Sign in');
  await phone.fill({ Email: email, Password: 'not the password' });
  await phone.tap('Sign in');
  expect(await phone.page.getByRole('alert').innerText()).toMatch(/password/i);

  await phone.tap('Back');
  await phone.tap('Create account');
  await phone.fill({ Name: 'Priya', Email: email, Password: 'a long password' });
  await phone.tap('Create account');
  expect(await phone.page.getByRole('alert').innerText()).toMatch(/already/);
  expect(await phone.find('textbox', 'Password').inputValue()).toBe('a long password');
});

test('a forgotten password is reset by an emailed code', async ({ agency, phoneOf }) => {
  const parent = await agency.parent();
  const phone = await phoneOf();
  await phone.tap('Sign in');
  await phone.fill({ Email: parent.email });
  await phone.tap('Forgot your password?');
  await phone.on('Reset password');
  await phone.tap('Email me a code');
  await eventually(() => agency.mailTo(parent)).toHaveLength(1);
  await phone.fill({ Code: agency.mailTo(parent)[0].text.match(/\b\d{6}\b/)[0], 'New password': 'a new password' });
  await phone.tap('Set password');
  await phone.on('Hello, Priya');
});

test('Home asks once about email; name, password and address change; the account is deleted', async ({
  agency,
  phoneOf,
}) => {
  const parent = await agency.parent({ credits: 50 });
  const phone = await phoneOf(parent);
  await phone.sees(parent.email);
  await phone.tap('Yes, email me');
  await phone.seesNo('Yes, email me');
  expect(await parent.api.getMe()).toMatchObject({ emailNotes: true, emailNotices: true });

  const login = { email: 'new@example.com', password: 'a new password' };
  await phone.tap('Settings');
  for (const [row, fields] of [
    [/Edit$/, { Name: 'Pri Raman' }],
    ['Change password', { 'Current password': parent.password, 'New password': login.password }],
    [/^Change email/, { 'New email': login.email, 'Your password': login.password }],
  ]) {
    await phone.tap(row);
    await phone.fill(fields);
    await phone.tap('Save');
    await phone.seesNo('Save');
  }
  await phone.tap('Sign out');
  await phone.signIn(login);
  await phone.on('Hello, Pri');

  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.sees(/^You would lose 50 credits/);
  await phone.fill({ 'Your password': login.password });
  await phone.tap('Delete my account');
  await phone.on('Chalkhour');
  await expect(agency.visitor.signIn(login)).rejects.toMatchObject({ status: 401 });
});

test('an email’s link opens its lesson or the inbox, after signing in if need be', async ({ agency, phoneOf }) => {
  const student = await agency.student({ credits: 40 });
  const { id } = await agency.book(student, { tutor: await agency.tutor(), start: '2027-02-03T17:00:00Z' });
  const phone = await phoneOf();
  await phone.page.goto(`/app/lesson/${id}`);
  await phone.signIn(student);
  await phone.sees('GCSE Maths', 'Wednesday 3 February');
  await phone.tap('Back');
  await phone.on('Hello, Maya');

  await phone.page.goto('/app/inbox');
  await phone.on('Inbox');
  await eventually(() => phone.page.title()).toBe('Inbox · Chalkhour');
});

test('a link that was cut short says so, and leads home', async ({ agency, phoneOf }) => {
  const phone = await phoneOf(await agency.parent());
  for (const path of [
    'lesson/1234',
    'confirm?start=20',
    'tutor/x?start=20&day=x&durationMin=',
    'weekly/x?from=1&start=2',
  ]) {
    await phone.page.goto(`/app/${path}`);
    await phone.sees('This can’t be shown');
  }
  await phone.tap('Back');
  await phone.on('Hello, Priya');
  expect(phone.complaints).toEqual([]);
});

test('the calendar feed is turned on, and off again', async ({ agency, phoneOf }) => {
  const student = await agency.student({ credits: 40 });
  await agency.book(student, { tutor: await agency.tutor(), start: '2027-02-03T17:00:00Z' });
  const phone = await phoneOf(student);
  await phone.tap('Settings');
  await phone.tap(/^Calendar feed/);
  await phone.tap('Turn on feed');
  const url = await phone.text(new RegExp(`^${agency.url}`)).innerText();
  expect(await (await fetch(url)).text()).toContain('DTSTART:20270203T170000Z');

  await phone.tap('Turn off feed');
  await phone.on('Turn off feed?');
  await phone.tap('Turn off feed');
  await phone.sees('Turn on feed');
  expect((await fetch(url)).status).toBe(404);
});

import { describe, expect } from 'vitest';
import { to } from '../../server/src/office/links';
import { creditsOf, test, topUp } from '../support/office';

const latestNotice = async ({ api }) => (await api.listNotices()).items[0];

/** A family with a lesson on Wednesday 3 February. */
async function bookedLesson(agency) {
  const [tutor, { parent, child }] = await Promise.all([agency.tutor(), agency.family()]);
  const lesson = await agency.book(parent, { tutor, student: child, start: '2027-02-03T16:00:00Z' });
  return { tutor, parent, child, lesson, page: to.lesson(lesson.id) };
}

async function comeBackOn(date, agency, admin) {
  agency.clock.set(`${date}T18:00:00Z`);
  await admin.signIn();
}

test('a person is found by any of their names, their email or a reference', async ({ agency, admin }) => {
  const ana = await agency.parent({ name: 'Ána García O’Neill-Smith', email: 'garden@example.com' });
  await agency.parent({ name: 'Bob Stone' });
  const { paymentRef } = await topUp(ana);
  const search = (q) => admin.read(`${to.people}?${new URLSearchParams({ q })}`);
  for (const q of [
    'ana',
    'ANA  GAR',
    "garcia o'neill",
    'smi',
    'Garden@',
    paymentRef.toLowerCase().replace(/.{4}/, '$&-'),
  ]) {
    expect(await search(q)).toContain(ana.name);
    expect(await search(q)).not.toContain('Bob');
  }
  expect(await search('%')).toContain('Nobody matches');
});

test('a long list pages through everyone once', async ({ agency, admin }) => {
  await agency.sql(`insert into users (role, name, email, timezone, created_at)
    select 'parent', 'Namesake ' || n % 3, n || '@example.com', 'UTC', now() from generate_series(1, 45) n`);
  const seen = [];
  for (let next = to.people; next;) {
    const { html, text } = await admin.send(next);
    seen.push(...text.match(/\d+@example/g));
    next = /href="([^"]+)">Next page/.exec(html)?.[1];
  }
  expect([seen.length, new Set(seen).size]).toEqual([45, 45]);
});

describe('a tutor', () => {
  test('is declined with a reason, or approved and then listed', async ({ agency, admin }) => {
    const [tutor, parent] = [await agency.tutor({ approved: false }), await agency.parent()];
    expect(await admin.read(to.today)).toContain('1 tutor to approve');
    await admin.submit(to.person(tutor.id, 'decline'), { reason: 'Send us your certificate.' });
    expect(await latestNotice(tutor)).toMatchObject({ body: 'Send us your certificate.' });
    expect((await parent.api.searchTutors({})).items).toEqual([]);
    await admin.submit(to.person(tutor.id, 'approve'));
    expect((await parent.api.searchTutors({})).items).toMatchObject([{ id: tutor.id }]);
  });

  test('is suspended after the lessons that it touches have been shown', async ({ agency, admin }) => {
    const { tutor, parent } = await bookedLesson(agency);
    expect(await admin.read(to.person(tutor.id, 'suspension'))).toMatch(
      /Credits to release 40 .*3 Feb 2027, 16:00 60 min Maya/,
    );
    await admin.submit(to.person(tutor.id, 'suspension/suspend'), { reason: 'Checks have lapsed.' });
    expect(await parent.api.getWallet()).toEqual({ available: 120, held: 0 });
    expect(await admin.read(`${to.tutors}?show=suspended`)).toContain('Tom Okafor');
  });
});

describe('a lesson', () => {
  test('left unmarked for a week is shown, and settled', async ({ agency, admin }) => {
    const { parent, page } = await bookedLesson(agency);
    const settle = { status: 'no_show', reason: 'The tutor phoned.' };
    expect((await admin.post(`${page}/settle`, settle)).status).toBe(409);
    await comeBackOn('2027-02-09', agency, admin);
    expect(await admin.read(to.unmarked)).toContain('No lesson is left unmarked');
    await comeBackOn('2027-02-10', agency, admin);
    expect(await admin.read(to.unmarked)).toContain('Maya Tom Okafor Not marked');
    await admin.submit(`${page}/settle`, settle);
    expect(await parent.api.getWallet()).toEqual({ available: 80, held: 0 });
  });

  test.for([
    ['refund', 'refunded', 120],
    ['uphold', 'declined', 80],
  ])(
    'that is reported gets one answer, which the family hears: %s',
    async ([answer, status, left], { agency, admin }) => {
      const { tutor, parent, lesson, page } = await bookedLesson(agency);
      await comeBackOn('2027-02-03', agency, admin);
      await tutor.api.markBooking({ id: lesson.id, status: 'held' });
      await parent.api.reportProblem({ id: lesson.id, text: 'The tutor never came.' });
      expect(await admin.read(to.problems)).toContain('The tutor never came.');

      await admin.submit(`${page}/${answer}`, { reason: 'We asked the tutor.' });
      expect((await admin.post(`${page}/${answer}`, { reason: 'Again' })).status).toBe(409);
      expect((await parent.api.getBooking(lesson)).report).toEqual({ status, outcome: 'We asked the tutor.' });
      expect((await latestNotice(parent)).body).toContain('We asked the tutor.');
      expect(await creditsOf(parent)).toBe(left);
      expect(await admin.read(`${to.problems}?show=answered`)).toContain('The tutor never came.');
    },
  );
});

test('an adjustment that is refused keeps what was typed, and one that is made stays in the audit log', async ({
  agency,
  admin,
}) => {
  const parent = await agency.parent({ credits: 30 });
  const remove = (credits) =>
    admin.post(to.person(parent.id, 'adjust'), { direction: 'remove', credits, reason: 'Paid back in cash' });
  for (const [credits, error] of [
    ['31', 'That is more than the 30 credits available'],
    ['2.5', 'Enter a whole number'],
  ]) {
    const { status, html } = await remove(credits);
    expect(status).toBe(400);
    for (const kept of [
      'fold" open',
      'value="remove" checked',
      `value="${credits}"`,
      `class="error">${error}`,
      'Paid back in cash</textarea>',
    ])
      expect(html).toContain(kept);
  }
  await remove('30');
  expect(await admin.read(to.person(parent.id, 'ledger'))).toMatch(/Adjustment Paid back in cash .* −30/);

  await parent.api.deleteAccount({ password: parent.password });
  expect(await admin.read(to.audit)).toContain('Removed 30 credits Former parent Paid back in cash Olivia Hart');
  await expect(agency.sql('delete from audit_log')).rejects.toThrow('never changed or deleted');
});

test("a student's own credits move to their parent, and to nobody else", async ({ agency, admin }) => {
  const [parent, stranger, child] = [
    await agency.parent(),
    await agency.parent(),
    await agency.student({ credits: 70 }),
  ];
  await agency.link(parent, child);
  const move = async ({ id }) =>
    (await admin.post(to.person(child.id, 'move'), { parentId: id, credits: 70, reason: 'Now linked' })).status;
  expect([await move(stranger), await move(parent), await move(parent)]).toEqual([404, 303, 400]);
  expect([await creditsOf(parent), (await child.api.getAllowance()).ownCredits]).toEqual([70, 0]);
});

test("removing a parent's link says what it undoes, then undoes it", async ({ agency, admin }) => {
  const { parent, child } = await bookedLesson(agency);
  const link = to.person(child.id, `parents/${parent.id}`);
  expect(await admin.read(link)).toContain('Lessons to cancel 1 Credits to release 40');
  expect(await admin.submit(`${link}/remove`, { reason: 'Linked by mistake' })).toContain('No parent is linked');
  expect([(await parent.api.listChildren()).items, await creditsOf(parent)]).toEqual([[], 120]);
});

test('messages open only for a while, and only after a reason has been logged', async ({ agency, admin }) => {
  const { tutor, parent, child, lesson } = await bookedLesson(agency);
  await parent.api.sendMessage({ id: lesson.threadId, text: 'Maya has a cold.' });
  const thread = to.thread(lesson.threadId);
  expect(await admin.read(to.person(tutor.id, 'messages'))).toContain('Maya and Tom Okafor');
  expect(await admin.read(thread)).not.toContain('has a cold');
  expect(await admin.submit(`${thread}/open`, { reason: 'A complaint' })).toContain('Maya has a cold.');
  expect(await admin.read(to.person(child.id, 'audit'))).toContain('Opened a message thread A complaint Olivia Hart');
  agency.clock.set('2027-02-01T09:30:00Z');
  expect(await admin.read(thread)).not.toContain('has a cold');
});

test('mail that keeps failing is shown, and can be tried again or discarded', async ({ agency, admin }) => {
  const [kept, dropped] = [await agency.parent(), await agency.parent()];
  agency.mailbox.mood = 'refusing';
  for (const { email } of [kept, dropped]) await agency.visitor.requestResetCode({ email });
  await agency.runJobs();
  await agency.runJobs();
  expect(await admin.read(to.mail)).toContain(`${kept.email} Password reset code`);

  agency.mailbox.mood = 'accepting';
  const [first, second] = await agency.sql(
    `select id from graphile_worker.jobs where task_identifier like 'mail%' order by id`,
  );
  await admin.submit(`${to.mail}/discard`, { job: second.id });
  await admin.submit(`${to.mail}/retry`, { job: first.id });
  await expect.poll(() => admin.read(to.mail), { timeout: 20_000 }).toContain('No email is stuck');
  expect(agency.mailbox.received).toMatchObject([{ to: kept.email }]);
});

import { testPassword } from '../../dev/logins';
import { seedAdministrator } from '../../dev/seed/office';
import { to } from '../../server/src/office/links';
import { isAction, pathOf } from '../../server/src/office/routes';
import { officeRoutes } from '../../server/src/office/table';
import type { Agency } from '../support/agency';
import { payLateByCard, signedInTo, statementOf, topUp, transfersOf } from '../support/office';

export const pageRoutes = officeRoutes.filter((route) => !isAction(route)).map(pathOf);
export const formRoutes = officeRoutes.filter(isAction).map(pathOf);

/**
 * An agency in mid-February with something of every kind for its back office to do. `words` goes wherever a user can
 * type. It gives the addresses at which each page can be seen, and a request that each form accepts, by route.
 */
export async function busyOffice(agency: Agency, words: string) {
  await seedAdministrator(agency);
  const [tutor, leaver, applicant, unsuited] = await Promise.all(
    [true, true, false, false].map((approved) =>
      agency.tutor({ name: words, bio: words, approved, locations: ['online', words] }),
    ),
  );
  const parent = await agency.parent({ name: words, credits: 1000 });
  const child = await agency.student({ name: words, credits: 30 });
  const stepParent = await agency.parent({ name: words });
  await agency.link(parent, child);
  await agency.link(stepParent, child);

  const book = (day: string, by = tutor) =>
    agency.book(parent, { tutor: by, student: child, location: words, start: `2027-02-${day}T16:00:00Z` });
  const [refundable, disputed, unmarked] = [await book('02'), await book('03'), await book('04')];
  await book('20', leaver);
  agency.clock.set('2027-02-12T09:00:00Z');
  agency.mailbox.mood = 'refusing';
  await parent.api.updateMe({ emailNotes: true });
  for (const { id } of [refundable, disputed]) {
    await tutor.api.markBooking({ id, status: 'held' });
    await tutor.api.saveNote({ id, text: words, homework: words });
    await parent.api.reportProblem({ id, text: words });
  }
  await parent.api.sendMessage({ id: disputed.threadId, text: words });
  const paidLate = await payLateByCard(agency, parent);
  await agency.runJobs();
  await agency.runJobs();
  const stuck = await agency.sql(`select id from graphile_worker.jobs where task_identifier = 'mail_note'`);

  const admin = await signedInTo(agency);
  const [paid, underpaid, unquoted, awaited, onDraft] = await Promise.all([1, 2, 3, 4, 5].map(() => topUp(parent)));
  const on = (text: string, amount: string) => [text, amount, '2027-02-12'];
  const lines = [on(paid.paymentRef, '100'), on(`${words} ${underpaid.paymentRef}`, '90'), on(words, '100')];
  const others = ['Interest', 'Grant', 'Hall deposit'].map((text) => on(text, '12.50'));
  const imported = await admin.upload(statementOf(...lines, ...others, on(words, 'n/a')), `${words}.csv`);
  await admin.submit(`${imported}/import`);
  const [matched, short, bare, interest, grant, deposit] = (await transfersOf(agency)).map(({ id }) => id);
  await admin.submit(`${to.transfer(deposit)}/set-aside`, { reason: words });
  await admin.import('Date,Payee,Amount\n2027-02-12,Gross interest,12.50');
  const reworded = (await transfersOf(agency)).at(-1).id;
  const draft = await admin.upload(
    statementOf(...lines, on(onDraft.paymentRef, '100'), on(words, '55'), on('Rent', '-400')),
  );
  const ambiguous = await admin.upload(`Date,"${words.replaceAll('"', '""')}",Amount\n03/02/2027,Lessons,1.200`);
  const unlabelled = await admin.upload('2027-02-03,Lessons,100.00,600.00');
  const { id: packageId } = (await parent.api.listPackages()).items[0];

  const tabs = (tab: string, ...people: { id: string }[]) => ({
    [to.person(':id', tab)]: people.map(({ id }) => to.person(id, tab)),
  });
  const showing = (path: string, ...queries: string[]) => ({
    [path]: [path, ...queries.map((query) => `${path}?${query}`)],
  });
  const search = `q=${encodeURIComponent(words.slice(0, 12))}`;
  const link = to.person(child.id, `parents/${stepParent.id}`);
  const pages: Record<string, string[]> = Object.assign(
    {
      [to.person(':id', 'parents/:parentId')]: [link],
      [to.thread(':id')]: [to.thread(disputed.threadId)],
      [to.lesson(':id')]: [disputed, unmarked].map(({ id }) => to.lesson(id)),
      [to.transfer(':id')]: [
        ...[short, bare, matched, deposit, reworded].map(to.transfer),
        `${to.transfer(bare)}?${search}`,
        `${to.transfer(bare)}?family=${parent.id}`,
      ],
      [to.purchase(':id')]: [awaited, paid, underpaid, paidLate].map(({ id }) => to.purchase(id)),
      [to.statement(':id')]: [draft, ambiguous, unlabelled, imported],
      [to.package(':id')]: [to.package(packageId)],
    },
    ...[
      to.today,
      to.unmarked,
      to.statements,
      to.packages,
      to.package('new'),
      to.agency,
      to.lists,
      to.reports,
      to.mail,
      to.audit,
      to.account,
    ].map((path) => showing(path)),
    ...['sales', 'ledger', 'payroll'].map((name) => showing(to.report(name), 'month=2027-02')),
    showing(to.tutors, 'show=approved'),
    showing(to.people, 'role=student', search),
    showing(to.problems, 'show=answered'),
    showing(to.transfers, 'show=credited'),
    showing(to.purchases, 'show=all', `q=${paid.paymentRef}`),
    tabs('', parent, child, tutor, applicant),
    tabs('suspension', leaver),
    ...['lessons', 'ledger', 'purchases', 'messages', 'audit'].map((tab) => tabs(tab, parent)),
  );

  const reason = words;
  const offer = {
    name: words,
    price: '55',
    baseCredits: 50,
    bonusCredits: 10,
    firstDay: '2027-03-01',
    lastDay: '2027-03-31',
  };
  const requests: [string, Record<string, unknown>?][] = [
    [to.person(applicant.id, 'approve')],
    [to.person(unsuited.id, 'decline'), { reason }],
    [to.person(leaver.id, 'suspension/suspend'), { reason }],
    [to.person(parent.id, 'adjust'), { direction: 'add', credits: 5, reason }],
    [to.person(child.id, 'move'), { parentId: parent.id, credits: 10, reason }],
    [`${link}/remove`, { reason }],
    [`${to.thread(disputed.threadId)}/open`, { reason }],
    [`${to.lesson(unmarked.id)}/settle`, { status: 'held', reason }],
    [`${to.lesson(refundable.id)}/refund`, { reason }],
    [`${to.lesson(disputed.id)}/uphold`, { reason }],
    [`${to.transfer(bare)}/pay`, { purchaseId: unquoted.id }],
    [`${to.transfer(short)}/credit`, { payerId: parent.id, baseCredits: 90, bonusCredits: 0, reason }],
    [`${to.transfer(interest)}/set-aside`, { reason }],
    [`${to.transfers}/set-aside`, { ids: grant, reason }],
    [`${to.transfer(deposit)}/bring-back`],
    [`${to.purchase(awaited.id)}/confirm`, { reason }],
    [`${to.purchase(paidLate.id)}/returned`, { reason }],
    [`${to.statements}/upload`, { file: new File([statementOf(words)], 'march.csv') }],
    [`${draft}/import`, { date: 0, text: 1, amount: 2 }],
    [`${ambiguous}/discard`],
    [`${to.package('new')}/save`, offer],
    [`${to.package(packageId)}/save`, offer],
    [`${to.package(packageId)}/end`],
    [
      `${to.agency}/save`,
      { name: words, contact: words, bankDetails: words, currency: 'GBP', timezone: 'Europe/London' },
    ],
    [`${to.lists}/save`, { subjects: words, levels: words }],
    [`${to.mail}/retry`, { job: stuck[0].id }],
    [`${to.mail}/discard`, { job: stuck[1].id }],
    [`${to.account}/password`, { password: testPassword, newPassword: testPassword }],
    [`${to.account}/sign-out`],
  ];
  const routeOf = (path: string) => path.replace(/[\da-f-]{36}/, ':id').replace(/[\da-f-]{36}/, ':parentId');
  const forms = Object.fromEntries(requests.map(([path, fields = {}]) => [routeOf(path), { path, fields }]));
  return { admin, parent, pages, forms };
}

import type { Booking } from '@chalkhour/contract';
import { only } from '../../server/src/platform/database';
import { hoursAfter, mondayOf } from '../../server/src/platform/time';
import { wallClock } from '../../server/src/platform/zones';
import { logins } from '../logins';
import type { DevServer } from '../server/devServer';
import { storiesOn, type Actor } from '../stories';
import { notes, tutors } from './cast';
import { seedOffice } from './office';

const WEEKS_OF_HISTORY = 20;
const london = wallClock('Europe/London');

async function keepInCredit({ api }: Actor, atLeast: number) {
  const termPack = only((await api.listPackages()).items.slice(-1));
  while ((await api.getWallet()).available < atLeast)
    await api.createPurchase({ packageId: termPack.id, method: 'card', cardToken: 'tok_ok' });
}

async function writeUp({ api }: Actor, { id, subject }: Booking, week: number) {
  const absent = week === 11 && subject === 'Chemistry';
  await api.markBooking({ id, status: absent ? 'no_show' : 'held' });
  const choices = notes[subject] ?? [];
  const note = choices[week % choices.length];
  if (note && !absent) await api.saveNote({ id, ...note });
}

async function clearInbox({ api }: Actor) {
  const [latest] = (await api.listNotices()).items;
  if (latest) await api.readNotices({ noticeId: latest.id, andEarlier: true });
}

/** Lives through the last few months, a week at a time, by the same requests that the app makes. */
export async function seedPeople(server: DevServer, today = new Date()) {
  const story = storiesOn(server);
  const firstMonday = mondayOf(london.dayAt(today)) - 7 * WEEKS_OF_HISTORY;
  const at = (week: number, weekday: number, hour: number) =>
    london.instantAt(firstMonday + 7 * week + weekday - 1, hour * 60).toISOString();
  server.clock.set(at(-1, 7, 18));

  const { tom: tomDetails, ravi: raviDetails, ines: inesDetails, grace: graceDetails, ...others } = tutors;
  const [tom, ravi, ines, grace] = await Promise.all([
    story.tutor(tomDetails),
    story.tutor(raviDetails),
    story.tutor(inesDetails),
    story.tutor(graceDetails),
  ]);
  await Promise.all(Object.values(others).map((details) => story.tutor(details)));

  const priya = await story.parent({ name: 'Priya Raman', email: logins.parent.email });
  const maya = await story.student({ name: 'Maya', email: logins.managedChild.email });
  const leo = await story.student({ name: 'Leo', email: logins.delegatedChild.email });
  const jonah = await story.student({ name: 'Jonah Brandt', email: logins.adultStudent.email });
  const { parent: elena, child: sofia } = await story.family({ name: 'Elena Petrova', childName: 'Sofia', credits: 0 });
  for (const [student, level] of [
    [maya, 'GCSE'],
    [sofia, 'GCSE'],
    [leo, 'A level'],
    [jonah, 'A level'],
  ] as const)
    await student.api.updateMe({ level });
  await story.link(priya, maya);
  await story.link(priya, leo);
  await priya.api.updateChild({ id: leo.id, delegated: true, monthlyLimit: 300 });
  const anya = await priya.api.addChild({ name: 'Anya', level: 'KS2' });

  const payers = [priya, elena, jonah];
  for (const payer of payers) await keepInCredit(payer, 480);
  const repeatWeekly = true;
  const mayasMaths = await story.book(priya, { repeatWeekly, tutor: tom, student: maya, start: at(0, 2, 17) });
  await story.book(priya, {
    repeatWeekly,
    tutor: ines,
    student: anya,
    start: at(0, 6, 10),
    subject: 'Piano',
    level: 'KS2',
    durationMin: 45,
    location: 'Elm Hall',
  });
  await story.book(leo, { repeatWeekly, tutor: ravi, start: at(0, 4, 18), subject: 'Chemistry', level: 'A level' });
  await story.book(elena, {
    repeatWeekly,
    tutor: tom,
    student: sofia,
    start: at(0, 4, 16),
    location: 'Central Library',
  });
  await story.book(jonah, {
    repeatWeekly,
    tutor: tom,
    start: at(0, 1, 18),
    subject: 'Physics',
    level: 'A level',
    durationMin: 90,
  });
  await story.book(elena, { repeatWeekly, tutor: tom, student: sofia, start: at(0, 6, 11), subject: 'Physics' });

  // The last three days are left unmarked, so that a tutor's Home has something to finish.
  const markedUntil = hoursAfter(today, -72);

  async function catchUp(week: number, until = markedUntil) {
    server.clock.set(until < markedUntil ? until : markedUntil);
    const given: { tutor: Actor; lesson: Booking }[] = [];
    for (const tutor of [tom, ravi, ines, grace]) {
      for (const lesson of (await tutor.api.listBookings({ when: 'unfinished' })).items) given.push({ tutor, lesson });
    }
    for (const { tutor, lesson } of given.sort((a, b) => a.lesson.start.localeCompare(b.lesson.start))) {
      server.clock.set(hoursAfter(new Date(lesson.start), 2));
      await writeUp(tutor, lesson, week);
    }
  }

  for (let week = 0; week < WEEKS_OF_HISTORY; week++) {
    const sundayEvening = new Date(at(week, 7, 19));
    await catchUp(week, sundayEvening);
    server.clock.set(sundayEvening);
    for (const payer of payers) await keepInCredit(payer, 300);
    await story.runJobs();
    if (week % 3 === 1)
      await story.book(priya, { tutor: grace, student: maya, start: at(week + 1, 5, 17), subject: 'English' });
    await Promise.all([...payers, maya, leo, sofia, tom].map(clearInbox));
  }

  await catchUp(WEEKS_OF_HISTORY);
  server.clock.set(hoursAfter(today, -5));
  await priya.api.sendMessage({
    id: mayasMaths.threadId,
    text: 'Maya has her mock in three weeks. Could you spend some time on graphs?',
  });
  server.clock.set(hoursAfter(today, -3));
  await tom.api.sendMessage({
    id: mayasMaths.threadId,
    text: 'Of course. Ask her to bring the last school paper and we will start from that.',
  });
  await seedOffice(server, { priya, elena, jonah });
  server.clock.set(today);
  await story.runJobs();
  for (const { api } of [priya, tom]) await api.updateMe({ emailNotes: true, emailNotices: true });
}

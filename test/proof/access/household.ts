import { afterAll, beforeAll } from 'vitest';
import { startAgency } from '../../support/agency';
import { earlyWait } from '../races/scene';
import { takeSnapshot } from '../support/snapshot';

async function settleIn(agency) {
  const [tutor, { parent, child }, coParent, sibling, strangerParent, strangerStudent, strangerTutor] =
    await Promise.all([
      agency.tutor({ locations: ['online', 'Library'], meetingUrl: 'https://meet.example.com/private-room' }),
      agency.family({ credits: 5 * 40, childName: 'Wilhelmina' }),
      agency.parent({ name: 'Dev Raman', credits: 777_777 }),
      agency.student({ name: 'Barnaby' }),
      agency.parent(),
      agency.student({ credits: 40 }),
      agency.tutor(),
    ]);
  await agency.link(parent, sibling);
  await agency.link(coParent, child);

  const book = (start: string, more = {}) => agency.book(parent, { tutor, student: child, start, ...more });
  const ended = await book('2027-02-13T10:00:00Z', { repeatWeekly: true });
  await parent.api.endSeries({ id: ended.seriesId });
  const lessons = {
    ended,
    noted: await book('2027-02-02T10:00:00Z'),
    started: await book('2027-02-03T10:00:00Z'),
    // Its fourth week, 3 March, is missed for credits.
    coming: await book('2027-02-10T17:00:00Z', { repeatWeekly: true }),
  };
  await parent.api.takeBreak({ from: '2027-03-22', to: '2027-03-28' });
  await agency.grant(parent, 555_555 + 40);
  await book('2027-02-09T10:00:00Z', { student: sibling, location: 'Library' });
  await agency.book(strangerStudent, { tutor: strangerTutor, start: '2027-02-09T10:00:00Z' });

  agency.clock.set('2027-02-04T09:00:00Z');
  const { id, threadId } = lessons.noted;
  await parent.api.updateMe({ emailNotes: true, emailNotices: true });
  await tutor.api.markBooking({ id, status: 'held' });
  await tutor.api.saveNote({ id, text: 'Struggles with fractions', homework: 'Page twelve' });
  await tutor.api.saveNote({ id, text: 'Unfinished thought', status: 'draft' });
  await tutor.api.sendMessage({ id: threadId, text: 'Bring a protractor' });
  await tutor.api.proposeTime({ id: lessons.coming.id, start: FREE_SLOT });
  await agency.runJobs();
  const order = { packageId: (await parent.api.listPackages()).items[0].id, method: 'transfer' };

  return {
    ...{ tutor, parent, child, coParent, sibling, strangerParent, strangerStudent, strangerTutor, order },
    ...lessons,
    youngChild: await parent.api.addChild({ name: 'Kit', level: 'KS2' }),
    purchase: await parent.api.createPurchase(order),
    wait: await parent.api.createWait(earlyWait(tutor, 7)),
    notice: (await parent.api.listNotices()).items[0],
    childsCode: await child.api.createLinkCode(),
    strangersCode: await strangerStudent.api.createLinkCode(),
    profile: await strangerTutor.api.getTutorProfile(),
  };
}

export const FREE_SLOT = '2027-02-11T12:00:00Z';

/** For the tests of one file: a managed child with one of everything, the people around them, and strangers. */
export function household(options = {}) {
  const home = {};
  beforeAll(async () => {
    home.agency = await startAgency(options);
    Object.assign(home, await settleIn(home.agency), { restore: await takeSnapshot(home.agency) });
  });
  afterAll(() => home.agency.stop());
  return home;
}

import type { Input, Role } from '@chalkhour/contract';
import { contextOf, type Transaction } from '../server/src/platform/context';
import { transact } from '../server/src/platform/database';
import { approveTutor } from '../server/src/tutors/approval';
import { adjustWallets } from '../server/src/wallet/adjust';
import { apiClient, type Api } from './client';
import { testPassword } from './logins';
import type { DevServer } from './server/devServer';
import { runJobs } from './server/runJobs';

export interface Actor {
  id: string;
  name: string;
  email: string;
  password: string;
  token: string;
  api: Api;
}

interface Details {
  name?: string;
  email?: string;
  timezone?: string;
  /** An opening balance, posted as the back office would. */
  credits?: number;
}

export type TutorDetails = Details &
  Partial<Input<'saveTutorProfile'>> &
  Input<'saveAvailability'> & { approved?: boolean };

type LessonDetails = Partial<Input<'createBooking'>> & {
  tutor: { id: string };
  student?: { id: string };
  start: string;
};

/** Weekly blocks from one hour to another. */
export const hours = (from: number, to: number, weekdays = [1, 2, 3, 4, 5, 6, 7]) =>
  weekdays.map((weekday) => ({ weekday, startMin: from * 60, endMin: to * 60 }));

/** An hour of GCSE Maths online, for the booker unless a student is given. */
export const lessonRequest = (booker: Actor, { tutor, student = booker, ...rest }: LessonDetails) => ({
  tutorId: tutor.id,
  studentId: student.id,
  subject: 'Maths',
  level: 'GCSE',
  durationMin: 60,
  location: 'online',
  ...rest,
});

/** Small steps that the seed and the tests tell their stories with, each through the real actions. */
export function storiesOn({ url, services }: Pick<DevServer, 'url' | 'services'>) {
  const visitor = apiClient(url);
  let people = 0;

  /** Runs an action that only the back office can. */
  const office = <Result>(action: (tx: Transaction) => Promise<Result>) => transact(contextOf(services), action);
  const grant = ({ id }: { id: string }, amount: number) =>
    office((tx) => adjustWallets(tx, [{ accountId: id, amount }], 'Opening balance'));

  async function join(
    role: Role,
    usualName: string,
    { name = usualName, email = `${role}${++people}@example.com`, timezone = 'Europe/London', credits }: Details,
  ): Promise<Actor> {
    const { token, user } = await visitor.signUp({ role, name, email, timezone, password: testPassword });
    if (credits) await grant(user, credits);
    return { id: user.id, name, email, password: testPassword, token, api: apiClient(url, token) };
  }
  const parent = (details: Details = {}) => join('parent', 'Priya Raman', details);
  const student = (details: Details = {}) => join('student', 'Maya', details);

  /** Approved, in London, teaching GCSE Maths online at 40 an hour, every day from 09:00 to 21:00. */
  async function tutor({ approved = true, ...details }: TutorDetails = {}) {
    const actor = await join('tutor', 'Tom Okafor', details);
    await actor.api.saveTutorProfile({
      bio: 'Calm and step by step.',
      subjects: ['Maths'],
      levels: ['GCSE'],
      ratePerHour: 40,
      locations: ['online'],
      ...details,
    });
    await actor.api.saveAvailability({ blocks: hours(9, 21), ...details });
    if (approved) await office((tx) => approveTutor(tx, actor.id));
    return actor;
  }

  const link = async (adult: Actor, child: Actor) => adult.api.linkChild(await child.api.createLinkCode());

  /** A parent with 120 credits, linked to a child whose lessons they manage. */
  async function family({
    credits = 120,
    delegated = false,
    childName,
    ...details
  }: Details & { delegated?: boolean; childName?: string } = {}) {
    const [adult, child] = await Promise.all([parent({ credits, ...details }), student({ name: childName })]);
    await link(adult, child);
    if (delegated) await adult.api.updateChild({ id: child.id, delegated });
    return { parent: adult, child };
  }

  const book = (booker: Actor, details: LessonDetails) => booker.api.createBooking(lessonRequest(booker, details));

  return { visitor, office, grant, parent, student, tutor, link, family, book, runJobs: () => runJobs(services) };
}

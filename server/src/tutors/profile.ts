import { counted, type Parsed, type Tutor, type TutorProfile } from '@chalkhour/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { nameOf } from '../accounts/household';
import { readAgency, requireListed } from '../agency/agency';
import { notify } from '../notices/notify';
import { say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lockPeople } from '../platform/locks';
import { found, notFound } from '../platform/refusal';
import { series, tutors, type Phrase } from '../schema';

const findTutor = prepared((db) =>
  db
    .select({ ...getTableColumns(tutors), name: nameOf(tutors.userId) })
    .from(tutors)
    .where(eq(tutors.userId, param('id'))),
);

export const readTutor = async (ctx: Context, id: string) => found((await findTutor(ctx, { id }))[0], 'tutor');

export async function lockTutor(tx: Transaction, id: string) {
  await lockPeople(tx, [id]);
  return readTutor(tx, id);
}

function publicDetails(tutor: Awaited<ReturnType<typeof readTutor>>) {
  const { userId: id, name, bio, subjects, levels, locations, timezone } = tutor;
  return { id, name, bio, subjects, levels, locations, timezone };
}

export async function showTutor(ctx: Context, _viewer: Viewer, { id }: Parsed<'getTutor'>): Promise<Tutor> {
  const tutor = await readTutor(ctx, id);
  if (tutor.status !== 'approved' || tutor.ratePerHour === null) throw notFound('tutor');
  return { ...publicDetails(tutor), ratePerHour: tutor.ratePerHour };
}

export async function showOwnProfile(ctx: Context, { id }: Pick<Viewer, 'id'>): Promise<TutorProfile> {
  const tutor = await readTutor(ctx, id);
  const { ratePerHour, meetingUrl, status, statusReason } = tutor;
  const missing: TutorProfile['missing'] = [];
  if (ratePerHour === null) missing.push('profile');
  if (tutor.blocks.length + tutor.extraHours.length === 0) missing.push('availability');
  if (status !== 'approved') missing.push('approval');
  return {
    ...publicDetails(tutor),
    userId: id,
    ratePerHour,
    meetingUrl,
    status,
    statusReason,
    approved: status === 'approved',
    missing,
  };
}

async function tellSeriesPayers(tx: Transaction, tutorId: string, title: Phrase, body: Phrase) {
  const running = await tx.db
    .select({ payerId: series.payerId })
    .from(series)
    .where(and(eq(series.tutorId, tutorId), eq(series.state, 'active')));
  await notify(tx, {
    kind: 'series',
    to: running.map(({ payerId }) => payerId),
    title,
    body,
    target: { kind: 'schedule' },
  });
}

const distinct = (names: string[]) => [...new Set(names)];

export async function saveProfile(tx: Transaction, { id }: Viewer, profile: Parsed<'saveTutorProfile'>) {
  const before = await lockTutor(tx, id);
  const agency = await readAgency(tx);
  // What the agency has since taken off its lists may stay on a profile that had it.
  requireListed('subjects', profile.subjects, [...agency.subjects, ...before.subjects]);
  requireListed('levels', profile.levels, [...agency.levels, ...before.levels]);

  await tx.db
    .update(tutors)
    .set({
      ...profile,
      subjects: distinct(profile.subjects),
      levels: distinct(profile.levels),
      locations: distinct(profile.locations),
      // Mending a declined profile applies again.
      ...(before.status === 'declined' && { status: 'pending', statusReason: null }),
    })
    .where(eq(tutors.userId, id));

  if (profile.ratePerHour !== before.ratePerHour) {
    const rate = counted(profile.ratePerHour, 'credit');
    await tellSeriesPayers(
      tx,
      id,
      say`${before.name} has a new rate`,
      say`New weeks of your weekly lesson cost ${rate} an hour. Lessons already booked keep their cost.`,
    );
  }
  if (profile.timezone && profile.timezone !== before.timezone) {
    await tellSeriesPayers(
      tx,
      id,
      say`${before.name} has changed time zone`,
      say`New weeks of your weekly lesson follow the clock in ${profile.timezone}, so check their times.`,
    );
  }
  return showOwnProfile(tx, { id });
}

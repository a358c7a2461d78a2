import { and, eq, isNull } from 'drizzle-orm';
import { notify } from '../notices/notify';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import { conflict, notFound } from '../platform/refusal';
import { tutors, users } from '../schema';
import { lockTutor } from './profile';

const headlines = {
  approved: 'Your profile is approved',
  declined: 'Your profile was not approved',
  suspended: 'Your account is suspended',
};

/** The caller holds the tutor's lock. */
export async function setTutorStatus(
  tx: Transaction,
  id: string,
  status: keyof typeof headlines,
  reason: string | null,
) {
  await tx.db.update(tutors).set({ status, statusReason: reason }).where(eq(tutors.userId, id));
  await notify(tx, {
    kind: 'account',
    to: [id],
    title: say`${headlines[status]}`,
    body: say`${reason ?? 'Families can now find you and book your free hours.'}`,
    target: { kind: 'home' },
  });
}

/** Also lifts a suspension. */
export async function approveTutor(tx: Transaction, id: string) {
  const { status } = await lockTutor(tx, id);
  if (!(await tx.db.$count(users, and(eq(users.id, id), isNull(users.deletedAt))))) throw notFound('tutor');
  if (status !== 'approved') await setTutorStatus(tx, id, 'approved', null);
}

export async function declineTutor(tx: Transaction, id: string, reason: string) {
  const { status } = await lockTutor(tx, id);
  if (status !== 'pending') throw conflict('not_pending', 'This tutor is no longer waiting for a decision.');
  await setTutorStatus(tx, id, 'declined', reason);
}

import { eq } from 'drizzle-orm';
import type { Context, Transaction } from '../platform/context';
import { param } from '../platform/database';
import { readLocked } from '../platform/locks';
import { conflict } from '../platform/refusal';
import { rememberedAnswers, waits } from '../schema';
import { setTutorStatus } from '../tutors/approval';
import { readTutor } from '../tutors/profile';
import { commitmentsWhere, peopleCommitted, unwind } from './commitments';

const findGiven = commitmentsWhere((table) => eq(table.tutorId, param('tutorId')));

/** What suspending a tutor would undo. */
export const tutorCommitments = (ctx: Context, tutorId: string) => findGiven(ctx, { tutorId });

export async function suspendTutor(tx: Transaction, tutorId: string, reason: string) {
  const commitments = await readLocked(
    tx,
    () => tutorCommitments(tx, tutorId),
    (found) => [tutorId, ...peopleCommitted(found)],
  );
  if ((await readTutor(tx, tutorId)).status !== 'approved')
    throw conflict('not_approved', 'Only an approved tutor can be suspended.');
  await setTutorStatus(tx, tutorId, 'suspended', reason);
  await tx.db.delete(rememberedAnswers).where(eq(rememberedAnswers.userId, tutorId));
  await tx.db.delete(waits).where(eq(waits.tutorId, tutorId));
  await unwind(
    tx,
    commitments,
    'The tutor is no longer available, and any weekly lesson with them has ended.',
    tutorId,
  );
  return commitments;
}

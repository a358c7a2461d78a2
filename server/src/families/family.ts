import { and, eq, isNull } from 'drizzle-orm';
import { hasParent, parentsOf, whyNotBook, type Custody } from '../accounts/household';
import type { Context, Database, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { lockThenRead, readLocked } from '../platform/locks';
import { notAllowed, notFound } from '../platform/refusal';
import { students, users } from '../schema';

export const familyColumns = {
  studentId: students.userId,
  studentName: users.name,
  email: users.email,
  level: students.level,
  delegatedBy: students.delegatedBy,
  monthlyLimit: students.monthlyLimit,
  hasParent: hasParent(students.userId),
  parents: parentsOf(students.userId),
};

const findFamily = prepared((db: Database) =>
  db
    .select(familyColumns)
    .from(students)
    .innerJoin(users, eq(users.id, students.userId))
    .where(and(eq(students.userId, param('studentId')), isNull(users.deletedAt))),
);

/** A student and their parents. */
export type Family = Awaited<ReturnType<typeof findFamily>>[number];

export const readFamily = async (ctx: Context, studentId: string) => (await findFamily(ctx, { studentId }))[0];

export async function ownFamily(ctx: Context, { id }: Pick<Viewer, 'id'>, studentId: string) {
  const family = await readFamily(ctx, studentId);
  if (!family || (studentId !== id && !family.parents.some((parent) => parent.id === id))) throw notFound('student');
  return family;
}

export const lockOwnFamily = (tx: Transaction, viewer: Viewer, studentId: string) =>
  lockThenRead(tx, [viewer.id, studentId], () => ownFamily(tx, viewer, studentId));

/** Who books and who pays when one of the family books for this student, if they may. */
export function partyOf(student: Custody & { studentId: string }, viewer: Viewer) {
  const reason = whyNotBook(student, viewer);
  if (reason) throw notAllowed(reason);
  const { studentId, studentName, delegatedBy } = student;
  return { studentId, studentName, bookedById: viewer.id, payerId: delegatedBy ?? viewer.id };
}

export const bookingParty = async (ctx: Context, viewer: Viewer, studentId: string) =>
  partyOf(await ownFamily(ctx, viewer, studentId), viewer);

export async function lockBookingParty(tx: Transaction, viewer: Viewer, studentId: string, others: string[]) {
  const read = () => bookingParty(tx, viewer, studentId);
  if (viewer.role === 'student') return readLocked(tx, read, ({ payerId }) => [studentId, payerId, ...others]);
  return lockThenRead(tx, [studentId, viewer.id, ...others], read);
}

import type { Parsed, User } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { requireLevel } from '../agency/agency';
import type { Context, Transaction } from '../platform/context';
import { only, param, prepared } from '../platform/database';
import type { Caller, Unsent } from '../platform/handlers';
import { lockPeople } from '../platform/locks';
import { badField } from '../platform/refusal';
import { students, users } from '../schema';
import { parentsOf, schedulingMode, whyNotBook } from './household';

const findUser = prepared((db) => {
  const { id, role, name, email, emailNotes, emailNotices, emailAsked, pushOn, timezone, createdAt } = users;
  return db
    .select({
      user: { id, role, name, email, emailNotes, emailNotices, emailAsked, pushOn, timezone, createdAt },
      student: students,
      parents: parentsOf(users.id),
    })
    .from(users)
    .leftJoin(students, eq(students.userId, users.id))
    .where(eq(users.id, param('id')));
});

export async function showUser(ctx: Context, { id }: { id: string }): Promise<Unsent<User>> {
  const { user, student, parents } = only(await findUser(ctx, { id }));
  const custody = student && {
    studentName: user.name,
    hasParent: parents.length > 0,
    delegatedBy: student.delegatedBy,
  };
  const liveCode = student?.linkCodeExpiresAt && student.linkCodeExpiresAt > ctx.now ? student : undefined;
  return {
    ...user,
    email: user.email ?? '',
    level: student?.level ?? null,
    schedulingMode: custody && schedulingMode(custody),
    whyNotBook: custody && whyNotBook(custody, user),
    parents,
    linkCode: liveCode?.linkCode ?? null,
    linkCodeExpiresAt: liveCode?.linkCodeExpiresAt ?? null,
  };
}

export async function updateProfile(tx: Transaction, caller: Caller, { level, ...changes }: Parsed<'updateMe'>) {
  await lockPeople(tx, [caller.id]);
  if (level !== undefined) {
    if (caller.role !== 'student') throw badField('level', 'Only a student has a level');
    await requireLevel(tx, level);
    await tx.db.update(students).set({ level }).where(eq(students.userId, caller.id));
  }
  if (Object.keys(changes).length > 0) {
    const answersAboutEmail = (changes.emailNotes ?? changes.emailNotices) !== undefined;
    await tx.db
      .update(users)
      .set({ ...changes, ...(answersAboutEmail && { emailAsked: true }) })
      .where(eq(users.id, caller.id));
  }
  return showUser(tx, caller);
}

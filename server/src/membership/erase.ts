import type { Role } from '@chalkhour/contract';
import { eq, inArray, or } from 'drizzle-orm';
import { noResetCode } from '../accounts/credentials';
import { endSessions } from '../accounts/sessions';
import { withdrawLinkCode } from '../families/linkCodes';
import type { Transaction } from '../platform/context';
import { statement } from '../platform/database';
import {
  bookings,
  links,
  messages,
  notes,
  notices,
  rememberedAnswers,
  students,
  threads,
  tutors,
  users,
  waits,
} from '../schema';

const deleteAnswers = statement(`
  delete from remembered_answers where user_id = any ((select $2::uuid[])::uuid[]) and (
    select $1::uuid::text in (about.id, "studentId") or $1 in (
      (select student_id from bookings where bookings.id = "bookingId"),
      (select student_id from threads where threads.id = "threadId"))
    from json_to_record(case when json_typeof(answer) = 'object' then answer end)
      about (id text, "studentId" text, "bookingId" uuid, "threadId" uuid))`);

/** Replies kept for repeated requests must not outlive their reader's right to see the student. */
export const forgetAnswersAbout = (tx: Transaction, studentId: string, readerIds: string[]) =>
  deleteAnswers(tx, studentId, readerIds);

async function eraseStudent(tx: Transaction, id: string) {
  const { db } = tx;
  await withdrawLinkCode(tx, id);
  await db.update(students).set({ level: null, delegatedBy: null, monthlyLimit: null }).where(eq(students.userId, id));
  const parents = await db.delete(links).where(eq(links.studentId, id)).returning({ readerId: links.parentId });
  const ownThreads = await db
    .select({ id: threads.id, readerId: threads.tutorId })
    .from(threads)
    .where(eq(threads.studentId, id));
  const ownLessons = db.select({ id: bookings.id }).from(bookings).where(eq(bookings.studentId, id));

  await db.update(notes).set({ text: '', homework: '', draft: null }).where(inArray(notes.bookingId, ownLessons));
  await db.delete(messages).where(
    inArray(
      messages.threadId,
      ownThreads.map((thread) => thread.id),
    ),
  );
  await db.delete(notices).where(eq(notices.studentId, id));
  await forgetAnswersAbout(
    tx,
    id,
    [...parents, ...ownThreads].map(({ readerId }) => readerId),
  );
}

/** Leaves a nameless row, which ledger lines and others' lessons still point to. */
export async function eraseUser(tx: Transaction, id: string, role: Role) {
  const { db } = tx;
  const nameless = {
    name: `Former ${role}`,
    email: null,
    passwordHash: null,
    signUpKey: null,
    feedToken: null,
    ...noResetCode,
  };
  await db
    .update(users)
    .set({ ...nameless, emailNotes: false, emailNotices: false, deletedAt: tx.now })
    .where(eq(users.id, id));
  await endSessions(tx, id);
  await db.delete(rememberedAnswers).where(eq(rememberedAnswers.userId, id));
  await db.delete(notices).where(eq(notices.userId, id));
  await db.delete(waits).where(or(eq(waits.userId, id), eq(waits.tutorId, id)));

  if (role === 'student') await eraseStudent(tx, id);
  if (role === 'tutor') {
    const blank = { bio: '', meetingUrl: null, locations: [], blocks: [], blockedDates: [], extraHours: [] };
    await db
      .update(tutors)
      .set({ ...blank, status: 'suspended', statusReason: null })
      .where(eq(tutors.userId, id));
  }
}

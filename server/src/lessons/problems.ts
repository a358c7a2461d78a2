import { counted, type Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import type { Viewer } from '../platform/handlers';
import { conflict } from '../platform/refusal';
import { reports } from '../schema';
import { refundCharge } from '../wallet/post';
import { announce, describe } from './announce';
import { AGENCY, changeLesson, lockLesson } from './records';
import { lockLessonFor } from './rules';
import { showLesson } from './show';

export async function reportProblem(tx: Transaction, viewer: Viewer, { id, text }: Parsed<'reportProblem'>) {
  const lesson = await lockLessonFor(tx, viewer, id, 'report');
  await tx.db.insert(reports).values({ bookingId: id, reporterId: viewer.id, text, createdAt: tx.now });
  return showLesson(tx, viewer, { ...lesson, report: { status: 'open', outcome: null } });
}

/** The back office gives a charge back, which also answers any report of it. The family and the tutor read the reason. */
export async function refundLesson(tx: Transaction, id: string, reason: string) {
  const lesson = await lockLesson(tx, AGENCY, id);
  if (lesson.payment !== 'charged') throw conflict('not_charged', 'This lesson has no charge to refund.');
  await refundCharge(tx, lesson, reason);
  await tx.db.update(reports).set({ status: 'refunded', outcome: reason }).where(eq(reports.bookingId, id));
  await announce(tx, lesson, {
    kind: 'credits',
    title: say`${counted(lesson.costCredits, 'credit')} refunded for ${lesson.start}`,
    body: say`${describe(lesson)}. ${reason}`,
  });
  return changeLesson(tx, lesson, { payment: 'refunded' });
}

/** The back office closes a report without a refund. The family reads the reason. */
export async function declineReport(tx: Transaction, id: string, reason: string) {
  const lesson = await lockLesson(tx, AGENCY, id);
  if (lesson.report?.status !== 'open') throw conflict('no_report', 'This lesson has no open report.');
  await tx.db.update(reports).set({ status: 'declined', outcome: reason }).where(eq(reports.bookingId, id));
  await announce(tx, lesson, {
    kind: 'report',
    to: [lesson.studentId],
    title: say`The agency has answered your report`,
    body: say`The charge for ${lesson.start} stands. ${reason}`,
  });
  return lesson;
}

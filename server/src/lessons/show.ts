import { isOnline, type Booking, type Note } from '@chalkhour/contract';
import type { Context } from '../platform/context';
import type { Unsent, Viewer } from '../platform/handlers';
import { openActions } from '../platform/refusal';
import type { LessonRecord } from './records';
import { cancelCharge, freeUntil, lessonRules } from './rules';

export function showNote(
  { note, tutorId }: Pick<LessonRecord, 'note' | 'tutorId'>,
  viewer: Viewer,
): Unsent<Note> | null {
  const draft = viewer.id === tutorId ? (note?.draft ?? null) : null;
  const words = note?.publishedAt ? note : draft;
  if (!note || !words) return null;
  const { bookingId, publishedAt, emailedAt, homeworkDone } = note;
  const status = publishedAt ? 'published' : 'draft';
  return {
    id: bookingId,
    bookingId,
    tutorId,
    text: words.text,
    homework: words.homework,
    status,
    publishedAt,
    emailedAt,
    homeworkDone,
    draft,
  };
}

export function shownStatus({ status, seriesId, start }: LessonRecord, now: Date): Booking['status'] {
  if (status !== 'booked') return status;
  return seriesId && now < freeUntil(start) ? 'reserved' : 'confirmed';
}

export function showLesson({ now }: Context, viewer: Viewer, lesson: LessonRecord): Unsent<Booking> {
  const situation = { lesson, viewer, now };
  const forFamily = viewer.role !== 'tutor';
  return {
    id: lesson.id,
    studentId: lesson.studentId,
    studentName: lesson.studentName,
    tutorId: lesson.tutorId,
    tutorName: lesson.tutorName,
    bookedById: lesson.bookedById,
    payerId: lesson.payerId,
    seriesId: lesson.seriesId,
    threadId: lesson.threadId,
    subject: lesson.subject,
    level: lesson.level,
    start: lesson.start,
    durationMin: lesson.durationMin,
    location: lesson.location,
    meetingUrl:
      isOnline(lesson.location) && lesson.status !== 'cancelled' && now < lesson.end ? lesson.meetingUrl : null,
    costCredits: lesson.costCredits,
    status: shownStatus(lesson, now),
    payment: lesson.payment,
    cancelledAt: lesson.status === 'cancelled' ? lesson.revisedAt : null,
    proposedStart: lesson.proposedStart && lesson.proposedStart > now ? lesson.proposedStart : null,
    note: showNote(lesson, viewer),
    report: forFamily ? lesson.report : null,
    actions: openActions(lessonRules, situation),
    cancelCharge: cancelCharge(situation),
    whyNot: (forFamily && lesson.status === 'booked' && lessonRules.move(situation)?.message) || null,
  };
}

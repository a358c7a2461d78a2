import { z } from 'zod';
import { limits } from './limits';
import { anyRole, byId, family, listOf, nothing, paged, type Route } from './route';
import { credits, durationMin, filledText, id, instant, level, location, subject, text } from './values';

const noteWords = z.object({ text: z.string(), homework: z.string() });

export const note = noteWords.extend({
  id: z.string(),
  bookingId: z.string(),
  tutorId: z.string(),
  status: z.enum(['draft', 'published']),
  publishedAt: z.string().nullable(),
  emailedAt: z.string().nullable(),
  homeworkDone: z.boolean(),
  /** What the tutor has typed and not published. Null for everyone else. */
  draft: noteWords.nullable(),
});
export type Note = z.infer<typeof note>;

const lessonAction = z.enum([
  'cancel',
  'skip',
  'move',
  'endSeries',
  'changeSeries',
  'resumeSeries',
  'propose',
  'withdrawProposal',
  'answerProposal',
  'mark',
  'writeNote',
  'tickHomework',
  'report',
]);
export type LessonAction = z.infer<typeof lessonAction>;

export const reportStatuses = ['open', 'refunded', 'declined'] as const;

export const booking = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  tutorId: z.string(),
  tutorName: z.string(),
  bookedById: z.string(),
  payerId: z.string(),
  seriesId: z.string().nullable(),
  threadId: z.string(),
  subject: z.string(),
  level: z.string(),
  start: z.string(),
  durationMin: z.int(),
  location: z.string(),
  meetingUrl: z.string().nullable(),
  costCredits: z.int(),
  status: z.enum(['reserved', 'confirmed', 'held', 'cancelled', 'no_show']),
  /** Where the lesson's credits are. */
  payment: z.enum(['on_hold', 'released', 'charged', 'refunded']),
  cancelledAt: z.string().nullable(),
  /** A new time that the tutor has proposed. */
  proposedStart: z.string().nullable(),
  note: note.nullable(),
  report: z.object({ status: z.enum(reportStatuses), outcome: z.string().nullable() }).nullable(),
  actions: z.array(lessonAction),
  /** What cancelling would cost the family if this user did it now. */
  cancelCharge: z.int(),
  /** Why this user cannot cancel or move an upcoming lesson, or null when they can. */
  whyNot: z.string().nullable(),
});
export type Booking = z.infer<typeof booking>;

export const weekOutcomes = [
  'booked',
  'already_booked',
  'skipped',
  'blocked',
  'too_soon',
  'unavailable',
  'clash',
  'student_busy',
  'over_limit',
  'credits_short',
] as const;
export type WeekOutcome = (typeof weekOutcomes)[number];

export const quote = z.object({
  dates: z.array(z.object({ start: z.string(), outcome: z.enum(weekOutcomes) })),
  /** For one lesson. */
  costCredits: z.int(),
  /** For the dates that would be booked. */
  total: z.int(),
  /** Includes the holds of any lessons that these replace. */
  available: z.int(),
  balanceAfter: z.int(),
  /** The credits still needed to book every free date. */
  shortfall: z.int(),
  payerId: z.string(),
  /** Until when the first lesson is free to cancel, or null if that has passed. */
  freeUntil: z.string().nullable(),
  /** The refusal that confirming would meet, or null. */
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type Quote = z.infer<typeof quote>;

const lessonChoice = z.object({ tutorId: id, studentId: id, subject, level, start: instant, durationMin, location });
const bookingRequest = lessonChoice.extend({ repeatWeekly: z.boolean().optional(), expectedCost: credits.optional() });

export const suggestion = lessonChoice.extend({ tutorName: z.string(), studentName: z.string() });
export type Suggestion = z.infer<typeof suggestion>;

/**
 * Beside `upcoming` and `past`: `unfinished` is what a tutor has still to mark or write up, `holding` what the user's
 * credits are held for, `proposed` has a new time waiting for an answer, and `noted` a published note.
 */
const bookingLists = ['upcoming', 'past', 'unfinished', 'holding', 'proposed', 'noted'] as const;
export type BookingList = (typeof bookingLists)[number];

const cancellation = byId.extend({ expectedCharge: credits.default(0) });
const newTime = byId.extend({ start: instant });

export const lessonRoutes = {
  quoteBooking: {
    summary: 'What booking would do and cost',
    method: 'POST',
    path: '/bookings/quote',
    access: family,
    input: bookingRequest,
    output: quote,
  },
  createBooking: {
    summary: 'Book a lesson, or a weekly series and its first four weeks',
    method: 'POST',
    path: '/bookings',
    access: family,
    input: bookingRequest,
    output: booking,
    status: 201,
  },
  listBookings: {
    summary: 'Lessons: `past`, `unfinished` and `noted` latest first, the others soonest first',
    method: 'GET',
    path: '/bookings',
    access: anyRole,
    input: paged.extend({ when: z.enum(bookingLists).default('upcoming'), studentId: id.optional() }),
    output: listOf(booking),
  },
  getBooking: {
    summary: 'One lesson',
    method: 'GET',
    path: '/bookings/:id',
    access: anyRole,
    input: byId,
    output: booking,
  },
  cancelBooking: {
    summary: 'Cancel a lesson',
    method: 'POST',
    path: '/bookings/:id/cancel',
    access: anyRole,
    input: cancellation,
    output: booking,
  },
  skipBooking: {
    summary: 'Skip one week of a series',
    method: 'POST',
    path: '/bookings/:id/skip',
    access: anyRole,
    input: cancellation,
    output: booking,
  },
  markBooking: {
    summary: 'Mark a lesson held or a no-show, which charges it',
    method: 'POST',
    path: '/bookings/:id/mark',
    access: ['tutor'],
    input: byId.extend({ status: z.enum(['held', 'no_show']) }),
    output: booking,
  },
  moveBooking: {
    summary: 'Move a lesson, keeping its id and hold',
    method: 'POST',
    path: '/bookings/:id/move',
    access: family,
    input: newTime,
    output: booking,
  },
  proposeTime: {
    summary: 'Propose a new time',
    method: 'POST',
    path: '/bookings/:id/proposal',
    access: ['tutor'],
    input: newTime,
    output: booking,
  },
  acceptProposal: {
    summary: 'Move to the proposed time, which `start` repeats',
    method: 'POST',
    path: '/bookings/:id/proposal/accept',
    access: family,
    input: newTime,
    output: booking,
  },
  dropProposal: {
    summary: 'Decline the proposed time or, as the tutor, withdraw it',
    method: 'DELETE',
    path: '/bookings/:id/proposal',
    access: anyRole,
    input: byId,
    output: booking,
  },
  reportProblem: {
    summary: 'Tell the agency about a problem with a charged lesson',
    method: 'POST',
    path: '/bookings/:id/report',
    access: family,
    input: byId.extend({ text: filledText(limits.reason, 'Say what went wrong') }),
    output: booking,
  },
  saveNote: {
    summary: 'Save a draft of the note, or publish it',
    method: 'PUT',
    path: '/bookings/:id/note',
    access: ['tutor'],
    input: byId.extend({
      text: text(limits.note),
      homework: text(limits.homework).default(''),
      status: z.enum(['draft', 'published']).default('published'),
    }),
    output: note,
  },
  tickHomework: {
    summary: 'Tick the homework off, or undo that',
    method: 'PUT',
    path: '/bookings/:id/homework',
    access: family,
    input: byId.extend({ done: z.boolean() }),
    output: booking,
  },
  listSuggestions: {
    summary: 'For each student that the user books for, the last lesson again at the next time like it',
    method: 'GET',
    path: '/suggestions',
    access: family,
    input: nothing,
    output: listOf(suggestion),
  },
} as const satisfies Record<string, Route>;

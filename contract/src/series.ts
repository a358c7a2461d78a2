import { z } from 'zod';
import { booking, quote } from './lessons';
import { anyRole, byId, family, listOf, nothing, type Route } from './route';
import { credits, date, id, instant, timezone } from './values';

/** A series stops when it is `ended`, has `missed` two weeks running, or its student has `linked` a parent. */
export const seriesStates = ['active', 'ended', 'missed', 'linked'] as const;

export const series = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  tutorId: z.string(),
  tutorName: z.string(),
  payerId: z.string(),
  subject: z.string(),
  level: z.string(),
  /** With `startMin`, on the tutor's clock. Show `nextStart` instead, which is an instant. */
  weekday: z.int(),
  startMin: z.int(),
  nextStart: z.string(),
  durationMin: z.int(),
  location: z.string(),
  /** For one lesson, at the tutor's present rate. */
  costCredits: z.int(),
  active: z.boolean(),
  state: z.enum(seriesStates),
  nextGenerateDate: z.string(),
  skippedDates: z.array(z.string()),
  /** Those still to come, and what bringing each back would hold now. A series that the app cached may lack them. */
  skippedWeeks: z.array(z.object({ date: z.string(), start: z.string(), costCredits: z.int() })).default([]),
  /** Whether this user may take a break from it, and bring a skipped week back. */
  skippable: z.boolean().default(false),
  actions: z.array(z.enum(['end', 'resume'])),
});
export type Series = z.infer<typeof series>;

const missedWeek = z.object({
  seriesId: z.string(),
  date: z.string(),
  start: z.string(),
  subject: z.string(),
  studentName: z.string(),
  tutorName: z.string(),
  costCredits: z.int(),
});
export type MissedWeek = z.infer<typeof missedWeek>;

const priced = byId.extend({ expectedCost: credits.optional() });
/** Lessons starting at `from` or later give way to weekly ones from `start`. */
const change = priced.extend({ from: instant, start: instant });

/** Inclusive dates in `timezone`, for one student or else the whole family. */
const breakDates = z.object({ from: date, to: date, timezone: timezone.optional(), studentId: id.optional() });

/** A booked lesson is `cancelled`, and a week not booked yet `skipped`. The others go ahead. */
const breakOutcome = z.enum(['cancelled', 'skipped', 'too_near', 'not_managed']);
export type BreakOutcome = z.infer<typeof breakOutcome>;

const breakSummary = z.object({
  lessons: z.array(
    z.object({ start: z.string(), subject: z.string(), studentName: z.string(), outcome: breakOutcome }),
  ),
  /** Released by the cancellations. */
  credits: z.int(),
});

export const seriesRoutes = {
  listSeries: {
    summary: 'Weekly series that have not been ended',
    method: 'GET',
    path: '/series',
    access: family,
    input: nothing,
    output: listOf(series),
  },
  endSeries: {
    summary: 'End a series and release its lessons that are 24 hours or more away',
    method: 'POST',
    path: '/series/:id/end',
    access: anyRole,
    input: byId,
    output: series,
  },
  quoteResume: {
    summary: 'What resuming would do and cost',
    method: 'GET',
    path: '/series/:id/resume',
    access: family,
    input: byId,
    output: quote,
  },
  resumeSeries: {
    summary: 'Resume an inactive series',
    method: 'POST',
    path: '/series/:id/resume',
    access: family,
    input: priced,
    output: series,
  },
  quoteChange: {
    summary: 'What changing the weekly time would do and cost',
    method: 'GET',
    path: '/series/:id/change',
    access: family,
    input: change.omit({ expectedCost: true }),
    output: quote,
  },
  changeSeries: {
    summary: 'Change the weekly time from a lesson on',
    method: 'POST',
    path: '/series/:id/change',
    access: family,
    input: change,
    output: series,
  },
  listMissedWeeks: {
    summary: 'Weeks missed for credits that could be booked now',
    method: 'GET',
    path: '/missed-weeks',
    access: family,
    input: nothing,
    output: listOf(missedWeek),
  },
  bookMissedWeek: {
    summary: 'Book a week that was missed for credits',
    method: 'POST',
    path: '/series/:id/weeks',
    access: family,
    input: priced.extend({ date }),
    output: booking,
    status: 201,
  },
  previewBreak: {
    summary: 'What a break between two dates would cancel and skip',
    method: 'GET',
    path: '/break',
    access: family,
    input: breakDates,
    output: breakSummary,
  },
  takeBreak: {
    summary: 'Cancel the lessons between two dates that are free to cancel, and skip the weeks not booked yet',
    method: 'POST',
    path: '/break',
    access: family,
    input: breakDates,
    output: breakSummary,
  },
  restoreWeek: {
    summary: 'Bring back a skipped week, if its time is still free',
    method: 'POST',
    path: '/series/:id/restore',
    access: family,
    input: priced.extend({ date }),
    output: series,
  },
  getOutlook: {
    summary: 'How long the credits will last the series that the user pays for',
    method: 'GET',
    path: '/wallet/outlook',
    access: family,
    input: nothing,
    output: z.object({
      weeklyCredits: z.int(),
      /** On `date`, the lesson at `start` would be the first to be missed for credits. */
      topUpBy: z.object({ date: z.string(), start: z.string(), seriesId: z.string() }).nullable(),
    }),
  },
} as const satisfies Record<string, Route>;

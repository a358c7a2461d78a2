import { z } from 'zod';
import { terms } from './limits';
import { anyRole, byId, family, listOf, noContent, nothing, paged, type Route } from './route';
import { tutor } from './tutors';
import { date, durationMin, fromQuery, id, level, minuteOfDay, subject, timezone, weekday } from './values';

const tutorCard = tutor
  .pick({ id: true, name: true, subjects: true, levels: true, ratePerHour: true })
  .extend({ nextFreeSlot: z.string().nullable() });
export type TutorCard = z.infer<typeof tutorCard>;

/** Inclusive dates in `timezone`, which is the user's last known zone unless given. */
const dateRange = { from: date.optional(), to: date.optional(), timezone: timezone.optional() };

const wanted = z.object({
  tutorId: id,
  weekdays: z.array(weekday).min(1, 'Choose at least one day').max(7),
  startMin: minuteOfDay,
  endMin: minuteOfDay,
  durationMin,
  /** The last date that would do. The wait lapses after it. */
  to: date,
  timezone,
});
export const wait = wanted.extend({ id: z.string(), tutorName: z.string() });
export type Wait = z.infer<typeof wait>;

export const slotRoutes = {
  searchTutors: {
    summary: 'Tutors with a whole lesson free inside the dates and hours, soonest first',
    method: 'GET',
    path: '/tutors',
    access: anyRole,
    input: paged.extend({
      subject: subject.optional(),
      level: level.optional(),
      ...dateRange,
      startMin: fromQuery(minuteOfDay).default(0),
      endMin: fromQuery(minuteOfDay).default(1440),
      durationMin: fromQuery(durationMin).default(terms.shortestLessonMin),
      /** `full` also lists, last, the tutors with no such slot, so that a family can wait for one. */
      include: z.literal('full').optional(),
    }),
    output: listOf(tutorCard).extend({ total: z.int(), full: z.int() }),
  },
  listSlots: {
    summary: "A tutor's free starts, for 14 days unless `to` is given",
    method: 'GET',
    path: '/tutors/:id/slots',
    access: anyRole,
    input: byId.extend({
      ...dateRange,
      durationMin: fromQuery(durationMin).default(terms.usualLessonMin),
      /** Leaves out the times when this student has another lesson. */
      studentId: id.optional(),
      /** A lesson being moved, whose present time counts as free. */
      moving: id.optional(),
    }),
    output: listOf(z.string()),
  },
  listWaits: {
    summary: 'Own places on waiting lists',
    method: 'GET',
    path: '/waits',
    access: family,
    input: nothing,
    output: listOf(wait),
  },
  createWait: {
    summary: 'Ask for one notice when a tutor is free at these times, replacing any earlier wait for that tutor',
    method: 'POST',
    path: '/waits',
    access: family,
    input: wanted,
    output: wait,
    status: 201,
  },
  deleteWait: {
    summary: 'Stop waiting',
    method: 'DELETE',
    path: '/waits/:id',
    access: family,
    input: byId,
    ...noContent,
  },
} as const satisfies Record<string, Route>;

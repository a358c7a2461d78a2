import { z } from 'zod';
import { person } from './accounts';
import { booking } from './lessons';
import { limits } from './limits';
import { anyRole, byId, listOf, nothing, paged, type Route } from './route';
import { date, level, location, minuteOfDay, subject, text, timezone, webUrl, weekday, wholeNumber } from './values';

export const tutor = person.extend({
  bio: z.string(),
  subjects: z.array(z.string()),
  levels: z.array(z.string()),
  ratePerHour: z.int(),
  locations: z.array(z.string()),
  timezone: z.string(),
});
export type Tutor = z.infer<typeof tutor>;

export const tutorStatuses = ['pending', 'approved', 'declined', 'suspended'] as const;

export const tutorProfile = tutor.extend({
  userId: z.string(),
  ratePerHour: z.int().nullable(),
  meetingUrl: z.string().nullable(),
  approved: z.boolean(),
  status: z.enum(tutorStatuses),
  /** The agency's reason for declining or suspending. */
  statusReason: z.string().nullable(),
  /** What stands between this tutor and being booked. */
  missing: z.array(z.enum(['profile', 'availability', 'approval'])),
});
export type TutorProfile = z.infer<typeof tutorProfile>;

const hours = z
  .object({ startMin: minuteOfDay, endMin: minuteOfDay })
  .refine(({ startMin, endMin }) => startMin < endMin, { path: ['endMin'], error: 'End after the start' });
const block = hours.safeExtend({ weekday });
const extraHours = hours.safeExtend({ date });
export type Block = z.infer<typeof block>;
export type ExtraHours = z.infer<typeof extraHours>;

const upTo = <Item extends z.ZodType>(max: number, item: Item) => z.array(item).max(max, `Use at most ${max}`);

const availability = z.object({
  blocks: upTo(limits.blocks, block),
  blockedDates: upTo(limits.dates, date),
  extraHours: upTo(limits.dates, extraHours),
  minNoticeHours: wholeNumber(0, 14 * 24),
  gapMin: wholeNumber(0, 120),
});
const availabilityReply = availability.extend({ timezone: z.string(), lessonsOutside: z.array(booking) });
export type Availability = z.infer<typeof availabilityReply>;

export const pupil = person.extend({
  level: z.string().nullable(),
  threadId: z.string(),
  parents: z.array(z.string()),
  held: z.int(),
  noShows: z.int(),
  cancelled: z.int(),
  nextLesson: z.string().nullable(),
});
export type Pupil = z.infer<typeof pupil>;

export const tutorRoutes = {
  getCatalog: {
    summary: 'The lists of subjects and levels',
    method: 'GET',
    path: '/catalog',
    access: anyRole,
    input: nothing,
    output: z.object({ subjects: z.array(z.string()), levels: z.array(z.string()) }),
  },
  listTimezones: {
    summary: 'The time zones that a tutor can choose from',
    method: 'GET',
    path: '/timezones',
    access: ['tutor'],
    input: nothing,
    output: listOf(z.string()),
  },
  getTutor: {
    summary: 'An approved tutor',
    method: 'GET',
    path: '/tutors/:id',
    access: anyRole,
    input: byId,
    output: tutor,
  },
  getTutorProfile: {
    summary: 'Own profile',
    method: 'GET',
    path: '/me/tutor-profile',
    access: ['tutor'],
    input: nothing,
    output: tutorProfile,
  },
  saveTutorProfile: {
    summary: 'Save own profile; an omitted optional field keeps its value',
    method: 'PUT',
    path: '/me/tutor-profile',
    access: ['tutor'],
    input: z.object({
      bio: text(limits.bio),
      subjects: upTo(limits.choices, subject).min(1, 'Choose at least one subject'),
      levels: upTo(limits.choices, level).min(1, 'Choose at least one level'),
      ratePerHour: wholeNumber(1, limits.ratePerHour),
      locations: upTo(limits.choices, location).min(1, 'Teach online or add a venue'),
      timezone: timezone.optional(),
      meetingUrl: webUrl.nullable().optional(),
    }),
    output: tutorProfile,
  },
  getAvailability: {
    summary: 'Own hours, and the upcoming lessons outside them',
    method: 'GET',
    path: '/me/availability',
    access: ['tutor'],
    input: nothing,
    output: availabilityReply,
  },
  saveAvailability: {
    summary: 'Save own hours, which cancels nothing; an omitted field keeps its value',
    method: 'PUT',
    path: '/me/availability',
    access: ['tutor'],
    input: availability.partial(),
    output: availabilityReply,
  },
  getWeek: {
    summary: 'This week so far and to come: lessons, their credits, and the minutes still free',
    method: 'GET',
    path: '/me/week',
    access: ['tutor'],
    input: nothing,
    output: z.object({ lessons: z.int(), credits: z.int(), freeMin: z.int() }),
  },
  listPupils: {
    summary: 'Own students, by name',
    method: 'GET',
    path: '/students',
    access: ['tutor'],
    input: paged,
    output: listOf(pupil),
  },
  getPupil: {
    summary: 'One of own students',
    method: 'GET',
    path: '/students/:id',
    access: ['tutor'],
    input: byId,
    output: pupil,
  },
  listEarnings: {
    summary: "Charges less refunds for the last 12 months, oldest first, in the agency's zone",
    method: 'GET',
    path: '/earnings',
    access: ['tutor'],
    input: nothing,
    output: listOf(z.object({ month: z.string(), credits: z.int(), lessons: z.int(), refunds: z.int() })),
  },
} as const satisfies Record<string, Route>;

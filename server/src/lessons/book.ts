import type { Parsed } from '@chalkhour/contract';
import { bookingParty, lockBookingParty } from '../families/family';
import { say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { only, statement } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { raise } from '../platform/refusal';
import { minutesAfter } from '../platform/time';
import { placeHold } from '../wallet/post';
import { announce, describe } from './announce';
import { asOffered } from './offered';
import { objectionToFirst, planLessons, readBothSides, requireShownCost, toQuote, type Plan, type Wish } from './plan';
import { AGENCY, readLesson } from './records';
import { showLesson } from './show';

/** In the order that lessons and series are inserted with. */
export function whoAndWhat({ studentId, tutorId, payerId, bookedById, subject, level, location, durationMin }: Wish) {
  return [studentId, tutorId, payerId, bookedById, subject, level, location, durationMin];
}

const insertLesson = statement(`
  with known as (select id from threads where student_id = $1 and tutor_id = $2),
  opened as (insert into threads (student_id, tutor_id, active_at) select $1, $2, $14 where not exists (table known) returning id)
  insert into bookings (student_id, tutor_id, payer_id, booked_by_id, subject, level, location, duration_min,
    starts_at, ends_at, cost_credits, series_id, series_date, created_at, revised_at, id, thread_id)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $14, $15, (table known union all table opened))`);

/** Books what a plan found bookable, each lesson with its hold. */
export function savePlan(tx: Transaction, { wish, dates, costCredits }: Plan, seriesId?: string) {
  const { tutorId, payerId, durationMin } = wish;
  const saving = dates
    .filter(({ outcome }) => outcome === 'booked')
    .flatMap(({ id, start, seriesDate }) => {
      const end = minutesAfter(start, durationMin);
      return [
        insertLesson(tx, ...whoAndWhat(wish), start, end, costCredits, seriesId, seriesDate, tx.now, id),
        placeHold(tx, { id, payerId, tutorId, costCredits }),
      ];
    });
  return Promise.all(saving);
}

/** Tells of a plan's first lesson, and shows it. */
export async function announceBooked(
  tx: Transaction,
  viewer: Viewer,
  { wish, tutorName, dates }: Plan,
  what = 'Lesson booked for',
) {
  const { id, start } = only(dates);
  const booked = { ...wish, id, tutorName };
  const news = { title: say`${what} ${start}`, body: say`${describe(booked)}.` };
  const [lesson] = await Promise.all([
    readLesson(tx, AGENCY, id),
    announce(tx, booked, { kind: 'booked', except: viewer.id, ...news }),
  ]);
  return showLesson(tx, viewer, lesson);
}

export const saveAndAnnounce = async (tx: Transaction, viewer: Viewer, plan: Plan, seriesId?: string) =>
  (await Promise.all([savePlan(tx, plan, seriesId), announceBooked(tx, viewer, plan)]))[1];

type Request = Parsed<'createBooking'>;

async function planOne(ctx: Context, request: Request & Wish) {
  const start = new Date(request.start);
  const { calendar, means } = await readBothSides(ctx, request, start);
  return planLessons(ctx, asOffered(request, calendar), [{ start }], { calendar, means });
}

export async function quoteLesson(ctx: Context, viewer: Viewer, request: Request) {
  const plan = await planOne(ctx, { ...request, ...(await bookingParty(ctx, viewer, request.studentId)) });
  return toQuote(plan, objectionToFirst(plan, ctx.now), ctx.now);
}

export async function bookLesson(tx: Transaction, viewer: Viewer, request: Request) {
  const party = await lockBookingParty(tx, viewer, request.studentId, [request.tutorId]);
  const plan = await planOne(tx, { ...request, ...party });
  requireShownCost(plan, request.expectedCost);
  raise(objectionToFirst(plan, tx.now));
  return saveAndAnnounce(tx, viewer, plan);
}

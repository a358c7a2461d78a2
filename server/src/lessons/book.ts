import { randomUUID } from 'node:crypto';
import type { Parsed } from '@chalkhour/contract';
import { bookingParty, lockBookingParty } from '../families/family';
import { say } from '../notices/phrases';
import type { Context, Transaction } from '../platform/context';
import { only, statement } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { badField, raise } from '../platform/refusal';
import { minutesAfter } from '../platform/time';
import { requireCalendar, type Calendar } from '../slots/calendar';
import { placeHold } from '../wallet/post';
import { announce, describe } from './announce';
import { objectionToFirst, planLessons, requireShownCost, toQuote, type Plan, type Wish } from './plan';
import { readLesson } from './records';
import { showLesson } from './show';

/** The wish in the tutor's own spelling, or a refusal if they do not offer it. */
export function asOffered(wish: Wish, { name, subjects, levels, locations }: Calendar): Wish {
  const pick = (field: 'subject' | 'level' | 'location', offered: string[]) => {
    const match = offered.find((choice) => choice.toLowerCase() === wish[field].toLowerCase());
    if (!match) throw badField(field, `${name} does not offer "${wish[field]}"`);
    return match;
  };
  const { studentId, tutorId, payerId, bookedById, durationMin } = wish;
  return {
    studentId,
    tutorId,
    payerId,
    bookedById,
    durationMin,
    subject: pick('subject', subjects),
    level: pick('level', levels),
    location: pick('location', locations),
  };
}

const insertLesson = statement(`
  with known as (select id from threads where student_id = $1 and tutor_id = $2),
  opened as (insert into threads (student_id, tutor_id, active_at) select $1, $2, $14 where not exists (table known) returning id)
  insert into bookings (student_id, tutor_id, payer_id, booked_by_id, subject, level, location, duration_min,
    starts_at, ends_at, cost_credits, series_id, series_date, created_at, revised_at, id, thread_id)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $14, $15, (table known union all table opened))`);

/** Books what a plan found bookable, each lesson with its hold, and gives their ids. */
export function savePlan(tx: Transaction, { wish, dates, costCredits }: Plan, seriesId?: string) {
  const { studentId, tutorId, payerId, bookedById, subject, level, location, durationMin } = wish;
  const what = [studentId, tutorId, payerId, bookedById, subject, level, location, durationMin];
  return Promise.all(
    dates
      .filter(({ outcome }) => outcome === 'booked')
      .map(async ({ start, seriesDate }) => {
        const id = randomUUID();
        await Promise.all([
          insertLesson(
            tx,
            ...what,
            start,
            minutesAfter(start, durationMin),
            costCredits,
            seriesId,
            seriesDate,
            tx.now,
            id,
          ),
          placeHold(tx, { id, payerId, tutorId, costCredits }),
        ]);
        return id;
      }),
  );
}

export async function announceBooked(tx: Transaction, viewer: Viewer, lessonId: string, what = 'Lesson booked for') {
  const lesson = await readLesson(tx, viewer, lessonId);
  await announce(tx, lesson, {
    kind: 'booked',
    except: viewer.id,
    title: say`${what} ${lesson.start}`,
    body: say`${describe(lesson)}.`,
  });
  return showLesson(tx, viewer, lesson);
}

type Request = Parsed<'createBooking'>;

async function planOne(ctx: Context, request: Request & Wish) {
  const start = new Date(request.start);
  const calendar = await requireCalendar(ctx, request.tutorId, start);
  return planLessons(ctx, asOffered(request, calendar), [{ start }], { calendar });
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
  return announceBooked(tx, viewer, only(await savePlan(tx, plan)));
}

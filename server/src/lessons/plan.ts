import { randomUUID } from 'node:crypto';
import { counted, lessonCost, terms, type Quote, type WeekOutcome } from '@chalkhour/contract';
import { usageAround } from '../families/allowance';
import type { Context } from '../platform/context';
import { only, statement } from '../platform/database';
import type { Unsent } from '../platform/handlers';
import { conflict, type Refusal } from '../platform/refusal';
import { minuteOf, minutesAfter } from '../platform/time';
import type { Lesson } from '../schema';
import { requireCalendar, spansWhere, without, type Calendar } from '../slots/calendar';
import { earliestStart, lessonSpan, whyNotFree } from '../slots/freeTime';
import { meets, type Span } from '../slots/spans';
import { latestStart } from '../slots/windows';
import { freeUntil, isFreeToCancel } from './rules';

/** Everything about a lesson but its time. */
export type Wish = Pick<
  Lesson,
  'studentId' | 'tutorId' | 'payerId' | 'bookedById' | 'subject' | 'level' | 'location' | 'durationMin'
> & { studentName: string };

export interface WantedDate {
  start: Date;
  seriesDate?: string;
  /** For a week of a series that needs no deciding. */
  outcome?: WeekOutcome;
}

export interface Plan {
  wish: Wish;
  tutorName: string;
  /** Each with the id that its lesson would have. */
  dates: (WantedDate & { id: string; outcome: WeekOutcome })[];
  costCredits: number;
  available: number;
}

interface Circumstances {
  calendar: Calendar;
  /** Lessons that give way to these, with their times and their holds. */
  replacing?: Lesson[];
  /** The tutor's present rate, unless given. */
  costCredits?: number;
  /** If they have been read already. */
  means?: Means;
}

interface Means {
  available: number;
  monthlyLimit: number | null;
  lessons: Span[];
}

const findMeans = statement<Means>(`
  select available, ${spansWhere('student_id = $2 and starts_at > $4')} as lessons,
    (select monthly_limit from students where user_id = $2 and user_id = $3 and delegated_by is not null) as "monthlyLimit"
  from wallets where account_id = $1`);

/** The family's side of a plan: the payer's credits, and the student's limit and other lessons. */
const readMeans = async (ctx: Context, { payerId, studentId, bookedById }: Wish) =>
  only(await findMeans(ctx, payerId, studentId, bookedById, minutesAfter(ctx.now, -terms.longestLessonMin)));

/** The tutor's side and the family's, in one round trip. */
export async function readBothSides(ctx: Context, wish: Wish, from: Date, until = from) {
  const [calendar, means] = await Promise.all([requireCalendar(ctx, wish.tutorId, from, until), readMeans(ctx, wish)]);
  return { calendar, means };
}

/** Decides, for a booking, a series week and a move alike, which dates can be had and at what cost. It saves nothing. */
export async function planLessons(
  ctx: Context,
  wish: Wish,
  wanted: WantedDate[],
  circumstances: Circumstances,
): Promise<Plan> {
  const { studentId, payerId, durationMin } = wish;
  const { calendar, replacing = [], costCredits = lessonCost(calendar.ratePerHour, durationMin) } = circumstances;
  const means = circumstances.means ?? (await readMeans(ctx, wish));
  const diary = { ...calendar, lessons: without(calendar.lessons, replacing) };
  const studentBusy = without(means.lessons, replacing);
  const costOf = (which: (lesson: Lesson) => boolean) =>
    replacing.filter(which).reduce((sum, lesson) => sum + lesson.costCredits, 0);
  const available = means.available + costOf((lesson) => lesson.payerId === payerId);
  const limit = payerId === studentId ? null : means.monthlyLimit;
  const months: { from: Date; until: Date; room: number; spent: number }[] = [];
  let needed = 0;

  /** What a monthly limit leaves for the month of a date. A lesson that is replaced may always keep its own share. */
  async function monthAround(start: Date, monthlyLimit: number) {
    const known = months.find(({ from, until }) => from <= start && start < until);
    if (known) return known;
    const { from, until, used } = await usageAround(ctx, studentId, start);
    const freed = costOf(
      (lesson) =>
        lesson.bookedById === studentId && lesson.payerId !== studentId && from <= lesson.start && lesson.start < until,
    );
    const month = { from, until, room: Math.max(0, monthlyLimit - used) + freed, spent: 0 };
    months.push(month);
    return month;
  }

  async function decide(start: Date): Promise<WeekOutcome> {
    if (minuteOf(start) < earliestStart(diary, ctx.now)) return 'too_soon';
    const tutorsReason = whyNotFree(diary, start, durationMin);
    if (tutorsReason) return tutorsReason;
    if (meets(studentBusy, lessonSpan(start, durationMin))) return 'student_busy';
    if (limit !== null) {
      const month = await monthAround(start, limit);
      if (month.spent + costCredits > month.room) return 'over_limit';
      month.spent += costCredits;
    }
    needed += costCredits;
    return needed > available ? 'credits_short' : 'booked';
  }

  const dates: Plan['dates'] = [];
  for (const { start, seriesDate, outcome } of wanted)
    dates.push({ id: randomUUID(), start, seriesDate, outcome: outcome ?? (await decide(start)) });
  const allowed = months.length > 0 ? months.reduce((sum, { room }) => sum + room, 0) : Infinity;
  return { wish, tutorName: calendar.name, dates, costCredits, available: Math.min(available, allowed) };
}

const slotTaken = conflict('slot_taken', 'Slot no longer available');

export const objections: Record<WeekOutcome, Refusal | undefined> = {
  booked: undefined,
  already_booked: conflict('already_booked', 'That week already has its lesson.'),
  skipped: conflict('skipped', 'That week has been skipped.'),
  blocked: slotTaken,
  unavailable: slotTaken,
  clash: slotTaken,
  too_soon: conflict('too_soon', 'That time has passed, or is sooner than this tutor takes bookings.'),
  student_busy: conflict('student_busy', 'The student already has a lesson at that time.'),
  over_limit: conflict('over_limit', 'This would go over the monthly limit that your parent has set.'),
  credits_short: conflict('credits_short', 'There are not enough credits for this lesson.'),
};

/** The date that a person has picked must itself be bookable. */
export function objectionToFirst({ dates }: Plan, now: Date) {
  const { start, outcome } = only(dates);
  if (start > latestStart(now))
    return conflict('too_far', `Lessons can be booked up to ${terms.bookAheadDays} days ahead.`);
  return objections[outcome];
}

export function requireShownCost({ costCredits }: Plan, expectedCost: number | undefined) {
  if (expectedCost === undefined || expectedCost === costCredits) return;
  throw conflict(
    'price_changed',
    `A lesson now costs ${counted(costCredits, 'credit')}. Confirm again to book at that price.`,
  );
}

export function toQuote(
  { wish, dates, costCredits, available }: Plan,
  objected: Refusal | undefined,
  now: Date,
): Unsent<Quote> {
  const costOfAll = (outcome: WeekOutcome) => dates.filter((date) => date.outcome === outcome).length * costCredits;
  const total = costOfAll('booked');
  const first = only(dates);
  return {
    dates: dates.map(({ start, outcome }) => ({ start, outcome })),
    costCredits,
    total,
    available,
    balanceAfter: available - total,
    shortfall: Math.max(0, total + costOfAll('credits_short') - available),
    payerId: wish.payerId,
    freeUntil: isFreeToCancel(first, now) ? freeUntil(first.start) : null,
    refusal: objected ? { code: objected.code, message: objected.message } : null,
  };
}

import { UNMARKED_DAYS } from '../../lessons/unmarked';
import type { Context } from '../../platform/context';
import { only, statement } from '../../platform/database';
import { daysAfter } from '../../platform/time';
import { failingMail } from '../mail/queue';

/** Every page shows these counts, so none reads further than this. */
const MOST_COUNTED = 100;

// Each is ordered as its index is, which keeps the planner from trying the whole table in the hope of an early find.
const queues = {
  tutors: `tutors where status = 'pending'`,
  transfers: `transfers where status = 'waiting' order by number`,
  paidLate: 'purchases where paid_late order by created_at',
  problems: `reports where status = 'open' order by created_at`,
  unmarked: `bookings where status = 'booked' and starts_at <= $1 order by starts_at`,
  mail: failingMail,
};
export type Waiting = Record<keyof typeof queues, number>;

const counts = Object.entries(queues).map(
  ([name, rows]) => `(select count(*)::int from (select from ${rows} limit ${MOST_COUNTED}) few) as "${name}"`,
);
const countQueues = statement<Waiting>(`select ${counts.join(', ')}`);

/** How much of each kind needs a person. */
export const countWaiting = async (ctx: Context) =>
  only(await countQueues(ctx, daysAfter(ctx.now, -UNMARKED_DAYS.shownToOffice)));

export const spellCount = (count: number) => (count < MOST_COUNTED ? String(count) : `${MOST_COUNTED - 1}+`);

import { and, gt, ne, sql, type SQL } from 'drizzle-orm';
import { peopleIn, prepareLessons } from '../lessons/records';
import { cancellationNews, releaseAll } from '../lessons/settle';
import { notify } from '../notices/notify';
import type { Context, Transaction } from '../platform/context';
import { instantParam, prepared } from '../platform/database';
import { bookings, series } from '../schema';
import { markEnded } from '../series/end';

type Arrangement = typeof bookings | typeof series;

/** Prepares a reader of the future lessons and the series that a condition on their people picks. */
export function commitmentsWhere(whose: (table: Arrangement) => SQL | undefined) {
  const findLessons = prepareLessons(
    and(whose(bookings), sql`${bookings.status} = 'booked'`, gt(bookings.start, instantParam('now'))),
  );
  const findSeries = prepared((db) =>
    db
      .select()
      .from(series)
      .where(and(whose(series), ne(series.state, 'ended'))),
  );
  return async (ctx: Context, people: Record<string, string | string[]>) => {
    const [lessons, weekly] = await Promise.all([
      findLessons(ctx, { ...people, now: ctx.now }),
      findSeries(ctx, people),
    ]);
    return { lessons, series: weekly };
  };
}
export type Commitments = Awaited<ReturnType<ReturnType<typeof commitmentsWhere>>>;

export const peopleCommitted = (commitments: Commitments) =>
  [...commitments.lessons, ...commitments.series].flatMap(peopleIn);

export const costOfLeaving = (commitments: Commitments) => ({
  lessons: commitments.lessons.length,
  credits: commitments.lessons.reduce((sum, { costCredits }) => sum + costCredits, 0),
  series: commitments.series.filter(({ state }) => state === 'active').length,
});

/** Ends the series, cancels the lessons with release and tells those in them why. */
export async function unwind(tx: Transaction, commitments: Commitments, why: string, except?: string) {
  const [released] = await Promise.all([
    releaseAll(tx, commitments.lessons),
    ...commitments.series.map(({ id }) => markEnded(tx, id)),
  ]);
  await notify(tx, ...released.map((lesson) => cancellationNews(lesson, why, except)));
}

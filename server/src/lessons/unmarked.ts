import { and, lte, ne } from 'drizzle-orm';
import { notify } from '../notices/notify';
import { say } from '../notices/phrases';
import type { Sweep } from '../platform/queue';
import { daysAfter } from '../platform/time';
import { bookings } from '../schema';
import { announce } from './announce';
import { changeLesson } from './records';
import { callOff, cancellationNews } from './settle';
import { sweepLessons } from './sweepLessons';

/** How long after its start an unmarked lesson reaches each stage. None of them charges it. */
export const UNMARKED_DAYS = { tutorReminded: 1, shownToOffice: 7, released: 30 };

export const unmarkedFor = (days: number, now: Date) => lte(bookings.start, daysAfter(now, -days));

export const chaseUnmarkedLessons: Sweep = {
  name: 'chase_unmarked_lessons',
  every: 'minute',
  async run(ctx) {
    await sweepLessons(ctx, unmarkedFor(UNMARKED_DAYS.released, ctx.now), async (tx, lesson) =>
      notify(
        tx,
        cancellationNews(await callOff(tx, lesson), `It was not marked within ${UNMARKED_DAYS.released} days.`),
      ),
    );
    await sweepLessons(
      ctx,
      and(unmarkedFor(UNMARKED_DAYS.tutorReminded, ctx.now), ne(bookings.reminded, 'unmarked')),
      async (tx, lesson) => {
        await changeLesson(tx, lesson, { reminded: 'unmarked' });
        await announce(tx, lesson, {
          kind: 'unmarked',
          to: [lesson.tutorId],
          andParents: false,
          title: say`Mark your lesson with ${lesson.studentName}`,
          body: say`Say whether the lesson on ${lesson.start} was held. It earns nothing until you do.`,
        });
      },
    );
  },
};

import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { say } from '../notices/phrases';
import type { Sweep } from '../platform/queue';
import { hoursAfter } from '../platform/time';
import { bookings } from '../schema';
import { announce, describe } from './announce';
import { changeLesson } from './records';
import { sweepLessons } from './sweepLessons';

export const remindOfLessons: Sweep = {
  name: 'remind_of_lessons',
  every: 'minute',
  async run(ctx) {
    const startsWithin = (hours: number) =>
      and(gt(bookings.start, ctx.now), lte(bookings.start, hoursAfter(ctx.now, hours)));

    // The nearer reminder goes first, so that a late sweep sends one and not both.
    await sweepLessons(
      ctx,
      and(startsWithin(1), inArray(bookings.reminded, ['none', 'day_before'])),
      async (tx, lesson) => {
        await changeLesson(tx, lesson, { reminded: 'hour_before' });
        await announce(tx, lesson, {
          kind: 'starting',
          title: say`Reminder: ${lesson.subject} starts within the hour`,
          body: say`${describe(lesson)}, ${lesson.start}, ${lesson.location}.`,
        });
      },
    );

    const notJustArranged = sql`${bookings.revisedAt} <= ${bookings.start} - interval '24 hours'`;
    await sweepLessons(
      ctx,
      and(startsWithin(24), eq(bookings.reminded, 'none'), notJustArranged),
      async (tx, lesson) => {
        await changeLesson(tx, lesson, { reminded: 'day_before' });
        await announce(tx, lesson, {
          kind: 'reminder',
          // Twenty-five a week would bury a tutor's other notices.
          to: [lesson.studentId],
          title: say`Reminder: ${lesson.subject} on ${lesson.start}`,
          body: say`${describe(lesson)}, ${lesson.location}.`,
        });
      },
    );
  },
};

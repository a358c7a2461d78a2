import { terms, type Parsed } from '@chalkhour/contract';
import { ownFamily } from '../families/family';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/handlers';
import { whole } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { noNoticeOrGap } from '../slots/calendar';
import { freeSlots } from '../slots/freeSlots';
import { toWanted } from '../slots/windows';
import { readLesson } from './records';

export async function listSlots(ctx: Context, caller: Caller, { id, studentId, moving, ...when }: Parsed<'listSlots'>) {
  const wanted = toWanted({ ...when, timezone: when.timezone ?? caller.timezone }, ctx.now, terms.slotPageDays);
  if (!moving) {
    if (studentId) await ownFamily(ctx, caller, studentId);
    return whole(await freeSlots(ctx, id, wanted, { studentId }));
  }
  const lesson = await readLesson(ctx, caller, moving);
  if (lesson.tutorId !== id) throw notFound('lesson');
  const replacing = lesson.status === 'booked' ? [lesson] : [];
  const overrides = caller.id === id ? noNoticeOrGap : undefined;
  return whole(await freeSlots(ctx, id, wanted, { studentId: lesson.studentId, replacing, overrides }));
}

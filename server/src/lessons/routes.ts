import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { saveAvailability, showAvailability, showWeek } from './availability';
import { cancelLesson } from './cancel';
import { listLessons } from './lists';
import { markLesson } from './mark';
import { moveLesson } from './move';
import { listSlots } from './offeredSlots';
import { reportProblem } from './problems';
import { acceptProposal, dropProposal, proposeTime } from './proposals';
import { readLesson } from './records';
import { showLesson } from './show';
import { listSuggestions } from './suggestions';

export const lessonHandlers = {
  listSlots,
  listSuggestions,
  listBookings: listLessons,
  getBooking: async (ctx, viewer, { id }) => showLesson(ctx, viewer, await readLesson(ctx, viewer, id)),
  cancelBooking: atomic(cancelLesson('cancel')),
  skipBooking: atomic(cancelLesson('skip')),
  markBooking: atomic(markLesson),
  moveBooking: atomic(moveLesson),
  proposeTime: atomic(proposeTime),
  acceptProposal: atomic(acceptProposal),
  dropProposal: atomic(dropProposal),
  reportProblem: atomic(reportProblem),
  getAvailability: showAvailability,
  saveAvailability: atomic(saveAvailability),
  getWeek: showWeek,
} satisfies Partial<Handlers>;

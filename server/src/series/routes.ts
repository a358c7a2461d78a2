import { bookLesson, quoteLesson } from '../lessons/book';
import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { previewBreak, takeBreak } from './break';
import { changeSeries, quoteChange } from './change';
import { endSeries } from './end';
import { bookMissedWeek, listMissedWeeks } from './missedWeeks';
import { showOutlook } from './outlook';
import { restoreWeek } from './restore';
import { quoteResume, resumeSeries } from './resume';
import { listSeries } from './show';
import { quoteSeries, startSeries } from './start';

export const seriesHandlers = {
  quoteBooking: (ctx, caller, request) => (request.repeatWeekly ? quoteSeries : quoteLesson)(ctx, caller, request),
  createBooking: atomic((tx, caller, request) =>
    (request.repeatWeekly ? startSeries : bookLesson)(tx, caller, request),
  ),
  listSeries,
  endSeries: atomic(endSeries),
  quoteResume,
  resumeSeries: atomic(resumeSeries),
  quoteChange,
  changeSeries: atomic(changeSeries),
  listMissedWeeks,
  bookMissedWeek: atomic(bookMissedWeek),
  previewBreak,
  takeBreak: atomic(takeBreak),
  restoreWeek: atomic(restoreWeek),
  getOutlook: showOutlook,
} satisfies Partial<Handlers>;

import { counted, type Parsed } from '@chalkhour/contract';
import { notify } from '../notices/notify';
import type { Transaction } from '../platform/context';
import type { Caller } from '../platform/handlers';
import { conflict } from '../platform/refusal';
import { cancelCharge, lockLessonFor } from './rules';
import { callOff, cancellationNews, recordSkip } from './settle';
import { showLesson } from './show';

export const cancelLesson =
  (action: 'cancel' | 'skip') =>
  async (tx: Transaction, caller: Caller, { id, expectedCharge }: Parsed<'cancelBooking'>) => {
    const lesson = await lockLessonFor(tx, caller, id, action);
    const charge = cancelCharge({ lesson, viewer: caller, now: tx.now });
    if (charge !== expectedCharge) {
      throw conflict('price_changed', `Cancelling now costs ${counted(charge, 'credit')}. Confirm again to go ahead.`);
    }
    const cancelled = await callOff(tx, lesson, charge > 0 ? 'charged' : 'released');
    await recordSkip(tx, cancelled);
    const why = `${caller.role === 'tutor' ? 'The tutor' : caller.name} cancelled it.`;
    await notify(tx, cancellationNews(cancelled, why, caller.id));
    return showLesson(tx, caller, cancelled);
  };

import { z } from 'zod';
import { settleUnmarked } from '../../lessons/mark';
import { declineReport, refundLesson } from '../../lessons/problems';
import { explained } from '../inputs';
import { to } from '../links';
import { action } from '../routes';
import { credits } from '../ui/wording';
import { lessonPage } from './lesson';

const outcomes = { held: 'held', no_show: 'a no-show', cancelled: 'cancelled' };

const settle = action(
  lessonPage,
  'settle',
  explained.extend({ status: z.enum(['held', 'no_show', 'cancelled'], 'Say what happened') }),
  async (tx, _desk, { id, status, reason }) => {
    const { payerId } = await settleUnmarked(tx, id, status);
    return {
      did: `Settled a lesson as ${outcomes[status]}`,
      personId: payerId,
      reason,
      link: to.lesson(id),
      next: to.unmarked,
    };
  },
);

const refund = action(lessonPage, 'refund', explained, async (tx, _desk, { id, reason }) => {
  const { payerId, costCredits } = await refundLesson(tx, id, reason);
  return { did: `Refunded ${credits(costCredits)}`, personId: payerId, reason, link: to.lesson(id) };
});

const uphold = action(lessonPage, 'uphold', explained, async (tx, _desk, { id, reason }) => {
  const { payerId } = await declineReport(tx, id, reason);
  return { did: 'Answered a problem without a refund', personId: payerId, reason, link: to.lesson(id) };
});

export const lessonRoutes = [lessonPage, settle, refund, uphold];

import { limits, values } from '@chalkhour/contract';
import { z } from 'zod';
import { ownFamily } from '../../families/family';
import type { Transaction } from '../../platform/context';
import { badField } from '../../platform/refusal';
import { approveTutor, declineTutor } from '../../tutors/approval';
import { adjustWallets } from '../../wallet/adjust';
import { byId, explained, typedNumber } from '../inputs';
import { to } from '../links';
import { action } from '../routes';
import { tutorOverview } from '../tutors/overview';
import { credits } from '../ui/wording';
import { familyOverview } from './familyOverview';
import { personTab, readAccount } from './person';

const overviewPage = personTab('', byId, (ctx, person) =>
  (person.role === 'tutor' ? tutorOverview : familyOverview)(ctx, person),
);

const someCredits = explained.extend({ credits: typedNumber(1, limits.credits) });

/** The wallet refuses an overdraft by itself. This puts the figure beside the field. */
async function requireAvailable(tx: Transaction, id: string, wanted: number) {
  const { available } = await readAccount(tx, id);
  if (wanted > available) throw badField('credits', `That is more than the ${credits(available)} available`);
}

const adjust = action(
  overviewPage,
  'adjust',
  someCredits.extend({ direction: z.enum(['add', 'remove'], 'Choose whether to add or remove') }),
  async (tx, _desk, { id, direction, credits: count, reason }) => {
    const adding = direction === 'add';
    if (!adding) await requireAvailable(tx, id, count);
    await adjustWallets(tx, [{ accountId: id, amount: adding ? count : -count }], reason);
    return { did: `${adding ? 'Added' : 'Removed'} ${credits(count)}`, personId: id, reason, link: to.person(id) };
  },
);

const moveToParent = action(
  overviewPage,
  'move',
  someCredits.extend({ parentId: values.id }),
  async (tx, _desk, { id, parentId, credits: count, reason }) => {
    await ownFamily(tx, { id: parentId }, id);
    if (parentId === id) throw badField('parentId', 'Choose a parent');
    await requireAvailable(tx, id, count);
    await adjustWallets(
      tx,
      [
        { accountId: id, amount: -count },
        { accountId: parentId, amount: count },
      ],
      reason,
    );
    return {
      did: `Moved ${credits(count)} to a parent`,
      personId: id,
      reason,
      link: to.person(parentId, 'ledger'),
      next: to.person(id),
    };
  },
);

const approve = action(overviewPage, 'approve', byId, async (tx, _desk, { id }) => {
  await approveTutor(tx, id);
  return { did: 'Approved a tutor', personId: id, link: to.person(id) };
});

const decline = action(overviewPage, 'decline', explained, async (tx, _desk, { id, reason }) => {
  await declineTutor(tx, id, reason);
  return { did: 'Declined a tutor', personId: id, reason, link: to.person(id) };
});

export const personRoutes = [overviewPage, adjust, moveToParent, approve, decline];

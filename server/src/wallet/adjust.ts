import { counted } from '@chalkhour/contract';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { notify } from '../notices/notify';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import { lockPeople } from '../platform/locks';
import { notFound } from '../platform/refusal';
import { users } from '../schema';
import { postAdjustment } from './post';

/** The back office's correction. Two changes that cancel out move credits from one wallet to another. */
export async function adjustWallets(tx: Transaction, changes: { accountId: string; amount: number }[], reason: string) {
  await lockPeople(
    tx,
    changes.map(({ accountId }) => accountId),
  );
  for (const { accountId, amount } of changes) {
    // Credits left in a deleted account can still be written off or moved out.
    const canTake = and(
      eq(users.id, accountId),
      ne(users.role, 'tutor'),
      amount > 0 ? isNull(users.deletedAt) : undefined,
    );
    if (!(await tx.db.$count(users, canTake))) throw notFound('wallet');
    await postAdjustment(tx, accountId, amount, reason);
    await notify(tx, {
      kind: 'credits',
      to: [accountId],
      title: say`${counted(Math.abs(amount), 'credit')} ${amount > 0 ? 'added' : 'removed'} by the agency`,
      body: say`${reason}`,
      target: { kind: 'balance' },
    });
  }
}

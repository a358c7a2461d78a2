import type { Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../platform/context';
import { violated } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { lockPeople } from '../platform/locks';
import { Refusal } from '../platform/refusal';
import { users } from '../schema';
import { hashPassword } from './passwords';
import { showUser } from './profile';
import { endSessions } from './sessions';

export const noResetCode = { resetCodeHash: null, resetCodeExpiresAt: null };

export async function claimingEmail<Result>(write: PromiseLike<Result>) {
  try {
    return await write;
  } catch (error) {
    if (violated(error) !== 'users_email_unique') throw error;
    const message = 'An account with this email already exists';
    throw new Refusal(409, 'account_exists', `${message}.`, { email: message });
  }
}

export async function changePassword(tx: Transaction, caller: Caller, { newPassword }: Parsed<'changePassword'>) {
  await tx.db
    .update(users)
    .set({ passwordHash: await hashPassword(newPassword), ...noResetCode })
    .where(eq(users.id, caller.id));
  await endSessions(tx, caller.id, caller.sessionId);
}

export async function changeEmail(tx: Transaction, caller: Caller, { email }: Parsed<'changeEmail'>) {
  await lockPeople(tx, [caller.id]);
  // A mistyped address must learn nothing about a child, so email is off until it has been shown and agreed to.
  const unasked = { emailNotes: false, emailNotices: false, emailAsked: false };
  await claimingEmail(
    tx.db
      .update(users)
      .set({ email, ...unasked, ...noResetCode })
      .where(eq(users.id, caller.id)),
  );
  return showUser(tx, caller);
}

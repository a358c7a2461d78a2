import { terms, type Parsed } from '@chalkhour/contract';
import { and, eq, gt } from 'drizzle-orm';
import { agencySignature } from '../agency/agency';
import type { Context } from '../platform/context';
import { transact } from '../platform/database';
import type { Visitor } from '../platform/handlers';
import { lockCaller } from '../platform/locks';
import { sendMail } from '../platform/mail';
import { enqueue, type Delivery } from '../platform/queue';
import { forgive, limitGuesses, spend } from '../platform/rateLimits';
import { badField } from '../platform/refusal';
import { digest, randomCode } from '../platform/secrets';
import { minutesAfter } from '../platform/time';
import { users } from '../schema';
import { noResetCode } from './credentials';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';
import { findByEmail, welcome } from './signIn';

/** Draws the code as it sends, so that none waits readable in the queue or expires there. */
export const mailResetCode: Delivery<{ userId: string; email: string }> = {
  name: 'mail_reset_code',
  async send(ctx, { userId, email }) {
    const code = randomCode(terms.resetCodeLength, '0123456789');
    const { rowCount } = await ctx.db
      .update(users)
      .set({
        resetCodeHash: digest(ctx, `${email} ${code}`),
        resetCodeExpiresAt: minutesAfter(ctx.now, terms.resetCodeMinutes),
      })
      .where(and(eq(users.id, userId), eq(users.email, email)));
    if (!rowCount) return;
    await sendMail(ctx, {
      to: email,
      identity: `reset ${code}`,
      letter: {
        heading: 'Reset your Chalkhour password',
        paragraphs: [
          `Enter this code in the app within ${terms.resetCodeMinutes} minutes. If you did not ask for it, you need do nothing.`,
        ],
        cards: [{ label: 'Your code', text: code, isCode: true }],
      },
      footer: { text: await agencySignature(ctx) },
    });
  },
};

export async function requestResetCode(ctx: Context, { address }: Visitor, { email }: Parsed<'requestResetCode'>) {
  await spend(ctx, 'resetCodeByAddress', address);
  await spend(ctx, 'resetCode', email);
  const [user] = await findByEmail(ctx, { email });
  if (user) await enqueue(ctx, mailResetCode, { userId: user.id, email });
}

async function redeemCode(ctx: Context, { email, code, password }: Parsed<'resetPassword'>) {
  const passwordHash = await hashPassword(password);
  return transact(ctx, async (tx) => {
    // Waits for any write of a session that is about to be ended, which could otherwise undo the reset.
    for (const { id } of await findByEmail(tx, { email })) await lockCaller(tx, id);
    const [user] = await tx.db
      .update(users)
      .set({ passwordHash, ...noResetCode })
      .where(
        and(
          eq(users.email, email),
          eq(users.resetCodeHash, digest(tx, `${email} ${code}`)),
          gt(users.resetCodeExpiresAt, tx.now),
        ),
      )
      .returning();
    if (!user) throw badField('code', 'That code is wrong or has expired');
    await endSessions(tx, user.id);
    return welcome(tx, user);
  });
}

export async function resetPassword(ctx: Context, { address }: Visitor, input: Parsed<'resetPassword'>) {
  const signedIn = await limitGuesses(ctx, 'wrongPasswordByAddress', address, () =>
    limitGuesses(ctx, 'wrongResetCode', input.email, () => redeemCode(ctx, input)),
  );
  await forgive(ctx, 'wrongPassword', input.email);
  return signedIn;
}

import type { Parsed } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { param, prepared } from '../platform/database';
import type { Visitor } from '../platform/handlers';
import { limitGuesses } from '../platform/rateLimits';
import { Refusal } from '../platform/refusal';
import { users } from '../schema';
import { requirePassword } from './passwords';
import { showUser } from './profile';
import { openSession } from './sessions';

export const findByEmail = prepared((db) =>
  db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, param('email'))),
);

export const wrongSignIn = () => new Refusal(401, 'wrong_sign_in', 'That email and password do not match an account.');

export const welcome = async (ctx: Context, user: { id: string; passwordHash: string | null }) => ({
  token: await openSession(ctx, user),
  user: await showUser(ctx, user),
});

export const signIn = (ctx: Context, { address }: Visitor, { email, password }: Parsed<'signIn'>) =>
  limitGuesses(ctx, 'wrongPasswordByAddress', address, async () => {
    const [user] = await findByEmail(ctx, { email });
    await requirePassword(ctx, { account: email, password, hash: user?.passwordHash }, wrongSignIn);
    if (!user) throw wrongSignIn();
    return welcome(ctx, user);
  });

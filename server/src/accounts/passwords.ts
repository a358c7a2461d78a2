import { limits } from '@chalkhour/contract';
import bcrypt from 'bcrypt';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context, Transaction } from '../platform/context';
import { only } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { recall, writeOnce } from '../platform/idempotency';
import { limitGuesses } from '../platform/rateLimits';
import { Refusal } from '../platform/refusal';
import { users } from '../schema';

const COST = 10;

// Node has four threads for hashing, files and DNS alike. Two are left for the rest.
const inTurn = pLimit(2);

// A check counts as a wrong guess until it passes, so a burst of right ones must not all be under way together.
const fewAtOnce = pLimit(4);

// Compared against when there is no account, so that the answer takes as long either way.
const nobodysHash = bcrypt.genSaltSync(COST).padEnd(60, '.');

export const hashPassword = (password: string) => inTurn(() => bcrypt.hash(password, COST));

interface Attempt {
  /** Whose wrong guesses these count as. */
  account: string;
  password: string;
  hash: string | null | undefined;
}

export const requirePassword = (ctx: Context, { account, password, hash }: Attempt, refusal: () => Refusal) =>
  fewAtOnce(() =>
    limitGuesses(ctx, 'wrongPassword', account, async () => {
      const matches = await inTurn(() => bcrypt.compare(password, hash ?? nobodysHash));
      // bcrypt reads no further than its limit, so anything longer would pass on its beginning alone.
      if (!matches || Buffer.byteLength(password) > limits.passwordBytes) throw refusal();
    }),
  );

const wrongPassword = () =>
  new Refusal(403, 'wrong_password', 'That is not your password.', { password: 'That is not your password' });

/** Like `atomic`, for an action that asks for the caller's password again. */
export const atomicWithPassword =
  <Input extends { password: string }, Answer>(
    action: (tx: Transaction, caller: Caller, input: Input) => Promise<Answer>,
  ) =>
  async (ctx: Context, caller: Caller, input: Input) => {
    const earlier = await recall<Answer>(ctx, caller);
    if (earlier) return earlier.answer;
    const { hash } = only(await ctx.db.select({ hash: users.passwordHash }).from(users).where(eq(users.id, caller.id)));
    await requirePassword(ctx, { account: caller.id, password: input.password, hash }, wrongPassword);
    return writeOnce(ctx, caller, (tx) => action(tx, caller, input));
  };

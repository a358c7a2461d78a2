import type { Parsed } from '@chalkhour/contract';
import { and, eq } from 'drizzle-orm';
import { readAgency } from '../agency/agency';
import type { Context, Transaction } from '../platform/context';
import { only, transact } from '../platform/database';
import type { Visitor } from '../platform/handlers';
import { spend } from '../platform/rateLimits';
import { Refusal } from '../platform/refusal';
import { students, tutors, users, wallets } from '../schema';
import { claimingEmail } from './credentials';
import { hashPassword } from './passwords';
import { signIn, welcome } from './signIn';

export async function createAccount({ db, now }: Transaction, details: Omit<typeof users.$inferInsert, 'createdAt'>) {
  const user = only(
    await claimingEmail(
      db
        .insert(users)
        .values({ ...details, createdAt: now })
        .returning(),
    ),
  );
  if (user.role === 'tutor') await db.insert(tutors).values({ userId: user.id, timezone: user.timezone });
  else await db.insert(wallets).values({ accountId: user.id });
  if (user.role === 'student') await db.insert(students).values({ userId: user.id });
  return user;
}

export async function signUp(ctx: Context, visitor: Visitor, { password, ...details }: Parsed<'signUp'>) {
  await spend(ctx, 'signUpByAddress', visitor.address);
  const signUpKey = visitor.request?.key;
  const passwordHash = await hashPassword(password);
  const timezone = details.timezone ?? (await readAgency(ctx)).timezone;
  try {
    return await transact(ctx, async (tx) =>
      welcome(tx, await createAccount(tx, { ...details, timezone, passwordHash, signUpKey })),
    );
  } catch (error) {
    // Someone whose reply was lost and who tries again is signed in, not told that their own account exists.
    const repeated =
      error instanceof Refusal &&
      signUpKey &&
      (await ctx.db.$count(users, and(eq(users.email, details.email), eq(users.signUpKey, signUpKey))));
    if (repeated) return signIn(ctx, visitor, { email: details.email, password });
    throw error;
  }
}

import type { Parsed } from '@chalkhour/contract';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context, Transaction } from '../platform/context';
import { param, prepared, statement } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { signedOut } from '../platform/refusal';
import { tokenKind } from '../platform/secrets';
import { daysAfter, minutesAfter } from '../platform/time';
import { sessions, users } from '../schema';

const IDLE_DAYS = 90;
// Recording every use would turn each read into a write.
const USE_PRECISION_MINUTES = 60;

const sessionToken = tokenKind('session', z.object({ sessionId: z.string() }));

const lapsedBy = (now: Date) => daysAfter(now, -IDLE_DAYS);

/** The columns of a `Viewer`, for a query on `users`. */
export const viewerColumns = {
  id: users.id,
  role: users.role,
  suspended: sql<boolean>`users.role = 'tutor' and (select status = 'suspended' from tutors where user_id = users.id)`,
};

// Locking the user's row means that a password changed meanwhile opens no session.
const insertSession = statement<{ id: string }>(`
  insert into sessions (user_id, last_used_at)
  select id, $3 from users where id = $1 and password_hash = $2 for share
  returning id`);

export async function openSession(ctx: Context, user: { id: string; passwordHash: string | null }) {
  const [session] = await insertSession(ctx, user.id, user.passwordHash, ctx.now);
  if (!session) throw signedOut();
  return sessionToken.sign(ctx, { sessionId: session.id });
}

const findSession = prepared((db) =>
  db
    .select({
      ...viewerColumns,
      name: users.name,
      timezone: users.timezone,
      sessionId: sessions.id,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, param('sessionId'))),
);

const recordUse = statement('update sessions set last_used_at = $2 where id = $1');

export async function resumeSession(ctx: Context, sessionId: string) {
  const [user] = await findSession(ctx, { sessionId });
  if (!user || user.lastUsedAt <= lapsedBy(ctx.now)) throw signedOut();
  if (minutesAfter(user.lastUsedAt, USE_PRECISION_MINUTES) < ctx.now) await recordUse(ctx, sessionId, ctx.now);
  return user;
}

export async function authenticate(ctx: Context, token: string) {
  const claims = sessionToken.read(ctx, token);
  if (!claims) throw signedOut();
  return resumeSession(ctx, claims.sessionId);
}

export async function signOut({ db }: Context, { sessionId }: Caller) {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endSessions({ db }: Transaction, userId: string, keptId?: string) {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined));
}

export async function setPushToken({ db }: Transaction, { sessionId }: Caller, { token }: Parsed<'setPushToken'>) {
  // A phone that changed hands while offline must stop hearing about its last user.
  await db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, token));
  await db.update(sessions).set({ pushToken: token }).where(eq(sessions.id, sessionId));
}

export async function forgetLapsedSessions({ db, now }: Context) {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, lapsedBy(now)));
}

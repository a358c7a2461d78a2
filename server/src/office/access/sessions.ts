import { randomBytes, timingSafeEqual } from 'node:crypto';
import { eq, lte } from 'drizzle-orm';
import { requirePassword } from '../../accounts/passwords';
import type { Context } from '../../platform/context';
import { param, prepared, statement } from '../../platform/database';
import { Refusal } from '../../platform/refusal';
import { digest } from '../../platform/secrets';
import { hoursAfter, minutesAfter } from '../../platform/time';
import { administrators, agency, officeSessions } from '../../schema';
import { findAdministrator } from './administrators';

const IDLE_HOURS = 12;
const USE_PRECISION_MINUTES = 10;

export const newCookie = () => randomBytes(32).toString('base64url');

const sessionIdOf = (ctx: Context, cookie: string) => digest(ctx, `office session ${cookie}`);

/** Tied to the cookie, which a visitor has even before signing in, and which no other site can read. */
export const csrfTokenOf = (ctx: Context, cookie: string) => digest(ctx, `office form ${cookie}`);

export function requireCsrfToken(ctx: Context, cookie: string, sent: unknown) {
  const expected = Buffer.from(csrfTokenOf(ctx, cookie));
  const given = Buffer.from(typeof sent === 'string' ? sent : '');
  if (given.length !== expected.length || !timingSafeEqual(given, expected))
    throw new Refusal(403, 'stale_form', 'That form was out of date, so nothing was changed. Try again.');
}

export async function requireAdministrator(ctx: Context, email: string, password: string, refusal: () => Refusal) {
  const admin = await findAdministrator(ctx, email);
  // Guesses count against one password, so resetting it also lifts a lock-out.
  const account = `office ${email} ${admin?.passwordHash}`;
  await requirePassword(ctx, { account, password, hash: admin?.passwordHash }, refusal);
  if (!admin) throw refusal();
  return admin;
}

// A password that was changed meanwhile opens no session.
const insertSession = statement(`
  insert into office_sessions (id, administrator_id, last_used_at, kept_form)
  select $1, id, $2, $5 from administrators where id = $3 and password_hash = $4 for share`);

/** Gives the session's cookie. */
export async function openSession(
  ctx: Context,
  { id, passwordHash }: typeof administrators.$inferSelect,
  keptForm?: string,
) {
  await ctx.db.delete(officeSessions).where(lte(officeSessions.lastUsedAt, hoursAfter(ctx.now, -IDLE_HOURS)));
  const cookie = newCookie();
  await insertSession(ctx, sessionIdOf(ctx, cookie), ctx.now, id, passwordHash, keptForm);
  return cookie;
}

const findSession = prepared((db) => {
  const { id, name, email } = administrators;
  const { id: sessionId, lastUsedAt, confirmation, keptForm } = officeSessions;
  return db
    .select({ admin: { id, name, email, sessionId }, agency, lastUsedAt, confirmation, keptForm })
    .from(officeSessions)
    .innerJoin(administrators, eq(id, officeSessions.administratorId))
    .crossJoin(agency)
    .where(eq(sessionId, param('id')));
});

const recordUse = statement('update office_sessions set last_used_at = $2 where id = $1');

export async function resumeSession(ctx: Context, cookie: string) {
  const [session] = await findSession(ctx, { id: sessionIdOf(ctx, cookie) });
  if (!session || hoursAfter(session.lastUsedAt, IDLE_HOURS) <= ctx.now) return undefined;
  if (minutesAfter(session.lastUsedAt, USE_PRECISION_MINUTES) < ctx.now)
    await recordUse(ctx, session.admin.sessionId, ctx.now);
  return session;
}
export type Session = NonNullable<Awaited<ReturnType<typeof resumeSession>>>;

export async function confirmOnNextPage({ db }: Context, sessionId: string, confirmation: string) {
  await db.update(officeSessions).set({ confirmation }).where(eq(officeSessions.id, sessionId));
}

/** A confirmation and a kept form are each shown once. */
export async function forgetShown({ db }: Context, { admin, confirmation, keptForm }: Session) {
  if (!confirmation && !keptForm) return;
  const nothingToShow = { confirmation: null, keptForm: null };
  await db.update(officeSessions).set(nothingToShow).where(eq(officeSessions.id, admin.sessionId));
}

export async function endSession({ db }: Context, sessionId: string) {
  await db.delete(officeSessions).where(eq(officeSessions.id, sessionId));
}

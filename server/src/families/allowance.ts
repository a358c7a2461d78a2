import { eq } from 'drizzle-orm';
import { readAgency } from '../agency/agency';
import type { Context } from '../platform/context';
import { only, param, prepared, statement } from '../platform/database';
import type { Viewer } from '../platform/handlers';
import { wallClock } from '../platform/zones';
import { wallets } from '../schema';
import { ownFamily } from './family';

const findWallet = prepared((db) =>
  db
    .select({ available: wallets.available, held: wallets.held })
    .from(wallets)
    .where(eq(wallets.accountId, param('accountId'))),
);

export const walletOf = async (ctx: Context, accountId: string) => only(await findWallet(ctx, { accountId }));

const sumBooked = statement<{ credits: number }>(`
  select coalesce(sum(cost_credits), 0)::int as credits from bookings
  where student_id = $1 and booked_by_id = $1 and payer_id <> $1 and payment in ('on_hold', 'charged')
    and starts_at >= $2 and starts_at < $3`);

/** What a child has booked on a parent's credits for the month around an instant. Months are the agency's. */
export async function usageAround(ctx: Context, studentId: string, instant: Date) {
  const clock = wallClock((await readAgency(ctx)).timezone);
  const { from, until } = clock.month(clock.monthAt(instant));
  return { from, until, used: only(await sumBooked(ctx, studentId, from, until)).credits };
}

const sumHeld = statement<{ held: number }>(
  `select coalesce(sum(cost_credits), 0)::int as held from bookings where student_id = $1 and status = 'booked'`,
);

/** A linked student sees what they could spend and what their own lessons hold, and so nothing of a sibling's. */
export async function showWallet(ctx: Context, viewer: Viewer) {
  const family = viewer.role === 'student' ? await ownFamily(ctx, viewer, viewer.id) : undefined;
  const payerId = family?.delegatedBy ?? family?.parents[0]?.id;
  if (!family || !payerId) return walletOf(ctx, viewer.id);

  const { available } = await walletOf(ctx, payerId);
  const limit = family.delegatedBy === null ? null : family.monthlyLimit;
  const allowed = limit === null ? Infinity : Math.max(0, limit - (await usageAround(ctx, viewer.id, ctx.now)).used);
  return { available: Math.min(available, allowed), held: only(await sumHeld(ctx, viewer.id)).held };
}

export async function showAllowance(ctx: Context, student: Viewer) {
  const [family, { used }, { available }] = await Promise.all([
    ownFamily(ctx, student, student.id),
    usageAround(ctx, student.id, ctx.now),
    walletOf(ctx, student.id),
  ]);
  return { monthlyLimit: family.delegatedBy ? family.monthlyLimit : null, usedThisMonth: used, ownCredits: available };
}

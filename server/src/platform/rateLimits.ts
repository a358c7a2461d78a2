import { counted } from '@chalkhour/contract';
import { lt } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../schema';
import type { Context } from './context';
import { Refusal } from './refusal';
import { digest } from './secrets';

/** Those by network address are wide enough for a whole school behind one. */
export const rates = {
  wrongPassword: { points: 10, minutes: 15 },
  wrongPasswordByAddress: { points: 500, minutes: 15 },
  signUpByAddress: { points: 500, minutes: 60 },
  resetCode: { points: 5, minutes: 60 },
  resetCodeByAddress: { points: 200, minutes: 60 },
  wrongResetCode: { points: 10, minutes: 24 * 60 },
  wrongLinkCode: { points: 10, minutes: 60 },
  wrongLinkCodeByAddress: { points: 200, minutes: 60 },
  message: { points: 30, minutes: 1 },
};
type Rate = keyof typeof rates;

export class TooOften extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'too_often', `Too many tries. Try again in ${counted(Math.ceil(retryAfterSeconds / 60), 'minute')}.`);
  }
}

const limiterFor = ({ pool, limitAddresses }: Context, rate: Rate) =>
  limitAddresses || !rate.endsWith('ByAddress')
    ? new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: rate,
        points: rates[rate].points,
        duration: rates[rate].minutes * 60,
      })
    : undefined;

/** One IPv6 subscriber has a whole /64 of addresses to try from. */
function subscriberAt(address: string) {
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, 8).join('.');
}

const countedAs = (ctx: Context, key: string) => digest(ctx, ipaddr.isValid(key) ? subscriberAt(key) : key);

/** Counts one use. Call it outside a transaction: it needs a connection of its own, so that a refusal still counts. */
export async function spend(ctx: Context, rate: Rate, key: string) {
  try {
    await limiterFor(ctx, rate)?.consume(countedAs(ctx, key));
  } catch (error) {
    throw error instanceof RateLimiterRes ? new TooOften(Math.max(1, Math.ceil(error.msBeforeNext / 1000))) : error;
  }
}

/** Counts only attempts that throw. It pays first, so that a burst of guesses cannot outrun the count. */
export async function limitGuesses<Result>(ctx: Context, rate: Rate, key: string, attempt: () => Promise<Result>) {
  await spend(ctx, rate, key);
  const result = await attempt();
  await limiterFor(ctx, rate)?.reward(countedAs(ctx, key));
  return result;
}

export async function forgive(ctx: Context, rate: Rate, key: string) {
  await limiterFor(ctx, rate)?.delete(countedAs(ctx, key));
}

export async function forgetOldCounts({ db }: Context) {
  // The limiter keeps time by the system's clock.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

import { createHmac, randomInt } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { Context, Services } from './context';

/** Leaves out 0 O, 1 I L, 2 Z, 5 S and 8 B, which people mistake for each other. */
const UNMISTAKABLE = 'ACDEFGHJKMNPQRTUVWXY34679';

export const randomCode = (length: number, alphabet = UNMISTAKABLE) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Keyed, so that a copy of the database cannot be searched for the short secrets that go in. */
export const digest = ({ secret }: Pick<Services, 'secret'>, text: string) =>
  createHmac('sha256', secret).update(`digest\n${text}`).digest('base64url');

const secondsOf = (instant: Date) => Math.floor(instant.getTime() / 1000);

const TOKENS_REMEMBERED = 10_000;

/** A kind of signed token. The audience keeps one kind from passing for another. */
export function tokenKind<Claims extends object>(audience: string, claims: z.ZodType<Claims>, lifeSeconds?: number) {
  // One that never expires says the same each time that it is read with the same secret.
  const verified = new LRUCache<string, { secret: Services['secret']; says: Claims }>({ max: TOKENS_REMEMBERED });
  return {
    sign: ({ secret, now }: Context, payload: Claims) =>
      jwt.sign({ ...payload, ...(lifeSeconds && { exp: secondsOf(now) + lifeSeconds }) }, secret, {
        audience,
        noTimestamp: true,
      }),

    read({ secret, now }: Context, token: string) {
      const known = verified.get(token);
      if (known?.secret === secret) return known.says;
      try {
        const says = claims.parse(
          jwt.verify(token, secret, { audience, algorithms: ['HS256'], clockTimestamp: secondsOf(now) }),
        );
        if (!lifeSeconds) verified.set(token, { secret, says });
        return says;
      } catch {
        return undefined;
      }
    },
  };
}

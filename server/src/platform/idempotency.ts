import { and, eq, lt } from 'drizzle-orm';
import { rememberedAnswers, sessions } from '../schema';
import type { Context, Transaction } from './context';
import { param, prepared, statement, transact } from './database';
import type { Caller } from './handlers';
import { lockCaller } from './locks';
import { conflict, signedOut } from './refusal';
import { daysAfter } from './time';

const REMEMBERED_DAYS = 30;

const findAnswer = prepared((db) =>
  db
    .select({ fingerprint: rememberedAnswers.fingerprint, answer: rememberedAnswers.answer })
    .from(sessions)
    .leftJoin(
      rememberedAnswers,
      and(eq(rememberedAnswers.userId, sessions.userId), eq(rememberedAnswers.key, param('key'))),
    )
    .where(eq(sessions.id, param('sessionId'))),
);

const remember = statement(
  'insert into remembered_answers (user_id, key, fingerprint, answer, created_at) values ($1, $2, $3, $4, $5)',
);

/** The answer that this request has had before, if any. Also notices a session that has ended meanwhile. */
export async function recall<Answer>(ctx: Context, { sessionId, request }: Caller) {
  const [earlier] = await findAnswer(ctx, { sessionId, key: request?.key ?? null });
  if (!earlier) throw signedOut();
  if (earlier.fingerprint === null) return undefined;
  if (earlier.fingerprint !== request?.fingerprint) {
    throw conflict('key_reused', 'This request key has been used for a different request.');
  }
  return { answer: earlier.answer as Answer };
}

/** Runs a user's write in one transaction, and at most once for each request key. */
export async function writeOnce<Answer>(ctx: Context, caller: Caller, write: (tx: Transaction) => Promise<Answer>) {
  const outcome = await transact(
    ctx,
    async (tx): Promise<{ answer: Answer; fresh?: Caller['request'] }> => {
      const [, earlier] = await Promise.all([lockCaller(tx, caller.id), recall<Answer>(tx, caller)]);
      return earlier ?? { answer: await write(tx), fresh: caller.request };
    },
    (tx, { answer, fresh }) =>
      fresh && remember(tx, caller.id, fresh.key, fresh.fingerprint, JSON.stringify(answer), tx.now),
  );
  return outcome.answer;
}

/** Makes a route's handler of an action. */
export const atomic =
  <Input, Answer>(action: (tx: Transaction, caller: Caller, input: Input) => Promise<Answer>) =>
  (ctx: Context, caller: Caller, input: Input) =>
    writeOnce(ctx, caller, (tx) => action(tx, caller, input));

export async function forgetOldAnswers({ db, now }: Context) {
  await db.delete(rememberedAnswers).where(lt(rememberedAnswers.createdAt, daysAfter(now, -REMEMBERED_DAYS)));
}

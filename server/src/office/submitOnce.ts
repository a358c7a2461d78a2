import { and, eq } from 'drizzle-orm';
import type { Context, Transaction } from '../platform/context';
import { transact } from '../platform/database';
import { lockCaller } from '../platform/locks';
import { conflict } from '../platform/refusal';
import { digest } from '../platform/secrets';
import { rememberedAnswers } from '../schema';
import { confirmOnNextPage } from './access/sessions';
import { recordDeed, type Deed } from './audit/record';
import type { Desk } from './desk';

interface SentForm {
  /** Drawn each time that a form is shown. */
  key: string;
  contents: unknown;
}

type Outcome = Record<'did' | 'next', string>;

/** A form that is sent again, by a double click or a reload, changes nothing more and leads to the same page. */
export const submitOnce = (
  ctx: Context,
  desk: Desk,
  { key, contents }: SentForm,
  act: (tx: Transaction) => Promise<Deed>,
) =>
  transact(ctx, async (tx) => {
    const userId = desk.admin.id;
    const fingerprint = digest(tx, JSON.stringify(contents));
    await lockCaller(tx, userId);
    const [earlier] = await tx.db
      .select()
      .from(rememberedAnswers)
      .where(and(eq(rememberedAnswers.userId, userId), eq(rememberedAnswers.key, key)));
    let answer = earlier?.answer as Outcome | undefined;
    if (answer && earlier?.fingerprint !== fingerprint)
      throw conflict('form_reused', `You have sent this form before: “${answer.did}”. To do this too, send it again.`);

    if (!answer) {
      const deed = await act(tx);
      await recordDeed(tx, desk, deed);
      answer = { did: deed.did, next: deed.next ?? deed.link };
      await tx.db.insert(rememberedAnswers).values({ userId, key, fingerprint, answer, createdAt: tx.now });
    }
    await confirmOnNextPage(tx, desk.admin.sessionId, answer.did);
    return answer.next;
  });

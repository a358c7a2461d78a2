import { eq } from 'drizzle-orm';
import express from 'express';
import { z } from 'zod';
import { agencySignature } from '../agency/agency';
import { contextOf, type Context, type Services } from '../platform/context';
import { buttonStyle, letterAsHtml, type Letter } from '../platform/letter';
import { sendMail } from '../platform/mail';
import { tokenKind } from '../platform/secrets';
import { users } from '../schema';

const lists = { emailNotes: 'lesson notes', emailNotices: 'reminders and changes to lessons' };
type List = keyof typeof lists;

const unsubscribeToken = tokenKind(
  'unsubscribe',
  z.object({ userId: z.string(), list: z.enum(['emailNotes', 'emailNotices']) }),
);

/** Emails a reader if they want that list, and says whether it did. */
export async function mailSubscriber(
  ctx: Context,
  reader: typeof users.$inferSelect,
  list: List,
  identity: string,
  letter: Letter,
) {
  if (!reader.email || !reader[list]) return false;
  const footer = {
    text: `Times are in the ${reader.timezone} time zone. ${await agencySignature(ctx)}`,
    unsubscribeUrl: `${ctx.publicUrl}/unsubscribe/${unsubscribeToken.sign(ctx, { userId: reader.id, list })}`,
  };
  await sendMail(ctx, { to: reader.email, identity, letter, footer });
  return true;
}

/** Only a POST unsubscribes, as RFC 8058 has it, because mail scanners open every link. */
export const unsubscribeRouter = (services: Services) =>
  express.Router().all('/:token', async (request, response) => {
    const claims = unsubscribeToken.read(contextOf(services), request.params.token);
    if (!claims) {
      response.status(404).send(
        letterAsHtml({
          heading: 'This link does not work',
          paragraphs: ['You can turn email off in the app, under Settings.'],
        }),
      );
    } else if (request.method === 'POST') {
      await services.db
        .update(users)
        .set({ [claims.list]: false })
        .where(eq(users.id, claims.userId));
      const done = `We will no longer email you ${lists[claims.list]}. They are still in the app, where Settings can turn email back on.`;
      response.send(letterAsHtml({ heading: 'You are unsubscribed', paragraphs: [done] }));
    } else {
      const form = (
        <form method="post">
          <button style={buttonStyle}>Unsubscribe</button>
        </form>
      );
      response.send(
        letterAsHtml(
          { heading: 'Stop these emails?', paragraphs: [`You will still find ${lists[claims.list]} in the app.`] },
          undefined,
          form,
        ),
      );
    }
  });

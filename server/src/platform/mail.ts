import { createTransport } from 'nodemailer';
import type { Context } from './context';
import { letterAsHtml, letterAsText, type Footer, type Letter } from './letter';
import { withDeadline } from './ports';
import { digest } from './secrets';

const SILENCE_MS = 15_000;
const SEND_MS = 60_000;

export const openSmtp = (url: string, from: string) =>
  createTransport(
    {
      url,
      connectionTimeout: SILENCE_MS,
      greetingTimeout: SILENCE_MS,
      socketTimeout: 2 * SILENCE_MS,
      dnsTimeout: SILENCE_MS,
    },
    { from },
  );

interface Mail {
  to: string;
  /** The same on every try, so that a mailbox given a message twice shows it once. */
  identity: string;
  letter: Letter;
  footer: Footer;
}

export async function sendMail(ctx: Context, { to, identity, letter, footer }: Mail) {
  const sending = ctx.smtp.sendMail({
    to: { name: '', address: to },
    // A mail client would decode what looks like an RFC 2047 word in somebody's name.
    subject: letter.heading.replaceAll('=?', '= ?'),
    text: letterAsText(letter, footer),
    html: letterAsHtml(letter, footer),
    messageId: `<${digest(ctx, `${identity} ${to}`)}@${new URL(ctx.publicUrl).hostname}>`,
    ...(footer.unsubscribeUrl && {
      list: { unsubscribe: footer.unsubscribeUrl },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    }),
  });
  await withDeadline(SEND_MS, sending);
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: string[];
}

/** A real SMTP server on a free loopback port, which keeps what it is sent. */
export async function startMailbox() {
  const mailbox = { received: [] as ReceivedMail[], mood: 'accepting' as 'accepting' | 'refusing' | 'hanging' };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, greet) {
      if (mailbox.mood === 'accepting') greet();
      if (mailbox.mood === 'refusing') greet(Object.assign(new Error('Try again later'), { responseCode: 421 }));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, headerLines }) => {
        const headers = headerLines.map(({ line }) => line);
        for (const { address } of envelope.rcptTo)
          mailbox.received.push({ to: address, subject, text, html: html || '', headers });
        done();
      }, done);
    },
  });
  // A sender that is killed mid-message is no failure of the mailbox.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  });
}
export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

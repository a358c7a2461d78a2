import type { PushMessage } from '@chalkhour/contract';
import type { CardAnswer, CardProcessor, PushSender } from '../../server/src/platform/ports';

export class SettableClock {
  stoppedAt: Date | null = null;
  readonly now = () => this.stoppedAt ?? new Date();

  /** Null returns to real time. */
  set(instant: Date | string | null) {
    this.stoppedAt = instant === null ? null : new Date(instant);
  }
}

/** Accepts `tok_ok`, takes the money for `tok_slow` but loses its answer, and declines any other token. */
export class TestCards implements CardProcessor {
  readonly charges = new Map<string, CardAnswer>();

  async charge({ reference, token }: { reference: string; token: string }) {
    const answer: CardAnswer =
      this.charges.get(reference) ??
      (token === 'tok_ok' || token === 'tok_slow'
        ? { status: 'succeeded' }
        : { status: 'failed', message: 'Your card was declined. You have not been charged.' });
    this.charges.set(reference, answer);
    if (token === 'tok_slow') throw new Error('The processor timed out');
    return answer;
  }

  async lookUp(reference: string) {
    return this.charges.get(reference) ?? null;
  }
}

export class RecordedPush implements PushSender {
  private readonly sent: { token: string; message: PushMessage }[] = [];

  async send(token: string, message: PushMessage) {
    this.sent.push({ token, message });
  }

  sentTo(token: string) {
    return this.sent.filter((push) => push.token === token).map(({ message }) => message);
  }
}

import type { PushMessage } from '@chalkhour/contract';

export type Clock = () => Date;

export interface PushSender {
  /** Throwing has the message retried. */
  send(token: string, message: PushMessage): Promise<void>;
}

export type CardAnswer = { status: 'succeeded' | 'pending' } | { status: 'failed'; message: string };

export interface CardProcessor {
  /** Must take the money at most once for a `reference`, however often it is called. */
  charge(payment: { reference: string; token: string; amountMinor: number; currency: string }): Promise<CardAnswer>;
  /** Null if the processor has never seen the reference. */
  lookUp(reference: string): Promise<CardAnswer | null>;
}

/** Bounds a call through a port, whose other end may never answer. */
export function withDeadline<Result>(ms: number, call: Promise<Result>) {
  const signal = AbortSignal.timeout(ms);
  const late = new Promise<never>((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  return Promise.race([call, late]);
}

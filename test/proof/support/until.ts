import { vi } from 'vitest';
import { sized } from './size';

/** Waits for something that must happen. The bound is there to end a failing test, and is far past any slow machine. */
export const until = (happened: () => unknown, interval = 20) =>
  vi.waitUntil(happened, { interval, timeout: sized(100_000, 360_000) });

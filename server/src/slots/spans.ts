import { terms } from '@chalkhour/contract';
import type { Minute } from '../platform/time';

/** Half-open, so one that ends at 17:00 does not meet one that starts then. */
export type Span = [start: Minute, end: Minute];

/** Sorted, disjoint spans as start, end, start, end…, small enough to keep for every tutor. */
export type PackedSpans = Int32Array;

export const meets = (spans: Span[], [start, end]: Span) => spans.some((other) => other[0] < end && start < other[1]);

/** Sorts spans, drops empty ones and joins those that touch. */
export function merge(spans: Span[]) {
  const merged: Span[] = [];
  for (const [start, end] of spans.toSorted((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else if (start < end) merged.push([start, end]);
  }
  return merged;
}

/** Both lists must be merged. */
export function subtract(spans: Span[], holes: Span[]): PackedSpans {
  const edges: Minute[] = [];
  let next = 0;
  for (const span of spans) {
    let [start] = span;
    const [, end] = span;
    for (let hole = holes[next]; hole && hole[0] < end; hole = holes[++next]) {
      if (hole[0] > start) edges.push(start, hole[0]);
      start = Math.max(start, hole[1]);
      // This hole may reach into the next span too.
      if (hole[1] > end) break;
    }
    if (start < end) edges.push(start, end);
  }
  return Int32Array.from(edges);
}

// Every zone's offset is a whole number of steps, so UTC's grid is also the tutor's.
const STEP = terms.slotStepMin;

export interface Wanted {
  /** Merged. A lesson must lie wholly inside one. */
  windows: Span[];
  durationMin: number;
}

/** The earliest start from `notBefore` on at which a lesson fits. Search, slots and booking all decide by this. */
export function firstFit(free: PackedSpans, { windows, durationMin }: Wanted, notBefore: Minute) {
  let edge = 0;
  for (let index = 0; index < windows.length && edge < free.length;) {
    const window = windows[index]!;
    const freeEnd = free[edge + 1]!;
    const start = Math.ceil(Math.max(free[edge]!, window[0], notBefore) / STEP) * STEP;
    if (start + durationMin <= Math.min(freeEnd, window[1])) return start;
    if (freeEnd < window[1]) edge += 2;
    else index++;
  }
  return undefined;
}

export function allFits(free: PackedSpans, wanted: Wanted, notBefore: Minute) {
  const starts: Minute[] = [];
  for (
    let start = firstFit(free, wanted, notBefore);
    start !== undefined;
    start = firstFit(free, wanted, start + STEP)
  ) {
    starts.push(start);
  }
  return starts;
}

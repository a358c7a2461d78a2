import { setImmediate as letOthersIn } from 'node:timers/promises';

// One thread serves every request, so work on a whole file takes turns with them.

// Much shorter turns would leave a busy server reading one file for longer than a transaction may idle.
const TURN_MS = 5;
const PIECE_BYTES = 32_768;

export async function mapInTurns<Item, Result>(items: Iterable<Item>, work: (item: Item) => Result) {
  const results: Result[] = [];
  let turnBegan = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - turnBegan < TURN_MS) continue;
    await letOthersIn();
    turnBegan = performance.now();
  }
  return results;
}

export async function* piecesInTurns(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES)
    yield letOthersIn(bytes.subarray(start, start + PIECE_BYTES));
}

export const soaking = process.env.SOAK === '1';

/** The first size in `npm test`, the second in `npm run soak`. */
export const sized = <Size>(quick: Size, full: Size) => (soaking ? full : quick);

export const seed = Number(process.env.SEED || 1);

/** Prints a soak's figures, for docs/reliability.md. */
export function report(title: string, figures: object) {
  if (soaking) process.stdout.write(`${title} (seed ${seed}): ${JSON.stringify(figures)}\n`);
}

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

/** How often each name occurs. */
export function tally(names: string[]) {
  const counts: Record<string, number> = {};
  for (const name of names.toSorted()) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

import { hash } from 'node:crypto';
import { seed } from './size';

/** Dice that fall the same way for the same seed. */
export function seededRandom(stream = '') {
  let throws = 0;
  const fraction = () => hash('sha1', `${seed} ${stream} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
  };
}

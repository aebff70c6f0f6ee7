import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof seededRandom>;

/** The same seed gives the same draws. */
export function seededRandom(seed: string | number) {
  let drawn = 0;
  const fraction = () => createHash('sha1').update(`${seed}/${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  /** Both ends included. */
  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}

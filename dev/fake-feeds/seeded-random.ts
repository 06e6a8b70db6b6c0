import { createHash } from 'node:crypto';

/** Returns a number in [0, 1) that depends only on `seed`. */
export function getSeededFraction(seed: string): number {
  return createHash('sha1').update(seed).digest().readUInt32BE() / 2 ** 32;
}

/** Returns an integer in [0, `limit`) that depends only on `seed`. */
export function getSeededInteger(seed: string, limit: number): number {
  return Math.floor(getSeededFraction(seed) * limit);
}

/** Returns the item of `items` that `seed` selects. */
export function pickSeededItem<Item>(
  seed: string,
  items: readonly Item[]
): Item {
  const item = items[getSeededInteger(seed, items.length)];
  if (item === undefined) {
    throw new RangeError(`items must not be empty, seed ${seed}`);
  }
  return item;
}

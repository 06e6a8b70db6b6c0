import type { Location } from '@rightaway/contract';

import type { Range } from './columns';

/** Sorts after every character of a term or a normalized code. */
const PREFIX_END = '~';

/** Compares strings by code unit, so that every platform agrees. */
export function compareKeys<Key extends string | number>(
  first: Key,
  second: Key
): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The order of rows in a file, and of equally relevant search results. */
export function compareRank(first: Location, second: Location): number {
  return (
    Number(first.mode === 'bus') - Number(second.mode === 'bus') ||
    (second.rankWeight ?? 0) - (first.rankWeight ?? 0) ||
    first.name.length - second.name.length ||
    compareKeys(first.name, second.name) ||
    compareKeys(first.locality ?? '', second.locality ?? '') ||
    compareKeys(first.parentLocality ?? '', second.parentLocality ?? '') ||
    // Length first puts "Stand 2" before "Stand 10".
    (first.indicator?.length ?? 0) - (second.indicator?.length ?? 0) ||
    compareKeys(first.indicator ?? '', second.indicator ?? '') ||
    compareKeys(first.id, second.id)
  );
}

/** Returns the first index below `length` whose key is at least `key`. */
export function findLowerBound<Key extends string | number>(
  { length, getKey }: SortedKeys<Key>,
  key: Key
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export interface SortedKeys<Key> {
  readonly length: number;
  readonly getKey: (index: number) => Key;
}

export function findPrefixRange(
  keys: SortedKeys<string>,
  prefix: string
): Range {
  const start = findLowerBound(keys, prefix);
  const isEmpty =
    start === keys.length || !keys.getKey(start).startsWith(prefix);
  return {
    start,
    end: isEmpty ? start : findLowerBound(keys, prefix + PREFIX_END),
  };
}

export function findEqualRange(keys: SortedKeys<string>, key: string): Range {
  const start = findLowerBound(keys, key);
  let end = start;
  while (end < keys.length && keys.getKey(end) === key) end += 1;
  return { start, end };
}

import {
  assertUint32,
  type Columns,
  encodeIntegers,
  type GetColumn,
} from './columns';

/** A block has 64 values. */
const BLOCK_SHIFT = 6;

/**
 * Stores each value less the minimum of its block, in as few bits as the
 * largest difference needs. Smaller than a plain column, and slower to read.
 */
export function encodePackedIntegers(
  name: string,
  values: readonly number[]
): Columns {
  const minimums: number[] = [];
  values.forEach((value, index) => {
    assertUint32(name, value);
    const block = index >>> BLOCK_SHIFT;
    minimums[block] = Math.min(minimums[block] ?? value, value);
  });
  const differences = values.map(
    (value, index) => value - (minimums[index >>> BLOCK_SHIFT] ?? 0)
  );
  const bitWidth =
    32 - Math.clz32(differences.reduce((bits, value) => bits | value, 1));

  const words = new Uint32Array(Math.ceil((values.length * bitWidth) / 32) + 1);
  differences.forEach((difference, index) => {
    const word = Math.floor((index * bitWidth) / 32);
    const shift = (index * bitWidth) % 32;
    words[word] = (words[word] ?? 0) | (difference << shift);
    if (shift > 0) words[word + 1] = difference >>> (32 - shift);
  });
  return {
    [name]: words,
    ...encodeIntegers(`${name}.minimums`, minimums),
    ...encodeIntegers(`${name}.shape`, [values.length, bitWidth]),
  };
}

export function openPackedIntegers(
  getColumn: GetColumn,
  name: string
): { readonly length: number; readonly readValue: (index: number) => number } {
  const words = getColumn(name);
  const minimums = getColumn(`${name}.minimums`);
  const [length = 0, bitWidth = 0] = getColumn(`${name}.shape`);
  const mask = -1 >>> (32 - bitWidth);
  return {
    length,
    readValue(index) {
      const word = Math.floor((index * bitWidth) / 32);
      const shift = (index * bitWidth) % 32;
      const highBits = shift > 0 ? (words[word + 1] ?? 0) << (32 - shift) : 0;
      const bits = (highBits | ((words[word] ?? 0) >>> shift)) & mask;
      return (minimums[index >>> BLOCK_SHIFT] ?? 0) + (bits >>> 0);
    },
  };
}

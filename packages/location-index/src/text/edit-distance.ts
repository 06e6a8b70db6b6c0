/**
 * Compares `word` with `term`, allowing one inserted, omitted, replaced or
 * transposed character. Returns whether it matches all of `term` or a prefix.
 */
export function matchWithOneEdit(
  word: string,
  term: string
): 'whole' | 'prefix' | undefined {
  if (term.length < word.length - 1) return undefined;
  let index = 0;
  while (index < word.length && word[index] === term[index]) index += 1;

  // Most terms differ in the next character too, and need no substrings.
  if (
    index + 1 < word.length &&
    word[index + 1] !== term[index + 1] &&
    word[index + 1] !== term[index] &&
    word[index] !== term[index + 1]
  ) {
    return undefined;
  }

  const suffix = word.slice(index + 1);
  const isReplaced = term.startsWith(suffix, index + 1);
  const isTransposed =
    word[index] === term[index + 1] &&
    word[index + 1] === term[index] &&
    term.startsWith(suffix.slice(1), index + 2);
  const isInserted = term.startsWith(suffix, index);
  const isOmitted = term.startsWith(word.slice(index), index + 1);

  const lengthDifference = term.length - word.length;
  if (
    (lengthDifference === 0 && (isReplaced || isTransposed)) ||
    (lengthDifference === -1 && isInserted) ||
    (lengthDifference === 1 && isOmitted)
  ) {
    return 'whole';
  }
  return isReplaced || isTransposed || isInserted || isOmitted
    ? 'prefix'
    : undefined;
}

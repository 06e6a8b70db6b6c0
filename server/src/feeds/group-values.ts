/** Returns the defined values of each key, without repetition. */
export function groupDistinctValues(
  entries: readonly (readonly [key: string, value: string | undefined])[]
): Map<string, Set<string>> {
  const valuesByKey = new Map<string, Set<string>>();
  for (const [key, value] of entries) {
    if (value === undefined) continue;
    valuesByKey.set(
      key,
      (valuesByKey.get(key) ?? new Set<string>()).add(value)
    );
  }
  return valuesByKey;
}

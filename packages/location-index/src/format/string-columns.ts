import type { Columns, GetColumn } from './columns';
import { encodePackedIntegers, openPackedIntegers } from './packed-integers';

/** Stores UTF-8 end to end in `name`, with bounds in `<name>.offsets`. */
export function encodeStrings(
  name: string,
  strings: readonly string[]
): Columns {
  const encoder = new TextEncoder();
  // A UTF-16 code unit takes at most three bytes.
  const bytes = new Uint8Array(
    strings.reduce((total, { length }) => total + 3 * length, 0)
  );
  const offsets = [0];
  let byteLength = 0;
  for (const string of strings) {
    byteLength += encoder.encodeInto(
      string,
      bytes.subarray(byteLength)
    ).written;
    offsets.push(byteLength);
  }
  return {
    [name]: bytes.subarray(0, byteLength),
    ...encodePackedIntegers(`${name}.offsets`, offsets),
  };
}

export function openStrings(
  getColumn: GetColumn,
  name: string
): (index: number) => string {
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  const bytes = getColumn(name);
  const { readValue } = openPackedIntegers(getColumn, `${name}.offsets`);
  return (index) =>
    decoder.decode(bytes.subarray(readValue(index), readValue(index + 1)));
}

/** Stores each distinct string once, with references in `<name>.ids`. */
export function encodeDictionary(
  name: string,
  strings: readonly string[]
): Columns {
  const idsByString = new Map<string, number>();
  const ids = strings.map((string) => {
    const id = idsByString.get(string) ?? idsByString.size;
    if (id === idsByString.size) idsByString.set(string, id);
    return id;
  });
  return {
    ...encodeStrings(name, Array.from(idsByString.keys())),
    ...encodePackedIntegers(`${name}.ids`, ids),
  };
}

/** Caches the last value, which consecutive rows usually share. */
export function openDictionary<Value>(
  getColumn: GetColumn,
  { name, parse }: { name: string; parse: (string: string) => Value }
): (index: number) => Value {
  const readString = openStrings(getColumn, name);
  const ids = openPackedIntegers(getColumn, `${name}.ids`);
  let cached: { id: number; value: Value } | undefined;
  return (index) => {
    const id = ids.readValue(index);
    if (cached?.id !== id) cached = { id, value: parse(readString(id)) };
    return cached.value;
  };
}

/** Unsigned integers in the narrowest element type that holds them. */
export type Column = Uint8Array | Uint16Array | Uint32Array;

export type Columns = Readonly<Record<string, Column>>;

/** Throws an `IndexFormatError` if the file has no column of that name. */
export type GetColumn = (name: string) => Column;

/** From `start` up to, but not including, `end`. */
export interface Range {
  readonly start: number;
  readonly end: number;
}

const MAX_UINT32 = 0xffff_ffff;

/** Throws a `RangeError` for a value that a typed array would truncate. */
export function encodeIntegers(
  name: string,
  values: readonly number[]
): Columns {
  let maximum = 0;
  for (const value of values) {
    if (value !== value >>> 0) {
      throw new RangeError(
        `Column ${name} holds integers from 0 to ${MAX_UINT32}, received ${value}`
      );
    }
    if (value > maximum) maximum = value;
  }
  if (maximum <= 0xff) return { [name]: new Uint8Array(values) };
  if (maximum <= 0xffff) return { [name]: new Uint16Array(values) };
  return { [name]: new Uint32Array(values) };
}

/** Stores the lists end to end in `name`, with bounds in `<name>.offsets`. */
export function encodeIntegerLists(
  name: string,
  lists: readonly (readonly number[])[]
): Columns {
  const values: number[] = [];
  const offsets = [0];
  for (const list of lists) {
    for (const value of list) values.push(value);
    offsets.push(values.length);
  }
  return {
    ...encodeIntegers(name, values),
    ...encodeIntegers(`${name}.offsets`, offsets),
  };
}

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
    ...encodeIntegers(`${name}.offsets`, offsets),
  };
}

export function openStrings(
  getColumn: GetColumn,
  name: string
): (index: number) => string {
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  const bytes = getColumn(name);
  const offsets = getColumn(`${name}.offsets`);
  return (index) =>
    decoder.decode(bytes.subarray(offsets[index], offsets[index + 1]));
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
    ...encodeIntegers(`${name}.ids`, ids),
  };
}

export function openDictionary(
  getColumn: GetColumn,
  name: string
): (index: number) => string {
  const readString = openStrings(getColumn, name);
  const ids = getColumn(`${name}.ids`);
  return (index) => readString(ids[index] ?? 0);
}

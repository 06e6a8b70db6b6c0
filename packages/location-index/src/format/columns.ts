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
export function assertUint32(name: string, value: number): void {
  if (value !== value >>> 0) {
    throw new RangeError(
      `Column ${name} holds integers from 0 to ${MAX_UINT32}, received ${value}`
    );
  }
}

export function encodeIntegers(
  name: string,
  values: readonly number[]
): Columns {
  let maximum = 0;
  for (const value of values) {
    assertUint32(name, value);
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

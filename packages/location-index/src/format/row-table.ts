import {
  type Bearing,
  type BoundingBox,
  createLocationId,
  type Location,
  type Mode,
} from '@rightaway/contract';

import { normalizeCode } from '../text/normalize-text';
import {
  type Column,
  type Columns,
  encodeDictionary,
  encodeIntegers,
  encodeStrings,
  type GetColumn,
  openDictionary,
  openStrings,
} from './columns';
import {
  compareKeys,
  findEqualRange,
  findLowerBound,
  findPrefixRange,
  type SortedKeys,
} from './ordering';

/** Five decimals, about one metre. */
const UNITS_PER_DEGREE = 100_000;
/** Makes every stored latitude and longitude non-negative. */
const COORDINATE_BIAS = 180 * UNITS_PER_DEGREE;
/** The height of a latitude band in the position order, about 1.1 km. */
const BAND_UNITS = 1000;

/** The `modes` column holds indexes into this list. */
const STORED_MODES: readonly Mode[] = ['train', 'bus', 'air'];

type StoredLocalities = [locality: string | null, parent: string | null];
type StoredAttributes = [
  indicator: string | null,
  bearing: Bearing | null,
  rankWeight: number | null,
  aliases: string[] | null,
];

/** The locations of one file, in rank order, addressed by row number. */
export interface RowTable {
  readonly rowCount: number;
  readMode(row: number): Mode;
  readId(row: number): string;
  readLocation(row: number): Location;
  /** Rows whose code or short code, normalized, equals `code`. */
  findRowsByCode(code: string): number[];
  findRowsByCodePrefix(prefix: string): Column;
  findRowsInBox(box: BoundingBox): number[];
}

function encodeCoordinate(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) + COORDINATE_BIAS;
}

function decodeCoordinate(units = 0): number {
  return (units - COORDINATE_BIAS) / UNITS_PER_DEGREE;
}

/** Orders positions by latitude band, then by longitude. */
function getPositionKey(latUnits = 0, lonUnits = 0): number {
  return Math.floor(latUnits / BAND_UNITS) * 4 * COORDINATE_BIAS + lonUnits;
}

/** Stores the row numbers in the order of their keys, less empty keys. */
function encodeRowOrder(name: string, keys: (string | number)[]): Columns {
  const rows = keys.map((_, row) => row).filter((row) => keys[row] !== '');
  rows.sort(
    (first, second) =>
      compareKeys(keys[first] ?? '', keys[second] ?? '') || first - second
  );
  return encodeIntegers(name, rows);
}

export function* encodeRowTable(rows: readonly Location[]): Generator<Columns> {
  const lats = rows.map(({ lat }) => encodeCoordinate(lat));
  const lons = rows.map(({ lon }) => encodeCoordinate(lon));
  yield encodeIntegers(
    'modes',
    rows.map(({ mode }) => STORED_MODES.indexOf(mode))
  );
  yield encodeIntegers('lats', lats);
  yield encodeIntegers('lons', lons);
  yield encodeStrings(
    'codes',
    rows.map(({ code, shortCode = '' }) => `${code} ${shortCode}`)
  );
  yield encodeDictionary(
    'names',
    rows.map(({ name }) => name)
  );
  yield encodeDictionary(
    'localities',
    rows.map((row) => JSON.stringify([row.locality, row.parentLocality]))
  );
  yield encodeDictionary(
    'attributes',
    rows.map(({ indicator, bearing, rankWeight, aliases }) =>
      JSON.stringify([indicator, bearing, rankWeight, aliases])
    )
  );
  yield encodeRowOrder(
    'rowsByCode',
    rows.map(({ code }) => normalizeCode(code))
  );
  yield encodeRowOrder(
    'rowsByShortCode',
    rows.map(({ shortCode = '' }) => normalizeCode(shortCode))
  );
  yield encodeRowOrder(
    'rowsByPosition',
    lats.map((lat, row) => getPositionKey(lat, lons[row]))
  );
}

interface RowOrder<Key> extends SortedKeys<Key> {
  readonly rows: Column;
}

export function openRowTable(getColumn: GetColumn): RowTable {
  const modes = getColumn('modes');
  const lats = getColumn('lats');
  const lons = getColumn('lons');
  const readCodePair = openStrings(getColumn, 'codes');
  const readName = openDictionary(getColumn, 'names');
  const readLocalities = openDictionary(getColumn, 'localities');
  const readAttributes = openDictionary(getColumn, 'attributes');

  function readMode(row: number): Mode {
    return STORED_MODES[modes[row] ?? 0] ?? 'bus';
  }

  function readCodes(row: number): { code: string; shortCode: string } {
    const pair = readCodePair(row);
    const separatorIndex = pair.indexOf(' ');
    return {
      code: pair.slice(0, separatorIndex),
      shortCode: pair.slice(separatorIndex + 1),
    };
  }

  function openRowOrder<Key>(
    name: string,
    getRowKey: (row: number) => Key
  ): RowOrder<Key> {
    const rows = getColumn(name);
    return {
      rows,
      length: rows.length,
      getKey: (index) => getRowKey(rows[index] ?? 0),
    };
  }

  const codeOrder = openRowOrder('rowsByCode', (row) =>
    normalizeCode(readCodes(row).code)
  );
  const shortCodeOrder = openRowOrder('rowsByShortCode', (row) =>
    normalizeCode(readCodes(row).shortCode)
  );
  const positionOrder = openRowOrder('rowsByPosition', (row) =>
    getPositionKey(lats[row], lons[row])
  );

  return {
    rowCount: lats.length,
    readMode,
    readId: (row) => createLocationId(readMode(row), readCodes(row).code),

    readLocation(row) {
      const mode = readMode(row);
      const { code, shortCode } = readCodes(row);
      const localities: StoredLocalities = JSON.parse(readLocalities(row));
      const attributes: StoredAttributes = JSON.parse(readAttributes(row));
      const [indicator, bearing, rankWeight, aliases] = attributes;
      return {
        id: createLocationId(mode, code),
        mode,
        code,
        name: readName(row),
        indicator: indicator ?? undefined,
        lat: decodeCoordinate(lats[row]),
        lon: decodeCoordinate(lons[row]),
        locality: localities[0] ?? undefined,
        parentLocality: localities[1] ?? undefined,
        bearing: bearing ?? undefined,
        shortCode: shortCode || undefined,
        aliases: aliases ?? undefined,
        rankWeight: rankWeight ?? undefined,
      };
    },

    findRowsByCode: (code) =>
      [codeOrder, shortCodeOrder].flatMap((order) => {
        const { start, end } = findEqualRange(order, code);
        return Array.from(order.rows.subarray(start, end));
      }),

    findRowsByCodePrefix(prefix) {
      const { start, end } = findPrefixRange(codeOrder, prefix);
      return codeOrder.rows.subarray(start, end);
    },

    findRowsInBox(box) {
      const south = encodeCoordinate(box.south);
      const north = encodeCoordinate(box.north);
      const rows: number[] = [];
      let bandLat = south - (south % BAND_UNITS);
      for (; bandLat <= north; bandLat += BAND_UNITS) {
        const westKey = getPositionKey(bandLat, encodeCoordinate(box.west));
        const eastKey = getPositionKey(bandLat, encodeCoordinate(box.east));
        for (const row of positionOrder.rows.subarray(
          findLowerBound(positionOrder, westKey),
          findLowerBound(positionOrder, eastKey + 1)
        )) {
          const lat = lats[row] ?? 0;
          if (lat >= south && lat <= north) rows.push(row);
        }
      }
      return rows;
    },
  };
}

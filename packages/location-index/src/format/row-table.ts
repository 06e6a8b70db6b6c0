import {
  type Bearing,
  type BoundingBox,
  createLocationId,
  type Location,
  type Mode,
} from '@rightaway/contract';

import { normalizeCode } from '../text/normalize-text';
import { encodeCodes, openCodes } from './code-columns';
import {
  type Columns,
  encodeIntegers,
  type GetColumn,
  type Range,
} from './columns';
import {
  compareKeys,
  findEqualRange,
  findLowerBound,
  findPrefixRange,
  type SortedKeys,
} from './ordering';
import { encodePackedIntegers, openPackedIntegers } from './packed-integers';
import { encodeDictionary, openDictionary } from './string-columns';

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
  findRowsByCodePrefix(prefix: string): number[];
  findRowsInBox(box: BoundingBox): number[];
}

function encodeCoordinate(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) + COORDINATE_BIAS;
}

function decodeCoordinate(units: number): number {
  return (units - COORDINATE_BIAS) / UNITS_PER_DEGREE;
}

/** Orders positions by latitude band, then by longitude. */
function getPositionKey(latUnits: number, lonUnits: number): number {
  return Math.floor(latUnits / BAND_UNITS) * 4 * COORDINATE_BIAS + lonUnits;
}

/** Stores the row numbers in the order of their keys, less empty keys. */
function encodeRowOrder(name: string, keys: (string | number)[]): Columns {
  const rows = keys.map((_, row) => row).filter((row) => keys[row] !== '');
  rows.sort(
    (first, second) =>
      compareKeys(keys[first] ?? '', keys[second] ?? '') || first - second
  );
  return encodePackedIntegers(name, rows);
}

export function* encodeRowTable(rows: readonly Location[]): Generator<Columns> {
  const lats = rows.map(({ lat }) => encodeCoordinate(lat));
  const lons = rows.map(({ lon }) => encodeCoordinate(lon));
  yield encodeIntegers(
    'modes',
    rows.map(({ mode }) => STORED_MODES.indexOf(mode))
  );
  yield encodePackedIntegers('lats', lats);
  yield encodePackedIntegers('lons', lons);
  yield encodeCodes(rows);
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
    lats.map((lat, row) => getPositionKey(lat, lons[row] ?? 0))
  );
}

interface RowOrder<Key> extends SortedKeys<Key> {
  readonly listRows: (range: Range) => number[];
}

export function openRowTable(getColumn: GetColumn): RowTable {
  const modes = getColumn('modes');
  const readLat = openPackedIntegers(getColumn, 'lats').readValue;
  const readLon = openPackedIntegers(getColumn, 'lons').readValue;
  const readCodes = openCodes(getColumn);
  const readName = openDictionary(getColumn, { name: 'names', parse: String });
  const readLocalities = openDictionary<StoredLocalities>(getColumn, {
    name: 'localities',
    parse: JSON.parse,
  });
  const readAttributes = openDictionary<StoredAttributes>(getColumn, {
    name: 'attributes',
    parse: JSON.parse,
  });

  function readMode(row: number): Mode {
    return STORED_MODES[modes[row] ?? 0] ?? 'bus';
  }

  function openRowOrder<Key>(
    name: string,
    getRowKey: (row: number) => Key
  ): RowOrder<Key> {
    const { length, readValue } = openPackedIntegers(getColumn, name);
    return {
      length,
      listRows: ({ start, end }) =>
        Array.from({ length: end - start }, (_, index) =>
          readValue(start + index)
        ),
      getKey: (index) => getRowKey(readValue(index)),
    };
  }

  const codeOrder = openRowOrder('rowsByCode', (row) =>
    normalizeCode(readCodes(row).code)
  );
  const shortCodeOrder = openRowOrder('rowsByShortCode', (row) =>
    normalizeCode(readCodes(row).shortCode)
  );
  const positionOrder = openRowOrder('rowsByPosition', (row) =>
    getPositionKey(readLat(row), readLon(row))
  );

  return {
    rowCount: modes.length,
    readMode,
    readId: (row) => createLocationId(readMode(row), readCodes(row).code),

    readLocation(row) {
      const mode = readMode(row);
      const { code, shortCode } = readCodes(row);
      const localities = readLocalities(row);
      const [indicator, bearing, rankWeight, aliases] = readAttributes(row);
      return {
        id: createLocationId(mode, code),
        mode,
        code,
        name: readName(row),
        indicator: indicator ?? undefined,
        lat: decodeCoordinate(readLat(row)),
        lon: decodeCoordinate(readLon(row)),
        locality: localities[0] ?? undefined,
        parentLocality: localities[1] ?? undefined,
        bearing: bearing ?? undefined,
        shortCode: shortCode || undefined,
        aliases: aliases ?? undefined,
        rankWeight: rankWeight ?? undefined,
      };
    },

    findRowsByCode: (code) =>
      [codeOrder, shortCodeOrder].flatMap((order) =>
        order.listRows(findEqualRange(order, code))
      ),

    findRowsByCodePrefix: (prefix) =>
      codeOrder.listRows(findPrefixRange(codeOrder, prefix)),

    findRowsInBox(box) {
      const south = encodeCoordinate(box.south);
      const north = encodeCoordinate(box.north);
      const rows: number[] = [];
      let bandLat = south - (south % BAND_UNITS);
      for (; bandLat <= north; bandLat += BAND_UNITS) {
        const westKey = getPositionKey(bandLat, encodeCoordinate(box.west));
        const eastKey = getPositionKey(bandLat, encodeCoordinate(box.east));
        for (const row of positionOrder.listRows({
          start: findLowerBound(positionOrder, westKey),
          end: findLowerBound(positionOrder, eastKey + 1),
        })) {
          const lat = readLat(row);
          if (lat >= south && lat <= north) rows.push(row);
        }
      }
      return rows;
    },
  };
}

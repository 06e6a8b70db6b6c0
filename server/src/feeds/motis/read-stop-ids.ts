import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { describeError } from '../../describe-error';

const STATION_LOCATION_TYPE = '1';
const CRS_PATTERN = /^[A-Z]{3}$/;

function parseStopIds(bytes: Buffer): Map<string, string> {
  const rows = parse<Partial<Record<string, string>>>(bytes, {
    bom: true,
    columns: (names) => names.map((name) => name.toLowerCase()),
    skipEmptyLines: true,
    trim: true,
  });
  const stopIdsByCode = new Map<string, string>();
  for (const { stop_id: stopId, stop_code: code = '', ...row } of rows) {
    const isStation = row.location_type === STATION_LOCATION_TYPE;
    if (isStation && stopId && CRS_PATTERN.test(code)) {
      stopIdsByCode.set(code, stopId);
    }
  }
  if (stopIdsByCode.size === 0) {
    throw new Error(
      'no row has a stop_id, a CRS stop_code and location_type 1'
    );
  }
  return stopIdsByCode;
}

/** Reads a GTFS `stops.txt` and returns each station's `stop_id` by CRS code. */
export async function readStopIds(
  stopsFile: string
): Promise<Map<string, string>> {
  try {
    return parseStopIds(await readFile(stopsFile));
  } catch (error) {
    throw new Error(`Cannot use JOURNEY_STOPS_FILE: ${describeError(error)}`);
  }
}

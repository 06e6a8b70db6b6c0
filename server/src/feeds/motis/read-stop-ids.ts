import { CRS_CODE_PATTERN } from '@rightaway/contract';

import { describeError } from '../../describe-error';
import {
  defineTableFormat,
  readTable,
} from '../../locations/import/csv/read-table';

const STATION_LOCATION_TYPE = '1';

const format = defineTableFormat({
  columns: {
    stopId: ['stop_id'],
    code: ['stop_code'],
    locationType: ['location_type'],
  },
  parseRow: (getCell) =>
    getCell('locationType') === STATION_LOCATION_TYPE &&
    CRS_CODE_PATTERN.test(getCell('code'))
      ? { code: getCell('code'), stopId: getCell('stopId') }
      : 'no station with a CRS code',
});

/** Reads a GTFS `stops.txt` and returns each station's `stop_id` by CRS code. */
export async function readStopIds(
  stopsFile: string
): Promise<Map<string, string>> {
  const stopIdsByCode = new Map<string, string>();
  try {
    for await (const stations of readTable(stopsFile, { format })) {
      for (const { code, stopId } of stations) stopIdsByCode.set(code, stopId);
    }
  } catch (error) {
    throw new Error(`Cannot use JOURNEY_STOPS_FILE: ${describeError(error)}`);
  }
  return stopIdsByCode;
}

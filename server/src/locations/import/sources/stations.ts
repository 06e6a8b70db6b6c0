import { CRS_CODE_PATTERN } from '@rightaway/contract';

import { estimateStationRankWeight } from '../../rank-weight';
import { defineTableFormat } from '../csv/read-table';
import {
  parseGroupedNumber,
  parseLocation,
  readNameAndPosition,
} from './parse-cells';

const MAX_PASSENGER_COUNT = 1_000_000_000;

export const stationsFormat = defineTableFormat({
  columns: {
    code: ['crsCode', 'crs'],
    name: ['stationName', 'name'],
    lat: ['lat', 'latitude'],
    lon: ['long', 'longitude', 'lon'],
  },
  parseRow: (getCell) => {
    const code = getCell('code').toUpperCase();
    if (!CRS_CODE_PATTERN.test(code)) return 'invalid code';
    return parseLocation({
      mode: 'train',
      code,
      ...readNameAndPosition(getCell),
      rankWeight: estimateStationRankWeight(code),
    });
  },
});

/** The Office of Rail and Road's table 1410. */
export const stationUsageFormat = defineTableFormat({
  columns: {
    code: ['Three Letter Code (TLC)', 'TLC', 'crsCode'],
    passengerCount: ['Entries and exits: All tickets', 'Entries and exits'],
  },
  parseRow: (getCell) => {
    const code = getCell('code').toUpperCase();
    if (!CRS_CODE_PATTERN.test(code)) return 'invalid code';
    const countText = getCell('passengerCount');
    if (!/\d/.test(countText)) return 'no passenger count';
    const count = Math.round(parseGroupedNumber(countText));
    return count >= 0 && count <= MAX_PASSENGER_COUNT
      ? { code, passenger_count: count }
      : 'invalid passenger count';
  },
});

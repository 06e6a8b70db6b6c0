import {
  bearingSchema,
  type Coordinates,
  isTranslinkLocation,
} from '@rightaway/contract';
import proj4 from 'proj4';

import { getStopRankWeight } from '../../rank-weight';
import { defineTableFormat } from '../csv/read-table';
import { normalizeIndicator } from './normalize-indicator';
import {
  isAtcoCode,
  normalizeText,
  parseDecimal,
  parseGroupedNumber,
  parseLocation,
} from './parse-cells';

/** Without the `towgs84` datum shift, positions are about 100 m out. */
const BRITISH_NATIONAL_GRID = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +units=m +towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489'
);

/** On-street stops, bus station bays and variable bays. */
const BUS_STOP_TYPE = /^BC[TSQ]$/i;
const PLACEHOLDER_NAME = /^DELETED\b|\bDummy Stop\b/;

function convertGridReference(easting: number, northing: number): Coordinates {
  if (!(easting > 0 && northing > 0 && Number.isFinite(easting + northing))) {
    return { lat: NaN, lon: NaN };
  }
  const { x, y } = BRITISH_NATIONAL_GRID.inverse({ x: easting, y: northing });
  return { lat: y, lon: x };
}

export const naptanFormat = defineTableFormat({
  columns: {
    code: ['ATCOCode'],
    shortCode: ['NaptanCode'],
    name: ['CommonName'],
    indicator: ['Indicator'],
    bearing: ['Bearing'],
    locality: ['LocalityName'],
    parentLocality: ['ParentLocalityName'],
    gridType: ['GridType'],
    easting: ['Easting'],
    northing: ['Northing'],
    lon: ['Longitude'],
    lat: ['Latitude'],
    stopType: ['StopType'],
    busStopType: ['BusStopType'],
    status: ['Status'],
  },
  optionalColumns: ['gridType'],
  parseRow: (getCell) => {
    const status = getCell('status');
    if (/^(inactive|del(eted)?|pen(ding)?)$/i.test(status)) return 'not active';
    if (!/^act(ive)?$/i.test(status)) return 'invalid status';
    if (!BUS_STOP_TYPE.test(getCell('stopType'))) return 'not a bus stop';
    if (/^FLX$/i.test(getCell('busStopType'))) return 'flexible zone';
    if (PLACEHOLDER_NAME.test(getCell('name'))) return 'placeholder';
    const code = getCell('code');
    if (!isAtcoCode(code) || isTranslinkLocation({ mode: 'bus', code })) {
      return 'invalid code';
    }

    // Some rows that have both forms have a grid reference that is far out.
    let lat = parseDecimal(getCell('lat'));
    let lon = parseDecimal(getCell('lon'));
    const hasPosition = getCell('lat') && getCell('lon') && lat !== 0;
    if (!hasPosition && /^(UKOS)?$/i.test(getCell('gridType'))) {
      ({ lat, lon } = convertGridReference(
        parseGroupedNumber(getCell('easting')),
        parseGroupedNumber(getCell('northing'))
      ));
    }

    const bearing = getCell('bearing').toUpperCase();
    const indicator = normalizeIndicator(getCell('indicator'));
    const parentLocality = normalizeText(getCell('parentLocality'));
    return parseLocation({
      mode: 'bus',
      code,
      name: getCell('name'),
      indicator,
      lat,
      lon,
      locality: normalizeText(getCell('locality')),
      parentLocality,
      bearing: bearingSchema.options.find((option) => option === bearing),
      shortCode: normalizeText(getCell('shortCode')),
      rankWeight: getStopRankWeight({
        isInBusStation: !/^BCT$/i.test(getCell('stopType')),
        indicator,
        parentLocality,
      }),
    });
  },
});

import { isTranslinkLocation } from '@rightaway/contract';

import { estimateStationRankWeight } from '../../rank-weight';
import { defineTableFormat } from '../csv/read-table';
import {
  isAtcoCode,
  normalizeText,
  parseLocation,
  readNameAndPosition,
  removeDigitGrouping,
} from './parse-cells';

const MAX_SLUG_LENGTH = 50;

/** `LocalityName` is an operating district, which reaches far beyond its town. */
function describeDistrict(district = ''): string | undefined {
  if (/^(Ulsterbus|Flexibus|)$/i.test(district)) return undefined;
  if (/^Belfast( Metro.*)?$/i.test(district)) return 'Belfast';
  if (/^Belfast/i.test(district)) return 'Belfast area';
  if (/^Derry ?City$/i.test(district)) return 'Derry/Londonderry';
  if (/^(Londonderry|Foyle)/i.test(district)) return 'Derry/Londonderry area';
  return `${district} area`;
}

export const translinkStopsFormat = defineTableFormat({
  // Easting and Northing are Irish Grid references, and are never read.
  columns: {
    code: ['AtcoCode'],
    name: ['CommonName'],
    district: ['LocalityName'],
    lat: ['Latitude'],
    lon: ['Longitude'],
  },
  parseRow: (getCell) => {
    // The workbook stores codes as numbers, which a spreadsheet may format.
    const code = removeDigitGrouping(getCell('code')).replace(/[.,]0+$/, '');
    if (!isAtcoCode(code) || !isTranslinkLocation({ mode: 'bus', code })) {
      return 'invalid code';
    }
    return parseLocation({
      mode: 'bus',
      code,
      ...readNameAndPosition(getCell),
      locality: describeDistrict(normalizeText(getCell('district'))),
    });
  },
});

export const translinkStationsFormat = defineTableFormat({
  columns: {
    name: ['name'],
    alternativeName: ['alternative_name'],
    lat: ['latitude', 'lat'],
    lon: ['longitude', 'long', 'lon'],
  },
  optionalColumns: ['alternativeName'],
  parseRow: (getCell) => {
    const slug = normalizeText(getCell('name'))
      ?.normalize('NFD')
      .toLowerCase()
      .replace(/['\p{M}]/gu, '')
      .match(/[a-z0-9]+/g)
      ?.join('-');
    if (!slug || slug.length > MAX_SLUG_LENGTH) return 'invalid name';
    const code = `ni-${slug}`;
    const alternativeName = normalizeText(getCell('alternativeName'));
    return parseLocation({
      mode: 'train',
      code,
      ...readNameAndPosition(getCell),
      locality: 'Northern Ireland',
      aliases: alternativeName ? [alternativeName] : undefined,
      rankWeight: estimateStationRankWeight(code),
    });
  },
});

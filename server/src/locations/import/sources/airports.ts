import { estimateAirportRankWeight } from '../../rank-weight';
import { defineTableFormat } from '../csv/read-table';
import {
  normalizeText,
  parseLocation,
  readNameAndPosition,
} from './parse-cells';

const ISLAND_GROUP = /Isles|Islands|Shetland/;

/** OurAirports' `airports.csv`. */
export const airportsFormat = defineTableFormat({
  columns: {
    code: ['iata_code'],
    name: ['name'],
    type: ['type'],
    lat: ['latitude_deg'],
    lon: ['longitude_deg'],
    country: ['iso_country'],
    municipality: ['municipality'],
    isScheduled: ['scheduled_service'],
    keywords: ['keywords'],
  },
  parseRow: (getCell) => {
    if (getCell('country').toUpperCase() !== 'GB') return 'outside the UK';
    if (!/^(y|yes|true|1)\b/i.test(getCell('isScheduled'))) {
      return 'no scheduled service';
    }
    const code = getCell('code').toUpperCase();
    if (!/^[A-Z]{3}$/.test(code)) return 'no IATA code';

    // Travellers search for an island group ("Scilly"), but a county would
    // make "york" match "Leeds, West Yorkshire".
    const [town = '', region = ''] = getCell('municipality').split(',');
    const aliases = getCell('keywords')
      .split(',')
      .flatMap((keyword) => normalizeText(keyword) ?? []);
    return parseLocation({
      mode: 'air',
      code,
      ...readNameAndPosition(getCell),
      locality: normalizeText(town),
      parentLocality: ISLAND_GROUP.test(region)
        ? normalizeText(region)
        : undefined,
      aliases: aliases.length > 0 ? aliases : undefined,
      rankWeight: estimateAirportRankWeight(
        code,
        getCell('type').toLowerCase()
      ),
    });
  },
});

import type { Location, Mode } from '@rightaway/contract';

import { encodeLocationIndex, openLocationIndex } from '../index';

export const TEST_METADATA = {
  version: 'test:1',
  importedAt: '2027-01-04T03:00:00Z',
  isSample: true,
};

export function createLocation(
  id: string,
  name: string,
  fields: Partial<Location> = {}
): Location {
  const [mode, ...codeParts] = id.split('-');
  const code = codeParts.join('-');
  return { id, mode: mode as Mode, code, name, lat: 52, lon: -1, ...fields };
}

const STATIONS = [
  ['train-LST', 'London Liverpool Street', 96],
  ['train-WAT', 'London Waterloo', 94],
  ['train-BHM', 'Birmingham New Street', 91],
  ['train-STP', 'London St Pancras International', 90],
  ['train-KGX', 'London Kings Cross', 89],
  ['train-MAN', 'Manchester Piccadilly', 89],
  ['air-MAN', 'Manchester Airport', 88],
  ['train-EDB', 'Edinburgh Waverley', 88],
  ['train-YRK', 'York', 84],
  ['train-NCL', 'Newcastle', 84],
  ['train-OXF', 'Oxford', 82],
  ['train-HWV', 'Heathrow Terminal 5', 80],
  ['train-MCO', 'Manchester Oxford Road', 79],
  ['train-SAC', 'St Albans City', 78],
  ['train-EPH', 'Elephant & Castle', 75],
  ['train-SAV', 'Stratford-upon-Avon', 70],
  ['train-WLO', 'Waterloo (Merseyside)', 70],
  ['train-BSH', 'Bushey', 65],
  ['train-SJP', 'St James Park', 60],
  ['train-NEW', 'Newcraighall', 55],
  ['train-YRT', 'Yorton', 40],
  ['train-ni-bangor', 'Bangor', 60],
] as const;

const BUS_STOPS = [
  ['bus-3290A', 'York', 'Langho'],
  ['bus-3290B', 'York Station', 'York'],
  ['bus-3290C', 'Bus Station', 'York'],
  ['bus-0400A', 'Oxford Street', 'High Wycombe'],
  ['bus-3400A', 'High Street', 'Oxford'],
  ['bus-3400B', 'Station Road', 'Oxford'],
  ['bus-3400C', 'Mill Rd/High St', 'Witney'],
  ['bus-6170A', 'Kingscross', 'Arran'],
  ['bus-5820A', 'Lôn Tanyrallt', 'Alltwen'],
  ['bus-5820B', 'St Mary`s Church', 'Alltwen'],
  ['bus-3600A', 'New Road', 'Castle Cary'],
] as const;

export const TEST_LOCATIONS: readonly Location[] = [
  ...STATIONS.map(([id, name, rankWeight]) =>
    createLocation(id, name, { rankWeight })
  ),
  ...BUS_STOPS.map(([id, name, locality]) =>
    createLocation(id, name, { locality })
  ),
  createLocation('air-LHR', 'London Heathrow', { rankWeight: 95 }),
  createLocation('air-LBA', 'Leeds Bradford Airport', {
    locality: 'Leeds, West Yorkshire',
    rankWeight: 85,
  }),
  createLocation('air-EOI', 'Eday Airport', { aliases: ['London Airport'] }),
  ...['G', 'H'].map((letter, index) =>
    createLocation(`bus-4900OXC${letter}`, 'Oxford Circus', {
      indicator: `Stop ${letter}`,
      lat: 51.5152,
      lon: -0.1419,
      locality: 'Soho',
      parentLocality: 'London',
      bearing: 'E',
      shortCode: `7312${index}`,
    })
  ),
];

export function encodeTestIndex(locations = TEST_LOCATIONS, metadata = {}) {
  return encodeLocationIndex(locations, { ...TEST_METADATA, ...metadata });
}

export function openTestIndex(locations = TEST_LOCATIONS) {
  return openLocationIndex(encodeTestIndex(locations))._unsafeUnwrap();
}

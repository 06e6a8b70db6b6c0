import { HOUR_MS, type Location, type Mode } from '@rightaway/contract';
import stations from 'uk-railway-stations' with { type: 'json' };

import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../../dev/databases';
import { createLocation } from '../locations/create-location';
import { insertLocations } from '../locations/testing/insert-locations';

/** One location of each board feed. */
export const LOCATION_IDS = {
  'rail-board': 'train-KGX',
  siri: 'bus-0100BRP90340',
  tfl: 'bus-490000173RG',
  translink: 'train-ni-bangor',
  flight: 'air-LHR',
} as const;

export const STATION_IDS = stations.map(({ crsCode }) => `train-${crsCode}`);

const CODES: readonly (readonly [Mode, readonly string[]])[] = [
  ['train', ['ni-bangor', ...stations.map(({ crsCode }) => crsCode)]],
  ['bus', ['0100BRP90340', '490000173RG', '700000001']],
  ['air', ['LHR', 'LGW', 'MAN']],
];

/** Every station in Great Britain, and a few locations of the other feeds. */
export async function createTestDatabase(): Promise<TemporaryDatabase> {
  const locations: Location[] = CODES.flatMap(([mode, codes]) =>
    codes.map((code) =>
      createLocation({ mode, code, name: code, lat: 51.5, lon: -0.14 })
    )
  );
  const temporaryDatabase = await createTemporaryDatabase();
  await insertLocations(temporaryDatabase.database, locations);
  return temporaryDatabase;
}

export function getBoardPath(locationId: string): string {
  return `/board?locationId=${locationId}&mode=${locationId.split('-')[0]}`;
}

export function getServicePath(serviceId: string): string {
  return `/service?serviceId=${serviceId}&mode=${serviceId.split('-')[0]}`;
}

export function createJourneyRequest(to = 'train-YRK'): Record<string, string> {
  const time = new Date(Date.now() + HOUR_MS).toISOString();
  return { from: LOCATION_IDS['rail-board'], to, time, timeType: 'depart' };
}

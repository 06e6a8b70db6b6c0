import {
  type Board,
  type Departure,
  deriveTiming,
  type Location,
} from '@rightaway/contract';

import { createSavedStop } from '@/features/saved-stops/domain/saved-stop';

export const createInstant = (time: string) => new Date(`2027-01-07T${time}Z`);

export const NOW = createInstant('07:58:00');

export function createLocation(
  mode: Location['mode'],
  code: string,
  name = code
): Location {
  return { id: `${mode}-${code}`, mode, code, name, lat: 51.53, lon: -0.12 };
}

export const STATION = createLocation('train', 'KGX', 'London Kings Cross');
export const BUS_STOP = createLocation('bus', '4900TEST', 'Euston Station');
export const AIRPORT = createLocation('air', 'LHR', 'London Heathrow');

export function createSavedStops(locations: Location[]) {
  return locations.map((location, order) => ({
    ...createSavedStop(location, { filter: undefined, now: NOW }),
    order,
  }));
}

export function createTiming(scheduled: string, expected?: string) {
  return deriveTiming({
    scheduledAt: createInstant(scheduled),
    expectedAt: expected === undefined ? undefined : createInstant(expected),
  });
}

export function createDeparture(fields: Partial<Departure> = {}): Departure {
  return {
    serviceId: 'service-1',
    mode: 'train',
    destination: 'Edinburgh',
    ...createTiming('08:00', '08:00'),
    ...fields,
  };
}

/** The board is fetched at the current, possibly fake, time. */
export function createBoard(
  departures = [createDeparture()],
  fields: Partial<Board> = {}
): Board {
  return {
    locationId: STATION.id,
    departures,
    messages: [],
    fetchedAt: new Date().toISOString(),
    windowMinutes: 120,
    ...fields,
  };
}

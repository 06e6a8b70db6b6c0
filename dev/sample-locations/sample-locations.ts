import {
  getDistanceMetres,
  isTranslinkLocation,
  type Location,
} from '@rightaway/contract';
import { createLocation } from '@rightaway/server/locations/create-location';
import {
  estimateAirportRankWeight,
  estimateStationRankWeight,
} from '@rightaway/server/locations/rank-weight';
import airportData from 'airport-data-js';
import stations from 'uk-railway-stations' with { type: 'json' };

import {
  generateStops,
  pickStreetNames,
  type StopCluster,
} from './generate-stops';

const ATCO_AREAS = { london: '490', translink: '700', unassigned: '999' };
const LONDON_RADIUS_METRES = 24_000;

const OXFORD_CIRCUS: StopCluster = {
  centre: { lat: 51.5152, lon: -0.1419 },
  codePrefix: `${ATCO_AREAS.london}0OXC`,
  names: ['Oxford Circus', 'Regent Street', 'John Lewis', 'Margaret Street'],
  locality: 'Oxford Circus',
  parentLocality: 'London',
};

/** Approximate positions; the station package covers only Great Britain. */
const NORTHERN_IRELAND_STATIONS = [
  ['ni-belfast-grand-central', 'Belfast Grand Central', 54.595, -5.94],
  ['ni-lanyon-place', 'Lanyon Place', 54.595, -5.917],
  ['ni-bangor', 'Bangor', 54.659, -5.672],
  ['ni-lisburn', 'Lisburn', 54.514, -6.046],
  ['ni-coleraine', 'Coleraine', 55.134, -6.662],
  ['ni-derry', 'Derry', 54.993, -7.313],
] as const;

/** The package marks these as scheduled, but they have no scheduled flights. */
const UNSCHEDULED_AIRPORT_CODES = new Set(
  'FKH FWM HLY LPH OHP PME QQW RAY UNT WEM'.split(' ')
);

const airports = await airportData.getAirportByCountryCode('GB');

function listStations(): Location[] {
  return [
    ...stations.map(
      (station) =>
        [
          station.crsCode,
          station.stationName,
          station.lat,
          station.long,
        ] as const
    ),
    ...NORTHERN_IRELAND_STATIONS,
  ].map(([code, name, lat, lon]) =>
    createLocation({
      mode: 'train',
      code,
      name,
      lat,
      lon,
      locality: code.startsWith('ni-') ? 'Northern Ireland' : undefined,
      rankWeight: estimateStationRankWeight(code),
    })
  );
}

function listAirports(): Location[] {
  return airports
    .filter(
      ({ iata, scheduled_service }) =>
        iata &&
        scheduled_service === 'TRUE' &&
        !UNSCHEDULED_AIRPORT_CODES.has(iata)
    )
    .map((airport) =>
      createLocation({
        mode: 'air',
        code: airport.iata,
        name: airport.airport,
        lat: airport.latitude,
        lon: airport.longitude,
        rankWeight: estimateAirportRankWeight(airport.iata, airport.type),
      })
    );
}

function getAtcoArea(location: Location): string {
  if (isTranslinkLocation(location)) return ATCO_AREAS.translink;
  const distanceMetres = getDistanceMetres(OXFORD_CIRCUS.centre, location);
  return distanceMetres < LONDON_RADIUS_METRES
    ? ATCO_AREAS.london
    : ATCO_AREAS.unassigned;
}

function createStopCluster(location: Location): StopCluster {
  const area = getAtcoArea(location);
  const isAirport = location.mode === 'air';
  const name = location.name.replace(/ \(.*/, '');
  const shortName = location.code.replace('ni-', '').slice(0, 3).toUpperCase();
  return {
    centre: location,
    codePrefix: `${area}${isAirport ? 2 : 1}${shortName}`,
    names: [
      `${name} ${isAirport ? 'Terminal' : 'Station'}`,
      ...pickStreetNames(location.id),
    ],
    locality: name,
    parentLocality: area === ATCO_AREAS.london ? 'London' : undefined,
  };
}

/** Returns real stations and airports, with generated bus stops around each. */
export function listSampleLocations(): Location[] {
  const stationsAndAirports = [...listStations(), ...listAirports()];
  const clusters = stationsAndAirports.map(createStopCluster);
  return [
    ...stationsAndAirports,
    ...[OXFORD_CIRCUS, ...clusters].flatMap(generateStops),
  ];
}

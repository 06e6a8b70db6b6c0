import { DAY_MS, MINUTE_MS } from '@rightaway/contract';

import { getSeededFraction, pickSeededItem } from '../seeded-random';
import * as airlines from './airlines';

const SLOT_LENGTH_MS = 5 * MINUTE_MS;

type AirportProfile = readonly [
  dailyFlightCount: number,
  airlines: readonly airlines.Airline[],
  terminals?: readonly string[],
];

/** Keyed by space-separated IATA codes. */
const AIRPORT_PROFILES: Record<string, AirportProfile> = {
  LHR: [640, airlines.HEATHROW_AIRLINES],
  LGW: [360, airlines.INTERNATIONAL_AIRLINES, ['N', 'S']],
  MAN: [270, airlines.INTERNATIONAL_AIRLINES, ['2', '3']],
  'STN LTN': [220, airlines.LEISURE_AIRLINES],
  'EDI BHX GLA': [130, airlines.INTERNATIONAL_AIRLINES],
  'BRS BFS NCL LPL LBA EMA': [60, airlines.LEISURE_AIRLINES],
  LCY: [70, airlines.BUSINESS_AIRLINES],
  'ABZ BHD SOU': [36, airlines.REGIONAL_AIRLINES],
  'KOI LSI WIC SYY BEB BRR TRE ILY CAL': [8, airlines.HIGHLAND_AIRLINES],
  'EOI NDY NRL PPW SOY WRY': [6, airlines.ORKNEY_AIRLINES],
  'LWK FIE FOA': [6, airlines.SHETLAND_AIRLINES],
  'OBN COL CSA': [6, airlines.ARGYLL_AIRLINES],
  'ISC LEQ PZE': [8, airlines.SCILLY_AIRLINES],
};
const DEFAULT_PROFILE: AirportProfile = [14, airlines.REGIONAL_AIRLINES];

export interface ScheduledFlight {
  /** Counts the airport's flights since the epoch. */
  readonly sequence: number;
  readonly seed: string;
  readonly airline: airlines.Airline;
  readonly number: string;
  readonly codeshareNumbers: readonly string[];
  readonly destination: { readonly iata: string; readonly name: string };
  readonly scheduledMs: number;
  readonly terminal?: string;
  readonly gateCount: number;
}

function getProfile(airportCode: string): AirportProfile {
  const entry = Object.entries(AIRPORT_PROFILES).find(([codes]) =>
    codes.split(' ').includes(airportCode)
  );
  return entry?.[1] ?? DEFAULT_PROFILE;
}

/**
 * Returns one UTC day of flights. They are spread over all 24 hours, so that a
 * board has rows whenever a developer or a test opens it.
 */
export function listDailyFlights(
  airportCode: string,
  epochDay: number
): ScheduledFlight[] {
  const [flightCount, airportAirlines, terminals] = getProfile(airportCode);
  const routes = airportAirlines
    .flatMap((airline) =>
      airline.destinations.split(',').map((entry, index, entries) => ({
        airline,
        destination: { iata: entry.slice(0, 3), name: entry.slice(4) },
        firstNumber: airline.firstFlightNumber + 2 * index,
        numberStep: 2 * entries.length,
        order: getSeededFraction(`${airportCode} ${airline.iata} ${entry}`),
      }))
    )
    .filter(({ destination }) => destination.iata !== airportCode)
    .sort((first, second) => first.order - second.order);
  const rotationCount = Math.ceil(flightCount / routes.length);

  return Array.from({ length: rotationCount }, () => routes)
    .flat()
    .slice(0, flightCount)
    .map(({ airline, destination, firstNumber, numberStep, order }, index) => {
      const sequence = epochDay * flightCount + index;
      const rotationIndex = Math.floor(index / routes.length);
      const unroundedMs = ((sequence + order / 4) * DAY_MS) / flightCount;
      return {
        sequence,
        seed: `${airportCode} ${sequence}`,
        airline,
        number: `${airline.iata} ${firstNumber + rotationIndex * numberStep}`,
        codeshareNumbers: (airline.codesharePartners ?? []).map(
          (partner, partnerIndex) =>
            `${partner} ${6100 - partnerIndex * 1130 + index}`
        ),
        destination,
        scheduledMs: Math.floor(unroundedMs / SLOT_LENGTH_MS) * SLOT_LENGTH_MS,
        terminal: terminals
          ? pickSeededItem(airline.name, terminals)
          : airline.terminal,
        gateCount: Math.min(48, Math.ceil(flightCount / 5)),
      };
    });
}

import type { FeedBoardQuery } from '../adapter.types';
import type { MappedRow } from '../collect-departures';
import { groupDistinctValues } from '../group-values';
import { getAirportName, hasFlightExpired, mapFlight } from './map-flight';
import type { FeedFlight } from './schemas';

/** A `codeshareStatus` of `Unknown` is common on operating flights. */
function isCodeshare(flight: FeedFlight): boolean {
  return flight.codeshareStatus === 'IsCodeshared';
}

/** A private flight has no flag; its destination is named "Unknown". */
function isPassengerFlight(flight: FeedFlight): boolean {
  return !flight.isCargo && flight.airport.name !== 'Unknown';
}

/** A codeshare row has no other link to its operating flight. */
function getSlotKey({ scheduledTime, airport }: FeedFlight): string {
  return `${scheduledTime.getTime()}|${airport.iata ?? airport.name}`;
}

function groupNumbersBySlot(
  flights: readonly FeedFlight[]
): Map<string, Set<string>> {
  return groupDistinctValues(
    flights.map((flight) => [getSlotKey(flight), flight.number])
  );
}

/** Maps operating flights to departures, and omits every other valid row. */
export function mapRows(
  rows: readonly (FeedFlight | 'malformed')[],
  { location, now }: FeedBoardQuery
): MappedRow[] {
  const flights = rows
    .filter((row) => row !== 'malformed')
    .filter(isPassengerFlight);
  const codeshareNumbersBySlot = groupNumbersBySlot(
    flights.filter(isCodeshare)
  );
  const operatingNumbersBySlot = groupNumbersBySlot(
    flights.filter((flight) => !isCodeshare(flight))
  );
  const airportCodesByName = groupDistinctValues(
    flights.map(({ airport }) => [getAirportName(airport), airport.iata])
  );

  function listCodeshareNumbers(flight: FeedFlight): string[] | undefined {
    const slotKey = getSlotKey(flight);
    const numbers = codeshareNumbersBySlot.get(slotKey);
    return numbers && operatingNumbersBySlot.get(slotKey)?.size === 1
      ? [...numbers].sort()
      : undefined;
  }

  function getUniqueDestination({ airport }: FeedFlight): string {
    const name = getAirportName(airport);
    return airport.iata && airportCodesByName.get(name)?.size !== 1
      ? `${name} ${airport.iata}`
      : name;
  }

  // Of duplicate rows the first is kept, so a known status must come first.
  const isUnknown = (row: FeedFlight | 'malformed'): boolean =>
    row !== 'malformed' && row.status === 'Unknown';
  return rows
    .toSorted((first, second) => +isUnknown(first) - +isUnknown(second))
    .map((row) => {
      if (row === 'malformed') return row;
      if (isCodeshare(row) || !isPassengerFlight(row)) return 'omitted';
      const departure = mapFlight(row, location.id);
      if (hasFlightExpired(departure, now)) return 'omitted';
      return {
        ...departure,
        destination: getUniqueDestination(row),
        codeshareFlightNumbers: listCodeshareNumbers(row),
      };
    });
}

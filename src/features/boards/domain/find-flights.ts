import type { Departure } from '@rightaway/contract';

function listWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** "BA 0117" and "ba117" both give "ba117". */
function normalizeFlightNumber(text: string): string {
  return listWords(text)
    .join('')
    .replace(/^([a-z]{2,3}|[a-z]\d|\d[a-z])?0+/, '$1');
}

function matchesFlightNumber(flightNumber: string, query: string): boolean {
  const prefix = normalizeFlightNumber(query);
  return [flightNumber, ...listWords(flightNumber)].some((text) =>
    normalizeFlightNumber(text).startsWith(prefix)
  );
}

function matchesWords(text: string, query: string): boolean {
  const words = listWords(text);
  return listWords(query).every((prefix) =>
    words.some((word) => word.startsWith(prefix))
  );
}

export function listMatchingCodeshares(
  departure: Departure,
  query: string
): string[] {
  if (normalizeFlightNumber(query) === '') return [];
  return (departure.codeshareFlightNumbers ?? []).filter((number) =>
    matchesFlightNumber(number, query)
  );
}

/** Finds flights by number, codeshare number, destination or airline. */
export function findFlights(
  departures: readonly Departure[],
  query: string
): Departure[] {
  return departures.filter(
    (departure) =>
      matchesFlightNumber(departure.flightNo ?? '', query) ||
      listMatchingCodeshares(departure, query).length > 0 ||
      matchesWords(
        `${departure.destination} ${departure.operator ?? ''}`,
        query
      )
  );
}

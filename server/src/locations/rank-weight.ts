/**
 * The rank weight of a station or an airport is its annual passenger count. The
 * small weights of bus stops only order bus stops among themselves.
 */

const MEDIAN_STATION_PASSENGER_COUNT = 230_000;
const PRINCIPAL_STATION_PASSENGER_COUNT = 25_000_000;
const SMALL_AIRPORT_PASSENGER_COUNT = 10_000;

/** London's termini, and the main stations of the larger cities and towns. */
const PRINCIPAL_STATION_CODES = new Set(
  `CHX CST EUS FST KGX LBG LST MYB PAD STP VIC WAT CLJ SRA ECR GTW
   ABD BDI BHM BPN BRI BTH BTN CBG CBW CDF COL COV CTR DBY EDB EXD GLC GLQ
   LDS LEI LIV MAN MKC NCL NOT NRW NWP OXF PBO PLY PMS PRE RDG SHF SOU SWA
   WFJ WGN WKF WVH YRK ni-belfast-grand-central`.split(/\s+/)
);

/** Orders of magnitude, by IATA code or else by OurAirports type. */
const AIRPORT_PASSENGER_COUNTS = new Map([
  ['LHR', 80_000_000],
  ['LGW', 40_000_000],
  ['MAN', 20_000_000],
  ['STN', 20_000_000],
  ['large_airport', 8_000_000],
  ['medium_airport', 500_000],
]);

/** For a station without usage figures. */
export function estimateStationRankWeight(code: string): number {
  return PRINCIPAL_STATION_CODES.has(code)
    ? PRINCIPAL_STATION_PASSENGER_COUNT
    : MEDIAN_STATION_PASSENGER_COUNT;
}

export function estimateAirportRankWeight(code: string, type: string): number {
  return (
    AIRPORT_PASSENGER_COUNTS.get(code) ??
    AIRPORT_PASSENGER_COUNTS.get(type) ??
    SMALL_AIRPORT_PASSENGER_COUNT
  );
}

/** Bus station bays, then lettered stops, then other urban stops. */
export function getStopRankWeight(stop: {
  readonly isInBusStation: boolean;
  readonly indicator: string | undefined;
  readonly parentLocality: string | undefined;
}): number | undefined {
  if (stop.isInBusStation) return 3;
  if (/^(Stop|Stand|Stance) /.test(stop.indicator ?? '')) return 2;
  return stop.parentLocality === undefined ? undefined : 1;
}

import type { Line, Stop } from './network.types';

const TUBE_SPEED_KMH = 35;
const TUBE_HEADWAY_MINUTES = 4;
const WALK_SPEED_KMH = 4;

/** The Underground station that serves each terminus. */
const TUBE_STATION_NAMES: Readonly<Record<string, string>> = {
  BFR: 'Blackfriars',
  CHX: 'Embankment',
  CST: 'Cannon Street',
  EUS: 'Euston',
  FST: 'Tower Hill',
  KGX: "King's Cross St. Pancras",
  LBG: 'London Bridge',
  LST: 'Liverpool Street',
  MOG: 'Moorgate',
  MYB: 'Marylebone',
  PAD: 'Paddington',
  VIC: 'Victoria',
  WAT: 'Waterloo',
};

const TUBE_LINES = [
  ['Bakerloo', 'PAD MYB CHX WAT'],
  ['Circle', 'PAD KGX MOG LST FST CST BFR CHX VIC'],
  ['Circle', 'PAD VIC'],
  ['Jubilee', 'WAT LBG'],
  ['Northern', 'EUS KGX MOG LBG'],
  ['Northern', 'EUS CHX WAT'],
  ['Victoria', 'VIC EUS KGX'],
] as const;

const STATION_WALKS = ['KGX STP', 'WAT WAE', 'GLC GLQ', 'BHM BMO', 'LIV LVC'];

function createWalk(stops: readonly Stop[]): Line {
  return {
    mode: 'walk',
    operator: { code: '', name: '', speedKmh: WALK_SPEED_KMH, coachCount: 0 },
    headwayMinutes: 1,
    stops,
  };
}

/** Returns the tube lines and walks that link the stations of one city. */
export function createInterchangeLines(
  findStations: (codes: string) => Stop[]
): Line[] {
  const tubeStopsByStation = new Map(
    Object.entries(TUBE_STATION_NAMES).flatMap(([code, name]) =>
      findStations(code).map((station): [Stop, Stop] => [
        station,
        { ...station, code: `ZZLU${code}`, name: `${name} Underground` },
      ])
    )
  );
  return [
    ...TUBE_LINES.map(([name, codes]): Line => ({
      mode: 'tube',
      operator: { code: 'LT', name, speedKmh: TUBE_SPEED_KMH, coachCount: 0 },
      headwayMinutes: TUBE_HEADWAY_MINUTES,
      stops: findStations(codes).flatMap(
        (station) => tubeStopsByStation.get(station) ?? []
      ),
    })),
    ...[...tubeStopsByStation, ...STATION_WALKS.map(findStations)].map(
      createWalk
    ),
  ];
}

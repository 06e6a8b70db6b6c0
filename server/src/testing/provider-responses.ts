/** Valid provider responses of any size, as varied as a busy station's. */
import { formatUkTime, MINUTE_MS } from '@rightaway/contract';
import stations from 'uk-railway-stations' with { type: 'json' };

import {
  getSeededInteger,
  pickSeededItem,
} from '../../../dev/fake-feeds/seeded-random';

const OPERATORS = ['South Western Railway', 'Southern', 'London Overground'];
const DELAY_CAUSES = ['a signalling fault', 'congestion', 'a late train crew'];
const DESTINATION_COUNT = 45;

export interface ResponseOptions {
  /** Departures, calling points or journey legs. */
  readonly rowCount: number;
  /** The time of the first row. */
  readonly startMs: number;
  readonly flightStatus: string;
}

/** Spreads the rows over two hours. */
function createRows<Row>(
  { rowCount, startMs }: ResponseOptions,
  createRow: (index: number, time: Date) => Row
): Row[] {
  return Array.from({ length: rowCount }, (_, index) => {
    const minutes = Math.floor((index * 115) / rowCount);
    return createRow(index, new Date(startMs + minutes * MINUTE_MS));
  });
}

function createRailBoard(url: URL, options: ResponseOptions): unknown {
  const crs = url.pathname.slice(-3);
  const rows = createRows(options, (index, time) => {
    const seed = `${crs}${url.searchParams.get('filterCrs')}${index}`;
    const delayMinutes = Math.max(0, getSeededInteger(`delay${seed}`, 40) - 30);
    const destinationSeed = `${getSeededInteger(seed, DESTINATION_COUNT)}`;
    return {
      serviceID: `${1_000_000 + getSeededInteger(`id${seed}`, 8_000_000)}${crs}JNM__`,
      std: formatUkTime(time),
      etd: 'On time',
      platform: `${1 + getSeededInteger(`platform${seed}`, 17)}`,
      operator: pickSeededItem(destinationSeed, OPERATORS),
      destination: [
        { locationName: pickSeededItem(destinationSeed, stations).stationName },
      ],
      ...(delayMinutes > 0 && {
        etd: formatUkTime(time.getTime() + delayMinutes * MINUTE_MS),
        delayReason: `This service has been delayed by ${pickSeededItem(seed, DELAY_CAUSES)}`,
      }),
    };
  });
  const pageSize = Number(url.searchParams.get('numRows'));
  const isFirstPage = url.searchParams.get('timeOffset') === '0';
  return {
    crs,
    trainServices: isFirstPage ? rows.slice(0, pageSize) : rows.slice(pageSize),
  };
}

function createRailService(_url: URL, options: ResponseOptions): unknown {
  const callingPoint = createRows(options, (index, time) => {
    const { stationName, crsCode } = pickSeededItem(`${index}`, stations);
    const st = formatUkTime(time.getTime() + MINUTE_MS);
    return { locationName: stationName, crs: crsCode, st, et: 'On time' };
  });
  return {
    std: formatUkTime(options.startMs),
    length: 8,
    subsequentCallingPoints: [{ callingPoint }],
  };
}

function createTflArrivals(_url: URL, options: ResponseOptions): unknown {
  return createRows(options, (index, time) => ({
    lineName: index % 2 === 0 ? '73' : '390',
    destinationName: 'Victoria',
    expectedArrival: time,
    vehicleId: `LTZ${index}`,
    modeName: 'bus',
  }));
}

function createTranslinkMonitor(_url: URL, options: ResponseOptions): unknown {
  return {
    locations: [{ id: '10000001', type: 'stop' }],
    stopEvents: createRows(options, (_index, time) => ({
      departureTimePlanned: time,
      transportation: { product: { class: 0 }, destination: { name: 'Larne' } },
    })),
  };
}

function createFlightBoard(_url: URL, options: ResponseOptions): unknown {
  return {
    departures: createRows(options, (index, time) => ({
      number: `ZZ ${100 + index}`,
      status: options.flightStatus,
      codeshareStatus: 'IsOperator',
      airline: { name: 'Example Air' },
      movement: {
        airport: { iata: 'DUB', name: 'Dublin' },
        scheduledTime: { utc: time },
        terminal: '2',
      },
    })),
  };
}

function createJourneyPlan(_url: URL, options: ResponseOptions): unknown {
  const optionCount = Math.min(5, options.rowCount);
  const legs = createRows(
    { ...options, rowCount: Math.floor(options.rowCount / optionCount) },
    (index, time) => ({
      mode: 'REGIONAL_RAIL',
      from: { name: pickSeededItem(`${index}`, stations).stationName },
      to: { name: pickSeededItem(`${index + 1}`, stations).stationName },
      startTime: time,
      endTime: new Date(time.getTime() + MINUTE_MS),
    })
  );
  const itinerary = { transfers: legs.length - 1, legs };
  return { itineraries: Array.from({ length: optionCount }, () => itinerary) };
}

const RESPONSE_FACTORIES = new Map([
  ['rail-board', createRailBoard],
  ['rail-service', createRailService],
  ['tfl', createTflArrivals],
  ['translink', createTranslinkMonitor],
  ['flight', createFlightBoard],
  ['journey', createJourneyPlan],
]);

const EMPTY_SIRI_DELIVERY =
  '<Siri><ServiceDelivery><StopMonitoringDelivery><Status>true</Status></StopMonitoringDelivery></ServiceDelivery></Siri>';

export function createResponseBody(
  providerName: string,
  url: URL,
  options: ResponseOptions
): string {
  const createResponse = RESPONSE_FACTORIES.get(providerName);
  return createResponse
    ? JSON.stringify(createResponse(url, options))
    : EMPTY_SIRI_DELIVERY;
}

import {
  DAY_MS,
  formatUkIsoDate,
  formatUkTime,
  getUkOffsetMinutes,
  MINUTE_MS,
} from '@rightaway/contract';
import * as z from 'zod';

import type { FakeFeed } from '../fake-feed.types';
import { type FlightState, getFlightState } from './flight-state';
import { listDailyFlights, type ScheduledFlight } from './timetable';

const API_KEY = 'fake-flight-key';
const API_KEY_HEADER = 'x-api-key';

const querySchema = z.object({
  offsetMinutes: z.coerce.number().min(-720).max(720).default(-120),
  durationMinutes: z.coerce.number().positive().max(720).default(720),
  withCodeshared: z.stringbool().default(true),
});

function formatTime(epochMs: number): object {
  const utcTime = new Date(epochMs).toISOString().slice(0, 16);
  const offset = `+0${getUkOffsetMinutes(epochMs) / 60}:00`;
  return {
    utc: `${utcTime.replace('T', ' ')}Z`,
    local: `${formatUkIsoDate(epochMs)} ${formatUkTime(epochMs)}${offset}`,
  };
}

/** Returns the operating flight's row, then one row per codeshare number. */
function createRows(flight: ScheduledFlight & FlightState): object[] {
  const sharedFields = {
    movement: {
      airport: flight.destination,
      scheduledTime: formatTime(flight.scheduledMs),
      revisedTime: formatTime(flight.revisedMs),
      terminal: flight.terminal,
      gate: flight.gate,
      quality: ['Basic', 'Live'],
    },
    status: flight.status,
    isCargo: false,
  };
  return [
    {
      ...sharedFields,
      number: flight.number,
      codeshareStatus: 'IsOperator',
      airline: { name: flight.airline.name, iata: flight.airline.iata },
    },
    ...flight.codeshareNumbers.map((number) => ({
      ...sharedFields,
      number,
      codeshareStatus: 'IsCodeshared',
    })),
  ];
}

/** AeroDataBox's airport departures endpoint, with a relative window. */
export const fakeAerodataboxFeed: FakeFeed = {
  pathPrefix: '/aerodatabox',
  getEnvironment: (baseUrl) => ({
    FLIGHT_URL: baseUrl,
    FLIGHT_API_KEY: API_KEY,
    FLIGHT_API_KEY_HEADER: API_KEY_HEADER,
  }),
  registerRoutes(server, context) {
    server.get<{ Params: { airportCode: string } }>(
      '/flights/airports/iata/:airportCode',
      async (request, reply) => {
        if (request.headers[API_KEY_HEADER] !== API_KEY) {
          return reply.code(401).send({ message: 'Invalid API key' });
        }
        const query = querySchema.safeParse(request.query);
        if (!query.success) {
          return reply
            .code(400)
            .send({ message: z.prettifyError(query.error) });
        }

        const scenario = context.getScenario();
        const nowMs = context.getNow().getTime();
        const startMs = nowMs + query.data.offsetMinutes * MINUTE_MS;
        const endMs = startMs + query.data.durationMinutes * MINUTE_MS;
        const epochDay = Math.floor(nowMs / DAY_MS);
        const departures = [epochDay - 1, epochDay, epochDay + 1]
          .flatMap((day) => listDailyFlights(request.params.airportCode, day))
          .map((flight) => ({
            ...flight,
            ...getFlightState(flight, scenario, nowMs),
          }))
          .filter(({ revisedMs }) => revisedMs >= startMs && revisedMs < endMs)
          .map(createRows)
          .flatMap((rows) =>
            query.data.withCodeshared ? rows : rows.slice(0, 1)
          );
        return scenario === 'empty' || departures.length === 0
          ? reply.code(204).send()
          : { departures };
      }
    );
  },
};

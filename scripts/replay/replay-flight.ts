/** The expected values come from the recording, not from the adapter's code. */
import assert from 'node:assert/strict';

import { createAerodataboxAdapter } from '@rightaway/server/feeds/aerodatabox/adapter';
import * as z from 'zod';

import type { ReplayRecording } from './replay.types';
import {
  checkErrorResult,
  createReplayLocation,
  unwrapResult,
} from './replay-support';

const adapter = createAerodataboxAdapter({
  url: '',
  apiKey: '',
  apiKeyHeader: 'X-Api-Key',
});
const location = createReplayLocation({ mode: 'air', code: 'XXX', name: '' });

const timeSchema = z
  .object({ utc: z.coerce.date() })
  .transform(({ utc }) => utc.toISOString());
const movementSchema = z
  .object({
    airport: z.object({ iata: z.string().optional(), name: z.string() }),
    scheduledTime: timeSchema,
    revisedTime: timeSchema,
    terminal: z.string(),
    gate: z.string(),
  })
  .partial()
  .optional();
const recordedBoardSchema = z.object({
  departures: z.array(
    z
      .object({
        number: z.string(),
        status: z.string(),
        codeshareStatus: z.string(),
        isCargo: z.boolean(),
        movement: movementSchema,
        departure: movementSchema,
        arrival: movementSchema,
      })
      .transform((row) => ({
        ...row,
        ...(row.movement ?? row.departure),
        airport: (row.movement ?? row.arrival)?.airport,
      }))
  ),
});

export const replayFlightRecording: ReplayRecording = async (recording) => {
  const { fileName, body, status, sendRequest } = recording;
  if (status !== 200) {
    return checkErrorResult(
      await adapter.fetchBoard({ location, now: new Date() }, sendRequest)
    );
  }
  if (!fileName.startsWith('fids-')) return undefined;

  const rows = recordedBoardSchema.parse(JSON.parse(body)).departures;
  const [windowStart = 0] = rows
    .map((row) => row.revisedTime ?? row.scheduledTime)
    .sort();
  const { departures, malformedRowCount } = unwrapResult(
    await adapter.fetchBoard(
      { location, now: new Date(windowStart) },
      sendRequest
    )
  );
  const expectedFlights = rows
    .filter(
      (row) =>
        row.codeshareStatus !== 'IsCodeshared' &&
        !row.isCargo &&
        row.airport?.name !== 'Unknown'
    )
    .map((row) =>
      [
        row.scheduledTime,
        row.number,
        row.terminal,
        row.gate,
        row.status === 'Canceled' ? 'cancelled' : row.revisedTime,
      ].join(' ')
    );
  assert.deepEqual(
    departures
      .map((row) =>
        [
          row.scheduledAt,
          row.flightNo,
          row.terminal,
          row.gate,
          row.isCancelled ? row.status : row.expectedAt,
        ].join(' ')
      )
      .sort(),
    [...new Set(expectedFlights)].sort()
  );
  assert.equal(malformedRowCount, 0, 'A row was counted as malformed');

  const airportCodesByName = new Map<string, string>();
  for (const { destination, flightNo } of departures) {
    const code = rows.find((row) => row.number === flightNo)?.airport?.iata;
    if (code === undefined) continue;
    assert.equal(
      airportCodesByName.get(destination) ?? code,
      code,
      `${destination} names two airports`
    );
    airportCodesByName.set(destination, code);
  }

  const cancelledCount = departures.filter((row) => row.isCancelled).length;
  const codeshareCount = departures.flatMap(
    (row) => row.codeshareFlightNumbers ?? []
  ).length;
  return `${departures.length} flights (${cancelledCount} cancelled) and ${codeshareCount} codeshare numbers from ${rows.length} rows`;
};

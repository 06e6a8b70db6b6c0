/** The expected values come from the recording, not from the adapters' code. */
import assert from 'node:assert/strict';

import { getEffectiveTime, type Mode } from '@rightaway/contract';
import type { BoardAdapter } from '@rightaway/server/feeds/adapter.types';
import { createEfaAdapter } from '@rightaway/server/feeds/efa/adapter';
import { createSiriAdapter } from '@rightaway/server/feeds/siri/adapter';
import { createTflAdapter } from '@rightaway/server/feeds/tfl/adapter';
import * as z from 'zod';

import type { ReplayRecording } from './replay.types';
import {
  checkErrorResult,
  createReplayLocation,
  unwrapResult,
} from './replay-support';

interface ExpectedRow {
  readonly route?: string;
  readonly destination?: string;
  readonly time: Date;
  readonly isLive: boolean;
}

interface ExpectedBoard {
  readonly mode?: Mode;
  readonly stopCode?: string;
  readonly recordedAt: Date;
  readonly rows: readonly ExpectedRow[];
}

const dateSchema = z.coerce.date();

/** Returns the text of the first of `tagNames` that occurs in `xml`. */
function readElement(xml: string, ...tagNames: string[]): string | undefined {
  return tagNames
    .map((tagName) => new RegExp(`<${tagName}>([^<]+)`).exec(xml)?.[1])
    .find(Boolean)
    ?.replaceAll('&amp;', '&');
}

function readSiriBoard(xml: string): ExpectedBoard {
  const stopCode = readElement(xml, 'MonitoringRef');
  const rows = xml
    .split('<MonitoredStopVisit>')
    .slice(1)
    .filter(
      (visit) =>
        readElement(visit, 'AimedDepartureTime') ??
        readElement(visit, 'DestinationRef') !== stopCode
    )
    .map((visit) => {
      const expectedTime = readElement(
        visit,
        'ExpectedArrivalTime',
        'ExpectedDepartureTime'
      );
      const aimedTime = readElement(
        visit,
        'AimedArrivalTime',
        'AimedDepartureTime'
      );
      const liveTime =
        readElement(visit, 'Monitored') === 'false' ? undefined : expectedTime;
      return {
        route: readElement(visit, 'PublishedLineName', 'LineRef'),
        destination: readElement(visit, 'DestinationName', 'DirectionName'),
        time: dateSchema.parse(liveTime ?? aimedTime),
        isLive: liveTime !== undefined,
      };
    });
  const recordedAt = dateSchema.parse(readElement(xml, 'ResponseTimestamp'));
  return { stopCode, recordedAt, rows };
}

const predictionsSchema = z.array(
  z.object({
    lineName: z.string(),
    destinationName: z.string(),
    expectedArrival: dateSchema,
    timestamp: dateSchema,
  })
);

function readTflBoard(json: string): ExpectedBoard {
  const predictions = predictionsSchema.parse(JSON.parse(json));
  return {
    recordedAt: predictions[0]?.timestamp ?? new Date(),
    rows: predictions.map((prediction) => ({
      route: prediction.lineName,
      destination: prediction.destinationName,
      time: prediction.expectedArrival,
      isLive: true,
    })),
  };
}

const monitorSchema = z.object({
  stopEvents: z.array(
    z.object({
      departureTimePlanned: dateSchema,
      departureTimeEstimated: dateSchema.optional(),
      transportation: z.object({
        product: z.object({ class: z.number() }),
        destination: z.object({ name: z.string() }),
      }),
    })
  ),
});

/** Reads the trains of a departure monitor, which has no timestamp. */
function readEfaBoard(json: string): ExpectedBoard {
  const rows = monitorSchema
    .parse(JSON.parse(json))
    .stopEvents.filter((event) => event.transportation.product.class <= 3)
    .map((event) => ({
      destination: event.transportation.destination.name,
      time: event.departureTimeEstimated ?? event.departureTimePlanned,
      isLive: event.departureTimeEstimated !== undefined,
    }));
  return { mode: 'train', recordedAt: rows[0]?.time ?? new Date(), rows };
}

/** Keyed by the first word of the file name. */
const FEEDS = new Map<unknown, [BoardAdapter, (body: string) => ExpectedBoard]>(
  [
    ['siri', [createSiriAdapter({ url: '', username: '' }), readSiriBoard]],
    ['tfl', [createTflAdapter({ url: '' }), readTflBoard]],
    ['efa', [createEfaAdapter({ url: '', apiKey: '' }), readEfaBoard]],
  ]
);

function formatRows(rows: readonly ExpectedRow[]): string[] {
  return rows
    .map(({ time, route, destination, isLive }) =>
      [time.toISOString(), route, destination, isLive].join(' ')
    )
    .sort();
}

export const replayBusRecording: ReplayRecording = async (recording) => {
  const feed = FEEDS.get(recording.fileName.split('-')[0]);
  if (feed === undefined) return undefined;
  const [adapter, readBoard] = feed;
  const expected =
    recording.status === 200 ? readBoard(recording.body) : undefined;
  const location = createReplayLocation({
    mode: expected?.mode ?? 'bus',
    code: expected?.stopCode ?? 'recorded',
    name: 'Recorded stop',
  });
  const result = await adapter.fetchBoard(
    { location, now: expected?.recordedAt ?? new Date() },
    recording.sendRequest
  );
  if (expected === undefined) return checkErrorResult(result);

  const { departures, malformedRowCount } = unwrapResult(result);
  const rows = departures.map((departure) => ({
    ...departure,
    time: new Date(getEffectiveTime(departure)),
    isLive: departure.isLive ?? departure.expectedAt !== undefined,
  }));
  assert.deepEqual(formatRows(rows), formatRows(expected.rows));
  assert.equal(malformedRowCount, 0, 'A row was counted as malformed');
  return `${rows.length} departures (${rows.filter((row) => row.isLive).length} live)`;
};

/** The expected values come from the recording, not from the adapter's code. */
import assert from 'node:assert/strict';

import {
  type Departure,
  deriveTiming,
  getEpochMs,
  HOUR_MS,
  type Location,
  resolveNearestUkTime,
  type Timing,
  trainServiceSchema,
} from '@rightaway/contract';
import { createServiceId } from '@rightaway/server/boards/service-id';
import type { FeedTrainServiceQuery } from '@rightaway/server/feeds/adapter.types';
import {
  createLdbwsBoardAdapter,
  createLdbwsServiceAdapter,
} from '@rightaway/server/feeds/ldbws/adapter';
import { ok } from 'neverthrow';
import * as z from 'zod';

import type { Recording, ReplayRecording } from './replay.types';
import {
  checkErrorResult,
  createReplayLocation,
  unwrapResult,
} from './replay-support';

/** A time that resolved to the wrong day is further off than this. */
const MAX_TIME_DIFFERENCE_MS = 12 * HOUR_MS;

const SETTINGS = { url: '', apiKey: '' };
const boardAdapter = createLdbwsBoardAdapter(SETTINGS);
const serviceAdapter = createLdbwsServiceAdapter(SETTINGS);

const textSchema = z.string().optional();
const groupsSchema = z
  .array(
    z.looseObject({
      callingPoint: z.array(z.looseObject({ crs: z.string(), st: z.string() })),
    })
  )
  .default([]);
const recordedServiceSchema = z.looseObject({
  serviceID: z.string().default(''),
  std: textSchema,
  sta: textSchema,
  etd: textSchema,
  destination: z.array(z.object({ locationName: z.string() })).default([]),
  previousCallingPoints: groupsSchema,
  subsequentCallingPoints: groupsSchema,
});
const rowsSchema = z.array(recordedServiceSchema).default([]);
const recordedResponseSchema = recordedServiceSchema.extend({
  generatedAt: textSchema,
  crs: z.string().default('XXX'),
  locationName: z.string().default(''),
  trainServices: rowsSchema,
  busServices: rowsSchema,
  ferryServices: rowsSchema,
  nrccMessages: z.array(z.unknown()).default([]),
});
type RecordedService = z.infer<typeof recordedServiceSchema>;

function checkTiming(timing: Timing, now: Date): void {
  for (const instant of [timing.scheduledAt, timing.expectedAt ?? now]) {
    assert.ok(
      Math.abs(getEpochMs(instant) - now.getTime()) < MAX_TIME_DIFFERENCE_MS,
      `The call at ${timing.scheduled} resolved to ${instant}`
    );
  }
}

/** Returns the number of calling points that were checked. */
async function checkService(
  recorded: RecordedService,
  query: FeedTrainServiceQuery
): Promise<number> {
  const result = await serviceAdapter.fetchService(query, async () =>
    ok({ status: 200, body: JSON.stringify(recorded) })
  );
  const service = trainServiceSchema.parse(unwrapResult(result));
  const groups = [service, ...service.portions].map(
    (group) => group.callingPoints
  );
  const [laterPoints = [], ...portions] = recorded.subsequentCallingPoints.map(
    (group) => group.callingPoint
  );
  const throughPoints = [
    ...(recorded.previousCallingPoints[0]?.callingPoint ?? []),
    { crs: query.location.code, st: query.departure.scheduled },
    ...laterPoints,
  ];
  assert.deepEqual(
    groups.map((group) => group.map((point) => point.code + point.scheduled)),
    [throughPoints, ...portions].map((group) =>
      group.map((point) => point.crs + point.st)
    )
  );
  for (const group of groups) {
    for (const point of group) checkTiming(point, query.now);
    const instants = group.flatMap((point) =>
      point.isCancelled ? [] : point.scheduledAt
    );
    assert.deepEqual(instants, instants.toSorted());
  }
  return groups.flat().length;
}

/** Service details name no board row, so this stands in for it. */
function createDeparture(
  { std, sta }: RecordedService,
  { location, now }: { readonly location: Location; readonly now: Date }
): Departure {
  const scheduledAt = resolveNearestUkTime(std ?? sta ?? '00:00', now);
  return {
    serviceId: createServiceId(location.id, 'recorded'),
    mode: 'train',
    destination: '',
    ...deriveTiming({ scheduledAt }),
  };
}

async function checkBoard(
  { body, sendRequest }: Recording,
  query: Omit<FeedTrainServiceQuery, 'departure'>
): Promise<string> {
  const recorded = recordedResponseSchema.parse(JSON.parse(body));
  const { departures, messages, malformedRowCount } = unwrapResult(
    await boardAdapter.fetchBoard(query, sendRequest)
  );
  const rows = [
    ...recorded.trainServices,
    ...recorded.busServices,
    ...recorded.ferryServices,
  ].filter((row) => row.std);
  assert.equal(departures.length, rows.length, 'Departure counts differ');
  assert.equal(malformedRowCount, 0, 'A row was counted as malformed');

  let callingPointCount = 0;
  for (const row of rows) {
    const serviceId = createServiceId(query.location.id, row.serviceID);
    const departure = departures.find((other) => other.serviceId === serviceId);
    assert.ok(departure, `Departure ${row.serviceID} is missing`);
    assert.equal(departure.scheduled, row.std);
    assert.equal(departure.expected ?? 'No report', row.etd ?? 'No report');
    for (const { locationName } of row.destination) {
      assert.ok(departure.destination.includes(locationName), locationName);
    }
    checkTiming(departure, query.now);
    // A row with details has the fields of a service details response.
    if (row.subsequentCallingPoints.length > 0) {
      callingPointCount += await checkService(row, { ...query, departure });
    }
  }

  assert.equal(messages.length, recorded.nrccMessages.length);
  for (const { text } of messages) assert.doesNotMatch(text, /<\w|&#?\w+;/);
  const cancelledCount = departures.filter((row) => row.isCancelled).length;
  const delayedCount = departures.filter((row) => row.isDelayed).length;
  return `${rows.length} departures (${cancelledCount} cancelled, ${delayedCount} delayed), ${messages.length} messages, ${callingPointCount} calling points`;
}

export const replayRailRecording: ReplayRecording = async (recording) => {
  const { fileName, body, sourceLine, status, sendRequest } = recording;
  if (!fileName.endsWith('.json')) return undefined;
  const recorded = recordedResponseSchema.parse(
    status === 200 ? JSON.parse(body) : {}
  );
  if ('swagger' in recorded) return undefined;

  const location = createReplayLocation({
    mode: 'train',
    code: recorded.crs,
    name: recorded.locationName,
  });
  const recordedAt =
    recorded.generatedAt ?? /committed (\S+)/.exec(sourceLine)?.[1];
  assert.ok(
    recordedAt ?? status !== 200,
    'Neither generatedAt nor SOURCES.tsv gives the time of the recording'
  );
  const query = { location, now: new Date(recordedAt ?? 0) };
  const serviceQuery = {
    ...query,
    departure: createDeparture(recorded, query),
  };
  if (status !== 200) {
    return checkErrorResult(
      await serviceAdapter.fetchService(serviceQuery, sendRequest)
    );
  }
  return (recorded.std ?? recorded.sta)
    ? `${await checkService(recorded, serviceQuery)} calling points`
    : checkBoard(recording, query);
};

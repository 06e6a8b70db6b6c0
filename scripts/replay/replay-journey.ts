/** The expected values come from the recording, not from the adapter's code. */
import assert from 'node:assert/strict';

import {
  journeyOptionListSchema,
  MAX_JOURNEY_OPTION_COUNT,
} from '@rightaway/contract';
import { createMotisAdapter } from '@rightaway/server/feeds/motis/adapter';
import * as z from 'zod';

import type { ReplayRecording } from './replay.types';
import {
  checkErrorResult,
  createReplayLocation,
  unwrapResult,
} from './replay-support';

const recordedPlanSchema = z.object({
  itineraries: z.array(
    z.object({
      transfers: z.number(),
      legs: z.array(
        z.object({
          mode: z.string(),
          startTime: z.coerce.date(),
          endTime: z.coerce.date(),
          cancelled: z.boolean().optional(),
          interlineWithPreviousLeg: z.boolean().optional(),
        })
      ),
    })
  ),
});

export const replayJourneyRecording: ReplayRecording = async ({
  fileName,
  body,
  status,
  sendRequest,
}) => {
  if (!fileName.endsWith('.json')) return undefined;
  const isArriveBy = fileName.includes('arrive-by');
  const adapter = await createMotisAdapter({ url: '' });
  const result = await adapter.fetchJourneys(
    {
      from: createReplayLocation({ mode: 'train', code: 'A', name: 'From' }),
      to: createReplayLocation({ mode: 'train', code: 'B', name: 'To' }),
      time: new Date(),
      timeType: isArriveBy ? 'arrive' : 'depart',
    },
    sendRequest
  );
  if (status !== 200) return checkErrorResult(result);

  const options = journeyOptionListSchema.parse(unwrapResult(result));
  const { itineraries } = recordedPlanSchema.parse(JSON.parse(body));
  const running = itineraries
    .map(({ transfers, legs }) => ({
      transfers,
      rides: legs.filter((leg) => leg.mode !== 'WALK'),
    }))
    .filter(({ rides }) => !rides.some((ride) => ride.cancelled))
    .map(({ transfers, rides }) => ({
      changes: transfers,
      boardingTimes: rides
        .filter((ride) => !ride.interlineWithPreviousLeg)
        .map((ride) => ride.startTime.toISOString()),
      lastArrival: rides.at(-1)?.endTime.toISOString(),
    }));
  assert.deepEqual(
    options.map(({ changes, legs }) => {
      const rides = legs.filter((leg) => leg.mode !== 'walk');
      return {
        changes,
        boardingTimes: rides.map((ride) => ride.departAt),
        lastArrival: rides.at(-1)?.arriveAt,
      };
    }),
    isArriveBy
      ? running.slice(-MAX_JOURNEY_OPTION_COUNT)
      : running.slice(0, MAX_JOURNEY_OPTION_COUNT)
  );
  const legs = options.flatMap((option) => option.legs);
  for (const name of legs.flatMap((leg) => [leg.fromName, leg.toName])) {
    assert.doesNotMatch(name, /^(START|END)?$/);
  }
  return `${options.length} options of ${itineraries.length} itineraries, ${legs.length} legs`;
};

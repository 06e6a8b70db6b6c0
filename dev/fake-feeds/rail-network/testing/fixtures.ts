import type { SendFeedRequest } from '@rightaway/server/feeds/adapter.types';
import { sendHttpRequest } from '@rightaway/server/feeds/send-http-request';
import { afterAll, beforeEach } from 'vitest';

import { listSampleLocations } from '../../../sample-locations/seed-locations';
import type { FakeFeed } from '../../fake-feed.types';
import { startFakeFeeds } from '../../start-fake-feeds';

export const NOW = new Date('2027-01-07T07:55:20Z');
export const STATIONS = listSampleLocations().filter(
  ({ mode }) => mode === 'train'
);

export const getStation = (code: string) =>
  STATIONS.find((station) => station.code === code)!;

export const sendRequest: SendFeedRequest = (request) =>
  sendHttpRequest(request, new AbortController().signal);

/** Serves `feed` for one test file. Each test starts at {@link NOW}, in `normal`. */
export async function startTestHost(feed: FakeFeed) {
  const clock = { now: NOW };
  const host = await startFakeFeeds({
    feeds: [feed],
    stations: STATIONS,
    findLocation: async () => undefined,
    getNow: () => clock.now,
  });
  beforeEach(async () => {
    clock.now = NOW;
    await host.setScenario('normal');
  });
  afterAll(host.close);
  return { ...host, clock };
}

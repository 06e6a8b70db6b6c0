import {
  FEED_NAMES,
  type FeedName,
} from '@rightaway/server/config/config.types';

import { fakeAerodataboxFeed } from './aerodatabox';
import { fakeEfaFeed } from './efa';
import type { FakeFeed } from './fake-feed.types';
import { fakeLdbwsFeed } from './ldbws';
import { fakeMotisFeed } from './motis';
import { fakeSiriFeed } from './siri';
import { fakeTflFeed } from './tfl';

export const FAKE_FEEDS: Record<FeedName, FakeFeed> = {
  rail: fakeLdbwsFeed,
  siri: fakeSiriFeed,
  tfl: fakeTflFeed,
  translink: fakeEfaFeed,
  flight: fakeAerodataboxFeed,
  journey: fakeMotisFeed,
};

/** Returns the feeds for which `environment` sets no provider URL. */
export function selectFakeFeedNames(
  environment: NodeJS.Dict<string>
): FeedName[] {
  const urlNames = Object.keys(environment).filter(
    (name) => name.endsWith('_URL') && environment[name]?.trim()
  );
  return FEED_NAMES.filter((feedName) => {
    const fakeEnvironment = FAKE_FEEDS[feedName].getEnvironment('');
    return !urlNames.some((name) => name in fakeEnvironment);
  });
}

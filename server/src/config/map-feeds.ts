import type { FeedName } from './config.types';

/** Returns a record with one value for each feed. */
export function mapFeeds<Value>(
  createValue: (feedName: FeedName) => Value
): Record<FeedName, Value> {
  return {
    rail: createValue('rail'),
    siri: createValue('siri'),
    tfl: createValue('tfl'),
    translink: createValue('translink'),
    flight: createValue('flight'),
    journey: createValue('journey'),
  };
}

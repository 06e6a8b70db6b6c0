import { isTranslinkLocation, type Location } from '@rightaway/contract';

import type { FeedName } from '../config/config.types';
import type { Adapters } from '../feeds/adapters';

const LONDON_STOP_CODE_PREFIX = '490';

export type BoardFeedName = Exclude<FeedName, 'journey'>;

/** Returns the feed that serves `location`, whether or not it is configured. */
export function selectBoardFeed(
  location: Pick<Location, 'mode' | 'code'>,
  adapters: Adapters
): BoardFeedName {
  if (isTranslinkLocation(location)) return 'translink';
  if (location.mode === 'train') return 'rail';
  if (location.mode === 'air') return 'flight';
  return adapters.tfl && location.code.startsWith(LONDON_STOP_CODE_PREFIX)
    ? 'tfl'
    : 'siri';
}

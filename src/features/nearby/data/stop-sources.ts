import { locationListSchema } from '@rightaway/contract';
import type { LocationIndex } from '@rightaway/location-index';

import type { AppResult } from '@/core/errors/app-error';
import type { ApiClient } from '@/core/http/api-client';

import type { StopSources } from '../domain/find-nearby-stops';

export function createStopSources(
  apiClient: ApiClient,
  loadIndex: () => Promise<AppResult<LocationIndex>>
): StopSources {
  return {
    fetchServerStops: (query, signal) =>
      apiClient.fetchJson({
        path: '/nearby',
        query,
        schema: locationListSchema,
        signal,
      }),
    findIndexedStops: async (query) =>
      (await loadIndex()).map((index) => index.findNearbyStops(query)),
  };
}

import { locationListSchema } from '@rightaway/contract';

import type { ApiClient } from '@/core/http/api-client';

import type { StopSource } from '../domain/find-nearby-stops';

export function createServerStopSource(apiClient: ApiClient): StopSource {
  return (query, signal) =>
    apiClient.fetchJson({
      path: '/nearby',
      query,
      schema: locationListSchema,
      signal,
    });
}

import { journeyOptionListSchema } from '@rightaway/contract';

import type { ApiClient } from '@/core/http/api-client';

import type { FetchJourneys } from '../domain/journey-query';

export function createJourneyFetcher(apiClient: ApiClient): FetchJourneys {
  return (request) =>
    apiClient.fetchJson({
      path: '/journeys',
      body: request,
      schema: journeyOptionListSchema,
    });
}

import { boardSchema, serviceSchema } from '@rightaway/contract';

import type { ApiClient } from '@/core/http/api-client';

import type { DepartureRepository } from '../domain/repositories';

export function createDepartureRepository(
  apiClient: ApiClient
): DepartureRepository {
  return {
    fetchBoard: (query, { isForced }) =>
      apiClient.fetchJson({
        path: '/board',
        query,
        schema: boardSchema,
        shouldBypassCache: isForced,
      }),
    fetchService: (query, { isForced }) =>
      apiClient.fetchJson({
        path: '/service',
        query,
        schema: serviceSchema,
        shouldBypassCache: isForced,
      }),
  };
}

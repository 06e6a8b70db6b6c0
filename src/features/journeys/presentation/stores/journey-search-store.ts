import {
  findJourneyRequestProblem,
  type JourneyOption,
  type JourneyRequest,
  type JourneyRequestProblem,
} from '@rightaway/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { Clock } from '@/core/time/clock';

import {
  createJourneyRequest,
  type FetchJourneys,
  type JourneyQuery,
} from '../../domain/journey-query';

export type JourneySearchState = {
  readonly request: JourneyRequest;
  readonly requestedAt: Date;
} & (
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly options: readonly JourneyOption[] }
  | { readonly status: 'invalid'; readonly problem: JourneyRequestProblem }
  | { readonly status: 'failed'; readonly error: AppError }
);

/** The results of one query. They are held in memory only. */
export interface JourneySearchStore extends StoreApi<JourneySearchState> {
  /** Evaluates "now" on each call, and drops the response to any earlier call. */
  readonly runSearch: () => Promise<void>;
}

interface JourneySearchStoreOptions {
  readonly query: JourneyQuery;
  readonly fetchJourneys: FetchJourneys;
  readonly clock: Pick<Clock, 'getNow'>;
}

export function createJourneySearchStore({
  query,
  fetchJourneys,
  clock,
}: JourneySearchStoreOptions): JourneySearchStore {
  function createInitialState(): JourneySearchState {
    const requestedAt = clock.getNow();
    const request = createJourneyRequest(query, requestedAt);
    const problem = findJourneyRequestProblem(request, requestedAt);
    return problem
      ? { request, requestedAt, status: 'invalid', problem }
      : { request, requestedAt, status: 'loading' };
  }

  const store = createStore(createInitialState);
  return {
    ...store,
    async runSearch() {
      const state = createInitialState();
      store.setState(state, true);
      if (state.status === 'invalid') return;
      const result = await fetchJourneys(state.request);
      if (store.getState() !== state) return;
      result.match(
        (options) => store.setState({ status: 'ready', options }),
        (error) => store.setState({ status: 'failed', error })
      );
    },
  };
}

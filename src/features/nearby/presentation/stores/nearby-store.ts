import { MINUTE_MS } from '@rightaway/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationIndexStore } from '@/features/locations/presentation/stores/location-index-store';

import {
  findNearbyStops,
  type NearbyStops,
  type StopSource,
} from '../../domain/find-nearby-stops';
import type { PositionFailure, PositionSource } from '../../domain/position';

export type NearbyFailure = PositionFailure | 'stopsUnavailable';

/** The previous result stays visible while loading. */
export type NearbyState =
  | { readonly status: 'loading'; readonly result?: NearbyStops }
  | { readonly status: 'loaded'; readonly result: NearbyStops }
  | { readonly status: 'failed'; readonly failure: NearbyFailure };

export interface NearbyStore extends StoreApi<NearbyState> {
  /** Asks for permission if needed, reads the position and finds its stops. */
  readonly loadStops: () => Promise<void>;
  /** Like `loadStops`, but keeps a recent result and repeats no permission prompt. */
  readonly recheckAccess: () => Promise<void>;
  /** Discards the load in progress, so that its position is not sent. */
  readonly cancelLoad: () => void;
}

interface NearbyStoreOptions {
  readonly positionSource: PositionSource;
  readonly fetchServerStops: StopSource;
  readonly locationIndexStore: LocationIndexStore;
}

export function createNearbyStore({
  positionSource,
  fetchServerStops,
  locationIndexStore,
}: NearbyStoreOptions): NearbyStore {
  const store = createStore<NearbyState>(() => ({ status: 'loading' }));
  let latestLoadId = 0;
  let loadedAtMs = 0;

  const findIndexedStops: StopSource = async (query) =>
    (await locationIndexStore.loadIndex()).map((index) =>
      index.findNearbyStops(query)
    );

  async function runLoad(shouldPrompt: boolean): Promise<void> {
    const loadId = ++latestLoadId;
    const setFailure = (failure: NearbyFailure): void =>
      store.setState({ status: 'failed', failure }, true);

    const access = await positionSource.checkAccess({ shouldPrompt });
    if (loadId !== latestLoadId) return;
    if (access.isErr()) return setFailure(access.error);
    const hasRecentResult =
      store.getState().status === 'loaded' &&
      Date.now() - loadedAtMs < MINUTE_MS;
    if (hasRecentResult && !shouldPrompt) return;
    store.setState(
      (state) => ({
        status: 'loading',
        result: state.status === 'failed' ? undefined : state.result,
      }),
      true
    );

    const position = await positionSource.readPosition();
    if (loadId !== latestLoadId) return;
    if (position.isErr()) return setFailure(position.error);

    const result = await findNearbyStops(position.value, {
      fetchServerStops,
      findIndexedStops,
    });
    if (loadId !== latestLoadId) return;
    if (result.isErr()) return setFailure('stopsUnavailable');
    loadedAtMs = Date.now();
    store.setState({ status: 'loaded', result: result.value }, true);
  }

  return {
    ...store,
    loadStops: () => runLoad(true),
    recheckAccess() {
      const state = store.getState();
      // No prompt is shown while location services are off.
      return runLoad(
        state.status === 'failed' && state.failure === 'servicesDisabled'
      );
    },
    cancelLoad() {
      latestLoadId += 1;
    },
  };
}

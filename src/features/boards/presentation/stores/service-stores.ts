import {
  getEpochMs,
  type Service,
  type ServiceQuery,
} from '@rightaway/contract';

import {
  createPolledStore,
  type PolledStore,
} from '@/core/polling/polled-store';
import { createStoreRegistry } from '@/core/polling/store-registry';
import type { Clock } from '@/core/time/clock';

import {
  type PlatformRecord,
  updatePlatformRecord,
} from '../../domain/board-snapshot';
import type { DepartureRepository } from '../../domain/repositories';

type ServiceSnapshot = Service & {
  readonly platformRecord: PlatformRecord | undefined;
};

/** What a board row already knows about its service. */
export type ServiceSummary = Pick<
  ServiceSnapshot,
  'location' | 'departure' | 'fetchedAt' | 'platformRecord'
>;

export interface ServiceStore extends PolledStore<ServiceSnapshot> {
  /** Holds the tapped row, so that its screen opens with data. */
  readonly setRowSummary: (summary: ServiceSummary) => void;
  /** Returns the newer of the tapped row and the fetched service. */
  readonly getSummary: () => ServiceSummary | undefined;
}

export interface ServiceStores {
  readonly getStore: (query: ServiceQuery) => ServiceStore;
}

interface ServiceStoreOptions {
  readonly repository: DepartureRepository;
  readonly clock: Clock;
}

function createServiceStore(
  query: ServiceQuery,
  { repository, clock }: ServiceStoreOptions
): ServiceStore {
  let rowSummary: ServiceSummary | undefined;

  function getSummary(): ServiceSummary | undefined {
    const { value } = store.getState();
    if (!rowSummary || !value) return rowSummary ?? value;
    return getEpochMs(rowSummary.fetchedAt) > getEpochMs(value.fetchedAt)
      ? rowSummary
      : value;
  }

  const store: PolledStore<ServiceSnapshot> = createPolledStore({
    clock,
    async fetchValue(options) {
      let result = await repository.fetchService(query, options);
      // A route's arrivals outlast the tapped bus: a later bus identifies the route.
      const { value } = store.getState();
      const lastArrival =
        value?.mode === 'bus' ? value.arrivals.at(-1) : undefined;
      const hasExpired =
        result.isErr() && result.error.messageKey === 'serviceExpired';
      if (
        hasExpired &&
        lastArrival &&
        lastArrival.serviceId !== query.serviceId
      ) {
        result = await repository.fetchService(
          { ...query, serviceId: lastArrival.serviceId },
          options
        );
      }
      return result.map((service) => ({
        ...service,
        platformRecord: updatePlatformRecord(
          getSummary()?.platformRecord,
          service.departure
        ),
      }));
    },
  });

  return {
    ...store,
    getSummary,
    setRowSummary(summary) {
      rowSummary = summary;
    },
  };
}

export function createServiceStores(
  options: ServiceStoreOptions
): ServiceStores {
  const getOrCreateStore = createStoreRegistry<ServiceStore>();
  return {
    getStore: (query) =>
      getOrCreateStore(`${query.mode}:${query.serviceId}`, () =>
        createServiceStore(query, options)
      ),
  };
}

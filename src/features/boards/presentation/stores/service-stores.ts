import type { Service, ServiceQuery } from '@rightaway/contract';

import {
  createPolledStore,
  type PolledStore,
} from '@/core/polling/polled-store';
import { createStoreRegistry } from '@/core/polling/store-registry';
import type { Clock } from '@/core/time/clock';

import type { DepartureRepository } from '../../domain/repositories';

/** What a board row already knows about its service. */
export type ServiceSummary = Pick<
  Service,
  'location' | 'departure' | 'fetchedAt'
> & {
  readonly previousPlatform?: string;
};

export interface ServiceStores {
  readonly getStore: (query: ServiceQuery) => PolledStore<Service>;
  /** Holds the tapped row, so that its screen opens with data. */
  readonly setOpenedSummary: (summary: ServiceSummary) => void;
  readonly findOpenedSummary: (serviceId: string) => ServiceSummary | undefined;
}

interface ServiceStoreOptions {
  readonly repository: DepartureRepository;
  readonly clock: Clock;
}

function createServiceStore(
  query: ServiceQuery,
  { repository, clock }: ServiceStoreOptions
): PolledStore<Service> {
  const store: PolledStore<Service> = createPolledStore({
    clock,
    async fetchValue() {
      const result = await repository.fetchService(query);
      // A route's arrivals outlast the tapped bus: a later bus identifies the route.
      const { value } = store.getState();
      const lastArrival =
        value?.mode === 'bus' ? value.arrivals.at(-1) : undefined;
      const hasExpired =
        result.isErr() && result.error.messageKey === 'serviceExpired';
      return hasExpired &&
        lastArrival &&
        lastArrival.serviceId !== query.serviceId
        ? repository.fetchService({
            ...query,
            serviceId: lastArrival.serviceId,
          })
        : result;
    },
  });
  return store;
}

export function createServiceStores(
  options: ServiceStoreOptions
): ServiceStores {
  const getOrCreateStore = createStoreRegistry<PolledStore<Service>>();
  let openedSummary: ServiceSummary | undefined;
  return {
    getStore: (query) =>
      getOrCreateStore(query.serviceId, () =>
        createServiceStore(query, options)
      ),
    setOpenedSummary(summary) {
      openedSummary = summary;
    },
    findOpenedSummary: (serviceId) =>
      openedSummary?.departure.serviceId === serviceId
        ? openedSummary
        : undefined,
  };
}

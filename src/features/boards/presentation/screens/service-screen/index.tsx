import { type ServiceQuery, serviceQuerySchema } from '@rightaway/contract';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LoadingRows } from '@/core/components/loading-rows';
import { PullToRefresh } from '@/core/components/refresh-control/refresh-control';
import { Screen } from '@/core/components/screen';
import { strings } from '@/core/i18n/strings';
import { NotFoundScreen } from '@/core/navigation/not-found-screen';
import { usePolledState } from '@/core/polling/use-polled-state';
import { SPACING } from '@/core/theme/theme';
import { useDependencies } from '@/dependencies';

import type { ServiceSummary } from '../../stores/service-stores';
import { ServiceArrivals } from './_service-arrivals';
import { ServiceCallingPoints } from './_service-calling-points';
import { ServiceError } from './_service-error';
import { ServiceFlight } from './_service-flight';
import { ServiceHeading } from './_service-heading';

function formatTitle({ departure, location }: ServiceSummary): string {
  const name =
    (departure.mode === 'bus' && departure.route) || departure.scheduled;
  return strings.services.titleFrom(name, location.name);
}

function ServiceContent({ serviceId, mode }: ServiceQuery): ReactNode {
  const { serviceStores } = useDependencies();
  const store = useMemo(
    () => serviceStores.getStore({ serviceId, mode }),
    [serviceStores, serviceId, mode]
  );
  const { status, value: service, error, isRefreshing } = usePolledState(store);
  const summary = store.getSummary();
  const refreshService = (): void => void store.forceRefresh();

  if (
    !summary &&
    (error?.status === 400 || error?.messageKey === 'unknownLocation')
  )
    return <NotFoundScreen />;
  return (
    <Screen title={summary ? formatTitle(summary) : strings.services.title}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={styles.content}
        refreshControl={
          <PullToRefresh
            isRefreshing={isRefreshing}
            onRefresh={refreshService}
          />
        }
      >
        {summary && <ServiceHeading summary={summary} service={service} />}
        {error && (
          <ServiceError
            error={error}
            fetchedAt={service?.fetchedAt}
            onRetry={refreshService}
          />
        )}
        {status === 'loading' && <LoadingRows />}
        {service?.mode === 'train' && (
          <ServiceCallingPoints service={service} isUpdating={!error} />
        )}
        {service?.mode === 'bus' && <ServiceArrivals service={service} />}
        {service?.mode === 'air' && <ServiceFlight service={service} />}
      </ScrollView>
    </Screen>
  );
}

export function ServiceScreen(): ReactNode {
  const { data: query } = serviceQuerySchema.safeParse(useLocalSearchParams());
  return query ? (
    <ServiceContent key={query.serviceId} {...query} />
  ) : (
    <NotFoundScreen />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.m,
    paddingHorizontal: SPACING.s,
    paddingVertical: SPACING.m,
  },
});

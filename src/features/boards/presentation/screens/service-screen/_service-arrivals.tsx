import type { BusService } from '@rightaway/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/core/components/section-heading';
import { strings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/theme';

import { DepartureRow } from '../../components/departure-row';
import { useIsStale } from '../../stores/use-freshness';

export function ServiceArrivals({
  service,
}: {
  readonly service: BusService;
}): ReactNode {
  const isStale = useIsStale(service.fetchedAt);
  return (
    <>
      <SectionHeading title={strings.services.nextArrivals} />
      <View role="list" style={{ gap: SPACING.xs }}>
        {service.arrivals.map((arrival) => (
          <DepartureRow
            key={arrival.serviceId}
            departure={arrival}
            isStale={isStale}
          />
        ))}
      </View>
    </>
  );
}

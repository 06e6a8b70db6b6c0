import { getDistanceMetres, type Location } from '@rightaway/contract';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { listStyles, RowSeparator } from '@/core/components/list-row';
import { strings } from '@/core/i18n/strings';
import { LocationRow } from '@/features/locations/presentation/components/location-row';

import type { NearbyStops } from '../../../domain/find-nearby-stops';
import { roundDistance } from '../../../domain/position';

interface NearbyListProps {
  readonly result: NearbyStops;
  readonly onSelect: (location: Location) => void;
}

export function NearbyList({
  result: { position, stops },
  onSelect,
}: NearbyListProps): ReactNode {
  return (
    <FlashList
      data={stops}
      keyExtractor={({ id }) => id}
      contentContainerStyle={listStyles.content}
      ItemSeparatorComponent={RowSeparator}
      // After the user has moved, the new nearest stop must be in view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: stop }) => {
        const distance = strings.nearby.formatDistance(
          roundDistance(getDistanceMetres(position, stop))
        );
        return (
          <LocationRow
            // Nearby stops share a locality, so the row leaves it out.
            location={{
              ...stop,
              locality: undefined,
              parentLocality: undefined,
            }}
            annotation={{
              text: distance,
              spokenText: strings.nearby.formatSpokenDistance(distance),
            }}
            onSelect={() => onSelect(stop)}
          />
        );
      }}
    />
  );
}

import type { Location } from '@rightaway/contract';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { joinDetails, joinSpokenParts } from '@/core/i18n/join-text';
import { strings } from '@/core/i18n/strings';
import { useSavedStop } from '@/features/saved-stops/presentation/stores/use-saved-stops';

import { listLocationDetails } from '../../domain/describe-location';
import { MODE_ICONS } from './mode-icon';

interface LocationRowProps {
  readonly location: Location;
  /** Text at the end of the row, such as a distance, and its spoken form. */
  readonly annotation?: { readonly text: string; readonly spokenText: string };
  readonly onSelect: (location: Location) => void;
}

/** A location in a list, with a star if it is saved. */
export const LocationRow = memo(function LocationRow({
  location,
  annotation,
  onSelect,
}: LocationRowProps): ReactNode {
  const isSaved = useSavedStop(location.id) !== undefined;
  const details = listLocationDetails(location);
  return (
    <ListRow
      icon={MODE_ICONS[location.mode]}
      title={location.name}
      subtitle={joinDetails(details)}
      aria-label={joinSpokenParts([
        location.name,
        ...details,
        annotation?.spokenText,
        strings.common.locationKinds[location.mode],
        isSaved && strings.common.saved,
      ])}
      trailing={
        <>
          {isSaved && <AppIcon icon={Star} isFilled />}
          {annotation && (
            <AppText variant="headline">{annotation.text}</AppText>
          )}
        </>
      }
      onPress={() => onSelect(location)}
    />
  );
});

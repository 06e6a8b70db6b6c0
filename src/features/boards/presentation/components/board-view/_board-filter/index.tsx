import {
  type Departure,
  isTranslinkLocation,
  type Location,
} from '@rightaway/contract';
import X from 'lucide-react-native/icons/x';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/core/components/chip';
import { strings } from '@/core/i18n/strings';
import { useDependencies } from '@/dependencies';
import { StationPicker } from '@/features/locations/presentation/components/station-picker';

import type { BoardFilter } from '../../../../domain/board-filter';
import { FilterDialog } from './_filter-dialog';

export interface BoardFilterProps {
  readonly filter: BoardFilter | undefined;
  readonly onFilterChange: (filter: BoardFilter | undefined) => void;
}

interface BoardFilterEditorProps extends BoardFilterProps {
  readonly location: Location;
  readonly departures: readonly Departure[];
  readonly onClose: () => void;
}

export function BoardFilterEditor({
  location,
  departures,
  filter,
  onFilterChange,
  onClose,
}: BoardFilterEditorProps): ReactNode {
  const { toastStore } = useDependencies();
  return location.mode === 'train' && !isTranslinkLocation(location) ? (
    <StationPicker
      title={strings.boards.filterTitles.train}
      onSelect={(station) => {
        onClose();
        if (station.id === location.id || isTranslinkLocation(station)) {
          toastStore.showToast(strings.boards.unreachableStationFilter);
        } else {
          onFilterChange({
            kind: 'callingPoint',
            code: station.code,
            name: station.name,
          });
        }
      }}
      onClose={onClose}
    />
  ) : (
    <FilterDialog
      mode={location.mode}
      departures={departures}
      filter={filter}
      onApply={onFilterChange}
      onClose={onClose}
    />
  );
}

function formatFilter(filter: BoardFilter): string {
  switch (filter.kind) {
    case 'callingPoint':
      return strings.boards.callingAt(filter.name);
    case 'routes':
      return strings.boards.routes(filter.routes);
    case 'terminal':
      return strings.boards.terminal(filter.terminal);
  }
}

export function BoardFilterChip({
  filter,
  onFilterChange,
}: BoardFilterProps): ReactNode {
  if (!filter) return null;
  const label = formatFilter(filter);
  return (
    <View style={{ flexDirection: 'row' }}>
      <Chip
        role="button"
        isSelected
        label={label}
        aria-label={strings.boards.removeFilter(label)}
        trailingIcon={X}
        onPress={() => onFilterChange(undefined)}
      />
    </View>
  );
}

import type { Location } from '@rightaway/contract';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from '@/core/components/screen';
import { useDependencies } from '@/dependencies';

import { LocationSearch } from './location-search';

interface StationPickerProps {
  readonly title: string;
  readonly onSelect: (station: Location) => void;
  /** Called for Back, Android's back button and the Escape key. */
  readonly onClose: () => void;
}

/** A full-screen search of train stations. It is open while mounted. */
export function StationPicker({
  title,
  onSelect,
  onClose,
}: StationPickerProps): ReactNode {
  const { recentLocationsStore } = useDependencies();

  function selectStation(station: Location): void {
    recentLocationsStore.recordLocation(station);
    onSelect(station);
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {/* A modal is a separate native view tree, with insets of its own. */}
      <SafeAreaProvider>
        <Screen title={title} onBack={onClose}>
          <LocationSearch
            scope="stations"
            mode="train"
            onSelect={selectStation}
          />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

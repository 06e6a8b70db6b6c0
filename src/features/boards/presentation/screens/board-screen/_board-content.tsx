import type { Location } from '@rightaway/contract';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { playHapticTap } from '@/core/haptics';
import { strings } from '@/core/i18n/strings';
import { navigateHome } from '@/core/navigation/navigate-back';
import { useDependencies } from '@/dependencies';
import { useSavedStop } from '@/features/saved-stops/presentation/stores/use-saved-stops';

import type { BoardFilter } from '../../../domain/board-filter';
import { BoardClock, BoardFooter } from '../../components/board-footer';
import { BoardView } from '../../components/board-view';

export function BoardContent({
  location,
}: {
  readonly location: Location;
}): ReactNode {
  const { savedStopsStore, toastStore } = useDependencies();
  const savedStop = useSavedStop(location.id);
  const [unsavedFilter, setUnsavedFilter] = useState<BoardFilter>();

  async function saveLocation(): Promise<void> {
    const result = await savedStopsStore.saveLocation(location, unsavedFilter);
    if (result.isErr()) return;
    playHapticTap();
    toastStore.showToast(strings.common.saved, {
      label: strings.common.goHome,
      onPress: navigateHome,
    });
  }

  function changeFilter(filter: BoardFilter | undefined): void {
    if (savedStop) void savedStopsStore.setStopFilter(savedStop.id, filter);
    else setUnsavedFilter(filter);
  }

  return (
    <Screen
      title={strings.boards.title}
      action={
        <IconButton
          icon={Star}
          isFilled={savedStop !== undefined}
          label={savedStop ? strings.common.saved : strings.common.save}
          onPress={() => void saveLocation()}
        />
      }
    >
      <BoardView
        location={location}
        label={savedStop?.label}
        headingLevel={2}
        isVisible
        filter={savedStop ? savedStop.filter : unsavedFilter}
        onFilterChange={changeFilter}
      />
      <BoardFooter>
        <BoardClock />
      </BoardFooter>
    </Screen>
  );
}

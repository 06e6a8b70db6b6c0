import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { playHapticTap } from '@/core/haptics';

import {
  applyBoardFilter,
  type BoardFilter,
} from '../../../domain/board-filter';
import { listPlatformChanges } from '../../../domain/board-snapshot';
import type { BoardStore } from '../../stores/board-stores';

interface AlertOptions {
  readonly filter: BoardFilter | undefined;
  readonly isVisible: boolean;
}

/** Plays one tap per refresh that changes a platform or gate on the visible board. */
export function usePlatformChangeAlert(
  store: BoardStore,
  { filter, isVisible }: AlertOptions
): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isVisible || !isFocused) return undefined;
    return store.subscribe(({ value }, { value: previousValue }) => {
      if (!value || !previousValue) return;
      const changes = listPlatformChanges(value, previousValue);
      if (applyBoardFilter(changes, filter).length > 0) playHapticTap();
    });
  }, [store, filter, isVisible, isFocused]);
}

import { useStore } from 'zustand';

import { useDependencies } from '@/dependencies';

import type { Settings } from '../../domain/settings';

export function useSettings(): Settings {
  return useStore(useDependencies().settingsStore, (state) => state.value);
}

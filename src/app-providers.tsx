import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppThemeProvider } from '@/core/theme/app-theme-provider';
import { ToastHost } from '@/core/toast/toast-host';
import { useDependencies } from '@/dependencies';
import { useSettings } from '@/features/settings/presentation/stores/use-settings';

/** Gives every screen its gestures, the user's theme and the toasts. */
export function AppProviders({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { toastStore } = useDependencies();
  const { theme, textSize } = useSettings();
  return (
    <GestureHandlerRootView>
      <AppThemeProvider themeName={theme} textSize={textSize}>
        {children}
        <ToastHost store={toastStore} />
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppProviders } from '@/app-providers';
import { useAppFonts } from '@/core/theme/use-app-fonts';
import { createDependencies, DependenciesProvider } from '@/dependencies';
import { useLocationIndexRefresh } from '@/features/locations/presentation/hooks/use-location-index-refresh';

void SplashScreen.preventAutoHideAsync();

function AppNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  useLocationIndexRefresh();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    />
  );
}

/** The splash screen stays until the fonts and the stored data have loaded. */
export function AppRoot(): ReactNode {
  const areFontsSettled = useAppFonts();
  const [dependencies] = useState(() =>
    createDependencies({
      apiUrl: process.env.EXPO_PUBLIC_API_URL,
      storage: AsyncStorage,
    })
  );
  return (
    <DependenciesProvider dependencies={dependencies}>
      <StatusBar style="light" />
      <AppProviders>{areFontsSettled && <AppNavigator />}</AppProviders>
    </DependenciesProvider>
  );
}

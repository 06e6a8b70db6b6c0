import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { createTestApp, type TestAppOptions } from './render-app';

/** Renders `routes` in a real navigator. It switches Jest to fake timers. */
export async function renderRoutes(
  routes: Record<string, ComponentType>,
  {
    initialUrl = '/',
    ...options
  }: TestAppOptions & { initialUrl?: string } = {}
) {
  const { Providers, ...app } = createTestApp(options);
  function Layout() {
    return (
      <Providers>
        <Stack screenOptions={{ headerShown: false }} />
      </Providers>
    );
  }
  await renderRouter({ _layout: Layout, ...routes }, { initialUrl });
  return app;
}

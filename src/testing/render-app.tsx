import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { AppProviders } from '@/app-providers';
import {
  createDependencies,
  type Dependencies,
  DependenciesProvider,
} from '@/dependencies';

import { createHttpAdapter, type RequestHandler } from './http-adapter';
import { createMemoryStorage } from './memory-storage';

export interface TestAppOptions {
  storage?: ReturnType<typeof createMemoryStorage>;
  handleRequest?: RequestHandler;
  overrides?: Partial<Dependencies>;
}

/** Builds the real object graph on in-memory storage and a stub HTTP adapter. */
export function createTestApp({
  storage = createMemoryStorage(),
  handleRequest = () => undefined,
  overrides,
}: TestAppOptions = {}) {
  const dependencies = {
    ...createDependencies({
      apiUrl: 'http://api.test',
      storage,
      httpAdapter: createHttpAdapter(handleRequest),
    }),
    ...overrides,
  };
  function Providers({ children }: { children: ReactNode }) {
    return (
      <DependenciesProvider dependencies={dependencies}>
        <AppProviders>{children}</AppProviders>
      </DependenciesProvider>
    );
  }
  return { dependencies, storage, Providers };
}

/** Renders one element inside the app's providers, without a navigator. */
export async function renderWithProviders(
  element: ReactNode,
  options?: TestAppOptions
) {
  const { Providers, ...app } = createTestApp(options);
  await render(<Providers>{element}</Providers>);
  return app;
}

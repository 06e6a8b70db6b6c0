import type { Location } from '@rightaway/contract';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import {
  createBoard,
  createDeparture,
  createSavedStops,
  createTiming,
  NOW,
} from '@/testing/board-fixtures';
import type { RequestHandler } from '@/testing/http-adapter';
import { createMemoryStorage } from '@/testing/memory-storage';
import { renderRoutes } from '@/testing/render-routes';

import { BoardScreen } from '../presentation/screens/board-screen';
import { PagerScreen } from '../presentation/screens/pager-screen';
import { ServiceScreen } from '../presentation/screens/service-screen';

export const ROUTES = {
  index: PagerScreen,
  'stops/[locationId]': BoardScreen,
  'services/[mode]/[serviceId]': ServiceScreen,
};
export const BUS = createDeparture({
  mode: 'bus',
  route: '73',
  isLive: true,
  ...createTiming('08:03:30', '08:03:30'),
});

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const setAppState = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });

export async function renderBoards(
  locations: Location[],
  {
    handleRequest = (() => ({ data: createBoard() })) as RequestHandler,
    storedValues = {},
    initialUrl = '/',
  } = {}
) {
  const server = jest.fn(handleRequest);
  const storage = createMemoryStorage({
    'saved-stops': createSavedStops(locations),
    ...storedValues,
  });
  await renderRoutes(ROUTES, {
    storage,
    initialUrl,
    handleRequest: (request) =>
      request.url?.startsWith('/locations') ? undefined : server(request),
  });
  await advanceTime(100);
  return { server, storage };
}

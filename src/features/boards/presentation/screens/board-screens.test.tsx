import type { Location } from '@rightaway/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import * as appText from '@/core/components/app-text';
import {
  AIRPORT,
  BUS_STOP,
  createBoard,
  createDeparture,
  createLocation,
  createSavedStops,
  createTiming,
  NOW,
  STATION,
} from '@/testing/board-fixtures';
import type { RequestHandler } from '@/testing/http-adapter';
import { createMemoryStorage } from '@/testing/memory-storage';
import { renderRoutes } from '@/testing/render-routes';

import { BoardScreen } from './board-screen';
import { PagerScreen } from './pager-screen';
import { ServiceScreen } from './service-screen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-localization', () => ({
  useCalendars: () => [{ timeZone: 'Europe/London' }],
}));

const mockDispatchCommand = jest.fn();
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: (_view: unknown, ...command: unknown[]) =>
    mockDispatchCommand(...command),
}));

const ROUTES = {
  index: PagerScreen,
  'stops/[locationId]': BoardScreen,
  'services/[mode]/[serviceId]': ServiceScreen,
};
const EXPIRED_RESPONSE = {
  status: 410,
  data: { code: 'service_expired', message: '' },
};
const BUS = createDeparture({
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

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const setAppState = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });

const selectPage = (position: number) =>
  fireEvent(screen.getByTestId('pager'), 'pageSelected', {
    nativeEvent: { position },
  });

async function renderBoards(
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

function createService(fields: object) {
  return {
    data: {
      serviceId: 'service-1',
      fetchedAt: new Date().toISOString(),
      location: STATION,
      departure: createDeparture(),
      ...fields,
    },
  };
}

function createTrainService() {
  const callFields = { serviceId: 'service-1', code: 'AAA', passed: false };
  return createService({
    mode: 'train',
    operator: 'LNER',
    coachCount: 9,
    boardingIndex: 1,
    trainPosition: { callingPointIndex: 0, hasDeparted: true },
    portions: [],
    callingPoints: [
      {
        ...callFields,
        ...createTiming('07:40', '07:42'),
        name: 'Moorgate',
        passed: true,
      },
      { ...callFields, ...createTiming('08:00', '08:00'), name: STATION.name },
      { ...callFields, ...createTiming('09:50'), name: 'York' },
    ],
  });
}

describe('the pager', () => {
  test('offers Search and Nearby without saved stops', async () => {
    await renderBoards([]);
    expect(screen.getByText('No saved stops yet')).toBeOnTheScreen();
    expect(
      screen.getAllByRole('button', { name: /^(Search|Nearby)$/ })
    ).toHaveLength(4);
  });

  test('returns the saved stops on retry after a failed read', async () => {
    const storage = createMemoryStorage({
      'saved-stops': createSavedStops([STATION]),
    });
    const readSpy = jest
      .spyOn(storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await renderRoutes(ROUTES, { storage });
    expect(
      await screen.findByText('Couldn’t open your saved stops')
    ).toBeOnTheScreen();

    readSpy.mockRestore();
    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(
      await screen.findByRole('heading', { name: STATION.name })
    ).toBeOnTheScreen();
  });

  test('shows cached rows, with their date, before any request completes', async () => {
    const snapshot = {
      ...createBoard(),
      fetchedAt: '2027-01-06T22:15:00Z',
      platformRecords: {},
    };
    await renderBoards([STATION], {
      handleRequest: () => new Promise(() => {}),
      storedValues: { 'board:train-KGX': snapshot },
    });
    expect(screen.getByText('Edinburgh')).toBeOnTheScreen();
    expect(screen.getByText('Last updated Wed 6 Jan 22:15:00')).toHaveStyle({
      color: '#A0A0A0',
    });
  });

  test('polls only the current and adjacent pages, and only in the foreground', async () => {
    const { server, storage } = await renderBoards(
      [...'ABCDE'].map((code) => createLocation('train', code))
    );
    const takePolledCodes = () =>
      server.mock.calls
        .splice(0)
        .map(([{ params }]) => params.locationId.at(-1))
        .sort()
        .join('');
    expect(takePolledCodes()).toBe('AB');

    await selectPage(3);
    await advanceTime(65_000);
    expect(takePolledCodes()).toBe('CCDDEE');
    expect(storage.getStoredValue('current-page')).toBe('stop-train-D');

    await setAppState('background');
    await advanceTime(600_000);
    expect(takePolledCodes()).toBe('');
    await setAppState('active');
    expect(takePolledCodes()).toBe('CDE');
  });

  test('changes page by an accessibility action, despite a late initial event', async () => {
    await renderBoards([STATION, AIRPORT]);
    await fireEvent(
      screen.getByLabelText('Saved stops'),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } }
    );
    await selectPage(0);
    expect(screen.getByRole('heading')).toHaveTextContent(AIRPORT.name);
    expect(mockDispatchCommand).toHaveBeenLastCalledWith(
      'setPageWithoutAnimation',
      [1]
    );
  });

  test('follows a swipe before it settles, and takes the touch from the row', async () => {
    await renderBoards([STATION, AIRPORT]);
    const pager = screen.getByTestId('pager');
    const [{ props: page }] = pager.queryAll(
      ({ type, props }) =>
        type === 'View' && props.onMoveShouldSetResponderCapture
    );
    page.onTouchStart({ nativeEvent: { pageX: 200, pageY: 300 } });
    expect(
      page.onMoveShouldSetResponderCapture({
        nativeEvent: { pageX: 185, pageY: 340 },
      })
    ).toBe(false);
    expect(
      page.onMoveShouldSetResponderCapture({
        nativeEvent: { pageX: 160, pageY: 305 },
      })
    ).toBe(true);

    await act(async () => {
      pager.props.onPageScrollStateChanged({
        nativeEvent: { pageScrollState: 'dragging' },
      });
      pager.props.onPageScroll({ nativeEvent: { position: 0, offset: 0.6 } });
    });
    expect(screen.getByRole('heading')).toHaveTextContent(AIRPORT.name);
  });

  test('does not present an old empty board as current', async () => {
    const snapshot = {
      ...createBoard([]),
      fetchedAt: '2027-01-07T02:00:00Z',
      platformRecords: {},
    };
    await renderBoards([STATION], {
      handleRequest: () => undefined,
      storedValues: { 'board:train-KGX': snapshot },
    });
    expect(screen.getByText('Couldn’t load departures')).toBeOnTheScreen();
    expect(screen.queryByText(/No departures/)).toBeNull();
  });

  test('re-renders only the clock on a tick', async () => {
    await renderBoards([STATION, BUS_STOP], {
      handleRequest: () => ({ data: createBoard([BUS]) }),
    });
    await advanceTime(10_000);
    const textSpy = jest.spyOn(appText, 'AppText');
    await advanceTime(1000);
    expect(textSpy.mock.calls.map(([props]) => props.variant)).toEqual([
      'clock',
    ]);
    textSpy.mockRestore();
  });
});

describe('a board', () => {
  test('counts a bus down between polls, and drops "Live" once stale', async () => {
    const { server } = await renderBoards([BUS_STOP], {
      handleRequest: () => ({ data: createBoard([BUS]) }),
    });
    expect(screen.getByTestId('departure-row')).toHaveTextContent(
      '73EdinburghLive5 min'
    );
    await advanceTime(40_000);
    expect(screen.getByText('4 min')).toBeOnTheScreen();
    expect(server).toHaveBeenCalledTimes(1);

    server.mockReturnValue(undefined);
    await advanceTime(85_000);
    expect(screen.getByTestId('departure-row')).toHaveTextContent(
      '73EdinburghExpected 08:033 min'
    );
    expect(screen.getByText('Offline – showing 07:58 data')).toBeOnTheScreen();
  });

  test('bypasses the cache on a pull, and keeps its own cache on a login page', async () => {
    const { server, storage } = await renderBoards([STATION]);
    const cachedSnapshot = storage.getStoredValue('board:train-KGX');
    server.mockReturnValue({ data: '<html>Sign in</html>' });
    await act(async () =>
      screen
        .getByTestId('departure-list')
        .props.refreshControl.props.onRefresh()
    );

    expect(await screen.findByText(/sign in to Wi-Fi/)).toBeOnTheScreen();
    expect(server.mock.lastCall?.[0].headers['Cache-Control']).toBe('no-cache');
    expect(screen.getByText('Edinburgh')).toBeOnTheScreen();
    expect(cachedSnapshot.departures).toHaveLength(1);
    expect(storage.getStoredValue('board:train-KGX')).toEqual(cachedSnapshot);
  });

  test('clears its rows on an empty response, and shows the message', async () => {
    const { server } = await renderBoards([STATION]);
    const message = {
      locationId: STATION.id,
      severity: 'major',
      text: 'Station closed.',
      fetchedAt: NOW.toISOString(),
    } as const;
    server.mockReturnValue({ data: createBoard([], { messages: [message] }) });
    await advanceTime(60_000);
    expect(
      screen.getByText('No departures in the next 2 hours')
    ).toBeOnTheScreen();
    expect(screen.getByText('Station closed.')).toBeOnTheScreen();
    expect(screen.queryByText('Edinburgh')).toBeNull();
  });

  test('marks changed platforms, with one haptic event for the visible board only', async () => {
    let platform = '2';
    await renderBoards([STATION, createLocation('train', 'EUS')], {
      handleRequest: () => ({
        data: createBoard(
          ['a', 'b'].map((serviceId) =>
            createDeparture({ serviceId, platform })
          )
        ),
      }),
    });
    platform = '8';
    await advanceTime(125_000);
    expect(screen.getAllByText('was 2')).toHaveLength(2);
    expect(
      Platform.OS === 'ios'
        ? Haptics.impactAsync
        : Haptics.performAndroidHapticsAsync
    ).toHaveBeenCalledTimes(1);
  });

  test('stays saved when the server no longer knows its stop', async () => {
    const { storage } = await renderBoards([BUS_STOP], {
      handleRequest: () => ({
        status: 404,
        data: { code: 'unknown_location', message: '' },
      }),
    });
    expect(screen.getByText('This stop is no longer served')).toBeOnTheScreen();
    expect(storage.getStoredValue('saved-stops')).toHaveLength(1);
  });

  test('stores a route filter with the saved stop', async () => {
    const { storage } = await renderBoards([BUS_STOP], {
      handleRequest: () => ({
        data: createBoard([BUS, { ...BUS, serviceId: 'other', route: '390' }]),
      }),
      initialUrl: `/stops/${BUS_STOP.id}`,
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Filter' }));
    await fireEvent.press(screen.getByRole('checkbox', { name: '390' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
    expect(
      await screen.findByRole('button', { name: 'Remove filter: Route 390' })
    ).toBeOnTheScreen();
    expect(screen.getByTestId('departure-row')).toHaveTextContent(/^390/);
    expect(storage.getStoredValue('saved-stops')[0].filter).toEqual({
      kind: 'routes',
      routes: ['390'],
    });
  });
});

describe('service detail', () => {
  test('opens with the data of the tapped row', async () => {
    const { server } = await renderBoards([STATION]);
    server.mockReturnValue(new Promise(() => {}));
    await fireEvent.press(screen.getByTestId('departure-row'));
    expect(
      await screen.findByRole('heading', {
        name: '08:00 from London Kings Cross',
      })
    ).toBeOnTheScreen();
    expect(screen.getByTestId('service-status')).toHaveTextContent(
      'On timePlatform–'
    );
  });

  test('fetches at once after 10 minutes in the background, showing nothing as live', async () => {
    const { server } = await renderBoards([], {
      handleRequest: createTrainService,
      initialUrl: '/services/train/service-1',
    });
    expect(screen.getByText('LNER · 9 coaches')).toBeOnTheScreen();
    expect(
      screen.getByText('On the way to London Kings Cross')
    ).toBeOnTheScreen();

    await setAppState('background');
    jest.setSystemTime(Date.now() + 600_000);
    server.mockReturnValue(new Promise(() => {}));
    await setAppState('active');
    expect(server).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Last updated 07:58:00')).toHaveStyle({
      color: '#A0A0A0',
    });
    expect(screen.queryByText(/On the way/)).toBeNull();
  });

  test('keeps the calling points when the provider drops the service', async () => {
    const { server } = await renderBoards([], {
      handleRequest: createTrainService,
      initialUrl: '/services/train/service-1',
    });
    server.mockReturnValue(EXPIRED_RESPONSE);
    await advanceTime(60_000);
    expect(screen.getByText('Live updates have ended')).toBeOnTheScreen();
    expect(
      screen
        .getAllByTestId('timeline-row')
        .map((row) => row.props['aria-label'])
    ).toEqual([
      '07:40, Moorgate, Left 07:42',
      '08:00, London Kings Cross, On time, your station',
      '09:50, York',
    ]);
  });

  test('follows a bus route after the tapped bus has left', async () => {
    const laterBus = { ...BUS, serviceId: 'service-2' };
    const fields = {
      mode: 'bus',
      route: '73',
      location: BUS_STOP,
      departure: BUS,
    };
    const { server } = await renderBoards([], {
      handleRequest: () =>
        createService({ ...fields, arrivals: [BUS, laterBus] }),
      initialUrl: '/services/bus/service-1',
    });
    expect(screen.getAllByTestId('departure-row')).toHaveLength(2);
    server.mockImplementation(({ params }) =>
      params.serviceId === 'service-2'
        ? createService({ ...fields, arrivals: [laterBus] })
        : EXPIRED_RESPONSE
    );
    await advanceTime(60_000);
    expect(screen.getAllByTestId('departure-row')).toHaveLength(1);
  });

  test('shows a flight with its status history', async () => {
    await renderBoards([], {
      handleRequest: () =>
        createService({
          mode: 'air',
          airline: 'British Airways',
          departure: createDeparture({
            mode: 'air',
            status: 'boarding',
            gate: 'A7',
          }),
          statusHistory: [
            { recordedAt: NOW.toISOString(), status: 'boarding', gate: 'A7' },
          ],
        }),
      initialUrl: '/services/air/service-1',
    });
    expect(screen.getByText('British Airways')).toBeOnTheScreen();
    expect(screen.getByLabelText('07:58, Boarding, Gate A7')).toBeOnTheScreen();
  });
});

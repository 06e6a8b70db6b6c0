import { act, fireEvent, screen } from '@testing-library/react-native';

import * as appText from '@/core/components/app-text';
import {
  AIRPORT,
  BUS_STOP,
  createBoard,
  createLocation,
  createSavedStops,
  STATION,
} from '@/testing/board-fixtures';
import { createMemoryStorage } from '@/testing/memory-storage';
import { renderRoutes } from '@/testing/render-routes';

import {
  advanceTime,
  BUS,
  renderBoards,
  ROUTES,
  setAppState,
} from '../../../testing/render-boards';

jest.mock('expo-localization', () => ({
  useCalendars: () => [{ timeZone: 'Europe/London' }],
}));

const mockDispatchCommand = jest.fn();
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: (_view: unknown, ...command: unknown[]) =>
    mockDispatchCommand(...command),
}));

const selectPage = (position: number) =>
  fireEvent(screen.getByTestId('pager'), 'pageSelected', {
    nativeEvent: { position },
  });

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
  await fireEvent(screen.getByLabelText('Saved stops'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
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
  expect(textSpy.mock.calls.map(([props]) => props.variant)).toEqual(['clock']);
  textSpy.mockRestore();
});

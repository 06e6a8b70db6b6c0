import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import {
  BUS_STOP,
  createBoard,
  createDeparture,
  createLocation,
  NOW,
  STATION,
} from '@/testing/board-fixtures';

import { advanceTime, BUS, renderBoards } from '../../../testing/render-boards';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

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
    screen.getByTestId('departure-list').props.refreshControl.props.onRefresh()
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
        ['a', 'b'].map((serviceId) => createDeparture({ serviceId, platform }))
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

import { act, screen } from '@testing-library/react-native';
import * as ExpoLocation from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

import { POSITION_TIMEOUT_MS } from '../../../data/position-source';
import { createStop, POSITION } from '../../../testing/create-stop';
import {
  pressButton,
  renderNearby,
  setDeviceState,
} from '../../../testing/render-nearby';

jest.mock('expo-location');

const DENIED_TITLE = 'Allow location to see nearby stops';
const appStateListeners = new Set();

async function returnToApp() {
  await act(() => appStateListeners.forEach((listener) => listener('active')));
}

async function findRowLabels() {
  const rows = await screen.findAllByRole('button', { name: /Bus stop/ });
  return rows.map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => {
  jest.clearAllMocks();
  setDeviceState();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

test('asks for permission, lists stops by distance and opens a board', async () => {
  await renderNearby();

  expect(await findRowLabels()).toEqual([
    'High Street, Stop A, 120 m away, Bus stop',
    'High Street, Stop B, 340 m away, Bus stop',
  ]);
  expect(ExpoLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(
    1
  );
  await pressButton(/Stop B/);
  expect(await screen.findByText('Board bus-B')).toBeOnTheScreen();
});

test.each([
  [200, 0],
  [201, 1],
])(
  'an accuracy of %i m shows %i approximate notices',
  async (accuracyMetres, expectedCount) => {
    setDeviceState({ position: { ...POSITION, accuracyMetres } });
    await renderNearby();
    await findRowLabels();
    expect(screen.queryAllByText('Location approximate')).toHaveLength(
      expectedCount
    );
  }
);

test.each([
  [800, '1 bus stop within 1 km'],
  [1100, 'No bus stops within 1 km'],
])(
  'with the nearest stop at %i m it says "%s"',
  async (north, expectedText) => {
    await renderNearby({ locations: [createStop('A', { north })] });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
);

test('the local index answers without a connection', async () => {
  await renderNearby({ isOffline: true });
  expect(await findRowLabels()).toHaveLength(2);
});

test('updates the distances after the user has moved', async () => {
  await renderNearby();
  await findRowLabels();
  setDeviceState({ position: createStop('user', { north: 300 }) });
  await pressButton('Update my location');
  expect(await screen.findByText('40 m')).toBeOnTheScreen();
});

test('a denied permission recovers on return from settings, without a second prompt', async () => {
  setDeviceState({ status: 'denied' });
  await renderNearby();
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await returnToApp();
  expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  expect(ExpoLocation.getCurrentPositionAsync).not.toHaveBeenCalled();

  setDeviceState();
  await returnToApp();
  expect(await findRowLabels()).toHaveLength(2);
  expect(ExpoLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(
    1
  );
});

test('with location services off it opens their settings, then asks for permission', async () => {
  setDeviceState({ hasServices: false });
  await renderNearby();
  expect(await screen.findByText('Location is turned off')).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(
    Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings
  ).toHaveBeenCalled();

  setDeviceState();
  await returnToApp();
  expect(await findRowLabels()).toHaveLength(2);
  expect(ExpoLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(
    1
  );
});

test('offers a retry when no position arrives in time', async () => {
  jest
    .mocked(ExpoLocation.getCurrentPositionAsync)
    .mockReturnValueOnce(new Promise(() => undefined));
  await renderNearby();
  expect(await screen.findByText('Finding stops near you…')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));
  expect(screen.getByText('Couldn’t find where you are')).toBeOnTheScreen();
  await pressButton('Retry');
  expect(await findRowLabels()).toHaveLength(2);
});

test('does not send a position that arrives after the screen has closed', async () => {
  let resolvePosition;
  jest
    .mocked(ExpoLocation.getCurrentPositionAsync)
    .mockReturnValueOnce(new Promise((resolve) => (resolvePosition = resolve)));
  const { handleRequest } = await renderNearby();
  await screen.findByText('Finding stops near you…');

  await screen.unmount();
  await act(async () =>
    resolvePosition({ coords: { latitude: 51, longitude: 0 } })
  );
  expect(ExpoLocation.getCurrentPositionAsync).toHaveBeenCalled();
  expect(handleRequest).not.toHaveBeenCalled();
});

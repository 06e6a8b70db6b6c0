import { selectWithinRadius } from '@rightaway/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ExpoLocation from 'expo-location';
import { useLocalSearchParams } from 'expo-router';
import { Text } from 'react-native';

import { createIndexOverrides } from '@/features/locations/testing/index-overrides';
import { renderRoutes } from '@/testing/render-routes';

import { NearbyScreen } from '../presentation/screens/nearby-screen';
import { createStop, POSITION } from './create-stop';

/** Requires `jest.mock('expo-location')` in the test file. */
export function setDeviceState({
  status = 'granted',
  hasServices = true,
  position = POSITION,
} = {}) {
  const device = jest.mocked(ExpoLocation);
  device.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  device.getForegroundPermissionsAsync.mockResolvedValue({ status });
  device.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  device.getCurrentPositionAsync.mockResolvedValue({
    coords: {
      latitude: position.lat,
      longitude: position.lon,
      accuracy: position.accuracyMetres,
    },
  });
}

function BoardRoute() {
  return <Text>Board {useLocalSearchParams().locationId}</Text>;
}

export async function renderNearby({
  locations = [createStop('B', { north: 340 }), createStop('A', { east: 120 })],
  isOffline = false,
} = {}) {
  const stops = locations.filter(({ mode }) => mode === 'bus');
  const handleRequest = jest.fn(({ params }) =>
    isOffline ? undefined : { data: selectWithinRadius(stops, params) }
  );
  await renderRoutes(
    { index: NearbyScreen, 'stops/[locationId]': BoardRoute },
    { handleRequest, overrides: createIndexOverrides(locations) }
  );
  return { handleRequest };
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

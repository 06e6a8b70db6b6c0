import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { Text } from 'react-native';

import { createSavedStops, STATION } from '@/testing/board-fixtures';
import { createMemoryStorage } from '@/testing/memory-storage';
import { renderRoutes } from '@/testing/render-routes';

import {
  installBundledIndex,
  TEST_LOCATIONS,
} from '../../../testing/bundled-index';
import { useLocation } from '../../hooks/use-location';
import { SearchScreen } from '.';

function LookupScreen() {
  const lookup = useLocation(useLocalSearchParams().locationId);
  return <Text>Board: {lookup.location?.name ?? lookup.status}</Text>;
}

function renderSearch(values = {}, initialUrl = '/search') {
  return renderRoutes(
    { search: SearchScreen, 'stops/[locationId]': LookupScreen },
    { initialUrl, storage: createMemoryStorage(values) }
  );
}

async function typeQuery(query) {
  await fireEvent.changeText(
    await screen.findByLabelText(/^Search sta/),
    query
  );
  await act(() => jest.advanceTimersByTime(1));
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function listRowLabels() {
  return within(await screen.findByTestId('location-list'))
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => installBundledIndex());

test('results start at two characters and mark saved stops', async () => {
  await renderSearch({ 'saved-stops': createSavedStops([STATION]) });
  await typeQuery('k');
  expect(await screen.findByText(/^Where are you/)).toBeOnTheScreen();
  await typeQuery('ki');
  expect(await listRowLabels()).toEqual([
    'London Kings Cross, KGX, Train station, Saved',
    'Kingscross, Arran, Bus stop',
  ]);
});

test('a chip limits the results to its mode', async () => {
  await renderSearch();
  await typeQuery('london');
  await fireEvent.press(screen.getByRole('radio', { name: 'Bus' }));
  expect(await listRowLabels()).toEqual([
    'Oxford Circus, Stop G, Soho, London, eastbound, Bus stop',
    'Oxford Circus, Stop H, Soho, London, eastbound, Bus stop',
  ]);
  await typeQuery('waterloo');
  expect(
    screen.getByText('No stations, stops or airports match')
  ).toBeOnTheScreen();
  expect(screen.getByText(/choose All/)).toBeOnTheScreen();
});

test('Retry loads an index that failed to load, and keeps the query', async () => {
  installBundledIndex(new Uint8Array(8));
  await renderSearch();
  await typeQuery('waverley');
  await screen.findByText('Search isn’t available');
  installBundledIndex();
  await pressButton('Retry');
  expect(await screen.findByText('Edinburgh Waverley')).toBeOnTheScreen();
});

test('an opened result is first among the ten recent locations until cleared', async () => {
  const { storage } = await renderSearch({
    'recent-locations': TEST_LOCATIONS.slice(0, 11),
  });
  await typeQuery('waverley');
  await pressButton(/^Edinburgh/);
  expect(screen.getByText('Board: Edinburgh Waverley')).toBeOnTheScreen();

  await act(() => router.back());
  await typeQuery('');
  const labels = await listRowLabels();
  expect(labels[0]).toMatch(/^Edinburgh/);
  expect(new Set(labels).size).toBe(10);

  await pressButton('Clear recent');
  expect(await screen.findByText(/^Where are you/)).toBeOnTheScreen();
  expect(storage.getStoredValue('recent-locations')).toEqual([]);
});

test.each([
  ['train-YRK', 'York'],
  ['train-QQQ', 'missing'],
])('a link to %s resolves to %s', async (locationId, expectedText) => {
  await renderSearch({}, `/stops/${locationId}`);
  expect(await screen.findByText(`Board: ${expectedText}`)).toBeOnTheScreen();
});

import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { createStop, POSITION } from '../../testing/create-stop';
import {
  pressButton,
  renderNearby,
  setDeviceState,
} from '../../testing/render-nearby';

const mockJumpTo = jest.fn();

jest.mock('expo-location');
// Jest cannot evaluate `import()`.
jest.mock('./import-stop-map', () => ({
  importStopMap: async () => jest.requireActual('./stop-map'),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Camera: ({ ref }) => {
    ref.current = { jumpTo: mockJumpTo };
    return null;
  },
  TransformRequestManager: { addUrlTransform: jest.fn() },
}));

const NO_STREETS_NOTE = 'Streets aren’t included for this area';
const LOCATIONS = [
  createStop('A', { east: 200 }),
  createStop('B', { east: 200 }),
  createStop('BDS', {
    id: 'train-BDS',
    mode: 'train',
    name: 'Bond Street',
    east: -700,
  }),
];

/** Makes every asset resolve to one file that holds `coverage`. */
async function stubAssets(coverage) {
  const file = new File(Paths.cache, 'ExponentAsset.bin');
  await file.write(JSON.stringify(coverage));
  return jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });
}

async function layOutMap() {
  await fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  return screen.findByTestId('native-map');
}

async function selectMapView() {
  await renderNearby({ locations: LOCATIONS });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
}

async function openMap(coverage = []) {
  await stubAssets(coverage);
  await selectMapView();
  return layOutMap();
}

function findFeature(expectedProperties) {
  return screen
    .getByTestId('map-overlay')
    .props.data.features.find(({ properties }) =>
      Object.entries(expectedProperties).every(
        ([key, value]) => properties[key] === value
      )
    );
}

beforeEach(() => {
  jest.clearAllMocks();
  setDeviceState();
});

test('reads only local files, and keeps the position out of the style', async () => {
  const { mapStyle } = (await openMap([[-1, 51, 0, 52]])).props;

  expect(mapStyle.sources.streets.url).toMatch(/^pmtiles:\/\/file:\/\/\//);
  const [font] = mapStyle.layers.at(-1).layout['text-font'];
  const glyphUrl = mapStyle.glyphs
    .replace('{fontstack}', font)
    .replace('{range}', '256-511');
  expect(new File(glyphUrl).exists).toBe(true);
  expect(JSON.stringify(mapStyle)).not.toMatch(/http|51\.5/);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  expect(screen.queryByText(NO_STREETS_NOTE)).toBeNull();
});

test('rewrites the URL of the demo style to one without a host to connect to', async () => {
  await openMap();
  const [[{ find, replace }]] = jest.mocked(
    TransformRequestManager.addUrlTransform
  ).mock.calls;
  expect(
    'https://demo.example/style.json'.replace(new RegExp(find), replace)
  ).toBe('blocked://request');
});

test('says that streets are missing outside the coverage', async () => {
  await openMap([[-4, 51, -3, 52]]);
  expect(screen.getByText(NO_STREETS_NOTE)).toBeOnTheScreen();
});

test.each([
  [{ symbol: 'A' }, 'bus-A'],
  [{ symbol: 'B' }, 'bus-B'],
  [{ name: 'Bond Street station' }, 'train-BDS'],
])('a tap on the marker %j opens %s', async (properties, locationId) => {
  const map = await openMap();
  await fireEvent.press(map, {
    nativeEvent: { lngLat: findFeature(properties).geometry.coordinates },
  });
  expect(await screen.findByText(`Board ${locationId}`)).toBeOnTheScreen();
});

test('a displaced marker approaches its stop as the user zooms in', async () => {
  const map = await openMap();
  const getDisplacement = () =>
    Math.abs(
      findFeature({ symbol: 'A' }).geometry.coordinates[1] - POSITION.lat
    );
  const initialDisplacement = getDisplacement();

  await fireEvent(map, 'regionDidChange', { nativeEvent: { zoom: 17 } });
  expect(getDisplacement()).toBeLessThan(initialDisplacement / 4);
});

test('follows an updated position', async () => {
  await openMap();
  setDeviceState({ position: { ...POSITION, lat: 51.516 } });
  await pressButton('Update my location');
  expect(mockJumpTo).toHaveBeenLastCalledWith({
    center: [POSITION.lon, 51.516],
    zoom: expect.closeTo(14.1, 1),
  });
});

test('offers a retry when an asset cannot be read', async () => {
  (await stubAssets([])).mockReturnValueOnce({
    downloadAsync: () => Promise.reject(new Error('ENOSPC')),
  });
  await selectMapView();
  expect(await screen.findByText('Couldn’t load the map')).toBeOnTheScreen();

  await pressButton('Retry');
  expect(await layOutMap()).toBeOnTheScreen();
});

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { getDistanceMetres } from '@rightaway/contract';
import { expect, test } from 'vitest';

import { createTheme } from '@/core/theme/theme';

import { layOutMarkers } from '../../domain/marker-layout';
import { createStop, POSITION } from '../../testing/create-stop';
import { createBaseStyle } from './base-style';
import { createCamera } from './map-camera';
import { OVERLAY_SOURCE_ID } from './map-config';
import { createOverlay } from './overlay-features';
import { createOverlayLayers } from './overlay-layers';

const RESOURCES = {
  archiveUrl: 'pmtiles://file:///streets.pmtiles',
  glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
  coverage: [[-1, 51, 0, 52]],
};

function createTestOverlay(stops = []) {
  return createOverlay({
    position: POSITION,
    radiusMetres: 1000,
    markers: layOutMarkers(stops, { position: POSITION, spacingMetres: 60 }),
    hasStreets: true,
  });
}

const listFeatures = (overlay, kind) =>
  overlay.features.filter(({ properties }) => properties.kind === kind);

test.each(['amber', 'white'])('the %s style is valid', (themeName) => {
  const theme = createTheme(themeName, 'large');
  const style = createBaseStyle(theme, RESOURCES);
  style.sources[OVERLAY_SOURCE_ID] = {
    type: 'geojson',
    data: createTestOverlay(),
  };
  style.layers.push(...createOverlayLayers(theme, true));

  expect(validateStyleMin(style)).toEqual([]);
});

test('the style does not open an empty archive', () => {
  const style = createBaseStyle(createTheme('amber', 'normal'), {
    ...RESOURCES,
    coverage: [],
  });
  expect(style.sources).toEqual({});
});

test('the rings lie at the distances on their labels', () => {
  const overlay = createTestOverlay();
  const radii = listFeatures(overlay, 'guide').flatMap(({ geometry }) =>
    geometry.coordinates.map(([lon, lat]) =>
      Math.round(getDistanceMetres(POSITION, { lat, lon }))
    )
  );
  const labels = listFeatures(overlay, 'guideLabel').map(
    ({ properties }) => properties.name
  );

  expect([...new Set(radii)]).toEqual([500, 1000]);
  expect([...new Set(labels)]).toEqual(['500 m', '1 km']);
});

test('a marker shows its letters, else its direction, in characters that have glyphs', () => {
  const overlay = createTestOverlay([
    createStop('RG', { name: 'Tŷ Mawr 🚌駅', bearing: 'S' }),
    createStop('1', { indicator: 'Opposite', bearing: 'S' }),
    createStop('2', { indicator: undefined }),
  ]);
  expect(
    listFeatures(overlay, 'stop').map(({ properties }) => properties)
  ).toMatchObject([
    { symbol: 'RG', rotation: 0, name: 'Tŷ Mawr ' },
    { symbol: '»', rotation: 90 },
    { symbol: '•', rotation: 0 },
  ]);
});

test.each([
  [24, 14.1],
  [83, 15.1],
])('a map of %i stops opens at zoom %f', (stopCount, expectedZoom) => {
  const { zoom } = createCamera(
    {
      position: POSITION,
      radiusMetres: 500,
      stops: Array(stopCount).fill(createStop('A')),
    },
    { sizePixels: 390, markerRadiusPixels: 12 }
  );
  expect(zoom).toBeCloseTo(expectedZoom, 1);
});

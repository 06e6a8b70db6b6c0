import type {
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Theme } from '@/core/theme/theme';

import { createLabelStyle } from './label-style';
import { MAX_ZOOM, TILE_ZOOM } from './map-config';
import type { MapResources } from './map-view.types';

const STREET_SOURCE_ID = 'streets';
const WATER_COLOR = '#10222E';

function createStreetLayers(theme: Theme): LayerSpecification[] {
  const { colors } = theme;
  const selectLayer = (
    name: string
  ): { source: string; 'source-layer': string } => ({
    source: STREET_SOURCE_ID,
    'source-layer': name,
  });
  const roadClasses = [
    { name: 'minor', color: colors.divider, width: 0.7 },
    { name: 'major', color: colors.inactive, width: 1.2 },
  ];
  return [
    {
      id: 'water',
      type: 'fill',
      ...selectLayer('water'),
      paint: { 'fill-color': WATER_COLOR },
    },
    {
      id: 'waterways',
      type: 'line',
      ...selectLayer('waterways'),
      paint: { 'line-color': WATER_COLOR, 'line-width': 4 },
    },
    {
      id: 'rail',
      type: 'line',
      ...selectLayer('rail'),
      paint: { 'line-color': colors.inactive, 'line-dasharray': [4, 3] },
    },
    ...roadClasses.map(({ name, color, width }): LayerSpecification => ({
      id: `${name}-roads`,
      type: 'line',
      ...selectLayer('roads'),
      filter: ['==', ['get', 'class'], name],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-width': [
          'interpolate',
          ['exponential', 1.5],
          ['zoom'],
          TILE_ZOOM,
          width,
          MAX_ZOOM,
          width * 10,
        ],
      },
    })),
    {
      id: 'road-names',
      ...selectLayer('roads'),
      ...createLabelStyle(theme, {
        property: 'name',
        size: 11,
        color: colors.secondaryText,
        layout: {
          'symbol-placement': 'line',
          'symbol-sort-key': ['match', ['get', 'class'], 'major', 0, 1],
          'symbol-spacing': 160,
          'text-padding': 6,
        },
      }),
    },
    {
      id: 'place-names',
      ...selectLayer('places'),
      ...createLabelStyle(theme, {
        property: 'name',
        size: 14,
        color: colors.secondaryText,
        layout: { 'text-letter-spacing': 0.15 },
      }),
    },
  ];
}

/** Returns the style below the overlay. An archive without coverage is never opened. */
export function createBaseStyle(
  theme: Theme,
  { archiveUrl, glyphsUrl, coverage }: MapResources
): StyleSpecification {
  const hasArchive = coverage.length > 0;
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: hasArchive
      ? { [STREET_SOURCE_ID]: { type: 'vector', url: archiveUrl } }
      : {},
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': theme.colors.background },
      },
      ...(hasArchive ? createStreetLayers(theme) : []),
    ],
  };
}

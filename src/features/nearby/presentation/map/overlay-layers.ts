import type {
  FilterSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Theme, ThemeName } from '@/core/theme/theme';

import { createLabelStyle } from './label-style';
import { MARKER_RADIUS_PIXELS, OVERLAY_SOURCE_ID } from './map-config';
import type { FeatureKind } from './overlay-features';

/** Each theme marks the position in the other's text colour. */
const POSITION_COLORS: Readonly<Record<ThemeName, string>> = {
  amber: '#FFFFFF',
  white: '#FFB000',
};
/** Below this zoom, stop names would hide the street names. */
const STOP_NAME_MIN_ZOOM = 15.5;
const VARIABLE_ANCHOR_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
};

function selectFeatures(
  kind: FeatureKind,
  id: string = kind
): { id: string; source: string; filter: FilterSpecification } {
  return {
    id,
    source: OVERLAY_SOURCE_ID,
    filter: ['==', ['get', 'kind'], kind],
  };
}

function createCircleLayer(
  kind: FeatureKind,
  circle: { radius: number; fill: string; stroke: string; strokeWidth: number }
): LayerSpecification {
  return {
    ...selectFeatures(kind),
    type: 'circle',
    paint: {
      'circle-radius': circle.radius,
      'circle-color': circle.fill,
      'circle-stroke-color': circle.stroke,
      'circle-stroke-width': circle.strokeWidth,
    },
  };
}

/** Returns the layers that draw `createOverlay`'s features, lowest first. */
export function createOverlayLayers(
  theme: Theme,
  hasStreets: boolean
): LayerSpecification[] {
  const { colors, textScale } = theme;
  const positionColor = POSITION_COLORS[theme.name];
  const outline = { stroke: colors.background, strokeWidth: 1.5 };
  return [
    {
      ...selectFeatures('area'),
      type: 'fill',
      paint: { 'fill-color': colors.text, 'fill-opacity': 0.07 },
    },
    {
      ...selectFeatures('accuracy'),
      type: 'fill',
      paint: { 'fill-color': positionColor, 'fill-opacity': 0.1 },
    },
    {
      ...selectFeatures('guide'),
      type: 'line',
      paint: {
        'line-color': positionColor,
        'line-opacity': 0.7,
        'line-dasharray': [3, 3],
      },
    },
    {
      ...selectFeatures('leader'),
      type: 'line',
      paint: { 'line-color': colors.text, 'line-width': 1.5 },
    },
    createCircleLayer('anchor', {
      radius: 2.5,
      fill: colors.text,
      ...outline,
      strokeWidth: 0,
    }),
    {
      ...selectFeatures('stop', 'stopName'),
      minzoom: hasStreets ? STOP_NAME_MIN_ZOOM : 0,
      ...createLabelStyle(theme, {
        property: 'name',
        size: 12,
        color: colors.text,
        layout: { ...VARIABLE_ANCHOR_LAYOUT, 'text-radial-offset': 1.8 },
      }),
    },
    {
      ...selectFeatures('station', 'stationName'),
      ...createLabelStyle(theme, {
        property: 'name',
        size: 13,
        color: colors.text,
        layout: {
          ...VARIABLE_ANCHOR_LAYOUT,
          'text-radial-offset': 1.4,
        },
      }),
    },
    {
      ...selectFeatures('guideLabel'),
      ...createLabelStyle(theme, {
        property: 'name',
        size: 13,
        color: positionColor,
      }),
    },
    createCircleLayer('station', {
      radius: 6 * textScale,
      fill: colors.background,
      stroke: colors.text,
      strokeWidth: 4 * textScale,
    }),
    createCircleLayer('stop', {
      radius: MARKER_RADIUS_PIXELS * textScale,
      fill: colors.text,
      ...outline,
    }),
    {
      id: 'symbol',
      source: OVERLAY_SOURCE_ID,
      filter: ['has', 'symbol'],
      ...createLabelStyle(theme, {
        property: 'symbol',
        size: ['get', 'symbolSize'],
        color: colors.inverseText,
        haloWidth: 0,
        layout: {
          'text-line-height': 0.9,
          'text-rotate': ['get', 'rotation'],
          'text-allow-overlap': true,
          'text-padding': 3,
        },
      }),
    },
    createCircleLayer('position', {
      radius: 8,
      fill: positionColor,
      ...outline,
      strokeWidth: 3,
    }),
  ];
}

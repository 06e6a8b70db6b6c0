import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Theme } from '@/core/theme/theme';

import { LABEL_FONT } from './map-config';

interface LabelOptions {
  /** The feature property that holds the text. */
  readonly property: string;
  readonly size: number | ['get', string];
  readonly color: string;
  readonly haloWidth?: number;
  readonly layout?: SymbolLayerSpecification['layout'];
}

export function createLabelStyle(
  { colors, textScale }: Theme,
  { property, size, color, haloWidth = 2, layout }: LabelOptions
): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', property],
      'text-font': [LABEL_FONT],
      'text-size': ['*', size, textScale],
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': colors.background,
      'text-halo-width': haloWidth,
    },
  };
}

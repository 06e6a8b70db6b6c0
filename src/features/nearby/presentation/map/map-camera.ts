import { SPACING } from '@/core/theme/theme';

import type { NearbyStops } from '../../domain/find-nearby-stops';
import { getZoom } from '../../domain/map-projection';
import { TILE_ZOOM } from './map-config';
import type { MapCamera } from './map-view.types';

const MAX_MARKER_AREA_RATIO = 0.15;

interface ViewSizes {
  /** The shorter side of the map. */
  readonly sizePixels: number;
  readonly markerRadiusPixels: number;
}

/** Fits the outer ring, or the inner one where markers would crowd the outer. */
export function createCamera(
  { position, radiusMetres, stops }: NearbyStops,
  { sizePixels, markerRadiusPixels }: ViewSizes
): MapCamera {
  const ringRadiusPixels = Math.max(1, sizePixels / 2 - SPACING.l);
  const markerAreaRatio =
    stops.length * (markerRadiusPixels / ringRadiusPixels) ** 2;
  const ringRadiusMetres =
    markerAreaRatio > MAX_MARKER_AREA_RATIO ? radiusMetres / 2 : radiusMetres;
  return {
    center: [position.lon, position.lat],
    zoom: Math.max(
      TILE_ZOOM,
      getZoom(position, ringRadiusMetres / ringRadiusPixels)
    ),
  };
}

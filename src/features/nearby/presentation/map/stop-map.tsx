import {
  type Coordinates,
  type Location,
  MAX_NEARBY_RADIUS_METRES,
} from '@rightaway/contract';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { strings } from '@/core/i18n/strings';
import { LAYOUT, RADII, SPACING } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/theme-context';
import { useLocationIndex } from '@/features/locations/presentation/hooks/use-location-index';

import type { NearbyStops } from '../../domain/find-nearby-stops';
import { getMetresPerPixel } from '../../domain/map-projection';
import { findMarkedLocation, layOutMarkers } from '../../domain/marker-layout';
import { isCovered } from '../../domain/street-coverage';
import { createBaseStyle } from './base-style';
import { createCamera } from './map-camera';
import { MARKER_RADIUS_PIXELS, TILE_ZOOM } from './map-config';
import { MapView } from './map-view';
import type { MapFailure, MapResources } from './map-view.types';
import { createOverlay } from './overlay-features';
import { createOverlayLayers } from './overlay-layers';

export { loadMapResources } from './load-map-resources';

export interface StopMapProps {
  readonly result: NearbyStops;
  readonly resources: MapResources;
  /** The shorter side of the map. */
  readonly sizePixels: number;
  readonly onSelect: (location: Location) => void;
  readonly onFailure: (failure: MapFailure) => void;
}

/** Returns the train stations around a position; none until the index has loaded. */
function useNearbyStations({ lat, lon }: Coordinates): Location[] {
  const state = useLocationIndex();
  const index = state.status === 'ready' ? state.index : undefined;
  return useMemo(
    () =>
      index?.findNearbyStops(
        { lat, lon, radius: MAX_NEARBY_RADIUS_METRES },
        'train'
      ) ?? [],
    [index, lat, lon]
  );
}

/** Load it with `importStopMap`: a static import would load MapLibre at launch. */
export function StopMap({
  result,
  resources,
  sizePixels,
  onSelect,
  onFailure,
}: StopMapProps): ReactNode {
  const { position, radiusMetres, stops } = result;
  const theme = useAppTheme();
  const stations = useNearbyStations(position);
  const hasStreets = isCovered(resources.coverage, position);

  const markerRadiusPixels = MARKER_RADIUS_PIXELS * theme.textScale;
  const camera = useMemo(
    () => createCamera(result, { sizePixels, markerRadiusPixels }),
    [result, sizePixels, markerRadiusPixels]
  );
  const [zoom, setZoom] = useState(camera.zoom);
  const metresPerPixel = getMetresPerPixel(position, zoom);
  const spacingMetres = 2 * markerRadiusPixels * metresPerPixel;

  const markers = useMemo(
    () => layOutMarkers([...stops, ...stations], { position, spacingMetres }),
    [stops, stations, position, spacingMetres]
  );
  const overlay = useMemo(
    () => createOverlay({ position, radiusMetres, markers, hasStreets }),
    [position, radiusMetres, markers, hasStreets]
  );
  const overlayLayers = useMemo(
    () => createOverlayLayers(theme, hasStreets),
    [theme, hasStreets]
  );
  const baseStyle = useMemo(
    () => createBaseStyle(theme, resources),
    [theme, resources]
  );

  function selectMarker(point: Coordinates): void {
    const location = findMarkedLocation(markers, {
      point,
      radiusMetres: (LAYOUT.touchTargetSize / 2) * metresPerPixel,
    });
    if (location !== undefined) onSelect(location);
  }

  const captionStyle = [
    styles.caption,
    { backgroundColor: theme.colors.surface },
  ];
  return (
    <>
      <MapView
        baseStyle={baseStyle}
        overlay={overlay}
        overlayLayers={overlayLayers}
        camera={camera}
        minZoom={Math.max(TILE_ZOOM, camera.zoom - 1)}
        onPress={selectMarker}
        onZoomChange={setZoom}
        onFailure={onFailure}
      />
      <View style={styles.captions}>
        {!hasStreets && (
          <AppText
            variant="caption"
            color="secondaryText"
            style={[captionStyle, styles.note]}
          >
            {strings.nearby.map.noStreets}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="secondaryText"
          style={[captionStyle, styles.credit]}
        >
          {strings.nearby.map.credit}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  captions: { position: 'absolute', inset: SPACING.s, pointerEvents: 'none' },
  caption: {
    paddingHorizontal: SPACING.s,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.s,
  },
  note: { alignSelf: 'center', textAlign: 'center' },
  credit: { alignSelf: 'flex-end', marginTop: 'auto' },
});

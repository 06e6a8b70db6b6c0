import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useRef } from 'react';

import { MAX_ZOOM, OVERLAY_SOURCE_ID } from './map-config';
import type { MapViewProps } from './map-view.types';

export function MapView({
  baseStyle,
  overlay,
  overlayLayers,
  camera,
  minZoom,
  onPress,
  onZoomChange,
}: MapViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  useEffect(() => {
    cameraRef.current?.jumpTo(camera);
  }, [camera]);

  // `onDidFailLoadingMap` is not a failure here: it also reports the blocked demo style.
  return (
    <NativeMap
      testID="native-map"
      mapStyle={baseStyle}
      // A SurfaceView does not follow the screen's transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) =>
        onPress({ lon: lngLat[0], lat: lngLat[1] })
      }
      onRegionDidChange={({ nativeEvent: { zoom } }) => {
        // Until the camera is attached, the view reports its default zoom.
        if (Math.ceil(zoom) >= minZoom) onZoomChange(zoom);
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={camera}
        minZoom={minZoom}
        maxZoom={MAX_ZOOM}
      />
      <GeoJSONSource id={OVERLAY_SOURCE_ID} testID="map-overlay" data={overlay}>
        {overlayLayers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </NativeMap>
  );
}

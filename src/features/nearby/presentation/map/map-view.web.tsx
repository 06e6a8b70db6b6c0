import { Map as WebMap, type StyleSpecification } from 'maplibre-gl';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';

import { strings } from '@/core/i18n/strings';

import { MAX_ZOOM, OVERLAY_SOURCE_ID } from './map-config';
import type { MapViewProps } from './map-view.types';

/** All that the map needs of maplibre-gl.css, which Metro would load on every page. */
const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  touchAction: 'none',
  cursor: 'pointer',
};

export function MapView({
  baseStyle,
  overlay,
  overlayLayers,
  camera,
  minZoom,
  onPress,
  onZoomChange,
  onFailure,
}: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<WebMap>(undefined);
  const reportPress = useEffectEvent(onPress);
  const reportZoom = useEffectEvent(onZoomChange);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (containerRef.current === null) return undefined;
    try {
      const map = new WebMap({
        container: containerRef.current,
        maxZoom: MAX_ZOOM,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        locale: { 'Map.Title': strings.nearby.map.label },
      });
      map.touchZoomRotate.disableRotation();
      map.keyboard.disableRotation();
      map.on('click', ({ lngLat }) =>
        reportPress({ lon: lngLat.lng, lat: lngLat.lat })
      );
      map.on('zoomend', () => reportZoom(map.getZoom()));
      map.on('error', () => reportFailure('loadFailed'));
      mapRef.current = map;
      return () => map.remove();
    } catch {
      // The constructor throws when the browser has no WebGL 2.
      reportFailure('unsupported');
      return undefined;
    }
  }, []);

  useEffect(() => {
    mapRef.current?.setMinZoom(minZoom).jumpTo(camera);
  }, [camera, minZoom]);

  useEffect(() => {
    const style: StyleSpecification = {
      ...baseStyle,
      sources: {
        ...baseStyle.sources,
        [OVERLAY_SOURCE_ID]: { type: 'geojson', data: overlay },
      },
      layers: [...baseStyle.layers, ...overlayLayers],
    };
    // MapLibre applies only the difference from the current style.
    mapRef.current?.setStyle(style);
  }, [baseStyle, overlay, overlayLayers]);

  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}

import type {
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Coordinates } from '@rightaway/contract';
import type { FeatureCollection } from 'geojson';

import type { StreetCoverage } from '../../domain/street-coverage';

export type MapFailure = 'unsupported' | 'loadFailed';

/** What `loadMapResources` returns on each platform. */
export interface MapResources {
  readonly archiveUrl: string;
  readonly glyphsUrl: string;
  readonly coverage: StreetCoverage;
}

export interface MapCamera {
  /** `[longitude, latitude]`. */
  readonly center: [number, number];
  readonly zoom: number;
}

/** The contract of MapLibre Native and MapLibre GL JS. */
export interface MapViewProps {
  /** Must not depend on the position: iOS writes the style to a file. */
  readonly baseStyle: StyleSpecification;
  /** The data of the source `OVERLAY_SOURCE_ID`. */
  readonly overlay: FeatureCollection;
  readonly overlayLayers: readonly LayerSpecification[];
  /** The view returns to the camera whenever this object is replaced. */
  readonly camera: MapCamera;
  readonly minZoom: number;
  readonly onPress: (point: Coordinates) => void;
  /** Called when a gesture or a camera change has ended. */
  readonly onZoomChange: (zoom: number) => void;
  readonly onFailure: (failure: MapFailure) => void;
}

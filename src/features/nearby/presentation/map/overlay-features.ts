import {
  bearingSchema,
  type Coordinates,
  type Location,
} from '@rightaway/contract';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

import { strings } from '@/core/i18n/strings';

import { removeUnsupportedCharacters } from '../../domain/label-text';
import { applyOffset } from '../../domain/map-projection';
import type { Marker } from '../../domain/marker-layout';
import type { Position } from '../../domain/position';
import { getStopLetters } from '../../domain/stop-letters';

const CIRCLE_STEP_DEGREES = 4;
/** Points east until it is rotated. */
const ARROW_GLYPH = '»';
/** Labels avoid symbols but not circles, so the position and stations hide one. */
const DOT_SYMBOL = { symbol: '•', symbolSize: 20, rotation: 0 };

export type FeatureKind =
  | 'area'
  | 'guide'
  | 'guideLabel'
  | 'accuracy'
  | 'position'
  | 'leader'
  | 'anchor'
  | 'stop'
  | 'station';

function convertToLngLat({ lon, lat }: Coordinates): number[] {
  return [lon, lat];
}

function createFeature(
  kind: FeatureKind,
  geometry: Geometry,
  properties?: object
): Feature {
  return { type: 'Feature', geometry, properties: { kind, ...properties } };
}

function createPoint(point: Coordinates): Geometry {
  return { type: 'Point', coordinates: convertToLngLat(point) };
}

function createLine(points: readonly Coordinates[]): Geometry {
  return { type: 'LineString', coordinates: points.map(convertToLngLat) };
}

function createPolygon(points: readonly Coordinates[]): Geometry {
  return { type: 'Polygon', coordinates: [points.map(convertToLngLat)] };
}

function getCirclePoint(
  centre: Coordinates,
  { radius, degrees }: { readonly radius: number; readonly degrees: number }
): Coordinates {
  const angle = (degrees * Math.PI) / 180;
  return applyOffset(centre, {
    east: radius * Math.sin(angle),
    north: radius * Math.cos(angle),
  });
}

function listCirclePoints(centre: Coordinates, radius: number): Coordinates[] {
  return Array.from({ length: 360 / CIRCLE_STEP_DEGREES + 1 }, (_, index) =>
    getCirclePoint(centre, {
      radius,
      degrees: (index * CIRCLE_STEP_DEGREES) % 360,
    })
  );
}

function createRingFeatures(centre: Coordinates, radius: number): Feature[] {
  return [
    createFeature('guide', createLine(listCirclePoints(centre, radius))),
    // A marker hides a label that it overlaps, so each ring has two.
    ...[45, 225].map((degrees) =>
      createFeature(
        'guideLabel',
        createPoint(getCirclePoint(centre, { radius, degrees })),
        { name: strings.nearby.formatDistance(radius) }
      )
    ),
  ];
}

/** Gives a map without streets its orientation. */
function createCompassFeatures(centre: Coordinates, radius: number): Feature[] {
  return [
    createFeature('area', createPolygon(listCirclePoints(centre, radius))),
    ...strings.nearby.map.compassPoints.flatMap((name, index) => {
      const end = getCirclePoint(centre, { radius, degrees: index * 90 });
      return [
        createFeature('guide', createLine([centre, end])),
        createFeature('guideLabel', createPoint(end), { name }),
      ];
    }),
  ];
}

/** Returns the stop's letters, else an arrow in the direction of travel. */
function getStopSymbol(stop: Location): {
  symbol: string;
  symbolSize: number;
  rotation: number;
} {
  const letters = getStopLetters(stop);
  if (letters !== undefined) {
    return {
      // Four characters fit only on two lines.
      symbol: letters.replace(/^(..)(..)$/, '$1\n$2'),
      symbolSize: letters.length > 2 ? 10 : 13,
      rotation: 0,
    };
  }
  return stop.bearing === undefined
    ? DOT_SYMBOL
    : {
        symbol: ARROW_GLYPH,
        symbolSize: 22,
        rotation: bearingSchema.options.indexOf(stop.bearing) * 45 - 90,
      };
}

function createMarkerFeatures(marker: Marker): Feature[] {
  const { location } = marker;
  const name = removeUnsupportedCharacters(location.name);
  return [
    createFeature('leader', createLine([location, marker])),
    createFeature('anchor', createPoint(location)),
    location.mode === 'bus'
      ? createFeature('stop', createPoint(marker), {
          name,
          ...getStopSymbol(location),
        })
      : createFeature('station', createPoint(marker), {
          name: strings.nearby.map.formatStationName(name),
          ...DOT_SYMBOL,
        }),
  ];
}

interface OverlayOptions {
  readonly position: Position;
  readonly radiusMetres: number;
  readonly markers: readonly Marker[];
  readonly hasStreets: boolean;
}

export function createOverlay({
  position,
  radiusMetres,
  markers,
  hasStreets,
}: OverlayOptions): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...(hasStreets ? [] : createCompassFeatures(position, radiusMetres)),
      ...createRingFeatures(position, radiusMetres / 2),
      ...createRingFeatures(position, radiusMetres),
      createFeature(
        'accuracy',
        createPolygon(
          listCirclePoints(
            position,
            Math.min(position.accuracyMetres, radiusMetres)
          )
        )
      ),
      createFeature('position', createPoint(position), DOT_SYMBOL),
      ...markers.flatMap(createMarkerFeatures),
    ],
  };
}

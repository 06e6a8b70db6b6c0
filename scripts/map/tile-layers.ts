import { LABEL_CHARACTERS } from '../../src/features/nearby/domain/label-text';

export interface TileLayer {
  readonly name: string;
  readonly geometryType: 'POINT' | 'MULTILINESTRING' | 'MULTIPOLYGON';
  /** Reads the layer from the tables of GDAL's OSM driver. */
  readonly importQuery: string;
  /** Reads what is tiled from the imported rows, which overlapping extracts repeat. */
  readonly mergeQuery: string;
}

const MAJOR_ROADS = `'motorway', 'trunk', 'primary', 'secondary'`;
const MINOR_ROADS = `'tertiary', 'unclassified', 'residential', 'living_street', 'pedestrian', 'busway'`;
const ROAD_TYPE = `replace(highway, '_link', '')`;
const HAS_DRAWABLE_NAME = `name NOT GLOB '*[^${LABEL_CHARACTERS}]*'`;
const IS_ABOVE_GROUND = `coalesce(hstore_get_value(other_tags, 'tunnel'), 'no') = 'no'`;

/** Joins the ways that share `columns` within a 0.1° cell, which makes room for labels. */
function createLineMergeQuery(
  table: string,
  columns: readonly string[] = []
): string {
  const prefix = columns.map((column) => `${column}, `).join('');
  return `SELECT ${prefix}coalesce(ST_LineMerge(ST_Collect(geom)), ST_Collect(geom)) AS geom
    FROM (SELECT DISTINCT ${prefix}geom FROM ${table})
    GROUP BY ${prefix}floor(ST_MinX(geom) * 10), floor(ST_MinY(geom) * 10)`;
}

export const TILE_LAYERS: readonly TileLayer[] = [
  {
    name: 'roads',
    geometryType: 'MULTILINESTRING',
    importQuery: `SELECT geometry,
        CAST(iif(${HAS_DRAWABLE_NAME}, name, NULL) AS TEXT) AS name,
        iif(${ROAD_TYPE} IN (${MAJOR_ROADS}), 'major', 'minor') AS class
      FROM lines WHERE ${ROAD_TYPE} IN (${MAJOR_ROADS}, ${MINOR_ROADS})`,
    mergeQuery: createLineMergeQuery('roads', ['name', 'class']),
  },
  {
    name: 'rail',
    geometryType: 'MULTILINESTRING',
    importQuery: `SELECT geometry FROM lines
      WHERE railway IN ('rail', 'light_rail', 'subway', 'tram') AND ${IS_ABOVE_GROUND}
        AND hstore_get_value(other_tags, 'service') IS NULL`,
    mergeQuery: createLineMergeQuery('rail'),
  },
  {
    name: 'waterways',
    geometryType: 'MULTILINESTRING',
    importQuery: `SELECT geometry FROM lines
      WHERE waterway IN ('river', 'canal') AND ${IS_ABOVE_GROUND}`,
    mergeQuery: createLineMergeQuery('waterways'),
  },
  {
    name: 'water',
    geometryType: 'MULTIPOLYGON',
    importQuery: `SELECT geometry FROM multipolygons
      WHERE "natural" = 'water' OR landuse = 'reservoir'`,
    mergeQuery: 'SELECT DISTINCT geom FROM water',
  },
  {
    name: 'places',
    geometryType: 'POINT',
    importQuery: `SELECT geometry, name FROM points
      WHERE place IN ('town', 'suburb', 'village', 'hamlet') AND ${HAS_DRAWABLE_NAME}`,
    mergeQuery: 'SELECT DISTINCT geom, name FROM places',
  },
];

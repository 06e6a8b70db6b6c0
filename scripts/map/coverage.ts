import type { StreetCoverage } from '../../src/features/nearby/domain/street-coverage';

/** A cell is about 1.4 km wide and 2.2 km high. */
const CELLS_PER_DEGREE = 50;

/** Selects the `west,south,east,north` cell indexes that each road spans. */
export const ROAD_CELLS_QUERY = `SELECT DISTINCT ${[
  'MinX',
  'MinY',
  'MaxX',
  'MaxY',
]
  .map((edge) => `floor(ST_${edge}(geom) * ${CELLS_PER_DEGREE}) AS ${edge}`)
  .join(', ')} FROM roads`;

/**
 * Converts the CSV output of `ROAD_CELLS_QUERY` to one box per horizontal run
 * of cells. An extract's own bounding box would overstate the coverage: Great
 * Britain's contains Northern Ireland.
 */
export function createCoverage(roadCellsCsv: string): StreetCoverage {
  const columnsByRow = new Map<number, Set<number>>();
  for (const line of roadCellsCsv.trim().split('\n').slice(1)) {
    const [west = 0, south = 0, east = 0, north = 0] = line
      .split(',')
      .map(Number);
    for (let row = south; row <= north; row += 1) {
      const columns = columnsByRow.get(row) ?? new Set();
      columnsByRow.set(row, columns);
      for (let column = west; column <= east; column += 1) columns.add(column);
    }
  }

  return [...columnsByRow].flatMap(([row, columns]) =>
    [...columns]
      .filter((column) => !columns.has(column - 1))
      .map((startColumn): StreetCoverage[number] => {
        let endColumn = startColumn;
        while (columns.has(endColumn)) endColumn += 1;
        return [
          startColumn / CELLS_PER_DEGREE,
          row / CELLS_PER_DEGREE,
          endColumn / CELLS_PER_DEGREE,
          (row + 1) / CELLS_PER_DEGREE,
        ];
      })
  );
}

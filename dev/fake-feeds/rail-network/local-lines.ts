import type { Line, Operator, Stop } from './network.types';

const HEADWAY_MINUTES = 60;
const LOCAL_TRAIN = { speedKmh: 75, coachCount: 4 };
const MAX_EXTENSION_KM = 15;
const KM_PER_LAT_DEGREE = 111;
const KM_PER_LON_DEGREE = 67;

/** A planar approximation: building the lines compares millions of pairs. */
function getSquaredKm(from: Stop, to: Stop): number {
  const northKm = (to.lat - from.lat) * KM_PER_LAT_DEGREE;
  const eastKm = (to.lon - from.lon) * KM_PER_LON_DEGREE;
  return northKm * northKm + eastKm * eastKm;
}

function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number
): Item | undefined {
  let minimum: Item | undefined;
  let minimumCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimumCost) [minimum, minimumCost] = [item, cost];
  }
  return minimum;
}

function findNearest(origin: Stop, stops: readonly Stop[]): Stop | undefined {
  return findMinimum(stops, (stop) => getSquaredKm(origin, stop));
}

/** Prim's algorithm: returns each stop's parent in a minimum spanning forest. */
function buildSpanningForest(
  stops: readonly Stop[],
  roots: readonly Stop[]
): Map<Stop, Stop> {
  const parentsByStop = new Map<Stop, Stop>();
  const edges = stops.flatMap((stop) => {
    const parent = findNearest(stop, roots);
    return parent ? { stop, parent, cost: getSquaredKm(stop, parent) } : [];
  });
  for (;;) {
    const shortest = findMinimum(edges, ({ cost }) => cost);
    if (!shortest) return parentsByStop;
    edges.splice(edges.indexOf(shortest), 1);
    parentsByStop.set(shortest.stop, shortest.parent);
    for (const edge of edges) {
      const cost = getSquaredKm(edge.stop, shortest.stop);
      if (cost < edge.cost)
        Object.assign(edge, { parent: shortest.stop, cost });
    }
  }
}

/** The London termini keep only their real destinations. */
function isLondonTerminus({ name }: Stop): boolean {
  return name.startsWith('London ');
}

/** Returns the operator with most lines at `stop`; of equals, the last. */
function findMainOperator(
  stop: Stop,
  lines: readonly Line[]
): Operator | undefined {
  const operators = lines
    .filter(({ stops }) => stops.includes(stop))
    .map(({ operator }) => operator)
    .reverse();
  return findMinimum(
    operators,
    ({ code }) => -operators.filter((other) => other.code === code).length
  );
}

/**
 * Returns lines through the stations that `mainLines` omit. Each runs from a
 * main line station through nearest neighbours, and on to a second main line
 * station where one is close to its far end.
 */
export function createLocalLines(
  stations: readonly Stop[],
  mainLines: readonly Line[]
): Line[] {
  const mainStops = new Set(mainLines.flatMap(({ stops }) => stops));
  const junctions = [...mainStops].filter((stop) => !isLondonTerminus(stop));
  const parentsByStop = buildSpanningForest(
    stations.filter((station) => !mainStops.has(station)),
    junctions
  );
  const listPathFromRoot = (stop: Stop): [Stop, ...Stop[]] => {
    const parent = parentsByStop.get(stop);
    return parent ? [...listPathFromRoot(parent), stop] : [stop];
  };

  const parents = new Set(parentsByStop.values());
  const leaves = [...parentsByStop.keys()].filter((stop) => !parents.has(stop));
  return leaves.flatMap((leaf): Line | [] => {
    const stops = listPathFromRoot(leaf);
    const [root] = stops;
    // An obtuse angle at `leaf` keeps the line from doubling back.
    const extension = findNearest(
      leaf,
      junctions.filter(
        (junction) =>
          getSquaredKm(leaf, junction) < MAX_EXTENSION_KM ** 2 &&
          getSquaredKm(leaf, junction) + getSquaredKm(root, leaf) <
            getSquaredKm(root, junction)
      )
    );
    const operator = findMainOperator(root, mainLines);
    if (!operator) return [];
    return {
      mode: 'train',
      operator: { ...operator, ...LOCAL_TRAIN },
      headwayMinutes: HEADWAY_MINUTES,
      stops: extension ? [...stops, extension] : stops,
    };
  });
}

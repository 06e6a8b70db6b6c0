import {
  createJsonResponse,
  createTestLocation,
} from '../../testing/adapter-harness';

export const QUERY = {
  from: {
    ...createTestLocation('train', 'SOU', 'Southampton Central'),
    lat: 50.907,
    lon: -1.414,
  },
  to: {
    ...createTestLocation('train', 'YRK', 'York'),
    lat: 53.958,
    lon: -1.093,
  },
  time: new Date('2027-01-08T07:00:00Z'),
  timeType: 'depart' as const,
};

/** `route` has the form `Reading 07:00 > Oxford 07:25`. */
export function createLeg(
  mode: string,
  route: string,
  fields: { from?: object; to?: object } = {}
) {
  const [from, to] = route.split(' > ').map((call) => ({
    name: call.slice(0, -6),
    time: `2027-01-08T${call.slice(-5)}:00Z`,
  }));
  return {
    mode,
    startTime: from!.time,
    endTime: to!.time,
    realTime: false,
    ...fields,
    from: { name: from!.name, ...fields.from },
    to: { name: to!.name, ...fields.to },
  };
}

/** Returns a plan with one direct train for each of `routes`. */
export function createPlanResponse(...routes: string[]) {
  return createJsonResponse({
    itineraries: routes.map((route) => ({
      transfers: 0,
      legs: [createLeg('REGIONAL_RAIL', route)],
    })),
  });
}

import { isTranslinkLocation } from '@rightaway/contract';
import { expect, it } from 'vitest';

import { getRailNetwork } from './build-network';
import { STATIONS } from './testing/fixtures';

const listTimetables = ({ routes }) =>
  routes.map(
    ({ phaseMinute, calls }) =>
      `${phaseMinute} ${calls.map(({ stop }) => stop.code).join(' ')}`
  );

it('gives every station in Great Britain a departure at least hourly', () => {
  const servedCodes = new Set(
    getRailNetwork(STATIONS)
      .routes.filter(
        (route) => route.mode === 'train' && route.headwayMinutes <= 60
      )
      .flatMap(({ calls }) => calls.slice(0, -1).map(({ stop }) => stop.code))
  );

  expect(STATIONS.filter(({ code }) => !servedCodes.has(code))).toEqual(
    STATIONS.filter(isTranslinkLocation)
  );
});

it('runs a local line through neighbouring stations', () => {
  expect(listTimetables(getRailNetwork(STATIONS))).toContainEqual(
    expect.stringContaining('HML BKM TRI')
  );
});

it('builds the same timetable from stations in any order', () => {
  expect(listTimetables(getRailNetwork(STATIONS.toReversed()))).toEqual(
    listTimetables(getRailNetwork(STATIONS))
  );
});

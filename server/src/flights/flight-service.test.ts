import { expect } from 'vitest';

import { createFlightRow } from '../feeds/aerodatabox/testing/flight-fixtures';
import { test } from '../testing/server-fixtures';
import { getBoardPath, getServicePath } from '../testing/test-data';

test('one flight number on two dates has two service ids and two histories', async ({
  createInstance,
  provider,
}) => {
  let now = new Date();
  const server = await createInstance(
    { FLIGHT_CACHE_TTL_SECONDS: '0' },
    { getNow: () => now }
  );

  async function pollBoard(instant: string, overdueStatus: string) {
    now = new Date(instant);
    const departures = [
      createFlightRow({
        scheduled: '2026-06-29 06:40Z',
        revised: '2026-06-30 06:30Z',
        status: overdueStatus,
      }),
      createFlightRow({ scheduled: '2026-06-30 06:40Z' }),
    ];
    provider.setHandler('flight', ({ response }) =>
      response.end(JSON.stringify({ departures }))
    );
    return (await server.inject(getBoardPath('air-LHR'))).json();
  }

  await pollBoard('2026-06-30T05:55:00Z', 'Delayed');
  const { departures } = await pollBoard('2026-06-30T06:00:00Z', 'Boarding');
  const services = await Promise.all(
    departures.map(async ({ serviceId }) =>
      (await server.inject(getServicePath(serviceId))).json()
    )
  );

  expect(departures).toMatchObject([
    { flightNo: 'BA 456' },
    { flightNo: 'BA 456' },
  ]);
  expect(services).toMatchObject([
    { statusHistory: [{ status: 'delayed' }, { status: 'boarding' }] },
    { statusHistory: [{ status: 'scheduled' }] },
  ]);
});

import { deriveTiming, HOUR_MS, MINUTE_MS } from '@rightaway/contract';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/databases';
import { createFlightStatusHistory } from './flight-status-history';

const START_MS = Date.parse('2027-01-07T08:00:00Z');
const SERVICE_ID = 'air-LHR~first';

const { database, dropDatabase } = await createTemporaryDatabase();
const history = createFlightStatusHistory(database);

const getTime = (minutes: number) => new Date(START_MS + minutes * MINUTE_MS);
const listStoredRows = () =>
  database.selectFrom('flight_status_changes').selectAll().execute();

function createFlight({ expectedAt = undefined, ...fields } = {}) {
  return {
    serviceId: SERVICE_ID,
    mode: 'air',
    destination: 'Madrid',
    status: 'scheduled',
    ...deriveTiming({ scheduledAt: getTime(60), expectedAt }),
    ...fields,
  };
}

async function listStatuses() {
  return (await history.listStatusChanges(SERVICE_ID)).map(
    ({ status }) => status
  );
}

beforeEach(async () => {
  await database.deleteFrom('flight_status_changes').execute();
});
afterAll(dropDatabase);

it('stores each change of status, estimate, terminal or gate, and nothing else', async () => {
  const delayed = { status: 'delayed', expectedAt: getTime(80) };
  const polls = [
    {},
    {},
    { expectedAt: getTime(60) },
    delayed,
    { ...delayed, expectedAt: getTime(90) },
    { terminal: '5' },
    { terminal: '5', gate: 'A7' },
    { terminal: '5', gate: 'A7' },
    { terminal: '5' },
  ];
  for (const [minutes, fields] of polls.entries()) {
    await history.recordStatuses([createFlight(fields)], getTime(minutes));
  }

  const formatTime = (minutes: number) => getTime(minutes).toISOString();
  expect(await history.listStatusChanges(SERVICE_ID)).toEqual([
    { recordedAt: formatTime(0), status: 'scheduled' },
    {
      recordedAt: formatTime(3),
      status: 'delayed',
      expectedAt: formatTime(80),
    },
    {
      recordedAt: formatTime(4),
      status: 'delayed',
      expectedAt: formatTime(90),
    },
    { recordedAt: formatTime(5), status: 'scheduled', terminal: '5' },
    {
      recordedAt: formatTime(6),
      status: 'scheduled',
      terminal: '5',
      gate: 'A7',
    },
    { recordedAt: formatTime(8), status: 'scheduled', terminal: '5' },
  ]);
  expect(await listStoredRows()).toHaveLength(6);
});

it('lists a change once when several instances record it together', async () => {
  const flights = Array.from({ length: 200 }, (_, index) =>
    createFlight({ serviceId: `air-LHR~${index}` })
  );
  await Promise.all(
    [0, 0, 0, 1, 1, 2].map((minutes, index) =>
      createFlightStatusHistory(database).recordStatuses(
        index % 2 ? flights.toReversed() : flights,
        getTime(minutes)
      )
    )
  );
  for (const { serviceId } of flights) {
    expect(await history.listStatusChanges(serviceId)).toEqual([
      { recordedAt: getTime(0).toISOString(), status: 'scheduled' },
    ]);
  }
});

it('keeps the newest status last when an older poll is written late', async () => {
  await history.recordStatuses(
    [createFlight({ status: 'boarding' })],
    getTime(1)
  );
  await history.recordStatuses([createFlight()], getTime(0));
  expect(await listStatuses()).toEqual(['scheduled', 'boarding']);
});

it('stores array syntax in a gate as text', async () => {
  const gate = `{"A",NULL}\\'`;
  await history.recordStatuses([createFlight({ gate })], getTime(0));
  expect(await history.listStatusChanges(SERVICE_ID)).toMatchObject([{ gate }]);
});

it('prunes changes after 48 hours', async () => {
  await history.recordStatuses([createFlight()], getTime(-1));
  await history.recordStatuses(
    [createFlight({ status: 'departed' })],
    getTime(0)
  );
  await history.pruneStatuses(new Date(START_MS + 48 * HOUR_MS));
  expect(await listStatuses()).toEqual(['departed']);
});

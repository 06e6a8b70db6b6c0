import { fireEvent, screen } from '@testing-library/react-native';

import {
  BUS_STOP,
  createDeparture,
  createTiming,
  NOW,
  STATION,
} from '@/testing/board-fixtures';

import {
  advanceTime,
  BUS,
  renderBoards,
  setAppState,
} from '../../../testing/render-boards';

const EXPIRED_RESPONSE = {
  status: 410,
  data: { code: 'service_expired', message: '' },
};

function createService(fields: object) {
  return {
    data: {
      serviceId: 'service-1',
      fetchedAt: new Date().toISOString(),
      location: STATION,
      departure: createDeparture(),
      ...fields,
    },
  };
}

function createTrainService() {
  const callFields = { serviceId: 'service-1', code: 'AAA', passed: false };
  return createService({
    mode: 'train',
    operator: 'LNER',
    coachCount: 9,
    boardingIndex: 1,
    trainPosition: { callingPointIndex: 0, hasDeparted: true },
    portions: [],
    callingPoints: [
      {
        ...callFields,
        ...createTiming('07:40', '07:42'),
        name: 'Moorgate',
        passed: true,
      },
      { ...callFields, ...createTiming('08:00', '08:00'), name: STATION.name },
      { ...callFields, ...createTiming('09:50'), name: 'York' },
    ],
  });
}

test('opens with the data of the tapped row', async () => {
  const { server } = await renderBoards([STATION]);
  server.mockReturnValue(new Promise(() => {}));
  await fireEvent.press(screen.getByTestId('departure-row'));
  expect(
    await screen.findByRole('heading', {
      name: '08:00 from London Kings Cross',
    })
  ).toBeOnTheScreen();
  expect(screen.getByTestId('service-status')).toHaveTextContent(
    'On timePlatform–'
  );
});

test('fetches at once after 10 minutes in the background, showing nothing as live', async () => {
  const { server } = await renderBoards([], {
    handleRequest: createTrainService,
    initialUrl: '/services/train/service-1',
  });
  expect(screen.getByText('LNER · 9 coaches')).toBeOnTheScreen();
  expect(
    screen.getByText('On the way to London Kings Cross')
  ).toBeOnTheScreen();

  await setAppState('background');
  jest.setSystemTime(Date.now() + 600_000);
  server.mockReturnValue(new Promise(() => {}));
  await setAppState('active');
  expect(server).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Last updated 07:58:00')).toHaveStyle({
    color: '#A0A0A0',
  });
  expect(screen.queryByText(/On the way/)).toBeNull();
});

test('keeps the calling points when the provider drops the service', async () => {
  const { server } = await renderBoards([], {
    handleRequest: createTrainService,
    initialUrl: '/services/train/service-1',
  });
  server.mockReturnValue(EXPIRED_RESPONSE);
  await advanceTime(60_000);
  expect(screen.getByText('Live updates have ended')).toBeOnTheScreen();
  expect(
    screen.getAllByTestId('timeline-row').map((row) => row.props['aria-label'])
  ).toEqual([
    '07:40, Moorgate, Left 07:42',
    '08:00, London Kings Cross, On time, your station',
    '09:50, York',
  ]);
});

test('follows a bus route after the tapped bus has left', async () => {
  const laterBus = { ...BUS, serviceId: 'service-2' };
  const fields = {
    mode: 'bus',
    route: '73',
    location: BUS_STOP,
    departure: BUS,
  };
  const { server } = await renderBoards([], {
    handleRequest: () =>
      createService({ ...fields, arrivals: [BUS, laterBus] }),
    initialUrl: '/services/bus/service-1',
  });
  expect(screen.getAllByTestId('departure-row')).toHaveLength(2);
  server.mockImplementation(({ params }) =>
    params.serviceId === 'service-2'
      ? createService({ ...fields, arrivals: [laterBus] })
      : EXPIRED_RESPONSE
  );
  await advanceTime(60_000);
  expect(screen.getAllByTestId('departure-row')).toHaveLength(1);
});

test('shows a flight with its status history', async () => {
  await renderBoards([], {
    handleRequest: () =>
      createService({
        mode: 'air',
        airline: 'British Airways',
        departure: createDeparture({
          mode: 'air',
          status: 'boarding',
          gate: 'A7',
        }),
        statusHistory: [
          { recordedAt: NOW.toISOString(), status: 'boarding', gate: 'A7' },
        ],
      }),
    initialUrl: '/services/air/service-1',
  });
  expect(screen.getByText('British Airways')).toBeOnTheScreen();
  expect(screen.getByLabelText('07:58, Boarding, Gate A7')).toBeOnTheScreen();
});

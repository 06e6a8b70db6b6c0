import { fireEvent, screen } from '@testing-library/react-native';

import { createIndexOverrides } from '@/features/locations/testing/index-overrides';
import type { RequestHandler } from '@/testing/http-adapter';
import { createMemoryStorage } from '@/testing/memory-storage';
import { renderRoutes } from '@/testing/render-routes';

import { createSavedRoute } from '../../domain/saved-route';
import {
  BANGOR,
  CAMBRIDGE,
  createLeg,
  createOption,
  CROSS_LONDON_OPTION,
  NOW,
  READING,
} from '../../testing/journey-fixtures';
import { PlannerScreen } from './planner-screen';
import { ResultsScreen } from './results-screen';

jest.mock('@react-native-community/datetimepicker', () => ({}));

const CURRENT_MINUTE = /^2027-01-07T07:58/;
const RESULTS_URL =
  '/planner/results?from=train-RDG&to=train-CBG&timeType=depart';
const SAVED_ROUTES = [
  createSavedRoute({ from: READING, to: CAMBRIDGE }, NOW),
  createSavedRoute({ from: CAMBRIDGE, to: READING }, NOW),
];

const handleRequest = jest.fn<
  ReturnType<RequestHandler>,
  Parameters<RequestHandler>
>();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  handleRequest.mockReset().mockReturnValue({ data: [CROSS_LONDON_OPTION] });
});

function renderJourneys(initialUrl: string, storage = createMemoryStorage()) {
  return renderRoutes(
    { 'planner/index': PlannerScreen, 'planner/results': ResultsScreen },
    {
      initialUrl,
      storage,
      handleRequest,
      overrides: createIndexOverrides([READING, CAMBRIDGE, BANGOR]),
    }
  );
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function pickStation(field: string, name: string) {
  await pressButton(new RegExp(`^${field},`));
  await fireEvent.changeText(
    await screen.findByPlaceholderText(/station/i),
    name
  );
  await pressButton(new RegExp(`^${name},`));
}

function getLastRequestBody() {
  return JSON.parse(handleRequest.mock.lastCall![0].data);
}

describe('PlannerScreen', () => {
  it('plans between swapped stations, arriving by now', async () => {
    await renderJourneys('/planner');
    await pickStation('From', 'Cambridge');
    await pickStation('To', 'Reading');
    await pressButton('Swap From and To');
    await fireEvent.press(screen.getByRole('radio', { name: 'Arrive by' }));
    await pressButton('Plan');

    expect(await screen.findByTestId('journey-option')).toBeOnTheScreen();
    expect(getLastRequestBody()).toEqual({
      from: READING.id,
      to: CAMBRIDGE.id,
      time: expect.stringMatching(CURRENT_MINUTE),
      timeType: 'arrive',
    });
  });

  it('says at once that Northern Ireland has no journeys, and neither plans nor saves', async () => {
    const { storage } = await renderJourneys('/planner');
    await pickStation('From', 'Bangor');
    expect(screen.getByRole('alert')).toHaveTextContent(/Northern Ireland/);
    await pickStation('To', 'Reading');
    await pressButton('Plan');
    await pressButton('Save route');
    expect(handleRequest).not.toHaveBeenCalled();
    expect(storage.getStoredValue('saved-routes')).toBeUndefined();
  });

  it('deletes a route by accessibility action, and Undo restores its position', async () => {
    const storage = createMemoryStorage({ 'saved-routes': SAVED_ROUTES });
    await renderJourneys('/planner', storage);
    await fireEvent(
      await screen.findByRole('button', { name: 'Reading to Cambridge' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'delete' } }
    );
    await screen.findByText('Deleted Reading to Cambridge');
    expect(storage.getStoredValue('saved-routes')).toEqual(
      SAVED_ROUTES.slice(1)
    );

    await pressButton('Undo');
    await screen.findByText('Reading to Cambridge');
    expect(storage.getStoredValue('saved-routes')).toEqual(SAVED_ROUTES);
  });

  it('shows the routes on Retry after a failed read', async () => {
    const storage = createMemoryStorage({ 'saved-routes': SAVED_ROUTES });
    const { getItem } = storage;
    storage.getItem = () => Promise.reject(new Error('I/O error'));
    await renderJourneys('/planner', storage);
    await screen.findByText(/Couldn’t read/);
    storage.getItem = getItem;
    await pressButton('Retry');
    expect(await screen.findAllByTestId('saved-route')).toHaveLength(2);
  });
});

describe('ResultsScreen', () => {
  it('speaks an option as one sentence and expands its legs', async () => {
    await renderJourneys(RESULTS_URL);
    await screen.findByText('Timetabled times and platforms, not live.');
    expect(screen.queryByText(/to change/)).toBeNull();
    await pressButton(
      '08:03 to 10:04, 2 hr 1 min, 2 changes, Platform 10, GWR, Circle, Great Northern'
    );
    for (const text of [
      '8 min to change',
      'Includes 5 min walk',
      'Tube · Circle · 12 min',
      'Platform 9',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('tags a live leg with the time of the request', async () => {
    const leg = createLeg('08:03 Reading', '10:00 Cambridge', { isLive: true });
    handleRequest.mockReturnValue({ data: [createOption([leg])] });
    await renderJourneys(RESULTS_URL);
    expect(await screen.findByText(/Live at 07:58/)).toBeOnTheScreen();
    expect(
      screen.getByText('Times not marked Live are timetabled.')
    ).toBeOnTheScreen();
  });

  it('refuses a link for an earlier day without a request, and offers now', async () => {
    await renderJourneys(`${RESULTS_URL}&time=2027-01-06T08:00:00Z`);
    await screen.findByText(/That day has passed/);
    expect(handleRequest).not.toHaveBeenCalled();
    await pressButton('Plan for now');
    await screen.findByTestId('journey-option');
    expect(getLastRequestBody().time).toMatch(CURRENT_MINUTE);
  });

  it('offers no retry for a station that is no longer served', async () => {
    handleRequest.mockReturnValue({
      status: 404,
      data: { code: 'unknown_location', message: '' },
    });
    await renderJourneys(RESULTS_URL);
    await screen.findByText('One of these stations is no longer served.');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    await pressButton('Change journey');
    expect(await screen.findByText('Saved routes')).toBeOnTheScreen();
  });

  it('treats a malformed link as unknown', async () => {
    await renderJourneys(`${RESULTS_URL}&time=soon`);
    expect(
      await screen.findByText('This link leads nowhere')
    ).toBeOnTheScreen();
  });
});

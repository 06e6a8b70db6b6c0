import type { Page } from '@playwright/test';

import type { Scenario } from '../../dev/fake-feeds/fake-feed.types';
import { getButton, getRows } from './board-locators';
import { getSampleLocation, type StorageSeeder } from './storage-seeder';

export interface ScreenState {
  path: string;
  savedStops?: Parameters<StorageSeeder['seedSavedStops']>[0];
  scenario?: Scenario;
  /** Latitude and longitude. Without it, the permission is denied. */
  position?: [number, number];
  prepare?: (
    page: Page,
    setScenario: (scenario: Scenario) => Promise<void>
  ) => Promise<unknown>;
  /** Visible once the screen is in this state. */
  expectedText: string | RegExp;
}

const OXFORD_CIRCUS: [number, number] = [51.5152, -0.1419];
const RESULTS_PATH =
  '/planner/results?from=train-SOU&to=train-YRK&timeType=depart';

/** 48 characters, the longest that NaPTAN has. */
const LONG_NAME_STOP = {
  locationId: 'bus-9991YRKA',
  location: {
    ...getSampleLocation('bus-9991YRKA'),
    name: 'Northumberland Specialist Emergency Care Centres',
  },
};

const TWENTY_STOPS = [
  LONG_NAME_STOP,
  { locationId: 'train-RIA', label: 'The way home from the airport' },
  'air-LHR',
  ...'KGX PAD WAT VIC EUS LST RDG YRK LDS MAN BHM EDB GLC BRI CBG BTN NCL'
    .split(' ')
    .map((code) => `train-${code}`),
];

const clickButton = (name: string | RegExp) => (page: Page) =>
  getButton(page, name).first().click();
const clickRow = (name: RegExp) => (page: Page) =>
  getRows(page, name).first().click();
const typeQuery = (query: string) => (page: Page) =>
  page.getByRole('textbox').fill(query);

export const SCREEN_STATES: Record<string, ScreenState> = {
  'pager-empty': { path: '/', expectedText: 'No saved stops yet' },
  'pager-trains': {
    path: '/',
    savedStops: ['train-KGX', 'bus-4900OXCA', 'air-LHR'],
    expectedText: 'On time',
  },
  'pager-twenty-stops': {
    path: '/',
    savedStops: TWENTY_STOPS,
    scenario: 'delayed',
    expectedText: 'min late',
  },
  'pager-flights': {
    path: '/',
    savedStops: [
      { locationId: 'air-LHR', filter: { kind: 'terminal', terminal: '5' } },
    ],
    scenario: 'delayed',
    expectedText: 'Gate closed · Exp',
  },
  'pager-offline': {
    path: '/',
    savedStops: ['train-VIC'],
    prepare: async (page, setScenario) => {
      await getRows(page).first().waitFor();
      await setScenario('server_error');
      await page.clock.fastForward(180_000);
    },
    expectedText: 'Offline – showing',
  },
  'board-loading': {
    path: '/stops/train-RIA',
    scenario: 'timeout',
    expectedText: 'Updating',
  },
  'board-empty': {
    path: '/stops/bus-4900OXCA',
    scenario: 'empty',
    expectedText: 'No departures in the next 30 minutes',
  },
  'board-error': {
    path: '/stops/air-LHR',
    scenario: 'server_error',
    expectedText: 'Retry',
  },
  'board-messages': {
    path: '/stops/train-KGX',
    scenario: 'delayed',
    prepare: clickButton(/isruption, /),
    expectedText: 'Exp 08:07',
  },
  'board-route-filter': {
    path: '/stops/bus-9991YRKA',
    prepare: async (page) => {
      await getRows(page).first().waitFor();
      await getButton(page, 'Filter').click();
    },
    expectedText: 'Apply',
  },
  'board-station-filter': {
    path: '/stops/train-KGX',
    prepare: clickButton('Filter'),
    expectedText: 'Which station?',
  },
  'service-train': {
    path: '/stops/train-SVG',
    scenario: 'delayed',
    prepare: clickRow(/Cambridge/),
    expectedText: 'Hitchin',
  },
  'service-cancelled': {
    path: '/stops/train-KGX',
    scenario: 'cancelled',
    prepare: clickRow(/Edinburgh.*Cancelled/),
    expectedText: 'Berwick',
  },
  'service-bus': {
    path: '/stops/bus-9991YRKA',
    prepare: clickRow(/Route/),
    expectedText: 'Next arrivals',
  },
  'service-flight': {
    path: '/stops/air-LHR',
    prepare: clickRow(/flight/),
    expectedText: 'Status history',
  },
  'service-expired': {
    path: '/services/train/train-KGX~MQ',
    expectedText: 'Live updates have ended',
  },
  'search-empty': {
    path: '/search',
    expectedText: 'Where are you leaving from?',
  },
  'search-results': {
    path: '/search',
    savedStops: ['train-MAN'],
    prepare: typeQuery('manch'),
    expectedText: 'Manchester Victoria',
  },
  'search-no-match': {
    path: '/search',
    prepare: typeQuery('zzqq'),
    expectedText: 'No stations, stops or airports match',
  },
  'nearby-denied': { path: '/nearby-stops', expectedText: 'Open settings' },
  'nearby-empty': {
    path: '/nearby-stops',
    position: [54, 1],
    expectedText: 'No bus stops within',
  },
  'nearby-list': {
    path: '/nearby-stops',
    position: OXFORD_CIRCUS,
    expectedText: 'Oxford Circus',
  },
  'nearby-map': {
    path: '/nearby-stops',
    position: OXFORD_CIRCUS,
    prepare: (page) => page.getByRole('radio', { name: 'Map' }).click(),
    expectedText: 'Streets aren’t included',
  },
  planner: {
    path: '/planner',
    prepare: clickButton('Plan'),
    expectedText: 'Choose a station to travel from',
  },
  'planner-time': {
    path: '/planner',
    prepare: clickButton(/^Date and time/),
    expectedText: 'Done',
  },
  'results-expanded': {
    path: RESULTS_PATH,
    prepare: clickButton(/\d\d:\d\d to /),
    expectedText: 'to change',
  },
  'results-loading': {
    path: RESULTS_PATH,
    scenario: 'timeout',
    expectedText: 'York',
  },
  'results-empty': {
    path: RESULTS_PATH,
    scenario: 'empty',
    expectedText: 'No journeys found for this time',
  },
  'results-error': {
    path: RESULTS_PATH,
    scenario: 'server_error',
    expectedText: 'Retry',
  },
  'edit-empty': { path: '/edit', expectedText: 'then tap its star' },
  'edit-twenty-stops': {
    path: '/edit',
    savedStops: TWENTY_STOPS,
    expectedText: '20 of 20',
  },
  'edit-rename': {
    path: '/edit',
    savedStops: ['train-KGX'],
    prepare: clickButton(/^Rename/),
    expectedText: 'Leave it empty',
  },
  settings: { path: '/settings', expectedText: 'Text size' },
  'unknown-link': {
    path: '/no/such/page',
    expectedText: 'This link leads nowhere',
  },
};

export const boards = {
  menu: {
    search: 'Search',
    nearby: 'Nearby',
    journeys: 'Journeys',
    edit: 'Edit',
    settings: 'Settings',
  },
  noSavedStopsTitle: 'No saved stops yet',
  noSavedStopsMessage:
    'Save the stations, bus stops and airports you use, then swipe between them.',
  savedStopsFailedTitle: 'Couldn’t open your saved stops',
  savedStopsFailedMessage: 'They are still on this device.',
  pageControl: 'Saved stops',
  pagePosition: (name: string, page: number, pageCount: number) =>
    `${name}, page ${page} of ${pageCount}`,
  previousPage: 'Previous stop',
  nextPage: 'Next stop',
  ukTime: 'UK time',

  title: 'Departures',
  refresh: 'Refresh',
  updating: 'Updating…',
  notUpdated: 'Not updated yet',
  lastUpdated: (time: string) => `Last updated ${time}`,
  outOfDate: 'out of date',
  offline: (time: string) => `Offline – showing ${time} data`,
  loadFailed: 'Couldn’t load departures',
  withdrawnTitle: 'This stop is no longer served',
  withdrawnMessage: 'It may have moved or closed. Search for another stop.',
  noDepartures: (windowMinutes: number) =>
    `No departures in the next ${windowMinutes >= 120 ? '2 hours' : `${windowMinutes} minutes`}`,
  noDeparturesMessage: 'This board checks again every minute.',

  columns: {
    train: ['Time', 'Destination', 'Platform'],
    bus: ['Route', 'Destination', 'Arrives'],
    air: ['Time', 'Destination', 'Gate'],
  },
  unknownValue: '–',
  onTime: 'On time',
  delayed: 'Delayed',
  cancelled: 'Cancelled',
  noEstimate: 'No live time',
  expectedShort: (time: string) => `Exp ${time}`,
  expected: (time: string) => `Expected ${time}`,
  delayedTo: (time: string) => `Delayed to ${time}`,
  previousPlatform: (platform: string) => `was ${platform}`,
  vehicleTypes: { bus: 'Bus', ferry: 'Ferry' },
  due: 'Due',
  minutes: (minutes: number) => `${minutes} min`,
  minutesLate: (minutes: number) => `${minutes} min late`,
  live: 'Live',
  timetable: 'Timetable',
  terminal: (terminal: string) => `Terminal ${terminal}`,
  terminalShort: (terminal: string) =>
    /^\d/.test(terminal) ? `T${terminal}` : `Terminal ${terminal}`,
  codeshares: (flightNumbers: readonly string[]) =>
    `Also sold as ${flightNumbers.join(', ')}`,
  flightStatuses: {
    scheduled: 'Scheduled',
    boarding: 'Boarding',
    gate_closed: 'Gate closed',
    departed: 'Departed',
    delayed: 'Delayed',
    cancelled: 'Cancelled',
  },
  spoken: {
    service: (name: string, destination: string) => `${name} to ${destination}`,
    route: (route: string) => `Route ${route}`,
    flight: (flightNumber: string) => `flight ${flightNumber}`,
    platform: (platform = 'not yet known') => `platform ${platform}`,
    gate: (gate = 'not yet known') => `gate ${gate}`,
    previousPlatform: (platform: string) => `changed from ${platform}`,
    minutes: (minutes: number) =>
      `in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`,
  },

  severities: {
    info: 'Information',
    minor: 'Disruption',
    major: 'Major disruption',
  },
  moreMessages: (count: number) => `+${count} more`,

  filter: 'Filter',
  removeFilter: (filter: string) => `Remove filter: ${filter}`,
  callingAt: (station: string) => `Calling at ${station}`,
  routes: (routes: readonly string[]) =>
    `${routes.length === 1 ? 'Route' : 'Routes'} ${routes.join(', ')}`,
  filterTitles: {
    train: 'Trains calling at',
    bus: 'Show only these routes',
    air: 'Show one terminal',
  },
  noFilterOptions: {
    train:
      'Northern Ireland’s live data doesn’t say where trains call, so this board can’t be filtered.',
    bus: 'Routes appear here once the board lists a bus.',
    air: 'No terminals are listed for this airport.',
  },
  unreachableStationFilter: 'Choose a station further along the line.',
  applyFilter: 'Apply',
  showAll: 'Show all',
  filteredEmptyTitle: 'No departures match your filter',
  filteredEmptyMessage:
    'Remove the filter to see everything leaving from here.',
  findFlight: 'Find a flight',
  closeFlightSearch: 'Close flight search',
  findFlightPlaceholder: 'Flight number or destination',
  noFlightTitle: 'No flights match',
  noFlightMessage: (windowMinutes: number) =>
    `Check the number or destination. The board covers the next ${windowMinutes / 60} hours.`,
} as const;

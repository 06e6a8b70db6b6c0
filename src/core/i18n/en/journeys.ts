function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export const journeys = {
  title: 'Journeys',
  endpoints: { from: 'From', to: 'To' },
  chooseStation: 'Choose a station',
  swapStations: 'Swap From and To',
  timeTypeGroup: 'Plan by departure or arrival',
  timeTypes: { depart: 'Depart at', arrive: 'Arrive by' },
  dateAndTime: 'Date and time',
  date: 'Date',
  time: 'Time',
  ukTime: 'UK time',
  now: 'Now',
  today: 'Today',
  tomorrow: 'Tomorrow',
  incompleteTime: 'Enter a full date and time.',
  clocksGoForward: (skippedTime: string, time: string): string =>
    `The clocks go forward that night, so ${skippedTime} becomes ${time}.`,
  clocksGoBack: (time: string): string =>
    `The clocks go back that night, so ${time} happens twice.`,
  occurrence: (time: string, index: number): string =>
    index === 0 ? `First ${time} (BST)` : `Second ${time} (GMT)`,
  plan: 'Plan',
  problems: {
    missing_from: 'Choose a station to travel from.',
    missing_to: 'Choose a station to travel to.',
    same_station: 'From and To must be different stations.',
    northern_ireland:
      'Journeys aren’t available for stations in Northern Ireland.',
    earlier_day: 'That day has passed. Choose today or a later day.',
  },

  saveRoute: 'Save route',
  savedRoutes: 'Saved routes',
  noSavedRoutes:
    'Choose two stations and tap Save route. Your regular trips will be one tap away.',
  routeName: (from: string, to: string): string => `${from} to ${to}`,
  routeHint: 'Shows journeys leaving now',
  routeSaved: 'Route saved',
  routeDeleted: (name: string): string => `Deleted ${name}`,
  edit: 'Edit',
  editRoutes: 'Edit saved routes',
  editLabel: 'Edit label',
  editLabelOf: (name: string): string => `Edit label of ${name}`,
  label: 'Label',
  labelPlaceholder: 'Work, Home…',
  labelHint: 'Leave it empty for no label.',
  delete: 'Delete',
  deleteRoute: (name: string): string => `Delete ${name}`,

  resultsTitle: 'Journey results',
  refresh: 'Refresh',
  timetabled: 'Timetabled times and platforms, not live.',
  partlyLive: 'Times not marked Live are timetabled.',
  liveAt: (time: string): string => `Live at ${time}`,
  noJourneys: 'No journeys found for this time',
  noJourneysHint: 'Try another time or day, or a station nearby.',
  searchFailed: 'Couldn’t plan this journey',
  unknownStation: 'One of these stations is no longer served.',
  changeJourney: 'Change journey',
  planForNow: 'Plan for now',
  earlier: 'Earlier',
  later: 'Later',
  departsAt: (time: string): string => `Departs ${time}`,
  arrivesAt: (timeOrDay: string): string => `Arrives ${timeOrDay}`,
  departurePassed: 'Departure time has passed',
  changeCount: (count: number): string =>
    count === 0 ? 'Direct' : formatCount(count, 'change'),
  platform: (platform: string): string => `Platform ${platform}`,
  legModes: { train: 'Train', bus: 'Bus', walk: 'Walk', tube: 'Tube' },
  timeToChange: (duration: string): string => `${duration} to change`,
  includedWalk: (duration: string): string => `Includes ${duration} walk`,
  durationUnits: {
    short: {
      hours: (count: number): string => `${count}\u00A0h`,
      minutes: (count: number): string => `${count}\u00A0min`,
    },
    spoken: {
      hours: (count: number): string => formatCount(count, 'hour'),
      minutes: (count: number): string => formatCount(count, 'minute'),
    },
  },
} as const;

function preventLineBreak(distance: string): string {
  return distance.replace(' ', '\u00A0');
}

export const nearby = {
  title: 'Nearby stops',
  updateLocation: 'Update my location',
  locating: 'Finding stops near you…',
  view: 'View',
  views: { list: 'List', map: 'Map' },
  formatDistance: (metres: number): string =>
    metres < 1000 ? `${metres} m` : `${Number((metres / 1000).toFixed(1))} km`,
  formatSpokenDistance: (distance: string): string => `${distance} away`,
  formatStopCount: (stopCount: number, radius: string): string =>
    `${stopCount} bus ${stopCount === 1 ? 'stop' : 'stops'} within ${preventLineBreak(radius)}`,
  approximateTitle: 'Location approximate',
  formatApproximateMessage: (accuracy: string): string =>
    `Accurate to about ${preventLineBreak(accuracy)}`,
  formatEmptyTitle: (radius: string): string =>
    `No bus stops within ${preventLineBreak(radius)}`,
  emptyMessage: 'Search for a stop, station or airport by name.',
  openSettings: 'Open settings',
  searchInstead: 'Search instead',
  failures: {
    permissionDenied: {
      title: 'Allow location to see nearby stops',
      message:
        'Rightaway needs your location to find the bus stops around you. It is never stored or shared.',
    },
    servicesDisabled: {
      title: 'Location is turned off',
      message:
        'Turn on location services in your phone’s settings, then come back here.',
    },
    positionUnavailable: {
      title: 'Couldn’t find where you are',
      message:
        'Check that location is on, then try again outdoors or near a window.',
    },
    stopsUnavailable: {
      title: 'Couldn’t load nearby stops',
      message: 'Check your connection and try again.',
    },
  },
  instructionsTitle: 'Allow location in your browser',
  instructions: [
    'Select the icon beside the web address.',
    'Open the settings or permissions for this site.',
    'Set Location to Allow.',
  ],
  map: {
    label: 'Map of nearby stops. The list shows the same stops.',
    loading: 'Loading the map',
    credit: '© OpenStreetMap contributors',
    noStreets: 'Streets aren’t included for this area',
    compassPoints: ['N', 'E', 'S', 'W'],
    formatStationName: (name: string): string => `${name} station`,
    showList: 'Show list',
    failures: {
      unsupported: {
        title: 'This browser can’t show the map',
        message: 'The map needs WebGL. Every nearby stop is in the list.',
      },
      loadFailed: {
        title: 'Couldn’t load the map',
        message: 'Every nearby stop is in the list.',
      },
    },
  },
} as const;

export const locations = {
  searchTitle: 'Search',
  modeFilterLabel: 'Type of transport',
  allModes: 'All',
  recentTitle: 'Recent',
  clearRecent: 'Clear recent',
  unavailableTitle: 'Search isn’t available',
  resultCount: (count: number): string =>
    count === 1 ? '1 result' : `${count} results`,
  scopes: {
    all: {
      fieldLabel: 'Search stations, stops and airports',
      placeholder: 'Station, stop or airport',
      promptTitle: 'Where are you leaving from?',
      promptMessage:
        'Type a name, a town or a code, such as KGX, LHR or the one on a bus stop’s sign.',
      noMatchTitle: 'No stations, stops or airports match',
      noMatchMessage: (isFiltered: boolean): string =>
        isFiltered
          ? 'Check the spelling, or choose All.'
          : 'Check the spelling, or try fewer words.',
      resultLimit: (count: number): string =>
        `These are the best ${count} matches. Add a town or street to narrow them down.`,
    },
    stations: {
      fieldLabel: 'Search stations',
      placeholder: 'Station name or code',
      promptTitle: 'Which station?',
      promptMessage: 'Type its name or its code, such as KGX.',
      noMatchTitle: 'No stations match',
      noMatchMessage: (): string => 'Check the spelling, or try fewer words.',
      resultLimit: (count: number): string =>
        `These are the best ${count} matches. Keep typing to narrow them down.`,
    },
  },
} as const;

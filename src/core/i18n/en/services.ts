export const services = {
  title: 'Service',
  titleFrom: (name: string, location: string) => `${name} from ${location}`,
  loadFailed: 'Couldn’t load the details',
  expiredMessage: 'This service has left the board.',
  platform: 'Platform',
  gate: 'Gate',
  coaches: (count: number) => `${count} ${count === 1 ? 'coach' : 'coaches'}`,

  callingPoints: 'Calling points',
  noCallingPoints:
    'Northern Ireland’s live data doesn’t include calling points.',
  left: (time: string) => `Left ${time}`,
  arrived: (time: string) => `Arrived ${time}`,
  boardingStation: 'your station',
  headingTo: (station: string) => `On the way to ${station}`,
  standingAt: (station: string) => `At ${station}`,
  divides: (station: string) => `This train divides at ${station}`,
  dividesMessage: 'Check that you are in the right part of the train.',
  portionTo: (station: string) => `Portion to ${station}`,

  nextArrivals: 'Next arrivals',

  airline: 'Airline',
  terminal: 'Terminal',
  codeshares: 'Also sold as',
  statusHistory: 'Status history',
  gateNumber: (gate: string) => `Gate ${gate}`,
} as const;

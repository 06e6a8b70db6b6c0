import type { JourneyOption, Leg } from '@rightaway/contract';

import { createLocation } from '@/testing/board-fixtures';

import { countMinutes } from '../domain/journey-time';
import { isRide } from '../domain/journey-timeline';

export { NOW } from '@/testing/board-fixtures';

export const READING = createLocation('train', 'RDG', 'Reading');
export const CAMBRIDGE = createLocation('train', 'CBG', 'Cambridge');
export const BANGOR = createLocation('train', 'ni-bangor', 'Bangor');

/** `start` and `end` are a time on 7 January 2027 and a name: "08:03 Reading". */
export function createLeg(
  start: string,
  end: string,
  fields: Partial<Leg> = {}
): Leg {
  return {
    mode: 'train',
    departAt: `2027-01-07T${start.slice(0, 5)}:00Z`,
    fromName: start.slice(6),
    arriveAt: `2027-01-07T${end.slice(0, 5)}:00Z`,
    toName: end.slice(6),
    isLive: false,
    ...fields,
  };
}

export function createOption(legs: Leg[]): JourneyOption {
  const { departAt } = legs[0]!;
  const { arriveAt } = legs.at(-1)!;
  return {
    departAt,
    arriveAt,
    durationMin: countMinutes(departAt, arriveAt),
    changes: legs.filter(isRide).length - 1,
    legs,
  };
}

export const CROSS_LONDON_OPTION = createOption([
  createLeg('08:03 Reading', '08:30 London Paddington', {
    line: 'GWR',
    platform: '10',
  }),
  createLeg('08:30 London Paddington', '08:35 Paddington', { mode: 'walk' }),
  createLeg('08:38 Paddington', '08:50 King’s Cross St Pancras', {
    mode: 'tube',
    line: 'Circle',
  }),
  createLeg('09:12 London Kings Cross', '10:04 Cambridge', {
    line: 'Great Northern',
    platform: '9',
  }),
]);

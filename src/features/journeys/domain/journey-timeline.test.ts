import { expect, it } from 'vitest';

import { createLeg, CROSS_LONDON_OPTION } from '../testing/journey-fixtures';
import { listTimelineStops } from './journey-timeline';

it('counts each change from one vehicle to the next, its walk included', () => {
  expect(listTimelineStops(CROSS_LONDON_OPTION.legs)).toMatchObject([
    { name: 'Reading', platform: '10', segment: { kind: 'ride', minutes: 27 } },
    {
      name: 'London Paddington',
      segment: { kind: 'change', minutes: 8, walkMinutes: 5 },
    },
    { name: 'Paddington', segment: { kind: 'ride', minutes: 12 } },
    { segment: { kind: 'change', minutes: 22, walkMinutes: 0 } },
    { name: 'London Kings Cross', platform: '9' },
    { name: 'Cambridge', segment: undefined },
  ]);
});

it('shows a walk at either end as a leg, not a change', () => {
  const stops = listTimelineStops([
    createLeg('08:00 A', '08:04 B', { mode: 'walk' }),
    createLeg('08:06 B', '08:30 C'),
    createLeg('08:30 C', '08:33 D', { mode: 'walk' }),
    createLeg('08:33 D', '08:37 E', { mode: 'walk' }),
  ]);
  expect(
    stops.map(({ name, segment }) => [name, segment?.kind, segment?.minutes])
  ).toEqual([
    ['A', 'walk', 4],
    ['B', 'ride', 24],
    ['C', 'walk', 7],
    ['E', undefined, undefined],
  ]);
});

it('counts elapsed minutes for a change from 01:50 BST to 01:10 GMT', () => {
  const stops = listTimelineStops([
    createLeg('00:00 A', '00:00 B', { arriveAt: '2027-10-31T01:50:00+01:00' }),
    createLeg('00:00 B', '00:00 C', { departAt: '2027-10-31T01:10:00Z' }),
  ]);
  expect(stops[1]?.segment?.minutes).toBe(20);
});

import { describe, expect, it } from 'vitest';

import { mapItinerary } from './map-itinerary';
import { createLeg, QUERY } from './testing/fixtures';

const ROUTE = 'Reading 07:00 > Oxford 07:25';

const mapLegs = (...legs) => mapItinerary({ transfers: 0, legs }, QUERY);

describe('legs', () => {
  it.each([
    ['REGIONAL_RAIL', 'train'],
    ['NIGHT_RAIL', 'train'],
    ['METRO', 'train'],
    ['SUBWAY', 'tube'],
    ['TRAM', 'tube'],
    ['BUS', 'bus'],
    ['COACH', 'bus'],
    ['WALK', 'walk'],
  ])('maps mode %s to %s', (feedMode, mode) => {
    expect(mapLegs(createLeg(feedMode, ROUTE)).legs).toMatchObject([{ mode }]);
  });

  it.each([
    ['RAIL', { track: '9', scheduledTrack: '8' }, '9'],
    ['RAIL', { scheduledTrack: '8' }, '8'],
    ['RAIL', {}, undefined],
    ['WALK', { track: '9' }, undefined],
  ])('gives a %s leg from %j platform %s', (mode, from, platform) => {
    expect(mapLegs(createLeg(mode, ROUTE, { from })).legs[0].platform).toBe(
      platform
    );
  });

  it('joins sections between which passengers stay on board', () => {
    const { legs } = mapLegs(
      createLeg('RAIL', ROUTE),
      createLeg('RAIL', 'Oxford 07:30 > Banbury 07:50', {
        interlineWithPreviousLeg: true,
      })
    );

    expect(legs).toMatchObject([
      {
        fromName: 'Reading',
        toName: 'Banbury',
        arriveAt: '2027-01-08T07:50:00.000Z',
      },
    ]);
  });

  it.each([
    ['is cancelled', createLeg('RAIL', ROUTE, { cancelled: true })],
    [
      'skips its first stop',
      createLeg('RAIL', ROUTE, { from: { cancelled: true } }),
    ],
    [
      'skips its last stop',
      createLeg('BUS', ROUTE, { to: { cancelled: true } }),
    ],
    ['has an unsupported mode', createLeg('FERRY', ROUTE)],
    [
      'ends before it starts',
      createLeg('RAIL', 'Reading 07:00 > Oxford 06:55'),
    ],
  ])('discards an itinerary with a leg that %s', (_, leg) => {
    expect(
      mapLegs(createLeg('RAIL', 'Slough 06:30 > Reading 06:45'), leg)
    ).toBeUndefined();
  });
});

describe('walks', () => {
  it('names START and END after the requested stations', () => {
    const { legs } = mapLegs(
      createLeg('WALK', 'START 07:00 > Millbrook 07:10'),
      createLeg('BUS', 'Millbrook 07:10 > Blossom Street 12:00'),
      createLeg('WALK', 'Blossom Street 12:00 > END 12:05')
    );

    expect(legs.map((leg) => [leg.fromName, leg.toName])).toEqual([
      ['Southampton Central', 'Millbrook'],
      ['Millbrook', 'Blossom Street'],
      ['Blossom Street', 'York'],
    ]);
  });

  it('omits zero-length walks at both ends and keeps a walk between stations', () => {
    const { legs } = mapLegs(
      createLeg('WALK', 'START 07:00 > Luton 07:00'),
      createLeg('RAIL', 'Luton 07:00 > St Pancras 07:30'),
      createLeg('WALK', 'St Pancras 07:30 > Kings Cross 07:36', {
        cancelled: true,
      }),
      createLeg('RAIL', 'Kings Cross 08:00 > York Station 09:50'),
      createLeg('WALK', 'York Station 09:50 > END 09:50')
    );

    expect(legs.map(({ mode }) => mode)).toEqual(['train', 'walk', 'train']);
  });

  it('omits walks within a station, and times the option without them', () => {
    const option = mapLegs(
      createLeg('WALK', 'START 06:58 > Southampton Central 07:00'),
      createLeg('RAIL', 'Southampton Central 07:00 > Reading 07:50'),
      createLeg('WALK', 'Reading 07:50 > Reading Platform 7 07:55', {
        from: { stopId: 'gb_RDG' },
        to: { stopId: 'gb_RDG7', parentId: 'gb_RDG' },
      }),
      createLeg('RAIL', 'Reading 08:15 > York 11:40')
    );

    expect(option).toMatchObject({
      departAt: '2027-01-08T07:00:00.000Z',
      durationMin: 280,
      legs: [{ mode: 'train' }, { mode: 'train' }],
    });
  });
});

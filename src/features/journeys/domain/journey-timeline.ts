import type { Leg } from '@rightaway/contract';

import { countMinutes } from './journey-time';

export type TimelineSegment = { readonly minutes: number } & (
  | { readonly kind: 'ride'; readonly leg: Leg }
  | { readonly kind: 'walk' }
  /** `minutes` runs from one vehicle to the next, and includes `walkMinutes`. */
  | { readonly kind: 'change'; readonly walkMinutes: number }
);

export interface TimelineStop {
  readonly time: string;
  readonly name: string;
  readonly platform?: string;
  /** What leads to the next stop. Absent at the destination. */
  readonly segment?: TimelineSegment;
}

export function isRide({ mode }: Leg): boolean {
  return mode !== 'walk';
}

/** Returns the segment from `previousRide`, or from the origin, to the first ride of `remainingLegs`. */
function createTransfer(
  remainingLegs: readonly Leg[],
  previousRide?: Leg
): TimelineSegment | undefined {
  if (remainingLegs.length === 0) return undefined;
  const nextRide = remainingLegs.find(isRide);
  const walkMinutes = remainingLegs
    .slice(0, nextRide && remainingLegs.indexOf(nextRide))
    .reduce((sum, walk) => sum + countMinutes(walk.departAt, walk.arriveAt), 0);
  return previousRide && nextRide
    ? {
        kind: 'change',
        minutes: countMinutes(previousRide.arriveAt, nextRide.departAt),
        walkMinutes,
      }
    : { kind: 'walk', minutes: walkMinutes };
}

/** Returns the origin, each boarding and alighting, and the destination. */
export function listTimelineStops(legs: readonly Leg[]): TimelineStop[] {
  return legs.flatMap((leg, index): TimelineStop[] => {
    const start = { time: leg.departAt, name: leg.fromName };
    const end = { time: leg.arriveAt, name: leg.toName };
    if (!isRide(leg)) {
      return [
        ...(index === 0 ? [{ ...start, segment: createTransfer(legs) }] : []),
        ...(index === legs.length - 1 ? [end] : []),
      ];
    }
    const minutes = countMinutes(leg.departAt, leg.arriveAt);
    return [
      {
        ...start,
        platform: leg.platform,
        segment: { kind: 'ride', leg, minutes },
      },
      { ...end, segment: createTransfer(legs.slice(index + 1), leg) },
    ];
  });
}

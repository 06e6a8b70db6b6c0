import type { Coordinates } from '@rightaway/contract';
import type { Result } from 'neverthrow';

const APPROXIMATE_ACCURACY_METRES = 200;
/** About 11 m of latitude. */
const COORDINATE_DECIMAL_COUNT = 4;

export interface Position extends Coordinates {
  /** 0 when the device reports no accuracy. */
  readonly accuracyMetres: number;
}

export type AccessFailure = 'permissionDenied' | 'servicesDisabled';
export type PositionFailure = AccessFailure | 'positionUnavailable';

export interface PositionSource {
  readonly checkAccess: (options: {
    readonly shouldPrompt: boolean;
  }) => Promise<Result<void, PositionFailure>>;
  readonly readPosition: () => Promise<Result<Position, PositionFailure>>;
}

export interface LocationSettings {
  /** Opens the page that resolves `failure`. Absent where no API can do that. */
  readonly openSettings?: (failure: AccessFailure) => Promise<void>;
  /** Calls `listener` when access may have changed. Returns the unsubscribe function. */
  readonly subscribeToChanges: (listener: () => void) => () => void;
}

export function roundPosition(position: Position): Position {
  return {
    ...position,
    lat: Number(position.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: Number(position.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

export function isApproximate({ accuracyMetres }: Position): boolean {
  return accuracyMetres > APPROXIMATE_ACCURACY_METRES;
}

/** Rounds to a positive multiple of 10 m, the precision of a rounded position. */
export function roundDistance(distanceMetres: number): number {
  return Math.max(1, Math.round(distanceMetres / 10)) * 10;
}

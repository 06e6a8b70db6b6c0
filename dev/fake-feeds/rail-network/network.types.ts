import type { Location } from '@rightaway/contract';

export type Stop = Pick<Location, 'code' | 'name' | 'lat' | 'lon'>;

export interface Operator {
  readonly code: string;
  readonly name: string;
  readonly speedKmh: number;
  readonly coachCount: number;
}

/** Codes are separated by spaces. A portion starts at the dividing station. */
export type LineDefinition = readonly [
  trainsPerHour: number,
  stopCodes: string,
  portionCodes?: string,
];

export interface OperatorDefinition extends Operator {
  readonly lines: readonly LineDefinition[];
}

export interface Line {
  readonly mode: 'train' | 'tube' | 'walk';
  readonly operator: Operator;
  readonly headwayMinutes: number;
  readonly stops: readonly Stop[];
  readonly portionStops?: readonly Stop[];
}

export interface Call {
  readonly stop: Stop;
  /** Counted from the route's first call. */
  readonly offsetMinutes: number;
}

/** One direction of a line. Its trips repeat around the clock. */
export interface Route extends Pick<
  Line,
  'mode' | 'operator' | 'headwayMinutes'
> {
  /** The index in the network's `routes`. */
  readonly index: number;
  /** An epoch minute in which a trip starts. */
  readonly phaseMinute: number;
  readonly calls: readonly Call[];
  /** The calls of a dividing train's second portion, else empty. */
  readonly portionCalls: readonly Call[];
}

export interface RouteCall {
  readonly route: Route;
  readonly call: Call;
}

export interface Trip {
  readonly route: Route;
  /** The epoch minute of the first call. */
  readonly startMinute: number;
}

export interface RailNetwork {
  readonly stationsByCode: ReadonlyMap<string, Stop>;
  readonly routes: readonly Route[];
  readonly callsByStop: ReadonlyMap<Stop, readonly RouteCall[]>;
}

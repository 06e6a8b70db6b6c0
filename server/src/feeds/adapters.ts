import type { ProviderSettings } from '../config/config.types';
import type {
  BoardAdapter,
  JourneyAdapter,
  TrainServiceAdapter,
} from './adapter.types';
import { createAerodataboxAdapter } from './aerodatabox/adapter';
import { createEfaAdapter } from './efa/adapter';
import {
  createLdbwsBoardAdapter,
  createLdbwsServiceAdapter,
} from './ldbws/adapter';
import { createMotisAdapter } from './motis/adapter';
import { createSiriAdapter } from './siri/adapter';
import { createTflAdapter } from './tfl/adapter';

/** Keyed by feed name. An adapter is absent when its provider is not set. */
export interface Adapters {
  readonly rail?: BoardAdapter;
  /** A separate subscription that shares the rail feed's limits. */
  readonly railService?: TrainServiceAdapter;
  readonly siri?: BoardAdapter;
  readonly tfl?: BoardAdapter;
  readonly translink?: BoardAdapter;
  readonly flight?: BoardAdapter;
  readonly journey?: JourneyAdapter;
}

export async function createAdapters({
  railBoard,
  railService,
  siri,
  tfl,
  translink,
  flight,
  journey,
}: ProviderSettings): Promise<Adapters> {
  return {
    rail: railBoard && createLdbwsBoardAdapter(railBoard),
    railService:
      railService && createLdbwsServiceAdapter(railService, railBoard),
    siri: siri && createSiriAdapter(siri),
    tfl: tfl && createTflAdapter(tfl),
    translink: translink && createEfaAdapter(translink),
    flight: flight && createAerodataboxAdapter(flight),
    journey: journey && (await createMotisAdapter(journey)),
  };
}

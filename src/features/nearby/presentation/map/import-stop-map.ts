import type * as stopMapModule from './stop-map';

/** Loads the map's code, which on web is a bundle of its own. */
export function importStopMap(): Promise<typeof stopMapModule> {
  return import('./stop-map');
}

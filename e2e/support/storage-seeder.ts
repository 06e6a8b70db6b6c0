import type { BrowserContext } from '@playwright/test';
import type { Location } from '@rightaway/contract';

import type { SavedStop } from '@/features/saved-stops/domain/saved-stop';
import type { Settings } from '@/features/settings/domain/settings';

import { listSampleLocations } from '../../dev/sample-locations/sample-locations';

/** A sample location's id, or a saved stop's own fields. */
type SavedStopSeed =
  string | (Partial<SavedStop> & Pick<SavedStop, 'locationId'>);

const SAMPLE_LOCATIONS = listSampleLocations();

export function getSampleLocation(locationId: string): Location {
  const location = SAMPLE_LOCATIONS.find(({ id }) => id === locationId);
  if (location === undefined) {
    throw new Error(`locationId ${locationId} is not a sample location`);
  }
  return location;
}

/** Fills device storage before the first `page.goto`. */
export class StorageSeeder {
  constructor(private readonly context: BrowserContext) {}

  /** Writes only an absent key, so the app's changes survive a reload. */
  async seedCollection(name: string, value: unknown) {
    await this.context.addInitScript(
      ({ key, text }) => {
        if (location.protocol === 'http:' && !(key in localStorage)) {
          localStorage.setItem(key, text);
        }
      },
      { key: `rightaway:${name}`, text: JSON.stringify({ version: 1, value }) }
    );
  }

  async seedSavedStops(seeds: readonly SavedStopSeed[]) {
    const savedStops = seeds
      .map((seed) => (typeof seed === 'string' ? { locationId: seed } : seed))
      .map((fields, order) => ({
        id: `stop-${fields.locationId}`,
        location: fields.location ?? getSampleLocation(fields.locationId),
        order,
        createdAt: '2027-01-01T00:00:00.000Z',
        ...fields,
      }));
    await this.seedCollection('saved-stops', savedStops);
  }

  async seedSettings(settings: Settings) {
    await this.seedCollection('settings', settings);
  }
}

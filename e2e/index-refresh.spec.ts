import { DAY_MS } from '@rightaway/contract';
import { exportLocationIndex } from '@rightaway/server/locations/export-index';
import { replaceLocations } from '@rightaway/server/locations/testing/insert-locations';

import { listSampleLocations } from '../dev/sample-locations/sample-locations';
import { expect, test } from './support/fixtures';

test.use({ hasOwnDatabase: true });

/** Replaces York with a new station, Ebor Parkway. */
function importChanges(database) {
  return replaceLocations(
    database,
    listSampleLocations().map((location) =>
      location.id === 'train-YRK'
        ? { ...location, id: 'train-QEB', code: 'QEB', name: 'Ebor Parkway' }
        : location
    )
  );
}

function waitForFirstRefresh(page) {
  return page.waitForFunction(() => 'rightaway:index-refresh' in localStorage);
}

async function expectStation(page, query, expectedCode) {
  await page.getByRole('textbox').fill(query);
  await expect(page.getByText(expectedCode, { exact: true })).toBeVisible({
    timeout: 45_000,
  });
}

async function reloadWithoutRefresh(page) {
  await page.route('**/locations/*', (route) => route.abort());
  await page.reload();
}

test('the weekly delta adds a station and withdraws a saved one', async ({
  clock,
  database,
  page,
  storage,
}) => {
  await storage.seedSavedStops(['train-YRK']);
  await page.goto('/search');
  await waitForFirstRefresh(page);
  await importChanges(database);
  await clock.advanceBy(7.1 * DAY_MS);
  await expectStation(page, 'ebor', 'QEB');

  await reloadWithoutRefresh(page);
  await expectStation(page, 'ebor', 'QEB');

  // Only the index can tell the app that York has gone.
  await page.route('**/board?*', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'York' })).toBeVisible();
  await expect(page.getByText('This stop is no longer served')).toBeVisible();
});

test('a corrupt snapshot is ignored, and an intact one is kept', async ({
  database,
  page,
}) => {
  await importChanges(database);
  await database
    .updateTable('location_dataset')
    .set({ dataset_id: crypto.randomUUID() })
    .execute();
  const body = Buffer.from(await exportLocationIndex(database));
  body[body.length - 100] ^= 1;
  await page.route('**/snapshot', (route) => route.fulfill({ body }));
  const snapshotResponse = page.waitForResponse('**/snapshot');
  await page.goto('/search');
  await (await snapshotResponse).finished();
  await expectStation(page, 'york', 'YRK');

  await page.unrouteAll();
  const retryRequest = page.waitForRequest('**/snapshot');
  await page.reload();
  await retryRequest;
  await expectStation(page, 'ebor', 'QEB');

  await reloadWithoutRefresh(page);
  await expectStation(page, 'ebor', 'QEB');
});

import type { Page } from '@playwright/test';
import type { Coordinates } from '@rightaway/contract';

import { getOffset } from '../src/features/nearby/domain/map-projection';
import { expect, test } from './support/fixtures';
import { getSampleLocation } from './support/storage-seeder';

const POSITION = { lat: 51.5152, lon: -0.1419 };
const SAMPLE_TILE_DIRECTORY = 'scripts/map/testing/sample-tiles';
const SAMPLE_ROAD_POINT = { lat: 51.51, lon: -0.1485 };
const NO_STREETS_NOTE = 'Streets aren’t included for this area';
const MAP_URL_PATTERN = /stop-map|maplibre|street|\.pbf/;

test.use({
  geolocation: { latitude: POSITION.lat, longitude: POSITION.lon },
  permissions: ['geolocation'],
});

async function openMap(page: Page) {
  await page.goto('/nearby-stops');
  await page.getByRole('radio', { name: 'Map' }).click();
}

/** The 500 m ring fills the map's width but for a margin of 16 pixels. */
async function getPagePoint(page: Page, coordinates: Coordinates) {
  const { x, y, width, height } = await page.locator('canvas').boundingBox();
  const { east, north } = getOffset(POSITION, coordinates);
  const scale = (width / 2 - 16) / 500;
  return { x: x + width / 2 + east * scale, y: y + height / 2 - north * scale };
}

/** Returns the highest red value within 4 pixels of `coordinates`. */
async function readBrightness(page: Page, coordinates: Coordinates) {
  const { x, y } = await getPagePoint(page, coordinates);
  const png = await page.screenshot({
    clip: { x: x - 4, y: y - 4, width: 8, height: 8 },
  });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(8, 8).getContext('2d');
      context.drawImage(
        await createImageBitmap(new Blob([new Uint8Array(bytes)])),
        0,
        0
      );
      return Math.max(
        ...context
          .getImageData(0, 0, 8, 8)
          .data.filter((_, index) => index % 4 === 0)
      );
    },
    [...png]
  );
}

test('without tiles the map says so, and a marker opens its board', async ({
  page,
}) => {
  const stop = getSampleLocation('bus-4900OXCH');
  await openMap(page);
  await expect(page.getByText(NO_STREETS_NOTE)).toBeVisible();
  await expect
    .poll(() => readBrightness(page, stop), { timeout: 45_000 })
    .toBe(255);

  const { x, y } = await getPagePoint(page, stop);
  await page.touchscreen.tap(x, y);
  await expect(page).toHaveURL(`/stops/${stop.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.locator('canvas')).toBeVisible();
  await expect.poll(() => readBrightness(page, stop)).toBe(255);
});

test('draws streets with requests that start on opening and reveal no position', async ({
  backend,
  context,
  page,
}) => {
  await page.route(/\/street(s|-coverage)\./, (route) => {
    const fileName = route
      .request()
      .url()
      .replace(/.*\/([\w-]+)\.\w+(\.\w+)$/, '$1$2');
    return route.fulfill({ path: `${SAMPLE_TILE_DIRECTORY}/${fileName}` });
  });
  const requests = [];
  context.on('request', (request) => requests.push(request));
  const listMapUrls = () =>
    [...new Set(requests.map((request) => request.url()))]
      .filter((url) => MAP_URL_PATTERN.test(url))
      .sort();

  await page.goto('/nearby-stops');
  await expect(page.getByText('within 500 m')).toBeVisible();
  expect(listMapUrls()).toEqual([]);

  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await expect(page.getByText(NO_STREETS_NOTE)).toBeHidden();
  await expect
    .poll(() => readBrightness(page, SAMPLE_ROAD_POINT), { timeout: 45_000 })
    .toBeGreaterThan(100);
  for (const request of requests) {
    expect(new URL(request.url()).origin).toBe(backend.url);
    expect(request.headers()).not.toHaveProperty('range');
  }

  const coveredPositionUrls = listMapUrls();
  requests.length = 0;
  await context.setGeolocation({ latitude: 53.958, longitude: -1.0931 });
  await openMap(page);
  await expect(page.getByText(NO_STREETS_NOTE)).toBeVisible();
  await expect.poll(listMapUrls).toEqual(coveredPositionUrls);
});

test('without WebGL a message leads back to the list', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openMap(page);
  await expect(page.getByText('The map needs WebGL')).toBeVisible();

  await page.getByRole('button', { name: 'Show list' }).click();
  await expect(
    page.getByRole('button', { name: / m away/ }).first()
  ).toBeVisible();
});

test('a failed download of the map can be retried', async ({ page }) => {
  await page.route(/stop-map/, (route) => route.abort(), { times: 1 });
  await openMap(page);
  await expect(page.getByText('Couldn’t load the map')).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.locator('canvas')).toBeVisible();
});

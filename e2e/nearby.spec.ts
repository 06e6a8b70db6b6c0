import type { Page } from '@playwright/test';

import { getButton } from './support/board-locators';
import { expect, test } from './support/fixtures';

const OXFORD_CIRCUS = { latitude: 51.515234, longitude: -0.141876 };

const getRows = (page: Page) => page.getByRole('button', { name: / m away/ });

test.use({ geolocation: OXFORD_CIRCUS, permissions: ['geolocation'] });

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('acceptance check 8: a denied permission shows the explanation and both buttons', async ({
    page,
  }) => {
    await page.goto('/');
    await getButton(page, 'Nearby').first().click();

    await expect(page.getByText('Rightaway needs your location')).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await getButton(page, 'Search instead').click();
    await expect(page).toHaveURL('/search');
  });

  test('explains the browser’s settings, and recovers once location is allowed', async ({
    context,
    page,
  }) => {
    await page.goto('/nearby-stops');
    await getButton(page, 'Open settings').click();
    await expect(page.getByRole('dialog')).toContainText(
      'Set Location to Allow'
    );

    await context.grantPermissions(['geolocation']);
    await expect(getRows(page).first()).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('lists the stops within 500 m, nearest first, and opens a board', async ({
  page,
}) => {
  const request = page.waitForRequest(/\/nearby\?/);
  await page.goto('/nearby-stops');
  expect(new URL((await request).url()).search).toBe(
    '?lat=51.5152&lon=-0.1419&radius=500'
  );

  await expect(getRows(page).first()).toHaveText(
    /Oxford Circus.*Stop [A-Z].*\d+ m/
  );
  const distances = (
    await getRows(page)
      .getByText(/^\d+ m$/)
      .allTextContents()
  ).map((text) => parseInt(text));
  expect(distances.length).toBeGreaterThanOrEqual(8);
  expect(distances).toEqual(
    distances.toSorted((first, second) => first - second)
  );
  expect(distances.at(-1)).toBeLessThanOrEqual(500);

  await getRows(page).first().click();
  await expect(page.getByTestId('departure-row').first()).toBeVisible();
});

test('updates to an approximate position without stops, after widening once', async ({
  context,
  page,
}) => {
  await page.goto('/nearby-stops');
  await expect(getRows(page).first()).toBeVisible();
  await expect(page.getByText('Location approximate')).toBeHidden();

  const radii = [];
  page.on('request', (request) =>
    radii.push(...new URL(request.url()).searchParams.getAll('radius'))
  );
  await context.setGeolocation({
    latitude: 57.07,
    longitude: -3.67,
    accuracy: 900,
  });
  await getButton(page, 'Update my location').click();

  await expect(page.getByText('No bus stops within 1 km')).toBeVisible();
  await expect(page.getByText('Location approximate')).toBeVisible();
  expect(radii).toEqual(['500', '1000']);
});

test('finds the stops of a new position with the network off', async ({
  context,
  page,
}) => {
  const indexResponse = page.waitForResponse(/locations\.\w+\.bin/);
  await page.goto('/nearby-stops');
  await expect(getRows(page).first()).toContainText('Oxford Circus');
  await (await indexResponse).finished();

  await context.setOffline(true);
  await context.setGeolocation({ latitude: 53.958, longitude: -1.0931 });
  await getButton(page, 'Update my location').click();
  await expect(getRows(page).filter({ hasText: 'York' }).first()).toBeVisible();
});

test('the local index gives the server’s list while the server hangs', async ({
  page,
  setScenario,
}) => {
  await page.goto('/nearby-stops');
  await expect(getRows(page).nth(7)).toBeVisible();
  const expectedTexts = (await getRows(page).allTextContents()).slice(0, 8);

  await setScenario('timeout');
  await page.reload();
  await expect(getRows(page)).toContainText(expectedTexts);
});

import type { Board } from '@rightaway/contract';

import { getButton, getHeading, getRows } from './support/board-locators';
import { expect, test } from './support/fixtures';

test('a calling point filter keeps through trains, and survives a restart', async ({
  page,
  storage,
}) => {
  await storage.seedSavedStops(['train-KGX']);
  await page.goto('/');
  await getButton(page, 'Filter').click();
  await page.getByRole('textbox').fill('york');
  await getButton(page, /^York, YRK/).click();
  const chip = getButton(page, 'Remove filter: Calling at York');
  await expect(chip).toBeVisible();

  await page.reload();
  await expect(getRows(page, /to Edinburgh/).first()).toBeVisible();
  await expect(getRows(page, /to Cambridge/)).toHaveCount(0);
  await chip.click();
  await expect(getRows(page, /to Cambridge/).first()).toBeVisible();
});

test('an empty filtered board names the filter as the cause', async ({
  page,
  storage,
}) => {
  await storage.seedSavedStops([
    {
      locationId: 'bus-9991YRKA',
      filter: { kind: 'routes', routes: ['N999'] },
    },
  ]);
  await page.goto('/');
  await expect(
    getHeading(page, 'No departures match your filter')
  ).toBeVisible();
  await getButton(page, 'Show all').click();
  await expect(getRows(page).first()).toBeVisible();
});

test('a terminal chosen on an unsaved board is saved with it', async ({
  page,
}) => {
  await page.goto('/stops/air-LHR');
  await expect(getRows(page).first()).toBeVisible();
  await getButton(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Terminal 3' }).press('Space');
  await getButton(page, 'Apply').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Go to my boards').click();
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(getButton(page, 'Remove filter: Terminal 3')).toBeVisible();
  await expect(getRows(page).first()).toBeVisible();
  await expect(getRows(page).filter({ hasNotText: 'T3' })).toHaveCount(0);
});

test('an airport board finds a flight by codeshare number or destination', async ({
  page,
  request,
}) => {
  const board: Board = await (
    await request.get('/board?locationId=air-LHR&mode=air')
  ).json();
  const flight = board.departures.findLast(
    (row) => row.codeshareFlightNumbers
  )!;
  const codeshareNumber = flight.codeshareFlightNumbers![0]!;

  await page.goto('/stops/air-LHR');
  await getButton(page, 'Find a flight').click();
  await page
    .getByRole('textbox')
    .fill(codeshareNumber.replace(' ', '').toLowerCase());
  await expect(getRows(page, `flight ${flight.flightNo},`)).toContainText(
    `Also sold as ${codeshareNumber}`
  );

  await page.getByRole('textbox').fill('paris');
  await expect(getRows(page, /to Paris/).first()).toBeVisible();
  await expect(getRows(page).filter({ hasNotText: 'Paris' })).toHaveCount(0);
});

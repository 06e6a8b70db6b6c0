import { getHeading, getRows } from './support/board-locators';
import { expect, test } from './support/fixtures';

test('acceptance check 6: a train lists its calling points in order, also after a reload', async ({
  page,
  setScenario,
}) => {
  await setScenario('delayed');
  await page.goto('/stops/train-KGX');
  await getRows(page, /^08:00 to Edinburgh/).click();
  const points = page.getByTestId('timeline-row');
  await expect(points.first()).toHaveText('08:00London Kings CrossExp 08:07');
  await expect(points.last()).toContainText('Edinburgh');
  const texts = await points.allTextContents();
  expect(texts.length).toBeGreaterThan(3);
  expect(texts).toEqual(texts.toSorted());

  await page.reload();
  await expect(getHeading(page, '08:00 from London Kings Cross')).toBeVisible();
  await expect(points).toHaveText(texts);
});

test('a bus lists the next arrivals on its route', async ({ page }) => {
  await page.goto('/stops/bus-9991YRKA');
  await getRows(page, /^Route 57 /)
    .first()
    .click();
  const arrivals = page.getByRole('listitem');
  await expect(arrivals.nth(1)).toBeVisible();
  await expect(arrivals.filter({ hasNotText: /^57/ })).toHaveCount(0);
});

test('a flight shows its airline, and a status change joins its history', async ({
  page,
  clock,
  setScenario,
}) => {
  await page.goto('/stops/air-EDI');
  await getRows(page, /Scheduled/)
    .first()
    .click();
  await expect(page.getByText('Airline')).toBeVisible();
  await setScenario('cancelled');
  await clock.advanceBy(65_000);
  await expect(page.getByTestId('service-status')).toContainText('Cancelled');
  await expect(page.getByTestId('timeline-row')).toHaveText([
    /Scheduled/,
    /Cancelled/,
  ]);
});

test('a Northern Ireland train says that it has no calling points', async ({
  page,
}) => {
  await page.goto('/stops/train-ni-bangor');
  await getRows(page).first().click();
  await expect(page.getByText(/doesn’t include calling points/)).toBeVisible();
});

import type { Page } from '@playwright/test';

import { createSavedRoute } from '@/features/journeys/domain/saved-route';

import { getButton } from './support/board-locators';
import { expect, test } from './support/fixtures';
import { getSampleLocation } from './support/storage-seeder';

const RESULTS_URL =
  '/planner/results?from=train-RDG&to=train-CBG&timeType=depart';

async function openPlanner(
  page: Page,
  stationNames = { From: 'Reading', To: 'Cambridge' }
) {
  await page.goto('/planner');
  for (const [field, name] of Object.entries(stationNames)) {
    await getButton(page, `${field}, Choose a station`).tap();
    await page.getByRole('dialog').locator('input').fill(name);
    await getButton(page, new RegExp(`^${name},`)).tap();
  }
}

async function pickTime(page: Page, isoDate: string, clockTime: string) {
  await getButton(page, /^Date and time/).tap();
  await page.getByLabel('Date', { exact: true }).fill(isoDate);
  await page.getByLabel('Time', { exact: true }).fill(clockTime);
  await getButton(page, 'Done').tap();
}

/** Taps a button and returns the body of the journey request that follows. */
async function submitWith(page: Page, buttonName: string) {
  const request = page.waitForRequest('**/journeys');
  await getButton(page, buttonName).tap();
  return (await request).postDataJSON();
}

test('acceptance check 10: a saved route is listed, and tapping it shows results for now', async ({
  page,
  clock,
}) => {
  await openPlanner(page);
  await pickTime(page, '2027-01-20', '15:00');
  await getButton(page, 'Save route').tap();
  await expect(page.getByText('Route saved')).toBeVisible();
  await getButton(page, 'Save route').tap();
  await expect(page.getByText('Already saved')).toBeVisible();
  await expect(page.getByTestId('saved-route')).toHaveCount(1);

  await clock.advanceBy(125 * 60_000);
  expect(await submitWith(page, 'Reading to Cambridge')).toEqual({
    from: 'train-RDG',
    to: 'train-CBG',
    timeType: 'depart',
    time: expect.stringMatching(/^2027-01-07T10:0/),
  });
  await expect(getButton(page, /^1[0-3]:\d\d to /)).toHaveCount(5);
});

test('acceptance check 11: a route from a station to itself is refused and not saved', async ({
  page,
}) => {
  await openPlanner(page, { From: 'Reading', To: 'Reading' });
  await getButton(page, 'Save route').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'From and To must be different stations.'
  );
  await page.reload();
  await expect(page.getByText(/^Choose two stations/)).toBeVisible();
});

test.describe('saved routes', () => {
  test.beforeEach(async ({ page, storage }) => {
    await storage.seedCollection(
      'saved-routes',
      ['train-CBG', 'train-YRK'].map((toId) =>
        createSavedRoute(
          { from: getSampleLocation('train-RDG'), to: getSampleLocation(toId) },
          new Date(0)
        )
      )
    );
    await page.goto('/planner');
  });

  test('a long swipe deletes with Undo, and a short one does nothing', async ({
    page,
    touch,
  }) => {
    const rows = page.getByTestId('saved-route');
    await touch.drag(rows.last(), { x: -40 });
    await touch.swipe('left', rows.first());
    await expect(rows).toHaveText([/York/]);
    await getButton(page, 'Undo').tap();
    await expect(rows).toHaveCount(2);
    await page.reload();
    await expect(rows).toHaveText([/Cambridge/, /York/]);
  });

  test('a mouse swipe deletes without opening the route', async ({ page }) => {
    const rows = page.getByTestId('saved-route');
    await rows.first().dragTo(rows.first(), {
      sourcePosition: { x: 300, y: 30 },
      targetPosition: { x: 60, y: 30 },
      steps: 10,
    });
    await expect(rows).toHaveText([/York/]);
    await expect(page).toHaveURL('/planner');
  });

  test('buttons label and delete a route', async ({ page }) => {
    await getButton(page, 'Edit saved routes').tap();
    await getButton(page, 'Delete Reading to York').tap();
    await getButton(page, 'Edit label of Reading to Cambridge').tap();
    await expect(page.getByRole('textbox', { name: 'Label' })).toBeFocused();
    await page.keyboard.type('Work\n');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();
    await expect(getButton(page, /^Reading to/)).toHaveAccessibleName(
      'Reading to Cambridge, Work'
    );
  });
});

test.describe('results', () => {
  test('survive a reload, expand into legs and page to later journeys', async ({
    page,
  }) => {
    await openPlanner(page);
    await page.getByRole('radio', { name: 'Arrive by' }).tap();
    await pickTime(page, '2027-01-08', '12:00');
    await getButton(page, 'Plan').tap();
    await page.waitForURL(/results/);
    await page.reload();
    await expect(page.getByText('Arrive by 12:00 · Tomorrow')).toBeVisible();
    await expect(page.getByText(/^Timetabled times/)).toBeVisible();
    const options = getButton(page, /^Tomorrow, /);
    await expect(options).toHaveCount(5);

    await options.first().tap();
    await expect(page.getByRole('listitem')).toContainText([
      /Reading.*Platform/,
      /min to change/,

      /Cambridge/,
    ]);

    const lastLabel = await options.last().getAttribute('aria-label');
    await getButton(page, 'Later').tap();
    await expect(page.getByText(/^Depart at \d/)).toBeVisible();
    const nextLabel = await options.first().getAttribute('aria-label');
    expect(nextLabel!.localeCompare(lastLabel!)).toBeGreaterThan(0);
  });

  test('show an inline retry after a failure, and the empty text', async ({
    page,
    setScenario,
  }) => {
    await setScenario('server_error');
    await page.goto(RESULTS_URL);
    await expect(page.getByRole('alert')).toContainText(
      'Couldn’t plan this journey'
    );
    await setScenario('empty');
    await getButton(page, 'Retry').tap();
    await expect(
      page.getByText('No journeys found for this time')
    ).toBeVisible();
  });
});

test.describe('a device in New York at 23:58 UK time', () => {
  test.use({
    timezoneId: 'America/New_York',
    startTime: '2027-01-07T23:58:00Z',
  });

  test('at 00:01 refuses the picked 23:58 and plans "Now" for the new day', async ({
    page,
    clock,
  }) => {
    await openPlanner(page);
    await pickTime(page, '2027-01-07', '23:58');
    await expect(page.getByText('Today · UK time')).toBeVisible();
    await clock.advanceBy(3 * 60_000);
    await getButton(page, 'Plan').tap();
    await expect(page.getByRole('alert')).toContainText('That day has passed');

    await getButton(page, /^Date and time/).tap();
    await getButton(page, 'Now').tap();
    expect((await submitWith(page, 'Plan')).time).toMatch(/^2027-01-08T00:0/);
    await expect(page.getByTestId('journey-option')).toHaveCount(5);
  });

  test('explains the missing 01:30 and offers both repeated ones', async ({
    page,
  }) => {
    await openPlanner(page);
    await pickTime(page, '2027-03-28', '01:30');
    await expect(page.getByText(/01:30 becomes 02:30/)).toBeVisible();

    await pickTime(page, '2027-10-31', '01:30');
    await expect(
      page.getByRole('radio', { name: 'First 01:30' })
    ).toBeChecked();
    await page.getByRole('radio', { name: 'Second 01:30' }).tap();
    expect((await submitWith(page, 'Plan')).time).toBe(
      '2027-10-31T01:30:00.000Z'
    );
  });
});

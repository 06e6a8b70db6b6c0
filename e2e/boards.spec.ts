import { getButton, getHeading, getRows } from './support/board-locators';
import { expect, test } from './support/fixtures';

const AMBER = 'rgb(255, 176, 0)';
const OFFLINE_TEXT = 'Offline – showing 07:58 data';

test.describe('a saved station', () => {
  test.beforeEach(({ storage }) => storage.seedSavedStops(['train-KGX']));

  test('acceptance check 4: "Last updated" advances without a touch', async ({
    page,
    clock,
  }) => {
    await page.goto('/');
    await expect(page.getByText(/^Last updated 07:58/)).toBeVisible();
    await clock.advanceBy(65_000);
    await expect(page.getByText(/^Last updated (07:59|08:00)/)).toBeVisible();
  });

  test('acceptance check 5: a delayed row is amber and reads "Exp 08:07"', async ({
    page,
    setScenario,
  }) => {
    await setScenario('delayed');
    await page.goto('/');
    const row = getRows(page, /^08:00 to Edinburgh/);
    await expect(row).toContainText('Exp 08:07');
    await expect(row).toHaveCSS('background-color', AMBER);
  });

  test('a cancelled row is red and says so', async ({ page, setScenario }) => {
    await setScenario('cancelled');
    await page.goto('/');
    await expect(getRows(page, /Cancelled/).first()).toHaveCSS(
      'background-color',
      'rgb(176, 0, 32)'
    );
  });

  test('acceptance check 9: offline, a pull keeps the rows and shows the banner', async ({
    page,
    context,
    touch,
    clock,
  }) => {
    await page.goto('/');
    const row = getRows(page, /^08:00 to Edinburgh/);
    await expect(row).toBeVisible();
    await context.setOffline(true);
    await touch.pullDown();
    await expect(page.getByRole('alert')).toHaveText(OFFLINE_TEXT);
    await expect(row).toBeVisible();

    const timestamp = page.getByText(/^Last updated/);
    await expect(timestamp).toHaveCSS('color', AMBER);
    await clock.advanceBy(125_000);
    await expect(timestamp).toHaveCSS('color', 'rgb(160, 160, 160)');

    await context.setOffline(false);
    await clock.advanceBy(65_000);
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('a server failure keeps the rows and gives the cause', async ({
    page,
    setScenario,
  }) => {
    await page.goto('/');
    await expect(getRows(page).first()).toBeVisible();
    await setScenario('server_error');
    await getButton(page, 'Refresh').click();
    await expect(page.getByRole('alert')).toContainText(
      `${OFFLINE_TEXT}Rightaway is having trouble`
    );
    await expect(getRows(page).first()).toBeVisible();
  });

  test('after a restart, cached rows show while the request times out', async ({
    page,
    setScenario,
  }) => {
    await page.goto('/');
    await expect(getRows(page).first()).toBeVisible();
    await setScenario('timeout');
    await page.reload();
    await expect(getRows(page).first()).toBeVisible();
    await expect(page.getByText(OFFLINE_TEXT)).toBeVisible();
  });

  test('a failure without cached rows offers Retry', async ({
    page,
    setScenario,
  }) => {
    await setScenario('server_error');
    await page.goto('/');
    await expect(getHeading(page, 'Couldn’t load departures')).toBeVisible();
    await setScenario('empty');
    await getButton(page, 'Retry').click();
    await expect(
      getHeading(page, 'No departures in the next 2 hours')
    ).toBeVisible();
  });

  test('the disruption banner expands to the full text', async ({
    page,
    setScenario,
  }) => {
    await setScenario('delayed');
    await page.goto('/');
    const banner = page.getByTestId('disruption-banner');
    const collapsedBox = await banner.boundingBox();
    await banner.click();
    await expect(banner).toHaveAttribute('aria-expanded', 'true');
    expect((await banner.boundingBox())!.height).toBeGreaterThan(
      collapsedBox!.height
    );
  });

  test.describe('on a device in Amsterdam', () => {
    test.use({ timezoneId: 'Europe/Amsterdam' });

    test('shows UK times, and labels the clock', async ({ page }) => {
      await page.goto('/');
      await expect(page.getByTestId('clock')).toHaveText(/^07:58:\d\dUK time$/);
      await expect(page.getByText(/^Last updated 07:58/)).toBeVisible();
      await expect(getRows(page, /^08:00 to Edinburgh/)).toBeVisible();
    });
  });
});

test('a refresh that drops earlier rows keeps the scroll position', async ({
  page,
  storage,
  clock,
}) => {
  await storage.seedSavedStops(['train-CLJ']);
  await page.goto('/');
  await expect(getRows(page).first()).toBeVisible();
  await page
    .getByTestId('departure-list')
    .evaluate((list) => (list.scrollTop = 3000));
  const getCentreRowTitle = () =>
    page.evaluate(() =>
      [500, 510]
        .map(
          (y) =>
            document
              .elementFromPoint(200, y)
              ?.closest('[aria-label]')
              ?.ariaLabel?.split(',')[0]
        )
        .find(Boolean)
    );
  await expect.poll(getCentreRowTitle).toMatch(/^08:[1-3]\d to /);
  const rowTitle = await getCentreRowTitle();

  await clock.advanceBy(240_000);
  await expect(page.getByText(/^Last updated 08:0/)).toBeVisible();
  await expect.poll(getCentreRowTitle).toBe(rowTitle);
});

test('acceptance check 7: flight rows show terminal, gate and status', async ({
  page,
  storage,
}) => {
  await storage.seedSavedStops(['air-LHR']);
  await page.goto('/');
  await expect(getRows(page, /Gate closed/).first()).toHaveText(
    /^\d\d:\d\d.+ \d+ · T[2-5] · Gate closed.*\d$/
  );
});

test('the star saves a board once', async ({ page }) => {
  await page.goto('/stops/train-YRK');
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').click();
  await expect(page.getByText('Already saved')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'York')).toBeVisible();
  await expect(page.getByTestId('page-dot')).toHaveCount(1);
});

for (const path of ['/no/such/page', '/stops/train-ZZZ', '/services/tram/1']) {
  test(`the unknown link ${path} leads back to the boards`, async ({
    page,
  }) => {
    await page.goto(path);
    await expect(getHeading(page, 'This link leads nowhere')).toBeVisible();
    await getButton(page, 'Go to my boards').click();
    await expect(getHeading(page, 'No saved stops yet')).toBeVisible();
  });
}

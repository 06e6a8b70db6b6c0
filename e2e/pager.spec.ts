import { getButton, getHeading, getRows } from './support/board-locators';
import { expect, test } from './support/fixtures';

const STOP_IDS = ['train-KGX', 'bus-9991YRKA', 'train-RDG', 'train-CBG'];

test('acceptance check 1: a fresh install offers Search and Nearby', async ({
  page,
}) => {
  await page.goto('/');
  const emptyState = getHeading(page, 'No saved stops yet').locator('..');
  await expect(emptyState.getByRole('button')).toHaveText(['Search', 'Nearby']);
});

test.describe('with saved stops', () => {
  test.beforeEach(async ({ page, storage }) => {
    await storage.seedSavedStops(STOP_IDS);
    await page.goto('/');
    await expect(getRows(page).first()).toBeVisible();
  });

  test('acceptance check 3: a swipe leads from a train board to a bus board', async ({
    page,
    touch,
  }) => {
    await touch.swipe('left');
    await expect(getHeading(page, 'York Station')).toBeInViewport({ ratio: 1 });
    await expect(getRows(page, /^Route \w+ to .* minutes/).first()).toHaveText(
      /\d+ min$/
    );
    await touch.swipe('right');
    await expect(getHeading(page, 'London Kings Cross')).toBeInViewport({
      ratio: 1,
    });
  });

  test('the page stays through another screen and a restart', async ({
    page,
    touch,
  }) => {
    await touch.swipe('left');
    await getRows(page, /^Route/)
      .first()
      .click();
    await getButton(page, 'Back').click();
    await expect(getHeading(page, 'York Station')).toBeInViewport({ ratio: 1 });
    await page.reload();
    await expect(getHeading(page, 'York Station')).toBeInViewport({ ratio: 1 });
  });

  test.describe('with a mouse', () => {
    test.use({ hasTouch: false, isMobile: false });

    test('a drag, the arrow keys and the buttons change the page', async ({
      page,
    }) => {
      await page.mouse.move(300, 450);
      await page.mouse.down();
      await page.mouse.move(100, 450, { steps: 5 });
      await page.mouse.up();
      await expect(getHeading(page, 'York Station')).toBeInViewport({
        ratio: 1,
      });
      await page.keyboard.press('ArrowRight');
      await expect(getHeading(page, 'Reading')).toBeInViewport({ ratio: 1 });
      await getButton(page, 'Next stop').click();
      await expect(getHeading(page, 'Cambridge')).toBeInViewport({ ratio: 1 });
      await expect(getButton(page, 'Next stop')).toBeDisabled();
    });

    test('a wide window shows boards side by side', async ({ page }) => {
      await page.setViewportSize({ width: 1280, height: 800 });
      for (const name of ['London Kings Cross', 'York Station', 'Reading']) {
        await expect(getHeading(page, name)).toBeInViewport({ ratio: 1 });
      }
      await expect(page.getByTestId('page-dot')).toHaveCount(2);
    });
  });
});

import type { Page } from '@playwright/test';

import { listSampleLocations } from '../dev/sample-locations/sample-locations';
import { getButton } from './support/board-locators';
import { expect, test } from './support/fixtures';

const ROW_PITCH_PIXELS = 69;

function getHandle(page: Page, name: string) {
  return page.getByRole('slider', { name: `Position of ${name}`, exact: true });
}

/** The grid ignores drags until it has measured and positioned its cells. */
async function waitUntilDraggable(page: Page) {
  const cells = page.locator(
    '[style*="position: absolute"]:has(> * > [data-testid="saved-stop"])'
  );
  await expect(cells).not.toHaveCount(0);
}

/** Checks the stored order, and that the rows are drawn in it without overlap. */
async function expectOrder(page: Page, names: string[]) {
  const rows = page.getByTestId('saved-stop');
  await expect(rows).toHaveText(names.map((name) => new RegExp(`^${name}`)));
  await expect(async () => {
    const edges = await rows.evaluateAll((elements) =>
      elements.flatMap((element) => {
        const { top, bottom } = element.getBoundingClientRect();
        return [top, bottom];
      })
    );
    expect(edges).toEqual([...edges].sort((first, second) => first - second));
  }).toPass();
}

async function expectPage(
  page: Page,
  name: string,
  [pageNumber, pageCount]: number[]
) {
  const pageControl = page.getByRole('slider', { name: 'Saved stops' });
  await expect(pageControl).toHaveAttribute('aria-valuenow', `${pageNumber}`);
  await expect(pageControl).toHaveAttribute('aria-valuemax', `${pageCount}`);
  await expect(page.getByRole('heading', { name })).toBeInViewport({
    ratio: 1,
  });
}

test.describe('with three stops', () => {
  test.beforeEach(async ({ page, storage }) => {
    await storage.seedSavedStops(['train-YRK', 'train-LDS', 'train-RDG']);
    await storage.seedCollection('current-page', 'stop-train-LDS');
    await page.goto('/');
    await getButton(page, 'Edit').tap();
    await waitUntilDraggable(page);
  });

  test('acceptance check 12: deleting the middle stop leaves 2 pages in the remaining order', async ({
    page,
    touch,
  }) => {
    await getButton(page, 'Delete Leeds').tap();
    await getButton(page, 'Back').tap();
    await expectPage(page, 'York', [1, 2]);
    await touch.swipe('left');
    await expectPage(page, 'Reading', [2, 2]);
  });

  test('Undo returns a deleted stop to its position', async ({ page }) => {
    await getButton(page, 'Delete Leeds').tap();
    await expectOrder(page, ['York', 'Reading']);
    await getButton(page, 'Undo').tap();
    await expectOrder(page, ['York', 'Leeds', 'Reading']);
  });

  test('rows stay apart after a long name and a narrower window', async ({
    page,
  }) => {
    const name = 'Weekend departures from the north side';
    await getButton(page, 'Rename York').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await getButton(page, 'Save').tap();
    await expectOrder(page, [name, 'Leeds', 'Reading']);
    await page.setViewportSize({ width: 320, height: 568 });
    await expectOrder(page, [name, 'Leeds', 'Reading']);
  });

  test('a touch drag and a rename reach the pager and survive a restart', async ({
    page,
    touch,
  }) => {
    await touch.drag(getHandle(page, 'York'), { y: 2.2 * ROW_PITCH_PIXELS });
    await expectOrder(page, ['Leeds', 'Reading', 'York']);
    await getButton(page, 'Rename Leeds').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('Work');
    await getButton(page, 'Save').tap();
    await getButton(page, 'Back').tap();
    await expectPage(page, 'Work', [1, 3]);

    await page.reload();
    await expectPage(page, 'Work', [1, 3]);
    await touch.swipe('left');
    await expectPage(page, 'Reading', [2, 3]);
  });

  test('the arrow keys and the move buttons reorder, and keep the focus', async ({
    page,
  }) => {
    await getHandle(page, 'Reading').press('ArrowUp');
    await expectOrder(page, ['York', 'Reading', 'Leeds']);
    await page.keyboard.press('ArrowDown');
    await expectOrder(page, ['York', 'Leeds', 'Reading']);
    await expect(getHandle(page, 'Reading')).toBeFocused();

    await getButton(page, 'Reorder').tap();
    await getButton(page, 'Move York down').press('Enter');
    await expectOrder(page, ['Leeds', 'York', 'Reading']);
    await expect(getButton(page, 'Move York down')).toBeFocused();
  });

  test('a drag that cannot be stored is reported and reverted', async ({
    page,
    touch,
  }) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Storage is full', 'QuotaExceededError');
      };
    });
    await touch.drag(getHandle(page, 'York'), { y: 2.2 * ROW_PITCH_PIXELS });
    await expect(page.getByText(/^Couldn’t save that/)).toBeVisible();
    await expectOrder(page, ['York', 'Leeds', 'Reading']);
  });
});

test('20 stops scroll while one is dragged from first to last', async ({
  page,
  storage,
  touch,
}) => {
  const stations = listSampleLocations()
    .filter(({ mode }) => mode === 'train')
    .slice(0, 20);
  await storage.seedSavedStops(stations.map(({ id }) => id));
  await page.goto('/edit');
  await waitUntilDraggable(page);
  const draggedHandle = getHandle(page, stations[0]!.name);
  const lastHandle = getHandle(page, stations[19]!.name);

  await touch.press(draggedHandle);
  await expect(lastHandle).not.toBeInViewport();
  await touch.moveBy({ y: 680 });
  await expect(async () => {
    const [lastBox, draggedBox] = [
      await lastHandle.boundingBox(),
      await draggedHandle.boundingBox(),
    ];
    expect(draggedBox!.y - lastBox!.y).toBeGreaterThan(ROW_PITCH_PIXELS / 2);
  }).toPass();
  await touch.release();
  await expect(draggedHandle).toHaveAttribute('aria-valuetext', '20 of 20');
  await expect(draggedHandle).toBeInViewport();
});

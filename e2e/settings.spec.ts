import type { Locator } from '@playwright/test';

import { createTheme } from '@/core/theme/theme';

import { expect, test } from './support/fixtures';

const { typography } = createTheme('white', 'large');

async function expectWhiteText(
  text: Locator,
  { fontSize }: { fontSize: number }
) {
  await expect(text).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(text).toHaveCSS('font-size', `${fontSize}px`);
}

test('the theme and text size apply at once, on other screens too, and survive a restart', async ({
  page,
  context,
  storage,
}) => {
  await storage.seedSavedStops(['train-YRK']);
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).tap();
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', 'rgb(255, 176, 0)');

  await page.getByRole('radio', { name: 'White on black' }).tap();
  await page.getByRole('radio', { name: 'Large' }).tap();
  await expectWhiteText(title, typography.title);
  await page.getByRole('button', { name: 'Back' }).tap();
  await expectWhiteText(
    page.getByRole('heading', { name: 'York' }),
    typography.display
  );

  await page.close();
  const restartedPage = await context.newPage();
  await restartedPage.goto('/');
  await expectWhiteText(
    restartedPage.getByRole('heading', { name: 'York' }),
    typography.display
  );
});

test('Settings gives the privacy statement, linked credits and the version', async ({
  page,
}) => {
  await page.goto('/settings');
  await expect(
    page.getByText('No account, no ads, no tracking.')
  ).toBeVisible();
  await expect(page.getByText(/Version \d+\.\d+\.\d+$/)).toBeVisible();
  const link = page.getByRole('link', { name: '© OpenStreetMap contributors' });
  await expect(link).toHaveAttribute(
    'href',
    'https://www.openstreetmap.org/copyright'
  );
  await expect(link).toHaveAttribute('rel', 'noreferrer');
});

import { expect, test } from './support/fixtures';

test('the page is black and described before any script runs', async ({
  page,
}) => {
  await page.route('**/*.js', (route) => route.abort());

  await page.goto('/stops/train-KGX');

  await expect(page).toHaveTitle('Rightaway');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en-GB');
  await expect(page.locator('html')).toHaveCSS(
    'background-color',
    'rgb(0, 0, 0)'
  );
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute(
    'content',
    '#000000'
  );
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute(
    'content',
    /viewport-fit=cover/
  );
});

test('the control that has keyboard focus is outlined', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).waitFor();

  await page.keyboard.press('Tab');

  await expect(page.locator(':focus')).toHaveCSS(
    'outline',
    'rgb(255, 255, 255) solid 2px'
  );
});

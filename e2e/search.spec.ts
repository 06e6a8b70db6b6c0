import { getButton, getHeading } from './support/board-locators';
import { expect, test } from './support/fixtures';

function getResults(page) {
  return page.getByTestId('location-list').getByRole('button');
}

test('acceptance check 2: a searched station is saved as page 1', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Search').first().tap();
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('kings c');
  const result = page.getByRole('button', { name: 'London Kings Cross, KGX' });
  await result.tap();
  await getButton(page, 'Save').tap();

  await getButton(page, 'Back').tap();
  await expect(result).toHaveAccessibleName(/Saved$/);
  await getButton(page, 'Back').tap();
  await expect(page).toHaveURL('/');
  await expect(getHeading(page, 'London Kings Cross')).toBeVisible();
  await expect(page.getByTestId('departure-row').first()).toBeVisible();
});

test('search works with the network off and makes no request', async ({
  context,
  page,
}) => {
  const refreshResponse = page.waitForResponse('**/locations/index?*');
  await page.goto('/search');
  await refreshResponse;
  await context.setOffline(true);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  for (const [query, expectedText] of [
    ['heathrow airport', 'LHR'],
    ["king's x", 'KGX'],
    ['edinbrugh station', 'EDB'],
    ['saint albans', 'SAC'],
    ['oxford circus stop b', 'Stop B · Oxford Circus, London'],
  ]) {
    await page.getByRole('textbox').clear();
    await page.keyboard.type(query);
    await expect(getResults(page).first()).toContainText(expectedText);
  }
  await page.getByRole('radio', { name: 'Air' }).tap();
  await expect(
    page.getByText('No stations, stops or airports match')
  ).toBeVisible();
  expect(requestUrls).toEqual([]);
});

test('typing after a scroll shows the first result and keeps the focus', async ({
  page,
}) => {
  await page.goto('/search');
  await page.getByRole('textbox').fill('lon');
  await getResults(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText(/best 50 matches/)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  await page.keyboard.type('don');
  await expect(page.getByTestId('location-list')).toHaveJSProperty(
    'scrollTop',
    0
  );
  await expect(page.getByRole('textbox')).toHaveValue('london');
});

test('recent locations survive a restart until they are cleared', async ({
  page,
}) => {
  await page.goto('/search');
  await page.getByRole('textbox').fill('york');
  await getResults(page).first().tap();
  await expect(page).toHaveURL('/stops/train-YRK');

  await page.goto('/search');
  await expect(getResults(page)).toHaveText(['YorkYRK']);
  await getButton(page, 'Clear recent').tap();
  await expect(getResults(page)).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('Where are you leaving from?')).toBeVisible();
});

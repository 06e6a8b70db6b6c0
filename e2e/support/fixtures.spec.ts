import { expect, test } from './fixtures';

test('the fixtures report uncaught errors and CSP violations', async ({
  page,
  pageErrors,
}) => {
  await page.goto('/');

  await page.evaluate(() => {
    void Promise.reject(new Error('Unhandled rejection'));
    const inlineScript = document.createElement('script');
    inlineScript.textContent = '0';
    document.head.append(inlineScript);
  });

  await expect.poll(() => pageErrors.length).toBe(2);
  expect(pageErrors.splice(0).sort()).toEqual([
    expect.stringContaining('CSP script-src-elem blocked inline'),
    expect.stringContaining('Unhandled rejection'),
  ]);
});

test('the fixtures report an error that a timer callback throws', async ({
  page,
  pageErrors,
}) => {
  await page.goto('/');

  await page.evaluate(() => {
    setTimeout(() => {
      throw new Error('Timer callback');
    });
  });

  await expect.poll(() => pageErrors.length).toBe(1);
  expect(pageErrors.pop()).toContain('Timer callback');
});

import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** The rows of the visible board. Adjacent pages are hidden from role queries. */
export function getRows(page: Page, name?: string | RegExp) {
  return page
    .getByRole('button', { name })
    .and(page.getByTestId('departure-row'));
}

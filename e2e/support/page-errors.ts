import type { BrowserContext } from '@playwright/test';

/** Returns a live list of uncaught errors and CSP violations in all pages. */
export async function collectPageErrors(context: BrowserContext) {
  const pageErrors: string[] = [];
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    pageErrors.push(stack || message);
  });
  // Playwright's clock, a script without a URL, catches and logs the errors of
  // timer and animation frame callbacks.
  context.on('console', (message) => {
    if (
      message.type() === 'error' &&
      message.args().length > 0 &&
      message.location().url === ''
    ) {
      pageErrors.push(message.text());
    }
  });
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) => {
      throw new Error(
        `CSP ${event.effectiveDirective} blocked ${event.blockedURI} at ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`
      );
    });
  });
  return pageErrors;
}

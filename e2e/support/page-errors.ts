import type { BrowserContext } from '@playwright/test';

/** Returns a live list of uncaught errors and CSP violations in all pages. */
export async function collectPageErrors(context: BrowserContext) {
  const pageErrors: string[] = [];
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    pageErrors.push(stack || message);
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

/**
 * Opens every screen in each of its states. With SCREENSHOT_DIRECTORY set, it
 * covers both themes and text sizes, and saves a picture at each viewport.
 */
import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listLayoutFaults } from './support/layout-faults';
import { listPrivacyFaults } from './support/privacy-faults';
import { SCREEN_STATES } from './support/screen-states';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 1280, height: 800 },
];

const SETTINGS = (
  [
    { theme: 'amber', textSize: 'large' },
    { theme: 'amber', textSize: 'normal' },
    { theme: 'white', textSize: 'large' },
    { theme: 'white', textSize: 'normal' },
  ] as const
).slice(0, SCREENSHOT_DIRECTORY ? undefined : 1);

// axe measures contrast, so it must not meet a fade halfway.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  for (const settings of SETTINGS) {
    const variant = `${settings.theme}-${settings.textSize}`;

    test(`${name} (${variant}) is accessible, fits every viewport and keeps data private`, async ({
      page,
      context,
      backend,
      storage,
      setScenario,
    }) => {
      const privacyFaults: string[] = [];
      context.on('request', (request) =>
        privacyFaults.push(...listPrivacyFaults(request, backend.url))
      );
      await storage.seedSettings(settings);
      await storage.seedSavedStops(state.savedStops ?? []);
      await setScenario(state.scenario ?? 'normal');
      if (state.position) {
        const [latitude, longitude] = state.position;
        await context.grantPermissions(['geolocation']);
        await context.setGeolocation({ latitude, longitude });
      }
      await page.goto(state.path);
      await state.prepare?.(page, setScenario);
      const stateText = page
        .getByText(state.expectedText)
        .filter({ visible: true })
        .first();
      await expect(stateText).toBeVisible();

      await expect
        .poll(
          async () => (await new AxeBuilder({ page }).analyze()).violations,
          { timeout: 45_000 }
        )
        .toEqual([]);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        // A list measures its rows in the frames after a resize.
        await page.waitForTimeout(250);
        // A loading state ends with its request's timeout.
        if (state.scenario !== 'timeout') await expect(stateText).toBeVisible();
        await expect
          .poll(
            () => page.evaluate(listLayoutFaults),
            `layout at width ${viewport.width}`
          )
          .toEqual([]);
        if (SCREENSHOT_DIRECTORY) {
          await page.screenshot({
            path: `${SCREENSHOT_DIRECTORY}/${viewport.width}-${variant}-${name}.png`,
          });
        }
      }
      expect(privacyFaults).toEqual([]);
      expect(await context.cookies()).toEqual([]);
    });
  }
}

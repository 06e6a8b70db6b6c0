import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { readSetting } from './read-setting';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's options for the Chromium at `CHROMIUM_PATH` or on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const configuredPath = readSetting('CHROMIUM_PATH');
  const commands = configuredPath ? [configuredPath] : COMMAND_NAMES;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find((commandPath) => commandPath !== null);
  if (executablePath === undefined) {
    throw new Error(
      `Chromium not found (tried ${commands.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`
    );
  }
  return { executablePath };
}

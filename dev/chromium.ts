import type { LaunchOptions } from '@playwright/test';
import { readEnvironmentFile } from '@rightaway/server/commands/run-command';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's options for the Chromium at `CHROMIUM_PATH` or on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const configuredPath =
    process.env.CHROMIUM_PATH || readEnvironmentFile().CHROMIUM_PATH;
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

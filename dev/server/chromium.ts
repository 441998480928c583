import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`Chromium not found: put one of ${COMMAND_NAMES.join(', ')} on PATH, or set CHROMIUM_PATH`);
  }

  // Phones do not hint fonts, and hinting changes the width of text.
  return { executablePath, args: ['--font-render-hinting=none'] };
}

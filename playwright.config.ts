import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/server/chromium';
import { PREVIEW_URL } from './dev/server/ports';

export default defineConfig({
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'bundle', testDir: 'test/browser', testMatch: 'buildBundle.setup.ts', timeout: 480_000 },
    {
      name: 'benchmarks',
      testDir: 'benchmarks',
      testMatch: '*.browser.ts',
      dependencies: ['bundle'],
      timeout: 900_000,
    },
    { name: 'e2e', testDir: 'test/e2e', dependencies: ['bundle'] },
    { name: 'screenshots', testDir: 'test/screenshots', dependencies: ['bundle'], use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: 'npm run dev', url: `${PREVIEW_URL}/status`, reuseExistingServer: true, timeout: 120_000 },
});

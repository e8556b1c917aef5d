import { defineConfig } from '@playwright/test';

import { CONSOLE_BUILD_DIRECTORY } from './dev/stack/paths';
import { findChromium } from './e2e/support/chromium';
import { TEST_TIME_ZONE } from './testing/server';

const BUILD_TIMEOUT_MS = 900_000;
const CAPTURE_TIMEOUT_MS = 300_000;

const withConsole = { serverSettings: { CONSOLE_DIR: CONSOLE_BUILD_DIRECTORY } };

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './testing/server/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    locale: 'en-US',
    timezoneId: TEST_TIME_ZONE,
    viewport: { width: 1440, height: 900 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'build-preview', testMatch: 'setup/preview.setup.js', timeout: BUILD_TIMEOUT_MS },
    { name: 'build-console', testMatch: 'setup/console.setup.js', timeout: BUILD_TIMEOUT_MS },
    { name: 'phone', testMatch: 'phone/*.spec.js', dependencies: ['build-preview'] },
    {
      name: 'console',
      testMatch: 'console/*.spec.js',
      dependencies: ['build-preview', 'build-console'],
      use: withConsole,
    },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.capture.js',
      dependencies: ['build-preview', 'build-console'],
      timeout: CAPTURE_TIMEOUT_MS,
      use: withConsole,
    },
    {
      name: 'timing',
      testMatch: 'timing/*.timing.js',
      dependencies: ['build-preview', 'build-console'],
      timeout: CAPTURE_TIMEOUT_MS,
      use: withConsole,
    },
  ],
});

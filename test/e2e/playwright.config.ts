import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous limits: they end a hang, and never measure speed.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 360, height: 760 },
    screenshot: 'only-on-failure',
  },
});

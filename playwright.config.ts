import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = 8099;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: 'bench/measureScreens.ts' },
    { name: 'screenshots', testMatch: 'screenshots/capture.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT} --no-dev --minify`,
    port: PORT,
    env: { CI: 'true', BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    timeout: 180_000,
  },
});

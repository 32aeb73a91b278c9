import { defineConfig } from '@playwright/test';

import { PHONE } from './test/support/chromium';

export default defineConfig({
  testDir: 'test',
  outputDir: '.build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 30_000 },
  projects: [
    { name: 'browser', testMatch: 'test/{journeys,browser}/*.{test,spec}.ts' },
    { name: 'release', testDir: 'test/release' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});

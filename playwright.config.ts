import { defineConfig } from '@playwright/test';

import { PHONE } from './test/support/chromium';

export default defineConfig({
  outputDir: '.build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 15_000 },
  projects: ['browser', 'release', 'screenshots'].map((name) => ({
    name,
    testDir: `test/${name}`,
  })),
});

// The driver under Playwright. Jest picks index.native.ts instead, so each
// journey runs unchanged in Chromium and under both phone presets.
import { expect, test as base } from '@playwright/test';

import { startStandIn } from '../../dev/agency';
import { DEMO_BUILD, serveBuild } from '../../dev/builds';
import { launchOptionsFor } from '../support/chromium';
import { drive } from './browser';

export { expect };

const served = (start) => [
  async ({ browserName }, provide) => {
    const server = await start();
    await provide(server);
    await server.close();
  },
  { scope: 'worker' },
];

export const test = base.extend({
  agency: served(startStandIn),
  site: served(() => serveBuild(DEMO_BUILD.folder)),
  launchOptions: [
    ({ agency }, provide) => provide(launchOptionsFor(agency.port)),
    { scope: 'worker' },
  ],
  async app({ page, context, site, agency }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    agency.reset();
    await provide(drive({ page, context, site, agency }));
    expect(errors).toEqual([]);
  },
});

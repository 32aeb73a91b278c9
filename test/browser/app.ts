import { expect, test as base } from '@playwright/test';

import { startStandIn } from '../../dev/agency';
import { DEMO_BUILD, serveBuild } from '../../dev/builds';
import { launchOptionsFor, seedStorage } from '../support/chromium';
import { storedAs } from '../support/samples';

export { expect };

function driver({ page, context, site, agency }) {
  let pending = 0;
  let skipped = 0;
  page.on('request', (request) => (pending += request.resourceType() === 'fetch'));
  for (const end of ['requestfinished', 'requestfailed']) {
    page.on(end, (request) => (pending -= request.resourceType() === 'fetch'));
  }
  const button = (name) => page.getByRole('button', { name, exact: true });

  async function touch(points, { holdMs = 0 } = {}) {
    const session = await context.newCDPSession(page);
    const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await send('touchStart', [points[0]]);
    await page.waitForTimeout(holdMs);
    for (const point of points.slice(1)) await send('touchMove', [point]);
    await page.waitForTimeout(points.length > 1 ? holdMs : 0);
    await send('touchEnd', []);
  }

  async function middleOf(locator) {
    await locator.hover({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  return {
    button,
    tap: (name) => button(name).tap(),
    tab: (name) => page.getByTestId(`tab-${name}`).tap(),
    segment: (name) => page.getByRole('tab', { name, exact: true }).first().tap(),
    text: (words) => page.getByText(words).filter({ visible: true }).first(),
    card: (id) => page.getByTestId(`card-${id}`),
    rows: (id) => page.getByTestId(`card-${id}`).getByRole('listitem'),

    /** `at` is the rider's position; without one, location is denied. */
    async open(path = '/', { at, clock, ...stored } = {}) {
      await context.grantPermissions(at ? ['geolocation'] : []);
      if (at) await context.setGeolocation(at);
      if (clock) {
        await page.clock.install();
        agency.setClock(() => Date.now() + skipped);
      }
      await seedStorage(page, storedAs(stored));
      await page.goto(site.url + path);
    },

    /** Lets time pass in steps, so that it does not outrun real replies. */
    async pass(seconds, step = 5) {
      for (let passed = 0; passed < seconds; passed += step) {
        skipped += step * 1000;
        await page.clock.runFor(step * 1000);
        await expect.poll(() => pending, { intervals: [20] }).toBe(0);
      }
    },

    /** Waits for the lazily loaded drag handles. */
    sortable: () => page.locator('[data-testid=card-list] [style*="touch-action"]').first().waitFor(),

    longPress: async (locator) => touch([await middleOf(locator)], { holdMs: 800 }),

    async drag(from, dx, dy, { holdMs = 300, steps = 20 } = {}) {
      const { x, y } = 'x' in from ? from : await middleOf(from);
      const path = Array.from({ length: steps + 1 }, (_, i) => ({ x: x + (dx * i) / steps, y: y + (dy * i) / steps }));
      await touch(path, { holdMs });
    },

    setVisible: (isVisible) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, isVisible ? 'visible' : 'hidden'),

    async doubleText() {
  const session = await context.newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
},

breakMap: () => page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null)),
  };
}

const served = (start) => [
  async ({}, provide) => {
    const server = await start();
    await provide(server);
    await server.close();
  },
  { scope: 'worker' },
];

export const test = base.extend({
  agency: served(startStandIn),
  site: served(() => serveBuild(DEMO_BUILD.folder)),
  launchOptions: [({ agency }, provide) => provide(launchOptionsFor(agency.port)), { scope: 'worker' }],
  async app({ page, context, site, agency }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    agency.reset();
    await provide(driver({ page, context, site, agency }));
    expect(errors).toEqual([]);
  },
});

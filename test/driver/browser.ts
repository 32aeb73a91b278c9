import { expect } from '@playwright/test';

import { seedStorage } from '../support/chromium';
import { storedAs } from '../support/samples';
import { fingersOn } from './fingers';

/** The app counts two taps within 400 ms as one. */
const BETWEEN_TAPS_MS = 450;

export function drive({ page, context, site, agency }) {
  const { longPress, drag } = fingersOn(page);
  const pending = new Set();
  let skipped;
  page.on(
    'request',
    (request) => request.resourceType() === 'fetch' && pending.add(request)
  );
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));

  const shown = (locator) => locator.filter({ visible: true });
  const control = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).first();
  const text = (words) => shown(page.getByText(words)).first();
  const each = (locator, name) =>
    shown(locator).evaluateAll(
      (nodes, key) => nodes.map((node) => node.getAttribute(key)),
      name
    );

  async function press(locator) {
    await locator.tap();
    await page.waitForTimeout(BETWEEN_TAPS_MS);
  }

  /** Drag handles come with a script that is fetched after the first frame. */
  async function awaitHandles() {
    await page
      .locator('[data-testid=card-list] [style*="touch-action"]')
      .first()
      .waitFor({ state: 'attached' });
    await page.waitForTimeout(800);
  }

  return {
    awaitHandles,
    control,
    text,
    drag,
    eventually: (check) =>
      expect(check).toPass({ timeout: 15_000, intervals: [100] }),
    tap: (name, role) => press(control(name, role)),
    tapId: (id) => press(shown(page.getByTestId(id))),
    tab: (name) => press(page.getByTestId(`tab-${name}`)),
    segment: (name) => press(control(name, 'tab')),
    choose: (option) =>
      press(shown(page.getByText(option, { exact: true })).last()),
    type: (label, typed) =>
      shown(page.getByLabel(label, { exact: true })).fill(typed),
    sees: (words) => expect(text(words)).toBeVisible(),
    lacks: (words) => expect(text(words)).toBeHidden(),
    seesButton: (name) => expect(control(name)).toBeVisible(),
    ids: (pattern) => each(page.getByTestId(pattern), 'data-testid'),
    labels: (id) => each(page.getByTestId(id), 'aria-label'),
    rows: (card) =>
      each(
        (card ? page.getByTestId(`card-${card}`) : page).getByRole('listitem'),
        'aria-label'
      ),
    fontOf: (words) =>
      shown(page.getByText(words, { exact: true })).evaluate(
        (node) => getComputedStyle(node).fontFamily
      ),

    /** `at` is the rider's position; without one, location is denied. */
    async open(path = '/', { at, clock, ...stored } = {}) {
      await context.grantPermissions(at ? ['geolocation'] : []);
      if (at) await context.setGeolocation(at);
      if (clock) {
        skipped = 0;
        await page.clock.install();
        agency.setClock(() => Date.now() + skipped);
      }
      await seedStorage(page, storedAs(stored));
      await page.goto(site.url + path);
    },
    relaunch: (path = '/') => page.goto(site.url + path),

    /** Real time, unless opened with `clock`: then in steps that replies keep up with. */
    async pass(seconds, step = 5) {
      if (skipped === undefined) return page.waitForTimeout(seconds * 1000);
      for (let passed = 0; passed < seconds; passed += step) {
        skipped += step * 1000;
        await page.clock.runFor(step * 1000);
        await expect.poll(() => pending.size, { intervals: [20] }).toBe(0);
      }
    },

    async hold(words) {
      await page.waitForLoadState('networkidle');
      await longPress(text(words));
    },
    async moveDown(name) {
      await awaitHandles();
      const { height } = await page
        .getByTestId(/^card-[A-Z\d]/)
        .nth(1)
        .boundingBox();
      await drag(control(`Reorder ${name}`), 0, height + 20);
      await page.waitForTimeout(800);
    },

    setOnline: (isOnline) => context.setOffline(!isOnline),
    setVisible: (isVisible) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', {
            value,
            configurable: true,
          });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isVisible ? 'visible' : 'hidden'
      ),
    async doubleText() {
      const session = await context.newCDPSession(page);
      await session.send('Page.enable');
      await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    },
    breakMap: () =>
      page.addInitScript(
        () => (HTMLCanvasElement.prototype.getContext = () => null)
      ),
  };
}

import { expect, test } from '../driver';
import { callsTo, WHITE_HOUSE, wire } from '../support/samples';

const areaCalls = (agency) =>
  callsTo(agency, 'busStops').filter(({ query }) => query.Lat).length;

test('with the map failed, its list still adds a stop', async ({ app }) => {
  await app.breakMap();
  await app.open('/maps?layer=stops');
  await app.sees('The map could not be loaded');
  await app.tapId('stop-1001141');
  await app.tab('bus');
  expect(await app.ids(/^card-\d/)).toEqual(['card-1001141']);
});

test('two stops 15 m apart can each be tapped', async ({
  app,
  agency,
  page,
}) => {
  agency.script('busStops', wire.stopsNorthOf(WHITE_HOUSE, 100, 115));
  await app.open('/maps?layer=stops');
  for (const id of ['2000100', '2000115']) {
    await app.tapId(`pin-${id}`);
    await expect(page.getByTestId('callout')).toContainText(`Stop ${id}`);
    await app.tap('Close');
  }
});

test('ten quick pans cost two calls at most, and going back costs none', async ({
  app,
  agency,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/maps?layer=stops', { at: WHITE_HOUSE });
  const pin = await page.getByTestId('pin-1001141').elementHandle();
  const pan = (dy) =>
    app.drag({ x: 20, y: 300 }, 0, dy, { holdMs: 0, steps: 2 });

  await pan(30);
  await app.pass(1);
  expect(await pin.evaluate((node) => node.isConnected)).toBe(true);

  for (let count = 0; count < 10; count += 1) await pan(150);
  await expect.poll(() => areaCalls(agency)).toBeGreaterThan(0);
  await app.pass(2);
  const spent = areaCalls(agency);
  expect(spent).toBeLessThanOrEqual(2);

  for (let count = 0; count < 10; count += 1) await pan(-150);
  await app.pass(2);
  expect(areaCalls(agency)).toBe(spent);
});

test.describe('the sheet', () => {
  const GRABBER = 'Expand or collapse the list';
  const title = (app) => app.text('67 stops here');
  const titleTop = (app) =>
    expect.poll(async () => (await title(app).boundingBox()).y);

  test.beforeEach(async ({ app }) => {
    await app.open('/maps?layer=stops');
    await app.seesButton(GRABBER);
    await expect(title(app)).toBeInViewport();
    await titleTop(app).toBeGreaterThan(500);
  });

  test('opens by a drag on its title', async ({ app }) => {
    await app.drag(title(app), 0, -300);
    await titleTop(app).toBeLessThan(400);
  });

  test('opens by a tap, and closes by a drag with its list scrolled', async ({
    app,
    page,
  }) => {
    const list = page.getByTestId('place-list');
    await app.tap(GRABBER);
    await titleTop(app).toBeLessThan(100);
    await app.pass(2);
    await app.drag({ x: 200, y: 600 }, 0, -300);
    await expect
      .poll(() => list.evaluate((node) => node.scrollTop))
      .toBeGreaterThan(100);
    await app.drag(title(app), 0, 560);
    await titleTop(app).toBeGreaterThan(500);
  });

  test('opens for the keyboard, with its title before its rows', async ({
    app,
    page,
  }) => {
    await app.control(GRABBER).focus();
    await page.keyboard.press('Tab');
    await expect(app.control('Search all stops')).toBeFocused();
    await titleTop(app).toBeLessThan(100);
    await page.keyboard.press('Tab');
    await expect(page.getByTestId(/^stop-\d/).first()).toBeFocused();
  });
});

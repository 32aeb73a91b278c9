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

test('the sheet opens by a drag, and for the keyboard', async ({
  app,
  page,
}) => {
  const titleTop = async () =>
    (await app.text('67 stops here').boundingBox()).y;
  await app.open('/maps?layer=stops');
  await app.seesButton('Expand or collapse the list');
  await app.drag(app.text('67 stops here'), 0, -300);
  await expect.poll(titleTop).toBeLessThan(400);
  await app.pass(2);
  await app.control('Search all stops').focus();
  await page.keyboard.press('Tab');
  await expect.poll(titleTop).toBeLessThan(100);
});

import { expect, test } from '../driver';
import { LIVE, TWENTY_STATIONS, WHITE_HOUSE } from '../support/samples';

test('a card held at the foot of the screen scrolls the list', async ({
  app,
}) => {
  await app.open('/', { stations: TWENTY_STATIONS.slice(0, 8) });
  await app.sees(LIVE);
  await app.awaitHandles();
  await app.drag(app.control('Reorder Metro Center'), 0, 680, { holdMs: 4000 });
  await expect
    .poll(async () => (await app.ids(/^card-[A-Z]/)).indexOf('card-A01'))
    .toBeGreaterThan(3);
});

test('the keyboard reorders and removes a card', async ({ app, page }) => {
  await app.open('/', { stations: ['A01', 'A03'] });
  await app.awaitHandles();
  await app.control('Reorder Dupont Circle').press('ArrowUp');
  await expect
    .poll(() => app.ids(/^card-[A-Z]/))
    .toEqual(['card-A03', 'card-A01']);
  await page.keyboard.press('Delete');
  await app.choose('Remove');
  await expect.poll(() => app.ids(/^card-[A-Z]/)).toEqual(['card-A01']);
});

test('a refresh leaves the focus where it is', async ({ app, page }) => {
  await app.open('/', { stations: ['A03'], clock: true });
  await app.sees(LIVE);
  await app.control('Dupont Circle').focus();
  await app.pass(95);
  await expect(app.control('Dupont Circle')).toBeFocused();
  await expect(
    page.locator('[aria-live], [role=alert], [role=status]')
  ).toHaveCount(0);
});

test('a double click saves once and opens once', async ({ app, page }) => {
  await app.open('/bus', { at: WHITE_HOUSE });
  await app.control('Find nearby stops').dblclick();
  await page.getByTestId('stop-1001141').dblclick();
  await app.tap('Back');
  expect(await app.ids(/^card-\d/)).toEqual(['card-1001141']);
});

test('the second tap of a double tap does not land on the next screen', async ({
  app,
  page,
}) => {
  await app.open('/');
  const { x, y } = await app.control('Add Station').boundingBox();
  await page.touchscreen.tap(x + 90, y + 20);
  await page.touchscreen.tap(x + 90, y + 20);
  await app.pass(1);
  await app.sees('98 stations');
});

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../driver';
import { SCENES } from './scenes';

/** Runs in the page. Text that is cut off, off the screen or on other text. */
function layoutFaults() {
  const faults = [];
  const lines = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const layerOf = (node) =>
    node === document.body ||
    /auto|scroll|absolute/.test(
      ['overflowY', 'position'].map((key) => getComputedStyle(node)[key])
    )
      ? node
      : layerOf(node.parentElement);

  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    const box = parentElement.closest('div, h1, h2');
    if (!data.trim() || !box?.checkVisibility({ visibilityProperty: true }))
      continue;
    if (getComputedStyle(box).textOverflow === 'ellipsis') continue;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const { left, right } = box.getBoundingClientRect();
    const around = box.parentElement.getBoundingClientRect();
    if (
      box.scrollWidth > box.clientWidth + 1 ||
      right > Math.min(innerWidth, around.right) + 1 ||
      left < Math.max(0, around.left) - 1
    ) {
      faults.push(`"${data}" is cut off`);
    }
    for (const rect of range.getClientRects())
      lines.push({ data, rect, box, layer: layerOf(box) });
  }

  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(0, index)) {
      const shared = (from, to) =>
        Math.min(a.rect[to], b.rect[to]) - Math.max(a.rect[from], b.rect[from]);
      const overlaps =
        shared('left', 'right') > 2 &&
        shared('top', 'bottom') > Math.min(a.rect.height, b.rect.height) / 3;
      if (overlaps && a.layer === b.layer && a.box !== b.box)
        faults.push(`"${a.data}" overlaps "${b.data}"`);
    }
  }
  return faults;
}

for (const [name, reach] of Object.entries(SCENES)) {
  test(`${name} passes axe in light and dark, and fits 320 px`, async ({
    app,
    page,
    agency,
  }) => {
    await reach({ app, page, agency });
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const grave = violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact)
      );
      expect(
        grave.map(
          ({ id, nodes: [first] }) =>
            `${colorScheme} ${id}: ${first.failureSummary} ${first.html}`
        )
      ).toEqual([]);
    }
    await page.setViewportSize({ width: 320, height: 568 });
    await expect
      .poll(() => page.evaluate(layoutFaults), { timeout: 5000 })
      .toEqual([]);
  });

  test(`${name} fits 320 px at 200% text`, async ({ app, page, agency }) => {
    await page.setViewportSize({ width: 320, height: 844 });
    await app.doubleText();
    await reach({ app, page, agency });
    await page.evaluate(() => document.fonts.ready);
    await expect
      .poll(() => page.evaluate(layoutFaults), { timeout: 5000 })
      .toEqual([]);
  });
}

test('the layout check sees clipped and overlapping text', async ({ page }) => {
  await page.setContent(
    '<div style="width:9px">Wide</div><div style="margin-top:-1em">Over</div>'
  );
  expect(await page.evaluate(layoutFaults)).toEqual([
    '"Wide" is cut off',
    '"Over" overlaps "Wide"',
  ]);
});

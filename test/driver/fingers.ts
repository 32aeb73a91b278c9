/** Real touch events, which Playwright has only for a tap. */
export function fingersOn(page) {
  async function touch(points, holdMs) {
    const session = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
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
    longPress: async (locator) => touch([await middleOf(locator)], 800),
    async drag(from, dx, dy, { holdMs = 300, steps = 20 } = {}) {
      const { x, y } = 'x' in from ? from : await middleOf(from);
      const path = Array.from({ length: steps + 1 }, (_, i) => ({
        x: x + (dx * i) / steps,
        y: y + (dy * i) / steps,
      }));
      await touch(path, holdMs);
    },
  };
}

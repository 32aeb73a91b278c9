import { SCENES } from '../browser/scenes';
import { expect, test } from '../driver';

const SET_UPS = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 568 } },
  large: { viewport: { width: 320, height: 844 } },
  desktop: {
    viewport: { width: 1280, height: 800 },
    isMobile: false,
    deviceScaleFactor: 1,
  },
};

for (const [setUp, options] of Object.entries(SET_UPS)) {
  test.describe(setUp, () => {
    test.use({ deviceScaleFactor: 2, ...options });
    for (const [name, reach] of Object.entries(SCENES)) {
      test(name, async ({ app, page, agency }) => {
        test.skip(
          setUp === 'desktop' && name === 'map-sheet',
          'It has a side panel.'
        );
        if (setUp === 'large') await app.doubleText();
        await reach({ app, page, agency });
        await page.waitForTimeout(600);
        await page.screenshot({
          path: `.build/screenshots/${setUp}/${name}.png`,
        });
        await expect(page.getByText('Something went wrong')).toBeHidden();
      });
    }
  });
}

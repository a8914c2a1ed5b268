import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { en } from '../src/i18n/en';
import { hi } from '../src/i18n/hi';
import { mr } from '../src/i18n/mr';
import { drawInPhoneFonts } from './support/fonts';
import { layoutFaults, scaleText } from './support/layout';
import { tourOf } from './support/tour';

const PARTS = Object.keys(tourOf());

async function expectFits(page, stop) {
  await page.evaluate(() => document.fonts.ready);
  for (const scale of [2, 1]) {
    await page.evaluate(scaleText, scale);
    expect.soft(await page.evaluate(layoutFaults), `${stop}, text × ${scale}`).toEqual([]);
  }
}

async function expectNothingSerious(page, stop) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    // The themes differ only in colour.
    if (colorScheme === 'dark') axe.withRules('color-contrast');
    const serious = (await axe.analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(serious, `${stop}, ${colorScheme}`).toEqual([]);
  }
}

test.use({ viewport: { width: 320, height: 640 } });
test.beforeEach(({ page }) => drawInPhoneFonts(page));

for (const part of PARTS) {
  test(`${part}: axe finds nothing serious in either theme, and everything fits`, ({ page }) =>
    tourOf(page, en, async (stop) => {
      await expectNothingSerious(page, stop);
      await expectFits(page, stop);
    })[part]());
}

for (const [language, catalogue] of Object.entries({ hi, mr })) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: `${language}-IN` });
    for (const part of PARTS) {
      test(`${part}: everything fits`, ({ page }) =>
        tourOf(page, catalogue, (stop) => expectFits(page, stop))[part]());
    }
  });
}

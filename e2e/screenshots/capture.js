// Saves every scene as screenshots/<scene>/<view>.<variant>.png. `npm run screenshots -- --grep board` chooses scenes.
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../dev/scripts/environment');
const { test } = require('./fixtures');
const { waitUntilIdle } = require('./idle');
const { SCENES } = require('./scenes');

const PHONE = { viewport: { width: 390, height: 844 }, colorScheme: 'light', locale: 'en-US' };
const THEME_VARIANTS = { light: PHONE, dark: { ...PHONE, colorScheme: 'dark' } };
const ALL_VARIANTS = {
  ...THEME_VARIANTS,
  tablet: { ...PHONE, viewport: { width: 820, height: 1180 } },
  small: { ...PHONE, viewport: { width: 320, height: 568 } },
  // The longer language is captured at the narrowest width, where it is the first to clip.
  spanish: { ...PHONE, viewport: { width: 320, height: 844 }, locale: 'es-US' },
};

for (const scene of SCENES) {
  test(scene.name, async ({ visitScenes }) => {
    await visitScenes([scene], async (page, view) => {
      for (const [variantName, variant] of Object.entries(view.isLoaded ? ALL_VARIANTS : THEME_VARIANTS)) {
        await applyVariant(page, variant);
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, 'screenshots', `${view.name}.${variantName}.png`),
        });
      }
      await applyVariant(page, PHONE);
    });
  });
}

async function applyVariant(page, { viewport, colorScheme, locale }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(setBrowserLocale, locale);
  await waitUntilIdle(page);
}

/** Runs in the page. Playwright sets a locale only on a new context. */
function setBrowserLocale(locale) {
  if (navigator.languages[0] !== locale) {
    Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }
}

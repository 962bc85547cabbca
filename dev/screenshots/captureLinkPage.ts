import { expect } from '../../test/e2e/support/fixtures';

const SMALL_PHONE = { width: 320, height: 568 };
export const PAGE_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'german-small': { locale: 'de-DE', viewport: SMALL_PHONE },
  'large-text': { locale: 'de-DE', viewport: SMALL_PHONE, fontSize: '200%' },
};

/** Writes each variant of a server-rendered page, and checks that none scrolls sideways. */
export async function captureLinkPage(openApp, url, name, variants = PAGE_VARIANTS) {
  for (const [variantName, { fontSize = '100%', ...options }] of Object.entries(variants)) {
    const page = await openApp(null, { path: url, ...options });
    await page.evaluate(async (size) => {
      document.documentElement.style.fontSize = size;
      await document.fonts.ready;
    }, fontSize);
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png`, fullPage: true });
    expect.soft(await page.evaluate(() => document.body.scrollWidth - innerWidth), name).toBe(0);
    await page.close();
  }
}

const PHONE = { width: 390, height: 844 };
const MAX_CAPTURE_COUNT = 6;

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'german-small': { language: 'de', viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 } },
  'large-text': { fontScale: 2 },
};

/** Imitates the phone's font scale, which a browser lacks, on all text except art and the paper. */
function applyFontScale(fontScale) {
  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;
  const rules = [...document.querySelectorAll('[dir=auto], input, textarea')].flatMap(
    (element, index) => {
      if (element.closest('[aria-hidden=true], [role=tablist], [data-testid^=paper-]')) return [];
      const { fontSize, lineHeight } = getComputedStyle(element);
      // Headings cap their scale with `maxFontSizeMultiplier`.
      const scale = element.matches('[role=heading]') ? Math.min(fontScale, 1.4) : fontScale;
      element.dataset.scaled = String(index);
      return `[data-scaled="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`;
    },
  );
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style id="font-scale">${rules.join('\n')}</style>`,
  );
}

function waitForFrame(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function applyVariant(
  page,
  { colorScheme = 'light', language = 'en', viewport = PHONE, fontScale = 1 },
) {
  await page.emulateMedia({ colorScheme });
  // The app can miss the colour scheme's change event if it renders before the next frame.
  await waitForFrame(page);
  await page.setViewportSize(viewport);
  await page.evaluate((code) => window.changeLanguage(code), language);
  await waitForFrame(page);
  await page.evaluate(applyFontScale, fontScale);
}

/** Captures until two consecutive images are equal, so that layout and photos have settled. */
async function saveStableScreenshot(page, path) {
  let previous = await page.screenshot();
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const current = await page.screenshot({ path });
    if (current.equals(previous)) return;
    previous = current;
  }
}

/**
 * Writes the current screen to `screenshots/<name>.<variant>.png`. `VARIANTS=light,dark` limits the variants.
 * `centeredLocator` is scrolled into view in each variant, so it must match in both languages.
 */
export async function captureScreen(page, name, centeredLocator?) {
  for (const variantName of process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS)) {
    await applyVariant(page, VARIANTS[variantName]);
    await centeredLocator?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await saveStableScreenshot(page, `screenshots/${name}.${variantName}.png`);
  }
  await applyVariant(page, VARIANTS.light);
}

import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import { BoundedCache } from '../BoundedCache';

extend([a11yPlugin, mixPlugin]);

const WHITE = '#FFFFFF';
const INK = '#1C1A17';
const BADGE_YELLOW = '#FFD83D';
/** WCAG AA for small text. */
const MIN_TEXT_CONTRAST = 4.5;
/** Below these, a band or a box disappears into the page. */
const MIN_BAND_CONTRAST = 1.25;
const MIN_TINT_CONTRAST = 1.12;
/** A colour this light keeps its band and gets dark text. Any other is darkened for white text. */
const MIN_INK_CONTRAST = 6;
const TINT_RATIO = 0.1;
const SCOREBOARD_SHADE_RATIO = 0.6;
const LIGHTNESS_STEP = 0.01;
const MAX_CACHED_COLOR_COUNT = 100;

/** Every palette needs them, and most papers have their style's colour. */
const bandColorCache = new BoundedCache<string, ReturnType<typeof createBandColors>>(
  MAX_CACHED_COLOR_COUNT,
);

function getContrast(first: string, second: string): number {
  return colord(first).contrast(second);
}

/** Returns `color` with the least change of lightness that gives `minContrast` on `background`. */
function adjustContrast(color: string, background: string, minContrast: number): string {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  for (let change = 0; Math.abs(change) < 1; change += step) {
    const adjusted = colord(color).lighten(change).toHex().toUpperCase();
    if (getContrast(adjusted, background) >= minContrast) return adjusted;
  }
  return step > 0 ? WHITE : INK;
}

/** Returns the colours of text and boxes for a circle's own `color` on a page of `background`. */
export function getAccentColors(color: string, background: string) {
  const mixedColor = colord(background).mix(color, TINT_RATIO).toHex();
  const tint = adjustContrast(mixedColor, background, MIN_TINT_CONTRAST);
  const accent = adjustContrast(color, background, MIN_TEXT_CONTRAST);
  return { tint, accent: adjustContrast(accent, tint, MIN_TEXT_CONTRAST) };
}

function createBandColors(color: string, background: string) {
  const visibleColor = adjustContrast(color, background, MIN_BAND_CONTRAST);
  if (getContrast(visibleColor, INK) >= MIN_INK_CONTRAST) {
    return {
      band: visibleColor,
      scoreboard: visibleColor,
      onBand: INK,
      badge: INK,
      onBadge: WHITE,
    };
  }
  const band = adjustContrast(visibleColor, WHITE, MIN_TEXT_CONTRAST);
  const shade = colord(band).mix('#000000', SCOREBOARD_SHADE_RATIO).toHex();
  const scoreboard = colord(background).isDark() ? band : shade;
  return { band, scoreboard, onBand: WHITE, badge: BADGE_YELLOW, onBadge: INK };
}

/** Returns the colours of filled bands, and of what stands on them, on a page of `background`. */
export function getBandColors(color: string, background: string) {
  return bandColorCache.getValue(`${color} ${background}`, () =>
    createBandColors(color, background),
  );
}

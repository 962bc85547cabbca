import { createTypicalIssue } from '../../../test/support/createFullIssue';
import { createLayoutContext } from './LayoutContext';
import { listTextSizePercents } from './listTextSizePercents';

const SMALL_PHONE = { width: 320, height: 440 };

describe('listTextSizePercents', () => {
  it('offers 80 to 200 percent while the text can grow', () => {
    const percents = listTextSizePercents({ width: 390, height: 650 }, 'classic', 1);
    expect([percents[0], percents.at(-1)]).toEqual([80, 200]);
  });

  it.each([
    ['largePrint', 1],
    ['classic', 2],
  ])('gives each step its own body size in %s at fontScale %d', (style, fontScale) => {
    const bodySizes = listTextSizePercents(SMALL_PHONE, style, fontScale).map((percent) => {
      const textScale = (fontScale * percent) / 100;
      const geometry = { medium: 'screen', ...SMALL_PHONE, textScale, pixelRatio: 2 };
      return createLayoutContext(createTypicalIssue(), { geometry, style }).bodySize;
    });
    expect(bodySizes).toEqual([...new Set(bodySizes)]);
  });

  it('offers one step when fontScale alone exceeds the limit', () => {
    expect(listTextSizePercents(SMALL_PHONE, 'largePrint', 3)).toEqual([80]);
  });
});

import { createFullIssue, createPhoto, LEAD_STORY } from '../../../test/support/createFullIssue';
import { layoutClippingImage } from './layoutClippingImage';

const CONTENT = createFullIssue();
const LONG_STORY = {
  ...LEAD_STORY,
  body: 'We walked along the coast.\n\n'.repeat(100),
  photos: ['a', 'b', 'c', 'd', 'e', 'f'].map((key) => createPhoto(key, 1200, 1600)),
};

describe('layoutClippingImage', () => {
  it.each([1, 2, 2.625, 3])('is 1800 pixels wide at pixelRatio %d', (pixelRatio) => {
    const page = layoutClippingImage(CONTENT, LEAD_STORY, { pixelRatio });

    expect(page.width * pixelRatio).toBeCloseTo(1800);
  });

  it.each([LEAD_STORY, LONG_STORY])('has only whole-pixel font sizes', (story) => {
    const { elements } = layoutClippingImage(CONTENT, story, { pixelRatio: 2.625 });

    const sizes = elements.flatMap(({ fontSize }) => (fontSize ? fontSize * 2.625 : []));
    expect(sizes).toEqual(sizes.map((size) => expect.closeTo(Math.round(size))));
  });

  it('limits a long story to about 16 megapixels', () => {
    const { width, height } = layoutClippingImage(CONTENT, LONG_STORY, { pixelRatio: 1 });

    expect(Math.round((width * height) / 1e6)).toBe(16);
  });
});

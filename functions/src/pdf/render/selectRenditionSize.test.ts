import { selectRenditionSize } from './selectRenditionSize';

describe('selectRenditionSize', () => {
  it.each([
    [1600, 1200, 187, 1, 520],
    [1600, 1200, 188, 1, 1040],
    [1600, 1200, 180, 0.9, 1040],
    [1200, 1600, 170, 1, 1040],
    [1600, 1200, 400, 1, 1600],
    [1600, 1200, 700, 1, 1600],
    [500, 375, 520, 1, 520],
  ])(
    'for %ix%i pixels at %i points with crop width %d returns %i',
    (width, height, printWidth, cropWidth, expectedSize) => {
      const element = { photo: { width, height }, width: printWidth, crop: { width: cropWidth } };

      expect(selectRenditionSize(element)).toBe(expectedSize);
    },
  );
});

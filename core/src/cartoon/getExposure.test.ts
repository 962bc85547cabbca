import { getExposure } from './getExposure';

/** Each run is `[pixelCount, red, green, blue]`. */
function createPixels(...runs) {
  return runs.flatMap(([pixelCount, ...color]) =>
    Array(pixelCount)
      .fill([...color, 255])
      .flat(),
  );
}

it('leaves a well-lit portrait with dark skin unchanged', () => {
  const pixels = createPixels([60, 80, 50, 35], [5, 0, 0, 0], [35, 250, 250, 250]);
  expect(getExposure(pixels)).toEqual({ blackPoint: 0, gain: 1, gamma: 1 });
});

it('scales the highlights of an underexposed photo to white', () => {
  expect(getExposure(createPixels([50, 0, 0, 0], [50, 61, 61, 61])).gain).toBeCloseTo(4, 1);
});

it('lifts the shadows of a night scene with a lamp', () => {
  expect(getExposure(createPixels([95, 20, 20, 30], [5, 255, 255, 255])).gamma).toBe(0.55);
});

it('limits the correction of a black photo', () => {
  expect(getExposure(createPixels([100, 0, 0, 0]))).toEqual({
    blackPoint: 0,
    gain: 5,
    gamma: 0.55,
  });
});

import { clamp } from 'es-toolkit/math/clamp';

const WHITE_PERCENTILE = 0.99;
const BLACK_PERCENTILE = 0.01;
const MAX_BLACK_POINT = 0.1;
/** A higher gain mostly amplifies sensor noise. */
const MAX_GAIN = 5;
const TARGET_WHITE = 0.96;
const TARGET_MIDTONE = 0.4;
const MIN_GAMMA = 0.55;

export interface Exposure {
  blackPoint: number;
  gain: number;
  gamma: number;
}

/**
 * Returns the correction for RGBA `pixels`. The gain follows the highlights and not the mean: an
 * underexposed photo has no highlights, but a well-lit photo of dark skin does, and keeps its tone.
 */
export function getExposure(pixels: ArrayLike<number>): Exposure {
  const values: number[] = [];
  const minimums: number[] = [];
  for (let index = 0; index < pixels.length; index += 4) {
    const channels = [0, 1, 2].map((offset) => (pixels[index + offset] ?? 0) / 255);
    values.push(Math.max(...channels));
    minimums.push(Math.min(...channels));
  }
  values.sort((first, second) => first - second);
  minimums.sort((first, second) => first - second);

  const whitePoint = getPercentile(values, WHITE_PERCENTILE);
  const blackPoint = Math.min(
    MAX_BLACK_POINT * whitePoint,
    getPercentile(minimums, BLACK_PERCENTILE) / 2,
  );
  const gain = clamp(TARGET_WHITE / (whitePoint - blackPoint), 1, MAX_GAIN);
  // A night scene with a lamp has highlights, so gamma lifts it when three quarters of it stay dark.
  const midtone = clamp((getPercentile(values, 0.75) - blackPoint) * gain, 0.01, TARGET_MIDTONE);
  const gamma = Math.max(MIN_GAMMA, Math.log(TARGET_MIDTONE) / Math.log(midtone));
  return { blackPoint, gain, gamma };
}

function getPercentile(sortedValues: number[], fraction: number): number {
  return sortedValues[Math.floor((sortedValues.length - 1) * fraction)] ?? 0;
}

import { range } from 'es-toolkit/math/range';

import type { PaperStyleId } from '../primitives';
import { getMaxTextScale, type ScreenSize } from './LayoutContext';

export const TEXT_SIZE_PERCENTS = { min: 80, max: 200, step: 10 };
/** Text that grows by less than this does not look larger. */
const MIN_GROWTH_RATIO = 1.02;

/**
 * Returns the text-size settings that differ on a page of `size`, in ascending order. The text
 * stops growing at a limit, which the system's `fontScale` uses up as well.
 */
export function listTextSizePercents(
  size: ScreenSize,
  style: PaperStyleId,
  fontScale: number,
): number[] {
  const { min, max, step } = TEXT_SIZE_PERCENTS;
  const limit = (100 * getMaxTextScale(size, style)) / fontScale;
  return range(min, max + step, step).filter(
    (percent) => percent === min || (percent - step) * MIN_GROWTH_RATIO <= limit,
  );
}

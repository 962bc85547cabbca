import type { HeightRange } from '../arithmetic';
import type { Article } from '../articles/Article';
import { getPhotoGap } from '../figures/listArrangements';
import type { LayoutContext } from '../LayoutContext';
import type { Module } from '../modules/Module';
import type { LayoutItem } from './LayoutItem';

export interface Placement {
  item: LayoutItem;
  module: Module;
}

/** Modules of one span, one above the other. */
export interface Stack extends HeightRange {
  span: number;
  placements: Placement[];
  cost: number;
}

/** Stacks side by side across the page. A page is a column of bands. The first stack has the main item. */
export interface Band extends HeightRange {
  stacks: Stack[];
  cost: number;
}

/** An item that a band may include, and the cost of placing it ahead of its queue position. */
export interface Candidate {
  item: LayoutItem;
  cost: number;
  /** The unplaced items that must print before this one. */
  predecessors: LayoutItem[];
}

export function getMainPlacement(band: Band | undefined): Placement | undefined {
  return band?.stacks[0]?.placements[0];
}

export function listPlacements(bands: Band[]): Placement[] {
  return bands.flatMap(({ stacks }) => stacks.flatMap(({ placements }) => placements));
}

/** Whether any article in `bands` has `tone`. */
export function hasTone(bands: Band[], tone: Article['tone']): boolean {
  return bands.some(({ stacks }) =>
    stacks.some(({ placements }) => placements.some(({ item }) => item.article?.tone === tone)),
  );
}

/** Returns those of `bands` that a reader sees together with the band after them. */
export function listNearbyBands({ isWide }: LayoutContext, bands: Band[]): Band[] {
  return isWide ? bands.slice(-1) : bands;
}

export function isHeadingBand(band: Band): boolean {
  return getMainPlacement(band)?.item.kind === 'heading';
}

/** Returns the gap above `item`'s band if it is fixed, as under a heading. Other gaps can grow. */
export function getFixedGap(
  context: LayoutContext,
  previous: Band,
  item: LayoutItem | undefined,
): number | null {
  if (isHeadingBand(previous)) return 0.6 * context.moduleGap;
  if (!item?.isAttached) return null;
  const [module] = item.getModules(context.columnCount);
  const startsWithText = (module?.template.upperRows.length ?? 0) > 0;
  return startsWithText ? 0.5 * context.moduleGap : getPhotoGap(context.frame.width);
}

/** Returns a band of one module across the page. */
export function createSingleBand(item: LayoutItem, module: Module): Band {
  const { minHeight, maxHeight, cost, template } = module;
  const stack = { span: template.span, placements: [{ item, module }], minHeight, maxHeight, cost };
  return { stacks: [stack], minHeight, maxHeight, cost };
}

import { sumBy } from 'es-toolkit/math/sumBy';

import { getStretchedHeight, getStretchRatio } from '../arithmetic';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { drawModule } from '../modules/drawModule';
import type { Rect } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import {
  getFixedGap,
  getMainPlacement,
  isHeadingBand,
  type Band,
  type Placement,
  type Stack,
} from './Band';

/** Called before each module is drawn, with its top edge. */
export type PlacementListener = (placement: Placement, y: number) => void;

/** The most slack that one gap between bands absorbs, in `moduleGap`s. The remainder stays below. */
const MAX_EXTRA_BAND_GAP_RATIO = 0.7;
/** A taller blank under a stack is reported, so that a filler can take it. */
const MIN_HOLE_HEIGHT_EM = 10;

/** Whether the article ends in a frame or a rule, which separates it from the one below. */
function hasBottomEdge(placement: Placement | undefined): boolean {
  return ['notice', 'table'].includes(placement?.item.article?.variant ?? '');
}

function isBox(placement: Placement | undefined): boolean {
  return placement?.item.article?.variant === 'box';
}

/** Whether the article's own box, frame or rule separates it from the one above. */
function hasTopEdge(placement: Placement | undefined): boolean {
  return ['box', 'briefs', 'notice', 'table'].includes(placement?.item.article?.variant ?? '');
}

/** Slack that remains after the figures have stretched is added to the boxes, or else to the gaps. Returns the blank area that is still left. */
function drawStack(
  context: LayoutContext,
  builder: PageBuilder,
  { placements }: Stack,
  rect: Rect,
  onPlacement: PlacementListener,
): Rect {
  const { moduleGap } = context;
  const modules = placements.map((placement) => placement.module);
  const gapCount = placements.length - 1;
  const getGap = (index: number) =>
    isBox(placements[index]) && isBox(placements[index + 1]) ? 0.6 * moduleGap : moduleGap;
  const gapsHeight = sumBy(modules.slice(0, -1), (_module, index) => getGap(index));
  const ratio = getStretchRatio(modules, rect.height - gapsHeight);
  const slack =
    rect.height - gapsHeight - sumBy(modules, (module) => getStretchedHeight(module, ratio));
  const boxCount = placements.filter(isBox).length;
  const extraGap = boxCount > 0 || gapCount < 1 ? 0 : Math.min(moduleGap, slack / gapCount);
  let y = rect.y;
  placements.forEach((placement, index) => {
    const { item, module } = placement;
    const takesSlack = isBox(placement) || (gapCount === 0 && item.article?.variant === 'quote');
    const height =
      getStretchedHeight(module, ratio) + (takesSlack ? slack / Math.max(1, boxCount) : 0);
    onPlacement(placement, y);
    drawModule(context, builder, item.article, module, { ...rect, y, height });
    const gap = getGap(index) + extraGap;
    const isSeparated =
      isBox(placement) || hasBottomEdge(placement) || hasTopEdge(placements[index + 1]);
    if (index < gapCount && !isSeparated) {
      builder.addRect(rect.x, y + height + gap / 2, rect.width, HAIRLINE, 'rule');
    }
    y += height + gap;
  });
  return { ...rect, y, height: rect.y + rect.height - y };
}

function drawBand(
  context: LayoutContext,
  builder: PageBuilder,
  stacks: Stack[],
  { y, height }: { y: number; height: number },
  onPlacement: PlacementListener,
): Rect[] {
  let x = context.frame.x;
  return stacks.flatMap((stack, index) => {
    const width = getSpanWidth(context, stack.span);
    const adjacentPlacements = [...stack.placements, ...(stacks[index - 1]?.placements ?? [])];
    if (index > 0 && stack.placements.length > 0 && !adjacentPlacements.some(isBox)) {
      builder.addRect(x - (context.gutter + HAIRLINE) / 2, y, HAIRLINE, height, 'rule');
    }
    const hole = drawStack(context, builder, stack, { x, y, width, height }, onPlacement);
    x += width + context.gutter;
    return hole.height >= MIN_HOLE_HEIGHT_EM * context.bodySize ? [hole] : [];
  });
}

/** In print, the wider of two stacks alternates sides by `parity`. A lead, a continuation and an article that must come first stay left. */
function orderStacks(context: LayoutContext, { stacks }: Band, parity: number): Stack[] {
  const [main, side] = stacks;
  if (!main || !side?.placements.length || stacks.length > 2 || context.isScreen) return stacks;
  if (main.placements[0]?.item.kind !== 'article') return stacks;
  const keepsOrder = main.placements.some(({ item }) =>
    side.placements.some((other) => other.item.keepsOrderWith(item)),
  );
  if (keepsOrder) return stacks;
  const isWideFirst = main.span > side.span;
  return isWideFirst === (parity % 2 === 0) ? stacks : [side, main];
}

function drawBandRule(context: LayoutContext, builder: PageBuilder, y: number, next: Band): void {
  const { frame, style } = context;
  const isBeforeHeading = isHeadingBand(next);
  const isBeforeBoxes = next.stacks.every((stack) => hasTopEdge(stack.placements[0]));
  const isBeforeLabel =
    isBeforeHeading && getMainPlacement(next)?.item.section.placement === 'labelled';
  if (isBeforeBoxes || isBeforeLabel || (isBeforeHeading && style.sectionHeadingStyle !== 'rules'))
    return;
  const isAccented =
    style.sectionHeadingStyle === 'band' || style.sectionHeadingStyle === 'ornament';
  const thickness = isBeforeHeading || style.sectionHeadingStyle === 'band' ? 2 : 0.75;
  const color = isAccented ? 'accent' : 'text';
  builder.addRect(frame.x, y - thickness / 2, frame.width, thickness, color);
}

/** Draws `bands` from `top`, stretched towards `height`, and returns their bottom edge and the blanks in them. */
export function drawBands(
  context: LayoutContext,
  builder: PageBuilder,
  bands: Band[],
  { top, height }: { top: number; height: number },
  onPlacement: PlacementListener,
): { bottom: number; holes: Rect[] } {
  const { moduleGap } = context;
  const fixedGaps = bands.map((band, index) => {
    const previous = bands[index - 1];
    return previous ? getFixedGap(context, previous, getMainPlacement(band)?.item) : 0;
  });
  const flexibleGapCount = fixedGaps.filter((fixedGap) => fixedGap === null).length;
  const bandsHeight = height - sumBy(fixedGaps, (fixedGap) => fixedGap ?? moduleGap);
  const ratio = getStretchRatio(bands, bandsHeight);
  const slack = bandsHeight - sumBy(bands, (band) => getStretchedHeight(band, ratio));
  const gap =
    moduleGap +
    Math.min(MAX_EXTRA_BAND_GAP_RATIO * moduleGap, slack / Math.max(1, flexibleGapCount));
  const holes: Rect[] = [];
  let y = top;
  bands.forEach((band, index) => {
    const fixedGap = fixedGaps[index] ?? null;
    const isAfterEdge = bands[index - 1]?.stacks.every(({ placements }) =>
      hasBottomEdge(placements.at(-1)),
    );
    if (fixedGap === null && !isAfterEdge) {
      drawBandRule(context, builder, y + gap * (isHeadingBand(band) ? 1 : 0.5), band);
    }
    y += fixedGap ?? gap;
    const bandHeight = getStretchedHeight(band, ratio);
    const stacks = orderStacks(context, band, builder.page.number + index + 1);
    holes.push(...drawBand(context, builder, stacks, { y, height: bandHeight }, onPlacement));
    y += bandHeight;
  });
  return { bottom: y, holes };
}

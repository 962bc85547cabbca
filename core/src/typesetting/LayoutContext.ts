import { clamp } from 'es-toolkit/math/clamp';

import type { IssueContent } from '../issue/IssueContent';
import { getPaperText, type PaperText } from '../paperText/getPaperText';
import type { Language, PaperStyleId } from '../primitives';
import type { LayoutOptions, PrintGeometry, ScreenGeometry } from './LayoutOptions';
import type { Rect } from './Page';
import { PAPER_STYLES, type PaperStyle } from './paperStyles';

interface PageMetrics {
  pageWidth: number;
  pageHeight: number;
  /** The area inside the margins, including the masthead or the page header. */
  frame: Rect;
  columnCount: number;
  gutter: number;
  /** The body text's size, and the unit of all other sizes. */
  bodySize: number;
  /** The base size of page headers, footers, datelines and the index. It ignores `textScale`. */
  headerFooterFontSize: number;
  /** Font sizes are multiples of this. */
  fontSizeStep: number;
}

/** Everything that is constant during one layout. */
export interface LayoutContext extends PageMetrics {
  style: PaperStyle;
  text: PaperText;
  language: Language;
  isScreen: boolean;
  /** The page has three columns: regular print, or a tablet. */
  isWide: boolean;
  isLargePrint: boolean;
  hasExpiredPhotos: boolean;
  /** The vertical space between two modules, with a rule in its middle. */
  moduleGap: number;
}

export const PAPER_SIZES = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};
export const PRINT_FONT_SIZE_STEP = 0.25;

const MIN_TABLET_WIDTH = 600;
const SCREEN_GUTTER_EM = 1.5;
/** About 32 characters. Narrower columns cannot be justified evenly. */
const MIN_COLUMN_EM = 15;
/** The body text's size on a screen at `textScale` 1. */
export const SCREEN_BODY_SIZES = { regular: 15, largePrint: 24 };
/** `bodySize` is capped so that the frame is at least this many em wide and high. */
const MIN_PAGE_WIDTH_EM = 6.5;
const MIN_PAGE_HEIGHT_EM = 12;

function getPrintMetrics(geometry: PrintGeometry, style: PaperStyle, isLargePrint: boolean) {
  const { width, height } = PAPER_SIZES[geometry.paperSize];
  const margin = style.hasFrame ? 39 : 36;
  const bottomMargin = margin + 14;
  const frameHeight = height - margin - bottomMargin;
  return {
    pageWidth: width,
    pageHeight: height,
    frame: { x: margin, y: margin, width: width - 2 * margin, height: frameHeight },
    columnCount: isLargePrint ? 1 : 3,
    gutter: style.hasFrame ? 14 : Math.min(18, 16 * style.spacingScale),
    bodySize: isLargePrint ? 18 : 10.5,
    headerFooterFontSize: isLargePrint ? 14 : 7.5,
    fontSizeStep: PRINT_FONT_SIZE_STEP,
  };
}

export type ScreenSize = Pick<ScreenGeometry, 'width' | 'height'>;

function getScreenFrame({ width, height }: ScreenSize, style: PaperStyle): Rect {
  const x = (width >= MIN_TABLET_WIDTH ? 32 : 16) + (style.hasFrame ? 2 : 0);
  const y = style.hasFrame ? 16 : 8;
  return { x, y, width: width - 2 * x, height: height - 2 * y };
}

function getMaxBodySize(frame: Rect): number {
  return Math.min(frame.width / MIN_PAGE_WIDTH_EM, frame.height / MIN_PAGE_HEIGHT_EM);
}

/** Returns the `textScale` above which the text on a page of `size` grows no further. */
export function getMaxTextScale(size: ScreenSize, styleId: PaperStyleId): number {
  const baseSize = SCREEN_BODY_SIZES[styleId === 'largePrint' ? 'largePrint' : 'regular'];
  return getMaxBodySize(getScreenFrame(size, PAPER_STYLES[styleId])) / baseSize;
}

function getScreenMetrics(geometry: ScreenGeometry, style: PaperStyle, isLargePrint: boolean) {
  const { width, height, textScale, pixelRatio } = geometry;
  const isTablet = width >= MIN_TABLET_WIDTH;
  const frame = getScreenFrame(geometry, style);
  const baseSize = SCREEN_BODY_SIZES[isLargePrint ? 'largePrint' : 'regular'];
  const bodySize = Math.min(baseSize * textScale, getMaxBodySize(frame));
  const gutter = SCREEN_GUTTER_EM * bodySize;
  const columnCount = Math.floor((frame.width + gutter) / (MIN_COLUMN_EM * bodySize + gutter));
  return {
    pageWidth: width,
    pageHeight: height,
    frame,
    columnCount: isLargePrint ? 1 : clamp(columnCount, 1, 3),
    gutter,
    bodySize,
    headerFooterFontSize: Math.min(isLargePrint ? 16 : isTablet ? 11 : 10, frame.height / 30),
    fontSizeStep: 1 / pixelRatio,
  };
}

export function createLayoutContext(content: IssueContent, options: LayoutOptions): LayoutContext {
  const { geometry, style: styleId = content.style, hasExpiredPhotos = false } = options;
  const style = PAPER_STYLES[styleId];
  const isLargePrint = styleId === 'largePrint';
  const metrics: PageMetrics =
    geometry.medium === 'print'
      ? getPrintMetrics(geometry, style, isLargePrint)
      : getScreenMetrics(geometry, style, isLargePrint);
  if (!(metrics.bodySize > 0)) {
    throw new RangeError(`geometry must give a positive bodySize, got ${JSON.stringify(geometry)}`);
  }
  return {
    ...metrics,
    style,
    text: getPaperText(content.language, content.intervalWeekCount),
    language: content.language,
    isScreen: geometry.medium === 'screen',
    isWide: metrics.columnCount === 3,
    isLargePrint,
    hasExpiredPhotos,
    moduleGap: 1.6 * metrics.bodySize * style.spacingScale,
  };
}

/** Returns the width of `span` columns when `width` is divided into `columnCount`. */
export function getSpanWidth(
  { frame, gutter, columnCount: pageColumnCount }: LayoutContext,
  span: number,
  width = frame.width,
  columnCount = pageColumnCount,
): number {
  return ((width + gutter) * span) / columnCount - gutter;
}

/** Returns an area as a percentage of the page's frame: the unit of all layout costs. */
export function getAreaPercent({ frame }: LayoutContext, width: number, height: number): number {
  return (100 * width * height) / (frame.width * frame.height);
}

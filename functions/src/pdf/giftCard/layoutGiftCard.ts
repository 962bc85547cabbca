import { createQrCodePath } from '@inkfold/core/createQrCodePath';
import type { GiftInvite } from '@inkfold/core/contracts/specialEditions';
import type { Circle } from '@inkfold/core/documents/circle';
import { formatInviteCode } from '@inkfold/core/invites/inviteCode';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import type { PaperSize } from '@inkfold/core/primitives';
import { punctuateLines } from '@inkfold/core/text/punctuateLines';
import type { FontId } from '@inkfold/core/typesetting/fonts';
import { PAPER_SIZES } from '@inkfold/core/typesetting/LayoutContext';
import type {
  NativeTextElement,
  Page,
  PageElement,
  PathElement,
} from '@inkfold/core/typesetting/Page';
import { PAPER_STYLES, type ColorRole } from '@inkfold/core/typesetting/paperStyles';
import { getDirection } from '@inkfold/core/typesetting/text/scripts';
import { sum } from 'es-toolkit';

import { wrapNativeText } from '../text/wrapNativeText';
import { GIFT_CARD_TEXT } from './giftCardText';

export type GiftCardCircle = Pick<
  Circle,
  'name' | 'language' | 'honoree' | 'dedication' | 'editionDate'
>;

/** A5, in points. Every position below is relative to the card's top left corner. */
const WIDTH = 420;
const HEIGHT = 595;
const CENTER = WIDTH / 2;
const TEXT_WIDTH = 310;
/** A dedication takes some of the code's height. */
const QR_CODE = { bottom: 424, size: 112, compactSize: 88, margin: 14 };
const DEDICATION = { y: 216, height: 100, maxFontSize: 13, fontSizeStep: 0.5, maxLineCount: 12 };
const LINE_HEIGHT_FACTOR = 1.3;
const { fonts } = PAPER_STYLES.celebration;

/** Returns the code as one path, `size` points wide. The caller leaves a blank margin around it. */
function createQrCodeElement(text: string, x: number, y: number, size: number): PathElement {
  const { data, moduleCount } = createQrCodePath(text);
  return {
    kind: 'path',
    x,
    y,
    width: size,
    height: size,
    data,
    scale: size / moduleCount,
    fill: 'text',
    stroke: null,
    strokeWidth: 0,
  };
}

function createText(
  text: string,
  [y, lineCount]: [y: number, lineCount: number],
  [fontId, fontSize]: [FontId, number],
  color: ColorRole,
): NativeTextElement {
  const lineHeight = fontSize * LINE_HEIGHT_FACTOR;
  return {
    kind: 'nativeText',
    text: text.replace(/\s+/g, ' '),
    x: CENTER - TEXT_WIDTH / 2,
    y,
    width: TEXT_WIDTH,
    height: lineCount * lineHeight,
    fontId,
    fontSize,
    lineHeight,
    color,
    spans: [],
    language: 'other',
    direction: getDirection(text),
    align: 'center',
  };
}

/** Keeps one blank line between stanzas. More lines than fit legibly are joined by slashes. */
function splitDedication(dedication: string): string[] {
  const lines = dedication
    .split('\n')
    .filter((line, index, all) => line !== '' || all[index - 1] !== '');
  return lines.length > DEDICATION.maxLineCount ? [lines.filter(Boolean).join(' / ')] : lines;
}

/** Sets each line of `dedication` on its own, at the largest size at which they all fit. */
function createDedication(dedication: string): PageElement[] {
  const lines = splitDedication(dedication);
  for (let fontSize = DEDICATION.maxFontSize; ; fontSize -= DEDICATION.fontSizeStep) {
    const createLine = (line: string, y: number, rowCount: number) =>
      createText(line, [y, rowCount], [fonts.italic, fontSize], 'text');
    const rowCounts = lines.map((line) =>
      Math.max(1, wrapNativeText(createLine(line, 0, Infinity)).lines.length),
    );
    const lineHeight = fontSize * LINE_HEIGHT_FACTOR;
    const spareHeight = DEDICATION.height - sum(rowCounts) * lineHeight;
    if (spareHeight < 0) continue;
    return rowCounts.map((rowCount, index) => {
      const y = DEDICATION.y + spareHeight / 2 + sum(rowCounts.slice(0, index)) * lineHeight;
      return createLine(lines[index] ?? '', y, rowCount);
    });
  }
}

function createPath(data: string, paint: Partial<PathElement>): PathElement {
  const bounds = { x: 0, y: 0, width: WIDTH, height: HEIGHT, scale: 1 };
  return { kind: 'path', ...bounds, data, fill: null, stroke: null, strokeWidth: 0, ...paint };
}

function getFramePath(inset: number): string {
  return `M${inset} ${inset}H${WIDTH - inset}V${HEIGHT - inset}H${inset}Z`;
}

function getDiamondPath(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
}

/** Returns `getPath` for each corner; `signX` and `signY` point from the corner into the card. */
function getCornerPaths(
  inset: number,
  getPath: (x: number, y: number, signX: number, signY: number) => string,
): string {
  return [
    getPath(inset, inset, 1, 1),
    getPath(WIDTH - inset, inset, -1, 1),
    getPath(inset, HEIGHT - inset, 1, -1),
    getPath(WIDTH - inset, HEIGHT - inset, -1, -1),
  ].join('');
}

/** Two laurel sprigs that point away from a diamond in the card's centre line. */
function createLaurel(y: number): PathElement[] {
  const leaves = [-1, 1].flatMap((sign) =>
    [14, 26, 38, 50, 62].flatMap((offset) =>
      [-1, 1].map((side) => {
        const [dx, dy] = [sign * (14 - offset / 16), side * (8 - offset / 16)];
        return `M${CENTER + sign * offset} ${y}q${dx * 0.2} ${dy} ${dx} ${dy}q${-dx * 0.2} ${-dy} ${-dx} ${-dy}z`;
      }),
    ),
  );
  const stems = `M${CENTER - 82} ${y}h72M${CENTER + 10} ${y}h72`;
  return [
    createPath(stems, { stroke: 'accent', strokeWidth: 0.6 }),
    createPath(leaves.join('') + getDiamondPath(CENTER, y, 4), { fill: 'accent' }),
  ];
}

function createFrame(): PathElement[] {
  const cropMarks = getCornerPaths(
    0,
    (x, y, signX, signY) =>
      `M${x - 6 * signX} ${y}h${-16 * signX}M${x} ${y - 6 * signY}v${-16 * signY}`,
  );
  return [
    createPath(cropMarks, { stroke: 'muted', strokeWidth: 0.4 }),
    createPath(getFramePath(0), { fill: 'tint' }),
    createPath(getFramePath(18), { stroke: 'accent', strokeWidth: 1.6 }),
    createPath(getFramePath(23), { stroke: 'accent', strokeWidth: 0.5 }),
    createPath(
      getCornerPaths(33, (x, y) => getDiamondPath(x, y, 3.5)),
      { fill: 'accent' },
    ),
  ];
}

function createQrCode(link: string, size: number): PageElement[] {
  const { bottom, margin } = QR_CODE;
  const y = bottom - size;
  const [x, panelSize] = [CENTER - size / 2, size + 2 * margin];
  const panel = `M${x - margin} ${y - margin}h${panelSize}v${panelSize}h${-panelSize}z`;
  return [
    createPath(panel, { fill: 'background', stroke: 'accent', strokeWidth: 0.5 }),
    createQrCodeElement(link, x, y, size),
  ];
}

function moveElement(element: PageElement, dx: number, dy: number): PageElement {
  return element.kind === 'line' ? element : { ...element, x: element.x + dx, y: element.y + dy };
}

/** Returns one sheet with an A5 card between crop marks, in the Celebration style. */
export function layoutGiftCard(
  { name, language, honoree, dedication, editionDate }: GiftCardCircle,
  { code, link }: GiftInvite,
  paperSize: PaperSize,
): Page {
  const text = GIFT_CARD_TEXT[language];
  const availability =
    editionDate && text.formatAvailability(getPaperText(language).formatDate(editionDate));
  const elements = [
    ...createFrame(),
    createText(text.kicker.toUpperCase(), [62, 1], [fonts.label, 9], 'accent'),
    createText(honoree ?? name, [80, 1], [fonts.masthead, 50], 'text'),
    ...createLaurel(162),
    createText(name, [182, 1], [fonts.headline, 24], 'text'),
    ...(dedication
      ? createDedication(punctuateLines(dedication, language))
      : [createText(text.instruction, [224, 4], [fonts.italic, 12.5], 'text')]),
    ...createQrCode(link, dedication ? QR_CODE.compactSize : QR_CODE.size),
    createText(dedication ? text.instruction : '', [454, 2], [fonts.body, 10], 'text'),
    createText(text.codeLabel, [dedication ? 490 : 472, 1], [fonts.body, 10], 'muted'),
    createText(formatInviteCode(code), [dedication ? 504 : 486, 1], [fonts.label, 18], 'text'),
    createText(availability ?? '', [540, 1], [fonts.italic, 10.5], 'accent'),
  ];
  const sheet = PAPER_SIZES[paperSize];
  const [dx, dy] = [(sheet.width - WIDTH) / 2, (sheet.height - HEIGHT) / 2];
  return {
    ...sheet,
    number: 1,
    elements: elements.map((element) => moveElement(element, dx, dy)),
    regions: [],
    paragraphs: [],
    anchors: [],
    references: [],
  };
}

import { FONTS, type FontId } from '@inkfold/core/typesetting/fonts';
import type { LineElement, Page, PageElement, Rect } from '@inkfold/core/typesetting/Page';
import type { Palette } from '@inkfold/core/typesetting/paperStyles';
import { escape, round, startCase } from 'es-toolkit';

const PAGE_GAP = 20;
const PHOTO_COLOR = '#9DB4C8';

function formatRect({ x, y, width, height }: Rect): string {
  return `x="${round(x, 1)}" y="${round(y, 1)}" width="${round(width, 1)}" height="${round(height, 1)}"`;
}

/** A viewer without the font substitutes another, which `textLength` fits to the same width. */
function formatFontRule(fontId: FontId): string {
  const weight = /_(\d{3})/.exec(fontId)?.[1] ?? '400';
  const style = fontId.endsWith('Italic') ? 'italic' : 'normal';
  const family = startCase(FONTS[fontId].packageName);
  return `.${fontId}{font-family:"${family}",serif;font-weight:${weight};font-style:${style}}`;
}

function formatLine(line: LineElement, palette: Palette): string[] {
  return line.runs.map((run) => {
    const position = `x="${round(line.x + run.x, 1)}" y="${round(line.baseline, 1)}"`;
    const size = `font-size="${round(line.fontSize, 1)}" textLength="${round(run.width, 1)}"`;
    const paint = `class="${run.fontId}" fill="${palette[line.color]}"`;
    return `<text ${position} ${size} ${paint}>${escape(run.text)}</text>`;
  });
}

function formatElement(element: PageElement, palette: Palette): string[] {
  switch (element.kind) {
    case 'line':
      return formatLine(element, palette);
    case 'rect':
      return [`<rect ${formatRect(element)} fill="${palette[element.color]}"/>`];
    case 'photo':
      return [`<rect ${formatRect(element)} fill="${PHOTO_COLOR}" id="${element.photo.key}"/>`];
    case 'nativeText':
    case 'path':
      return [`<rect ${formatRect(element)} fill="none" stroke="${palette.rule}"/>`];
  }
}

/** Draws `pages` side by side, one element a line, so that both a browser and a diff can show them. */
export function renderSvg(pages: readonly Page[], palette: Palette): string {
  let left = 0;
  const groups = pages.flatMap((page) => {
    const transform = `translate(${round(left, 1)} 0)`;
    left += page.width + PAGE_GAP;
    return [
      `<g transform="${transform}">`,
      `<rect ${formatRect({ ...page, x: 0, y: 0 })} fill="${palette.background}" stroke="#888"/>`,
      ...page.elements.flatMap((element) => formatElement(element, palette)),
      '</g>',
    ];
  });
  const fontIds = pages
    .flatMap((page) => page.elements)
    .flatMap((element) => (element.kind === 'line' ? element.runs.map((run) => run.fontId) : []));
  const height = Math.max(...pages.map((page) => page.height));
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${round(left - PAGE_GAP)} ${round(height)}" xml:space="preserve">`,
    `<style>${[...new Set(fontIds)].sort().map(formatFontRule).join('')}</style>`,
    ...groups,
    '</svg>\n',
  ].join('\n');
}

import { slicePhotoSet, type PhotoSet } from '../articles/Article';
import { createFigureRow } from '../figures/createFigureRow';
import type { Figure } from '../figures/Figure';
import { addSpaceBefore, type Row } from '../text/Row';
import { BODY_LENGTHS, PHOTOS } from '../tuning';
import type { ArticleParts } from './ArticleParts';
import type { BodyLayout } from './listBodyLayouts';
import type { Template } from './Template';

export type PairLayout = BodyLayout & Pick<Template, 'upperRows' | 'figure' | 'figureWidth'>;

/** Between a photo and the column of text beside it. */
const TEXT_GAP_EM = 0.8;

/** Returns the photo at `index` across all of `width`, unless it is too tall or too coarse for that. */
function findFigure(parts: ArticleParts, pair: PhotoSet, index: number, width: number) {
  return parts
    .listSourceFigures({ kind: 'photos', ...slicePhotoSet(pair, index, index + 1) }, width)
    .find(({ blankWidth }) => blankWidth < 1);
}

function isDominant(main: Figure, mainWidth: number, second: Figure, secondWidth: number): boolean {
  return main.minHeight * mainWidth >= PHOTOS.minMainAreaRatio * second.maxHeight * secondWidth;
}

function listTextRows(parts: ArticleParts, width: number): Row[] {
  const bodyRows = addSpaceBefore(parts.getBodyRows(width), 0.3 * parts.context.bodySize);
  return [...parts.listHeaderRows(width), ...bodyRows];
}

/** The second photo is beside the first, with the text under it. */
function listBesideLayouts(parts: ArticleParts, pair: PhotoSet, width: number): PairLayout[] {
  const { bodySize } = parts.context;
  const columnWidth = PHOTOS.secondWidthRatio.beside * width;
  const x = width - columnWidth;
  const figureWidth = x - TEXT_GAP_EM * bodySize;
  const main = findFigure(parts, pair, 0, figureWidth);
  const second = findFigure(parts, pair, 1, columnWidth);
  if (!main || !second || !isDominant(main, figureWidth, second, columnWidth)) return [];
  const body = [
    createFigureRow(second, second.maxHeight),
    ...addSpaceBefore(listTextRows(parts, columnWidth), 0.5 * bodySize),
  ];
  const columns = [{ x, isUnderFigure: false }];
  return [{ upperRows: [], figure: main, figureWidth, body, columns, columnWidth, penalty: 0 }];
}

/** The second photo is under the first, with the text beside it. */
function listBelowLayouts(parts: ArticleParts, pair: PhotoSet, width: number): PairLayout[] {
  const { bodySize } = parts.context;
  const figureWidth = PHOTOS.secondWidthRatio.below * width;
  const x = figureWidth + TEXT_GAP_EM * bodySize;
  const columnWidth = width - x;
  if (columnWidth < PHOTOS.minPairTextWidthEm * bodySize) return [];
  const main = findFigure(parts, pair, 0, width);
  const second = findFigure(parts, pair, 1, figureWidth);
  if (!main || !second || !isDominant(main, width, second, figureWidth)) return [];
  return [
    {
      upperRows: [createFigureRow(main, main.minHeight)],
      figure: { ...second, penalty: main.penalty },
      figureWidth,
      body: listTextRows(parts, columnWidth),
      columns: [{ x, isUnderFigure: false }],
      columnWidth,
      penalty: 0,
    },
  ];
}

/** Returns the layouts of two photos and a short text, which fills the corner beside the smaller photo. */
export function listPairLayouts(parts: ArticleParts, width: number): PairLayout[] {
  const { context, article, textLength, tables, columnPhotos } = parts;
  const { figure } = article;
  if (figure?.kind !== 'photos' || figure.photos.length !== 2 || figure.isDrawing) return [];
  if (textLength > BODY_LENGTHS.maxShort || tables.length > 0 || columnPhotos) return [];
  const besideWidthEm = (PHOTOS.secondWidthRatio.beside * width) / context.bodySize;
  return besideWidthEm >= PHOTOS.minPairTextWidthEm
    ? listBesideLayouts(parts, figure, width)
    : listBelowLayouts(parts, figure, width);
}

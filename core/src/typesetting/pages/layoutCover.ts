import { maxBy } from 'es-toolkit';

import type { IssueContent } from '../../issue/IssueContent';
import { getEditionLabel } from '../articles/getTitlePassage';
import { createQuietWeekFigure } from '../figures/createQuietWeekFigure';
import { listPhotoFigures } from '../figures/listPhotoFigures';
import type { LayoutContext } from '../LayoutContext';
import type { Page } from '../Page';
import { createHeadlineStyle, createLabelStyle } from '../textStyles';
import { drawTitle } from './drawTitle';
import { createPageBuilder } from './headerFooter';

const MAX_PHOTO_COUNT = 6;

/** Returns the first photo of up to `MAX_PHOTO_COUNT` evenly spaced chapters. */
function listCoverPhotos({ sections }: IssueContent) {
  const photos = sections.flatMap(
    ({ stories }) => stories.find((story) => story.photos.length > 0)?.photos.slice(0, 1) ?? [],
  );
  const step = Math.ceil(photos.length / MAX_PHOTO_COUNT);
  return photos.filter((_photo, index) => index % step === 0);
}

/** The yearbook's cover: title, a mosaic of the year's photos, and the year. */
export function layoutCover(context: LayoutContext, content: IssueContent): Page {
  const builder = createPageBuilder(context, 1);
  const { x, y, width, height } = context.frame;
  const titleRect = { x, y: y + 0.02 * height, width, height: 0.12 * height };
  drawTitle(context, builder, content, titleRect, { align: 'center', color: 'text' });

  const space = { width, maxHeight: 0.62 * height, photoArea: 0.3 * width * height };
  const photos = listCoverPhotos(content);
  const figures =
    photos.length > 0
      ? listPhotoFigures(context, { photos, postId: null, isDrawing: false }, space)
      : [createQuietWeekFigure(space)];
  const figure = maxBy(figures, ({ maxHeight, blankWidth }) => maxHeight - blankWidth);
  figure?.draw(builder, x, y + 0.48 * height - figure.maxHeight / 2, figure.maxHeight);

  const size = Math.min(0.1 * height, 0.25 * width);
  const labelStyle = createLabelStyle(context, 0.2 * size, { align: 'center', tracking: 0.25 });
  const yearStyle = createHeadlineStyle(context, 'leadHeadline', size, {
    align: 'center',
    color: 'accent',
  });
  const labelY = y + 0.83 * height;
  builder.addLabel(getEditionLabel(content), labelStyle, { x, y: labelY, width });
  const yearBox = { x, y: labelY + labelStyle.lineHeight, width };
  builder.addLabel(content.date.slice(0, 4), yearStyle, yearBox);
  return builder.page;
}

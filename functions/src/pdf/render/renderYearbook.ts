import type { Writable } from 'node:stream';

import { layoutYearbook } from '@inkfold/core/typesetting/yearbook/layoutYearbook';
import type { Yearbook } from '@inkfold/core/yearbook/Yearbook';

import { layoutPageSequence } from './layoutPageSequence';
import type { ContentRenderOptions } from './renderContent';
import { renderPages } from './renderPages';

/** Lays out `yearbook` and streams the PDF to `output`. */
export async function renderYearbook(
  yearbook: Yearbook,
  { paperSize, ...options }: Omit<ContentRenderOptions, 'hasExpiredPhotos'>,
  output: Writable,
): Promise<void> {
  const pages = layoutPageSequence(() => layoutYearbook(yearbook, paperSize));
  await renderPages(pages, { ...options, paper: yearbook.paper }, output);
}

import type { Writable } from 'node:stream';

import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { PaperSize } from '@inkfold/core/primitives';
import { layoutPages } from '@inkfold/core/typesetting/layoutPages';

import { layoutPageSequence } from './layoutPageSequence';
import { renderPages, type RenderOptions } from './renderPages';

export interface ContentRenderOptions extends Pick<RenderOptions, 'loadPhoto' | 'onProgress'> {
  paperSize: PaperSize;
  hasExpiredPhotos?: boolean;
}

/** Lays out `content` in its style and streams the PDF to `output`. */
export async function renderContent(
  content: IssueContent,
  { paperSize, hasExpiredPhotos, ...options }: ContentRenderOptions,
  output: Writable,
): Promise<void> {
  const geometry = { medium: 'print', paperSize } as const;
  const pages = layoutPageSequence(() => layoutPages(content, { geometry, hasExpiredPhotos }));
  await renderPages(pages, { ...options, paper: content }, output);
}

import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { Page } from '@inkfold/core/typesetting/Page';
import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import { pMapIterable } from 'p-map';

import { DocumentFonts } from '../text/DocumentFonts';
import { TextWriter } from '../text/TextWriter';
import type { PageSequence } from './layoutPageSequence';
import { PagePainter } from './PagePainter';
import { PaperDocument } from './PaperDocument';
import { PhotoLoader, type LoadPhoto } from './PhotoLoader';

/** What a PDF shows of its paper beyond the laid-out pages. */
type PaperDesign = Pick<IssueContent, 'title' | 'language' | 'style' | 'accentColor'>;

export interface RenderOptions {
  paper: PaperDesign;
  loadPhoto: LoadPhoto;
  /** Receives the finished fraction of the pages. A rejection aborts the rendering. */
  onProgress?: (progress: number) => Promise<void>;
}

/** The photos of this many pages load concurrently, ahead of the drawing. */
const PREFETCH_PAGE_COUNT = 8;
/** This many pages are written together. */
const BATCH_PAGE_COUNT = 4;

/** Stories are nested in the section that precedes them. */
function addBookmarks({ outline }: PDFKit.PDFDocument, page: Page, section: PDFKit.PDFOutline) {
  let currentSection = section;
  for (const { kind, title } of page.anchors) {
    if (kind === 'section') currentSection = outline.addItem(title);
    else if (title !== '') currentSection.addItem(title);
  }
  return currentSection;
}

/** A PDF's URI is ASCII. An address that does not parse keeps its characters, percent-encoded. */
function encodeUrl(url: string): string {
  return URL.canParse(url) ? new URL(url).href : encodeURI(url);
}

function addLinks(document: PDFKit.PDFDocument, page: Page): void {
  for (const { id, y } of page.anchors) document.addNamedDestination(id, 'XYZ', 0, y, 0);
  for (const { x, y, width, height, target } of page.regions) {
    if (target.kind === 'link') document.goTo(x, y, width, height, target.anchorId);
    if (target.kind === 'url') document.link(x, y, width, height, encodeUrl(target.url));
  }
}

function prefetchPhotos(pages: PageSequence, loadPhoto: LoadPhoto) {
  const photoLoader = new PhotoLoader(loadPhoto);
  return pMapIterable(
    pages,
    async (page) => ({ page, photos: await photoLoader.loadPhotos(page) }),
    { concurrency: PREFETCH_PAGE_COUNT },
  );
}

/** PDFKit ignores backpressure, so a page is drawn only when the consumer requests more bytes. */
async function* generateChunks(pages: PageSequence, options: RenderOptions) {
  const { title, language, style, accentColor } = options.paper;
  const document = new PaperDocument(title, language);
  const fonts = new DocumentFonts(document);
  const palette = getPalette(style, 'print', accentColor);
  const painter = new PagePainter(document, new TextWriter(document, fonts), palette);
  let section = document.outline;
  let drawnPageCount = 0;
  for await (const { page, photos } of prefetchPhotos(pages, options.loadPhoto)) {
    painter.drawPage(page, photos);
    addLinks(document, page);
    section = addBookmarks(document, page, section);
    drawnPageCount++;
    if (drawnPageCount % BATCH_PAGE_COUNT === 0) yield document.takeBytes();
    await options.onProgress?.(drawnPageCount / pages.length);
  }
  fonts.embed();
  document.end();
  yield document.takeBytes();
}

/** Streams `pages` as a PDF to `output`, and resolves when it has finished. A failure destroys it. */
export async function renderPages(
  pages: PageSequence,
  options: RenderOptions,
  output: Writable,
): Promise<void> {
  // The stream reads one batch ahead, so that drawing overlaps writing.
  await pipeline(Readable.from(generateChunks(pages, options), { highWaterMark: 1 }), output);
}

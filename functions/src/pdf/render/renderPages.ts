import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { Language, PaperStyleId } from '@inkfold/core/primitives';
import type { Page } from '@inkfold/core/typesetting/Page';
import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import PDFDocument from 'pdfkit';

import { TextWriter } from '../text/TextWriter';
import type { PageSequence } from './layoutPageSequence';
import { PagePainter, type PagePhotos } from './PagePainter';
import { selectRenditionSize } from './selectRenditionSize';

/** Resolves with JPEG bytes, or with null for a photo that prints as a placeholder. */
export type LoadPhoto = (key: string, size: RenditionSize) => Promise<Buffer | null>;

export interface RenderOptions {
  title: string;
  language: Language;
  style: PaperStyleId;
  accentColor?: string | null;
  loadPhoto: LoadPhoto;
  /** Receives the finished fraction of the pages. A rejection aborts the rendering. */
  onProgress?: (progress: number) => Promise<void>;
}

/** The photos of this many pages load concurrently, and no others are held in memory. */
const PAGE_BATCH_SIZE = 8;

async function loadPhotos(pages: readonly Page[], loadPhoto: LoadPhoto): Promise<PagePhotos> {
  const elements = pages.flatMap((page) => page.elements.filter((item) => item.kind === 'photo'));
  const entries = elements.map(
    async (element) =>
      [element, await loadPhoto(element.photo.key, selectRenditionSize(element))] as const,
  );
  return new Map(await Promise.all(entries));
}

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

function* generateBatches(pages: PageSequence): Generator<Page[]> {
  let batch: Page[] = [];
  for (const page of pages) {
    batch.push(page);
    if (batch.length < PAGE_BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function* generateChunks(pages: PageSequence, options: RenderOptions) {
  const document = new PDFDocument({
    pdfVersion: '1.4',
    autoFirstPage: false,
    // `TextWriter` embeds the fonts, so PDFKit need not load its default one.
    font: '',
    lang: options.language,
    displayTitle: true,
    info: { Title: options.title, Creator: 'Inkfold' },
  });
  const textWriter = new TextWriter(document);
  const painter = new PagePainter(
    document,
    textWriter,
    getPalette(options.style, 'print', options.accentColor),
  );
  let section = document.outline;
  let drawnPageCount = 0;
  for (const batch of generateBatches(pages)) {
    const photos = await loadPhotos(batch, options.loadPhoto);
    for (const page of batch) {
      painter.drawPage(page, photos);
      addLinks(document, page);
      section = addBookmarks(document, page, section);
    }
    // PDFKit ignores backpressure, so the next batch is drawn only when the output takes this one.
    yield document.read() ?? Buffer.alloc(0);
    drawnPageCount += batch.length;
    await options.onProgress?.(drawnPageCount / pages.length);
  }
  textWriter.embedFonts();
  document.end();
  yield* document;
}

/** Streams `pages` as a PDF to `output`, and resolves when `output` has finished. */
export async function renderPages(
  pages: PageSequence,
  options: RenderOptions,
  output: Writable,
): Promise<void> {
  await pipeline(generateChunks(pages, options), output);
}

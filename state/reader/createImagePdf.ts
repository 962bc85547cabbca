import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@inkfold/core/typesetting/Page';

/** Returns a PDF with one image a page. `capturePage` resolves to a JPEG in base64, and runs for one page at a time. */
export async function createImagePdf(
  title: string,
  pages: readonly Page[],
  capturePage: (page: Page) => Promise<string>,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title);
  for (const page of pages) {
    const { width, height } = page;
    const image = await document.embedJpg(await capturePage(page));
    document.addPage([width, height]).drawImage(image, { width, height });
  }
  return document.save({ useObjectStreams: false });
}

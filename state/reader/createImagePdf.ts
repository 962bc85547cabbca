// Written without a PDF library, which would add 0.9 MB to the bundle for this one use.
import type { Page } from '@inkfold/core/typesetting/Page';

import { decodeBase64 } from './decodeBase64';
import { formatPdfString, PdfFile } from './PdfFile';
import { readJpegFrame } from './readJpegFrame';

const COLOR_SPACE_BY_COMPONENT_COUNT = new Map([
  [1, '/DeviceGray'],
  [3, '/DeviceRGB'],
]);

function addImage(file: PdfFile, jpeg: Uint8Array): string {
  const { width, height, componentCount } = readJpegFrame(jpeg);
  const colorSpace = COLOR_SPACE_BY_COMPONENT_COUNT.get(componentCount);
  if (!colorSpace) throw new Error(`componentCount must be 1 or 3, got ${componentCount}`);
  return file.addObject(
    `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ` +
      `/ColorSpace ${colorSpace} /BitsPerComponent 8 /Filter /DCTDecode`,
    jpeg,
  );
}

function addPage(file: PdfFile, pageTree: string, { width, height }: Page, image: string): string {
  const operators = `${width} 0 0 ${height} 0 0 cm /Capture Do`;
  const contents = file.addObject('', new TextEncoder().encode(operators));
  return file.addObject(
    `/Type /Page /Parent ${pageTree} /MediaBox [0 0 ${width} ${height}] ` +
      `/Resources << /XObject << /Capture ${image} >> >> /Contents ${contents}`,
  );
}

/** Returns a PDF with one image a page. `capturePage` resolves to a JPEG in base64, and runs for one page at a time. */
export async function createImagePdf(
  title: string,
  pages: readonly Page[],
  capturePage: (page: Page) => Promise<string>,
): Promise<Uint8Array> {
  const file = new PdfFile();
  const pageTree = file.reserveObject();
  const pageReferences: string[] = [];
  for (const page of pages) {
    const image = addImage(file, decodeBase64(await capturePage(page)));
    pageReferences.push(addPage(file, pageTree, page, image));
  }
  file.writeObject(
    pageTree,
    `/Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pages.length}`,
  );
  const catalog = file.addObject(`/Type /Catalog /Pages ${pageTree}`);
  const info = file.addObject(`/Title ${formatPdfString(title)}`);
  return file.finishFile(`/Root ${catalog} /Info ${info}`);
}

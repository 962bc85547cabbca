import { constants, deflateSync } from 'node:zlib';

import type { Language } from '@inkfold/core/primitives';
import PDFDocument from 'pdfkit';

import { ContentStream } from '../text/ContentStream';

/**
 * A PDFKit document that collects a page's operators, and compresses them in one step. PDFKit alone
 * allocates a buffer for each operator, and has no option for the compression level.
 */
export class PaperDocument extends PDFDocument {
  readonly content = new ContentStream();

  constructor(title: string, language: Language) {
    super({
      pdfVersion: '1.4',
      autoFirstPage: false,
      // Pages, fonts and images are all compressed before PDFKit writes them.
      compress: false,
      // `DocumentFonts` embeds the fonts, so PDFKit need not load its default one.
      font: '',
      lang: language,
      displayTitle: true,
      info: { Title: title, Creator: 'Inkfold' },
    });
  }

  /** PDFKit's drawing methods write through this one. */
  override addContent(operators: string): this {
    this.content.write(operators);
    this.content.write('\n');
    return this;
  }

  /** Call it after drawing each page. */
  endPage(): void {
    Object.assign(this.page.content.data, { Filter: 'FlateDecode' });
    this.page.write(deflateSync(this.content.takeBytes(), { level: constants.Z_BEST_SPEED }));
  }
}

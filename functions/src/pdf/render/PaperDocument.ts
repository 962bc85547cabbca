import { constants, deflateSync } from 'node:zlib';

import type { Language } from '@inkfold/core/primitives';
import PDFDocument from 'pdfkit';

import { ContentStream } from '../text/ContentStream';

/**
 * A PDFKit document that collects a page's operators, and compresses them in one step. PDFKit alone
 * allocates a buffer for each operator, and has no option for the compression level. It collects the
 * file's bytes too, because PDFKit pushes them in hundreds of parts, each at the cost of a stream event.
 */
export class PaperDocument extends PDFDocument {
  readonly content = new ContentStream();
  /** It has no initializer, because PDFKit's constructor already pushes the file's header. */
  declare private chunks: Uint8Array[] | undefined;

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

  override push(chunk: Uint8Array | null): boolean {
    if (chunk) (this.chunks ??= []).push(chunk);
    return true;
  }

  /** Returns the bytes of the file that were written since the last call. The stream emits none. */
  takeBytes(): Buffer {
    return Buffer.concat(this.chunks?.splice(0) ?? []);
  }
}

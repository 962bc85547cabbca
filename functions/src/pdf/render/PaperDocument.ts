import { constants, deflateSync } from 'node:zlib';

import type { Language } from '@inkfold/core/primitives';
import PDFDocument from 'pdfkit';

import { ContentStream } from '../text/ContentStream';

/**
 * A PDFKit document that batches its work. PDFKit alone allocates a buffer for each operator, has no
 * option for the compression level, and streams the file line by line, without backpressure.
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

  /** Keeps the file's bytes for `takeChunks`, in place of streaming them. */
  override push(chunk: Uint8Array | null): boolean {
    if (chunk !== null) (this.chunks ??= []).push(chunk);
    return true;
  }

  /** Returns the bytes since the previous call. After `end`, they complete the file. */
  takeChunks(): Uint8Array[] {
    return this.chunks?.splice(0) ?? [];
  }

  /** Call it after drawing each page. */
  endPage(): void {
    Object.assign(this.page.content.data, { Filter: 'FlateDecode' });
    this.page.write(deflateSync(this.content.takeBytes(), { level: constants.Z_BEST_SPEED }));
  }
}

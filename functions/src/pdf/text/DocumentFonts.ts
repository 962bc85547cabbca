import type { FontId } from '@inkfold/core/typesetting/fonts';
import { memoize } from 'es-toolkit';
import type { Font } from 'fontkit';

import { embedFont } from './embedFont';
import { openPaperFont } from './fontFiles';
import type { FontResource, FontSubset } from './FontSubset';
import { getCommonFont } from './getCommonFont';
import { RunEncoder } from './RunEncoder';
import { SubsetBuilder } from './SubsetBuilder';

export interface RunFont {
  resource: FontResource;
  encoder: RunEncoder;
}

/**
 * The fonts of one document. Subsetting takes longer than drawing a short issue, so common
 * characters come from a generated subset, and only the others from a custom one.
 */
export class DocumentFonts {
  private readonly resources: FontResource[] = [];

  constructor(private readonly document: PDFKit.PDFDocument) {}

  readonly getCustomFont = memoize((font: Font) => {
    const builder = new SubsetBuilder(font);
    return { resource: this.addResource(() => builder.createSubset()), builder };
  });

  readonly getCommonRunFont = memoize((fontId: FontId): RunFont => {
    const { subset, encoder } = getCommonFont(fontId);
    return { resource: this.addResource(() => subset), encoder };
  });

  readonly getCustomRunFont = memoize((fontId: FontId): RunFont => {
    const { resource, builder } = this.getCustomFont(openPaperFont(fontId));
    return { resource, encoder: new RunEncoder(fontId, (text) => builder.addText(text)) };
  });

  /** Writes the fonts in use. Call it once, after the last page. */
  embed(): void {
    for (const resource of this.resources) embedFont(this.document, resource);
  }

  private addResource(getSubset: () => FontSubset): FontResource {
    const resourceName = `T${this.resources.length}`;
    const resource = { resourceName, reference: this.document.ref({}), getSubset };
    this.resources.push(resource);
    return resource;
  }
}

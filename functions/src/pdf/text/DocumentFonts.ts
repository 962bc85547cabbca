import type { FontId } from '@inkfold/core/typesetting/fonts';
import { memoize } from 'es-toolkit';
import type { Font } from 'fontkit';

import type { AlphabetName } from './alphabets';
import { decodeSubset } from './decodeSubset';
import { embedFont } from './embedFont';
import { openPaperFont } from './fontFiles';
import type { DecodedSubset, FontResource } from './FontSubset';
import { getAlphabetFonts } from './getAlphabetFonts';
import { RunEncoder } from './RunEncoder';
import { SubsetBuilder } from './SubsetBuilder';

interface RunFont {
  resource: FontResource;
  encoder: RunEncoder;
}

type RunFonts = Partial<Record<AlphabetName | 'custom', RunFont>>;

/**
 * The fonts of one document. Subsetting takes longer than drawing a short issue, so the
 * characters of `ALPHABETS` come from generated subsets, and only the others from a custom one.
 */
export class DocumentFonts {
  private readonly resources: FontResource[] = [];
  private readonly runFonts: Partial<Record<FontId, RunFonts>> = {};

  constructor(private readonly document: PDFKit.PDFDocument) {}

  readonly getCustomFont = memoize((font: Font) => {
    const builder = new SubsetBuilder(font);
    return { resource: this.addResource(() => decodeSubset(builder.createSubset())), builder };
  });

  /** Returns the subset of a paper font for an alphabet, or for all other characters. */
  getRunFont(fontId: FontId, alphabetName: AlphabetName | null): RunFont {
    const fonts = (this.runFonts[fontId] ??= {});
    return (fonts[alphabetName ?? 'custom'] ??= this.createRunFont(fontId, alphabetName));
  }

  /** Writes the fonts in use. Call it once, after the last page. */
  embed(): void {
    for (const resource of this.resources) embedFont(this.document, resource);
  }

  private createRunFont(fontId: FontId, alphabetName: AlphabetName | null): RunFont {
    if (alphabetName !== null) {
      const { subset, encoder } = getAlphabetFonts(fontId)[alphabetName];
      return { resource: this.addResource(() => subset), encoder };
    }
    const { resource, builder } = this.getCustomFont(openPaperFont(fontId));
    return { resource, encoder: new RunEncoder(fontId, (text) => builder.addText(text)) };
  }

  private addResource(getSubset: () => DecodedSubset): FontResource {
    const resourceName = `T${this.resources.length}`;
    const resource = { resourceName, reference: this.document.ref({}), getSubset };
    this.resources.push(resource);
    return resource;
  }
}

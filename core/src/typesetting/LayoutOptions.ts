import type { PaperSize, PaperStyleId } from '../primitives';

export interface PrintGeometry {
  medium: 'print';
  paperSize: PaperSize;
}

/** A phone's or tablet's page: the area between the reader's bars. The engine adds margins. */
export interface ScreenGeometry {
  medium: 'screen';
  width: number;
  height: number;
  /** The text-size setting times the system font scale. 1 is 15 pt body text (Large Print: 24). */
  textScale: number;
  /** Device pixels per point. Every font size becomes a whole number of pixels. */
  pixelRatio: number;
}

export interface LayoutOptions {
  geometry: PrintGeometry | ScreenGeometry;
  /** Overrides the content's style, for example with Large Print. */
  style?: PaperStyleId;
  /** Replaces members' photos with placeholders. The logo stays. */
  hasExpiredPhotos?: boolean;
}

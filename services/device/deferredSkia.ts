/* eslint-disable @typescript-eslint/no-require-imports -- Importing Skia installs its native bindings, which no start-up needs. */
import type { CartoonRenderer } from '../CartoonRenderer';
import type * as Cartoon from './cartoon/cartoonRenderer';
import type * as Flattening from './flattenOnWhite';

function loadCartoonRenderer(): CartoonRenderer {
  return (require('./cartoon/cartoonRenderer') as typeof Cartoon).cartoonRenderer;
}

export const cartoonRenderer: CartoonRenderer = {
  drawCartoon: (...parameters) => loadCartoonRenderer().drawCartoon(...parameters),
  addSpeechBubble: (...parameters) => loadCartoonRenderer().addSpeechBubble(...parameters),
};

export const flattenOnWhite: typeof Flattening.flattenOnWhite = (photo) =>
  (require('./flattenOnWhite') as typeof Flattening).flattenOnWhite(photo);

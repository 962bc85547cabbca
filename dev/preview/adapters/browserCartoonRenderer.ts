import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

import type { CartoonRenderer } from '@/services/CartoonRenderer';

/** In a browser, Skia can be imported only after CanvasKit has loaded. */
async function loadRenderer(): Promise<CartoonRenderer> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro cannot serve an import() from outside the entry's directory
  return require('@/services/device/cartoon/cartoonRenderer').cartoonRenderer;
}

/** The phone's renderer on CanvasKit, which the preview serves itself. */
export const browserCartoonRenderer: CartoonRenderer = {
  drawCartoon: async (...args) => (await loadRenderer()).drawCartoon(...args),
  addSpeechBubble: async (...args) => (await loadRenderer()).addSpeechBubble(...args),
};

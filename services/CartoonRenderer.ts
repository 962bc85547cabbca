import type { BubblePosition, Crop, LineStrength } from '@inkfold/core/cartoon/panel';

/** Draws on the phone. Each method resolves to a square JPEG in base64. */
export interface CartoonRenderer {
  /** `size` is the side in pixels. */
  drawCartoon(
    photoUri: string,
    crop: Crop,
    lineStrength: LineStrength,
    size: number,
  ): Promise<string>;
  addSpeechBubble(cartoonBase64: string, speech: string, position: BubblePosition): Promise<string>;
}

import type { PanelSettings } from '@inkfold/core/cartoon/panel';
import { normalizeLine } from '@inkfold/core/composition/normalizeText';

import type { CartoonRenderer } from '@/services/CartoonRenderer';

/** The size of the middle rendition, which prints two columns wide at 200 dpi. */
const PANEL_SIZE = 1040;

/** Keeps each photo's latest drawing, so that typing speech does not run the shaders again. */
export class PanelImageCache {
  private readonly entries = new Map<string, { key: string; image: Promise<string> }>();

  constructor(private readonly renderer: CartoonRenderer) {}

  async getImage(photoUri: string, settings: PanelSettings): Promise<string> {
    const { crop, lineStrength, bubblePosition } = settings;
    const speech = normalizeLine(settings.speech);
    const drawing = await this.getEntry(`drawing:${photoUri}`, [crop, lineStrength], () =>
      this.renderer.drawCartoon(photoUri, crop, lineStrength, PANEL_SIZE),
    );
    if (speech === '') return drawing;
    return this.getEntry(`bubble:${photoUri}`, [crop, lineStrength, speech, bubblePosition], () =>
      this.renderer.addSpeechBubble(drawing, speech, bubblePosition),
    );
  }

  private async getEntry(
    entryId: string,
    inputs: unknown[],
    renderImage: () => Promise<string>,
  ): Promise<string> {
    const key = JSON.stringify(inputs);
    const stored = this.entries.get(entryId);
    const entry = stored?.key === key ? stored : { key, image: renderImage() };
    this.entries.set(entryId, entry);
    try {
      return await entry.image;
    } catch (error) {
      this.entries.delete(entryId);
      throw error;
    }
  }
}

import { clamp } from 'es-toolkit/math/clamp';
import { z } from 'zod/v4';

export const MAX_ZOOM = 4;
export const MAX_SPEECH_LENGTH = 80;

/** A square of the photo. `x` and `y` run from 0 (left or top edge) to 1 (right or bottom edge). */
export const cropSchema = z.object({ zoom: z.number(), x: z.number(), y: z.number() });
export type Crop = z.infer<typeof cropSchema>;

export const lineStrengthSchema = z.enum(['fine', 'medium', 'bold']);
export type LineStrength = z.infer<typeof lineStrengthSchema>;

export const bubblePositionSchema = z.enum(['topLeft', 'topRight', 'bottomLeft', 'bottomRight']);
export type BubblePosition = z.infer<typeof bubblePositionSchema>;

/** How a photo becomes one square drawing. */
export const panelSettingsSchema = z.object({
  crop: cropSchema,
  lineStrength: lineStrengthSchema,
  /** Empty for no bubble. */
  speech: z.string(),
  bubblePosition: bubblePositionSchema,
});
export type PanelSettings = z.infer<typeof panelSettingsSchema>;

/** The crop starts above the centre, where the faces of a portrait photo usually are. */
export const DEFAULT_PANEL_SETTINGS: PanelSettings = {
  crop: { zoom: 1, x: 0.5, y: 0.35 },
  lineStrength: 'medium',
  speech: '',
  bubblePosition: 'topLeft',
};

export interface PhotoSize {
  width: number;
  height: number;
}

/** Returns the cropped square in pixels of the photo. */
export function getCropRect({ width, height }: PhotoSize, { zoom, x, y }: Crop) {
  const side = Math.min(width, height) / zoom;
  return { x: (width - side) * x, y: (height - side) * y, width: side, height: side };
}

/** Returns `crop` after a drag of the photo by `dx` and `dy`, in fractions of the frame's side. */
export function dragCrop(photo: PhotoSize, crop: Crop, dx: number, dy: number): Crop {
  const side = getCropRect(photo, crop).width;
  function dragPosition(position: number, delta: number, length: number): number {
    if (length <= side) return position;
    return clamp(position - (delta * side) / (length - side), 0, 1);
  }
  return {
    zoom: crop.zoom,
    x: dragPosition(crop.x, dx, photo.width),
    y: dragPosition(crop.y, dy, photo.height),
  };
}

import { clamp } from 'es-toolkit';

import type { Crop } from './panel';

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

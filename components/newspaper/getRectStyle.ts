import type { Rect } from '@inkfold/core/typesetting/Page';

export function getRectStyle({ x, y, width, height }: Rect) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}

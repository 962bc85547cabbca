import type { PathElement } from '@inkfold/core/typesetting/Page';
import { toQR } from 'toqr';

/** Returns the code as one path, `size` points wide. The caller leaves a blank margin around it. */
export function createQrCodeElement(text: string, x: number, y: number, size: number): PathElement {
  const modules = toQR(text);
  const rowLength = Math.sqrt(modules.length);
  const squares = [...modules].map((isDark, index) =>
    isDark ? `M${index % rowLength} ${Math.floor(index / rowLength)}h1v1h-1z` : '',
  );
  return {
    kind: 'path',
    x,
    y,
    width: size,
    height: size,
    data: squares.join(''),
    scale: size / rowLength,
    fill: 'text',
    stroke: null,
    strokeWidth: 0,
  };
}

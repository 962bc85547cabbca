import { toQR } from 'toqr';

/** Returns the SVG path of a QR code that is `moduleCount` units wide. It needs a blank margin. */
export function createQrCodePath(text: string): { data: string; moduleCount: number } {
  const modules = toQR(text);
  const moduleCount = Math.sqrt(modules.length);
  const squares = [...modules].map((isDark, index) =>
    isDark ? `M${index % moduleCount} ${Math.floor(index / moduleCount)}h1v1h-1z` : '',
  );
  return { data: squares.join(''), moduleCount };
}

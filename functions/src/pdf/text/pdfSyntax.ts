import { memoize } from 'es-toolkit';

/** Returns `value` with at most three decimals. */
export function formatNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Returns the operands of `rg` for `color`, which is `#RRGGBB`. */
export const formatColor = memoize((color: string): string => {
  const rgb = Number.parseInt(color.slice(1), 16);
  const red = formatNumber((rgb >> 16) / 255);
  const green = formatNumber(((rgb >> 8) & 0xff) / 255);
  const blue = formatNumber((rgb & 0xff) / 255);
  return `${red} ${green} ${blue}`;
});

/** Returns a two-byte character code, escaped for a literal string. */
export function formatLiteralCode(code: number): string {
  return String.fromCharCode(code >> 8, code & 0xff)
    .replace(/[()\\]/g, '\\$&')
    .replaceAll('\r', '\\r');
}

/** Returns a two-byte character code in hexadecimal. */
export function formatHexCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

/** Returns big-endian UTF-16 in hexadecimal. */
export function formatUtf16(text: string): string {
  return Buffer.from(text, 'utf16le').swap16().toString('hex');
}

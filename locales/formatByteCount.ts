const MEGABYTE = 1e6;
const GIGABYTE = 1e9;
const MIN_MEGABYTES = 0.1;

/** Returns, for example, `12.5 MB` or `2.1 GB`, in the decimal units that phones show. */
export function formatByteCount(byteCount: number, locale: string): string {
  const [size, unit] =
    byteCount < GIGABYTE
      ? [Math.max(MIN_MEGABYTES, byteCount / MEGABYTE), 'MB']
      : [byteCount / GIGABYTE, 'GB'];
  return `${size.toLocaleString(locale, { maximumFractionDigits: 1 })}\u00a0${unit}`;
}

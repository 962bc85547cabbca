import type { PageBuilder } from '../PageBuilder';
import type { ColorRole } from '../paperStyles';

const ICON_SIZE = 24;
const CLOUD = 'M7 15.5a4 4 0 0 1-.5-7.97 5.6 5.6 0 0 1 10.8.8A3.6 3.6 0 0 1 17 15.5z';
const MOON = 'M12 3a9 9 0 0 1 0 18 9 9 0 0 1 0-18z';

/** The shaded part of the moon: a half disc on one side, closed by an elliptical terminator. */
function createMoon(shadedSide: 'left' | 'right', terminatorOffset: number) {
  const limbSweep = shadedSide === 'right' ? 1 : 0;
  const terminator = `A${Math.abs(terminatorOffset) || 0.01} 9 0 0 ${terminatorOffset < 0 ? 1 : 0} 12 3`;
  return { outline: MOON, solid: `M12 3A9 9 0 0 ${limbSweep} 12 21${terminator}z` };
}

const ICONS = {
  clear: {
    outline:
      'M12 7.5a4.5 4.5 0 0 1 0 9 4.5 4.5 0 0 1 0-9zM12 2v2.5M12 19.5V22M2 12h2.5M19.5 12H22M5 5l1.7 1.7M17.3 17.3L19 19M5 19l1.7-1.7M17.3 6.7L19 5',
  },
  partlyCloudy: {
    outline:
      'M9.5 20.5a3.4 3.4 0 0 1-.4-6.8 4.8 4.8 0 0 1 9.3.7 3.05 3.05 0 0 1-.2 6.1zM5.6 12A4 4 0 0 1 12 7.4M8.5 2v1.4M1.5 9h1.4M3.5 4l1 1M13.5 4l-1 1',
  },
  cloudy: { outline: 'M7 18.5a4.4 4.4 0 0 1-.6-8.77 6 6 0 0 1 11.6.9 3.95 3.95 0 0 1-.4 7.87z' },
  rain: { outline: `${CLOUD}M8.5 18.5l-1 3M12.5 18.5l-1 3M16.5 18.5l-1 3` },
  snow: { outline: `${CLOUD}M7.5 19v.3M12 19v.3M16.5 19v.3M9.7 22v.3M14.3 22v.3` },
  storm: { outline: `${CLOUD}M12.6 16l-2 3.3h3l-2 3.2` },
  fog: { outline: `${CLOUD}M4 18.7h16M7 21.8h10` },
  new: { outline: MOON, solid: MOON },
  waxingCrescent: createMoon('left', 4.5),
  firstQuarter: createMoon('left', 0),
  waxingGibbous: createMoon('left', -4.5),
  full: { outline: MOON },
  waningGibbous: createMoon('right', 4.5),
  lastQuarter: createMoon('right', 0),
  waningCrescent: createMoon('right', -4.5),
  applause: {
    solid: 'M12 2l3 6.6 7.2.8-5.4 4.9 1.5 7.1L12 17.8l-6.3 3.6 1.5-7.1L1.8 9.4 9 8.6z',
  },
  event: { outline: 'M4 5.5h16v15H4zM4 10h16M8 3v4M16 3v4', solid: 'M13 13.5h4v4h-4z' },
  heart: {
    solid:
      'M12 21C6 16.5 2.5 13 2.5 8.8A5.2 5.2 0 0 1 12 6a5.2 5.2 0 0 1 9.5 2.8C21.5 13 18 16.5 12 21z',
  },
  photo: { outline: 'M3 5h18v14H3zM3 16l5-5 4.5 4.5L15.5 13l5.5 5M16 8.8v.2' },
  diamond: { solid: 'M12 4l8 8-8 8-8-8z' },
  dot: { solid: 'M12 8.5a3.5 3.5 0 0 1 0 7 3.5 3.5 0 0 1 0-7z' },
} satisfies Record<string, { outline?: string; solid?: string }>;

export type IconName = keyof typeof ICONS;

export function drawIcon(
  builder: PageBuilder,
  name: IconName,
  { x, y, size }: { x: number; y: number; size: number },
  color: ColorRole,
): void {
  const { outline, solid }: { outline?: string; solid?: string } = ICONS[name];
  const rect = { x, y, width: size, height: size };
  const scale = size / ICON_SIZE;
  if (solid) builder.addPath(rect, solid, { fill: color, scale });
  if (outline) builder.addPath(rect, outline, { stroke: color, strokeWidth: 1.6, scale });
}

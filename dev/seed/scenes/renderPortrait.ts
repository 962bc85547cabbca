// Coordinates are in a 100 × 100 view box, of which the app and the paper show the inscribed circle.
import sharp from 'sharp';

import { drawGradient } from './shapes';

interface PortraitStyle {
  backgroundColors: [top: string, bottom: string];
  skinColor: string;
  shirtColor: string;
  /** SVG behind the head. */
  backLayer: string;
  /** SVG over the face. */
  frontLayer: string;
}

const PORTRAIT_SIZE = 600;

function drawGlasses(color: string): string {
  return `<g fill="#fff" fill-opacity=".2" stroke="${color}" stroke-width="1.3">
    <circle cx="42" cy="47" r="6"/><circle cx="58" cy="47" r="6"/><path d="M48 46.5q2-1.5 4 0M36 46l-5-1M64 46l5-1"/></g>`;
}

const PORTRAIT_STYLES = {
  longHair: {
    backgroundColors: ['#bfe0e6', '#86bcc9'],
    skinColor: '#e6b089',
    shirtColor: '#d9962b',
    backLayer:
      '<path d="M25 46c0-38 50-38 50 0 0 14 6 22 1 34H24c-5-12 1-20 1-34z" fill="#4a2c20"/>',
    frontLayer:
      '<path d="M29 48c-3-36 45-36 42 0-3-8-9-12-13-19-7 9-21 10-29 19z" fill="#573426"/>',
  },
  beard: {
    backgroundColors: ['#f7e2b4', '#edc27e'],
    skinColor: '#d9a077',
    shirtColor: '#2f6b57',
    backLayer: '',
    frontLayer: `<g fill="#3b2a22"><path d="M30 46c-7-20 6-30 19-29 14-4 28 9 21 29l-4-13c-9 2-22 1-31-2z"/>
      <path fill-rule="evenodd" d="M31 48c-1 34 39 34 38 0l-5 9c-8-3-20-3-28 0zM41 59c2 10 16 10 18 0z"/></g>`,
  },
  bun: {
    backgroundColors: ['#e6d5ee', '#bda5d3'],
    skinColor: '#f1c7a8',
    shirtColor: '#9a2b4a',
    backLayer:
      '<circle cx="50" cy="17" r="10" fill="#d5d4da"/><ellipse cx="50" cy="41" rx="24" ry="22" fill="#e4e3e8"/>',
    frontLayer: `<path d="M29 46c-2-32 44-32 42 0-4-9-14-9-21-17-7 8-17 8-21 17z" fill="#f2f1f4"/>${drawGlasses('#7b4a5a')}
      <path d="M39 78q11 14 22 0" fill="none" stroke="#fff8ea" stroke-width="3" stroke-linecap="round" stroke-dasharray="0 3.4"/>`,
  },
  flatCap: {
    backgroundColors: ['#d8e9c4', '#a3c68c'],
    skinColor: '#eab996',
    shirtColor: '#35507c',
    backLayer: '<ellipse cx="50" cy="42" rx="22.5" ry="13" fill="#ecebe6"/>',
    frontLayer: `<path d="M27 36c-3-24 49-24 46 0z" fill="#7d6a4f"/><path d="M26 37q24-12 48 0-24 2-48 0z" fill="#5f4f39"/>
      <path d="M50 56c-5-3-10 0-12 5q8 1 12-2 4 3 12 2c-2-5-7-8-12-5z" fill="#f6f5f1"/>${drawGlasses('#4a4036')}`,
  },
} satisfies Record<string, PortraitStyle>;

export type PortraitName = keyof typeof PORTRAIT_STYLES;

function drawHeadAndShoulders({ skinColor, shirtColor }: PortraitStyle): string {
  return `<path d="M13 100c1-19 14-25 37-25s36 6 37 25z" fill="${shirtColor}"/>
    <path d="M42 62h16v14q-8 9-16 0z" fill="${skinColor}"/><path d="M42 62h16v9q-8 6-16 0z" fill="#7a3e22" opacity=".18"/>
    <g fill="${skinColor}"><circle cx="31" cy="49" r="4"/><circle cx="69" cy="49" r="4"/><ellipse cx="50" cy="47" rx="19" ry="23"/></g>
    <g fill="#e0605a" opacity=".22"><circle cx="38.5" cy="55" r="4"/><circle cx="61.5" cy="55" r="4"/></g>
    <g fill="#2b1d18"><circle cx="42" cy="47" r="1.9"/><circle cx="58" cy="47" r="1.9"/></g>
    <path d="M38 42q4-2.5 8-.5M54 41.5q4-2 8 .5M48 54q2 1.6 4 0" fill="none" stroke="#6b3d28" stroke-width="1.2" stroke-linecap="round" opacity=".6"/>
    <path d="M43.5 60h13q-1 5-6.5 5t-6.5-5z" fill="#fff" stroke="#a8473c" stroke-width="1.1" stroke-linejoin="round"/>`;
}

/** Returns a drawn portrait as a square JPEG. */
export function renderPortrait(name: PortraitName): Promise<Buffer> {
  const style = PORTRAIT_STYLES[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PORTRAIT_SIZE}" height="${PORTRAIT_SIZE}" viewBox="0 0 100 100">
    ${drawGradient('M0 0H100V100H0z', ...style.backgroundColors)}
    ${style.backLayer}${drawHeadAndShoulders(style)}${style.frontLayer}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}

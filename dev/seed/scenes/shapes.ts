// SVG fragments that the scenes share. Coordinates are in a 400 × 300 view box.
import { createRandom, type Random } from '@inkfold/core/random';

export function drawMany(
  count: number,
  seed: string,
  drawItem: (getRandom: Random, index: number) => string,
): string {
  const getRandom = createRandom(seed);
  return Array.from({ length: count }, (_, index) => drawItem(getRandom, index)).join('');
}

export function drawAt(x: number, y: number, scale: number, content: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${content}</g>`;
}

/** Fills the path `outline` with a vertical gradient. */
export function drawGradient(outline: string, ...colors: string[]): string {
  const id = `gradient${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient><path d="${outline}" fill="url(#${id})"/>`;
}

export function drawSky(height: number, ...colors: string[]): string {
  return drawGradient(`M0 0H400V${height}H0z`, ...colors);
}

export function drawGlow(x: number, y: number, radius: number, color: string): string {
  const id = `glow${color.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${color}" stop-opacity=".85"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

export function drawSun(x: number, y: number, radius: number): string {
  return `${drawGlow(x, y, radius * 5, '#fff1c4')}<circle cx="${x}" cy="${y}" r="${radius}" fill="#fff8dc"/>`;
}

export function drawCloud(x: number, y: number, scale: number): string {
  return drawAt(
    x,
    y,
    scale,
    '<path d="M-40 0a11 11 0 0 1 13-12 16 16 0 0 1 28-9 13 13 0 0 1 22 8A12 12 0 0 1 42 0z" fill="#fff" opacity=".88"/><path d="M-40 0q30-9 82 0z" fill="#c9d8ea" opacity=".6"/>',
  );
}

/** A rolling ridge around the height `y`, filled to the bottom edge. */
export function drawHill(
  y: number,
  amplitude: number,
  topColor: string,
  bottomColor: string,
): string {
  const phase = createRandom(topColor)() * 9;
  const points = Array.from({ length: 51 }, (_, index) => {
    const wave = Math.sin(index / 8 + phase) + 0.4 * Math.sin(index / 3.3 + 2 * phase);
    return `${index * 8} ${y + amplitude * wave}`;
  });
  return drawGradient(`M0 400L${points.join('L')}L400 400z`, topColor, bottomColor);
}

export function drawMountain(x: number, y: number, scale: number, color: string): string {
  return drawAt(
    x,
    y,
    scale,
    `<path d="M-110 120-40 38l10 6L0 0l34 48 12-6 70 78z" fill="${color}"/>
    <path d="M0 0l-22 32 12-5 6 12 9-13 12 8 3-6z" fill="#fff" opacity=".92"/><path d="M0 0l34 48 12-6 70 78H20L4 70l8-26z" fill="#1b2350" opacity=".18"/>`,
  );
}

export function drawTree(x: number, y: number, scale: number, color: string): string {
  const leaves = drawMany(26, `${x}`, (getRandom, index) => {
    const [left, top] = [getRandom() * 40 - 20, -34 - getRandom() * 34];
    const circle = `cx="${left}" cy="${top}" r="${index < 14 ? 13 : 4 + getRandom() * 4}"`;
    return index < 14
      ? `<circle ${circle} fill="${color}"/>`
      : `<circle ${circle} fill="${top < -50 ? '#fff6b0' : '#08210f'}" opacity=".16"/>`;
  });
  return drawAt(
    x,
    y,
    scale,
    `<ellipse rx="24" ry="3" opacity=".15"/><path d="M-4 0l2-40h4l2 40z" fill="#5a3d2b"/>${leaves}`,
  );
}

export function drawFir(x: number, y: number, scale: number, color: string): string {
  return drawAt(
    x,
    y,
    scale,
    `<path d="M0-60l11 20H6l11 17h-7L22-5H2v5h-4v-5h-20l12-18h-7l11-17h-5z" fill="${color}"/><path d="M0-60l11 20H6l11 17h-7L22-5H0z" opacity=".16"/>`,
  );
}

export function drawHouse(x: number, y: number, scale: number, roofColor: string): string {
  return drawAt(
    x,
    y,
    scale,
    `<path d="M-24 0v-26l14-15 14 15V0z" fill="#fbf1dd"/><path d="M4 0v-26h28V0z" fill="#dfcfb4"/><path d="M16-48h5v10h-5z" fill="#8a4a36"/>
    <path d="M-11-43h32l15 18H4z" fill="${roofColor}"/><path d="M-14 0v-14h8V0z" fill="#35577a"/><path d="M9-19h7v8H9zM21-19h7v8h-7zM-13-29h6v7h-6z" fill="#ffc95c"/>`,
  );
}

export function drawWater(y: number, topColor: string, bottomColor: string): string {
  const ripples = drawMany(90, topColor, (getRandom) => {
    const depth = getRandom() * 170;
    return `<rect x="${getRandom() * 400 - 10}" y="${y + 2 + depth}" width="${6 + depth * getRandom() * 0.4}" height="${0.5 + depth / 130}" rx="1" fill="#fff" opacity="${0.1 + getRandom() * 0.3}"/>`;
  });
  return drawGradient(`M0 ${y}H400V400H0z`, topColor, bottomColor) + ripples;
}

export function drawMeadow(top: number, bottom: number, flowerColors: string[]): string {
  return drawMany(260, `${top}`, (getRandom, index) => {
    const [x, y, lean] = [
      getRandom() * 400,
      top + getRandom() * (bottom - top),
      getRandom() * 8 - 4,
    ];
    const height = 4 + (14 * (y - top)) / (bottom - top);
    const color = flowerColors[index % 9];
    const flower = color
      ? `<circle cx="${x + lean}" cy="${y - height}" r="${height / 7}" fill="${color}"/>`
      : '';
    return `<path d="M${x} ${y}q0 ${-height / 2} ${lean} ${-height}" stroke="${index % 2 ? '#2f6233' : '#9cc45c'}" stroke-width=".9" fill="none"/>${flower}`;
  });
}

export function drawBirds(x: number, y: number): string {
  return drawMany(5, `${x}`, (getRandom) =>
    drawAt(
      x + getRandom() * 70,
      y + getRandom() * 30,
      0.5 + getRandom() * 0.5,
      '<path d="M-7 0q4-4 7 1q3-5 7-1" stroke="#33405c" stroke-width="1.2" fill="none"/>',
    ),
  );
}

/** A standing figure, 60 units tall, with its feet at the origin. */
export function drawPerson(
  x: number,
  y: number,
  scale: number,
  shirtColor: string,
  skinColor: string,
  isCheering = false,
): string {
  const arms = isCheering ? 'M-6-42l-8-8-2-10M6-42l8-8 2-10' : 'M-7-42l-4 10 1 9M7-42l4 10-1 9';
  return drawAt(
    x,
    y,
    scale,
    `<ellipse rx="12" ry="2" opacity=".18"/><g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-3-24l-2 22M3-24l2 22" stroke="#26324d" stroke-width="5.5"/><path d="${arms}" stroke="${skinColor}" stroke-width="3.6"/></g>
    <path d="M-9-40q0-6 9-6t9 6l-2 18H-7z" fill="${shirtColor}"/><circle cy="-53" r="6.2" fill="${skinColor}"/>
    <path d="M-6.5-53a6.5 7 0 0 1 13 0q-5-1-8-4-2 3-5 4z" fill="#35241c"/><path d="M-2-50.5q2 2 4 0" stroke="#35241c" stroke-width=".7" fill="none"/>`,
  );
}

export function drawBunting(y: number): string {
  const colors = ['#e2543e', '#f7b538', '#3d8ea6', '#f6efe0', '#6aa84f'];
  const flags = drawMany(15, 'bunting', (_getRandom, index) => {
    const position = (index + 0.5) / 15;
    return `<path transform="translate(${position * 400} ${y + 120 * position * (1 - position)}) rotate(${17 - 34 * position})" d="M-10 0h20L0 22z" fill="${colors[index % colors.length]}"/>`;
  });
  return `<path d="M0 ${y}q200 60 400 0" stroke="#5b4636" fill="none"/>${flags}`;
}

// `npm run art`: writes the icons, the splash image and the sample issue's pictures to assets/.
import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { renderScene, type SceneName } from '../dev/seed/scenes/renderScene';

const NAVY = '#032557';
const ORANGE = '#FA7C05';
const PAPER = '#FBF7EE';
const SAMPLE_SCENES: SceneName[] = ['birthday', 'cake', 'cat', 'crag', 'lighthouse', 'sheep'];
const SAMPLE_LONG_EDGE = 1040;

// The mark, in a 100-unit box: a front page with a folded corner, on which a pen nib stands.
const SHEET = 'M22 12h56a4 4 0 0 1 4 4v52L62 88H22a4 4 0 0 1-4-4V16a4 4 0 0 1 4-4z';
const FOLD = 'M82 68 62 88V72a4 4 0 0 1 4-4z';
const PRINT = 'M26 20h48v4.5H26zM26 27h48v1.5H26zM40 34h20l-1.5 7 6 13L50 79 35.5 54l6-13z';
const NIB_SLIT = 'M49.1 80V58.5a3.6 3.6 0 1 1 1.8 0V80zM39 39.5h22v1.6H39z';

const COLOR_MARK = `<path d="${SHEET}" fill="${PAPER}"/><path d="${PRINT}" fill="${NAVY}"/><path d="${NIB_SLIT}" fill="${PAPER}"/><path d="${FOLD}" fill="${ORANGE}"/>`;
const SILHOUETTE = `<mask id="mark"><path d="${SHEET}" fill="#fff"/><path d="${PRINT}"/><path d="${NIB_SLIT}" fill="#fff"/><path d="${FOLD}" fill="#fff" stroke="#000" stroke-width="2"/></mask>
  <rect width="100" height="100" fill="#fff" mask="url(#mark)"/>`;

function renderMark(mark: string, size: number, scale: number) {
  const content = `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g>`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`,
    ),
  );
}

async function main(): Promise<void> {
  // The App Store rejects an icon with an alpha channel. Android crops an adaptive icon to its middle 61%.
  await renderMark(COLOR_MARK, 1024, 0.9).flatten({ background: NAVY }).toFile('assets/icon.png');
  await renderMark(COLOR_MARK, 1024, 0.58).toFile('assets/adaptive-icon.png');
  await renderMark(SILHOUETTE, 1024, 0.58).toFile('assets/monochrome-icon.png');
  await renderMark(SILHOUETTE, 96, 1.2).toFile('assets/notification-icon.png');
  await renderMark(COLOR_MARK, 1024, 1).toFile('assets/splash-icon.png');
  for (const name of SAMPLE_SCENES) {
    await writeFile(`assets/sample/${name}.jpg`, await renderScene(name, SAMPLE_LONG_EDGE));
  }
}

void main();

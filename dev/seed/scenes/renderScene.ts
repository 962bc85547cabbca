import sharp from 'sharp';

import { drawBirthdayTable, drawCat, drawCoffeeCake } from './interiors';
import {
  drawBalloons,
  drawBeach,
  drawCrag,
  drawGarden,
  drawHarbourTown,
  drawLake,
  drawLighthouse,
  drawSheep,
  drawSnowman,
} from './landscapes';

const SCENES = {
  balloons: drawBalloons,
  beach: drawBeach,
  birthday: drawBirthdayTable,
  cake: drawCoffeeCake,
  cat: drawCat,
  crag: drawCrag,
  garden: drawGarden,
  harbour: drawHarbourTown,
  lake: drawLake,
  lighthouse: drawLighthouse,
  sheep: drawSheep,
  snowman: drawSnowman,
};

export type SceneName = keyof typeof SCENES;

/** Returns a scene as a JPEG in 4:3. The lighthouse is upright, in 3:4. */
export function renderScene(name: SceneName, longEdge = 1200): Promise<Buffer> {
  const [width, height] = name === 'lighthouse' ? [300, 400] : [400, 300];
  const scale = longEdge / 400;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${SCENES[name]()}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 84 }).toBuffer();
}

import {
  drawAt,
  drawBirds,
  drawCloud,
  drawFir,
  drawGlow,
  drawGradient,
  drawHill,
  drawHouse,
  drawMany,
  drawMeadow,
  drawMountain,
  drawPerson,
  drawSky,
  drawSun,
  drawTree,
  drawWater,
} from './shapes';

const SHEEP = `<ellipse cy="1" rx="20" ry="3" opacity=".2"/><path d="M-10 0v-12M-4 1v-12M7 0v-12M12 1v-12" stroke="#33291f" stroke-width="2.6"/>
  <path d="M-18-14a7 7 0 0 1 0-11 8 8 0 0 1 11-6 8 8 0 0 1 13 0 8 8 0 0 1 12 7 7 7 0 0 1-2 12 9 9 0 0 1-13 3 9 9 0 0 1-12 0 7 7 0 0 1-9-5z" fill="#fbf6ea" stroke="#d9cfb8" stroke-width=".7"/>
  <ellipse cx="-14" cy="-23" rx="5" ry="7" fill="#33291f"/><ellipse cx="-14" cy="-26" rx="10" ry="2" fill="#33291f"/><circle cx="-14" cy="-30" r="3.6" fill="#fffdf6"/>
  <circle cx="-16" cy="-24" r=".9" fill="#fff"/><circle cx="-12" cy="-24" r=".9" fill="#fff"/>`;

export function drawSheep(): string {
  const car = `<rect x="-26" y="-6" width="9" height="9" rx="2" fill="#222"/><rect x="17" y="-6" width="9" height="9" rx="2" fill="#222"/><path d="M-30-3v-17l8-18h44l8 18v17z" fill="#d2452f"/>
    <path d="M-23-21l5-13h36l5 13z" fill="#cfe7f0"/><circle cx="-21" cy="-12" r="4" fill="#fff3c0"/><circle cx="21" cy="-12" r="4" fill="#fff3c0"/><rect x="-16" y="-47" width="32" height="9" rx="2" fill="#8a5a33"/>`;
  return [
    drawSky(170, '#6fb1e3', '#e6f1ee'),
    drawSun(330, 50, 15),
    drawCloud(90, 55, 1.2),
    drawCloud(250, 85, 0.7),
    drawHill(112, 12, '#9dbbb4', '#7fa79a'),
    drawHill(134, 10, '#a9c66a', '#6f9f4a'),
    drawHouse(78, 146, 0.7, '#b5482f'),
    drawTree(36, 152, 0.7, '#4c8341'),
    drawHill(166, 5, '#86b551', '#3f7a3a'),
    drawTree(345, 190, 1.5, '#3d7a3f'),
    drawGradient('M204 158q-30 30-164 142h330Q250 200 226 158z', '#dcc9a2', '#b59a6e'),
    drawAt(214, 190, 0.95, car),
    drawMeadow(262, 310, ['#fff', '#f7c948']),
    drawMany(26, 'sheep', (getRandom, index) =>
      drawAt(
        208 + (((index * 0.382) % 1) - 0.5) * (130 + index * 8) + getRandom() * 8,
        200 + index * 3.6,
        0.55 + index * 0.034,
        SHEEP,
      ),
    ),
  ].join('');
}

export function drawLighthouse(): string {
  const tower = `<path d="M-26 0l9-150h34L26 0z" fill="#fbf6ec"/><path d="M-24.2-30l1.8-30h44.8l1.8 30zM-20.6-90l1.8-30h37.6l1.8 30z" fill="#cf3f2e"/><path d="M6-150h11L26 0H9z" fill="#231a40" opacity=".2"/>
    <path d="M-7 0v-16a6 6 0 0 1 12 0V0zM-4-82h6v11h-6zM-4-140h6v10h-6z" fill="#2b3550"/><path d="M-12-178h24v26h-24z" fill="#ffe9a0"/><path d="M-23-154h46l-4 6h-38zM-16-177L0-194l16 17z" fill="#2b3550"/>
    <path d="M-22-154v-10h44v10M-12-178v24M12-178v24M0-200v46" stroke="#2b3550" stroke-width="1.3" fill="none"/>`;
  return [
    drawSky(250, '#2f4f8f', '#b487a8', '#ffc98a'),
    drawSun(60, 232, 16),
    drawCloud(70, 130, 0.9),
    drawCloud(260, 180, 0.7),
    drawBirds(30, 60),
    drawWater(245, '#d99a86', '#1d3f6e'),
    drawGradient('M60 400l22-50 20-8 16-34 40-12h142v104z', '#6b5a5c', '#2a2638'),
    drawGradient('M112 316l8-14 40-12h140v40q-70-16-110-8t-78-6z', '#7fa253', '#3f6b3c'),
    drawHouse(250, 300, 1.05, '#3b4766'),
    drawGlow(185, 100, 70, '#fff1c4'),
    '<path d="M185 100L0 62v62z" fill="#fff6cf" opacity=".25"/>',
    drawAt(185, 304, 1.22, tower),
    drawPerson(128, 314, 0.42, '#f7c948', '#e9b892'),
    drawPerson(140, 313, 0.45, '#3d8ea6', '#e9b892'),
    drawMany(
      30,
      'foam',
      (getRandom) =>
        `<ellipse cx="${40 + getRandom() * 50}" cy="${368 + getRandom() * 32}" rx="${4 + getRandom() * 10}" ry="2" fill="#fff" opacity=".5"/>`,
    ),
  ].join('');
}

export function drawSnowman(): string {
  const snowman = `<ellipse rx="46" ry="7" fill="#9db6dc" opacity=".6"/><path d="M-24-78l-32-18m10 6-3-12M24-78l34-12m-11 4 8 8" stroke="#5a3d2b" stroke-width="2.5" stroke-linecap="round"/>
    <g fill="#fff" stroke="#c9d8f0" stroke-width="1.5"><circle cy="-32" r="36"/><circle cy="-78" r="27"/><circle cy="-116" r="20"/></g>
    <path d="M-19-103q19 10 38 0l2 8q-6 4-10 4l4 26-10 2-3-26q-14 1-23-6z" fill="#d2452f"/><path d="M-15-132v-20h30v20h8v5h-46v-5z" fill="#26324d"/><path d="M0-117l22 4-22 3z" fill="#f58426"/>
    <g fill="#26324d"><circle cx="-7" cy="-120" r="2"/><circle cx="7" cy="-120" r="2"/><circle cx="-3" cy="-80" r="2.4"/><circle cx="-3" cy="-68" r="2.4"/><circle cx="-3" cy="-42" r="2.6"/></g>`;
  return [
    drawSky(200, '#4d6fb0', '#f3cfc0'),
    drawMountain(90, 60, 1.1, '#8496c6'),
    drawMountain(270, 40, 1.35, '#7487bd'),
    drawHill(172, 8, '#e9f0fb', '#b4c6e8'),
    drawMany(22, 'firs', (getRandom) =>
      drawFir(getRandom() * 400, 182 + getRandom() * 8, 0.45 + getRandom() * 0.35, '#35607a'),
    ),
    drawHouse(72, 204, 1.15, '#f4f8ff'),
    drawHill(216, 7, '#ffffff', '#b9cdee'),
    drawFir(372, 262, 2.1, '#1f4c58'),
    drawAt(215, 274, 1.08, snowman),
    drawPerson(128, 276, 1.15, '#f7b538', '#e9b892', true),
    drawPerson(305, 280, 0.95, '#3d8ea6', '#a8704a', true),
    drawMany(
      170,
      'snow',
      (getRandom) =>
        `<circle cx="${getRandom() * 400}" cy="${getRandom() * 300}" r="${0.5 + getRandom() * 1.3}" fill="#fff" opacity=".85"/>`,
    ),
  ].join('');
}

export function drawCrag(): string {
  const cracks = drawMany(
    46,
    'cracks',
    (getRandom) =>
      `<path d="M${150 + getRandom() * 240} ${95 + getRandom() * 180}l${getRandom() * 10 - 5} 18 ${getRandom() * 22 - 8} 5 2 16" stroke="${getRandom() < 0.6 ? '#4a3328' : '#f0cf9f'}" stroke-width="1.2" fill="none" opacity=".4"/>`,
  );
  return [
    drawSky(240, '#3f97d6', '#d9f0f2'),
    drawSun(60, 48, 14),
    drawCloud(130, 90, 0.9),
    drawMountain(40, 150, 0.9, '#8fb0cf'),
    drawHill(232, 9, '#6f9f7a', '#3d6f4c'),
    drawGradient(
      'M96 300l22-70 18-18-4-52 26-32 8-42 40-14 82-4 40 16 72-6v222z',
      '#d9a66c',
      '#7d5238',
    ),
    '<path d="M288 68l40 16 72-6v222H300l18-84-26-50 12-48z" fill="#3a2030" opacity=".28"/>',
    cracks,
    drawFir(350, 84, 0.9, '#2c5e45'),
    drawFir(378, 82, 1.15, '#234f3b'),
    '<path d="M232 71q-8 50-30 96t-40 120" stroke="#e2543e" stroke-width="1.4" fill="none"/>',
    drawPerson(236, 72, 0.78, '#0b6b3a', '#e9b892', true),
    drawPerson(266, 70, 0.72, '#ffd83d', '#8a5636', true),
    drawPerson(198, 208, 0.85, '#2b5aa8', '#d49a6f', true),
    drawMany(9, 'firs', (getRandom, index) =>
      drawFir(index * 13, 296 + getRandom() * 10, 0.9 + getRandom() * 0.7, '#1f4c38'),
    ),
  ].join('');
}

export function drawBeach(): string {
  const huts = ['#d2452f', '#f7b538', '#3d8ea6'].map((color, index) =>
    drawAt(
      34 + index * 46,
      226 + index * 3,
      1,
      `<path d="M-19 0v-36L0-52l19 16V0z" fill="${color}"/><path d="M-22-34L0-53l22 19" stroke="#fff" stroke-width="3" fill="none"/><path d="M-7 0v-28H7V0z" fill="#fff8ea"/><path d="M-13 0v-38M13 0v-38" stroke="#fff" opacity=".35" stroke-width="3"/>`,
    ),
  );
  return [
    drawSky(140, '#58a6dc', '#f4ecd8'),
    drawSun(300, 52, 16),
    drawCloud(90, 50, 1.1),
    drawCloud(215, 100, 0.6),
    drawBirds(170, 30),
    drawGradient('M0 138V96q50-6 84 14l46 28z', '#7da36a', '#d8d2be'),
    drawWater(136, '#2a7fae', '#7fe0d0'),
    drawAt(
      325,
      152,
      0.7,
      '<path d="M-20 0h40l-7 8h-27zM0-3v-46l22 46zM-3-3v-36l-15 36z" fill="#fff"/>',
    ),
    '<path d="M0 186q90 2 170 22t230 30v62H0z" fill="#fff" opacity=".85"/>',
    drawGradient('M0 194q90 2 166 22t234 32v52H0z', '#f3dcab', '#dcb678'),
    ...huts,
    drawPerson(232, 262, 1.15, '#d2452f', '#e9b892', true),
    drawPerson(282, 254, 0.85, '#f7b538', '#e9b892', true),
    drawPerson(326, 274, 1.25, '#26547c', '#a8704a'),
    drawMany(
      70,
      'pebbles',
      (getRandom) =>
        `<ellipse cx="${getRandom() * 400}" cy="${255 + getRandom() * 45}" rx="${0.8 + getRandom() * 2}" ry="1" fill="#9c7b4f" opacity=".5"/>`,
    ),
  ].join('');
}

function drawBalloon(x: number, y: number, scale: number, color: string): string {
  return drawAt(
    x,
    y,
    scale,
    `<path d="M-8 44l3 12h10l3-12" stroke="#4a3328" fill="none"/><rect x="-6" y="55" width="12" height="9" rx="2" fill="#8a5a33"/><path d="M-9 45C-58 0-36-40 0-40S58 0 9 45z" fill="${color}"/>
    <path d="M-5 45C-34 0-22-40 0-40S34 0 5 45z" fill="#fff3d9"/><path d="M-2 45C-12 0-8-40 0-40S12 0 2 45z" fill="${color}"/><path d="M9 45C58 0 36-40 0-40c26 8 34 44 9 85z" opacity=".14"/>`,
  );
}

export function drawBalloons(): string {
  return [
    drawSky(220, '#6a8fd0', '#f6c3a8', '#ffe7ae'),
    drawSun(110, 186, 17),
    drawCloud(330, 130, 0.9),
    drawCloud(60, 80, 0.7),
    drawHill(196, 10, '#b99fb8', '#9a8cb0'),
    drawHill(218, 9, '#8a9c8c', '#5f8270'),
    drawHouse(292, 240, 0.55, '#b5482f'),
    drawHouse(328, 243, 0.45, '#7a3d2f'),
    drawHill(250, 8, '#79a04e', '#2f6233'),
    drawTree(44, 280, 1.2, '#35683a'),
    drawBalloon(228, 78, 1.45, '#d2452f'),
    drawBalloon(120, 104, 0.62, '#26547c'),
    drawBalloon(340, 56, 0.5, '#f0a02a'),
    drawPerson(180, 284, 0.7, '#f6efe0', '#e9b892', true),
    drawMeadow(276, 308, ['#e2543e', '#fff']),
  ].join('');
}

export function drawLake(): string {
  const boat = `${drawPerson(-16, 16, 0.8, '#f7b538', '#e9b892')}${drawPerson(18, 14, 0.62, '#f6efe0', '#e9b892', true)}<path d="M-52-8H56L40 18h-78z" fill="#b5402c"/><path d="M-52-8H56l-3 5H-49z" fill="#f6efe0"/><path d="M-12-14l-44 36" stroke="#5a3d2b" stroke-width="2.4"/><ellipse cy="21" rx="52" ry="4" opacity=".2"/>`;
  const mountains = drawMountain(110, 44, 1.1, '#6f86b4') + drawMountain(270, 24, 1.3, '#5f77a8');
  return [
    drawSky(180, '#78b4e0', '#fbe6c8'),
    drawCloud(350, 50, 0.9),
    mountains,
    drawMany(60, 'shore', (getRandom) =>
      drawFir(
        getRandom() * 400,
        176,
        0.3 + getRandom() * 0.4,
        getRandom() < 0.3 ? '#c98a2e' : '#2c5e4f',
      ),
    ),
    drawWater(174, '#8fc0cf', '#123f5e'),
    `<g transform="translate(0 280) scale(1 -.6)" opacity=".2">${mountains}</g>`,
    drawAt(205, 238, 1.15, boat),
    drawBirds(30, 24),
  ].join('');
}

export function drawGarden(): string {
  const sunflower = `<path d="M0 0q-4-50 0-100" stroke="#3f7a3a" stroke-width="3" fill="none"/><path d="M-2-40q-24-4-26-20 20 0 26 20M-1-58q22-2 26-18-20-2-26 18" fill="#4c8f41"/>
    ${drawMany(16, 'petals', (_getRandom, index) => `<ellipse transform="translate(0 -104) rotate(${index * 22.5})" cy="-15" rx="4" ry="9" fill="${index % 2 ? '#f7b52c' : '#ffd04a'}"/>`)}<circle cy="-104" r="10" fill="#5a3520"/>`;
  const greenhouse =
    '<path d="M-55 0v-55L0-92l55 37V0z" fill="#d9f0ea" opacity=".8"/><path d="M-55 0v-55L0-92l55 37V0zM-55-55H55M-55-28H55M-34 0v-69M-14 0v-82M14 0v-82M34 0v-69" stroke="#fff" stroke-width="2.4" fill="none"/>';
  return [
    drawSky(180, '#7dbbe8', '#f3f3d8'),
    drawCloud(200, 44, 1),
    drawHill(140, 8, '#a3c48a', '#6f9f5a'),
    drawTree(40, 186, 1.8, '#4c8341'),
    drawTree(360, 176, 1.3, '#5d9345'),
    drawMany(
      34,
      'fence',
      (_getRandom, index) => `<path d="M${index * 12} 196v-32l4-5 4 5v32z" fill="#f8f1e0"/>`,
    ),
    drawHill(194, 2, '#8dbb55', '#3f7a3a'),
    drawAt(130, 218, 1.1, greenhouse),
    drawGradient('M20 300l34-62h170l-4 62z', '#7a5236', '#4a2f20'),
    drawMany(18, 'cabbages', (_getRandom, index) =>
      drawAt(
        68 - Math.floor(index / 6) * 9 + (index % 6) * (27 + Math.floor(index / 6) * 1.6),
        248 + Math.floor(index / 6) * 19,
        1,
        '<ellipse rx="11" ry="7" fill="#4f9a4a"/><circle cy="-2" r="6" fill="#a9d67c"/>',
      ),
    ),
    drawPerson(252, 268, 1.45, '#35577a', '#e9b892'),
    drawAt(312, 296, 1.75, sunflower),
    drawAt(366, 304, 1.3, sunflower),
  ].join('');
}

export function drawHarbourTown(): string {
  const colors = ['#d2654a', '#f0c060', '#5f93a8', '#f3e6cf', '#8aa06a', '#b5566a'];
  const houses = drawMany(9, 'houses', (getRandom, index) => {
    const [left, top] = [index * 46 - 6, 84 + getRandom() * 44];
    const windows = drawMany(
      8,
      `${index}`,
      (getLight, windowIndex) =>
        `<rect x="${left + 9 + (windowIndex % 2) * 18}" y="${top + 8 + Math.floor(windowIndex / 2) * 21}" width="10" height="13" fill="${getLight() < 0.5 ? '#ffe29a' : '#33405c'}" stroke="#fff" stroke-width="1.2"/>`,
    );
    return `<path d="M${left} 215V${top}l23-26 23 26V215z" fill="${colors[index % colors.length]}"/><path d="M${left} ${top}l23-26 23 26" stroke="#43302c" stroke-width="3" fill="none"/>${windows}`;
  });
  return [
    drawSky(200, '#3f66ad', '#f7c9a0'),
    drawCloud(90, 42, 0.9),
    drawCloud(310, 34, 0.7),
    drawWater(214, '#527fa0', '#142f55'),
    houses,
    `<g transform="translate(0 350) scale(1 -.6)" opacity=".28">${houses}</g>`,
    '<path d="M0 210h400v12H0z" fill="#6b6260"/>',
    drawPerson(150, 212, 0.5, '#fff', '#8a5636'),
    drawPerson(166, 212, 0.48, '#d2452f', '#e9b892', true),
    drawAt(
      285,
      262,
      1.2,
      '<path d="M-42 0h88L34 16h-66z" fill="#1d2c4d"/><path d="M0-3v-84l38 84zM-4-3v-66l-30 66z" fill="#fff8ea"/>',
    ),
  ].join('');
}

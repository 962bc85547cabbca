import {
  drawAt,
  drawBunting,
  drawCloud,
  drawGlow,
  drawGradient,
  drawMany,
  drawSky,
} from './shapes';

function drawTowels(x: number, y: number, width: number, colors: string[]): string {
  return colors
    .map((color, index) => {
      const [left, top] = [x + (index % 2) * 5, y - (index + 1) * 19];
      return `<rect x="${left}" y="${top}" width="${width}" height="19" rx="9" fill="${color}"/><path d="M${left + 10} ${top + 10}h${width - 10}" stroke="#000" opacity=".14"/><path d="M${left + width - 26} ${top}v19m7-19v19" stroke="#fff" stroke-width="2.5" opacity=".55"/>`;
    })
    .join('');
}

export function drawCat(): string {
  const eye =
    '<path d="M-11 1q10-15 22 0-11 11-22 0z" fill="#b9cf58" stroke="#4a2a14" stroke-width="1.5"/><ellipse rx="2.8" ry="6" fill="#20160f"/><circle cx="3" cy="-3" r="1.5" fill="#fff"/>';
  const head = `<path d="M-46-14l-4-48 34 24h32l34-24-4 48q10 24-6 40Q24 42 0 42t-40-16q-16-16-6-40z" fill="#e8963f"/><path d="M-43-26l-2-26 20 15zM43-26l2-26-20 15z" fill="#f2b8a2"/>
    <path d="M0-37v16M-11-36l3 13M11-36l-3 13M-49 0l13 3M-48 11l12-1M49 0l-13 3M48 11l-12-1" stroke="#b9631f" stroke-width="4" stroke-linecap="round"/>
    <path d="M0 2q-8 10-20 16-4 22 20 23 24-1 20-23Q8 12 0 2z" fill="#fdf1de"/>${drawAt(-21, -4, 1, eye)}${drawAt(21, -4, 1, eye)}<path d="M-6 13h12l-6 8z" fill="#d9706a"/>
    <path d="M0 21q-3 9-11 5M0 21q3 9 11 5" stroke="#6b3d22" stroke-width="1.3" fill="none"/><path d="M-16 20l-48-6M-16 24l-46 6M16 20l48-6M16 24l46 6" stroke="#fff" stroke-width=".9"/>`;
  return [
    drawSky(300, '#4a3326', '#8a5f3c'),
    drawMany(
      10,
      'boards',
      (_getRandom, index) => `<path d="M${index * 42} 0v300" stroke="#2a1a12" opacity=".35"/>`,
    ),
    drawGlow(200, 140, 220, '#ffc878'),
    '<path d="M0 52h400v10H0zM0 278h400v22H0z" fill="#c99a62"/><path d="M0 62h400v8H0z" opacity=".2"/>',
    drawTowels(20, 52, 110, ['#f3e6cf', '#8fb3c4', '#f3e6cf']),
    drawTowels(250, 52, 120, ['#c9706a', '#f3e6cf']),
    drawTowels(-50, 278, 104, ['#8aa06a', '#f3e6cf', '#8aa06a', '#e9c46a', '#f3e6cf', '#c9706a']),
    drawTowels(76, 278, 280, ['#3d6f8f', '#f6efe0', '#7fb0bf']),
    drawGradient('M130 224q-6-84 96-92 104-2 108 74 0 18-20 18z', '#eda24c', '#cf7a2a'),
    '<path d="M244 135q12 16 6 36M270 139q12 16 5 36M295 151q9 14 3 30" stroke="#b9631f" stroke-width="7" stroke-linecap="round" fill="none"/><path d="M326 208q26 14 14 48" stroke="#d9852f" stroke-width="17" stroke-linecap="round" fill="none"/>',
    '<ellipse cx="144" cy="219" rx="22" ry="11" fill="#fdf1de"/><ellipse cx="196" cy="221" rx="22" ry="11" fill="#fdf1de"/><path d="M136 220v9M147 221v9M190 223v9M201 223v9" stroke="#c9a27a"/>',
    drawAt(168, 158, 1.2, head),
  ].join('');
}

function drawCup(x: number, y: number, scale: number): string {
  return drawAt(
    x,
    y,
    scale,
    `<ellipse rx="38" ry="10" fill="#fff" stroke="#35577a" stroke-width="1.5"/><path d="M22-28q22-2 14 14-4 6-16 4" stroke="#fff" stroke-width="5" fill="none"/><path d="M-25-34q0 36 25 36t25-36z" fill="#fff"/>
    <path d="M-23-20q23 10 46 0" stroke="#35577a" stroke-width="4" fill="none"/><ellipse cy="-34" rx="25" ry="7" fill="#6b3d22" stroke="#fff" stroke-width="3"/><path d="M-6-46q-8-10 0-18t0-18M8-46q-6-8 0-15" stroke="#fff" stroke-width="2.5" stroke-linecap="round" fill="none" opacity=".6"/>`,
  );
}

/** A layered cake whose top is centred on the origin. */
function drawCake(spongeColor: string, icingColor: string): string {
  return `<ellipse cy="76" rx="108" ry="25" opacity=".18"/><ellipse cy="70" rx="104" ry="25" fill="#fff" stroke="#d9d2c4"/><path d="M-80 0v62a80 21 0 0 0 160 0V0z" fill="${spongeColor}"/>
    <path d="M-80 26a80 21 0 0 0 160 0M-80 45a80 21 0 0 0 160 0" stroke="${icingColor}" stroke-width="6" fill="none"/><path d="M44 18v62q36-8 36-18V0z" opacity=".12"/><ellipse rx="81" ry="22" fill="${icingColor}"/>`;
}

function drawTablecloth(color: string): string {
  const stripes = drawMany(
    13,
    'cloth',
    (_getRandom, index) =>
      `<path d="M${index * 36 - 20} 176h18l${(index - 6) * 12 + 6} 124h-30zM0 ${178 + index * index * 2.4 + index * 8}h400v${4 + index * 1.6}H0z" fill="${color}" opacity=".3"/>`,
  );
  return `<path d="M0 176h400v124H0z" fill="#fbf3e4"/>${stripes}`;
}

function drawOnRim(count: number, content: string): string {
  return drawMany(count, 'rim', (_getRandom, index) =>
    drawAt(
      64 * Math.cos((index / count) * 2 * Math.PI),
      15 * Math.sin((index / count) * 2 * Math.PI),
      1,
      content,
    ),
  );
}

export function drawCoffeeCake(): string {
  const walnut =
    '<ellipse cy="-1" rx="10" ry="6" fill="#f7e6c8"/><ellipse cy="-5" rx="7" ry="4.5" fill="#8a5428"/><path d="M-6-5q3-3 6 0t6 0" stroke="#5a3316" fill="none"/>';
  return [
    drawSky(180, '#7f9f94', '#a9c0ae'),
    '<rect x="226" y="14" width="140" height="132" fill="#bfe0f2"/>',
    drawCloud(280, 64, 0.8),
    '<path d="M226 146v-26q70-26 140-4v30z" fill="#8dbb6a"/><path d="M226 14h140v132H226zM296 14v132M226 80h140" stroke="#fbf6ea" stroke-width="6" fill="none"/>',
    '<path d="M20 72h150v6H20z" fill="#8a5a33"/>',
    drawMany(
      4,
      'jars',
      (_getRandom, index) =>
        `<rect x="${30 + index * 34}" y="${34 + (index % 2) * 8}" width="25" height="${38 - (index % 2) * 8}" rx="5" fill="${index % 2 ? '#b5402c' : '#e9c46a'}"/><rect x="${32 + index * 34}" y="${29 + (index % 2) * 8}" width="21" height="6" fill="#f6efe0"/>`,
    ),
    drawTablecloth('#c9473a'),
    drawGlow(280, 110, 190, '#fff1c4'),
    drawAt(160, 150, 1.25, drawCake('#9a6234', '#e6c596') + drawOnRim(10, walnut)),
    drawCup(334, 268, 1.15),
  ].join('');
}

export function drawBirthdayTable(): string {
  const candle = `<rect x="-2" y="-28" width="4" height="28" fill="#5fa8c4"/>${drawGlow(0, -35, 15, '#ffd27a')}<path d="M0-43q7 10 0 14-7-4 0-14z" fill="#fff0a8"/>`;
  const gift =
    '<path d="M-30 0v-46h60V0z" fill="#3d8ea6"/><path d="M-33-46v-11h66v11z" fill="#54a8bf"/><path d="M-5 0v-57h10V0zM0-57q-26-24-24-4 2 6 24 4 26-24 24-4-2 6-24 4z" fill="#f7c948"/>';
  return [
    drawSky(180, '#27325c', '#6a4a6a'),
    drawMany(
      40,
      'lights',
      (getRandom) =>
        `<circle cx="${getRandom() * 400}" cy="${getRandom() * 170}" r="${2 + getRandom() * 8}" fill="#ffd98a" opacity="${0.08 + getRandom() * 0.2}"/>`,
    ),
    drawBunting(8),
    drawTablecloth('#8a6aa0'),
    drawGlow(200, 130, 170, '#ffc878'),
    drawAt(200, 160, 1.2, drawCake('#e98f9a', '#fff6ea') + drawOnRim(8, candle)),
    drawAt(44, 272, 1.1, gift),
    drawCup(354, 276, 0.9),
  ].join('');
}

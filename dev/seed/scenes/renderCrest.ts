import sharp from 'sharp';

const SHIELD = 'M50 3 94 14v42c0 28-20 46-44 57C26 102 6 84 6 56V14z';

/** Returns the demo club's crest, two peaks on a shield of `color`, as a transparent PNG. */
export function renderCrest(color: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="580" viewBox="0 0 100 116">
    <clipPath id="shield"><path d="${SHIELD}"/></clipPath>
    <g clip-path="url(#shield)">
      <path d="${SHIELD}" fill="${color}"/>
      <circle cx="70" cy="33" r="10" fill="#FFD83D"/>
      <path d="M0 86 38 30l19 28 10-12 33 42v30H0z" fill="#FFFFFF"/>
      <path d="m38 30 4 22-8 12 7 22H0zM67 46l2 16-7 10-5-14z" fill="#D9CBD0"/>
      <path d="M0 82q25-9 50 0t50 0v36H0z" fill="#FFD83D"/>
      <path d="M0 90q25-9 50 0t50 0v28H0z" fill="${color}"/>
    </g>
    <path d="${SHIELD}" fill="none" stroke="${color}" stroke-width="4" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

import { spawnSync } from 'node:child_process';

import sharp from 'sharp';

import { createImagePdf } from './createImagePdf';

const A4_PAGE = { number: 1, width: 595.28, height: 841.89 };

function createImage(background = 'white') {
  return sharp({ create: { width: 30, height: 20, channels: 3, background } });
}

async function createOnePagePdf(image, title = 'Home Times') {
  const jpeg = await image.toBuffer();
  return createImagePdf(title, [A4_PAGE], async () => jpeg.toString('base64'));
}

/** Poppler repairs a damaged file and reports that on stderr, so any such output is an error. */
function runPoppler(command, args, pdf) {
  const { stdout, stderr } = spawnSync(command, [...args, '-'], { input: pdf });
  if (stderr.length > 0) throw new Error(`${command} reported: ${stderr}`);
  return stdout;
}

it('fills each page with its capture, in order', async () => {
  const colors = ['black', 'white'];
  const pages = [1, 2].map((number) => ({ number, width: 30, height: 20 }));

  const pdf = await createImagePdf('Home Times', pages, async ({ number }) => {
    const jpeg = await createImage(colors[number - 1])
      .jpeg()
      .toBuffer();
    return jpeg.toString('base64');
  });

  const bitmaps = runPoppler('pdftoppm', ['-gray', '-r', '72'], pdf).toString('latin1');
  const [, ...pixelsByPage] = bitmaps.split('P5\n30 20\n255\n');
  const areLightByPage = pixelsByPage.map((pixels) => [...pixels].map((pixel) => pixel > '\x7f'));
  expect(areLightByPage).toEqual([Array(600).fill(false), Array(600).fill(true)]);
});

it("keeps a page's size in points", async () => {
  const pdf = await createOnePagePdf(createImage().jpeg());

  expect(String(runPoppler('pdfinfo', [], pdf))).toMatch(/Page size: +595.28 x 841.89 pts/);
});

it.each(['Grüße aus 東京 🎉', 'News :) \\ (draft >> endobj'])(
  'keeps the title %s',
  async (title) => {
    const pdf = await createOnePagePdf(createImage().jpeg(), title);

    expect(/Title: +(.*)/.exec(String(runPoppler('pdfinfo', [], pdf)))[1]).toBe(title);
  },
);

it.each([
  ['a baseline JPEG', 'rgb', (image) => image.jpeg()],
  ['a progressive JPEG', 'rgb', (image) => image.jpeg({ progressive: true })],
  ['a JPEG with metadata', 'rgb', (image) => image.withMetadata().jpeg()],
  ['a greyscale JPEG', 'gray', (image) => image.toColorspace('b-w').jpeg()],
])('embeds %s with its size in pixels as %s', async (_name, colorSpace, encodeImage) => {
  const pdf = await createOnePagePdf(encodeImage(createImage()));

  expect(String(runPoppler('pdfimages', ['-list'], pdf))).toMatch(
    new RegExp(`image +30 +20 +${colorSpace} `),
  );
});

it('rejects a capture that is not a JPEG', async () => {
  await expect(createOnePagePdf(createImage().png())).rejects.toThrow(
    'jpeg does not begin with a start-of-image marker',
  );
});

it('rejects a JPEG that ends before its frame header', async () => {
  const jpeg = await createImage().jpeg().toBuffer();

  const result = createImagePdf('Home Times', [A4_PAGE], async () =>
    jpeg.toString('base64', 0, 30),
  );

  await expect(result).rejects.toThrow('jpeg has no frame header in its 30 bytes');
});

it('starts the capture of a page only after the previous one has finished', async () => {
  const jpeg = await sharp({ create: { width: 2, height: 2, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const pages = [1, 2].map((number) => ({ number, width: 595, height: 842 }));
  const events = [];

  await createImagePdf('Home Times', pages, async ({ number }) => {
    events.push(`start ${number}`);
    await Promise.resolve();
    events.push(`end ${number}`);
    return jpeg.toString('base64');
  });

  expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

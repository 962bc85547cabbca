import sharp from 'sharp';

import { createTestImage } from '../../../test/support/photos';
import { createRenditions } from './createRenditions';

async function readLargestRendition(bytes) {
  const { files } = await createRenditions(bytes);
  return sharp(files.at(-1).bytes);
}

async function readPixel(image, left, top) {
  return [...(await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

describe('createRenditions', () => {
  it('limits the long edge to 520, 1040 and 1600 pixels', async () => {
    const { files } = await createRenditions(await createTestImage(2000, 1000).jpeg().toBuffer());

    const metadata = await Promise.all(files.map(({ bytes }) => sharp(bytes).metadata()));
    expect(metadata.map(({ width, height }) => [width, height])).toEqual([
      [520, 260],
      [1040, 520],
      [1600, 800],
    ]);
  });

  it('does not enlarge a small photo', async () => {
    const renditions = await createRenditions(await createTestImage(80, 60).jpeg().toBuffer());

    expect(renditions).toMatchObject({ width: 80, height: 60 });
  });

  it.each([
    [8000, 400, 1600, 80],
    [400, 8000, 80, 1600],
    [6000, 1, 1600, 1],
  ])('keeps all of a %ix%i image', async (sourceWidth, sourceHeight, width, height) => {
    const bytes = await createTestImage(sourceWidth, sourceHeight).png().toBuffer();

    expect(await createRenditions(bytes)).toMatchObject({ width, height });
  });

  it.each([
    [2, 70, 10],
    [3, 70, 50],
    [4, 10, 50],
    [5, 10, 10],
    [6, 50, 10],
    [7, 50, 70],
    [8, 10, 70],
  ])(
    'moves the top left corner of EXIF orientation %i to (%i, %i)',
    async (orientation, left, top) => {
      const corner = await createTestImage(20, 20, 'black').png().toBuffer();
      const bytes = await createTestImage(80, 60, 'white')
        .composite([{ input: corner, left: 0, top: 0 }])
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();

      const [red] = await readPixel(await readLargestRendition(bytes), left, top);

      expect(red).toBeLessThan(20);
    },
  );

  it('strips the location from a photo that needs no resizing', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
    const bytes = await createTestImage().withExif(exif).jpeg().toBuffer();

    const metadata = await (await readLargestRendition(bytes)).metadata();

    expect(metadata.exif).toBeUndefined();
  });

  it('flattens transparency onto white', async () => {
    const bytes = await createTestImage(40, 40, '#00000000').png().toBuffer();

    expect(await readPixel(await readLargestRendition(bytes), 20, 20)).toEqual([255, 255, 255]);
  });

  it.each(['cmyk', 'b-w'])('converts colour space %s to sRGB', async (colorSpace) => {
    const bytes = await createTestImage().toColourspace(colorSpace).jpeg().toBuffer();

    expect(await (await readLargestRendition(bytes)).metadata()).toMatchObject({ space: 'srgb' });
  });

  it.each([
    ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['PDF', '%PDF-1.4'],
  ])('refuses %s and names the format', async (format, header) => {
    await expect(createRenditions(Buffer.from(header, 'latin1'))).rejects.toMatchObject({
      code: 'photoFormatUnsupported',
      params: { format },
    });
  });

  it.each(['', 'not an image', '\xff\xd8\xff\xe0 corrupt'])(
    'refuses %j as unreadable',
    async (text) => {
      await expect(createRenditions(Buffer.from(text, 'latin1'))).rejects.toMatchObject({
        code: 'photoUnreadable',
      });
    },
  );

  it('refuses a truncated JPEG as unreadable', async () => {
    const bytes = await createTestImage(800, 600).jpeg().toBuffer();

    await expect(createRenditions(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      code: 'photoUnreadable',
    });
  });

  it('refuses more than 50 megapixels from the header alone', async () => {
    const bytes = await createTestImage().jpeg().toBuffer();
    const frameSizeOffset = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    bytes.writeUInt16BE(8000, frameSizeOffset);
    bytes.writeUInt16BE(8000, frameSizeOffset + 2);

    await expect(createRenditions(bytes)).rejects.toMatchObject({
      code: 'photoTooLarge',
      params: { limit: 50_000_000 },
    });
  });
});

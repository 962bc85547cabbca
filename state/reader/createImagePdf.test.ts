import sharp from 'sharp';

import { createImagePdf } from './createImagePdf';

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

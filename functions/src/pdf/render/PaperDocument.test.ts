import { inflateSync } from 'node:zlib';

import { findEmojiPath } from '../text/findEmojiPath';
import { PaperDocument } from './PaperDocument';

// Fails if an upgrade of PDFKit draws without `addContent`, or changes a page's stream.
it('writes PDFKit’s operators and its own in order, to one deflated stream', () => {
  const document = new PaperDocument('Home Times', 'en');

  document.addPage({ size: [400, 300] }).save();
  document.content.write('0 0 0 rg\n');
  document.rect(1, 2, 3, 4).fill().restore();
  document.endPage();
  document.end();

  const file = document.takeBytes().toString('latin1');
  const [, stream] = /\/Filter \/FlateDecode[^>]*>>\nstream\n(.*?)\nendstream/s.exec(file);
  expect(inflateSync(Buffer.from(stream, 'latin1')).toString()).toBe(
    '1 0 0 -1 0 300 cm\nq\n0 0 0 rg\n1 2 3 4 re\nf\nQ\n',
  );
});

// Fails if an upgrade of PDFKit writes without `push`, or embeds an image asynchronously.
it('has the whole file when end returns, also with a transparent image', () => {
  const document = new PaperDocument('Home Times', 'en');

  document.addPage().image(findEmojiPath('🎂'));
  document.endPage();
  document.end();

  expect(document.takeBytes().toString('latin1')).toMatch(/^%PDF-1\.4\n.*\/SMask.*%%EOF\n$/s);
});

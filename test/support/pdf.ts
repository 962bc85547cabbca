import { execFileSync } from 'node:child_process';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

/** Returns what `render` writes to the stream that it receives. */
export async function collectPdf(render) {
  const output = new PassThrough();
  const [bytes] = await Promise.all([buffer(output), render(output)]);
  return bytes;
}

/** Runs a tool of poppler-utils on `bytes`; `-` in `args` names them. */
export function runPdfTool(name, bytes, args) {
  return execFileSync(name, args, { input: bytes }).toString();
}

/** Returns the text in lower case without spaces or hyphens, which typesetting adds and removes. */
export function readCompactText(bytes) {
  return runPdfTool('pdftotext', bytes, ['-raw', '-', '-'])
    .replace(/[\s\u00ad\u2010-]/g, '')
    .toLowerCase();
}

export function countJpegs(bytes) {
  return bytes.toString('latin1').split('/DCTDecode').length - 1;
}

/** Returns the object behind a URL of `FakeMediaStore`. */
export function downloadMedia(backend, url) {
  return backend.services.mediaStore.getBytes(url.split('/media/')[1]);
}

export async function listPdfKeys(backend) {
  return (await backend.services.mediaStore.listKeys()).filter((key) => key.endsWith('.pdf'));
}

/** Runs `action` once, after the next PDF is rendered and before the media store has it. */
export function runBeforeUpload(backend, action) {
  const { mediaStore } = backend.services;
  const put = mediaStore.put.bind(mediaStore);
  jest.spyOn(mediaStore, 'put').mockImplementationOnce(async (...args) => {
    await action();
    await put(...args);
  });
}

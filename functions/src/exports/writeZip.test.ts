import { PassThrough, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { readZip } from '@/test/support/zip';

import { writeZip } from './writeZip';

const MODIFIED_AT = Date.parse('2027-01-10T08:00:00Z');

function createEntry(path, loadBytes = async () => Buffer.from(path)) {
  return { path, modifiedAt: MODIFIED_AT, loadBytes };
}

async function collectZip(entries, onProgress = async () => {}) {
  const output = new PassThrough();
  const [bytes] = await Promise.all([buffer(output), writeZip(entries, output, onProgress)]);
  return readZip(bytes);
}

it('writes each entry under its path', async () => {
  const files = await collectZip([createEntry('data.json'), createEntry('Fotos/Győző.jpg')]);

  expect(files).toEqual({
    'data.json': Buffer.from('data.json'),
    'Fotos/Győző.jpg': Buffer.from('Fotos/Győző.jpg'),
  });
});

it('skips an entry without bytes', async () => {
  const files = await collectZip([createEntry('a.jpg', async () => null), createEntry('b.jpg')]);

  expect(Object.keys(files)).toEqual(['b.jpg']);
});

it('reports the written fraction after each entry', async () => {
  const onProgress = jest.fn();

  await collectZip([createEntry('a.jpg'), createEntry('b.jpg')], onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('loads a bounded number of entries ahead of a slow output', async () => {
  const entrySize = 100_000;
  let [loadedByteCount, writtenByteCount, maxPendingByteCount] = [0, 0, 0];
  async function loadBytes() {
    loadedByteCount += entrySize;
    maxPendingByteCount = Math.max(maxPendingByteCount, loadedByteCount - writtenByteCount);
    return Buffer.alloc(entrySize);
  }
  const output = new Writable({
    write(chunk, _encoding, callback) {
      writtenByteCount += chunk.length;
      setTimeout(callback, 1);
    },
  });
  const entries = Array.from({ length: 60 }, (_, index) => createEntry(`${index}.jpg`, loadBytes));

  await writeZip(entries, output, async () => {});

  expect(maxPendingByteCount).toBeLessThanOrEqual(15 * entrySize);
});

it('rejects and leaves the output unfinished if an entry fails', async () => {
  const output = new PassThrough().resume();
  const entries = [
    createEntry('a.jpg'),
    createEntry('b.jpg', () => Promise.reject(new Error('503'))),
  ];

  await expect(writeZip(entries, output, async () => {})).rejects.toThrow('503');

  expect(output).toMatchObject({ destroyed: true, writableEnded: false });
});

it('rejects if the output fails', async () => {
  const output = new Writable({
    write: (_chunk, _encoding, callback) => callback(new Error('507')),
  });

  await expect(writeZip([createEntry('a.jpg')], output, async () => {})).rejects.toThrow('507');
});

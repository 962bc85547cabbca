import { PassThrough, type Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import { pMapIterable } from 'p-map';
import { ZipFile } from 'yazl';

import type { ExportEntry } from './ExportPlan';

/** The number of entries that are loaded ahead of the output, which bounds the memory. */
const PREFETCH_COUNT = 8;
const COMPRESSED_FILE = /\.(jpg|pdf)$/;

/**
 * Streams `entries` to `output` as a ZIP. `onProgress` receives the
 * written fraction of the entries. If it or an entry rejects, `output` is destroyed unfinished.
 */
export async function writeZip(
  entries: readonly ExportEntry[],
  output: Writable,
  onProgress: (progress: number) => Promise<void>,
): Promise<void> {
  const zip = new ZipFile();
  const controller = new AbortController();
  const { signal } = controller;

  async function addEntries(): Promise<void> {
    const loadedEntries = pMapIterable(
      entries,
      async (entry, index) => ({ ...entry, index, bytes: await entry.loadBytes() }),
      { concurrency: PREFETCH_COUNT },
    );
    for await (const { path, modifiedAt, index, bytes } of loadedEntries) {
      if (bytes === null) continue;
      // `addBuffer` would ignore backpressure, and keep every buffer until the ZIP is complete.
      const input = new PassThrough().end(bytes);
      const compress = !COMPRESSED_FILE.test(path);
      zip.addReadStream(input, path, { mtime: new Date(modifiedAt), compress });
      await finished(input, { signal });
      await onProgress((index + 1) / entries.length);
    }
    zip.end();
  }

  try {
    await Promise.all([addEntries(), pipeline(zip.outputStream, output, { signal })]);
  } finally {
    controller.abort();
  }
}

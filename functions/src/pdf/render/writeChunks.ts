import { once } from 'node:events';
import type { Writable } from 'node:stream';

/** A chunk of this many bytes, such as a photo, is cheaper to write by itself than to copy. */
const MIN_SEPARATE_CHUNK_LENGTH = 16 * 1024;

function mergeSmallChunks(chunks: Uint8Array[]): Uint8Array[] {
  const mergedChunks: Uint8Array[] = [];
  let start = 0;
  chunks.forEach((chunk, index) => {
    if (chunk.length < MIN_SEPARATE_CHUNK_LENGTH) return;
    mergedChunks.push(Buffer.concat(chunks.slice(start, index)), chunk);
    start = index + 1;
  });
  return [...mergedChunks, Buffer.concat(chunks.slice(start))];
}

/** Waits for the earlier writes, but not for this one, so that the caller's next work overlaps it. */
export async function writeChunks(output: Writable, chunks: Uint8Array[]): Promise<void> {
  if (output.writableNeedDrain) await once(output, 'drain');
  if (output.destroyed) throw output.errored ?? new Error('output was destroyed before its end');
  output.cork();
  for (const chunk of mergeSmallChunks(chunks)) output.write(chunk);
  output.uncork();
}

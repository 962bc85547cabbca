const WAV_HEADER_BYTE_COUNT = 44;
const SAMPLE_BYTE_COUNT = 2;
const FULL_SCALE = 2 ** 15;
const SILENCE_DB = -60;

/** Returns the loudness of 16-bit samples, from 0 at -60 dB to 1 at full scale. */
export function getAudioLevel(pcm: ArrayBuffer): number {
  const samples = new Int16Array(pcm);
  const squareSum = samples.reduce((sum, sample) => sum + (sample / FULL_SCALE) ** 2, 0);
  const decibels = 10 * Math.log10(squareSum / Math.max(1, samples.length));
  return Math.max(0, 1 - decibels / SILENCE_DB);
}

/** Returns a WAV file of mono, 16-bit, little-endian samples. */
export function encodeWav(chunks: ArrayBuffer[], sampleRate: number): Uint8Array {
  const dataByteCount = chunks.reduce((sum, chunk) => sum + chunk.byteLength, 0);
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + dataByteCount);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // Size of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * SAMPLE_BYTE_COUNT, true);
  header.setUint16(32, SAMPLE_BYTE_COUNT, true);
  header.setUint16(34, 8 * SAMPLE_BYTE_COUNT, true);
  writeTag(36, 'data');
  header.setUint32(40, dataByteCount, true);

  let offset = WAV_HEADER_BYTE_COUNT;
  for (const chunk of chunks) {
    bytes.set(new Uint8Array(chunk), offset);
    offset += chunk.byteLength;
  }
  return bytes;
}

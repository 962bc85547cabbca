export interface JpegFrame {
  width: number;
  height: number;
  componentCount: number;
}

const START_OF_IMAGE_MARKER = 0xffd8;
/** Baseline, extended and progressive: the encodings that a PDF can hold. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MARKER_LENGTH = 2;
/** The marker, the segment length, the precision, the height, the width and the component count. */
const FRAME_HEADER_LENGTH = 10;

/** Returns the size in pixels and the number of colour components of the image in `jpeg`. */
export function readJpegFrame(jpeg: Uint8Array): JpegFrame {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  if (jpeg.length < MARKER_LENGTH || view.getUint16(0) !== START_OF_IMAGE_MARKER)
    throw new Error('jpeg does not begin with a start-of-image marker');
  let offset = MARKER_LENGTH;
  while (offset + FRAME_HEADER_LENGTH <= jpeg.length) {
    if (FRAME_MARKERS.includes(view.getUint16(offset))) {
      return {
        height: view.getUint16(offset + 5),
        width: view.getUint16(offset + 7),
        componentCount: view.getUint8(offset + 9),
      };
    }
    offset += MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  }
  throw new Error(`jpeg has no frame header in its ${jpeg.length} bytes`);
}

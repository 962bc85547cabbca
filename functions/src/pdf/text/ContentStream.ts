const INITIAL_CAPACITY = 32 * 1024;

/**
 * The operators of one page. A page has thousands of short parts, which are several times faster to
 * copy into one buffer than to concatenate.
 */
export class ContentStream {
  private bytes = Buffer.allocUnsafe(INITIAL_CAPACITY);
  private length = 0;

  /** Each character of `text` is one byte. */
  write(text: string): void {
    const { length } = this;
    this.length += text.length;
    if (this.length > this.bytes.length) this.bytes = Buffer.concat([this.bytes], 2 * this.length);
    const { bytes } = this;
    for (let index = 0; index < text.length; index++)
      bytes[length + index] = text.charCodeAt(index);
  }

  /** Empties the stream, and returns its bytes. They are valid until the next `write`. */
  takeBytes(): Buffer {
    const bytes = this.bytes.subarray(0, this.length);
    this.length = 0;
    return bytes;
  }
}

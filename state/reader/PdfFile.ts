/** The comment with bytes above 127 marks the file as binary. */
const HEADER = '%PDF-1.4\n%äöüß\n';
const OFFSET_DIGIT_COUNT = 10;

/** Returns `text` as a PDF string in UTF-16BE, in which no character needs escaping. */
export function formatPdfString(text: string): string {
  const codeUnits = text.split('').map((unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  return `<feff${codeUnits.join('')}>`;
}

/** Writes the objects and the cross-reference table of a PDF (ISO 32000-1, section 7.5). */
export class PdfFile {
  private readonly chunks: Uint8Array[] = [];
  private readonly offsetByReference = new Map<string, number>();
  private byteCount = 0;

  constructor() {
    this.appendText(HEADER);
  }

  /** Returns a reference, such as `3 0 R`, to an object that `writeObject` must write later. */
  reserveObject(): string {
    const reference = `${this.offsetByReference.size + 1} 0 R`;
    this.offsetByReference.set(reference, 0);
    return reference;
  }

  /** Writes a dictionary of `entries`, with `stream` if given, and returns its reference. */
  addObject(entries: string, stream?: Uint8Array): string {
    const reference = this.reserveObject();
    this.writeObject(reference, entries, stream);
    return reference;
  }

  writeObject(reference: string, entries: string, stream?: Uint8Array): void {
    this.offsetByReference.set(reference, this.byteCount);
    this.appendText(`${reference.replace('R', 'obj')}\n`);
    if (stream) {
      this.appendText(`<< ${entries} /Length ${stream.length} >>\nstream\n`);
      this.appendBytes(stream);
      this.appendText('\nendstream\nendobj\n');
    } else {
      this.appendText(`<< ${entries} >>\nendobj\n`);
    }
  }

  /** Appends the cross-reference table and a trailer with `trailerEntries`, and returns the file. */
  finishFile(trailerEntries: string): Uint8Array {
    const tableOffset = this.byteCount;
    const rows = [...this.offsetByReference.values()].map(
      (offset) => `${String(offset).padStart(OFFSET_DIGIT_COUNT, '0')} 00000 n \n`,
    );
    const rowCount = rows.length + 1;
    this.appendText(`xref\n0 ${rowCount}\n0000000000 65535 f \n${rows.join('')}`);
    this.appendText(`trailer\n<< /Size ${rowCount} ${trailerEntries} >>\n`);
    this.appendText(`startxref\n${tableOffset}\n%%EOF\n`);

    const bytes = new Uint8Array(this.byteCount);
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  private appendText(text: string): void {
    this.appendBytes(new TextEncoder().encode(text));
  }

  private appendBytes(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.byteCount += bytes.length;
  }
}

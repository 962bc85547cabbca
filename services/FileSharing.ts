export type SharedFileType = 'pdf' | 'jpeg';

/** Hands files to other apps. Only the latest downloaded or written file is kept. */
export interface FileSharing {
  /** Resolves to the local URI. */
  downloadFile(url: string, fileName: string): Promise<string>;
  /** Resolves to the local URI. */
  writeFile(bytes: Uint8Array, fileName: string): Promise<string>;
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  /** Opens the system print dialog for a PDF. Resolves also when the user dismisses it. */
  printFile(uri: string): Promise<void>;
}

export interface StoredFile {
  path: string;
  byteCount: number;
}

/** Files in the app's document directory. Paths are relative, because an update can move it. */
export interface FileStore {
  /** Returns null if `path` does not exist. */
  getUri(path: string): Promise<string | null>;
  copyFrom(sourceUri: string, path: string): Promise<void>;
  /** `path` exists only after the whole download has succeeded. */
  download(url: string, path: string): Promise<void>;
  /** `path` exists only after the whole text has been written. */
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  /** Lists the files at any depth under `directoryPath`. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
}

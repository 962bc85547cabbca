import type { Writable } from 'node:stream';

export interface MediaStore {
  put(key: string, bytes: Uint8Array, contentType: string): Promise<void>;
  /** The object exists only after the stream has finished. */
  createWriteStream(key: string, contentType: string): Writable;
  /** Returns null if `key` does not exist. */
  getBytes(key: string): Promise<Buffer | null>;
  /** Returns the size in bytes, or null if `key` does not exist. */
  getSize(key: string): Promise<number | null>;
  hasKey(key: string): Promise<boolean>;
  listKeys(prefix: string): Promise<string[]>;
  /** Returns a URL that is valid for 15 minutes. */
  getUrl(key: string): Promise<string>;
  /** Succeeds if `key` does not exist. */
  delete(key: string): Promise<void>;
  deleteByPrefix(prefix: string): Promise<void>;
}

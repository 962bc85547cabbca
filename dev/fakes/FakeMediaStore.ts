import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Writable } from 'node:stream';

import type { MediaStore } from '../../functions/src/services/MediaStore';

/** Stores objects as files under `directory`, which the dev server serves at `baseUrl`. */
export class FakeMediaStore implements MediaStore {
  constructor(
    private readonly directory: string,
    private readonly baseUrl: string,
  ) {}

  async put(key: string, bytes: Uint8Array): Promise<void> {
    const filePath = this.getPath(key);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);
  }

  createWriteStream(key: string): Writable {
    const chunks: Buffer[] = [];
    return new Writable({
      write: (chunk: Buffer, _encoding, callback) => {
        chunks.push(chunk);
        callback();
      },
      final: (callback) => this.put(key, Buffer.concat(chunks)).then(() => callback(), callback),
    });
  }

  /** An asynchronous read takes four trips to the thread pool, which cost more than reading a photo. */
  async getBytes(key: string): Promise<Buffer | null> {
    const filePath = this.getPath(key);
    return existsSync(filePath) ? readFileSync(filePath) : null;
  }

  async getSize(key: string): Promise<number | null> {
    return (await this.hasKey(key)) ? (await stat(this.getPath(key))).size : null;
  }

  async hasKey(key: string): Promise<boolean> {
    return existsSync(this.getPath(key));
  }

  async getUrl(key: string): Promise<string> {
    return `${this.baseUrl}/${key}`;
  }

  async delete(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  async deleteByPrefix(prefix: string): Promise<void> {
    const keys = await this.listKeys(prefix);
    await Promise.all(keys.map((key) => this.delete(key)));
  }

  async listKeys(prefix = ''): Promise<string[]> {
    const directory = this.getPath(prefix.slice(0, prefix.lastIndexOf('/') + 1));
    if (!existsSync(directory)) return [];
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(this.directory, path.join(entry.parentPath, entry.name)))
      .map((relativePath) => relativePath.split(path.sep).join('/'))
      .filter((key) => key.startsWith(prefix));
  }

  protected getPath(key: string): string {
    return path.join(this.directory, key);
  }
}

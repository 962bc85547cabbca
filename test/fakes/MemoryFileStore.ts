import type { FileStore } from '@/services/FileStore';

/** The content of a copied or downloaded file is the URI or URL that it came from. */
export class MemoryFileStore implements FileStore {
  contents = new Map<string, string>();

  async getUri(path: string) {
    return this.contents.has(path) ? `file:///${path}` : null;
  }

  async copyFrom(sourceUri: string, path: string) {
    this.contents.set(path, sourceUri);
  }

  async download(url: string, path: string) {
    this.contents.set(path, url);
  }

  async writeText(path: string, text: string) {
    this.contents.set(path, text);
  }

  async readText(path: string) {
    const text = this.contents.get(path);
    if (text === undefined) throw new Error(`${path} does not exist`);
    return text;
  }

  async readBase64(path: string) {
    return btoa(await this.readText(path));
  }

  async listFiles(directoryPath: string) {
    return [...this.contents]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, content]) => ({ path, byteCount: content.length }));
  }

  async deleteFile(path: string) {
    this.contents.delete(path);
  }

  async deleteDirectory(directoryPath: string) {
    for (const { path } of await this.listFiles(directoryPath)) this.contents.delete(path);
  }
}

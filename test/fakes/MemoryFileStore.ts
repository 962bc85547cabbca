/** The content of a file is the URI or URL that it came from. */
export class MemoryFileStore {
  contents = new Map();

  async getUri(path) {
    return this.contents.has(path) ? `file:///${path}` : null;
  }

  async copyFrom(sourceUri, path) {
    this.contents.set(path, sourceUri);
  }

  async download(url, path) {
    this.contents.set(path, url);
  }

  async readBase64(path) {
    if (!this.contents.has(path)) throw new Error(`${path} does not exist`);
    return btoa(this.contents.get(path));
  }

  async listFiles(directoryPath) {
    return [...this.contents]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, content]) => ({ path, byteCount: content.length }));
  }

  async deleteFile(path) {
    this.contents.delete(path);
  }

  async deleteDirectory(directoryPath) {
    for (const { path } of await this.listFiles(directoryPath)) this.contents.delete(path);
  }
}

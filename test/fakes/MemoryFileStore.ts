/** The content of a copied or downloaded file is the URI or URL that it came from. */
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

  async writeText(path, text) {
    this.contents.set(path, text);
  }

  async readText(path) {
    if (!this.contents.has(path)) throw new Error(`${path} does not exist`);
    return this.contents.get(path);
  }

  async readBase64(path) {
    return btoa(await this.readText(path));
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

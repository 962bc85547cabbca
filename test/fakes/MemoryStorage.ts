export class MemoryStorage {
  entries = new Map();

  async getItem(key) {
    return this.entries.get(key) ?? null;
  }

  async setItem(key, value) {
    this.entries.set(key, value);
  }

  async removeItem(key) {
    this.entries.delete(key);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys) {
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async multiRemove(keys) {
    keys.forEach((key) => this.entries.delete(key));
  }
}

import type { KeyValueStorage } from '@/services/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  entries = new Map<string, string>();

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.entries.set(key, value);
  }

  async removeItem(key: string) {
    this.entries.delete(key);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys: string[]) {
    return keys.map((key) => [key, this.entries.get(key) ?? null] as const);
  }

  async multiRemove(keys: string[]) {
    keys.forEach((key) => this.entries.delete(key));
  }
}

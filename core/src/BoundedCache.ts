/** A cache for a long-lived process. It forgets all entries at once when it is full. */
export class BoundedCache<Key, Value> {
  private readonly values = new Map<Key, Value>();

  constructor(private readonly maxEntryCount: number) {}

  /** Returns the value for `key`, which `createValue` computes if it is not cached. */
  getValue(key: Key, createValue: (key: Key) => Value): Value {
    const cachedValue = this.values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (this.values.size >= this.maxEntryCount) this.values.clear();
    const value = createValue(key);
    this.values.set(key, value);
    return value;
  }
}

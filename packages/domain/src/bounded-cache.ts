/** Keeps the results of a pure function, and evicts the least recently used past `maxSize`. */
export class BoundedCache<Value> {
  private readonly values = new Map<string, Value>();

  constructor(private readonly maxSize: number) {}

  getOrCreate(key: string, createValue: () => Value): Value {
    const value = this.values.get(key) ?? createValue();
    // A Map iterates in insertion order, so its first key is the least recently used.
    this.values.delete(key);
    this.values.set(key, value);
    const [oldestKey = key] = this.values.keys();
    if (this.values.size > this.maxSize) this.values.delete(oldestKey);
    return value;
  }
}

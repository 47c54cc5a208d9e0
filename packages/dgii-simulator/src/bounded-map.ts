/** A map that forgets its oldest entries once their weights pass the capacity. */
export class BoundedMap<Key, Value> {
  private readonly entries = new Map<Key, Value>();
  private weight = 0;

  constructor(
    private readonly capacity: number,
    private readonly weigh: (value: Value) => number = () => 1,
  ) {}

  get(key: Key): Value | undefined {
    return this.entries.get(key);
  }

  set(key: Key, value: Value): void {
    this.delete(key);
    this.entries.set(key, value);
    this.weight += this.weigh(value);
    if (this.weight <= this.capacity) return;
    // A tenth at a time: each new iterator first walks past the slots deleted earlier.
    for (const oldest of this.entries.keys()) {
      if (this.weight <= this.capacity * 0.9 || oldest === key) return;
      this.delete(oldest);
    }
  }

  delete(key: Key): boolean {
    const value = this.entries.get(key);
    if (value !== undefined) this.weight -= this.weigh(value);
    return this.entries.delete(key);
  }

  values(): Value[] {
    return [...this.entries.values()];
  }
}

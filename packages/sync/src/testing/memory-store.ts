import type { Store, StoreRecords } from '../ports';

export class MemoryStore implements Store {
  readonly records = new Map<string, string>();
  /** While set, writes fail as on a full disk. */
  full = false;

  async read(prefixes: readonly string[]): Promise<Map<string, string>> {
    return new Map([...this.records].filter(([key]) => prefixes.some((prefix) => key.startsWith(prefix))));
  }

  async write(changes: StoreRecords, expected: StoreRecords = {}): Promise<boolean> {
    if (this.full) throw new Error('The disk is full');
    if (Object.entries(expected).some(([key, value]) => (this.records.get(key) ?? null) !== value)) return false;
    for (const [key, value] of Object.entries(changes)) {
      if (value === null) this.records.delete(key);
      else this.records.set(key, value);
    }
    return true;
  }
}

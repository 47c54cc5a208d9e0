export type Block<Row> = ReadonlyMap<string, Row>;

function hash(key: string): number {
  let value = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) value = Math.imul(value ^ key.charCodeAt(index), 0x01000193);
  return value >>> 8;
}

/** An immutable map split into blocks by key, so that changing a row copies and stores only its block. */
export class Table<Row> {
  readonly blocks: readonly Block<Row>[];
  readonly size: number;
  private readonly keyOf: (row: Row) => string;
  private rows: readonly Row[] | undefined;

  constructor(keyOf: (row: Row) => string, blocks: readonly Block<Row>[]) {
    this.keyOf = keyOf;
    this.blocks = blocks;
    this.size = blocks.reduce((size, block) => size + block.size, 0);
  }

  get(key: string): Row | undefined {
    return this.blocks[hash(key) % this.blocks.length]?.get(key);
  }

  /** In no particular order. The same array on every call. */
  values(): readonly Row[] {
    this.rows ??= this.blocks.flatMap((block) => [...block.values()]);
    return this.rows;
  }

  /** Replaces whole blocks, by their index, with rows that were stored from them. With none, it is this same table. */
  withBlocks(stored: ReadonlyMap<number, readonly Row[]>): Table<Row> {
    if (stored.size === 0) return this;
    const blocks = this.blocks.map((block, index) => {
      const rows = stored.get(index);
      if (!rows) return block;
      const loaded = new Map<string, Row>();
      for (const row of rows) loaded.set(this.keyOf(row), row);
      return loaded;
    });
    return new Table(this.keyOf, blocks);
  }

  /** Adds or replaces rows. With none, it is this same table. */
  with(rows: readonly Row[]): Table<Row> {
    if (rows.length === 0) return this;
    const copies = new Map<number, Map<string, Row>>();
    for (const row of rows) {
      const key = this.keyOf(row);
      const index = hash(key) % this.blocks.length;
      const copy = copies.get(index) ?? new Map(this.blocks[index]);
      copies.set(index, copy.set(key, row));
    }
    return new Table(
      this.keyOf,
      this.blocks.map((block, index) => copies.get(index) ?? block),
    );
  }
}

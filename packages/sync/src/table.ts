import { Block, type Layout } from './block';

function hash(key: string): number {
  let value = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) value = Math.imul(value ^ key.charCodeAt(index), 0x01000193);
  return value >>> 8;
}

/** An immutable map split into blocks by key, so that changing a row copies and stores only its block. */
export class Table<Row> {
  private rows: readonly Row[] | undefined;

  private constructor(
    private readonly layout: Layout<Row>,
    readonly blocks: readonly Block<Row>[],
  ) {}

  static empty<Row>(layout: Layout<Row>, blockCount: number): Table<Row> {
    return new Table(layout, new Array(blockCount).fill(Block.fromRows(layout, [])));
  }

  get size(): number {
    return this.blocks.reduce((size, block) => size + block.size, 0);
  }

  get(key: string): Row | undefined {
    return this.blocks[hash(key) % this.blocks.length]?.get(key);
  }

  /** In no particular order. The same array on every call. The first one parses every row: prefer a search. */
  values(): readonly Row[] {
    this.rows ??= this.blocks.flatMap((block) => block.values());
    return this.rows;
  }

  /** Replaces whole blocks, by their index, with their stored text. With none, it is this same table. */
  withBlocks(stored: ReadonlyMap<number, string>, otherFields: Layout<Row>['otherFields']): Table<Row> {
    const layout = { ...this.layout, otherFields };
    return this.replacing(stored, (text) => Block.fromText(layout, text));
  }

  /** Adds or replaces rows. With none, it is this same table. */
  with(rows: readonly Row[]): Table<Row> {
    const byBlock = new Map<number, Row[]>();
    for (const row of rows) {
      const index = hash(this.layout.keyOf(row)) % this.blocks.length;
      if (!byBlock.get(index)?.push(row)) byBlock.set(index, [row]);
    }
    return this.replacing(byBlock, (added, block) => block.with(added));
  }

  private replacing<Change>(
    changes: ReadonlyMap<number, Change>,
    apply: (change: Change, block: Block<Row>) => Block<Row>,
  ): Table<Row> {
    if (changes.size === 0) return this;
    const blocks = this.blocks.map((block, index) => {
      const change = changes.get(index);
      return change === undefined ? block : apply(change, block);
    });
    return new Table(this.layout, blocks);
  }
}

import type { z } from 'zod';

/** How a table's rows are told apart, ordered and stored. */
export interface Layout<Row> {
  schema: z.ZodType<Row>;
  /** The schema's fields, in the order in which a stored row has their values. */
  fields: readonly string[];
  /** Those of rows that another version of the app stored, if they differ. */
  otherFields?: readonly string[] | undefined;
  keyOf(row: Row): string;
  /** What a search looks in, and sorts by. */
  searchKeyOf?(row: Row): string;
}

/** Beyond this many, parsing the whole block is quicker than looking for each row's line. */
const MOST_PICKED_OUT = 24;

/**
 * A part of a table, in the order of its search keys. It is stored as lines of JSON: those keys, and then each row.
 * A stored row is parsed when it is first asked for, so a large shop starts and searches without reading them all.
 */
export class Block<Row> {
  /** A stored line turned out to be unreadable. The block goes on without it. */
  isDamaged = false;
  private lines: string[] | undefined;
  private joinedKeys: string | undefined;
  private byKey: Map<string, Row> | undefined;
  private pickedOut: Map<string, Row> | undefined;
  private hasCheckedRow = false;

  private constructor(
    private readonly layout: Layout<Row>,
    private readonly stored: string | undefined,
    private rows: (Row | undefined)[] | undefined,
    private keys: readonly string[] | undefined,
  ) {}

  static fromText<Row>(layout: Layout<Row>, text: string): Block<Row> {
    return new Block(layout, text, undefined, undefined);
  }

  static fromRows<Row>(layout: Layout<Row>, rows: Row[]): Block<Row> {
    const { searchKeyOf } = layout;
    if (!searchKeyOf) return new Block(layout, undefined, rows, []);
    const keyed = rows.map((row) => ({ row, key: searchKeyOf(row) }));
    keyed.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
    const [sorted, keys] = [keyed.map(({ row }) => row), keyed.map(({ key }) => key)];
    return new Block(layout, undefined, sorted, keys);
  }

  get size(): number {
    return this.rows?.length ?? this.storedLines().length - 1;
  }

  /** One for each row. None in a table that is not searched. */
  get searchKeys(): readonly string[] {
    this.keys ??= this.read(0, (keys) => (keys.length === this.size ? (keys as string[]) : undefined)) ?? [];
    return this.keys;
  }

  /** Whether any search key has this text, in one pass: a barcode is in one block, and the others are skipped. */
  mentions(text: string): boolean {
    this.joinedKeys ??= this.searchKeys.join('\n');
    return this.joinedKeys.includes(text);
  }

  at(index: number): Row | undefined {
    this.rows ??= new Array(this.size);
    this.rows[index] ??= this.read(index + 1, (values) => this.toRow(values));
    return this.rows[index];
  }

  get(key: string): Row | undefined {
    return (this.byKey ? undefined : this.pickOut(key)) ?? this.keyed().get(key);
  }

  values(): Row[] {
    return Array.from({ length: this.size }, (_, index) => this.at(index)).filter((row) => row !== undefined);
  }

  /** Adds or replaces rows. */
  with(rows: readonly Row[]): Block<Row> {
    const all = new Map(this.keyed());
    for (const row of rows) all.set(this.layout.keyOf(row), row);
    return Block.fromRows(this.layout, [...all.values()]);
  }

  /** Values without their names take half the room. A row that lacks an optional field keeps them. */
  toText(): string {
    const rows = this.values().map((row) => {
      const values = this.layout.fields.map((field) => row[field as keyof Row]);
      return values.some((value) => value === undefined) ? row : values;
    });
    return [this.searchKeys, ...rows].map((line) => JSON.stringify(line)).join('\n');
  }

  private keyed(): Map<string, Row> {
    this.byKey ??= new Map(this.values().map((row) => [this.layout.keyOf(row), row]));
    return this.byKey;
  }

  /** Parses only the lines that start with the key's first id. */
  private pickOut(key: string): Row | undefined {
    this.pickedOut ??= new Map();
    const { pickedOut } = this;
    if (pickedOut.has(key) || pickedOut.size >= MOST_PICKED_OUT) return pickedOut.get(key);
    const start = `["${key.split('/')[0]}`;
    this.storedLines().forEach((line, index) => {
      const row = index > 0 && line.startsWith(start) && this.at(index - 1);
      if (row) pickedOut.set(this.layout.keyOf(row), row);
    });
    return pickedOut.get(key);
  }

  private storedLines(): string[] {
    this.lines ??= this.stored?.split('\n') ?? [];
    return this.lines;
  }

  /** A block is written at once, by one version of the app, so one row of the right shape vouches for the rest. */
  private toRow(values: unknown[]): Row {
    const { fields, otherFields, schema } = this.layout;
    if (!Array.isArray(values)) return schema.parse(values);
    const row: Record<string, unknown> = {};
    (otherFields ?? fields).forEach((field, index) => {
      row[field] = values[index];
    });
    if (otherFields) return schema.parse(row);
    if (!this.hasCheckedRow || values.length !== fields.length) schema.parse(row);
    this.hasCheckedRow = true;
    return row as Row;
  }

  private read<Value>(line: number, convert: (values: unknown[]) => Value | undefined): Value | undefined {
    let value: Value | undefined;
    try {
      value = convert(JSON.parse(this.storedLines()[line] ?? ''));
    } catch {}
    this.isDamaged ||= value === undefined;
    return value;
  }
}

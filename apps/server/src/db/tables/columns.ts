import type { ColumnType, Generated } from 'kysely';

export interface Owned {
  business_id: Generated<string>;
}
export interface Versioned extends Owned {
  version: Generated<number>;
}
export interface Entity extends Versioned {
  id: string;
}
/** Written as text, read as a value. */
export type JsonArray<Item> = ColumnType<Item[], string | undefined, string>;

import pg from 'pg';
import type { TextRows } from './embedded-protocol';
import type { Rows } from './engine';

/** How values are read from text, on both engines. */
export const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export type RowReader = (texts: TextRows['rows'][number]) => Rows['rows'][number];

export function rowReader(columns: NonNullable<TextRows['columns']>): RowReader {
  const readers = columns.map(({ name, type }) => ({
    name,
    parse: types.getTypeParser(type) as unknown as (text: string) => unknown,
  }));
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return (texts) => {
    const row: Record<string, unknown> = { ...blank };
    readers.forEach(({ name, parse }, index) => {
      const text = texts[index] ?? null;
      row[name] = text === null ? null : parse(text);
    });
    return row;
  };
}

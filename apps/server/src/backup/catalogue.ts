import type { Run } from '../db/engine';

export interface TableShape {
  name: string;
  /** Without those that the database computes. */
  columns: { name: string; type: string }[];
  /** Its size on disk. */
  blocks: number;
}

export const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

/** Every table of data, as the database itself describes it, so that none can be left out. */
export async function tableShapes(run: Run): Promise<TableShape[]> {
  const { rows } = await run(
    `select relname::text as name, pg_relation_size(oid) / current_setting('block_size')::int as blocks,
       (select json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum)
        from pg_attribute where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
     from pg_class c
     where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'migrations' order by relname`,
    [],
  );
  return rows as unknown as TableShape[];
}

import { ONCE, type Run } from '../db/engine';
import { OperatorError } from '../store/operator-error';
import type { Heading, Part } from './archive';
import { quoted, type TableShape, tableShapes } from './catalogue';

const BATCH_CHARACTERS = 1_000_000;
/** The embedded database makes no checkpoint by itself, and its log would grow as large as the data. */
const BATCHES_PER_CHECKPOINT = 100;

const statementsOf = async (run: Run, query: string): Promise<string> =>
  (await run(query, [])).rows.map(({ statement }) => `${statement};`).join('\n');

/** Rows go in as they were, in any order, with nothing derived from them again. Gives the SQL that undoes this. */
async function suspendRules(run: Run, tables: TableShape[]): Promise<string> {
  const keys = "from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace";
  const alter = (action: string): string =>
    `select format('alter table %s ${action} constraint %I', conrelid::regclass, conname)`;
  const addKeys = await statementsOf(run, `${alter('add')} || ' ' || pg_get_constraintdef(oid) as statement ${keys}`);
  await run(await statementsOf(run, `${alter('drop')} as statement ${keys}`), null);
  const triggers = (action: string): string =>
    tables.map(({ name }) => `alter table ${quoted(name)} ${action} trigger user;`).join('\n');
  await run(triggers('disable'), null);
  return addKeys + triggers('enable');
}

const resumeIdentities = (run: Run): Promise<string> =>
  statementsOf(
    run,
    `select format('select setval(%L, max(%I)) from %s', counter, attname, attrelid::regclass) as statement
     from pg_attribute join pg_class on oid = attrelid, pg_get_serial_sequence(attrelid::regclass::text, attname) as counter
     where relkind = 'r' and relnamespace = 'public'::regnamespace and (attidentity <> '' or atthasdef) and counter is not null`,
  );

/** Names and types come from the catalogue, never from the file. */
function insertFor({ table, columns }: Heading, unfilled: Map<string, TableShape>): string {
  const shape = unfilled.get(table);
  const names = shape?.columns.map(({ name }) => name);
  if (!shape || names?.toSorted().join() !== columns.toSorted().join()) {
    throw new OperatorError(`The backup's table ${table} is not as its version made it.`);
  }
  unfilled.delete(table);
  const values = shape.columns.map(({ name, type }) => `(line ->> ${columns.indexOf(name)})::${type}`);
  return `${ONCE} insert into ${quoted(table)} (${names.map(quoted).join(', ')}) overriding system value
          select ${values.join(', ')} from jsonb_array_elements($1::jsonb) as line`;
}

/** Fills the tables that the backup's own migrations have just made. Every constraint is checked. */
export async function loadTables(run: Run, parts: AsyncIterable<Part>, embedded: boolean): Promise<void> {
  const tables = await tableShapes(run);
  const unfilled = new Map(tables.map((table) => [table.name, table]));
  const resumeRules = await suspendRules(run, tables);
  for (const { name } of tables) await run(`delete from ${quoted(name)}`, null);

  let insert = '';
  let batch: string[] = [];
  let characters = 0;
  let batches = 0;
  async function flush(): Promise<void> {
    if (batch.length === 0) return;
    await run(insert, [`[${batch.join(',')}]`]);
    [batch, characters] = [[], 0];
    if (embedded && ++batches % BATCHES_PER_CHECKPOINT === 0) await run('checkpoint', null);
  }
  for await (const part of parts) {
    if ('heading' in part) {
      await flush();
      insert = insertFor(part.heading, unfilled);
    } else if ('rows' in part) {
      for (const row of part.rows) {
        batch.push(row);
        characters += row.length;
      }
      if (characters >= BATCH_CHARACTERS) await flush();
    }
  }
  await flush();
  const [missing] = unfilled.keys();
  if (missing) throw new OperatorError(`The backup lacks the table ${missing}.`);
  await run(`analyze ${tables.map(({ name }) => quoted(name)).join(', ')}`, null);
  await run(resumeRules + (await resumeIdentities(run)), null);
}

import {
  type DatabaseConnection,
  DefaultQueryExecutor,
  type Dialect,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import type { Run } from './engine';
import type { Tables } from './tables';

const [driver, adapter, compiler] = [new DummyDriver(), new PostgresAdapter(), new PostgresQueryCompiler()];
const dialect: Dialect = {
  createDriver: () => driver,
  createAdapter: () => adapter,
  createQueryCompiler: () => compiler,
  createIntrospector: (db) => new PostgresIntrospector(db),
};

/** A JavaScript array becomes a PostgreSQL array, so a JSON array must arrive as text. */
function toText(value: unknown): string | null {
  if (value === null || value === undefined) return null;
  if (value instanceof Date) return value.toISOString();
  if (Array.isArray(value)) return `{${value.map((item) => `"${String(item).replace(/["\\]/g, '\\$&')}"`).join(',')}}`;
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Hands each statement to `run` as it is executed. Kysely's own transactions hold one back until the last is answered. */
export function kyselyOver(run: Run): Kysely<Tables> {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: { sql: string; parameters: readonly unknown[] }) {
      const { rows, count } = await run(query.sql, query.parameters.map(toText));
      return { rows: rows as Row[], numAffectedRows: BigInt(count) };
    },
    streamQuery() {
      throw new Error('Long reads are paged by key, not streamed');
    },
  };
  const executor = new DefaultQueryExecutor(compiler, adapter, { provideConnection: (use) => use(connection) });
  return new Kysely<Tables>({ config: { dialect }, dialect, driver, executor });
}

import {
  type DatabaseConnection,
  type Driver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from 'kysely';
import type { Engine, EngineConnection, Priority } from './engine';
import type { Tables } from './tables';

export type Tx = Kysely<Tables>;

export interface Database {
  engine: Engine;
  /**
   * Starts as the owner of the tables, who sees every business; requests narrow it with `enterBusiness`.
   * Make no network call inside, and open no second transaction: the embedded database has one connection.
   */
  transaction<Result>(work: (tx: Tx) => Promise<Result>, priority?: Priority): Promise<Result>;
  /** A read-only transaction whose statements all see the same moment. */
  snapshot<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

/** A JavaScript array becomes a PostgreSQL array, so a JSON array must arrive as text. */
function toText(value: unknown): string | null {
  if (value === null || value === undefined) return null;
  if (value instanceof Date) return value.toISOString();
  if (Array.isArray(value)) return `{${value.map((item) => `"${String(item).replace(/["\\]/g, '\\$&')}"`).join(',')}}`;
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

class Connection implements DatabaseConnection {
  constructor(readonly inner: EngineConnection) {}

  async executeQuery<Row>(query: { sql: string; parameters: readonly unknown[] }): Promise<QueryResult<Row>> {
    const { rows, count } = await this.inner.run(query.sql, query.parameters.map(toText));
    return { rows: rows as Row[], numAffectedRows: BigInt(count) };
  }

  streamQuery(): never {
    throw new Error('Long reads are paged by key, not streamed');
  }
}

function kyselyOver(engine: Engine, priority: Priority): Tx {
  const statement = (sql: string) => async (connection: DatabaseConnection) => {
    await (connection as Connection).inner.run(sql, null);
  };
  const driver: Driver = {
    init: async () => {},
    destroy: async () => {},
    acquireConnection: async () => new Connection(await engine.acquire(priority)),
    releaseConnection: async (connection) => (connection as Connection).inner.release(),
    beginTransaction: (connection, { accessMode }) =>
      statement(accessMode === 'read only' ? 'begin isolation level repeatable read read only' : 'begin')(connection),
    commitTransaction: statement('commit'),
    rollbackTransaction: statement('rollback'),
  };
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });
}

export function createDatabase(engine: Engine): Database {
  const lanes = { foreground: kyselyOver(engine, 'foreground'), background: kyselyOver(engine, 'background') };
  return {
    engine,
    transaction: (work, priority = 'foreground') => lanes[priority].transaction().execute(work),
    snapshot: (work) => lanes.foreground.transaction().setAccessMode('read only').execute(work),
  };
}

/** On the embedded database's one connection, `background` work waits for every `foreground` request. */
export type Priority = 'foreground' | 'background';

export interface Rows {
  rows: Record<string, unknown>[];
  count: number;
}

export interface EngineConnection {
  /** With `params` null, `sql` may hold several statements. Calls may overlap, and run in their order. */
  run(sql: string, params: (string | null)[] | null): Promise<Rows>;
  release(): void;
}

/** What differs between the embedded database and a PostgreSQL server. */
export interface Engine {
  acquire(priority: Priority): Promise<EngineConnection>;
  /** `onGap` says that notifications may have been missed. */
  listen(channel: string, onNotify: (payload: string) => void, onGap: () => void): Promise<void>;
  close(): Promise<void>;
}

export type Run = EngineConnection['run'];

/** Runs each statement by itself, behind any sales that are waiting. */
export const runAlone =
  (engine: Engine): Run =>
  async (sql, params) => {
    const connection = await engine.acquire('background');
    return connection.run(sql, params).finally(connection.release);
  };

export async function inTransaction<Result>(engine: Engine, work: (run: Run) => Promise<Result>): Promise<Result> {
  const { run, release } = await engine.acquire('foreground');
  try {
    await run('begin', null);
    const result = await work(run);
    await run('commit', null);
    return result;
  } catch (error) {
    // On a lost connection this fails too, and the first error says more.
    await run('rollback', null).catch(() => {});
    throw error;
  } finally {
    release();
  }
}

/** Starts a statement that is not worth preparing. */
export const ONCE = '/* once */';

const MAX_PREPARED = 1000;
const statementNames = new Map<string, string>();

/** Statements are prepared once per connection, since planning costs more than running most of them. */
export function statementName(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED && !sql.startsWith(ONCE)) {
    statementNames.set(sql, `s${statementNames.size}`);
  }
  return statementNames.get(sql);
}

export interface SqlFault {
  message: string;
  code?: string | undefined;
  constraint?: string | undefined;
}

/** On the embedded database's one connection, `background` work waits for every `foreground` request. */
export type Priority = 'foreground' | 'background';

export interface Rows {
  rows: Record<string, unknown>[];
  count: number;
}

export interface EngineConnection {
  /** With `params` null, `sql` may hold several statements. */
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

const INT8 = 20;
const DATE = 1082;

/** The two drivers disagree on these types unless told. */
export const TYPE_PARSERS: Record<number, (text: string) => unknown> = { [INT8]: Number, [DATE]: String };

const MAX_PREPARED = 1000;
const statementNames = new Map<string, string>();

/** Statements are prepared once per connection, since planning costs more than running most of them. */
export function statementName(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED) {
    statementNames.set(sql, `s${statementNames.size}`);
  }
  return statementNames.get(sql);
}

export interface SqlFault {
  message: string;
  code?: string | undefined;
  constraint?: string | undefined;
}

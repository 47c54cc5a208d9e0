import pg from 'pg';
import { types } from './column-types';
import { type Engine, statementName } from './engine';
import { markLost } from './faults';

const RELISTEN_DELAY_MS = 1000;
/** The classes of SQLSTATE for a broken connection, and for a server that is stopping or starting. */
const CONNECTION_ENDED = /^(08|57P)/;
const CONNECT_TIMEOUT_MS = 30_000;
/** Longer than the pause between two customers, since a new connection must prepare every statement again. */
const IDLE_TIMEOUT_MS = 180_000;

/** Statements that start together leave in one packet: a write to the socket costs more than most of them. */
function gatherWrites({ connection: { stream } }: pg.Client): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

export function openPostgresEngine(connectionString: string, onError: (error: Error) => void): Engine {
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  pool.on('connect', (client) => {
    // A dropped connection fails its query; without a listener it would also end the process.
    client.on('error', () => {});
    // On large tables PostgreSQL would spend a hundred times longer compiling a short statement than running it.
    client.query('set jit = off').catch(onError);
  });
  pool.on('error', onError);
  const listeners = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, onNotify: (payload: string) => void, onGap: () => void): Promise<void> {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    client.on('notification', (message) => onNotify(message.payload ?? ''));
    client.on('error', onError);
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    if (closed) return client.end();
    listeners.add(client);
    const retry = (): void => {
      if (!closed) setTimeout(() => listen(channel, onNotify, onGap).then(onGap, retry), RELISTEN_DELAY_MS).unref();
    };
    client.once('end', () => {
      listeners.delete(client);
      retry();
    });
  }

  return {
    async acquire() {
      const client = await pool.connect().catch(markLost);
      return {
        async run(text, values) {
          gatherWrites(client);
          const result = await client
            .query(values ? { text, values, name: statementName(text) } : text)
            .catch((error: Error) =>
              error instanceof pg.DatabaseError && !CONNECTION_ENDED.test(error.code ?? '')
                ? Promise.reject(error)
                : markLost(error),
            );
          return { rows: result.rows ?? [], count: result.rowCount ?? 0 };
        },
        release: () => client.release(),
      };
    },
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}

import type { Kysely, QueryResult, RawBuilder } from 'kysely';
import type { Engine, Priority } from './engine';
import { kyselyOver } from './kysely';
import type { Tables } from './tables';

/** Its statements run in the order of the calls, and those started together share a round trip. */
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
  /** A transaction of one statement, in one round trip. */
  statement<Row>(query: RawBuilder<Row>, priority?: Priority): Promise<QueryResult<Row>>;
}

const unawaited = new WeakMap<Tx, Promise<unknown>[]>();

/**
 * Goes on without waiting for a write. Later statements see it, the commit is sent only once it has succeeded, and its
 * error becomes the transaction's.
 */
export function beforeCommit(tx: Tx, write: Promise<unknown>): void {
  write.catch(() => {});
  const writes = unawaited.get(tx);
  if (!writes) throw new Error('The transaction has ended');
  writes.push(write);
}

/** Statements leave once the caller waits. This lets them go, for the database to work on during a long computation. */
export const letStatementsLeave = (): Promise<void> => new Promise((resolve) => process.nextTick(resolve));

export function createDatabase(engine: Engine): Database {
  async function transact<Result>(begin: string, work: (tx: Tx) => Promise<Result>, priority: Priority) {
    const { run, release } = await engine.acquire(priority);
    let failure: unknown;
    const tx: Tx = kyselyOver(async (sql, params) => {
      // A branch that outlives a failed `Promise.all` must not reach the connection's next user.
      if (!unawaited.has(tx)) throw new Error('The transaction has ended');
      return run(sql, params).catch((error: unknown) => {
        // Of the statements that follow a failed one, PostgreSQL says only that the transaction is aborted.
        failure ??= error;
        throw failure;
      });
    });
    const writes: Promise<unknown>[] = [];
    unawaited.set(tx, writes);
    try {
      beforeCommit(tx, run(begin, null));
      const result = await work(tx);
      for (const write of writes) await write;
      // PostgreSQL would answer the commit of an aborted transaction with no error.
      if (failure) throw failure;
      unawaited.delete(tx);
      await run('commit', null);
      return result;
    } catch (thrown) {
      const failedWrites = (await Promise.allSettled(writes)).filter((write) => write.status === 'rejected');
      // The write at fault may have made a refusal of its error, which the others only repeat.
      const failedWrite = failedWrites.find(({ reason }) => reason !== failure) ?? failedWrites[0];
      unawaited.delete(tx);
      // On a lost connection this fails too, and the first error says more.
      await run('rollback', null).catch(() => {});
      throw failedWrite ? failedWrite.reason : thrown;
    } finally {
      release();
    }
  }

  return {
    engine,
    transaction: (work, priority = 'foreground') => transact('begin', work, priority),
    snapshot: (work) => transact('begin isolation level repeatable read read only', work, 'foreground'),
    async statement(query, priority = 'foreground') {
      const { run, release } = await engine.acquire(priority);
      return query.execute(kyselyOver(run)).finally(release);
    },
  };
}

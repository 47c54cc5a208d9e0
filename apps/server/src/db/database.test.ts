import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { openStore } from '../store/store';
import { createTestStore } from '../testing';
import { beforeCommit, type Tx } from './database';

const made = await createTestStore();
const store = await openStore(made.options, console.error);
await store.db.statement(sql`create table marks (n integer constraint marks_once unique)`);
beforeEach(() => store.db.statement(sql`delete from marks`));
afterAll(() => store.close().then(made.remove));

const mark = (tx, n) => sql`insert into marks values (${n})`.execute(tx);
const readMarks = sql`select n from marks order by n`;
const marks = async () => (await store.db.statement(readMarks)).rows.map(({ n }) => n);

test('statements run in the order of their calls, waited for or not, and all before the commit', async () => {
  const seen = await store.db.transaction(async (tx) => {
    beforeCommit(tx, mark(tx, 1));
    beforeCommit(tx, tx.updateTable('marks').set({ n: 2 }).execute());
    const { rows } = await readMarks.execute(tx);
    beforeCommit(
      tx,
      mark(tx, 3).then(() => mark(tx, 4)),
    );
    return rows;
  });
  expect(seen).toEqual([{ n: 2 }]);
  expect(await marks()).toEqual([2, 3, 4]);
});

test.each([
  ['nothing', async () => {}],
  ['another statement', (tx) => mark(tx, 2)],
  ['another error', () => Promise.reject(new Error('Later'))],
])(
  'a failed write that was not waited for undoes the transaction with its own error, when %s follows',
  async (_, next) => {
    const failing = store.db.transaction((tx) => {
      // Its second statement runs behind the next write, and fails with it.
      beforeCommit(
        tx,
        mark(tx, 1).then(() => mark(tx, 3)),
      );
      beforeCommit(
        tx,
        mark(tx, 1).catch(({ constraint }) => Promise.reject(new Error(`Broke ${constraint}`))),
      );
      return next(tx);
    });
    await expect(failing).rejects.toThrow('Broke marks_once');
    expect(await marks()).toEqual([]);
  },
);

test('a statement behind a failed one gives that failure, and a failure that was caught is not taken for a commit', async () => {
  let behind: PromiseSettledResult<unknown>;
  const failing = store.db.transaction(async (tx) => {
    [, , behind] = await Promise.allSettled([mark(tx, 1), mark(tx, 1), mark(tx, 2)]);
  });
  await expect(failing).rejects.toMatchObject({ constraint: 'marks_once' });
  expect(behind.reason).toMatchObject({ constraint: 'marks_once' });
});

test('a transaction that has ended runs nothing more', async () => {
  let kept: Tx;
  const failing = store.db.transaction(async (tx) => {
    kept = tx;
    throw new Error('Refused');
  });
  await expect(failing).rejects.toThrow('Refused');
  await expect(mark(kept, 1)).rejects.toThrow('has ended');
  expect(await marks()).toEqual([]);
});

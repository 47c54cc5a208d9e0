import { randomUUID } from 'node:crypto';
import { Refused, type TestSet, textIn } from '@pos/core';
import { encfOf, type SignedCase, type TestCase } from '@pos/dgii';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { found } from '../../requests/handlers';

export async function currentSets(tx: Tx): Promise<TestSet[]> {
  const sets: TestSet[] = [];
  const rows = await tx.selectFrom('test_sets').selectAll().where('status', '<>', 'replaced').execute();
  for (const { id, kind, file_name, status, trouble } of rows) {
    const documents = await tx
      .selectFrom('test_documents')
      .select(['id', 'encf', 'total', 'status', 'messages'])
      .select((eb) => eb('summary', 'is not', null).$castTo<boolean>().as('summarized'))
      .where('set_id', '=', id)
      .orderBy('position')
      .execute();
    sets.push({ id, kind, fileName: file_name, status: status as TestSet['status'], trouble, documents });
  }
  return sets;
}

export const currentSet = async (tx: Tx, id: string): Promise<TestSet> =>
  found((await currentSets(tx)).find((set) => set.id === id));

/** Refuses unless the set is in one of these states, as when two people have the screen open. */
export async function setIn(tx: Tx, id: string, ...statuses: TestSet['status'][]): Promise<Row<'test_sets'>> {
  const set = found(await tx.selectFrom('test_sets').selectAll().where('id', '=', id).executeTakeFirst());
  if (!statuses.some((status) => status === set.status)) throw new Refused({ code: 'test_set_changed' });
  return set;
}

export const documentsOf = (tx: Tx, setId: string): Promise<Row<'test_documents'>[]> =>
  tx.selectFrom('test_documents').selectAll().where('set_id', '=', setId).orderBy('position').execute();

/** In place of the latest of its kind. Call it holding the business's lock. */
export async function storeSet(
  tx: Tx,
  set: Pick<Row<'test_sets'>, 'kind' | 'file_name' | 'status' | 'due_at'>,
  cases: (TestCase & Partial<SignedCase>)[],
): Promise<string> {
  const current = tx.selectFrom('test_sets').where('kind', '=', set.kind).where('status', '<>', 'replaced');
  const latest = await current.select(['id', 'status']).executeTakeFirst();
  if (latest?.status === 'sending') throw new Refused({ code: 'test_set_sending' });
  if (latest) await tx.updateTable('test_sets').set({ status: 'replaced' }).where('id', '=', latest.id).execute();

  const id = randomUUID();
  await tx
    .insertInto('test_sets')
    .values({ ...set, id })
    .execute();
  const documents = cases.map((some, position) => ({
    id: randomUUID(),
    set_id: id,
    position,
    format: some.format,
    encf: encfOf(some),
    total: textIn(some.fields, 'MontoTotal') ?? '0',
    fields: some.fields,
    summary: some.summary,
    xml: some.xml ?? null,
    summary_xml: some.summaryXml ?? null,
    security_code: some.securityCode ?? null,
  }));
  await tx.insertInto('test_documents').values(documents).execute();
  return id;
}

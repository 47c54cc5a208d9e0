import type { Exchange, ExchangeKind } from '@pos/core';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { type CommandHandler, found } from '../../requests/handlers';

export const toExchange = (row: Row<'exchanges'>): Exchange => ({
  id: row.id,
  kind: row.kind,
  status: row.status,
  detail: row.detail,
  acknowledgement: row.acknowledgement,
  fault: row.fault,
  triedAt: row.tried_at?.toISOString() ?? null,
});

export async function queueExchanges(
  tx: Tx,
  { id, encf, issuer_tax_id }: Pick<Row<'inbox'>, 'id' | 'encf' | 'issuer_tax_id'>,
  kinds: ExchangeKind[],
  now: Date,
): Promise<void> {
  const rows = kinds.map((kind) => ({ kind, inbox_id: id, encf, party_tax_id: issuer_tax_id, due_at: now }));
  await tx.insertInto('exchanges').values(rows).execute();
}

export const retryExchange: CommandHandler<'retryExchange'> = {
  async handle({ id }, { tx, at }) {
    await tx
      .updateTable('exchanges')
      .set({ status: 'queued', failures: 0, due_at: at, detail: null })
      .where('id', '=', id)
      .where('status', '<>', 'done')
      .execute();
    return toExchange(found(await tx.selectFrom('exchanges').selectAll().where('id', '=', id).executeTakeFirst()));
  },
};

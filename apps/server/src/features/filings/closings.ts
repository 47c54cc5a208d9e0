import type { MonthClosing } from '@pos/core';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';

type ClosingRow = Pick<Row<'month_closings'>, 'id' | 'figures' | 'closed_at' | 'closed_by' | 'reopened'>;

/** Newest first, so only the first can be in force. */
export const closingsOf = (tx: Tx, month: string): Promise<ClosingRow[]> =>
  tx
    .selectFrom('month_closings')
    .select(['id', 'figures', 'closed_at', 'closed_by', 'reopened'])
    .where('month', '=', month)
    .orderBy('position', 'desc')
    .execute();

export const closingInForce = async (tx: Tx, month: string): Promise<ClosingRow | undefined> =>
  (await closingsOf(tx, month)).find(({ reopened }) => !reopened);

export const toClosing = ({ id, closed_at, closed_by, reopened }: Omit<ClosingRow, 'figures'>): MonthClosing => ({
  id,
  closedAt: closed_at.toISOString(),
  closedBy: closed_by,
  reopened,
});

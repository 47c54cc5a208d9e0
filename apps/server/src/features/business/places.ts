import type { Register, Warehouse } from '@pos/core';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';

export const toWarehouse = ({ id, name, active, main }: Row<'warehouses'>): Warehouse => ({ id, name, active, main });

export const toRegister = (row: Row<'registers'>): Register => ({
  id: row.id,
  name: row.name,
  warehouseId: row.warehouse_id,
});

/** Where a sale away from the till takes its stock from. */
export async function mainWarehouseId(tx: Tx): Promise<string> {
  const { id } = await tx.selectFrom('warehouses').select('id').where('main', '=', true).executeTakeFirstOrThrow();
  return id;
}

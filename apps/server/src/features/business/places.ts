import { fieldRefusal, foldText, MAX_PLACES, Refused, type Register, type Warehouse } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { CommandHandler } from '../../requests/handlers';

export const toWarehouse = ({ id, name, active, main }: Row<'warehouses'>): Warehouse => ({ id, name, active, main });

export const toRegister = (row: Row<'registers'>): Register => ({
  id: row.id,
  name: row.name,
  warehouseId: row.warehouse_id,
  active: row.active,
});

/** Where a sale away from the till takes its stock from. */
export async function mainWarehouseId(tx: Tx): Promise<string> {
  const { id } = await tx.selectFrom('warehouses').select('id').where('main', '=', true).executeTakeFirstOrThrow();
  return id;
}

function checkRoomAndName(
  others: { name: string; active: boolean }[],
  { name, active }: { name: string; active: boolean },
): void {
  if (others.length >= MAX_PLACES) throw new Refused({ code: 'too_many_places', limit: MAX_PLACES });
  if (active && others.some((other) => other.active && foldText(other.name) === foldText(name))) {
    throw new Refused(fieldRefusal('name', 'duplicate'));
  }
}

async function checkUnused(tx: Tx, id: string): Promise<void> {
  const registers = tx.selectFrom('registers').select('name').where('warehouse_id', '=', id).where('active', '=', true);
  const register = await registers.executeTakeFirst();
  if (register) throw new Refused({ code: 'warehouse_has_registers', registerName: register.name });
  const { rows } = await sql<{ products: number }>`
    select count(*) as products from stock_levels join products on products.id = product_id
    where warehouse_id = ${id} and qty_hundredths <> 0 and tracks_stock`.execute(tx);
  const products = rows[0]?.products;
  if (products) throw new Refused({ code: 'warehouse_not_empty', products });
}

export const saveWarehouse: CommandHandler<'saveWarehouse'> = {
  async handle(input, { tx }) {
    const { id, name, active } = input;
    const others = await tx.selectFrom('warehouses').selectAll().where('id', '<>', id).execute();
    checkRoomAndName(others, input);
    const main = input.main || !others.some((other) => other.main);
    if (!active && main) throw new Refused({ code: 'warehouse_is_main' });
    if (!active) await checkUnused(tx, id);
    if (main) await tx.updateTable('warehouses').set({ main: false }).where('main', '=', true).execute();
    await tx
      .insertInto('warehouses')
      .values({ id, name, active, main })
      .onConflict((conflict) => conflict.columns(['business_id', 'id']).doUpdateSet({ name, active, main }))
      .execute();
    return { id, name, active, main };
  },
};

export const saveRegister: CommandHandler<'saveRegister'> = {
  async handle(input, { tx }) {
    const { id, name, active, warehouseId } = input;
    const all = await tx.selectFrom('registers').selectAll().execute();
    const [current, others] = [all.find((row) => row.id === id), all.filter((row) => row.id !== id)];
    checkRoomAndName(others, input);
    const warehouse = await tx
      .selectFrom('warehouses')
      .select('active')
      .where('id', '=', warehouseId)
      .executeTakeFirst();
    if (!warehouse) throw new Refused(fieldRefusal('warehouseId', 'not_found'));
    if (active && !warehouse.active) throw new Refused(fieldRefusal('warehouseId', 'warehouse_inactive'));
    if (!active && !others.some((other) => other.active)) throw new Refused({ code: 'last_register' });
    // An open shift may hold unsent sales, which must leave the warehouse that they were made from.
    if (current && (!active || current.warehouse_id !== warehouseId)) {
      const { rows } = await sql<{ holder: string | null }>`select register_holder(${id}) as holder`.execute(tx);
      if (rows[0]?.holder) throw new Refused({ code: 'register_in_use', cashierName: rows[0].holder });
    }
    const values = { name, active, warehouse_id: warehouseId };
    await tx
      .insertInto('registers')
      .values({ id, ...values })
      .onConflict((conflict) => conflict.columns(['business_id', 'id']).doUpdateSet(values))
      .execute();
    return input;
  },
};

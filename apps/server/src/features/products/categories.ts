import { type Category, fieldRefusal, foldText } from '@pos/core';
import { refuseViolations } from '../../db/statements';
import type { Row } from '../../db/tables';
import type { CommandHandler } from '../../requests/handlers';

export const toCategory = ({ id, name, active }: Row<'categories'>): Category => ({ id, name, active });

export const saveCategory: CommandHandler<'saveCategory'> = {
  async handle({ id, name, active }, { tx }) {
    const values = { name, name_key: foldText(name), active };
    await tx
      .insertInto('categories')
      .values({ id, ...values })
      .onConflict((conflict) => conflict.columns(['business_id', 'id']).doUpdateSet(values))
      .execute()
      .catch(refuseViolations({ categories_name: fieldRefusal('name', 'duplicate') }));
    if (!active) await tx.updateTable('products').set({ category_id: null }).where('category_id', '=', id).execute();
    return { id, name, active };
  },
};

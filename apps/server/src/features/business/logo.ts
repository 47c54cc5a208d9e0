import type { Logo } from '@pos/core';
import type { Tx } from '../../db/database';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import { toLogo } from './logo-image';

export async function loadLogo(tx: Tx, businessId: string): Promise<Logo | null> {
  const row = await tx.selectFrom('logos').select('image').where('business_id', '=', businessId).executeTakeFirst();
  return row?.image ?? null;
}

/** Devices pull only the id, and fetch the picture when it changes. */
async function storeLogo(tx: Tx, image: Logo | null): Promise<void> {
  await tx
    .insertInto('logos')
    .values({ image })
    .onConflict((conflict) => conflict.column('business_id').doUpdateSet({ image }))
    .execute();
  await tx
    .updateTable('businesses')
    .set({ logo_id: image?.id ?? null })
    .execute();
}

export const saveLogo: CommandHandler<'saveLogo', Logo> = {
  prepare: ({ file }) => toLogo(file),
  async handle(_input, { tx }, logo) {
    await storeLogo(tx, logo);
    const { data: _, ...facts } = logo;
    return facts;
  },
};

export const removeLogo: CommandHandler<'removeLogo'> = {
  handle: (_input, { tx }) => storeLogo(tx, null).then(() => ({})),
};

export const getLogo: QueryHandler<'getLogo'> = async (_input, { tx, actor }) => ({
  logo: await loadLogo(tx, actor.businessId),
});

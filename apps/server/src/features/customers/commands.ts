import { type CommandHandler, found } from '../../requests/handlers';
import { confirmationValues, contactValues, refuseSameTaxId, saveParty } from './parties';
import { findCustomer, selectCustomers } from './records';

export const saveCustomer: CommandHandler<'saveCustomer'> = {
  handle: (input, context) => saveParty('customer', input, context),
};

export const addCustomer: CommandHandler<'addCustomer'> = {
  async handle(input, { tx }) {
    await tx
      .insertInto('parties')
      .values({ id: input.id, ...contactValues('customer', input), credit_limit_cents: 0, active: true })
      .execute()
      .catch(refuseSameTaxId);
    return found(await findCustomer(tx, 'id', input.id));
  },
};

/** All that an accountant may change of a customer. */
export const confirmCustomerTaxId: CommandHandler<'confirmCustomerTaxId'> = {
  async handle({ id, taxId }, context) {
    const { tx } = context;
    const stored = found(await selectCustomers(tx).where('id', '=', id).executeTakeFirst());
    await tx
      .updateTable('parties')
      .set({ ...contactValues('customer', { ...stored, taxId }), ...confirmationValues(taxId, stored, context) })
      .where('id', '=', id)
      .execute()
      .catch(refuseSameTaxId);
    return found(await findCustomer(tx, 'id', id));
  },
};

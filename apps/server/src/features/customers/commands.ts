import { type CommandHandler, found } from '../../requests/handlers';
import { contactValues, refuseSameTaxId, saveParty } from './parties';
import { findCustomer } from './records';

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

import { checkTaxId, fieldRefusal, Refused } from '@pos/core';
import type { Row } from '../../db/tables';
import { type CommandContext, type CommandHandler, found } from '../../requests/handlers';
import { findCustomer } from '../customers';
import { documentSearchKey } from '../documents';
import { enqueue } from '../fiscal';
import { documentsOf, needsBuyer } from './list';
import { recordParkedSale } from './record-sale';

async function giveBuyer(
  { tx, at }: CommandContext,
  document: Row<'documents'>,
  buyer: { taxId: string; name: string } | undefined,
): Promise<void> {
  if (!buyer) throw new Refused(fieldRefusal('buyer', 'required'));
  const { problem } = checkTaxId(buyer.taxId);
  if (problem && !(await findCustomer(tx, 'tax_id', buyer.taxId))?.taxIdConfirmed) {
    throw new Refused(fieldRefusal('buyer.taxId', problem));
  }
  await tx
    .updateTable('documents')
    .set({ buyer_tax_id: buyer.taxId, buyer_name: buyer.name, search_key: documentSearchKey({ ...document, buyer }) })
    .where('id', '=', document.id)
    .execute();
  await enqueue('number', document.id, at).execute(tx);
}

export const resolveFlag: CommandHandler<'resolveFlag'> = {
  async handle({ id, note, buyer, recordSale, secondSale }, context) {
    const { tx, actor, at } = context;
    const flag = found(await tx.selectFrom('review_flags').selectAll().where('id', '=', id).executeTakeFirst());
    if (flag.resolved_at) return {};
    const [document] = await documentsOf(tx, [flag]);
    if (recordSale) await recordParkedSale(context, flag, { idIsTaken: document !== undefined, secondSale });
    else if (needsBuyer(flag, document)) await giveBuyer(context, document, buyer);
    await tx
      .updateTable('review_flags')
      .set({ resolved_at: at, resolved_by_name: actor.name, note })
      .where('id', '=', id)
      .execute();
    return {};
  },
};

import { randomUUID } from 'node:crypto';
import { debitNoteOf, fieldRefusal, noteObstacle, Refused, toCents } from '@pos/core';
import type { CommandHandler } from '../../requests/handlers';
import { loadBusiness, mainWarehouseId, toBusiness } from '../business';
import { postEntries } from '../ledger';
import { moveInDrawer } from '../shifts';
import { entryOf, nameOf } from './account-entry';
import { fileDocument } from './filing';
import { findDocument } from './records';
import { afterVerdictOn, signOrRefuse } from './signing';

export const issueDebitNote: CommandHandler<'issueDebitNote'> = {
  async handle(input, context) {
    const { tx, actor, services, at } = context;
    const row = await loadBusiness(tx, actor.businessId);
    const invoice = await findDocument(input.invoiceId, context);
    if (!invoice) throw new Refused(fieldRefusal('invoiceId', 'not_found'));
    const obstacle = noteObstacle(invoice);
    if (obstacle) throw new Refused(obstacle);

    const business = toBusiness(row, services);
    const made = debitNoteOf(invoice, input, { business, sellerName: actor.name, issuedAt: at }, randomUUID);
    const { method } = input;
    const collection = {
      kind: 'collection',
      amount: made.total,
      shiftId: input.shiftId,
      description: nameOf(invoice),
    } as const;
    const shiftId = method === 'credit' ? null : await moveInDrawer(context, { ...collection, method });
    const { document, writes } = await signOrRefuse({ ...made, shiftId }, row, context, afterVerdictOn(invoice));
    const warehouseId = invoice.warehouseId ?? (await mainWarehouseId(tx));
    const note = await fileDocument(document, { warehouseId, writes }, context);
    await postEntries(tx, [entryOf(note, toCents(note.balance))]);
    return note;
  },
};

import {
  fieldRefusal,
  type Purchase,
  priceSupplierNote,
  Refused,
  refuseFields,
  type SupplierNoteInput,
  supplierNoteTermsOf,
} from '@pos/core';
import type { CommandContext, CommandHandler } from '../../requests/handlers';
import { issuedRefusal } from './issued';
import { loadPurchase } from './queries';
import { figureColumns, findStored, isCreditNote, notesOf, type Stored, toCosted } from './rows';
import { warehouseFor } from './stock';
import { nextState, refuseFutureDay, store, unchangedSince } from './store';

async function save(input: SupplierNoteInput, old: Stored | undefined, context: CommandContext): Promise<Purchase> {
  const { tx } = context;
  refuseFutureDay(input.day, context);
  const purchase = await findStored(tx, input.purchaseId);
  if (!purchase || isCreditNote(purchase)) throw new Refused(fieldRefusal('purchaseId', 'not_found'));
  if (purchase.voided) throw new Refused({ code: 'purchase_voided' });
  if (purchase.document_id) throw issuedRefusal(purchase);

  const others = (await notesOf(tx, purchase.id)).filter((note) => isCreditNote(note) && note.id !== input.id);
  const { figures, lines, errors } = priceSupplierNote(
    supplierNoteTermsOf(input),
    toCosted(purchase),
    others.map(toCosted),
  );
  if (input.day < purchase.day) errors.push({ field: 'day', code: 'before_its_purchase' });
  if ((input.ncf === null) !== (purchase.ncf === null)) {
    errors.push({ field: 'ncf', code: input.ncf ? 'not_on_this_ncf' : 'required' });
  }
  refuseFields(errors);

  const next = await nextState(tx, old, {
    ...purchase,
    id: input.id,
    kind: 'credit_note',
    ncf: input.ncf,
    modifies_id: purchase.id,
    day: input.day,
    due_on: null,
    description: input.description,
    warehouse_id: await warehouseFor(tx, lines, input.warehouseId, old?.warehouse_id ?? purchase.warehouse_id),
    lines,
    ...figureColumns(figures),
  });
  await store(context, old, next);
  return loadPurchase(tx, next.id);
}

export const recordSupplierNote: CommandHandler<'recordSupplierNote'> = {
  handle: (input, context) => save(input, undefined, context),
};

export const correctSupplierNote: CommandHandler<'correctSupplierNote'> = {
  async handle(input, context) {
    const old = await unchangedSince(context.tx, input);
    if (!isCreditNote(old)) throw new Refused({ code: 'not_found' });
    // A note on the wrong purchase is voided and recorded again.
    if (old.modifies_id !== input.purchaseId) throw new Refused(fieldRefusal('purchaseId', 'invalid'));
    return save(input, old, context);
  },
};

import { randomUUID } from 'node:crypto';
import {
  type Business,
  type CreditNoteInput,
  can,
  creditNoteOf,
  creditObstacle,
  type Document,
  dayOf,
  fieldRefusal,
  mayTakeReturns,
  Refused,
  toCents,
  toHundredths,
} from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Actor } from '../../requests/actor';
import type { CommandContext, CommandHandler, QueryHandler } from '../../requests/handlers';
import { loadBusiness, mainWarehouseId, toBusiness } from '../business';
import { PRODUCTION } from '../fiscal';
import { postEntries, settle } from '../ledger';
import { productsForSale } from '../products';
import { findSellingShift, moveInDrawer, type SellingShift } from '../shifts';
import { moveStock } from '../stock';
import { entryOf, nameOf } from './account-entry';
import { fileDocument } from './filing';
import { findDocument } from './records';
import { chosenWarehouse, isActiveWarehouse } from './sale-setting';
import { afterVerdictOn, signOrRefuse } from './signing';

function demandReturns(actor: Actor, business: Business): void {
  if (!mayTakeReturns(actor.role, business)) throw new Refused({ code: 'forbidden', permission: 'creditNotes.issue' });
}

/** A cashier takes returns only in their own open shift, whatever becomes of the money. */
async function tillShiftOf({ tx, actor }: CommandContext): Promise<SellingShift | undefined> {
  if (can(actor.role, 'drawers.use')) return undefined;
  const shift = await findSellingShift(tx, null);
  if (!shift) throw new Refused({ code: 'shift_required' });
  return shift;
}

async function warehouseFor(tx: Tx, input: CreditNoteInput, usual: string | null): Promise<string> {
  if (input.warehouseId) return chosenWarehouse(tx, input.warehouseId);
  return usual && (await isActiveWarehouse(tx, usual)) ? usual : mainWarehouseId(tx);
}

async function restock(note: Document, warehouseId: string, { tx, at }: CommandContext): Promise<void> {
  const products = await productsForSale(
    tx,
    note.lines.flatMap((line) => line.productId ?? []),
    warehouseId,
  );
  const moves = note.lines.flatMap(({ productId, qty }) =>
    productId && products.get(productId)?.product.tracksStock
      ? [{ productId, warehouseId, qty: toHundredths(qty) }]
      : [],
  );
  await moveStock(tx, moves, { reason: 'credit_note', documentId: note.id, at });
}

export const issueCreditNote: CommandHandler<'issueCreditNote'> = {
  async handle(input, context) {
    const { tx, actor, services, at } = context;
    const row = await loadBusiness(tx, actor.businessId);
    const business = toBusiness(row, services);
    demandReturns(actor, business);
    const invoice = await findDocument(input.invoiceId, context);
    if (!invoice) throw new Refused(fieldRefusal('invoiceId', 'not_found'));
    const obstacle = creditObstacle(invoice);
    if (obstacle) throw new Refused(obstacle);
    const tillShift = await tillShiftOf(context);
    const warehouseId = await warehouseFor(tx, input, tillShift?.warehouse_id ?? invoice.warehouseId);

    const made = creditNoteOf(invoice, input, { business, sellerName: actor.name, issuedAt: at }, randomUUID);
    const { debtLowered, kept } = made.modifies;
    const [refund] = made.payments;
    const shiftId =
      refund &&
      (await moveInDrawer(context, {
        kind: 'refund',
        ...refund,
        shiftId: input.shiftId,
        description: nameOf(invoice),
      }));
    const unsigned = { ...made, shiftId: shiftId ?? tillShift?.id ?? null };
    const { document, writes } = await signOrRefuse(unsigned, row, context, afterVerdictOn(invoice));
    const note = await fileDocument(document, { warehouseId, writes }, context);

    if (input.restock) await restock(note, warehouseId, context);
    await postEntries(tx, [entryOf(note, -toCents(debtLowered) - toCents(kept))]);
    await settle(tx, [{ chargeId: invoice.id, creditId: note.id, cents: toCents(debtLowered) }], dayOf(at));
    return note;
  },
};

async function invoiceIdOf(tx: Tx, typed: string): Promise<string | undefined> {
  const text = typed.toUpperCase().replace(/\s/g, '');
  const number = /^(?:F-?)?(\d{1,12})$/.exec(text)?.[1];
  const query = number
    ? tx.selectFrom('documents').select('id').where('type', '=', 'invoice').where('number', '=', Number(number))
    : tx
        .selectFrom('ecfs')
        .select('document_id as id')
        .where('environment', '=', PRODUCTION)
        .where('encf', '=', text)
        .where(sql<boolean>`ending is distinct from 'freed'`);
  return (await query.executeTakeFirst())?.id;
}

export const findInvoice: QueryHandler<'findInvoice'> = async ({ number }, context) => {
  const id = await invoiceIdOf(context.tx, number);
  const invoice = id ? await findDocument(id, context) : undefined;
  if (invoice?.type !== 'invoice') throw new Refused({ code: 'invoice_not_found' });
  return invoice;
};

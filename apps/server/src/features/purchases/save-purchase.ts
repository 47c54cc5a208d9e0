import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  coversNotes,
  DEFAULT_CREDIT_DAYS,
  dayOf,
  fieldRefusal,
  GOODS_FOR_RESALE,
  type LineProduct,
  NCF_RULES,
  ncfTypeOf,
  type Purchase,
  type PurchaseInput,
  type PurchaseLineTerms,
  pricePurchase,
  purchaseLineTermsOf,
  purchaseTermsOf,
  Refused,
  refuseFields,
  supplierProblem,
  withTaxShares,
} from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { CommandContext, CommandHandler } from '../../requests/handlers';
import { refuseClosedMonths } from '../closed-months';
import { findSupplierRow } from '../suppliers';
import { spendOwnCredits } from './balance';
import { asIssued, confirmOwnRejection, issuedRefusal, refuseOwnNumber } from './issued';
import { annulEcf, minorSupplier, withIssuedEcf } from './issuing';
import { ownPaymentOf, payAtOnce, refuseAgainstPayments, undoOwnPayment, withholdingDaysOf } from './paying';
import { loadPurchase } from './queries';
import { figureColumns, figuresOf, isCreditNote, labelOf, notesOf, type Stored, toCosted } from './rows';
import { warehouseFor } from './stock';
import { type Content, nextState, refuseFutureDay, store, unchangedSince } from './store';

/** A product that the purchase already had stays as it was then, so that a correction moves only what it changes. */
async function linesOf(tx: Tx, input: PurchaseInput, old: Stored | undefined): Promise<PurchaseLineTerms[]> {
  const ids = input.lines.flatMap(({ productId }) => productId ?? []);
  const { rows } = await sql<LineProduct & { id: string }>`
    select id, name, kind, tax, tracks_stock as "tracksStock" from products where id = any(${ids}::uuid[])`.execute(tx);
  const products = new Map<string | null, LineProduct>(rows.map((row) => [row.id, row]));
  for (const { productId, description, kind, tax, stocked } of old?.lines ?? []) {
    if (productId) products.set(productId, { name: description, kind, tax, tracksStock: stocked });
  }
  return input.lines.map((line, index) => {
    const product = products.get(line.productId);
    if (line.productId && !product) throw new Refused(fieldRefusal(`lines.${index}.productId`, 'not_found'));
    return purchaseLineTermsOf({ ...line, id: line.id ?? randomUUID() }, product);
  });
}

async function modifiedIdOf(tx: Tx, { id, supplierId, modifiedNcf, day }: PurchaseInput): Promise<string | null> {
  if (!modifiedNcf) return null;
  const invoice = await tx
    .selectFrom('purchases')
    .select(['id', 'day', 'ncf', 'number', 'document_id'])
    .where('supplier_id', '=', supplierId)
    .where('ncf', '=', modifiedNcf)
    .where(sql<boolean>`not voided and id <> ${id}`)
    .executeTakeFirst();
  if (!invoice) throw new Refused(fieldRefusal('modifiedNcf', 'ncf_not_recorded'));
  if (invoice.document_id) throw issuedRefusal(invoice);
  if (day < invoice.day) throw new Refused(fieldRefusal('day', 'before_its_purchase'));
  return invoice.id;
}

async function contentOf(input: PurchaseInput, old: Stored | undefined, context: CommandContext): Promise<Content> {
  const { tx } = context;
  refuseFutureDay(input.day, context);
  const supplier = await (input.supplierId ? findSupplierRow(tx, input.supplierId) : minorSupplier(context));
  if (!supplier) throw new Refused(fieldRefusal('supplierId', 'not_found'));
  const terms = purchaseTermsOf(input, await linesOf(tx, input, old));
  const problem = old?.document_id ? null : supplierProblem(terms.type, supplier.tax_id);
  if (input.ncf && input.ncf !== old?.ncf && NCF_RULES[terms.type].selfIssued && !input.modifiedNcf) {
    await refuseOwnNumber(tx, input.ncf);
  }
  const { figures, lines, errors } = pricePurchase(terms);
  refuseFields(problem ? [{ field: 'supplierId', code: problem }, ...errors] : errors);
  const isPaid = input.payment !== null || (old !== undefined && (await ownPaymentOf(tx, old)) !== null);
  return {
    id: input.id,
    kind: input.expenseCode === GOODS_FOR_RESALE || lines.some(({ stocked }) => stocked) ? 'purchase' : 'expense',
    supplier_id: supplier.id,
    supplier_name: supplier.name,
    supplier_tax_id: supplier.tax_id,
    ncf: input.ncf,
    self_issued: NCF_RULES[terms.type].selfIssued,
    reported: NCF_RULES[terms.type].reported,
    modifies_id: await modifiedIdOf(tx, input),
    day: input.day,
    due_on: input.dueOn ?? (isPaid ? null : addDays(input.day, DEFAULT_CREDIT_DAYS)),
    expense_code: input.expenseCode,
    description: input.description,
    warehouse_id: await warehouseFor(tx, lines, input.warehouseId, old?.warehouse_id ?? null),
    lines,
    costs_include_tax: input.costsIncludeTax,
    ...figureColumns(figures),
    document_id: null,
    annulment_id: null,
    itbis_withheld_cents: 0,
    isr_withheld_cents: 0,
    isr_type: null,
    voided: false,
  };
}

/** Its notes must still fit it. Credit notes take their expense type and their shares of ITBIS from it. */
async function carryNotes(context: CommandContext, old: Stored, next: Stored): Promise<void> {
  const { tx } = context;
  const notes = await notesOf(tx, old.id);
  if (notes.length === 0) return;
  const isSameReceipt =
    next.supplier_id === old.supplier_id &&
    ncfTypeOf(next.ncf) === ncfTypeOf(old.ncf) &&
    next.reported === old.reported;
  if (!isSameReceipt) throw new Refused({ code: 'purchase_has_notes' });
  if (notes.some(({ day }) => day < next.day)) throw new Refused(fieldRefusal('day', 'after_its_notes'));
  const creditNotes = notes.filter(isCreditNote);
  if (!coversNotes(toCosted(next), creditNotes.map(toCosted))) throw new Refused({ code: 'purchase_below_notes' });
  if (next.ncf !== old.ncf)
    await refuseClosedMonths(
      context,
      notes.map(({ day }) => day),
    );
  for (const note of creditNotes) {
    const figures = figureColumns(withTaxShares(figuresOf(note), figuresOf(next)));
    const followed = { ...figures, expense_code: next.expense_code, supplier_tax_id: next.supplier_tax_id };
    if (isDeepStrictEqual(note, { ...note, ...followed })) continue;
    await refuseClosedMonths(context, [note.day]);
    await tx.updateTable('purchases').set(followed).where('id', '=', note.id).execute();
  }
}

/** The 606 repeats these in the month of a withholding. */
const declaredOf = (purchase: Stored): unknown => [
  purchase.supplier_tax_id,
  purchase.ncf,
  purchase.day,
  purchase.expense_code,
  figuresOf(purchase),
];

async function save(input: PurchaseInput, old: Stored | undefined, context: CommandContext): Promise<Purchase> {
  const { tx } = context;
  let content = await contentOf(input, old, context);
  if (old?.document_id) content = asIssued(old, content, input.dueOn);
  else if (input.ecf) content = await withIssuedEcf(content, input.ecf, context);
  const next = await nextState(tx, old, content);
  if (old) {
    await carryNotes(context, old, next);
    await refuseAgainstPayments(tx, old, next);
    if (!isDeepStrictEqual(declaredOf(old), declaredOf(next))) {
      await refuseClosedMonths(context, await withholdingDaysOf(tx, old.id));
    }
  }
  await store(context, old, next);
  const paymentId = input.payment && (await payAtOnce(context, next, input.payment));
  if (paymentId) await tx.updateTable('purchases').set({ payment_id: paymentId }).where('id', '=', next.id).execute();
  // After the payment, which was made before any note could lower it. An issued e-CF's amounts have not changed.
  if (old && !old.document_id) await spendOwnCredits(tx, next, dayOf(context.at));
  return loadPurchase(tx, next.id);
}

export const recordPurchase: CommandHandler<'recordPurchase'> = {
  handle: (input, context) => save(input, undefined, context),
};

export const correctPurchase: CommandHandler<'correctPurchase'> = {
  async handle(input, context) {
    const old = await unchangedSince(context.tx, input);
    if (isCreditNote(old)) throw new Refused({ code: 'not_found' });
    const { undoPayment } = input;
    if (undoPayment) await undoOwnPayment(context, old, { ...undoPayment, reason: `Corrección de ${labelOf(old)}` });
    return save(input, old, context);
  },
};

export const voidPurchase: CommandHandler<'voidPurchase'> = {
  prepare: confirmOwnRejection,
  async handle(input, context) {
    const { tx } = context;
    const { reason, undoPayment } = input;
    const old = await unchangedSince(tx, input);
    if ((await notesOf(tx, old.id)).length > 0) throw new Refused({ code: 'purchase_has_notes' });
    if (undoPayment) await undoOwnPayment(context, old, { ...undoPayment, reason });
    const next = await nextState(tx, old, { ...old, voided: true, annulment_id: await annulEcf(old, reason, context) });
    await refuseAgainstPayments(tx, old, next);
    await store(context, old, next, reason);
    return loadPurchase(tx, old.id);
  },
};

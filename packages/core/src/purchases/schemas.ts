import { z } from 'zod';
import type { FieldErrorCode } from '../api/field-errors';
import * as field from '../api/fields';
import { ITEM_KINDS } from '../ecf';
import { expenseEcfInput } from '../expenses/schemas';
import { ISR_TYPES } from '../payments/withholding';
import { COUNTED_METHODS } from '../shifts';
import { SHOP_TAXES } from '../totals';
import { governingNcfType, NCF_RULES, ncfField, ncfTypeOf } from './ncf';

export const MAX_PURCHASE_LINES = 500;

/** Column 3 of the 606. */
export const EXPENSE_CODES = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11'] as const;
export type ExpenseCode = (typeof EXPENSE_CODES)[number];
export const GOODS_FOR_RESALE: ExpenseCode = '09';

const optionalAmount = field.optional(field.amount);

const fail = (context: z.RefinementCtx, path: string, message: FieldErrorCode): void =>
  context.addIssue({ code: 'custom', path: [path], message });

const isEachOnce = (ids: (string | null)[]): boolean =>
  new Set(ids.filter(Boolean)).size === ids.filter(Boolean).length;

const purchaseLineInput = z
  .strictObject({
    /** In a correction, the id that the line had. Credit notes refer to it. */
    id: field.optional(field.id),
    /** A product gives the line its description and kind, and by default its tax. */
    productId: field.optional(field.id),
    description: field.optional(field.text(80)),
    kind: field.optional(z.enum(ITEM_KINDS)),
    qty: field.positiveQuantity,
    unitCost: field.cost,
    discount: optionalAmount,
    tax: field.optional(z.enum(SHOP_TAXES)),
  })
  .superRefine((line, context) => {
    if (line.productId) return;
    for (const name of ['description', 'kind', 'tax'] as const) if (!line[name]) fail(context, name, 'required');
  });
export type PurchaseLineInput = z.output<typeof purchaseLineInput>;

const shared = {
  id: field.id,
  day: field.day,
  description: field.optional(field.text(200)),
  /** By default the main one; for a credit note, its purchase's. */
  warehouseId: field.optional(field.id),
  /** Before all taxes. A purchase with lines takes them from those; a note does unless they are given. */
  goods: optionalAmount,
  services: optionalAmount,
  /** As the supplier printed it. With lines it may be left out, and is then theirs. */
  tax: optionalAmount,
  excise: optionalAmount,
  otherTaxes: optionalAmount,
  tip: optionalAmount,
};

type Amounts = Record<'goods' | 'services', string | null> & { lines: unknown[] };

function refineAmounts({ lines, goods, services }: Amounts, context: z.RefinementCtx): void {
  if (lines.length === 0 && goods === null && services === null) fail(context, 'goods', 'purchase_amount_missing');
}

/** It pays all that is open, on the purchase's date. What is withheld, by default what `ecf` says, comes off the money. */
const purchasePaymentInput = z.strictObject({
  method: z.enum(COUNTED_METHODS),
  reference: field.optional(field.text(40)),
  shiftId: field.optional(field.id),
  itbisWithheld: optionalAmount,
  isrWithheld: optionalAmount,
  isrType: field.optional(z.enum(ISR_TYPES)),
});
export type PurchasePaymentInput = z.output<typeof purchasePaymentInput>;

const purchaseContent = z.strictObject({
  ...shared,
  /** Only an E43 that is issued here may have none. */
  supplierId: field.optional(field.id),
  /** Null, for an expense with no fiscal receipt or with `ecf`, has to be said. */
  ncf: ncfField('invoice', 'debit_note').nullable(),
  /** Issues its e-CF, whose number becomes its NCF. A correction gives that NCF instead. */
  ecf: expenseEcfInput.nullable().default(null),
  /** On a debit note: the recorded invoice that it changes. */
  modifiedNcf: field.optional(ncfField('invoice')),
  expenseCode: z.enum(EXPENSE_CODES),
  lines: z
    .array(purchaseLineInput)
    .max(MAX_PURCHASE_LINES)
    .refine((lines) => isEachOnce(lines.map(({ id }) => id)), 'duplicate')
    .default([]),
  costsIncludeTax: z.boolean().default(false),
  /** The part of `tax` that is not claimed. On a consumer invoice it is all of it, whatever is given. */
  taxToCost: optionalAmount,
  /** The part of `tax` that is shared between taxed and exempt sales. */
  taxProrated: optionalAmount,
  /** On credit, by default in 30 days. */
  dueOn: field.optional(field.day),
  /** Null leaves it on credit, or as paid as it is. */
  payment: purchasePaymentInput.nullable().default(null),
});
export type PurchaseInput = z.output<typeof purchaseContent>;

function refinePurchase(value: PurchaseInput, context: z.RefinementCtx): void {
  refineAmounts(value, context);
  for (const name of ['goods', 'services'] as const) {
    if (value.lines.length > 0 && value[name] !== null) fail(context, name, 'purchase_amount_with_lines');
  }
  if (!value.supplierId && value.ecf?.type !== 'E43') fail(context, 'supplierId', 'required');
  if (value.ecf && (value.ncf !== null || 'revision' in value)) fail(context, 'ecf', 'not_on_this_ncf');
  if (value.ecf && value.lines.length > 0 && value.tax !== null) fail(context, 'tax', 'purchase_amount_with_lines');
  const isDebitNote = ncfTypeOf(value.ncf) === 'debitNote';
  if (isDebitNote !== (value.modifiedNcf !== null)) {
    fail(context, 'modifiedNcf', isDebitNote ? 'required' : 'not_on_this_ncf');
  }
  const type = governingNcfType(value.ecf?.type ?? value.ncf, value.modifiedNcf);
  // Left out by accident, it would silently lose the credit.
  if (type && NCF_RULES[type].itbis === 'credit' && value.lines.length === 0 && value.tax === null) {
    fail(context, 'tax', 'required');
  }
  if (value.dueOn && value.dueOn < value.day) fail(context, 'dueOn', 'before_its_purchase');
}

/** The revision that was read. If someone has changed the record since, nothing is overwritten. */
const revision = z.int().min(1).max(1_000_000);

/** Reverses the payment that was made with the purchase. Cash of a shift that has closed goes back into `shiftId`. */
const undoPayment = z
  .strictObject({ shiftId: field.optional(field.id) })
  .nullable()
  .default(null);

export const purchaseInput = purchaseContent.superRefine(refinePurchase);
export const purchaseCorrectionInput = purchaseContent.extend({ revision, undoPayment }).superRefine(refinePurchase);
export const purchaseVoidInput = z.strictObject({ id: field.id, revision, reason: field.text(200), undoPayment });

const noteContent = z.strictObject({
  ...shared,
  purchaseId: field.id,
  /** Null only against a purchase that has none. */
  ncf: ncfField('credit_note').nullable(),
  lines: z
    .array(z.strictObject({ lineId: field.id, qty: field.positiveQuantity }))
    .max(MAX_PURCHASE_LINES)
    .refine((lines) => isEachOnce(lines.map(({ lineId }) => lineId)), 'duplicate')
    .default([]),
  /** The lines' goods went back to the supplier. */
  returnsStock: z.boolean().default(true),
});
export type SupplierNoteInput = z.output<typeof noteContent>;

export const supplierNoteInput = noteContent.superRefine(refineAmounts);
export const supplierNoteCorrectionInput = noteContent.extend({ revision }).superRefine(refineAmounts);

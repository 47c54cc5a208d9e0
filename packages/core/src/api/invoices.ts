import { z } from 'zod';
import { ITEM_KINDS, MAX_ECF_LINES, SALE_ECF_TYPES, UNIT_KEYS } from '../ecf';
import { lease } from '../signing/blocks';
import { PAYMENT_METHODS } from '../tenders';
import { TAXES } from '../totals';
import { businessInput } from './business';
import * as field from './fields';

const MAX_PAYMENTS = 20;
const MAX_SIGNED_XML_LENGTH = 1_500_000;

export const lineLink = z.strictObject({ documentId: field.id, lineId: field.id });
export type LineLink = z.output<typeof lineLink>;

/** A product, whose record fills in what is left out, or free text. A till sends every field, as it charged them. */
const lineInput = z
  .strictObject({
    productId: field.id.optional(),
    description: field.text(80).optional(),
    qty: field.positiveQuantity,
    unitPrice: field.amount.optional(),
    discount: field.amount.default('0.00'),
    tax: z.enum(TAXES).optional(),
    kind: z.enum(ITEM_KINDS).optional(),
    unit: z.enum(UNIT_KEYS).optional(),
    /** The line of a quote, order or delivery note that this one carries on. */
    source: lineLink.optional(),
  })
  .superRefine((line, context) => {
    if (line.productId) return;
    for (const name of ['description', 'unitPrice', 'tax'] as const) {
      if (line[name] === undefined) context.addIssue({ code: 'custom', path: [name], message: 'required' });
    }
  });

export const buyerInput = z
  .strictObject({
    taxId: field.optional(field.taxId),
    /** A passport or foreign tax id, in place of an RNC or cédula. */
    foreignId: field.text(20).optional(),
    name: field.text(150),
  })
  .refine(({ taxId, foreignId }) => !(taxId && foreignId), { path: ['foreignId'], error: 'one_id_only' });

const { rnc, legalName, tradeName, address, phone } = businessInput.shape;

/** An e-CF that a signing register made for its own sale, with what it says beyond the sale. */
const signedEcf = z.strictObject({
  blockId: field.id,
  lease,
  encf: z.string().regex(/^E3[12]\d{10}$/),
  sequenceExpiresOn: field.day.nullable(),
  signedAt: field.instant,
  issuer: z.strictObject({ rnc, legalName, tradeName, address, phone }),
  xml: z.string().max(MAX_SIGNED_XML_LENGTH),
});
export type DeviceEcf = z.output<typeof signedEcf>;

export const invoiceInput = z.strictObject({
  id: field.id,
  /** Defaults to the customer's usual type, or E32. The lines of an E44 are exempt, and those of an E46 at 0 %. */
  ecfType: z.enum(SALE_ECF_TYPES).optional(),
  /** Defaults to the author's own open shift when cash is taken or the author sells only at the till. */
  shiftId: field.optional(field.id),
  customerId: field.optional(field.id),
  /** The buyer as printed. Defaults to the customer's record. */
  buyer: buyerInput.nullable().default(null),
  pricesIncludeTax: z.boolean().optional(),
  /** For a sale on credit; by default in 30 days. */
  dueOn: field.optional(field.day),
  /** Off the whole ticket, in the terms of its prices. It is spread over the lines. */
  discount: field.amount.optional(),
  /** Each needs the business's setting of the same name. */
  legalTip: z.boolean().optional(),
  roundChange: z.boolean().optional(),
  /** Where the goods leave from. Defaults to the shift's warehouse, or the main one. */
  warehouseId: field.id.optional(),
  /** Printed under the lines. */
  note: field.text(500).optional(),
  /** Of the stored draft, quote or order that this replaces. It is refused if someone has changed that since. */
  revision: z.int32().positive().optional(),
  /** The paper receipt, handed over in a declared contingency, that this invoice records and replaces. */
  paper: z
    .strictObject({
      ncf: z
        .string()
        .trim()
        .toUpperCase()
        .regex(/^B(01|02|14|15|16)\d{8}$/, 'paper_ncf_format'),
      issuedOn: field.day,
    })
    .optional(),
  /** Only in a signing register's push. */
  signed: signedEcf.optional(),
  lines: z.array(lineInput).min(1).max(MAX_ECF_LINES),
  /** Each amount is what was handed over, so cash may exceed the total. */
  payments: z
    .array(
      z.strictObject({
        method: z.enum(PAYMENT_METHODS),
        amount: field.positiveAmount,
        reference: field.optional(field.text(40)),
      }),
    )
    .max(MAX_PAYMENTS),
});
export type InvoiceInput = z.output<typeof invoiceInput>;

/** An administrator, at the till, lifts the discount cap for the sale with this id, up to this discount in all. */
export const discountApprovalInput = z.strictObject({
  id: field.id,
  approverId: field.id,
  pin: field.pin,
  discount: field.amount,
});

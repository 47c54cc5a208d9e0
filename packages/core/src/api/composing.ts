import { z } from 'zod';
import { COMPOSED_TYPES, DOCUMENT_STATUSES, DOCUMENT_TYPES } from '../document-types';
import { FISCAL_STATUSES, SALE_ECF_TYPES } from '../ecf';
import { document, documentLine } from './documents';
import * as field from './fields';
import { invoiceInput } from './invoices';

export const MAX_SOURCES = 100;

/** A quote, order or delivery note, or a draft. `dueOn` is how long a quote holds, or when an order is due. */
export const composedInput = invoiceInput
  .omit({ shiftId: true, roundChange: true, paper: true, signed: true, payments: true })
  .extend({ type: z.enum(COMPOSED_TYPES), draft: z.boolean().default(false) })
  // An invoice is confirmed through `issueInvoice`, with its payments.
  .refine(({ type, draft }) => draft || type !== 'invoice', { path: ['draft'], error: 'required' });
export type ComposedInput = z.output<typeof composedInput>;

export const revisionInput = field.byId.extend({ revision: z.int32().positive() });

export const documentListInput = field.search.extend({
  type: z.enum(DOCUMENT_TYPES).optional(),
  status: z.enum(DOCUMENT_STATUSES).optional(),
  fiscalStatus: z.enum(FISCAL_STATUSES).optional(),
  shiftId: field.optional(field.id),
  customerId: field.optional(field.id),
  /** Those made from this document. */
  sourceId: field.optional(field.id),
  from: field.optional(field.day),
  to: field.optional(field.day),
});

export const proposalInput = z.strictObject({
  type: z.enum(COMPOSED_TYPES),
  /** Ids, separated by commas. */
  from: z
    .string()
    .max(MAX_SOURCES * 37)
    .transform((ids) => [...new Set(ids.split(','))])
    .pipe(z.array(field.id)),
});

const proposedLine = documentLine.omit({ subtotal: true, taxAmount: true, total: true, withheld: true }).extend({
  source: z.object({ documentId: z.string(), lineId: z.string() }),
  /** The source line's own figures, for `discountOfPart`. */
  origin: z.object({ qty: z.string(), taken: z.string(), unitPrice: z.string(), discount: z.string() }),
});
export type ProposedLine = z.output<typeof proposedLine>;

/** What the editor starts from when it carries documents on. */
export const proposal = document
  .pick({ customerId: true, buyer: true, pricesIncludeTax: true, warehouseId: true, note: true, sources: true })
  .extend({ ecfType: z.enum(SALE_ECF_TYPES), legalTip: z.boolean(), lines: z.array(proposedLine) });
export type Proposal = z.output<typeof proposal>;

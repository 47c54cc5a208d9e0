import { z } from 'zod';
import { MAX_ECF_LINES } from '../ecf';
import { COUNTED_METHODS } from '../shifts';
import * as field from './fields';

export const creditNoteInput = z.strictObject({
  id: field.id,
  invoiceId: field.id,
  lines: z
    .array(z.strictObject({ lineId: field.id, qty: field.positiveQuantity }))
    .min(1)
    .max(MAX_ECF_LINES)
    .refine((lines) => new Set(lines.map(({ lineId }) => lineId)).size === lines.length, 'duplicate'),
  reason: field.optional(field.text(90)),
  restock: z.boolean().default(true),
  /** Where the goods go. Defaults to the cashier's warehouse at the till, and to the invoice's elsewhere. */
  warehouseId: field.optional(field.id),
  /**
   * What becomes of the part that lowers no debt. By default a customer keeps it as credit, and anyone else is
   * refunded in the way they paid.
   */
  refund: z.enum([...COUNTED_METHODS, 'keep']).optional(),
  /** Where a cash refund comes from. Defaults to the author's own open shift. */
  shiftId: field.optional(field.id),
});
export type CreditNoteInput = z.output<typeof creditNoteInput>;

/** An invoice's own number ("F-000123" or "123") or its eNCF. */
export const invoiceLookupInput = z.strictObject({ number: field.text(40) });
